"""Ranks sections for the search box."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

import numpy as np

from readback.retrieval.analysis import UNKNOWN_TERM, build_term_query
from readback.retrieval.arrays import BoolArray, FloatArray, IntArray, select_largest
from readback.retrieval.index import Index
from readback.retrieval.named_rules import find_named_paragraph, rank_named_sections
from readback.retrieval.schemas import SearchHit
from readback.retrieval.search_query import SearchQuery, Word, parse_search_query
from readback.retrieval.snippets import build_hits
from readback.retrieval.tokens import STOP_TERM_COUNT

# Each tier outweighs all that follow it. Relevance lies between 0 and about 4.
NAMED_RULE_TIER = 1_000
NAMED_SECTION_FIT_TIER = 50
PREFIXED_RULE_TIER = 500
NAMED_PARAGRAPH_TIER = 40
PHRASE_TIER = 20
ALL_WORDS_TIER = 10

TITLE_PHRASE_BONUS = 0.4
COMPLETION_WEIGHT = 0.6
MIN_COVERAGE = 0.6
MAX_WORD_COUNT_FOR_FULL_COVERAGE = 2


@dataclass(frozen=True)
class SearchFilter:
    today: date
    category_id: UUID | None = None
    document_code: str | None = None


def search_sections(
    index: Index, text: str, search_filter: SearchFilter, limit: int, offset: int
) -> list[SearchHit]:
    """Return one hit for each matching section, at its best passage."""
    query = parse_search_query(index, text)
    scores, terms = _score_words(index, query)
    phrase_starts = _score_phrases(index, query, scores)
    _score_references(index, query, scores)

    passages = np.flatnonzero(scores > 0)
    passages = passages[_check_filter(index, passages, search_filter)]
    best_passages = _select_best_per_section(index.passages.sections[passages], scores[passages])
    passages = passages[best_passages]
    ranked = passages[select_largest(scores[passages], offset + limit)][offset:]
    return build_hits(index, ranked, terms, phrase_starts, search_filter.today)


def _score_words(index: Index, query: SearchQuery) -> tuple[FloatArray, IntArray]:
    """Return the relevance of every passage that holds enough of the words, and the terms to highlight."""
    scores = np.zeros(len(index.passages.sections))
    words = query.content_words
    term_query = build_term_query(index, [word[0] if word else UNKNOWN_TERM for word in query.words])
    if not term_query.concept_count:
        return scores, term_query.terms
    completions = np.array(words[-1][1:], np.intp)
    terms = np.concatenate([term_query.terms, completions])
    shares = np.pad(
        np.maximum(term_query.synonym_shares, np.eye(*term_query.synonym_shares.shape)),
        ((0, 0), (0, len(completions))),
    )
    weights = term_query.weights
    if len(completions):
        last = term_query.terms.tolist().index(words[-1][0])
        shares[last, len(term_query.terms) :] = 1
        weights = np.concatenate([weights, np.full(len(completions), weights[last] * COMPLETION_WEIGHT)])

    contents = index.passages.contents
    relevance = contents.score_items(terms, weights)
    passages = select_largest(relevance, 3000)
    is_present = contents.build_submatrix(terms, passages) > 0
    known_share = sum(map(bool, words)) / len(words)
    coverage = known_share * term_query.concept_weights @ (shares @ is_present > 0.99)
    has_all_words = coverage > 0.999
    is_match = has_all_words | (coverage >= MIN_COVERAGE) & (len(words) > MAX_WORD_COUNT_FOR_FULL_COVERAGE)
    passages, has_all_words = passages[is_match], has_all_words[is_match]
    titles = index.sections.titles.score_items(terms, weights)
    rule_queries = index.rules.queries.score_items(terms, weights)
    scores[passages] = (
        relevance[passages]
        + 0.5 * titles[index.passages.sections[passages]]
        + rule_queries[index.passages.rules[passages]]
        + ALL_WORDS_TIER * has_all_words
    )
    return scores, terms


def _score_phrases(index: Index, query: SearchQuery, scores: FloatArray) -> list[tuple[IntArray, int]]:
    """Raise the passages that hold the words in a row, and drop those that lack a quoted phrase."""
    occurrences = []
    if len(query.words) > 1 or query.required_phrases:
        in_text, in_title, starts = _find_phrase(index, query.words)
        scores[np.union1d(in_text, in_title)] += PHRASE_TIER
        scores[in_title] += TITLE_PHRASE_BONUS
        occurrences.append((starts, len(query.words)))
    for phrase in query.required_phrases:
        in_text, in_title, starts = _find_phrase(index, phrase)
        has_phrase = np.zeros(len(scores), bool)
        has_phrase[in_text] = has_phrase[in_title] = True
        scores *= has_phrase
        occurrences.append((starts, len(phrase)))
    return occurrences


def _find_phrase(index: Index, phrase: list[Word]) -> tuple[IntArray, IntArray, IntArray]:
    if not phrase:
        return (np.zeros(0, int),) * 3
    in_text, starts = index.passages.phrases.find_phrase(phrase)
    sections, _ = index.sections.title_phrases.find_phrase(phrase)
    return in_text, index.sections.passage_offsets[sections], starts


def _score_references(index: Index, query: SearchQuery, scores: FloatArray) -> None:
    offsets = index.sections.passage_offsets
    for position, rule in enumerate(query.prefixed_rules):
        passages = index.rules.passages[rule]
        scores[passages[:1]] = PREFIXED_RULE_TIER - position
    for named_rule in query.named_rules:
        for section, fit in rank_named_sections(index, named_rule).items():
            passages = slice(offsets[section], offsets[section + 1])
            scores[passages] = scores[passages] % PREFIXED_RULE_TIER * bool(query.words)
            scores[passages] += NAMED_RULE_TIER + NAMED_SECTION_FIT_TIER * fit
            scores[find_named_paragraph(index, section, named_rule.reference.paragraph)] += (
                NAMED_PARAGRAPH_TIER
            )


def _check_filter(index: Index, passages: IntArray, search_filter: SearchFilter) -> BoolArray:
    is_allowed_document = np.array(
        [
            search_filter.category_id in (None, document.category_id)
            and search_filter.document_code in (None, document.code)
            for document in index.documents
        ],
        bool,
    )
    is_unexpired = index.passages.applicability[1, passages] >= search_filter.today.toordinal()
    return is_allowed_document[index.sections.documents[index.passages.sections[passages]]] & is_unexpired


def _select_best_per_section(sections: IntArray, scores: FloatArray) -> IntArray:
    order = np.lexsort((-scores, sections))
    return order[np.diff(sections, prepend=-1) > 0]
