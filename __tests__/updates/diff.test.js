import { describeDiff, splitDiffParagraphs, splitSubpartTitle } from '../../utils/changes';

it('cuts a diff into paragraphs inside a segment', () => {
  const segments = [
    { type: 'equal', text: '(a) Rest is ' },
    { type: 'added', text: '10 hours.\n(b) New.\n' },
  ];

  expect(splitDiffParagraphs(segments)).toEqual([
    [
      { type: 'equal', text: '(a) Rest is ' },
      { type: 'added', text: '10 hours.' },
    ],
    [{ type: 'added', text: '(b) New.' }],
  ]);
});

it('names removed and added words for a screen reader', () => {
  const segments = [
    { type: 'equal', text: 'Rest is ' },
    { type: 'removed', text: '8 ' },
    { type: 'added', text: '10 ' },
    { type: 'equal', text: 'hours.' },
  ];

  expect(describeDiff(segments)).toBe('Rest is [Removed: 8] [Added: 10] hours.');
});

it.each([
  ['SUBPART FC: FLIGHT CREW', 'Subpart FC', 'FLIGHT CREW'],
  ['SECTION 5 Visual flight rules', 'Section 5', 'Visual flight rules'],
  ['SUBPART B — LIGHT AIRCRAFT', 'Subpart B', 'LIGHT AIRCRAFT'],
  ['APPENDICES TO ANNEX III', 'APPENDICES TO ANNEX III', ''],
])('names the subpart "%s"', (title, name, subject) => {
  expect(splitSubpartTitle(title)).toEqual({ name, subject });
});
