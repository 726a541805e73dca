// The smallest text size, so that an estimate is too low rather than too high.
const CHARACTER_WIDTH = 6.5;
const LINE_HEIGHT = 19;
const ROW_PADDING = 12;
const HEADING_HEIGHT = 80;

const VIEWPORTS_ABOVE = 1;
const VIEWPORTS_BELOW = 3;
const MAX_CONTEXT_VIEWPORT_RATIO = 0.2;

function estimateHeight({ block }, width) {
  if (!block) return HEADING_HEIGHT;
  const estimateText = (text) =>
    ROW_PADDING + Math.ceil((text.length * CHARACTER_WIDTH) / width) * LINE_HEIGHT;
  const texts = block.rows?.map((cells) => cells.join(' ')) ?? [block.text];
  return texts.reduce((sum, text) => sum + estimateText(text), 0);
}

/**
 * Groups rows into chunks of about one viewport, and returns the first row index of each. The
 * estimates decide only how many rows are rendered, never where they stand.
 */
export function listChunkStarts(rows, viewport) {
  const starts = [];
  let chunkHeight = Infinity;
  for (const row of rows) {
    if (chunkHeight >= viewport.height) {
      starts.push(row.index);
      chunkHeight = 0;
    }
    chunkHeight += estimateHeight(row, viewport.width);
  }
  return starts;
}

/**
 * Returns the first row to show above the clause at `rowIndex`: the heading of a first clause, or
 * the preceding rows of its section that fit in the top of the viewport.
 */
export function findContextStart(rows, rowIndex, viewport, textScale) {
  if (rows[rowIndex].block && !rows[rowIndex - 1].block) return rowIndex - 1;
  let start = rowIndex;
  let contextHeight = 0;
  while (rows[start].block) {
    contextHeight += estimateHeight(rows[start - 1], viewport.width / textScale) * textScale;
    if (contextHeight > viewport.height * MAX_CONTEXT_VIEWPORT_RATIO) break;
    start -= 1;
  }
  return start;
}

/** Returns the range of rows to render around `rowIndex`. `end` is undefined at the last chunk. */
export function getRowWindow(chunkStarts, rowIndex) {
  const chunkIndex = chunkStarts.findLastIndex((start) => start <= rowIndex);
  return {
    start: chunkStarts[Math.max(chunkIndex - VIEWPORTS_ABOVE, 0)],
    end: chunkStarts[chunkIndex + VIEWPORTS_BELOW],
  };
}

/**
 * Returns the index in `heights` of the row at `offset`. Returns null if the heights do not add up
 * to `contentHeight`: the scroll event is then from before or after a change of the rows.
 */
export function findRowAtOffset(heights, offset, contentHeight) {
  const totalHeight = heights.reduce((sum, height) => sum + height, 0);
  // A browser rounds each height to a pixel.
  if (!(Math.abs(totalHeight - contentHeight) <= heights.length)) return null;
  let bottom = 0;
  const index = heights.findIndex((height) => {
    bottom += height;
    return bottom > offset;
  });
  return index < 0 ? null : index;
}
