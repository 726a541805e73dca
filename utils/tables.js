import { joinDigitGroups } from './text';

const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 26;
const HEADER_LINE_COUNT = 3;
const MAX_PINNED_WIDTH_RATIO = 0.5;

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
      getLongestLength(cells.flatMap((cell) => joinDigitGroups(cell).split(/[ \n]/))),
      getLongestLength(cells.slice(0, headerRowCount)) / HEADER_LINE_COUNT,
      getLongestLength(cells.slice(headerRowCount).flatMap((cell) => cell.split('\n'))),
    );
    return Math.min(length, MAX_COLUMN_LENGTH);
  });
}

const sumWidths = (widths) => widths.reduce((sum, width) => sum + width, 0);

/**
 * Fits columns to a viewport. `snapOffsets` is set when the first column can stay in view while
 * the others scroll. Scrolling then stops at column edges: a half-covered "12:00" reads as "2:00".
 */
export function layOutTable(columnWidths, viewportWidth) {
  const [firstWidth, ...otherWidths] = columnWidths;
  const tableWidth = sumWidths(columnWidths);
  const isScrollable = tableWidth > viewportWidth;
  const isPinned =
    isScrollable &&
    firstWidth <= viewportWidth * MAX_PINNED_WIDTH_RATIO &&
    otherWidths.every((width) => firstWidth + width <= viewportWidth);
  if (!isPinned) return { columnWidths, tableWidth, isScrollable };

  const snapOffsets = [0];
  for (const width of otherWidths) {
    const offset = snapOffsets.at(-1);
    if (offset + viewportWidth < tableWidth) snapOffsets.push(offset + width);
  }
  // The last column grows, so that the end of the table is a snap offset too.
  const paddedWidth = snapOffsets.at(-1) + viewportWidth;
  return {
    columnWidths: [...columnWidths.slice(0, -1), columnWidths.at(-1) + paddedWidth - tableWidth],
    tableWidth: paddedWidth,
    isScrollable,
    snapOffsets,
  };
}
