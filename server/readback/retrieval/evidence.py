"""Signs that a question is about EASA's rules at all, and that the rule which answers it is loaded."""

import math

import numpy as np

from readback.retrieval.arrays import FloatArray
from readback.retrieval.facets import compare_facets
from readback.retrieval.index import Index
from readback.retrieval.matching import Matches
from readback.retrieval.questions import AnalyzedQuestion

FACET_WEIGHT = 0.15
NAMED_PART_WEIGHT = 0.5


def compute_word_evidence(index: Index, question: AnalyzedQuestion) -> dict[str, float]:
    words, query = question.words, question.query
    word_count = len(words.content_terms) + words.unknown_count or 1
    concepts = query.terms[: query.concept_count]
    log_odds = index.term_log_odds[concepts]
    is_foreign = index.lexicon.term_frequencies[words.content_terms] == 0
    unanswerable_cosines = index.unanswerable_vectors.score_items(query.terms, query.unit_weights)
    return {
        "log_word_count": math.log(word_count),
        "unknown_word_share": words.unknown_count / word_count,
        "has_unknown_word": float(words.unknown_count > 0),
        "corrected_word_share": words.corrected_count / word_count,
        "foreign_word_share": float(is_foreign.sum()) / word_count,
        "scaled_log_odds": float(log_odds.sum()) / math.sqrt(len(concepts) or 1),
        "lowest_log_odds": float(log_odds.min(initial=0)),
        "best_unanswerable_cosine": float(unanswerable_cosines.max(initial=0)),
    }


def compute_library_evidence(index: Index, question: AnalyzedQuestion, matches: Matches) -> dict[str, float]:
    """Compare loaded rules with those that are not loaded, on the expansion queries that both have."""
    scores = _score_by_queries(index, question, matches)
    is_loaded = index.rules.is_loaded
    best_loaded = float(scores.max(initial=0, where=is_loaded))
    best_absent = float(scores.max(initial=0, where=~is_loaded))
    votes = matches.rule_votes**2
    named_parts = question.named_parts
    return {
        "best_query_cosine": float(matches.rule_best_queries.max(initial=0)),
        "best_query_score": max(best_loaded, best_absent),
        "absent_rule_lead": max(best_absent - best_loaded, 0),
        "loaded_rule_lead": math.sqrt(max(best_loaded - best_absent, 0)),
        "absent_vote_share": float(votes.sum(where=~is_loaded) / (votes.sum() or 1)),
        "names_absent_part": float(bool(named_parts) and min(named_parts) >= len(index.documents)),
    }


def find_missing_part(index: Index, question: AnalyzedQuestion, matches: Matches) -> str | None:
    """Return the Part of the named or the best rule that is not loaded, unless the Part itself is loaded."""
    if question.named_rules:
        rule = question.named_rules[0].rules[0]
    else:
        scores = _score_by_queries(index, question, matches) * ~index.rules.is_loaded
        if not scores.any():
            return None
        rule = int(scores.argmax())
    part = int(index.rules.parts[rule])
    return index.part_codes[part] if part >= len(index.documents) else None


def _score_by_queries(index: Index, question: AnalyzedQuestion, matches: Matches) -> FloatArray:
    has_facet, has_conflict = compare_facets(question.facets, index.rules.facets)
    part_scales = np.ones(len(index.part_codes))
    part_scales[question.named_parts] += NAMED_PART_WEIGHT
    scales = part_scales[index.rules.parts] + FACET_WEIGHT * has_facet - FACET_WEIGHT * has_conflict
    scores: FloatArray = scales * (
        matches.rule_queries + (matches.rule_best_queries + matches.rule_votes) / 4
    )
    return scores
