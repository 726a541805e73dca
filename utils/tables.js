const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 26;
const HEADER_LINE_COUNT = 3;

const getLongestLength = (texts) =>
  texts.reduce((longest, text) => Math.max(longest, text.length), 0);

/**
 * Returns each column's width in characters. Short body cells stay on one line, headers may wrap
 * onto a few, and no word breaks unless it exceeds MAX_COLUMN_LENGTH.
 */
export function measureColumns(rows, headerRowCount) {
  return Array.from({ length: getLongestLength(rows) }, (_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? '');
    const length = Math.max(
      MIN_COLUMN_LENGTH,
      getLongestLength(cells.flatMap((cell) => cell.split(/\s+/))),
      getLongestLength(cells.slice(0, headerRowCount)) / HEADER_LINE_COUNT,
      getLongestLength(cells.slice(headerRowCount).flatMap((cell) => cell.split('\n'))),
    );
    return Math.min(length, MAX_COLUMN_LENGTH);
  });
}
