"""Turns typed text into weighted index terms."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from readback.retrieval.arrays import FloatArray, IntArray
from readback.retrieval.index import Index
from readback.retrieval.lexicon import Lexicon
from readback.retrieval.text import convert_to_term, normalize_word, split_words
from readback.retrieval.tokens import STOP_TERM_COUNT

UNKNOWN_TERM = -1
SYNONYM_WEIGHT = 0.5
INHERITED_WEIGHT = 0.7
MAX_CONCEPT_COUNT = 40
MAX_CORRECTION_COUNT = 6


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
    """One row for each concept, one column for each of `terms`."""
    own_concept_count: int
    """The concepts after these are inherited from the previous question."""

    @property
    def concept_count(self) -> int:
        return len(self.synonym_shares)

    @property
    def concept_weights(self) -> FloatArray:
        return self.weights[: self.concept_count]


def read_words(lexicon: Lexicon, text: str) -> Words:
    terms = []
    attempt_count = corrected_count = 0
    for word in split_words(text):
        term = lexicon.term_ids.get(convert_to_term(word))
        if term is None and attempt_count < MAX_CORRECTION_COUNT:
            term = lexicon.correct_spelling(normalize_word(word))
            attempt_count += 1
            corrected_count += term is not None
        terms.append(UNKNOWN_TERM if term is None else term)
    return Words(terms, corrected_count)


def build_term_query(index: Index, terms: Sequence[int], inherited_terms: Sequence[int] = ()) -> TermQuery:
    """Weight the content terms among `terms` and `inherited_terms`, and add their synonyms."""
    own = _select_concepts(index, terms)
    concepts = list(dict.fromkeys(own + _select_concepts(index, inherited_terms)))
    columns = {term: column for column, term in enumerate(concepts)}
    shares: dict[tuple[int, int], float] = {}
    sequence = [*terms, UNKNOWN_TERM, *inherited_terms]
    for start, end, equivalents in index.lexicon.find_synonyms(sequence):
        rows = [concepts.index(term) for term in sequence[start:end] if term in concepts]
        for equivalent in equivalents:
            for term in equivalent:
                column = columns.setdefault(term, len(columns))
                for row in rows:
                    shares[row, column] = max(shares.get((row, column), 0), 1 / len(equivalent))

    all_terms = np.array(list(columns), np.intp)
    synonym_shares = np.zeros((len(concepts), len(columns)), np.float32)
    for position, share in shares.items():
        synonym_shares[position] = share
    emphasis = np.where(np.arange(len(concepts)) < len(own), 1, INHERITED_WEIGHT)
    synonym_emphasis = (emphasis[:, None] * np.sqrt(synonym_shares[:, len(concepts) :])).max(
        axis=0, initial=0
    )
    weights = index.term_weights[all_terms] * np.concatenate([emphasis, SYNONYM_WEIGHT * synonym_emphasis])
    return TermQuery(all_terms, weights / (weights[: len(concepts)].sum() or 1), synonym_shares, len(own))


def _select_concepts(index: Index, terms: Sequence[int]) -> list[int]:
    concepts = list(dict.fromkeys(term for term in terms if term >= STOP_TERM_COUNT))
    if len(concepts) > MAX_CONCEPT_COUNT:
        return sorted(concepts, key=lambda term: -index.term_weights[term])[:MAX_CONCEPT_COUNT]
    return concepts
