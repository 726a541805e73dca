"""Turns the items under one heading into blocks."""

import re
from collections.abc import Sequence
from itertools import pairwise

from readback.ingestion.parsing.applicability import (
    BRACKET_START,
    apply_dates,
    apply_source_act_dates,
    find_bracket,
    has_open_bracket,
)
from readback.ingestion.parsing.figures import Figure
from readback.ingestion.parsing.lines import PLAIN_MARKER, Line, Marker
from readback.ingestion.parsing.page_layout import Item, SourceLine
from readback.ingestion.parsing.page_tables import TableFragment
from readback.ingestion.parsing.style import MIN_HEADING_FONT_SIZE, PAGE_MARGIN
from readback.ingestion.parsing.tables import Table
from readback.ingestion.parsing.wrapping import get_separator, is_wrapped
from readback.library.blocks import Block

INDENT_TOLERANCE = 8.0
CENTERING_TOLERANCE = 6.0
MIN_CENTERED_INDENT = 150.0
MAX_BRACKET_LINE_COUNT = 6
MAX_SUBHEADING_LENGTH = 250
MAX_SUBHEADING_SENTENCE_LENGTH = 60
CAPTION_NUMBER = re.compile(r"(?:Table|Figure) [A-Z]?[.-]?\d[\w.-]*")
CAPTION = re.compile(rf"{CAPTION_NUMBER.pattern}(?:$|:| ?[—–-] | [A-Z])")

Element = list[Line] | Table | Figure | SourceLine


def build_blocks(items: Sequence[Item]) -> list[Block]:
    """Return the blocks of `items`, with the pages of the book's PDF."""
    builder = _BlockBuilder()
    for element in _group_items(items):
        builder.add_element(element)
    apply_dates(builder.blocks, builder.purple_flags)
    return builder.blocks


def _group_items(items: Sequence[Item]) -> list[Element]:
    """Join lines into paragraphs and table fragments into tables."""
    elements: list[Element] = []
    for item in items:
        previous = elements[-1] if elements else None
        if isinstance(item, Line) and item.is_formula:
            item = Figure(item.box, item.page)
        if isinstance(item, Line):
            if isinstance(previous, list) and _continues_paragraph(previous, item):
                previous.append(item)
            else:
                elements.append([item])
        elif isinstance(item, TableFragment):
            if not (isinstance(previous, Table) and previous.extend(item)):
                elements.append(Table(item.page, list(item.rows)))
        elif not (isinstance(item, Figure) and isinstance(previous, Figure) and previous.page == item.page):
            elements.append(item)
    return elements


def _continues_paragraph(lines: list[Line], line: Line) -> bool:
    if has_open_bracket(lines[-1].text):
        return True
    # A bracket can give a date for each kind of operation, a line each: "[for HEMS operations ...".
    if (
        lines[0].text.startswith("[for ")
        and len(lines) < MAX_BRACKET_LINE_COUNT
        and "]" not in lines[-1].text
    ):
        return True
    if BRACKET_START.match(line.text):
        return False
    return is_wrapped(lines[-1], line)


