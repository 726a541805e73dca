"""Ranks sections for the search box."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

import numpy as np

from readback.retrieval.analysis import ROUNDING_TOLERANCE
from readback.retrieval.arrays import BoolArray, FloatArray, IntArray, expand_ranges, select_largest
from readback.retrieval.index import Index
from readback.retrieval.named_rules import find_named_paragraph, rank_named_sections
from readback.retrieval.schemas import SearchHit
from readback.retrieval.search_query import SearchQuery, Word, parse_search_query
from readback.retrieval.snippets import PhraseOccurrences, build_hits
from readback.retrieval.traits import TRAIT_NAMES

# Each tier outweighs all that follow it, and relevance, which stays below the last.
NAMED_SECTION_TIER = 10_000
PREFIXED_RULE_TIER = 1_000
NAMED_PARAGRAPH_TIER = 100
PHRASE_TIER = 40
ALL_WORDS_TIER = 20
ENOUGH_WORDS_TIER = 10

TITLE_WEIGHT = 0.6
EMBEDDING_WEIGHT = 0.8
TEXT_PHRASE_BONUS = 0.3
COMPLETE_WORD_BONUS = 0.8
ENDED_RULE_PENALTY = 0.6
TRAIT_WEIGHTS = {
    "is_amc": -0.15,
    "is_gm": -0.2,
    "is_authority_rule": -0.15,
    "is_syllabus": -0.3,
    "is_form": -0.15,
    "is_appendix": -0.1,
    "is_lead_in_only": -0.1,
    "is_first_passage": 0.05,
    "log_length": 0.08,
}
TRAIT_VECTOR = np.array([TRAIT_WEIGHTS.get(name, 0) for name in TRAIT_NAMES], np.float32)

MAX_CANDIDATE_COUNT = 2_000
"""Paging ends after the sections of this many passages."""
MIN_WORD_COVERAGE = 0.6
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
    scores = index.passages.contents.score_items(query.terms.terms, query.terms.weights)
    occurrences = _raise_phrases(index, query, scores)
    _raise_references(index, query, scores)
    if search_filter.category_id or search_filter.document_code:
        scores *= _check_documents(index, search_filter)[index.passages.documents]

    passages = np.sort(select_largest(scores, MAX_CANDIDATE_COUNT))
    passages = passages[index.passages.applicability[1, passages] >= search_filter.today.toordinal()]
    scores = scores[passages] + _score_coverage(index, query, passages)
    is_match = scores >= ENOUGH_WORDS_TIER
    passages, scores = passages[is_match], scores[is_match]
    scores += _score_relevance(index, query, passages)

    sections = index.passages.sections[passages]
    best_per_section = np.lexsort((-scores, sections))[np.diff(sections, prepend=-1) > 0]
    ranked = best_per_section[np.argsort(-scores[best_per_section], kind="stable")]
    return build_hits(
        index, passages[ranked[offset : offset + limit]], query.terms, occurrences, search_filter.today
    )


def _raise_phrases(index: Index, query: SearchQuery, scores: FloatArray) -> list[PhraseOccurrences]:
    """Raise the passages that hold the words in a row, and drop those that lack a quoted phrase."""
    occurrences = []
    if query.words:
        in_text, with_phrase = _find_phrase(index, query.words)
        scores[with_phrase] += PHRASE_TIER
        scores[in_text.passages] += TEXT_PHRASE_BONUS
        occurrences.append(in_text)
    if query.is_last_word_ambiguous:
        _, with_phrase = _find_phrase(index, [word[:1] for word in query.words])
        scores[with_phrase] += COMPLETE_WORD_BONUS
    for phrase in query.required_phrases:
        in_text, with_phrase = _find_phrase(index, phrase)
        kept_scores = scores[with_phrase]
        scores[:] = 0
        scores[with_phrase] = kept_scores
        occurrences.append(in_text)
    return occurrences


def _find_phrase(index: Index, phrase: list[Word]) -> tuple[PhraseOccurrences, IntArray]:
    """Return the occurrences in passages, and every passage that has one in its text or its title."""
    passages, starts = index.passages.phrases.find_phrase(phrase)
    sections, _ = index.sections.title_phrases.find_phrase(phrase)
    offsets = index.sections.passage_offsets
    below_title, _ = expand_ranges(offsets[sections], offsets[sections + 1])
    return PhraseOccurrences(passages, starts, len(phrase)), np.concatenate([passages, below_title])


def _raise_references(index: Index, query: SearchQuery, scores: FloatArray) -> None:
    """Raise named sections by their fit, and the rules of a partial reference in the book's order."""
    offsets = index.sections.passage_offsets
    for position, rule in enumerate(query.prefixed_rules):
        section = index.passages.sections[index.rules.passages[rule][0]]
        scores[offsets[section] : offsets[section + 1]] = PREFIXED_RULE_TIER - position
    for named_rule in query.named_rules:
        for section, fit in rank_named_sections(index, named_rule).items():
            scores[offsets[section] : offsets[section + 1]] += NAMED_SECTION_TIER * (1 + fit)
            if not named_rule.reference.kind:
                scores[find_named_paragraph(index, section, named_rule.reference.paragraph)] += (
                    NAMED_PARAGRAPH_TIER
                )


def _check_documents(index: Index, search_filter: SearchFilter) -> BoolArray:
    matches = [
        search_filter.category_id in (None, document.category_id)
        and search_filter.document_code in (None, document.code)
        for document in index.documents
    ]
    return np.array(matches, bool)


def _score_coverage(index: Index, query: SearchQuery, passages: IntArray) -> FloatArray:
    """Return the tier of each passage by the words that it holds, themselves or as synonyms."""
    terms = query.terms
    word_count = terms.concept_count + query.unknown_count
    is_present = (index.passages.contents.build_submatrix(terms.terms, passages) > 0).astype(np.float32)
    has_concept = (
        is_present[: terms.concept_count] + terms.synonym_shares @ is_present > 1 - ROUNDING_TOLERANCE
    )
    coverage = terms.concept_weights @ has_concept * terms.concept_count / (word_count or 1)
    has_enough_words = (coverage >= MIN_WORD_COVERAGE) & (word_count > MAX_WORD_COUNT_FOR_FULL_COVERAGE)
    return np.where(coverage > 1 - ROUNDING_TOLERANCE, ALL_WORDS_TIER, ENOUGH_WORDS_TIER * has_enough_words)


def _score_relevance(index: Index, query: SearchQuery, passages: IntArray) -> FloatArray:
    terms, table = query.terms, index.passages
    if not terms.concept_count:
        return np.zeros(len(passages))
    rules, rule_columns = np.unique(table.rules[passages], return_inverse=True)
    rule_embeddings = np.vecdot(
        index.embeddings.rules[rules], index.embeddings.embed_query(terms.terms, terms.weights)
    )
    rule_scores = (
        index.rules.queries.score_items(terms.terms, terms.weights)[rules]
        + EMBEDDING_WEIGHT * rule_embeddings
    )
    titles = index.sections.titles.score_items(terms.terms, terms.unit_weights)
    relevance: FloatArray = (
        rule_scores[rule_columns]
        + TITLE_WEIGHT * titles[table.sections[passages]]
        + table.traits[passages] @ TRAIT_VECTOR
        - ENDED_RULE_PENALTY * table.is_ended[passages]
    )
    return relevance
