import { findContextStart } from '../../utils/rowWindow';

const VIEWPORT = { width: 390, height: 844 };
const HEADING = {};

const createRow = (characterCount) => ({ block: { text: 'x'.repeat(characterCount) } });

describe('the context above a cited clause', () => {
  it('stops at the heading of its section', () => {
    const rows = [HEADING, createRow(10), HEADING, createRow(10), createRow(10)];

    expect(findContextStart(rows, 4, VIEWPORT, 1)).toBe(2);
  });

  it('leaves out a row that would push the clause off the screen', () => {
    const rows = [HEADING, createRow(2000), createRow(100), createRow(100)];

    expect(findContextStart(rows, 3, VIEWPORT, 1)).toBe(2);
  });

  it('holds fewer rows in large text', () => {
    const rows = [HEADING, createRow(100), createRow(100), createRow(100)];

    expect(findContextStart(rows, 3, VIEWPORT, 1.5)).toBeGreaterThan(
      findContextStart(rows, 3, VIEWPORT, 1),
    );
  });
});
