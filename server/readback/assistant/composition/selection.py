"""Decides which sections an answer quotes."""

from collections.abc import Sequence, Set
from dataclasses import dataclass

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.question_terms import QuestionTerms
from readback.retrieval.contracts import Retrieval
from readback.retrieval.text import extract_terms

MAX_QUOTE_COUNT = 3
MIN_COMPETING_SHARE = 0.05
"""Of the first quote's share, for a section that may be the answer instead."""
MIN_SUPPORTING_SHARE = 0.01
"""Of the first quote's share, for a parallel rule or for the section that has the figure."""
MIN_DECISIVE_SHARE = 0.4
"""Of the first quote's share, for a section that the question's own words exclude."""
MIN_PARALLEL_SIMILARITY = 0.5
MIN_REPRINT_SIMILARITY = 0.8


@dataclass(frozen=True)
class Selection:
    candidate: Candidate
    is_parallel: bool = False
    is_answer: bool = True
    """False for a section that only may be relevant, which gets no highlight."""


def select_quotes(
    candidates: Sequence[Candidate], retrieval: Retrieval, question: QuestionTerms, user_scopes: Set[str]
) -> list[Selection]:
    """Return the best candidate, then those that add something to it."""
    first, *others = candidates
    selections = [Selection(first)]
    is_settled = _is_named(first, retrieval) or (retrieval.is_definition_question and _is_definition(first))
    chosen_scopes = retrieval.chosen_scopes | user_scopes
    for candidate in sorted(others, key=lambda candidate: -candidate.share):
        own_scopes, other_scopes = _split_scopes(first, candidate)
        is_excluded = bool(other_scopes and own_scopes & chosen_scopes and not other_scopes & chosen_scopes)
        is_parallel = bool(own_scopes and other_scopes) and _has_same_subject(first, candidate)
        if is_settled or is_excluded:
            min_share = MIN_DECISIVE_SHARE
        elif (is_parallel and not any(selection.is_parallel for selection in selections)) or _supplies_figure(
            first, candidate, question
        ):
            min_share = MIN_SUPPORTING_SHARE
        else:
            min_share = MIN_COMPETING_SHARE
        if candidate.share >= min_share * first.share and not _is_reprint(candidate, selections, is_parallel):
            is_answer = (
                min_share == MIN_SUPPORTING_SHARE or candidate.share >= MIN_DECISIVE_SHARE * first.share
            )
            selections.append(Selection(candidate, is_parallel, is_answer))
        if len(selections) == MAX_QUOTE_COUNT:
            break
    return selections


def _is_named(candidate: Candidate, retrieval: Retrieval) -> bool:
    return retrieval.named_reference in (candidate.section.ref, *candidate.section.rule_refs)


def _is_definition(candidate: Candidate) -> bool:
    return any(node.is_definition for node in candidate.best_nodes)


def _split_scopes(first: Candidate, other: Candidate) -> tuple[frozenset[str], frozenset[str]]:
    """Return the scopes that only `first` has, and those that only `other` has."""
    first_scopes, other_scopes = first.best_passage.scopes, other.best_passage.scopes
    return first_scopes - other_scopes, other_scopes - first_scopes


def _has_same_subject(first: Candidate, other: Candidate) -> bool:
    title_terms = [set(extract_terms(candidate.section.title)) for candidate in (first, other)]
    similarity = max(_compute_similarity(*title_terms), _compute_similarity(first.terms, other.terms))
    return similarity >= MIN_PARALLEL_SIMILARITY


def _supplies_figure(first: Candidate, other: Candidate, question: QuestionTerms) -> bool:
    """Whether `other`, of the same rule, has the figure that was asked for and `first` has none."""
    if first.best_passage.rule_key != other.best_passage.rule_key:
        return False
    first_has_figure, other_has_figure = (
        any(question.has_figure(node.block.format_plain_text()) for node in candidate.best_nodes)
        for candidate in (first, other)
    )
    return other_has_figure and not first_has_figure


def _is_reprint(candidate: Candidate, selections: Sequence[Selection], is_parallel: bool) -> bool:
    """The parallel rule may repeat the first quote, since that tells its readers that it binds them too."""
    return any(
        _compute_similarity(candidate.terms, selection.candidate.terms) >= MIN_REPRINT_SIMILARITY
        for selection in (selections[1:] if is_parallel else selections)
    )


def _compute_similarity(first: Set[str], second: Set[str]) -> float:
    """Jaccard index."""
    return len(first & second) / (len(first | second) or 1)
