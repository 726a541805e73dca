"""Term weighting on sparse count matrices with one row per item and one column per term."""

import numpy as np
from scipy import sparse

from readback.retrieval.arrays import SPARSE_INDEX_TYPE, FloatArray, IntArray, SparseMatrix

BM25_SATURATION = 1.2


def compute_bm25(counts: SparseMatrix, length_normalization: float, typical_length: float) -> SparseMatrix:
    """Return BM25's term frequency factor, scaled to lie between 0 and 1.

    `typical_length` replaces the mean length, so that scores do not depend on the library.
    """
    weights = sparse.csr_array(counts, copy=True)
    lengths = weights.sum(axis=1).repeat(np.diff(weights.indptr))
    length_factor = 1 - length_normalization + length_normalization * lengths / typical_length
    weights.data = weights.data / (weights.data + BM25_SATURATION * length_factor)
    return weights


def count_items_per_term(counts: SparseMatrix) -> IntArray:
    return np.bincount(counts.indices, minlength=counts.shape[1])


def compute_idf(counts: SparseMatrix) -> FloatArray:
    idf: FloatArray = np.log((counts.shape[0] + 2) / (count_items_per_term(counts) + 1))
    return idf


def compute_unit_vectors(counts: SparseMatrix, term_weights: FloatArray) -> SparseMatrix:
    """Return TF-IDF rows of length 1, with a logarithmic term frequency."""
    vectors = sparse.csr_array(counts, copy=True)
    vectors.data = np.log1p(vectors.data) * term_weights.astype(np.float32)[vectors.indices]
    return normalize_rows(vectors)


def normalize_rows(vectors: SparseMatrix) -> SparseMatrix:
    """Scale each row of `vectors` to length 1, in place."""
    rows = _list_entry_rows(vectors)
    vectors.data /= np.sqrt(np.bincount(rows, vectors.data**2))[rows]
    return vectors


def keep_largest(unit_vectors: SparseMatrix, count: int) -> SparseMatrix:
    """Drop all but the `count` largest entries of each row, in place."""
    rows = _list_entry_rows(unit_vectors)
    # Entries lie between 0 and 1, so one sort orders them by row and then by falling value.
    order = np.argsort(2.0 * rows - unit_vectors.data)
    unit_vectors.data[order[np.arange(len(rows)) - unit_vectors.indptr[rows] >= count]] = 0
    unit_vectors.eliminate_zeros()
    return unit_vectors


def sum_rows(counts: SparseMatrix, groups: IntArray, group_count: int) -> SparseMatrix:
    """Return one row for each group: row `i` of `counts` is added to group `groups[i]`."""
    coordinates = (groups.astype(SPARSE_INDEX_TYPE), np.arange(len(groups), dtype=SPARSE_INDEX_TYPE))
    return (
        sparse.csr_array((np.ones(len(groups), np.float32), coordinates), (group_count, len(groups))) @ counts
    )


def _list_entry_rows(matrix: SparseMatrix) -> IntArray:
    return np.arange(matrix.shape[0]).repeat(np.diff(matrix.indptr))
