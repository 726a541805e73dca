"""Word-level differences between two texts, and their abbreviation for small screens."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from difflib import SequenceMatcher
from typing import Literal

from readback.schemas import ApiModel
from readback.updates.section_text import Line, Word, join_keys

CONTEXT_WORD_COUNT = 8
# A shorter run of equal words between two multi-word edits is shown as part of one edit.
MIN_EQUAL_WORD_COUNT = 3
ELLIPSIS = "…"

SegmentType = Literal["equal", "added", "removed"]


class DiffSegment(ApiModel):
    """Consecutive words. `text` includes the whitespace that separates it from the next segment."""

    type: SegmentType
    text: str


@dataclass
class Span:
    """Words of both texts that are either equivalent or replaced by each other."""

    is_equal: bool
    old_words: list[Word]
    new_words: list[Word]


@dataclass
class TextDiff:
    """`old_lines` and `new_lines` hold only the lines that differ."""

    spans: list[Span] = field(default_factory=list)
    old_lines: list[Line] = field(default_factory=list)
    new_lines: list[Line] = field(default_factory=list)
    first_page: int | None = None
    """The page of the first difference in the new text."""


def diff_lines(old_lines: Sequence[Line], new_lines: Sequence[Line]) -> TextDiff:
    """Align whole lines first, which keeps the word comparison of a long section fast."""
    matcher = SequenceMatcher(
        a=[join_keys(line.words) for line in old_lines],
        b=[join_keys(line.words) for line in new_lines],
        autojunk=False,
    )
    diff = TextDiff()
    for _, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        old_hunk, new_hunk = old_lines[old_start:old_end], new_lines[new_start:new_end]
        spans = diff_words(_collect_words(old_hunk), _collect_words(new_hunk))
        for span in spans:
            _append_span(diff.spans, span)
        if not all(span.is_equal for span in spans):
            diff.old_lines += old_hunk
            diff.new_lines += new_hunk
            if diff.first_page is None and new_lines:
                diff.first_page = new_lines[min(new_start, len(new_lines) - 1)].page
    return diff


def diff_words(old_words: list[Word], new_words: list[Word]) -> list[Span]:
    if join_keys(old_words) == join_keys(new_words):
        return [Span(True, old_words, new_words)]
    matcher = SequenceMatcher(a=[word.key for word in old_words], b=[word.key for word in new_words])
    spans: list[Span] = []
    for _, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        old_run, new_run = old_words[old_start:old_end], new_words[new_start:new_end]
        _append_span(spans, Span(join_keys(old_run) == join_keys(new_run), old_run, new_run))
    return _merge_adjacent_edits(spans)


def build_segments(spans: Sequence[Span], context_word_count: int | None) -> list[DiffSegment]:
    """Keep `context_word_count` equal words beside each edit, or all of them for None."""
    if all(span.is_equal for span in spans):
        return []
    segments: list[DiffSegment] = []
    for index, span in enumerate(spans):
        if not span.is_equal:
            segments += _build_edit_segments(span)
        elif span.new_words:
            words = span.new_words
            if context_word_count is not None:
                head_count = context_word_count if index > 0 else 0
                tail_count = context_word_count if index < len(spans) - 1 else 0
                words = _omit_middle_words(words, head_count, tail_count)
            segments.append(DiffSegment(type="equal", text=_format_words(words)))
    segments[-1].text = segments[-1].text.rstrip()
    return segments


def truncate_segments(segments: Sequence[DiffSegment], max_length: int) -> list[DiffSegment]:
    """Shorten to about `max_length` characters.

    No segment gets more than half, so that a long removal does not hide its replacement.
    """
    if sum(len(segment.text) for segment in segments) <= max_length:
        return list(segments)
    truncated: list[DiffSegment] = []
    length = 0
    for segment in segments:
        if length >= max_length:
            return [*truncated, DiffSegment(type="equal", text=ELLIPSIS)]
        text = _truncate_text(segment.text, max_length // 2)
        truncated.append(DiffSegment(type=segment.type, text=text))
        length += len(text)
    return truncated


def _truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    separator = "\n" if text.endswith("\n") else " "
    return f"{text[:max_length].rsplit(maxsplit=1)[0]}{ELLIPSIS}{separator}"


def _collect_words(lines: Sequence[Line]) -> list[Word]:
    return [word for line in lines for word in line.words]


def _append_span(spans: list[Span], span: Span) -> None:
    if spans and spans[-1].is_equal == span.is_equal:
        spans[-1].old_words += span.old_words
        spans[-1].new_words += span.new_words
    else:
        spans.append(span)


def _merge_adjacent_edits(spans: list[Span]) -> list[Span]:
    """Absorb coincidental matches such as "of the", which would fragment a rewritten sentence."""
    merged: list[Span] = []
    for index, span in enumerate(spans):
        is_coincidental = (
            0 < index < len(spans) - 1
            and len(span.new_words) < MIN_EQUAL_WORD_COUNT
            and _count_words(span) < min(_count_words(merged[-1]), _count_words(spans[index + 1]))
        )
        is_equal = span.is_equal and not is_coincidental
        _append_span(merged, Span(is_equal, span.old_words, span.new_words))
    return merged


def _count_words(span: Span) -> int:
    return max(len(span.old_words), len(span.new_words))


def _build_edit_segments(span: Span) -> Iterator[DiffSegment]:
    if span.old_words:
        yield DiffSegment(type="removed", text=_format_words(span.old_words))
    if span.new_words:
        yield DiffSegment(type="added", text=_format_words(span.new_words))


def _omit_middle_words(words: list[Word], head_count: int, tail_count: int) -> list[Word]:
    if len(words) <= head_count + tail_count + 1:
        return words
    ellipsis = Word(ELLIPSIS, "", ends_line=head_count > 0 and tail_count > 0)
    return [*words[:head_count], ellipsis, *words[len(words) - tail_count :]]


def _format_words(words: Sequence[Word]) -> str:
    return "".join(word.text + ("\n" if word.ends_line else " ") for word in words)
