"""Refits `ranking_model.json` and prints cross-validated figures: `python -m evaluation.train BOOKS`."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import click

from evaluation.cases import DEVELOPMENT_QUESTIONS_PATH, Case, load_cases, load_follow_ups
from evaluation.libraries import Books, join_books, load_books
from evaluation.metrics import Outcome, format_rates, score_case, score_conversation, score_threshold
from evaluation.training import TrainingSet, collect_training_set, fit_model
from readback.retrieval.expansion_data import load_expansion_data
from readback.retrieval.index import Index
from readback.retrieval.index_builder import build_index
from readback.retrieval.model import write_ranking_model

FOLD_COUNT = 5


def cross_validate(
    index: Index, books: Books, cases: Sequence[Case], training_set: TrainingSet
) -> Iterator[Outcome]:
    """Score every question with a model that was fitted without it."""
    sections = {section.id: section for section in join_books(books)}
    questions = list(dict.fromkeys(example.case.question for example in training_set.whole_library))
    questions += [case.question for case in load_follow_ups()]
    for fold in range(FOLD_COUNT):
        excluded = set(questions[fold::FOLD_COUNT])
        model = fit_model(training_set, excluded)
        for case in cases:
            if case.question in excluded:
                yield from score_case(index, sections, case, model)
        for example in training_set.whole_library:
            if example.is_held_out and example.case.question in excluded:
                yield score_threshold("held-out search data", example, model)
        for name, examples in training_set.partial_libraries.items():
            for example in examples:
                if not example.is_held_out and example.case.question in excluded:
                    yield score_threshold(name if name[0].isdigit() else "one book", example, model)
        for conversation in training_set.conversations:
            if conversation.original_question in excluded:
                yield score_conversation(index, conversation, model)


@click.command()
@click.argument("books_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--questions", type=click.Path(exists=True, path_type=Path), default=DEVELOPMENT_QUESTIONS_PATH)
def train_model(books_directory: Path, questions: Path) -> None:
    """Fit the model on the PDFs in BOOKS_DIRECTORY."""
    books, data, cases = load_books(books_directory), load_expansion_data(), load_cases(questions)
    index = build_index(join_books(books), data)
    training_set = collect_training_set(index, books, data, cases)
    click.echo(format_rates(cross_validate(index, books, cases, training_set)))
    write_ranking_model(fit_model(training_set))


if __name__ == "__main__":
    train_model()
