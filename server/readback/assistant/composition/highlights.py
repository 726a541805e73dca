"""Finds the words or the table rows of a block that answer the question."""

import re

from readback.assistant.composition.matching import QuestionTerms
from readback.library.blocks import Block
from readback.retrieval.text import extract_terms
from readback.schemas import TextRange

SENTENCE_PATTERN = re.compile(r"\S.*?(?:(?<!e\.g)(?<!i\.e)\.(?= [A-Z‘])|$)", re.DOTALL)
PHRASE_PATTERN = re.compile(r"\S(?:\([^()]*\)|.)*?(?:[,;:](?= )|$)", re.DOTALL)
TRAILING_PATTERN = re.compile(r"(?:[;,] (?:and|or|and/or))?[\s.;:,]*$")
MEANING_SWITCH_PATTERN = re.compile(
    r"\b(?:not|no|never|only|unless|except|if|when|where|provided)\b", re.IGNORECASE
)
CLOCK_TIME_PATTERN = re.compile(
    r"\b([01]?\d|2[0-3])(?::([0-5]\d)|(?<=\d\d)([0-5]\d)|(?= ?[ap]m\b)) ?([ap]m\b)?"
)
CLOCK_RANGE_PATTERN = re.compile(r"(\d\d):?(\d\d) ?[–-] ?(\d\d):?(\d\d)")
MAX_SPAN_WORD_COUNT = 32
MAX_HIGHLIGHTED_ROW_COUNT = 2
MIN_ROW_WEIGHT = 0.2
FIGURE_WEIGHT = 0.3


def find_answer_span(text: str, question: QuestionTerms) -> TextRange | None:
    """Return the best sentence of `text`, or the best phrases of a long one."""
    sentences = [match.span() for match in SENTENCE_PATTERN.finditer(text)]
    if not sentences:
        return None
    start, end = max(sentences, key=lambda span: _score_text(text[slice(*span)], question))
    if len(text[start:end].split()) > MAX_SPAN_WORD_COUNT:
        start, end = _narrow_sentence(text, start, end, question)
    return TextRange(start=start, end=start + len(TRAILING_PATTERN.sub("", text[start:end], count=1)))


def find_answer_rows(table: Block, question: QuestionTerms, question_text: str) -> list[int]:
    """Return the few rows that the question singles out, or none."""
    body = dict(list(enumerate(table.rows or []))[table.header_row_count :])
    if (minute := _read_clock_time(question_text)) is not None:
        return [index for index, row in body.items() if _contains_time(row[0], minute)]
    # A number in the question is rarely the number in a cell: "4 sectors" is not row 4.
    row_terms = {
        index: {term for term in extract_terms(" ".join(row)) if not term[0].isdigit()}
        for index, row in body.items()
    }
    shared_terms = set.intersection(*row_terms.values()) if row_terms else set()
    weights = {index: question.sum_weights(terms - shared_terms) for index, terms in row_terms.items()}
    best_weight = max([MIN_ROW_WEIGHT, *weights.values()])
    rows = [index for index, weight in weights.items() if weight == best_weight]
    return rows if len(rows) <= MAX_HIGHLIGHTED_ROW_COUNT else []


def _score_text(text: str, question: QuestionTerms) -> float:
    return question.sum_weights(extract_terms(text)) + FIGURE_WEIGHT * question.has_figure(text)


def _narrow_sentence(text: str, start: int, end: int, question: QuestionTerms) -> tuple[int, int]:
    """Return the best run of whole phrases within `MAX_SPAN_WORD_COUNT`, or the best single phrase."""
    phrases = [match.span() for match in PHRASE_PATTERN.finditer(text, start, end)]
    runs = [
        (first[0], last[1])
        for position, first in enumerate(phrases)
        for last in phrases[position:]
        if first == last or len(text[first[0] : last[1]].split()) <= MAX_SPAN_WORD_COUNT
    ]

    def rank_run(run: tuple[int, int]) -> tuple[bool, float, int]:
        run_text = text[slice(*run)]
        return question.has_figure(run_text), _score_text(run_text, question), len(run_text)

    return max(runs, key=rank_run)


def _read_clock_time(question_text: str) -> int | None:
    """Return the only time of day in the question, in minutes after midnight."""
    times = CLOCK_TIME_PATTERN.findall(question_text.lower())
    if len(times) != 1:
        return None
    hour, minute, compact_minute, half_day = times[0]
    hours = int(hour) % 12 + 12 * (half_day == "pm") if half_day else int(hour)
    return 60 * hours + int(minute or compact_minute or 0)


def _contains_time(cell: str, minute: int) -> bool:
    match = CLOCK_RANGE_PATTERN.fullmatch(cell)
    if match is None:
        return False
    start, end = 60 * int(match[1]) + int(match[2]), 60 * int(match[3]) + int(match[4])
    return start <= minute <= end if start <= end else not end < minute < start
