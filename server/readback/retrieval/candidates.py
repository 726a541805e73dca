"""Collects all that is known about a question's candidate passages before any learned weight is applied."""

from dataclasses import dataclass

import numpy as np

from readback.retrieval.arrays import BoolArray, FloatArray, IntArray
from readback.retrieval.evidence import (
    compute_library_evidence,
    compute_word_evidence,
    find_missing_part,
    score_by_queries,
)
from readback.retrieval.facets import SCOPE_MASK, find_conflicts
from readback.retrieval.features import compute_features
from readback.retrieval.index import Index
from readback.retrieval.matching import match_query, select_passages
from readback.retrieval.named_rules import NamedRule, find_named_paragraph, rank_named_sections
from readback.retrieval.questions import AnalyzedQuestion

# These bonuses are added to the ranker's score, in which 1 multiplies a passage's odds by e.
USER_SCOPE_BONUS = 0.7
USER_SCOPE_PENALTY = 3.5
CHOSEN_SCOPE_PENALTY = 0.7
HINTED_RULE_BONUS = 6.0
NAMED_RULE_BONUS = 40.0
NAMED_SECTION_BONUS = 10.0
NAMED_PARAGRAPH_BONUS = 10.0
FIRST_PASSAGE_BONUS = 8.0


@dataclass(frozen=True)
class Candidates:
    question: AnalyzedQuestion
    passages: IntArray
    rules: IntArray
    sections: IntArray
    is_binding: BoolArray
    feature_names: list[str]
    features: FloatArray
    """One row for each feature and one column for each passage."""
    bonuses: FloatArray
    """For what the user said outright: a reference or a scope."""
    evidence: dict[str, float]
    missing_part: str | None
    """The Part to name if the library turns out not to answer the question."""


def collect_candidates(index: Index, question: AnalyzedQuestion) -> Candidates:
    matches = match_query(index, question.query)
    passages = select_passages(index, question, matches)
    features = compute_features(index, question, matches, passages)
    query_scores = score_by_queries(index, question, matches)
    return Candidates(
        question=question,
        passages=passages,
        rules=index.passages.rules[passages],
        sections=index.passages.sections[passages],
        is_binding=index.passages.is_binding[passages],
        feature_names=list(features),
        features=np.array(list(features.values()), np.float32),
        bonuses=_compute_bonuses(index, question, passages),
        evidence=compute_word_evidence(index, question)
        | compute_library_evidence(index, question, matches, query_scores),
        missing_part=find_missing_part(index, question, query_scores),
    )


def _compute_bonuses(index: Index, question: AnalyzedQuestion, passages: IntArray) -> FloatArray:
    bonuses = _compute_scope_bonuses(question, index.passages.facets[passages])
    if question.hinted_rules:
        bonuses += HINTED_RULE_BONUS * np.isin(index.passages.rules[passages], question.hinted_rules)
    for named_rule in question.named_rules:
        bonuses = np.maximum(bonuses, _compute_reference_bonuses(index, question, named_rule, passages))
    return bonuses


def _compute_scope_bonuses(question: AnalyzedQuestion, facets: IntArray) -> FloatArray:
    """Mostly penalties: a bonus would also lift a user's own Part above rules that bind everyone."""
    bonuses: FloatArray = USER_SCOPE_BONUS * (facets & question.user_facets > 0)
    for has_conflict in find_conflicts(question.user_facets, facets).values():
        bonuses -= USER_SCOPE_PENALTY * has_conflict
    for has_conflict in find_conflicts(question.facets & SCOPE_MASK, facets).values():
        bonuses -= CHOSEN_SCOPE_PENALTY * has_conflict
    return bonuses


def _compute_reference_bonuses(
    index: Index, question: AnalyzedQuestion, named_rule: NamedRule, passages: IntArray
) -> FloatArray:
    reference = named_rule.reference
    fits = rank_named_sections(index, named_rule)
    best_fit = max(fits.values(), default=0)
    best_sections = [section for section, fit in fits.items() if fit == best_fit]
    sections = index.passages.sections[passages]
    bonuses: FloatArray = NAMED_RULE_BONUS * np.isin(sections, list(fits))
    has_other_words = question.query.concept_count > 0
    # With other words and a plain reference, the answer may as well stand in the rule's AMC or GM.
    if reference.kind or reference.paragraph or not has_other_words:
        bonuses += NAMED_SECTION_BONUS * np.isin(sections, best_sections)
    for section in best_sections:
        paragraph = [] if reference.kind else find_named_paragraph(index, section, reference.paragraph)
        bonuses += NAMED_PARAGRAPH_BONUS * np.isin(passages, paragraph)
        if not has_other_words:
            is_eligible = np.isin(passages, paragraph) if paragraph else sections == section
            bonuses[np.flatnonzero(is_eligible)[:1]] += FIRST_PASSAGE_BONUS
    return bonuses
