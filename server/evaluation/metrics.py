"""Scores a model on labelled questions."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping

from evaluation.cases import Case
from evaluation.examples import ConversationExample, Example
from readback.retrieval.contracts import MIN_PASSAGE_SCORE
from readback.retrieval.engine import retrieve_passages
from readback.retrieval.index import Index
from readback.retrieval.model import RankingModel
from readback.retrieval.ranking import estimate_probabilities, rank_candidates

SCORED_PASSAGE_COUNT = 3

Outcome = tuple[str, bool]
"""The name of a metric, and whether one question met it."""


def score_case(index: Index, case: Case, model: RankingModel) -> Iterator[Outcome]:
    """A refused answerable question misses every metric."""
    passages = retrieve_passages(index, case.create_question(), model).passages[:SCORED_PASSAGE_COUNT]
    if case.negative_type:
        yield _get_refusal_metric(case), not passages
        return
    headings = {section.id: f"{section.ref} {section.title}" for section in index.sections.rows}
    matches = [case.is_expected_heading(headings[passage.section_id]) for passage in passages]
    outcomes = {"answer_rate": bool(passages), "top1_accuracy": any(matches[:1]), "recall_at_3": any(matches)}
    for group in {"all", case.origin} - {"model"}:
        yield from ((f"{metric}.{group}", is_met) for metric, is_met in outcomes.items())


def score_example(example: Example, model: RankingModel) -> Iterator[Outcome]:
    ranking = rank_candidates(example.candidates, model.ranker)
    is_answered = estimate_probabilities(ranking, model).is_answerable >= MIN_PASSAGE_SCORE
    if not example.is_in_library:
        yield _get_refusal_metric(example.case), not is_answered
        return
    expected_passages = example.candidates.passages[example.is_expected_rule]
    yield "answer_rate", is_answered
    yield "top1_accuracy", is_answered and ranking.passages[0] in expected_passages


def score_conversation(index: Index, example: ConversationExample, model: RankingModel) -> Outcome:
    is_inherited = retrieve_passages(index, example.case.create_question(), model).is_follow_up
    return (
        ("follow_up_kept", is_inherited) if example.is_follow_up else ("new_subject_kept", not is_inherited)
    )


def format_rates(outcomes: Mapping[str, Iterable[Outcome]]) -> str:
    """Return one line for each group of questions and each metric."""
    results: dict[tuple[str, str], list[bool]] = defaultdict(list)
    for group, group_outcomes in outcomes.items():
        for metric, is_met in group_outcomes:
            results[group, metric].append(is_met)
    return "\n".join(
        f"{group:24} {metric:30} {sum(values) / len(values):6.1%} of {len(values)}"
        for (group, metric), values in sorted(results.items())
    )


def _get_refusal_metric(case: Case) -> str:
    return f"refusal_rate.{'out_of_library' if case.is_regulatory else 'unanswerable'}"
