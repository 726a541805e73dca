"""Signs that a question is about EASA's rules at all, and that the rule which answers it is loaded."""

import math

import numpy as np

from readback.retrieval.arrays import FloatArray
from readback.retrieval.facets import check_special_aircraft, score_facets
from readback.retrieval.index import Index
from readback.retrieval.matching import Matches
from readback.retrieval.questions import AnalyzedQuestion

FACET_WEIGHT = 0.12
NAMED_PART_WEIGHT = 0.5


def compute_word_evidence(index: Index, question: AnalyzedQuestion) -> dict[str, float]:
    words, query = question.words, question.query
    word_count = len(words.content_terms) + words.unknown_count or 1
    concepts = query.terms[: query.concept_count]
    log_odds = index.term_log_odds[concepts]
    is_foreign = index.lexicon.term_frequencies[words.content_terms] == 0
    unanswerable_cosines = index.unanswerable_vectors.score_items(query.terms, query.unit_weights)
    return {
        "log_word_count": math.log(query.concept_count + words.unknown_count or 1),
        "unknown_word_share": words.unknown_count / word_count,
        "has_unknown_word": float(words.unknown_count > 0),
        "corrected_word_share": words.corrected_count / word_count,
        "foreign_word_share": float(is_foreign.sum()) / word_count,
        "scaled_log_odds": float(log_odds.sum()) / math.sqrt(len(concepts) or 1),
        "lowest_log_odds": float(log_odds.min(initial=0)),
        "highest_log_odds": float(log_odds.max(initial=0)),
        "has_reference_code": float(bool(question.named_parts or question.hinted_rules)),
        "best_unanswerable_cosine": float(unanswerable_cosines.max(initial=0)),
    }


def compute_library_evidence(
    index: Index, question: AnalyzedQuestion, matches: Matches, scores: FloatArray
) -> dict[str, float]:
    """Compare loaded rules with those that are not loaded. `scores` comes from `score_by_queries`."""
    best_loaded, best_absent = _split_maxima(index, scores)
    loaded_embedding, absent_embedding = _split_maxima(index, matches.rule_embeddings)
    loaded_cosine, absent_cosine = _split_maxima(index, matches.rule_best_queries)
    is_absent = ~index.rules.is_loaded
    votes = matches.rule_votes**2
    named_parts = question.named_parts
    absent_facets = index.rules.facets[(scores == best_absent) & is_absent]
    return {
        "best_query_cosine": max(loaded_cosine, absent_cosine),
        "best_query_score": max(best_loaded, best_absent),
        "best_rule_embedding": max(loaded_embedding, absent_embedding),
        "absent_rule_lead": max(best_absent - best_loaded, 0),
        "loaded_rule_lead": math.sqrt(max(best_loaded - best_absent, 0)),
        "absent_embedding_lead": absent_embedding - loaded_embedding,
        "absent_cosine_lead": absent_cosine - loaded_cosine,
        "absent_vote_share": float(votes[is_absent].sum() / (votes.sum() or 1)),
        "absent_aircraft_match": float(check_special_aircraft(absent_facets & question.facets).any()),
        "log_loaded_rule_share": math.log((np.count_nonzero(index.rules.is_loaded) + 1) / (len(scores) + 1)),
        "names_absent_part": float(bool(named_parts) and min(named_parts) >= len(index.documents)),
    }


def _split_maxima(index: Index, rule_scores: FloatArray) -> tuple[float, float]:
    """Return the best score of the loaded rules, which the index numbers first, and of the others."""
    loaded_count = np.count_nonzero(index.rules.is_loaded)
    return float(rule_scores[:loaded_count].max(initial=0)), float(rule_scores[loaded_count:].max(initial=0))


def find_missing_part(index: Index, question: AnalyzedQuestion, query_scores: FloatArray) -> str | None:
    """Return the Part of the named or the best rule that is not loaded, unless the Part itself is loaded."""
    if question.named_rules:
        rule = question.named_rules[0].rules[0]
    else:
        scores = query_scores * ~index.rules.is_loaded
        if not scores.any():
            return None
        rule = int(scores.argmax())
    part = int(index.rules.parts[rule])
    return index.part_codes[part] if part >= len(index.documents) else None


def score_by_queries(index: Index, question: AnalyzedQuestion, matches: Matches) -> FloatArray:
    """Score every rule without its text, which a rule that is not loaded lacks."""
    scales = (1 + NAMED_PART_WEIGHT * question.is_named_part).take(index.rules.parts)
    if question.facets:
        scales += FACET_WEIGHT * score_facets(question.facets, index.rules.facets)
    scores: FloatArray = scales * (
        matches.rule_queries
        + matches.rule_embeddings / 2
        + (matches.rule_best_queries + matches.rule_votes) / 4
    )
    return scores
