"""Finds the words or the table rows of a block that answer the question."""

import re
from collections.abc import Set

from readback.assistant.composition.question_terms import QuestionTerms
from readback.library.blocks import Block
from readback.retrieval.text import extract_terms
from readback.schemas import TextRange

SENTENCE_PATTERN = re.compile(r"\S.*?(?:(?<!e\.g)(?<!i\.e)\.(?= [A-Z‘])|$)", re.DOTALL)
# A comma ends a phrase only before certain words, so "take-offs, approaches and landings" stays whole.
PHRASE_PATTERN = re.compile(
    r"\S(?:\([^()]*\)|.)*?"
    r"(?:[;:](?= )|$|,(?= (?:the|an?|in|if|when|where|for|at|to|as|taking|which|shall) ))",
    re.DOTALL,
)
TRAILING_PATTERN = re.compile(r"(?:[;,] (?:and|or|and/or))?[\s.;:,]*$")
DEFINIENDUM_PATTERN = re.compile(r"[‘'“\"].{2,170}? means,? ")
CLOCK_TIME_PATTERN = re.compile(
    r"\b([01]?\d|2[0-3])(?::([0-5]\d)|(?= ?[ap]m\b)) ?([ap]m\b)?|\b(0\d)([0-5]\d)\b"
)
CLOCK_RANGE_PATTERN = re.compile(r"(\d\d):?(\d\d) ?[–-] ?(\d\d):?(\d\d)")
MIN_SENTENCE_WORD_COUNT = 6
"""A shorter sentence at the start of a paragraph is its title."""
MAX_SPAN_WORD_COUNT = 50
MAX_FIGURE_SPAN_WORD_COUNT = 32
LATER_SENTENCE_PENALTY = 0.15
MIN_SENTENCE_MARGIN = 0.1
MAX_HIGHLIGHTED_ROW_COUNT = 2
MIN_ROW_WEIGHT = 0.2

Span = tuple[int, int]


def find_answer_span(text: str, question: QuestionTerms) -> TextRange | None:
    """Return the best sentence of `text` or, of a long one, the phrases with the figures that were asked for.

    Return None when no sentence stands out, when the span is long, and when it only introduces a list.
    """
    span = _select_sentence(text, question)
    if span is None:
        return None
    sentence = text[slice(*span)]
    if definiendum := DEFINIENDUM_PATTERN.match(sentence):
        span = (span[0] + definiendum.end(), span[1])
    elif question.has_figure(sentence):
        span = _select_phrases(text, span, question)
    start, end = span
    is_lead_in = sentence.endswith(":") and not question.has_figure(sentence)
    if is_lead_in or _count_words(text, start, end) > MAX_SPAN_WORD_COUNT:
        return None
    return TextRange(start=start, end=start + len(TRAILING_PATTERN.sub("", text[start:end], count=1)))


def find_answer_rows(table: Block, subject_terms: Set[str], question: QuestionTerms) -> list[int]:
    """Return the few rows that the question singles out by other terms than `subject_terms`, or none."""
    rows = table.rows or []
    body = dict(list(enumerate(rows))[table.header_row_count :])
    if (minute := _read_clock_time(question.text)) is not None:
        return [index for index, row in body.items() if _contains_time(row[0], minute)]
    header_text = " ".join(cell for row in rows[: table.header_row_count] for cell in row)
    ignored_terms = {*subject_terms, *extract_terms(header_text)}

    def weigh_row(row: list[str]) -> float:
        # A number in the question is rarely the number in a cell: "4 sectors" is not row 4.
        terms = (term for term in extract_terms(" ".join(row)) if not term[0].isdigit())
        return question.sum_weights(set(terms) - ignored_terms)

    weights = {index: weigh_row(row) for index, row in body.items()}
    best_weight = max([MIN_ROW_WEIGHT, *weights.values()])
    indexes = [index for index, weight in weights.items() if weight >= best_weight]
    return indexes if len(indexes) <= min(MAX_HIGHLIGHTED_ROW_COUNT, len(body) - 1) else []


def _select_sentence(text: str, question: QuestionTerms) -> Span | None:
    """A sentence with the figure wins. Later sentences mostly refine the first, so they need more terms."""
    spans = [match.span() for match in SENTENCE_PATTERN.finditer(text)]
    if len(spans) > 1 and _count_words(text, *spans[0]) < MIN_SENTENCE_WORD_COUNT:
        del spans[0]
    figure_spans = [span for span in spans if question.has_figure(text[slice(*span)])]
    scores = {
        span: question.sum_weights(extract_terms(text[slice(*span)]))
        - LATER_SENTENCE_PENALTY * (span != spans[0])
        for span in figure_spans or spans
    }
    ranked = sorted(scores, key=scores.__getitem__, reverse=True)
    is_tied = len(ranked) > 1 and scores[ranked[0]] - scores[ranked[1]] < MIN_SENTENCE_MARGIN
    return ranked[0] if figure_spans or (ranked and not is_tied) else None


def _select_phrases(text: str, sentence: Span, question: QuestionTerms) -> Span:
    """Return the phrases from the first figure to the last, extended by whole phrases: first those after."""
    phrases = [match.span() for match in PHRASE_PATTERN.finditer(text, *sentence)]
    figure_phrases = [span for span in phrases if question.has_figure(text[slice(*span)])] or phrases
    start, end = figure_phrases[0][0], figure_phrases[-1][1]
    for _, phrase_end in phrases:
        if phrase_end > end and _count_words(text, start, phrase_end) <= MAX_FIGURE_SPAN_WORD_COUNT:
            end = phrase_end
    for phrase_start, _ in reversed(phrases):
        if phrase_start < start and _count_words(text, phrase_start, end) <= MAX_FIGURE_SPAN_WORD_COUNT:
            start = phrase_start
    return start, end


def _count_words(text: str, start: int, end: int) -> int:
    return len(text[start:end].split())


def _read_clock_time(question_text: str) -> int | None:
    """Return the question's only time of day ("07:30", "0730", "7 pm"), in minutes after midnight."""
    times = CLOCK_TIME_PATTERN.findall(question_text.lower())
    if len(times) != 1:
        return None
    hour, minute, half_day, compact_hour, compact_minute = times[0]
    hours = int(hour) % 12 + 12 * (half_day == "pm") if half_day else int(hour or compact_hour)
    return 60 * hours + int(minute or compact_minute or 0)


def _contains_time(cell: str, minute: int) -> bool:
    match = CLOCK_RANGE_PATTERN.fullmatch(cell)
    if match is None:
        return False
    start, end = 60 * int(match[1]) + int(match[2]), 60 * int(match[3]) + int(match[4])
    return start <= minute <= end if start <= end else not end < minute < start
