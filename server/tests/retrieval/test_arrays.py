import numpy as np
import pytest
from scipy import sparse

from readback.retrieval.arrays import Postings


@pytest.fixture
def postings():
    """Three items as rows, and three terms as columns."""
    return Postings.from_matrix(sparse.csr_array([[1, 0, 2], [0, 3, 0], [4, 5, 0]]))


def test_item_score_is_the_weighted_sum_of_its_terms(postings):
    assert postings.score_items(np.array([2, 0]), np.array([10.0, 1.0])).tolist() == [
        21,
        0,
        4,
    ]


def test_submatrix_has_a_column_for_each_repeated_item(postings):
    submatrix = postings.build_submatrix(np.array([1, 0]), np.array([2, 0, 2]))
    assert submatrix.tolist() == [[5, 0, 5], [4, 1, 4]]


def test_query_without_terms_scores_zero(postings):
    assert postings.score_items(np.array([], int), np.array([])).tolist() == [0, 0, 0]
