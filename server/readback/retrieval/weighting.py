"""Term weighting on sparse count matrices with one row per item and one column per term."""

import numpy as np
from scipy import sparse

from readback.retrieval.arrays import FloatArray, IntArray, SparseMatrix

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
    vectors.data = np.log1p(vectors.data) * term_weights[vectors.indices]
    norms = np.sqrt(vectors.power(2).sum(axis=1))
    vectors.data /= norms.repeat(np.diff(vectors.indptr))
    return vectors


def sum_rows(counts: SparseMatrix, rows: IntArray, groups: IntArray, group_count: int) -> SparseMatrix:
    """Return one row for each group: row `rows[i]` of `counts` is added to group `groups[i]`."""
    shape = (group_count, counts.shape[0])
    return sparse.csr_array((np.ones(len(rows), np.float32), (groups, rows)), shape) @ counts
