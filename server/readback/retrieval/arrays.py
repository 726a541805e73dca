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
SPARSE_INDEX_TYPE = np.int32
"""SciPy keeps the widest index type that it is given, also in every derived matrix."""


def compute_offsets(lengths: Sequence[int] | IntArray) -> IntArray:
    return np.concatenate([[0], np.cumsum(lengths, dtype=np.int64)])


def narrow_integers(values: IntArray) -> IntArray:
    """Return non-negative `values` in the smallest type that holds them. Not for arithmetic."""
    return values.astype(np.min_scalar_type(values.max(initial=0)))


def expand_ranges(starts: IntArray, ends: IntArray) -> tuple[IntArray, IntArray]:
    """Return every index of the ranges `starts[i]:ends[i]`, and the `i` that each belongs to."""
    lengths = ends - starts
    owners = np.arange(len(starts)).repeat(lengths)
    return np.arange(len(owners)) + (ends - lengths.cumsum())[owners], owners


def select_largest(scores: FloatArray, count: int) -> IntArray:
    """Return the indexes of the `count` largest positive scores, largest first."""
    (indexes,) = (scores > 0).nonzero()
    if len(indexes) > count:
        indexes = indexes[scores[indexes].argpartition(-count)[-count:]]
        indexes.sort()
    return indexes[(-scores[indexes]).argsort(kind="stable")]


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
        positions, owners = expand_ranges(self.offsets[rows], self.offsets[1:][rows])
        return self.values[positions], owners


@dataclass(frozen=True)
class TermPostings:
    """The postings of one query's terms, concatenated in the order of the terms."""

    entry_counts: IntArray
    """For each term."""
    items: IntArray
    weights: FloatArray
    item_count: int

    def score_items(self, term_weights: FloatArray) -> FloatArray:
        """Return, for every item, the sum of its weights times `term_weights`."""
        products = term_weights.repeat(self.entry_counts) * self.weights
        return np.bincount(self.items, products, self.item_count).astype(np.float64, copy=False)

    def build_submatrix(self, items: IntArray) -> FloatArray:
        """Return the weights with one row per term and one column for each of `items`, which may repeat."""
        # Column 0 collects the entries of all other items.
        columns = np.zeros(self.item_count, np.int32)
        columns[items] = np.arange(1, len(items) + 1)
        matrix = np.zeros((len(self.entry_counts), len(items) + 1), np.float32)
        positions = np.arange(0, matrix.size, len(items) + 1).repeat(self.entry_counts)
        positions += columns.take(self.items)
        matrix.ravel()[positions] = self.weights
        return matrix.take(columns[items], axis=1)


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
        weights = columns.data.astype(np.float32, copy=False)
        return cls(
            columns.indptr.astype(np.int64),
            columns.indices.astype(np.int32, copy=False),
            weights,
            matrix.shape[0],
        )

    def count_items(self, term: int) -> int:
        return int(self.offsets[term + 1] - self.offsets[term])

    def gather_terms(self, terms: IntArray) -> TermPostings:
        starts, ends = self.offsets[terms], self.offsets[1:][terms]
        ranges = list(map(slice, starts.tolist(), ends.tolist())) or [slice(0)]
        # NumPy would convert narrower indexes to `intp` at each use.
        items = np.concatenate([self.items[entries] for entries in ranges]).astype(np.intp)
        weights = np.concatenate([self.weights[entries] for entries in ranges])
        return TermPostings(ends - starts, items, weights, self.item_count)

    def score_items(self, terms: IntArray, term_weights: FloatArray) -> FloatArray:
        return self.gather_terms(terms).score_items(term_weights)

    def build_submatrix(self, terms: IntArray, items: IntArray) -> FloatArray:
        return self.gather_terms(terms).build_submatrix(items)
