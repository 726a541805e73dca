"""Splits a page into header, footer, footnotes and body, and the body into lines, tables and figures."""

import re
from dataclasses import dataclass
from statistics import median

from readback.ingestion.parsing.characters import SUPERSCRIPT_DIGITS
from readback.ingestion.parsing.columns import unwrap_unruled_cells
from readback.ingestion.parsing.edition import Footer, parse_footer
from readback.ingestion.parsing.figures import Figure, extract_figures
from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.grids import find_fill_borders, find_grids
from readback.ingestion.parsing.lines import Line, build_lines
from readback.ingestion.parsing.page_objects import PageObjects, Shape, TextRun
from readback.ingestion.parsing.page_tables import TableFragment, extract_table
from readback.ingestion.parsing.style import (
    BODY_FONT_SIZE,
    EASA_BLUE,
    LINK_BLUE,
    MIN_HEADING_FONT_SIZE,
    PAGE_MARGIN,
    WHITE,
    get_band_kind,
    is_same_color,
)
from readback.ingestion.parsing.wrapping import join_lines

DEFAULT_HEADER_HEIGHT = 80.0
MAX_HEADER_HEIGHT = 200.0
MIN_HEADER_RULE_WIDTH = 100.0
FOOTER_HEIGHT = 66.0
# Word draws a two-inch line at the left margin above the footnotes.
FOOTNOTE_RULE_WIDTH = 144.0
FOOTNOTE_RULE_TOLERANCE = 1.5
FOOTNOTE_START = re.compile(rf"([{SUPERSCRIPT_DIGITS}]+|\*+)\s*")
MAX_SOURCE_LINE_FONT_SIZE = 7.5
SOURCE_LINE_MARGIN_TOLERANCE = 60.0
SOURCE_ACT = re.compile(r"(?:Regulation|Decision|Directive|Corrigendum)\b.*\d", re.IGNORECASE)


@dataclass
class SourceLine:
    """The act that last amended the text below it."""

    text: str
    box: Box
    page: int


@dataclass
class Footnote:
    mark: str
    text: str
    page: int


Item = Line | SourceLine | TableFragment | Figure


@dataclass
class PageLayout:
    items: list[Item]
    footnotes: list[Footnote]
    footer: Footer | None


def analyze_page(objects: PageObjects, page: int) -> PageLayout:
    top, bottom = _find_header_bottom(objects), objects.height - FOOTER_HEIGHT
    footer_lines = build_lines([run for run in objects.runs if run.baseline > bottom])
    runs = [run for run in objects.runs if top < run.baseline <= bottom]
    rulings = [shape for shape in objects.rulings if top < shape.box.center[1] < bottom]
    drawings = [box for box in objects.drawings if top < box.center[1] < bottom]

    footnote_top = _find_footnote_top(rulings, runs, bottom)
    footnote_lines = build_lines([run for run in runs if run.baseline > footnote_top])
    runs = [run for run in runs if run.baseline <= footnote_top]

    tables = []
    borders = [shape.box for shape in rulings if shape.color != LINK_BLUE] + find_fill_borders(objects.fills)
    for grid in find_grids(borders):
        table, runs = extract_table(grid, runs, page)
        tables += [table] if table else []
    figures, runs = extract_figures(drawings, [table.box for table in tables], runs, page)
    items: list[Item] = [*tables, *figures]

    lines = build_lines(unwrap_unruled_cells([run for run in runs if not run.direction]))
    for line in (*lines, *footnote_lines):
        line.page = page
        line.right_margin = objects.width - PAGE_MARGIN
    items.extend(_classify_line(line, objects.fills) for line in lines)
    return PageLayout(
        items=sorted(items, key=lambda item: item.baseline if isinstance(item, Line) else item.box.bottom),
        footnotes=_build_footnotes(footnote_lines),
        footer=parse_footer(" ".join(line.full_text for line in footer_lines)),
    )


def _find_header_bottom(objects: PageObjects) -> float:
    rule_bottoms = [
        shape.box.bottom
        for shape in objects.rulings
        if shape.box.top < MAX_HEADER_HEIGHT
        and shape.box.left <= PAGE_MARGIN + FOOTNOTE_RULE_TOLERANCE
        and shape.box.width > MIN_HEADER_RULE_WIDTH
        and is_same_color(shape.color, EASA_BLUE)
    ]
    return min(rule_bottoms, default=DEFAULT_HEADER_HEIGHT)


def _find_footnote_top(rulings: list[Shape], runs: list[TextRun], body_bottom: float) -> float:
    for box in sorted((shape.box for shape in rulings), key=lambda box: -box.top):
        offset = max(abs(box.left - PAGE_MARGIN), abs(box.width - FOOTNOTE_RULE_WIDTH))
        if offset > FOOTNOTE_RULE_TOLERANCE:
            continue
        sizes = [run.size for run in runs if run.baseline > box.top and run.text.strip()]
        has_rule_beside = any(shape.box != box and abs(shape.box.top - box.top) < 1 for shape in rulings)
        if sizes and round(median(sizes)) < BODY_FONT_SIZE and not has_rule_beside:
            return box.top
    return body_bottom


def _build_footnotes(lines: list[Line]) -> list[Footnote]:
    groups: list[list[Line]] = []
    for line in lines:
        if not groups or FOOTNOTE_START.match(line.full_text):
            groups.append([])
        groups[-1].append(line)
    footnotes = []
    for group in groups:
        text = join_lines(group).replace("\n", " ")
        start = FOOTNOTE_START.match(text)
        mark, text = (start[1], text[start.end() :]) if start else ("", text)
        footnotes.append(Footnote(mark, text, group[0].page))
    return footnotes


def _classify_line(line: Line, fills: list[Shape]) -> Line | SourceLine:
    if (
        line.size <= MAX_SOURCE_LINE_FONT_SIZE
        and line.x > 2 * PAGE_MARGIN
        and SOURCE_ACT.search(line.text)
        and line.box.right > line.right_margin - SOURCE_LINE_MARGIN_TOLERANCE
    ):
        return SourceLine(line.full_text, line.box, line.page)
    if line.size >= MIN_HEADING_FONT_SIZE and (line.color == WHITE or line.is_purple):
        kinds = (get_band_kind(fill.color) for fill in fills if fill.box.contains(*line.box.center))
        line.band_kind = next(filter(None, kinds), None)
    return line
