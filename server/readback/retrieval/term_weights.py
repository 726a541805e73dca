"""How much each term says about which rule a question means, and about whether any rule answers it."""

import numpy as np

from readback.retrieval.arrays import BoolArray, FloatArray, IntArray
from readback.retrieval.corpus import Corpus
from readback.retrieval.weighting import compute_idf, count_items_per_term

# Flattens the IDF, so that one rare word does not outweigh the rest of a question.
IDF_OFFSET = 1.5
PRIOR_OBSERVATION_COUNT = 3
MIN_SIBLING_QUERY_COUNT = 4
UNANSWERABLE_SMOOTHING_COUNT = 150


def compute_term_weights(corpus: Corpus) -> FloatArray:
    """Return each term's IDF, lowered for a term that askers use but their rule does not ("actually")."""
    counts = corpus.counts
    idf = (compute_idf(counts.rule_contents + counts.rule_queries) + compute_idf(counts.query_texts)) / 2
    occurrences = counts.query_texts.tocoo()
    if not occurrences.nnz:
        return idf + IDF_OFFSET
    queries, terms = occurrences.coords
    rules = corpus.links.query_rules[queries]
    has_siblings = np.bincount(corpus.links.query_rules)[rules] >= MIN_SIBLING_QUERY_COUNT
    is_in_sibling = counts.rule_queries.sorted_indices()[rules, terms] > occurrences.data
    has_target = np.diff(counts.query_targets.indptr)[queries] > 0
    is_in_target = counts.query_targets.sorted_indices()[queries, terms] > 0
    necessity = (
        _estimate_rate(terms[has_siblings], is_in_sibling[has_siblings], len(idf))
        + _estimate_rate(terms[has_target], is_in_target[has_target], len(idf))
    ) / 2
    return (idf + IDF_OFFSET) * np.sqrt(necessity)


def compute_term_log_odds(corpus: Corpus) -> FloatArray:
    """Return the log odds that a text with each term is an expansion query and not unanswerable."""
    queries, unanswerable = corpus.counts.query_texts, corpus.counts.unanswerable_texts
    query_rates = (count_items_per_term(queries) + 0.5) / (queries.shape[0] + 1)
    unanswerable_rates = (count_items_per_term(unanswerable) + UNANSWERABLE_SMOOTHING_COUNT * query_rates) / (
        unanswerable.shape[0] + UNANSWERABLE_SMOOTHING_COUNT
    )
    log_odds: FloatArray = np.log(query_rates / unanswerable_rates)
    return log_odds


def _estimate_rate(terms: IntArray, outcomes: BoolArray, term_count: int) -> FloatArray:
    """Return each term's share of true outcomes, smoothed towards one half."""
    successes = np.bincount(terms[outcomes], minlength=term_count) + PRIOR_OBSERVATION_COUNT / 2
    return successes / (np.bincount(terms, minlength=term_count) + PRIOR_OBSERVATION_COUNT)
