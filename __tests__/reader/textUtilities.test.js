import { formatBlocks } from '../../utils/blocks';
import { getClause } from '../../utils/clauses';
import { searchSections } from '../../utils/offlineSearch';
import { listSubpartPaths } from '../../utils/outline';
import { findFrameIndex, layOutPages } from '../../utils/pageLayout';
import { createPhrasePattern, findBlockPage, findRanges } from '../../utils/plainMatching';
import { findEvictableCopies } from '../../utils/revisions';
import { buildTextRows } from '../../utils/textRows';

function createBlock(marker, depth, text, details) {
  return { kind: 'paragraph', marker, depth, text, page: 1, pageBreaks: [], ...details };
}

function createSection(sectionRef, blocks, details) {
  return { sectionRef, sectionTitle: 'Title', path: [], page: 1, blocks, ...details };
}

describe('getClause', () => {
  const quote = (blocks, blockIndex) => formatBlocks(getClause({ blocks }, blockIndex).blocks);

  it('includes the sub-clauses and stops before the next clause', () => {
    const blocks = [
      createBlock('(a)', 0, 'Keep:'),
      createBlock('(1)', 1, 'logs.'),
      createBlock('(b)', 0, 'Next.'),
    ];

    expect(quote(blocks, 0)).toBe('(a) Keep:\n  (1) logs.');
  });

  it('includes an unnumbered lead-in at the same depth', () => {
    const blocks = [createBlock('', 0, 'A pilot shall not:'), createBlock('(a)', 0, 'sleep.')];

    expect(quote(blocks, 1)).toBe('A pilot shall not:\n(a) sleep.');
  });

  it('includes the table that the clause announces, whatever its depth', () => {
    const blocks = [
      createBlock('(1)', 1, 'See the table:'),
      createBlock('', 0, 'Table 2', { kind: 'heading' }),
      createBlock('', 0, 'Maximum FDP'),
      createBlock('', 0, '', { kind: 'table', rows: [['13:00']] }),
      createBlock('(2)', 1, 'Next.'),
    ];

    expect(getClause({ blocks }, 0).end).toBe(4);
  });

  it('takes no lead-in from above a subheading', () => {
    const blocks = [
      createBlock('(c)', 0, 'Other subject.'),
      createBlock('', 0, 'FUEL', { kind: 'heading' }),
      createBlock('(1)', 1, 'Check it.'),
    ];

    expect(getClause({ blocks }, 2).paragraph).toBe('(1)');
  });

  it.each([
    [['(a)', '1.', '(ii)'], '(a)(1)(ii)'],
    [['(b)', '−'], '(b)'],
    [['3.', '3.2', '(a)'], '3.2(a)'],
  ])('cites the markers %j as %s', (markers, paragraph) => {
    const blocks = markers.map((marker, depth) => createBlock(marker, depth, 'text'));

    expect(getClause({ blocks }, markers.length - 1).paragraph).toBe(paragraph);
  });
});

describe('plain matching', () => {
  it.each([
    ['take off', 'before take-off'],
    ['oro ftl 205', 'see ORO.FTL.205'],
    ["commander's", 'the commander’s discretion'],
    ['“10 000 ft”', 'above 10\u00a0000 ft'],
  ])('finds %s in "%s"', (query, text) => {
    expect(text).toMatch(createPhrasePattern(query));
  });

  it('does not take a decimal point for any character', () => {
    expect('15 or 125 hours').not.toMatch(createPhrasePattern('1.5'));
  });

  it('counts ranges in code points', () => {
    expect(findRanges('𝑉 speed', createPhrasePattern('speed'))).toEqual([{ start: 2, end: 7 }]);
  });

  it('puts a match after a page break on the next page', () => {
    const block = createBlock('', 0, 'first second', { page: 4, pageBreaks: [6] });

    expect([findBlockPage(block, 5), findBlockPage(block, 6)]).toEqual([4, 5]);
  });
});

describe('searchSections', () => {
  const search = (sections, query) =>
    searchSections([{ document: {}, revision: {}, sections }], query);
  const listRefs = (sections, query) => search(sections, query).map((hit) => hit.sectionRef);
  const restSections = [
    createSection('A.1', [createBlock('', 0, 'a period of rest')]),
    createSection('A.2', [createBlock('', 0, 'a rest period')]),
  ];

  it('ranks a phrase above its scattered words', () => {
    expect(listRefs(restSections, 'rest period')).toEqual(['A.2', 'A.1']);
  });

  it('finds only the phrase when it is quoted', () => {
    expect(listRefs(restSections, '"rest period"')).toEqual(['A.2']);
  });

  it('ranks a rule first for its number', () => {
    const blocks = [createBlock('', 0, 'See FCL.710.')];
    const sections = ['FCL.700', 'GM1 FCL.710', 'FCL.710'].map((ref) => createSection(ref, blocks));

    expect(listRefs(sections, 'FCL710')[0]).toBe('FCL.710');
  });

  it('never finds expired text', () => {
    const blocks = [createBlock('', 0, 'ledger', { applicableUntil: '2020-12-31' })];

    expect(search([createSection('A.1', blocks)], 'ledger')).toEqual([]);
  });

  it('dates future text', () => {
    const blocks = [createBlock('', 0, 'syllabus', { applicableFrom: '2999-01-01' })];

    expect(search([createSection('A.1', blocks)], 'syllabus')).toMatchObject([
      { applicableFrom: '2999-01-01' },
    ]);
  });
});

it('cuts a long table at its pages and repeats the header', () => {
  const details = {
    kind: 'table',
    rows: [['Head'], ['1'], ['2']],
    headerRowCount: 1,
    pageBreaks: [2],
  };

  const [, ...tableRows] = buildTextRows([createSection('A.1', [createBlock('', 0, '', details)])]);

  expect(tableRows.map(({ page, block }) => [page, block.rows.flat()])).toEqual([
    [1, ['Head', '1']],
    [2, ['Head', '2']],
  ]);
});

it('does not take a rule in the path of its AMC for a subpart', () => {
  const sections = [
    createSection('21.1', [], { path: ['SUBPART A'] }),
    createSection('AMC1 21.1', [], { path: ['SUBPART A', '21.1. Competent authority'] }),
  ];

  expect(listSubpartPaths(sections)).toEqual([['SUBPART A'], ['SUBPART A']]);
});

it('finds the page at an offset below pages of mixed orientation', () => {
  const portrait = { width: 600, height: 900 };
  const frames = layOutPages([portrait, { width: 900, height: 600 }, portrait], 300, 1);

  expect(frames.map(({ height }) => height)).toEqual([450, 200, 450]);
  expect(findFrameIndex(frames, 700)).toBe(2);
});

it('keeps the newest revision and the earlier one that was downloaded last', () => {
  const createCopy = (publishedAt, downloadedAt) => ({
    revision: { documentId: 'oro', publishedAt },
    downloadedAt,
  });
  const copies = [createCopy('2026', '01'), createCopy('2025', '02'), createCopy('2024', '03')];

  expect(findEvictableCopies(copies)).toEqual([copies[1]]);
});
