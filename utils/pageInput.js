/** Returns the first and the last number that EASA printed on a revision's pages, or null. */
export function getPrintedRange({ bookPages }) {
  const printedPages = bookPages.filter(Boolean);
  if (printedPages.length === 0) return null;
  return { first: Math.min(...printedPages), last: Math.max(...printedPages) };
}

/** Returns the page of the revision for a typed page number, or null if it has none. */
export function parsePageInput(text, { pageCount, bookPages }, isPrinted) {
  const digits = text.replace(/[\s,]/g, '');
  if (!/^\d+$/.test(digits)) return null;
  const page = isPrinted ? bookPages.indexOf(Number(digits)) + 1 : Number(digits);
  return page >= 1 && page <= pageCount ? page : null;
}
