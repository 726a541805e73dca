"""The first stage: scores every rule cheaply, and picks the passages that the ranker compares."""

from dataclasses import dataclass

import numpy as np

from readback.retrieval.analysis import TermQuery
from readback.retrieval.arrays import (
    BoolArray,
    FloatArray,
    IntArray,
    TermPostings,
    compute_group_maxima,
    select_largest,
)
from readback.retrieval.facets import score_facets
from readback.retrieval.index import Index
from readback.retrieval.questions import AnalyzedQuestion

CANDIDATE_RULE_COUNT = 24
MAX_PASSAGES_PER_RULE = 10
SIMILAR_QUERY_COUNT = 200
TOP_PASSAGE_COUNT = 100
# A high power lets the few closest expansion queries decide the vote.
VOTE_EXPONENT = 4
HINT_BONUS = 0.4
USER_SCOPE_BONUS = 0.1
# Keeps a rule's own text among its candidates, however many AMC and GM passages it has.
BINDING_TEXT_BONUS = 0.15


@dataclass(frozen=True)
class Matches:
    """Scores of every rule, passage and Part for one query, each between 0 and about 1."""

    embedding: FloatArray
    rule_embeddings: FloatArray
    rule_contents: FloatArray
    rule_queries: FloatArray
    rule_best_queries: FloatArray
    rule_votes: FloatArray
    rule_best_passages: FloatArray
    passage_contents: FloatArray
    passage_best_queries: FloatArray
    part_votes: FloatArray
    """The share of the similar expansion queries that belongs to each Part."""
    passage_content_postings: TermPostings
    rule_content_postings: TermPostings
    rule_query_postings: TermPostings
    """The postings behind the scores, which the features read again for the candidates."""


def match_query(index: Index, query: TermQuery) -> Matches:
    rule_count = len(index.rules.rows)
    cosines = index.queries.vectors.score_items(query.terms, query.unit_weights)
    similar_queries = select_largest(cosines, SIMILAR_QUERY_COUNT)
    similarities, query_rules = cosines[similar_queries], index.queries.rules[similar_queries]
    votes = similarities**VOTE_EXPONENT
    linked_passages, owners = index.queries.passages.gather_rows(similar_queries)
    passage_content_postings = index.passages.contents.gather_terms(query.terms)
    rule_content_postings = index.rules.contents.gather_terms(query.terms)
    rule_query_postings = index.rules.queries.gather_terms(query.terms)
    passage_contents = passage_content_postings.score_items(query.weights)
    top_passages = select_largest(passage_contents, TOP_PASSAGE_COUNT)
    embedding = index.embeddings.embed_query(query.terms, query.weights)
    return Matches(
        embedding=embedding,
        rule_embeddings=np.vecdot(index.embeddings.rules, embedding),
        rule_contents=rule_content_postings.score_items(query.weights),
        rule_queries=rule_query_postings.score_items(query.weights),
        rule_best_queries=compute_group_maxima(query_rules, similarities, rule_count),
        rule_votes=np.sqrt(np.bincount(query_rules, votes, rule_count)),
        rule_best_passages=compute_group_maxima(
            index.passages.rules[top_passages], passage_contents[top_passages], rule_count
        ),
        passage_contents=passage_contents,
        passage_best_queries=compute_group_maxima(
            linked_passages, similarities[owners], len(passage_contents)
        ),
        part_votes=np.bincount(index.rules.parts[query_rules], votes, len(index.part_codes))
        / (votes.sum() or 1),
        passage_content_postings=passage_content_postings,
        rule_content_postings=rule_content_postings,
        rule_query_postings=rule_query_postings,
    )


def select_passages(index: Index, question: AnalyzedQuestion, matches: Matches) -> IntArray:
    """Return the best quotable passages in force of the best rules, and every passage of a named rule."""
    named_rules = [rule for named_rule in question.named_rules for rule in named_rule.rules]
    rules = select_largest(_score_rules(index, question, matches, named_rules), CANDIDATE_RULE_COUNT)
    passages, owners = index.rules.passages.gather_rows(rules)
    is_usable = _check_usable(index, question, passages) & ~index.passages.is_ended[passages]
    passages, owners = passages[is_usable], owners[is_usable]
    scores = matches.passage_contents[passages] + matches.passage_best_queries[passages]
    scores += BINDING_TEXT_BONUS * index.passages.is_binding[passages]
    order = np.lexsort((-scores, owners))
    ranks_in_rule = np.arange(len(order)) - owners.searchsorted(owners)
    selections = [passages[order[ranks_in_rule < MAX_PASSAGES_PER_RULE]]]
    selections += [_select_named_passages(index, question, rule) for rule in dict.fromkeys(named_rules)]
    return np.concatenate(selections)


def _score_rules(
    index: Index, question: AnalyzedQuestion, matches: Matches, named_rules: list[int]
) -> FloatArray:
    scores = (
        matches.rule_contents + matches.rule_queries + matches.rule_best_queries + matches.rule_best_passages
    )
    scores += matches.rule_embeddings * (scores > 0)
    scores[question.hinted_rules] += HINT_BONUS
    if question.named_parts:
        scores[question.is_named_part.take(index.rules.parts)] += HINT_BONUS
    if question.user_facets:
        scores += USER_SCOPE_BONUS * score_facets(question.user_facets, index.rules.facets) * (scores > 0)
    scores[named_rules] = 0
    return scores * index.rules.is_loaded


def _check_usable(index: Index, question: AnalyzedQuestion, passages: IntArray) -> BoolArray:
    return index.passages.check_in_force(passages, question.today) & index.passages.is_quotable[passages]


def _select_named_passages(index: Index, question: AnalyzedQuestion, rule: int) -> IntArray:
    """A named rule without quotable text in force is still returned, with its future text or its figure."""
    passages = index.rules.passages[rule]
    is_usable = _check_usable(index, question, passages)
    starts, ends = index.passages.block_ranges[passages].T
    is_unexpired = index.passages.applicability[1, passages] >= question.today.toordinal()
    sections = index.passages.sections[passages]
    has_no_usable_text = ~np.isin(sections, sections[is_usable])
    named_passages: IntArray = passages[is_usable | (has_no_usable_text & is_unexpired & (ends > starts))]
    return named_passages
