"""Fills a page's grids with its text."""

from collections import defaultdict
from dataclasses import dataclass

from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.grids import CellSpan, Grid
from readback.ingestion.parsing.lines import build_lines
from readback.ingestion.parsing.page_objects import TextRun
from readback.ingestion.parsing.style import WHITE
from readback.ingestion.parsing.wrapping import join_lines

CELL_PADDING = 5.4


@dataclass(slots=True, eq=False)
class Cell:
    """A cell that spans several rows is the same object in each."""

    text: str
    left: float
    right: float
    is_bold: bool = False
    is_white: bool = False
    is_purple: bool = False


@dataclass
class TableFragment:
    """The rows of a table that stand on one page."""

    box: Box
    rows: list[list[Cell]]
    page: int


def extract_table(grid: Grid, runs: list[TextRun], page: int) -> tuple[TableFragment | None, list[TextRun]]:
    """Return the table in `grid`, if it holds text, and the runs that are not part of it."""
    runs_by_span: dict[CellSpan | None, list[TextRun]] = defaultdict(list)
    for run in runs:
        runs_by_span[grid.find_span(*_get_anchor(run))].append(run)
    spans = {span for row in grid.spans for span in row}
    cells = {span: _build_cell(grid, span, runs_by_span[span]) for span in spans}
    if not any(cell.text for cell in cells.values()):
        return None, runs
    rows = [[cells[span] for span in dict.fromkeys(row)] for row in grid.spans]
    return TableFragment(grid.box, _drop_redundant_rows(rows), page), runs_by_span[None]


def _get_anchor(run: TextRun) -> tuple[float, float]:
    """Return a point in the run's first character: text can overflow its cell, and a space has no box."""
    if run.direction:
        return run.box.center
    return run.x + min(run.box.width, run.size) / 2, run.baseline - run.size / 4


def _build_cell(grid: Grid, span: CellSpan, runs: list[TextRun]) -> Cell:
    left, right = grid.xs[span.first_column], grid.xs[span.last_column + 1]
    lines = build_lines(runs)
    if not lines:
        return Cell("", left, right)
    is_rotated = any(run.direction for run in runs)
    for line in lines:
        # Centred text leaves as much room on the right as on the left.
        padding = max(CELL_PADDING, line.x - left)
        line.right_margin = line.box.right if is_rotated else right - padding
    return Cell(
        join_lines(lines),
        left,
        right,
        is_bold=lines[0].is_bold,
        is_white=lines[0].color == WHITE,
        is_purple=all(line.is_purple for line in lines),
    )


def _drop_redundant_rows(rows: list[list[Cell]]) -> list[list[Cell]]:
    """Drop each row that has no text but that of merged cells which a neighbouring row also holds."""
    kept_rows: list[list[Cell]] = []
    for row in rows:
        filled_cells = {cell for cell in row if cell.text}
        previous_cells = {cell for cell in kept_rows[-1] if cell.text} if kept_rows else set()
        if filled_cells <= previous_cells:
            continue
        if kept_rows and previous_cells < filled_cells:
            kept_rows.pop()
        kept_rows.append(row)
    return kept_rows
