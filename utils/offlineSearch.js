import { isFutureDate, isPastDate } from './dates';
import {
  createPhrasePattern,
  createWordPattern,
  extractSnippet,
  findBlockPage,
  findRanges,
  getBlockText,
  keepAlphanumerics,
  splitQuery,
} from './plainMatching';

const MAX_HIT_COUNT = 100;
const SNIPPET_LENGTHS = { lengthBefore: 50, lengthAfter: 130 };
const RANKS = { wholeReference: 0, reference: 1, title: 2, phrase: 3, words: 4 };

function createMatcher(query) {
  const isQuoted = /^["“].*["”]$/.test(query.trim());
  const phrase = createPhrasePattern(query);
  return {
    phrase,
    words: isQuoted ? [phrase] : splitQuery(query).map(createWordPattern),
    // A query without a digit is not a rule number.
    reference: /\d/.test(query) ? keepAlphanumerics(query) : null,
  };
}

function rankHeading({ sectionRef, sectionTitle }, { phrase, reference }) {
  if (reference && keepAlphanumerics(sectionRef) === reference) return RANKS.wholeReference;
  if (reference && keepAlphanumerics(sectionRef).includes(reference)) return RANKS.reference;
  return sectionTitle.search(phrase) >= 0 ? RANKS.title : null;
}

/** Returns the section's rank and best block, or null. Expired text never matches. */
function matchSection(section, matcher) {
  const blocks = section.blocks.filter((block) => !isPastDate(block.applicableUntil));
  const findBlock = (patterns) =>
    blocks.find((block) => {
      const text = getBlockText(block);
      return patterns.every((pattern) => text.search(pattern) >= 0);
    });

  const phraseBlock = findBlock([matcher.phrase]);
  const block = phraseBlock ?? findBlock(matcher.words);
  const blockRank = block ? RANKS[phraseBlock ? 'phrase' : 'words'] : null;
  const rank = rankHeading(section, matcher) ?? blockRank;
  if (rank === null || blocks.length === 0) return null;
  return {
    rank,
    block: block ?? blocks[0],
    patterns: phraseBlock ? [matcher.phrase] : matcher.words,
  };
}

function createHit({ document, revision, section, block, patterns }) {
  const text = getBlockText(block);
  const index = Math.max(text.search(patterns[0]), 0);
  const snippet = extractSnippet(text, index, SNIPPET_LENGTHS);
  return {
    documentId: document.id,
    documentCode: document.code,
    revisionId: revision.id,
    revisionLabel: revision.label,
    sectionId: section.id,
    sectionRef: section.sectionRef,
    sectionTitle: section.sectionTitle,
    sectionKind: section.sectionKind,
    blockIndex: section.blocks.indexOf(block),
    page: findBlockPage(block, index),
    snippet,
    highlights: patterns.flatMap((pattern) => findRanges(snippet, pattern)),
    applicableFrom: isFutureDate(block.applicableFrom) ? block.applicableFrom : null,
  };
}

/**
 * Finds the sections whose number or title matches, or that have all the words in one block.
 *
 * @param {{document: object, revision: object, sections: object[]}[]} sources
 * @returns {import('../services/schema').SearchHit[]}
 */
export function searchSections(sources, query) {
  const matcher = createMatcher(query);
  if (!matcher.phrase) return [];
  return sources
    .flatMap(({ sections, ...source }) =>
      sections.flatMap((section) => {
        const match = matchSection(section, matcher);
        return match ? [{ ...source, section, ...match }] : [];
      }),
    )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_HIT_COUNT)
    .map(createHit);
}
