import {
  addRecentQuery,
  getQueryStatus,
  mergeHighlights,
  normalizeQuery,
} from '../../utils/search';

it('collapses pasted whitespace, and keeps the space that ends a word', () => {
  expect(normalizeQuery('\n rest\u00A0\t period  ')).toBe('rest period ');
});

it.each([
  ['   ', 'empty'],
  ['🛫', 'tooShort'],
  ['🛫'.repeat(200), 'valid'],
  ['a'.repeat(201), 'tooLong'],
])('counts code points as the server does (%#)', (text, expectedStatus) => {
  expect(getQueryStatus(text)).toBe(expectedStatus);
});

it('moves a repeated search to the front, whatever its case', () => {
  expect(addRecentQuery(['FDP', 'rest period'], 'Rest period ')).toEqual(['Rest period', 'FDP']);
});

it('drops the oldest of seven searches', () => {
  expect(addRecentQuery(['f', 'e', 'd', 'c', 'b', 'a'], 'g')).toEqual([...'gfedcb']);
});

it('joins neighbouring highlights only', () => {
  const highlights = [
    { start: 5, end: 8 },
    { start: 0, end: 4 },
    { start: 13, end: 17 },
  ];

  expect(mergeHighlights('take-off and take', highlights)).toEqual([
    { start: 0, end: 8 },
    { start: 13, end: 17 },
  ]);
});
