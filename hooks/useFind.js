import { useEffect, useEffectEvent, useState } from 'react';

import {
  createPhrasePattern,
  extractSnippet,
  findBlockPage,
  getRowText,
} from '../utils/plainMatching';
import { getRowPosition } from '../utils/readerPositions';

const TYPING_DELAY_MS = 200;
const SNIPPET_LENGTHS = { lengthBefore: 24, lengthAfter: 120 };
const NO_RESULT = { pattern: null, matches: [], matchIndex: 0 };

function findMatches(rows, pattern) {
  const matches = [];
  rows.forEach((row, rowIndex) => {
    const textIndex = getRowText(row).search(pattern);
    if (textIndex >= 0) matches.push({ rowIndex, textIndex });
  });
  return matches;
}

/** Finds a phrase in the open revision. A match is a heading, a paragraph or a page of a table. */
export function useFind(content, { position, jumpTo }) {
  const [query, setQuery] = useState(null);
  const [result, setResult] = useState(NO_RESULT);
  const { pattern, matches, matchIndex } = result;

  function showResult(nextResult) {
    setResult(nextResult);
    const match = nextResult.matches[nextResult.matchIndex];
    if (!match) return;
    const row = content.rows[match.rowIndex];
    const page = row.block ? findBlockPage(row.block, match.textIndex) : row.page;
    jumpTo({ ...getRowPosition(content, row.index, page, match.textIndex), isMarked: true });
  }

  const runQuery = useEffectEvent(() => {
    const nextPattern = createPhrasePattern(query);
    const nextMatches = nextPattern ? findMatches(content.rows, nextPattern) : [];
    const nextIndex = nextMatches.findIndex(({ rowIndex }) => rowIndex >= position.rowIndex);
    showResult({ pattern: nextPattern, matches: nextMatches, matchIndex: Math.max(nextIndex, 0) });
  });

  useEffect(() => {
    if (query === null) return undefined;
    const timer = setTimeout(() => runQuery(), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const stepMatch = (offset) =>
    showResult({ ...result, matchIndex: (matchIndex + offset + matches.length) % matches.length });
  const match = matches[matchIndex];

  return {
    isOpen: query !== null,
    query,
    pattern,
    matchIndex,
    matchCount: matches.length,
    snippet:
      match &&
      extractSnippet(getRowText(content.rows[match.rowIndex]), match.textIndex, SNIPPET_LENGTHS),
    setQuery,
    open: () => setQuery((currentQuery) => currentQuery ?? ''),
    close() {
      setQuery(null);
      setResult(NO_RESULT);
    },
    showNext: () => stepMatch(1),
    showPrevious: () => stepMatch(-1),
  };
}
