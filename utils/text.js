export const formatNumber = (number) => number.toLocaleString('en-GB');

/** Returns "1 note" or "1,200 notes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Counts Unicode code points, as the server does for its limits and text ranges. */
export const countCharacters = (text) => Array.from(text).length;

/** Keeps "10 000" on one line, where "000 ft" alone would misread. Text offsets stay valid. */
export const joinDigitGroups = (text) => text.replace(/(\d) (?=\d{3}\b)/g, '$1\u00A0');

/**
 * Cuts text at the edges of its highlights and links, whose ranges count code points.
 * @returns {{text: string, isHighlighted: boolean, link: object | undefined}[]}
 */
export function splitTextByRanges(text, highlights, links) {
  const characters = Array.from(text);
  const edges = [...highlights, ...links].flatMap(({ start, end }) => [start, end]);
  const offsets = [...new Set([0, ...edges])]
    .filter((offset) => offset < characters.length)
    .sort((first, second) => first - second);

  return offsets.map((offset, index) => {
    const containsOffset = ({ start, end }) => start <= offset && offset < end;
    return {
      text: characters.slice(offset, offsets[index + 1]).join(''),
      isHighlighted: highlights.some(containsOffset),
      link: links.find(containsOffset),
    };
  });
}
