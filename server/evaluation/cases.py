"""Labelled questions."""

import csv
import json
import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from readback.retrieval.contracts import Question
from readback.retrieval.index import Index

DIRECTORY = Path(__file__).parent
DEVELOPMENT_QUESTIONS_PATH = DIRECTORY / "development_questions.jsonl"
TRAINING_QUESTIONS_PATH = DIRECTORY / "training_questions.jsonl"
TEST_QUESTIONS_PATH = DIRECTORY / "test_questions.jsonl"
FOLLOW_UPS_PATH = DIRECTORY / "follow_ups.tsv"
# Fixed, so that text which expires later does not change the training result.
EVALUATION_DATE = date(2027, 1, 1)


@dataclass(frozen=True)
class Case:
    question: str
    origin: str = "model"
    """`public` for a question reworded from the forum or FAQ at `source`."""
    expected_refs: Sequence[str] = ()
    """Any one of them is right."""
    expected_paragraphs: Sequence[str] = ()
    """Where the answer stands, in the form of `describe_passage`."""
    book: str | None = None
    """How the file name of the book that answers the question starts."""
    previous_question: str | None = None
    negative_type: str | None = None
    """`off_topic`, `near_domain` or `out_of_library` for a question to refuse."""
    source: str | None = None

    @property
    def is_regulatory(self) -> bool:
        return self.negative_type in (None, "out_of_library")

    def create_question(self) -> Question:
        previous_texts = [self.previous_question] if self.previous_question else []
        return Question(self.question, previous_texts, [], EVALUATION_DATE)

    def is_expected_heading(self, heading: str) -> bool:
        """Whether `heading` is that of an expected rule, or of its AMC or GM."""
        patterns = (rf"(?<![\w.]){re.escape(ref)}(?!\w|\.\w)" for ref in self.expected_refs)
        return any(re.search(pattern, heading, re.IGNORECASE) for pattern in patterns)


def describe_passage(index: Index, passage: int) -> str:
    """Return a label such as `ORO.FTL.210 (b), page 301`, with the page of the Part's own PDF."""
    section = index.sections.rows[index.passages.sections[passage]]
    markers = next(iter(index.passages.marker_paths[passage]), ())
    _, _, page = index.passages.anchors[passage][0]
    return f"{section.ref} {''.join(f'({marker})' for marker in markers)}".strip() + f", page {page}"


def load_cases(path: Path) -> list[Case]:
    return [Case(**json.loads(line)) for line in path.read_text(encoding="utf-8").splitlines()]


def load_follow_ups() -> list[Case]:
    with FOLLOW_UPS_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Case(row["question"], previous_question=row["previous_question"])
            for row in csv.DictReader(file, delimiter="\t")
        ]
