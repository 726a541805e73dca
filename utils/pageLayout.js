const PAGE_GAP = 8;
// An A4 page is then 893 pixels wide, which reads well in a wide window.
const MAX_FIT_SCALE = 1.5;

/** Stacks pages of any size. At zoom 1, each fits the viewport's width by itself. */
export function layOutPages(pageSizes, viewportWidth, zoom) {
  let top = 0;
  return pageSizes.map((size) => {
    const width = Math.floor(Math.min(viewportWidth, size.width * MAX_FIT_SCALE) * zoom);
    const height = Math.floor((width * size.height) / size.width);
    const frame = { top, width, height };
    top += height + PAGE_GAP;
    return frame;
  });
}

/** Returns the index of the page at `offset`, counting the gap below a page to the next one. */
export function findFrameIndex(frames, offset) {
  const index = frames.findIndex(({ top, height }) => offset < top + height);
  return index < 0 ? frames.length - 1 : index;
}
