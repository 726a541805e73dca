"""The ranker's features. Each has one value for every candidate passage."""

import numpy as np

from readback.retrieval.analysis import TermQuery
from readback.retrieval.arrays import BoolArray, FloatArray, IntArray
from readback.retrieval.facets import DIMENSION_MASKS, check_special_aircraft, find_conflicts
from readback.retrieval.index import Index
from readback.retrieval.matching import Matches
from readback.retrieval.questions import AnalyzedQuestion
from readback.retrieval.traits import TRAIT_NAMES

SYNONYM_MATCH_FACTOR = 0.8
PRESENCE_THRESHOLD = 0.25

Features = dict[str, FloatArray | BoolArray]


def compute_features(
    index: Index, question: AnalyzedQuestion, matches: Matches, passages: IntArray
) -> Features:
    rules = index.passages.rules[passages].astype(np.intp)
    documents = index.passages.documents[passages].astype(np.intp)
    traits: Features = dict(zip(TRAIT_NAMES, index.passages.traits.take(passages, axis=0).T, strict=True))
    headings = _compare_headings(index, question.query, passages)
    concepts = _compare_concepts(index, question, matches, passages, rules)
    passage_embeddings = index.embeddings.compare_passages(passages, matches.embedding)
    log_passage_counts = np.log(index.rules.passages.offsets[rules + 1] - index.rules.passages.offsets[rules])
    rule_query_counts = index.rules.query_counts[rules]
    is_unqueried = rule_query_counts == 0
    return {
        **traits,
        **headings,
        **concepts,
        **_compare_scopes(index, question, passages),
        "is_named_part": question.is_named_part[documents],
        "log_rule_query_count": np.log1p(rule_query_counts),
        "log_rule_passage_count": log_passage_counts,
        "log_passage_query_count": np.log1p(index.passages.query_counts[passages]),
        # A rule without expansion queries has to make its case by its text alone.
        "is_unqueried_rule": is_unqueried,
        "unqueried_part_share": is_unqueried * index.rules.unqueried_shares[rules],
        "unqueried_rule_coverage": is_unqueried * concepts["passage_coverage"],
        "unqueried_rule_contents": is_unqueried * matches.passage_contents[passages],
        "rule_embedding": matches.rule_embeddings[rules],
        "rule_contents": matches.rule_contents[rules],
        "rule_queries": matches.rule_queries[rules],
        "rule_best_query": matches.rule_best_queries[rules],
        "rule_votes": matches.rule_votes[rules],
        "part_votes": np.sqrt(matches.part_votes)[documents],
        "passage_embedding": passage_embeddings,
        # In a long rule, such as a list of definitions, the passage says more than the rule as a whole.
        "long_rule_passage_embedding": log_passage_counts * passage_embeddings,
        "long_rule_passage_coverage": log_passage_counts * concepts["passage_coverage"],
        "passage_contents": matches.passage_contents[passages],
        "passage_best_query": matches.passage_best_queries[passages],
        "defined_term_match": traits["is_definition"] * headings["heading_cosine"],
        "asked_definition": traits["is_definition"] * question.asks_definition,
        "asked_defined_term": traits["is_definition"]
        * headings["heading_coverage"]
        * question.asks_definition,
        "asked_duration": traits["has_duration"] * question.asks_duration,
        "asked_quantity": np.maximum(traits["has_quantity"], traits["is_table"]) * question.asks_quantity,
    }


def _compare_concepts(
    index: Index, question: AnalyzedQuestion, matches: Matches, passages: IntArray, rules: IntArray
) -> Features:
    """A `match` weighs how strongly each concept occurs; a `coverage` only whether it does."""
    query = question.query
    term_matches = [
        matches.passage_content_postings.build_submatrix(passages),
        index.passages.queries.build_submatrix(query.terms, passages),
        matches.rule_content_postings.build_submatrix(rules),
        matches.rule_query_postings.build_submatrix(rules),
    ]
    concept_matches = _match_concepts(query, np.array(term_matches))
    contents, queries, _, rule_queries = concept_matches
    in_contents, in_queries, in_rule_contents, in_rule_queries = _convert_to_presence(concept_matches)
    in_passage = np.maximum(in_contents, in_queries)
    in_rule = np.maximum(in_rule_contents, in_rule_queries)
    weights = query.concept_weights
    own_weights = weights * [
        term in question.words.terms for term in query.terms[: query.concept_count].tolist()
    ]
    own_weights /= own_weights.sum() or 1
    return {
        "passage_text_coverage": weights @ in_contents,
        "passage_query_match": weights @ queries,
        "passage_coverage": weights @ in_passage,
        "own_word_coverage": own_weights @ in_passage,
        "passage_or_rule_query_match": weights @ np.maximum(contents, rule_queries),
        "rule_query_coverage": weights @ in_rule_queries,
        "rule_coverage": weights @ in_rule,
        "rarest_missing_concept": (weights[:, None] * (1 - in_rule)).max(axis=0, initial=0),
    }


def _match_concepts(query: TermQuery, term_matches: FloatArray) -> FloatArray:
    """In each field, reduce the term rows to concept rows: the own term's match, or its synonyms'."""
    best_matches = term_matches.max(axis=1, initial=0, keepdims=True)
    synonym_matches = np.minimum(query.synonym_shares @ term_matches, best_matches)
    matches: FloatArray = np.maximum(
        term_matches[:, : query.concept_count], SYNONYM_MATCH_FACTOR * synonym_matches
    )
    return matches


def _convert_to_presence(matches: FloatArray) -> FloatArray:
    """One use of a word in a text of typical length gives 1, and one in a very long text less."""
    presence: FloatArray = np.minimum(matches / PRESENCE_THRESHOLD, 1)
    return presence


def _compare_headings(index: Index, query: TermQuery, passages: IntArray) -> Features:
    """A `coverage` is the share of the heading that the question uses."""
    titles = index.sections.titles.build_submatrix(query.terms, index.passages.sections[passages])
    headings = index.passages.headings.build_submatrix(query.terms, passages)
    weights = query.unit_weights
    return {
        "title_cosine": weights @ titles,
        "title_coverage": (titles**2).sum(axis=0),
        "heading_cosine": weights @ headings,
        "heading_coverage": (headings**2).sum(axis=0),
    }


def _compare_scopes(index: Index, question: AnalyzedQuestion, passages: IntArray) -> Features:
    facets = index.passages.facets[passages]
    conflicts = dict.fromkeys(DIMENSION_MASKS, np.zeros(len(facets), bool)) | find_conflicts(
        question.facets, facets
    )
    has_chosen_aircraft = (question.facets | question.user_facets) & DIMENSION_MASKS["aircraft"]
    return {
        **{f"{dimension}_conflict": has_conflict for dimension, has_conflict in conflicts.items()},
        "facet_conflict": np.any(list(conflicts.values()), axis=0),
        "facet_match": facets & question.facets > 0,
        "unasked_aircraft": check_special_aircraft(facets) & (not has_chosen_aircraft),
    }
