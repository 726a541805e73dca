"""Turns the items under one heading into blocks."""

import re
from collections.abc import Sequence
from itertools import pairwise

from readback.ingestion.parsing.applicability import (
    BRACKET_START,
    apply_dates,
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
from readback.library.blocks import Block, BlockKind

INDENT_TOLERANCE = 8.0
CENTERING_TOLERANCE = 6.0
MIN_CENTERED_INDENT = 150.0
MAX_SUBHEADING_LENGTH = 250
CAPTION = re.compile(r"(?:Table|Figure) [A-Z]?[.-]?\d[\w.-]*(?:$|:| ?[—–-] | [A-Z(])")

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
            self._add_paragraph(element)

    def _add_paragraph(self, lines: list[Line]) -> None:
        first_line = lines[0]
        is_purple = 2 * sum(len(line.text) for line in lines if line.is_purple) > sum(
            len(line.text) for line in lines
        )
        markers, text = _split_markers(first_line)
        page_breaks = []
        for previous, line in pairwise(lines):
            text += get_separator(previous, line)
            if line.page != previous.page:
                page_breaks.append(len(text))
            text += line.full_text

        # A point can start with its first subpoint on the same line: "(a) (1) ...".
        for marker in markers[:-1]:
            depth = self._push_indent(marker.x)
            self._append(Block(marker=marker.text, depth=depth, page=first_line.page), is_purple)

        bracket_start = find_bracket(text)
        if bracket_start != 0:
            body = text[:bracket_start].rstrip()
            block = Block(
                kind=_classify_paragraph(lines, body, has_marker=bool(markers)),
                marker=markers[-1].text if markers else "",
                text=body,
                page=first_line.page,
                page_breaks=[offset for offset in page_breaks if offset < len(body)],
            )
            if not markers and (CAPTION.match(body) or _is_centered(first_line)):
                block.depth = self._child_depth if CAPTION.match(body) else 0
            else:
                block.depth = self._push_indent(markers[-1].x if markers else first_line.x)
                self._child_depth = block.depth + bool(markers)
            self._append(block, is_purple)
        if bracket_start is not None:
            block = Block(
                kind="applicability",
                depth=self.blocks[-1].depth if self.blocks else 0,
                text=text[bracket_start:],
                page=first_line.page + sum(offset <= bracket_start for offset in page_breaks),
                page_breaks=[offset - bracket_start for offset in page_breaks if offset > bracket_start],
            )
            self._append(block, is_purple)

    def _push_indent(self, x: float) -> int:
        while self._indents and self._indents[-1] > x - INDENT_TOLERANCE:
            self._indents.pop()
        self._indents.append(x)
        return len(self._indents) - 1

    def _append(self, block: Block, is_purple: bool) -> None:
        block.source_act = self._source_act
        self.blocks.append(block)
        self.purple_flags.append(is_purple)


def _split_markers(line: Line) -> tuple[list[Marker], str]:
    first_word, _, rest = line.text.partition(" ")
    if not line.markers and PLAIN_MARKER.fullmatch(first_word):
        return [Marker(first_word, line.x)], rest
    return line.markers, line.text


def _classify_paragraph(lines: list[Line], text: str, has_marker: bool) -> BlockKind:
    if not text or len(text) > MAX_SUBHEADING_LENGTH:
        return "paragraph"
    if CAPTION.match(text) and not has_marker:
        return "heading"
    is_emphasized = all(line.is_bold or line.size >= MIN_HEADING_FONT_SIZE for line in lines)
    return "heading" if is_emphasized and not text.endswith((";", ",")) else "paragraph"


def _is_centered(line: Line) -> bool:
    right_gap = line.right_margin - line.box.right
    return line.x > MIN_CENTERED_INDENT and abs(line.x - PAGE_MARGIN - right_gap) < CENTERING_TOLERANCE
