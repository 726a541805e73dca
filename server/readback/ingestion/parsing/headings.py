"""Splits the book's items at its headings, which come from the outline and from the heading styles."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass, field

from readback.ingestion.parsing.lines import Line
from readback.ingestion.parsing.page_layout import Item, SourceLine
from readback.ingestion.parsing.pdf_reader import OutlineEntry
from readback.ingestion.parsing.style import MIN_HEADING_FONT_SIZE, is_title_color
from readback.ingestion.parsing.wrapping import MAX_LINE_PITCH_RATIO, join_lines
from readback.library.blocks import SectionKind

# An outline destination lies this many items before its heading at most.
MAX_HEADING_OFFSET = 3
MIN_SHARED_PREFIX_LENGTH = 8
ACT_NAME = re.compile(r"Regulation \(E[UC]\) (?:No )?\d+/\d+|ED Decision \d+/\d+/R")
TITLE_LEVELS = (
    re.compile(r"cover regulation|annex\b|preamble|table of contents", re.IGNORECASE),
    re.compile(r"subpart|appendices|book\b", re.IGNORECASE),
    re.compile(r"section", re.IGNORECASE),
    re.compile(r"(?!article)", re.IGNORECASE),
)
RULE_LEVEL = len(TITLE_LEVELS)


@dataclass
class Heading:
    """A heading, and the items between it and the next one."""

    title: str
    level: int
    page: int
    band_kind: SectionKind | None = None
    items: list[Item] = field(default_factory=list)


def split_at_headings(items: Sequence[Item], outline: Sequence[OutlineEntry]) -> list[Heading]:
    positions = [
        (item.page, item.box.center[1] if isinstance(item, Line) else item.box.bottom) for item in items
    ]
    entries = sorted(outline, key=lambda entry: (entry.page, entry.y))
    starts = [bisect_left(positions, (entry.page, entry.y)) for entry in entries]
    headings: list[Heading] = []
    if not outline:
        return _split_at_styles(Heading("", 0, 1, items=list(items)), has_outline=False)[1:]

    index = 0
    for entry, start in zip(entries, starts, strict=True):
        start, end = _locate_title(items, max(start, index), entry.title)
        if headings:
            headings[-1].items = list(items[index:start])
        first_line = items[start] if end > start else None
        heading = Heading(entry.title, entry.level, first_line.page if first_line else entry.page)
        heading.band_kind = first_line.band_kind if isinstance(first_line, Line) else None
        headings.append(heading)
        index = end
    headings[-1].items = list(items[index:])
    return [part for heading in headings for part in _split_at_styles(heading, has_outline=True)]


def _locate_title(items: Sequence[Item], start: int, title: str) -> tuple[int, int]:
    """Return the index range of the lines that print `title`. It is empty if the title is not a line."""
    key = _get_comparison_key(title)
    for first in range(start, min(start + MAX_HEADING_OFFSET, len(items))):
        end, printed_key = first, ""
        while end < len(items) and isinstance(line := items[end], Line) and printed_key != key:
            if not key.startswith(printed_key + _get_comparison_key(line.full_text)):
                break
            printed_key += _get_comparison_key(line.full_text)
            end += 1
        if printed_key == key:
            return first, end
    # The outline can abbreviate or misspell the printed title.
    for first in range(start, min(start + MAX_HEADING_OFFSET, len(items))):
        line = items[first]
        if isinstance(line, Line):
            prefix = _get_comparison_key(line.full_text)[:MIN_SHARED_PREFIX_LENGTH]
            is_similar = prefix and key.startswith(prefix)
            if _is_heading_line(line) and (first == start or is_similar):
                return first, _find_heading_end(items, first)
    return start, start


def _get_comparison_key(text: str) -> str:
    return re.sub(r"[^a-z0-9]", "", text.lower())


def _split_at_styles(heading: Heading, has_outline: bool) -> list[Heading]:
    """Split `heading` at the headings in its items that the outline lacks."""
    items, heading.items = heading.items, []
    headings = [heading]
    index = 0
    while index < len(items):
        item = items[index]
        if isinstance(item, Line) and (item.band_kind or (not has_outline and _is_heading_line(item))):
            end = _find_heading_end(items, index)
            title = join_lines([line for line in items[index:end] if isinstance(line, Line)]).replace(
                "\n", " "
            )
            level = _infer_level(heading, item.band_kind) if has_outline else _get_style_level(title, item)
            headings.append(Heading(title, level, item.page, item.band_kind))
            index = end
        else:
            headings[-1].items.append(item if headings[-1].items else _detect_source_line(item))
            index += 1
    return headings


def _detect_source_line(item: Item) -> Item:
    """Directly under a heading, the bare name of an act is a source line even if it is set as body text."""
    if isinstance(item, Line) and ACT_NAME.fullmatch(item.full_text):
        return SourceLine(item.full_text, item.box, item.page)
    return item


def _is_heading_line(line: Line) -> bool:
    return bool(line.band_kind or (line.size >= MIN_HEADING_FONT_SIZE and is_title_color(line.color)))


def _find_heading_end(items: Sequence[Item], start: int) -> int:
    end = start + 1
    while end < len(items) and _is_same_heading(items[end - 1], items[end]):
        end += 1
    return end


def _is_same_heading(previous: Item, item: Item) -> bool:
    return (
        isinstance(previous, Line)
        and isinstance(item, Line)
        and _is_heading_line(item)
        and (item.page, item.band_kind, item.color) == (previous.page, previous.band_kind, previous.color)
        and item.baseline - previous.baseline <= MAX_LINE_PITCH_RATIO * max(item.size, previous.size)
    )


def _infer_level(previous: Heading, band_kind: SectionKind | None) -> int:
    """Return the outline level of a banded heading that the outline omits after `previous`."""
    if previous.band_kind is None:
        return previous.level + 1
    return max(1, previous.level + (band_kind in ("amc", "gm")) - (previous.band_kind in ("amc", "gm")))


def _get_style_level(title: str, line: Line) -> int:
    if line.band_kind:
        return RULE_LEVEL + (line.band_kind in ("amc", "gm"))
    return next((level for level, pattern in enumerate(TITLE_LEVELS) if pattern.match(title)), RULE_LEVEL)
