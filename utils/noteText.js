import { z } from 'zod';

import { countCharacters, formatNumber } from './text';

export const MAX_NOTE_LENGTH = 5000;
const PREVIEW_LENGTH = 280;
const PREVIEW_LINE_COUNT = 6;
const UNSTORABLE_PATTERN = /^[\0\uD800-\uDFFF]$/;

/** Removes outer whitespace, and the NUL characters and lone surrogates that the server refuses. */
function cleanNoteText(text) {
  return Array.from(text)
    .filter((character) => !UNSTORABLE_PATTERN.test(character))
    .join('')
    .trim();
}

/** `pageCount` is undefined for an unsent note whose revision this device has not opened. */
export function createNoteSchema(pageCount) {
  const pageMessage = pageCount ? `Enter a page from 1 to ${pageCount}` : 'Enter a page number';
  return z.object({
    text: z
      .string()
      .transform(cleanNoteText)
      .refine((text) => text !== '', 'Write something first')
      .refine(
        (text) => countCharacters(text) <= MAX_NOTE_LENGTH,
        `A note holds up to ${formatNumber(MAX_NOTE_LENGTH)} characters`,
      ),
    page: z
      .string()
      .trim()
      .regex(/^\d+$/, pageMessage)
      .transform(Number)
      .refine((page) => page >= 1 && page <= (pageCount ?? Infinity), pageMessage),
  });
}

/** Returns at most `length` leading characters of `text`, ending at a word where there is one. */
function truncateAtWord(text, length) {
  const characters = Array.from(text);
  if (characters.length <= length) return text;
  const lastSpace = characters.slice(0, length + 1).findLastIndex((value) => /\s/.test(value));
  return characters.slice(0, lastSpace > length / 2 ? lastSpace : length).join('');
}

/** Splits `text` into parts that each fit one note. */
export function splitNoteText(text) {
  const parts = [];
  for (let rest = cleanNoteText(text); rest !== '';) {
    const part = truncateAtWord(rest, MAX_NOTE_LENGTH);
    parts.push(part.trimEnd());
    rest = rest.slice(part.length).trimStart();
  }
  return parts;
}

/** Returns the start of a long note with an ellipsis, and a short note unchanged. */
export function formatNotePreview(text) {
  const firstLines = text.split('\n', PREVIEW_LINE_COUNT).join('\n');
  const preview = truncateAtWord(firstLines, PREVIEW_LENGTH);
  return preview === text ? text : `${preview.trimEnd()}…`;
}