class _BlockBuilder:
    def __init__(self) -> None:
        self.blocks: list[Block] = []
        self.purple_flags: list[bool] = []
        self._indents: list[float] = []
        self._child_depth = 0
        self._source_act: str | None = None

    def add_element(self, element: Element) -> None:
        if isinstance(element, SourceLine):
            self._source_act = element.text
        elif isinstance(element, Figure):
            block = Block(kind="figure", depth=self._child_depth, page=element.page)
            self._append(block, is_purple=bool(self.purple_flags and self.purple_flags[-1]))
        elif isinstance(element, Table):
            block = Block(
                kind="table",
                depth=self._child_depth,
                page=element.page,
                page_breaks=element.page_breaks,
                rows=element.format_rows(),
                header_row_count=element.count_header_rows(),
            )
            self._append(block, element.is_purple)
        else:
            self._add_lines(element)

    def _add_lines(self, lines: list[Line]) -> None:
        """Add a paragraph, and as a block of its own the dated bracket that may end it."""
        page = lines[0].page
        is_purple = _is_mostly_purple(lines)
        markers, text, page_breaks = _join_paragraph(lines)
        # A point can start with its first subpoint on the same line: "(a) (1) ...".
        for marker in markers[:-1]:
            self._append(Block(marker=marker.text, depth=self._push_indent(marker.x), page=page), is_purple)

        bracket_start = find_bracket(text)
        if markers or bracket_start != 0:
            body = text[:bracket_start].rstrip()
            block = Block(
                text=body, page=page, page_breaks=[offset for offset in page_breaks if offset < len(body)]
            )
            self._set_structure(block, lines, markers[-1] if markers else None)
            self._append(block, is_purple)
        if bracket_start is not None:
            block = Block(
                kind="applicability",
                depth=self.blocks[-1].depth if self.blocks else 0,
                text=text[bracket_start:],
                page=page + sum(offset <= bracket_start for offset in page_breaks),
                page_breaks=[offset - bracket_start for offset in page_breaks if offset > bracket_start],
            )
            self._append(block, is_purple)

    def _set_structure(self, block: Block, lines: list[Line], marker: Marker | None) -> None:
        """Set the kind, marker and depth. A caption belongs to the point above it, wherever it is printed."""
        if not marker and self._is_caption(block.text):
            block.kind, block.depth = "heading", self._child_depth
            return
        block.kind = "heading" if _is_subheading(lines, block.text) else "paragraph"
        if marker or block.kind == "paragraph" or not _is_centered(lines[0]):
            block.marker = marker.text if marker else ""
            block.depth = self._push_indent(marker.x if marker else lines[0].x)
            self._child_depth = block.depth + bool(marker)

    def _is_caption(self, text: str) -> bool:
        follows_number = bool(self.blocks and CAPTION_NUMBER.fullmatch(self.blocks[-1].text))
        is_title = follows_number and not text.endswith((".", ":"))
        return len(text) <= MAX_SUBHEADING_LENGTH and (is_title or CAPTION.match(text) is not None)

    def _push_indent(self, x: float) -> int:
        while self._indents and self._indents[-1] > x - INDENT_TOLERANCE:
            self._indents.pop()
        self._indents.append(x)
        return len(self._indents) - 1

    def _append(self, block: Block, is_purple: bool) -> None:
        block.source_act = self._source_act
        apply_source_act_dates(block, self._source_act)
        self.blocks.append(block)
        self.purple_flags.append(is_purple)


def _join_paragraph(lines: list[Line]) -> tuple[Sequence[Marker], str, list[int]]:
    """Return the markers, the text, and the text offsets at which pages start."""
    markers, text = lines[0].markers, lines[0].text
    first_word, _, rest = text.partition(" ")
    if not markers and PLAIN_MARKER.fullmatch(first_word):
        markers, text = [Marker(first_word, lines[0].x)], rest
    page_breaks = []
    for previous, line in pairwise(lines):
        text += get_separator(previous, line) if text else ""
        if line.page != previous.page:
            page_breaks.append(len(text))
        text += line.full_text
    return markers, text, page_breaks


def _is_mostly_purple(lines: list[Line]) -> bool:
    return 2 * sum(len(line.text) for line in lines if line.is_purple) > sum(len(line.text) for line in lines)


def _is_subheading(lines: list[Line], text: str) -> bool:
    max_length = MAX_SUBHEADING_SENTENCE_LENGTH if text.endswith((".", ";", ",")) else MAX_SUBHEADING_LENGTH
    is_emphasized = all(line.is_bold or line.size >= MIN_HEADING_FONT_SIZE for line in lines)
    return is_emphasized and 0 < len(text) <= max_length


def _is_centered(line: Line) -> bool:
    right_gap = line.right_margin - line.box.right
    return line.x > MIN_CENTERED_INDENT and abs(line.x - PAGE_MARGIN - right_gap) < CENTERING_TOLERANCE
