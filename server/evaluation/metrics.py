"""Scores a model on labelled questions."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from uuid import UUID

from evaluation.cases import Case
from evaluation.examples import ConversationExample, Example
from readback.retrieval.contracts import MIN_PASSAGE_SCORE, RetrievedPassage
from readback.retrieval.engine import retrieve_passages
from readback.retrieval.index import Index
from readback.retrieval.model import RankingModel
from readback.retrieval.ranking import estimate_probabilities, rank_candidates
from readback.retrieval.sources import SourceSection

SCORED_PASSAGE_COUNT = 3

Outcome = tuple[str, bool]
"""The name of a metric, and whether one question met it."""


def score_case(
    index: Index, sections: Mapping[UUID, SourceSection], case: Case, model: RankingModel
) -> Iterator[Outcome]:
    """A refused answerable question misses every metric."""
    passages = retrieve_passages(index, case.create_question(), model).passages[:SCORED_PASSAGE_COUNT]
    if case.negative_type:
        yield f"refusal_rate.{'out_of_library' if case.is_regulatory else 'unanswerable'}", not passages
        return
    cited = [sections[passage.section_id] for passage in passages]
    matches = [case.is_expected_heading(f"{section.ref} {section.title}") for section in cited]
    outcomes = {"answer_rate": bool(passages), "top1_accuracy": any(matches[:1]), "recall_at_3": any(matches)}
    if case.expected_spans:
        outcomes["answer_span_recall"] = case.has_expected_span(
            " ".join(map(_format_passage, passages, cited))
        )
    for group in {"all", case.origin} - {"model"}:
        yield from ((f"{metric}.{group}", is_met) for metric, is_met in outcomes.items())


def score_threshold(library_name: str, example: Example, model: RankingModel) -> Outcome:
    probabilities = estimate_probabilities(rank_candidates(example.candidates, model.ranker), model)
    is_answered = probabilities.is_answerable >= MIN_PASSAGE_SCORE
    if example.is_in_library:
        return f"{library_name}: answer_rate", is_answered
    group = "out_of_library" if example.case.is_regulatory else "unanswerable"
    return f"{library_name}: refusal_rate.{group}", not is_answered


def score_conversation(index: Index, example: ConversationExample, model: RankingModel) -> Outcome:
    is_inherited = retrieve_passages(index, example.case.create_question(), model).is_follow_up
    return (
        ("follow_up_kept", is_inherited) if example.is_follow_up else ("new_subject_kept", not is_inherited)
    )


def format_rates(outcomes: Iterable[Outcome]) -> str:
    results: dict[str, list[bool]] = defaultdict(list)
    for metric, is_met in outcomes:
        results[metric].append(is_met)
    return "\n".join(
        f"{metric:45} {sum(values) / len(values):6.1%} of {len(values)}"
        for metric, values in sorted(results.items())
    )


def _format_passage(passage: RetrievedPassage, section: SourceSection) -> str:
    indexes: Sequence[int] = (*passage.lead_in_blocks, *range(passage.block_start, passage.block_end))
    return " ".join(section.blocks[index].format_plain_text() for index in indexes)
