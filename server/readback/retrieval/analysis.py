"""Turns typed text into weighted index terms. Search and Ask share it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from readback.retrieval.arrays import FloatArray, IntArray
from readback.retrieval.index import Index
from readback.retrieval.lexicon import Lexicon
from readback.retrieval.text import convert_to_term, normalize_word, split_words
from readback.retrieval.tokens import STOP_TERM_COUNT

UNKNOWN_TERM = -1
SYNONYM_WEIGHT = 0.5
MAX_CONCEPT_COUNT = 40
MAX_CORRECTION_COUNT = 6
ROUNDING_TOLERANCE = 0.001
"""For comparing a sum of shares with 1."""


@dataclass(frozen=True)
class Words:
    """The words of one text as term ids, stop words included."""

    terms: list[int]
    """`UNKNOWN_TERM` for a word that the index lacks and that has no correction."""
    corrected_count: int

    @property
    def content_terms(self) -> list[int]:
        return [term for term in self.terms if term >= STOP_TERM_COUNT]

    @property
    def unknown_count(self) -> int:
        return self.terms.count(UNKNOWN_TERM)


@dataclass(frozen=True)
class TermQuery:
    """A concept is one distinct content term of the text, together with its synonyms."""

    terms: IntArray
    """The concepts' own terms, followed by the terms of their synonyms."""
    weights: FloatArray
    """For each of `terms`. The concepts' weights sum to 1."""
    synonym_shares: FloatArray
    """One row for each concept and one column for each of `terms`. The terms of one synonym sum to 1."""

    @property
    def concept_count(self) -> int:
        return len(self.synonym_shares)

    @property
    def concept_weights(self) -> FloatArray:
        return self.weights[: self.concept_count]

    @cached_property
    def unit_weights(self) -> FloatArray:
        """`weights`, scaled so that a product with a unit vector is a cosine."""
        return self.weights / (np.sqrt(self.concept_weights @ self.concept_weights) or 1)


def find_term(lexicon: Lexicon, word: str) -> int:
    return lexicon.term_ids.get(convert_to_term(word), UNKNOWN_TERM)


def read_words(lexicon: Lexicon, text: str) -> Words:
    """Look up each word, and correct the spelling of the first few unknown ones."""
    words = split_words(text)
    terms = [find_term(lexicon, word) for word in words]
    unknown_positions = [position for position, term in enumerate(terms) if term == UNKNOWN_TERM]
    for position in unknown_positions[:MAX_CORRECTION_COUNT]:
        correction = lexicon.correct_spelling(normalize_word(words[position]))
        terms[position] = UNKNOWN_TERM if correction is None else correction
    return Words(terms, len(unknown_positions) - terms.count(UNKNOWN_TERM))


def build_term_query(index: Index, terms: Sequence[int], emphases: Mapping[int, float]) -> TermQuery:
    """Weight the content terms among `terms` and add their synonyms. `emphases` scales single terms."""
    concepts = list(dict.fromkeys(term for term in terms if term >= STOP_TERM_COUNT))
    if len(concepts) > MAX_CONCEPT_COUNT:
        concepts = sorted(concepts, key=lambda term: -index.term_weights[term])[:MAX_CONCEPT_COUNT]
    columns = {term: column for column, term in enumerate(concepts)}
    scales = {term: emphases.get(term, 1) for term in concepts}
    shares: dict[tuple[int, int], float] = {}
    for phrase, equivalent in index.lexicon.find_synonyms(terms):
        for concept in set(phrase).intersection(concepts):
            for term in equivalent:
                position = columns[concept], columns.setdefault(term, len(columns))
                shares[position] = max(shares.get(position, 0), 1 / len(equivalent))
                scale = SYNONYM_WEIGHT * scales[concept] / len(equivalent) ** 0.5
                scales[term] = max(scales.get(term, 0), scale)

    all_terms = np.array(list(columns), np.intp)
    synonym_shares = np.zeros((len(concepts), len(columns)), np.float32)
    for position, share in shares.items():
        synonym_shares[position] = share
    weights = index.term_weights[all_terms] * list(scales.values())
    return TermQuery(all_terms, weights / (weights[: len(concepts)].sum() or 1), synonym_shares)
