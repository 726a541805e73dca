"""Tokenised text in flat arrays, for counting terms, matching phrases and highlighting."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import count
from typing import Self

import numpy as np
from scipy import sparse

from readback.retrieval.arrays import (
    SPARSE_INDEX_TYPE,
    IntArray,
    RaggedArray,
    SparseMatrix,
    compute_offsets,
    narrow_integers,
)
from readback.retrieval.text import STOP_WORDS, WORD_PATTERN, convert_to_term

STOP_TERM_COUNT = len(STOP_WORDS)
"""The stop words take the lowest term ids, so `term >= STOP_TERM_COUNT` selects content terms."""
TEXT_SEPARATOR = "\n\n"
TEXT_BATCH_SIZE = 1_000


@dataclass(frozen=True)
class TokenizedTexts:
    terms: RaggedArray
    """One row of term ids for each text, stop words included."""
    starts: IntArray
    ends: IntArray
    """Offsets of each token in its own text."""

    def count_terms(self, term_count: int) -> SparseMatrix:
        """Return the content term counts, with one row for each text."""
        (positions,) = (self.terms.values >= STOP_TERM_COUNT).nonzero()
        row_offsets = positions.searchsorted(self.terms.offsets).astype(SPARSE_INDEX_TYPE)
        columns = self.terms.values[positions]
        shape = (len(row_offsets) - 1, term_count)
        counts = sparse.csr_array((np.ones(len(columns), np.float32), columns, row_offsets), shape)
        counts.sum_duplicates()
        return counts


class Tokenizer:
    """Assigns term ids as it meets new words."""

    def __init__(self) -> None:
        self.term_ids: dict[str, int] = defaultdict(count().__next__)
        self.word_terms: dict[str, int] = {word: self.term_ids[word] for word in sorted(STOP_WORDS)}

    def tokenize_texts(self, texts: Sequence[str]) -> TokenizedTexts:
        batches = [
            self._tokenize_batch(texts[start : start + TEXT_BATCH_SIZE])
            for start in range(0, len(texts) or 1, TEXT_BATCH_SIZE)
        ]
        token_counts, terms, starts, ends = map(np.concatenate, zip(*batches, strict=True))
        return TokenizedTexts(RaggedArray(compute_offsets(token_counts), terms), starts, ends)

    def _tokenize_batch(self, texts: Sequence[str]) -> tuple[IntArray, IntArray, IntArray, IntArray]:
        """Return each text's token count, and each token's term, start and end."""
        # One split of the joined texts is several times faster than a match object for each word.
        pieces = WORD_PATTERN.split(TEXT_SEPARATOR.join(texts))
        words = pieces[1::2]
        for word in sorted(set(words).difference(self.word_terms)):
            self.word_terms[word] = self.term_ids[convert_to_term(word)]
        terms = np.fromiter(map(self.word_terms.__getitem__, words), np.int32, len(words))
        piece_ends = np.fromiter(map(len, pieces), np.int64, len(pieces)).cumsum()
        starts, ends = piece_ends[0:-1:2], piece_ends[1::2]
        text_starts = compute_offsets([len(text) + len(TEXT_SEPARATOR) for text in texts])
        token_counts = np.diff(np.searchsorted(starts, text_starts))
        bases = text_starts[:-1].repeat(token_counts)
        return token_counts, terms, narrow_integers(starts - bases), narrow_integers(ends - bases)


@dataclass(frozen=True)
class PhraseIndex:
    tokens: TokenizedTexts
    positions: RaggedArray
    """One row for each term: where it occurs in `tokens.terms.values`."""

    @classmethod
    def from_tokens(cls, tokens: TokenizedTexts, term_count: int) -> Self:
        terms = tokens.terms.values
        row_starts = np.arange(len(terms) + 1, dtype=SPARSE_INDEX_TYPE)
        matrix = sparse.csr_array((np.ones(len(terms), bool), terms, row_starts), (len(terms), term_count))
        columns = matrix.tocsc()
        return cls(tokens, RaggedArray(columns.indptr.astype(np.int64), columns.indices.astype(np.int32)))

    def find_phrase(self, phrase: Sequence[Sequence[int]]) -> tuple[IntArray, IntArray]:
        """Return the text and the first token of each occurrence.

        Each element of `phrase` lists the terms that are accepted for one word.
        """
        terms = self.tokens.terms
        frequencies = [sum(len(self.positions[term]) for term in word) for word in phrase]
        rarest, *others = sorted(range(len(phrase)), key=frequencies.__getitem__)
        starts = (
            np.concatenate([self.positions[term] for term in phrase[rarest]] or [terms.values[:0]]) - rarest
        )
        for offset in others:
            actual = terms.values.take(starts + offset, mode="clip") if len(starts) else starts
            starts = starts[(actual == np.array(phrase[offset])[:, None]).any(axis=0)]
        starts = starts[(starts >= 0) & (starts < len(terms.values))]
        texts = np.searchsorted(terms.offsets, starts, side="right") - 1
        is_inside = starts + len(phrase) <= terms.offsets[texts + 1]
        return texts[is_inside], starts[is_inside]
