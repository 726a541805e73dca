"""The flat array structures of the index. All of them can be memory-mapped."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from typing import Any, Self

import numpy as np
from numpy.typing import NDArray
from scipy import sparse

IntArray = NDArray[np.integer[Any]]
FloatArray = NDArray[np.floating[Any]]
BoolArray = NDArray[np.bool_]
SparseMatrix = Any
"""A `scipy.sparse.csr_array`. SciPy ships no type information."""


def compute_offsets(lengths: Sequence[int] | IntArray | BoolArray) -> IntArray:
    return np.concatenate([[0], np.cumsum(lengths, dtype=np.int64)])


def narrow_integers(values: IntArray) -> IntArray:
    """Return non-negative `values` in the smallest type that holds them. Not for arithmetic."""
    return values.astype(np.min_scalar_type(values.max(initial=0)))


def expand_ranges(starts: IntArray, ends: IntArray) -> tuple[IntArray, IntArray]:
    """Return every index of the ranges `starts[i]:ends[i]`, and the `i` that each belongs to."""
    lengths = ends - starts
    owners = np.repeat(np.arange(len(starts)), lengths)
    return np.arange(len(owners)) + (ends - lengths.cumsum())[owners], owners


def select_largest(scores: FloatArray, count: int) -> IntArray:
    """Return the indexes of the `count` largest positive scores, largest first."""
    indexes = np.flatnonzero(scores > 0)
    if len(indexes) > count:
        indexes = np.sort(indexes[np.argpartition(scores[indexes], -count)[-count:]])
    return indexes[np.argsort(-scores[indexes], kind="stable")]


def compute_group_maxima(groups: IntArray, values: FloatArray, group_count: int) -> FloatArray:
    maxima = np.zeros(group_count, values.dtype)
    np.maximum.at(maxima, groups, values)
    return maxima


@dataclass(frozen=True)
class RaggedArray:
    """Rows of different lengths in one array."""

    offsets: IntArray
    values: IntArray

    @classmethod
    def from_rows(cls, rows: Sequence[Sequence[Any]]) -> Self:
        values = np.array(list(chain.from_iterable(rows)), dtype=np.int32)
        return cls(compute_offsets([len(row) for row in rows]), values)

    def __getitem__(self, row: int) -> IntArray:
        return self.values[self.offsets[row] : self.offsets[row + 1]]

    def gather_rows(self, rows: IntArray) -> tuple[IntArray, IntArray]:
        """Return the values of `rows`, and for each value its index in `rows`."""
        positions, owners = expand_ranges(self.offsets[rows], self.offsets[rows + 1])
        return self.values[positions], owners


@dataclass(frozen=True)
class Postings:
    """An inverted index: for each term, the items that hold it and its weight in each."""

    offsets: IntArray
    items: IntArray
    weights: FloatArray
    item_count: int

    @classmethod
    def from_matrix(cls, matrix: SparseMatrix) -> Self:
        """Invert a matrix with one row per item and one column per term."""
        columns = sparse.csc_array(matrix)
        columns.sort_indices()
        weights = columns.data.astype(np.float32)
        return cls(
            columns.indptr.astype(np.int64), columns.indices.astype(np.int32), weights, matrix.shape[0]
        )

    def count_items(self, term: int) -> int:
        return int(self.offsets[term + 1] - self.offsets[term])

    def gather_terms(self, terms: IntArray) -> tuple[IntArray, FloatArray, IntArray]:
        """Return the items and weights of all `terms`, and the number of entries of each term."""
        starts, ends = self.offsets[terms], self.offsets[terms + 1]
        ranges = list(map(slice, starts.tolist(), ends.tolist())) or [slice(0)]
        items = np.concatenate([self.items[entries] for entries in ranges])
        return items, np.concatenate([self.weights[entries] for entries in ranges]), ends - starts

    def score_items(self, terms: IntArray, term_weights: FloatArray) -> FloatArray:
        """Return, for every item, the sum of its weights for `terms` times `term_weights`."""
        items, weights, lengths = self.gather_terms(terms)
        scores = np.bincount(items, weights * term_weights.repeat(lengths), self.item_count)
        return scores.astype(np.float64, copy=False)

    def build_submatrix(self, terms: IntArray, items: IntArray) -> FloatArray:
        """Return the weights with one row per term and one column per distinct item."""
        # Column 0 collects the entries of all other items.
        columns = np.zeros(self.item_count, np.int32)
        columns[items] = np.arange(1, len(items) + 1)
        entry_items, weights, lengths = self.gather_terms(terms)
        matrix = np.zeros((len(terms), len(items) + 1), np.float32)
        row_starts = np.arange(0, matrix.size, len(items) + 1)
        matrix.ravel()[row_starts.repeat(lengths) + columns.take(entry_items)] = weights
        return matrix[:, 1:]
