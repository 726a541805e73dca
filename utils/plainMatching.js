import { MIN_QUERY_LENGTH } from './search';

const QUOTE_PATTERN = /^["“”]+|["“”]+$/g;
const WORD_BREAK_PATTERN = /[\s‐-―−-]+/;
// Lets "oro ftl 205" find "ORO.FTL.205", and "take off" find "take-off".
const WORD_BREAK_SOURCE = '[\\s.‐-―−-]+';

function toPatternSource(word) {
  return word
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
}

/** Reduces text to its letters and digits in lower case, to compare it however it is punctuated. */
export const keepAlphanumerics = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function splitQuery(query) {
  return query.trim().replace(QUOTE_PATTERN, '').split(WORD_BREAK_PATTERN).filter(Boolean);
}

/** Returns a pattern for the words in sequence, in any case, or null for too short a query. */
export function createPhrasePattern(query) {
  const words = splitQuery(query);
  if (words.join('').length < MIN_QUERY_LENGTH) return null;
  return new RegExp(words.map(toPatternSource).join(WORD_BREAK_SOURCE), 'gi');
}

export const createWordPattern = (word) => new RegExp(toPatternSource(word), 'gi');

const countCodePoints = (text, end) => Array.from(text.slice(0, end)).length;

/** Returns the matches as ranges in code points, the unit of the API's highlights. */
export function findRanges(text, pattern) {
  if (!pattern) return [];
  return Array.from(text.matchAll(pattern), (match) => ({
    start: countCodePoints(text, match.index),
    end: countCodePoints(text, match.index + match[0].length),
  }));
}

export const getHeadingText = ({ sectionRef, sectionTitle }) => `${sectionRef} ${sectionTitle}`;

export const getTableRowText = (cells) => cells.join(' | ');

export const getBlockText = ({ rows, text }) =>
  rows ? rows.map(getTableRowText).join('\n') : text;

export const getRowText = ({ block, section }) =>
  block ? getBlockText(block) : getHeadingText(section);

/** Returns the words around `index`, with an ellipsis for each cut. */
export function extractSnippet(text, index, { lengthBefore, lengthAfter }) {
  const start = index > lengthBefore ? text.lastIndexOf(' ', index - lengthBefore) + 1 : 0;
  const spaceIndex = text.indexOf(' ', index + lengthAfter);
  const end = spaceIndex < 0 ? text.length : spaceIndex;
  const words = text.slice(start, end).replace(/\s+/g, ' ');
  return (start > 0 ? '…' : '') + words + (end < text.length ? '…' : '');
}

function findTableRowIndex(rows, textIndex) {
  let length = 0;
  return rows.findIndex((cells) => {
    length += getTableRowText(cells).length + 1;
    return length > textIndex;
  });
}

/** Returns the page on which `getBlockText(block)[textIndex]` is printed. */
export function findBlockPage(block, textIndex) {
  const position = block.rows
    ? findTableRowIndex(block.rows, textIndex)
    : countCodePoints(block.text, textIndex);
  return block.page + block.pageBreaks.filter((pageBreak) => pageBreak <= position).length;
}
