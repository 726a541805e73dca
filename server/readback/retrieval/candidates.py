"""The first stage: scores every rule cheaply, and picks the passages that the ranker compares."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from readback.retrieval.analysis import TermQuery
from readback.retrieval.arrays import FloatArray, IntArray, compute_group_maxima, select_largest
from readback.retrieval.index import Index

CANDIDATE_RULE_COUNT = 24
MAX_PASSAGES_PER_RULE = 10
SIMILAR_QUERY_COUNT = 200
TOP_PASSAGE_COUNT = 100


@dataclass(frozen=True)
class Matches:
    """Scores of every rule and passage for one query, each between 0 and about 1."""

    rule_contents: FloatArray
    rule_queries: FloatArray
    rule_best_queries: FloatArray
    rule_best_passages: FloatArray
    passage_contents: FloatArray
    passage_best_queries: FloatArray
    similar_queries: IntArray
    similarities: FloatArray

    def combine_rule_scores(self) -> FloatArray:
        return self.rule_contents + self.rule_queries + self.rule_best_queries + self.rule_best_passages


def match_query(index: Index, query: TermQuery) -> Matches:
    rule_count = len(index.rules.rows)
    cosines = index.queries.vectors.score_items(query.terms, query.weights)
    similar_queries = select_largest(cosines, SIMILAR_QUERY_COUNT)
    similarities = cosines[similar_queries] / (np.linalg.norm(query.concept_weights) or 1)
    linked_passages, owners = index.queries.passages.gather_rows(similar_queries)
    passage_contents = index.passages.contents.score_items(query.terms, query.weights)
    top_passages = select_largest(passage_contents, TOP_PASSAGE_COUNT)
    return Matches(
        rule_contents=index.rules.contents.score_items(query.terms, query.weights),
        rule_queries=index.rules.queries.score_items(query.terms, query.weights),
        rule_best_queries=compute_group_maxima(
            index.queries.rules[similar_queries], similarities, rule_count
        ),
        rule_best_passages=compute_group_maxima(
            index.passages.rules[top_passages], passage_contents[top_passages], rule_count
        ),
        passage_contents=passage_contents,
        passage_best_queries=compute_group_maxima(
            linked_passages, similarities[owners], len(passage_contents)
        ),
        similar_queries=similar_queries,
        similarities=similarities,
    )


def select_candidates(index: Index, matches: Matches, named_rules: list[int], today: date) -> IntArray:
    """Return the best passages in force of the best rules and of `named_rules`."""
    rule_scores = matches.combine_rule_scores() * index.rules.is_loaded
    rule_scores[named_rules] = np.inf
    passages, owners = index.rules.passages.gather_rows(select_largest(rule_scores, CANDIDATE_RULE_COUNT))
    is_usable = index.passages.check_in_force(passages, today) & index.passages.is_quotable[passages]
    passages, owners = passages[is_usable], owners[is_usable]
    scores = matches.passage_contents[passages] + matches.passage_best_queries[passages]
    order = np.lexsort((-scores, owners))
    ranks_in_rule = np.arange(len(order)) - np.searchsorted(owners, owners)
    candidates: IntArray = passages[order[ranks_in_rule < MAX_PASSAGES_PER_RULE]]
    return candidates
