import { countCharacters } from './text';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
const MAX_RECENT_QUERY_COUNT = 6;

/** Keeps one trailing space, which tells the server that the last word is complete. */
export const normalizeQuery = (text) => text.replace(/\s+/g, ' ').trimStart();

/** @returns {'empty' | 'tooShort' | 'tooLong' | 'valid'} */
export function getQueryStatus(text) {
  const query = normalizeQuery(text);
  if (query === '') return 'empty';
  if (countCharacters(query.trim()) < MIN_QUERY_LENGTH) return 'tooShort';
  return countCharacters(query) > MAX_QUERY_LENGTH ? 'tooLong' : 'valid';
}

export const areQueriesRelated = (first = '', second) =>
  first.startsWith(second) || second.startsWith(first);

export function addRecentQuery(recentQueries, text) {
  const query = normalizeQuery(text).trim();
  const otherQueries = recentQueries.filter((entry) => entry.toLowerCase() !== query.toLowerCase());
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}

/** Joins highlights that only a space or a hyphen separates, so that a phrase is one mark. */
export function mergeHighlights(text, highlights) {
  const characters = Array.from(text);
  const mergedRanges = [];
  for (const { start, end } of [...highlights].sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous && /^[ -]?$/.test(characters.slice(previous.end, start).join(''))) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}
