import { findSectionAtPage, locateAnchor } from '../../utils/contents';

const contents = [
  { sectionKey: 'first', contentHash: 'a', page: 2 },
  { sectionKey: 'second', contentHash: 'b', page: 2 },
  { sectionKey: 'third', contentHash: 'c', page: 5 },
];

it.each([
  [1, null],
  [2, contents[0]],
  [4, contents[1]],
  [9, contents[2]],
])('finds the section at page %i', (page, section) => {
  expect(findSectionAtPage(contents, page)).toBe(section);
});

it.each([
  ['unchanged', { key: 'third', contentHash: 'c' }, contents[2]],
  ['changed', { key: 'third', contentHash: 'old' }, contents[2]],
  ['removed', { key: 'fourth', contentHash: 'c' }, null],
])('reports a section as %s', (status, anchor, section) => {
  expect(locateAnchor(contents, anchor)).toEqual({ status, section });
});
