"""Refits `ranking_model.json` and prints its figures: `python -m evaluation.train BOOKS_DIRECTORY`."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from pathlib import Path

import click

from evaluation.cases import (
    DEVELOPMENT_QUESTIONS_PATH,
    TEST_QUESTIONS_PATH,
    TRAINING_QUESTIONS_PATH,
    Case,
    load_cases,
)
from evaluation.libraries import join_books, load_books
from evaluation.metrics import Outcome, format_rates, score_case, score_conversation, score_example
from evaluation.training import TrainingSet, collect_training_set, fit_model
from readback.retrieval.expansion_data import load_expansion_data
from readback.retrieval.index import Index
from readback.retrieval.index_builder import build_index
from readback.retrieval.model import write_ranking_model

FOLD_COUNT = 5


def cross_validate(
    index: Index, case_sets: Mapping[str, Sequence[Case]], training_set: TrainingSet
) -> dict[str, list[Outcome]]:
    """Score every question with a model that was fitted without it."""
    questions = [example.case.question for example in training_set.whole_library]
    questions = list(dict.fromkeys(questions + [e.original_question for e in training_set.conversations]))
    example_sets = {
        "held-out search data": [example for example in training_set.whole_library if example.is_held_out],
        "one book": [example for example in training_set.single_books if not example.is_held_out],
        "80 rules": [example for example in training_set.small_library if not example.is_held_out],
        "rules without queries": training_set.unqueried_rules,
    }
    outcomes: dict[str, list[Outcome]] = defaultdict(list)
    for fold in range(FOLD_COUNT):
        excluded = set(questions[fold::FOLD_COUNT])
        model = fit_model(training_set, excluded)
        for name, cases in case_sets.items():
            for case in cases:
                if case.question in excluded:
                    outcomes[name] += score_case(index, case, model)
        for name, examples in example_sets.items():
            for example in examples:
                if example.case.question in excluded:
                    outcomes[name] += score_example(example, model)
        outcomes["conversations"] += [
            score_conversation(index, example, model)
            for example in training_set.conversations
            if example.original_question in excluded
        ]
    return outcomes


@click.command()
@click.argument("books_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def train_model(books_directory: Path) -> None:
    """Fit the model on the PDFs in BOOKS_DIRECTORY."""
    books, data = load_books(books_directory), load_expansion_data()
    case_sets = {
        "development": load_cases(DEVELOPMENT_QUESTIONS_PATH),
        "training": load_cases(TRAINING_QUESTIONS_PATH),
    }
    index = build_index(join_books(books), data)
    training_set = collect_training_set(
        index, books, data, [case for cases in case_sets.values() for case in cases]
    )
    outcomes = cross_validate(index, case_sets, training_set)
    model = fit_model(training_set)
    write_ranking_model(model)
    outcomes["test"] = [
        outcome for case in load_cases(TEST_QUESTIONS_PATH) for outcome in score_case(index, case, model)
    ]
    click.echo(format_rates(outcomes))


if __name__ == "__main__":
    train_model()
