"""The ranker's features: one value for each candidate passage."""

import numpy as np

from readback.retrieval.analysis import TermQuery
from readback.retrieval.arrays import FloatArray, IntArray, Postings
from readback.retrieval.candidates import Matches
from readback.retrieval.facets import compare_facets
from readback.retrieval.index import Index
from readback.retrieval.questions import AnalyzedQuestion
from readback.retrieval.traits import TRAIT_NAMES


def compute_features(index: Index, question: AnalyzedQuestion, matches: Matches, passages: IntArray) -> dict:
    query = question.query
    rules = index.passages.rules[passages]
    traits = dict(zip(TRAIT_NAMES, index.passages.traits[passages].T, strict=True))
    has_facet, has_conflict = compare_facets(question.facets, index.passages.facets[passages])
    return traits | {
        "rule_contents": matches.rule_contents[rules],
        "rule_queries": matches.rule_queries[rules],
        "rule_best_query": matches.rule_best_queries[rules],
        "passage_contents": matches.passage_contents[passages],
        "passage_best_query": matches.passage_best_queries[passages],
        "facet_match": has_facet,
        "facet_conflict": has_conflict,
        "log_query_count": np.log1p(index.rules.query_counts[rules]),
    }
