"""Decides which sections an answer quotes."""

from collections import defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from uuid import UUID

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.outline import compute_similarity
from readback.assistant.composition.question_terms import QuestionTerms
from readback.assistant.composition.tables import mentions_table
from readback.retrieval.contracts import Retrieval, RetrievedPassage
from readback.retrieval.text import extract_terms

MAX_QUOTE_COUNT = 3
# Each ratio is the ranker's share of a section divided by that of the first quote.
MIN_COMPLEMENT_RATIO = 0.01
"""For a parallel rule, and for the AMC or GM that has the figure."""
MIN_OTHER_RULE_RATIO = 0.05
MIN_SAME_RULE_RATIO = 0.2
MIN_EQUAL_RATIO = 0.4
"""From here on a section is as good as the first: it is always quoted, and gets a highlight."""
MIN_PARALLEL_SIMILARITY = 0.5
MIN_REPRINT_SIMILARITY = 0.8


@dataclass(frozen=True)
class Selection:
    candidate: Candidate
    is_parallel: bool = False
    is_answer: bool = True
    """False for a section that only may be relevant."""


def shortlist_passages(
    passages: Sequence[RetrievedPassage], question: QuestionTerms
) -> list[RetrievedPassage]:
    """Drop the passages of sections that cannot be selected whatever their text, to save loading them."""
    shares: dict[UUID, float] = defaultdict(float)
    for passage in passages:
        shares[passage.section_id] += passage.share

    def get_min_ratio(passage: RetrievedPassage) -> float:
        is_same_rule = passage.rule_key == passages[0].rule_key
        if _are_different(passage.scopes, passages[0].scopes) or (is_same_rule and question.figure_pattern):
            return MIN_COMPLEMENT_RATIO
        return MIN_SAME_RULE_RATIO if is_same_rule else MIN_OTHER_RULE_RATIO

    return [
        passage
        for passage in passages
        if shares[passage.section_id] >= get_min_ratio(passage) * shares[passages[0].section_id]
    ]


def select_quotes(
    candidates: Sequence[Candidate], retrieval: Retrieval, question: QuestionTerms, user_scopes: Set[str]
) -> list[Selection]:
    """Return the best candidate, then those that add something to it."""
    first, *others = candidates
    selections = [Selection(first)]
    is_settled = _is_settled(first, retrieval)
    for other in others:
        ratio = other.share / first.share
        is_excluded = is_settled or _is_ruled_out(first, other, retrieval.chosen_scopes | user_scopes)
        if is_excluded and ratio < MIN_EQUAL_RATIO:
            continue
        is_parallel = _is_parallel(first, other)
        is_first_parallel = is_parallel and not any(selection.is_parallel for selection in selections)
        is_answer = ratio >= MIN_EQUAL_RATIO or is_first_parallel or _supplies_figure(first, other, question)
        min_ratio = MIN_SAME_RULE_RATIO if other.rule_key == first.rule_key else MIN_OTHER_RULE_RATIO
        # A parallel rule may repeat the first quote: that tells its own readers that it binds them too.
        originals = selections[1:] if is_parallel else selections
        if (is_answer or ratio >= min_ratio) and not _is_reprint(other, originals):
            selections.append(Selection(other, is_parallel, is_answer))
        if len(selections) == MAX_QUOTE_COUNT:
            break
    return selections


def _is_settled(first: Candidate, retrieval: Retrieval) -> bool:
    """Whether the question asks for exactly this section, by its reference or by the term that it defines."""
    if retrieval.named_reference:
        return True
    return retrieval.is_definition_question and any(node.is_definition for node in first.best_nodes)


def _is_ruled_out(first: Candidate, other: Candidate, chosen_scopes: Set[str]) -> bool:
    """Whether the user chose a scope in which `first` differs from `other`."""
    own_scopes, other_scopes = first.scopes - other.scopes, other.scopes - first.scopes
    return bool(other_scopes and own_scopes & chosen_scopes and not other_scopes & chosen_scopes)


def _are_different(first_scopes: Set[str], second_scopes: Set[str]) -> bool:
    """Whether each has a scope that the other lacks."""
    return bool(first_scopes - second_scopes and second_scopes - first_scopes)


def _is_parallel(first: Candidate, other: Candidate) -> bool:
    if not _are_different(first.scopes, other.scopes):
        return False
    title_terms = [set(extract_terms(candidate.section.title)) for candidate in (first, other)]
    similarity = max(compute_similarity(*title_terms), compute_similarity(first.terms, other.terms))
    return similarity >= MIN_PARALLEL_SIMILARITY


def _supplies_figure(first: Candidate, other: Candidate, question: QuestionTerms) -> bool:
    """Whether `other`, of the same rule, has the figure that was asked for and `first` has none."""

    def has_figure(candidate: Candidate) -> bool:
        return any(
            node.block.rows or mentions_table(node) or question.has_figure(node.block.text)
            for node in candidate.best_nodes
        )

    is_asked = question.figure_pattern is not None
    return is_asked and other.rule_key == first.rule_key and has_figure(other) and not has_figure(first)


def _is_reprint(candidate: Candidate, selections: Sequence[Selection]) -> bool:
    return any(
        compute_similarity(candidate.terms, selection.candidate.terms) >= MIN_REPRINT_SIMILARITY
        for selection in selections
    )
