"""Joins text runs into lines, and finds the paragraph markers that start them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from typing import NamedTuple

from readback.ingestion.parsing.characters import format_superscript
from readback.ingestion.parsing.geometry import Box, merge_boxes
from readback.ingestion.parsing.page_objects import TextRun
from readback.ingestion.parsing.style import FUTURE_PURPLE, LINK_BLUE, Color, is_same_color
from readback.library.blocks import SectionKind

# Ratios to the font size of the line.
MAX_BASELINE_OFFSET_RATIO = 0.55
MAX_SCRIPT_SIZE_RATIO = 0.85
MIN_SUPERSCRIPT_RISE_RATIO = 0.18
MIN_SPACE_GAP_RATIO = 0.3
MIN_TAB_GAP_RATIO = 0.42
MIN_FORMULA_CHARACTER_SHARE = 0.6

BULLETS = "—–−\\-•·▪■●○◦➢►"
POINT_LABEL = r"(?:\d{1,3}[a-z]{0,2}|[a-zA-Z]{1,2}\d?|[ivxl]{1,7}[a-z]?|[IVXL]{1,6})"
# The start of "2.5.1" or "A.1.2": a repetition count for the last group must follow.
SECTION_NUMBER = r"(?:[A-Z]\.?)?\d{1,2}[a-zA-Z]?(?:\.\d{1,2})"
# A marker that needs no tab after it to be recognised at the start of a paragraph.
PLAIN_MARKER = re.compile(
    rf"\((?:\d{{1,3}}[a-z]?|[a-z]{{1,2}}|[A-Z]|[ivxl]+)\)|\d{{1,2}}\.|[{BULLETS}]"
    rf"|{SECTION_NUMBER}+\.|{SECTION_NUMBER}{{2,}}"
)
TABBED_MARKER = re.compile(
    rf"\(?{POINT_LABEL}\)\.?|{POINT_LABEL}\.|\(?{SECTION_NUMBER}+[a-z]?\.?\)?|[A-Z]?\.?\d{{1,3}}|[{BULLETS}o]"
)


class Marker(NamedTuple):
    text: str
    x: float


@dataclass(slots=True)
class Line:
    """`text` starts at `text_x`, after the `markers` that a tab sets off from it.

    `has_trailing_space` is None where the PDF omits the space at the end of every line.
    """

    text: str
    markers: Sequence[Marker]
    box: Box
    x: float
    text_x: float
    baseline: float
    size: float
    color: Color
    is_bold: bool
    is_formula: bool = False
    has_trailing_space: bool | None = None
    band_kind: SectionKind | None = None
    page: int = 0
    right_margin: float = 0.0

    @property
    def full_text(self) -> str:
        return " ".join([*(marker.text for marker in self.markers), self.text])

    @property
    def is_purple(self) -> bool:
        return is_same_color(self.color, FUTURE_PURPLE)


def build_lines(runs: Sequence[TextRun]) -> list[Line]:
    """Return the lines of `runs` in reading order, horizontal text first."""
    lines = []
    for direction in sorted({run.direction for run in runs}, key=abs):
        upright_runs = [_rotate_upright(run) for run in runs if run.direction == direction]
        for line_runs in _group_by_baseline(upright_runs):
            if any(run.text.strip() for run in line_runs):
                lines.append(_build_line(sorted(line_runs, key=lambda run: run.x)))
    return lines


def _rotate_upright(run: TextRun) -> TextRun:
    if not run.direction:
        return run
    sign = run.direction
    left, right = sorted((-sign * run.box.top, -sign * run.box.bottom))
    top, bottom = sorted((sign * run.box.left, sign * run.box.right))
    return replace(run, box=Box(left, top, right, bottom), x=-sign * run.baseline, baseline=sign * run.x)


def _group_by_baseline(runs: list[TextRun]) -> list[list[TextRun]]:
    groups: list[list[TextRun]] = []
    anchor = None
    for run in sorted(runs, key=lambda run: run.baseline):
        if anchor and run.baseline - anchor.baseline < MAX_BASELINE_OFFSET_RATIO * max(run.size, anchor.size):
            groups[-1].append(run)
            if run.size > anchor.size:
                anchor = run
        else:
            groups.append([run])
            anchor = run
    return groups


def _build_line(runs: list[TextRun]) -> Line:
    visible_runs = [run for run in runs if run.text.strip()]
    longest_run = max(visible_runs, key=lambda run: len(run.text) * run.size**3)
    size, baseline = longest_run.size, longest_run.baseline
    markers, first_text_run = _find_markers(visible_runs, size)
    text = _join_runs([run for run in runs if run.x >= first_text_run.x], size, baseline)
    word_runs = [run for run in visible_runs if run.x >= first_text_run.x]
    word_runs = [run for run in word_runs if any(map(str.isalnum, run.text))] or word_runs
    math_length = sum(len(run.text) for run in visible_runs if run.is_math)
    return Line(
        text=" ".join(text.split()),
        markers=tuple(markers),
        box=merge_boxes(run.box for run in visible_runs),
        x=visible_runs[0].x,
        text_x=first_text_run.x,
        baseline=baseline,
        size=size,
        color=_find_main_color(visible_runs),
        is_bold=all(run.is_bold for run in word_runs),
        is_formula=math_length >= MIN_FORMULA_CHARACTER_SHARE * len(text),
        has_trailing_space=text.endswith(" ") if longest_run.has_explicit_spaces else None,
    )


def _find_markers(visible_runs: list[TextRun], size: float) -> tuple[list[Marker], TextRun]:
    """Return the leading markers and the first run after them."""
    markers = []
    first_run, text = visible_runs[0], ""
    for run, next_run in pairwise(visible_runs):
        text += run.text
        if next_run.x - run.box.right >= MIN_TAB_GAP_RATIO * size:
            if run.size < MAX_SCRIPT_SIZE_RATIO * size or not TABBED_MARKER.fullmatch(text.strip()):
                break
            markers.append(Marker(text.strip(), first_run.x))
            first_run, text = next_run, ""
    return markers, first_run


def _join_runs(runs: list[TextRun], size: float, baseline: float) -> str:
    text = raised_text = ""
    previous_right = runs[0].x
    for run in runs:
        is_blank = not run.text.strip()
        separator = " " if run.x - previous_right > MIN_SPACE_GAP_RATIO * size else ""
        is_small = run.size < MAX_SCRIPT_SIZE_RATIO * size
        if is_small and not is_blank and baseline - run.baseline > MIN_SUPERSCRIPT_RISE_RATIO * size:
            raised_text += separator + run.text
        else:
            text += (raised_text and format_superscript(raised_text)) + separator + run.text
            raised_text = ""
        previous_right = max(previous_right, run.box.right)
    return text + (raised_text and format_superscript(raised_text))


def _find_main_color(runs: list[TextRun]) -> Color:
    """Return the colour of most characters. Links stay blue inside text of any colour, so they count last."""
    lengths: dict[Color, int] = {}
    for run in runs:
        lengths[run.color] = lengths.get(run.color, 0) + len(run.text)
    return max(lengths, key=lambda color: (color != LINK_BLUE, lengths[color]))
