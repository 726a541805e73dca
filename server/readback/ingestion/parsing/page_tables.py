"""Fills a page's grids with its text."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from math import inf

from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.grids import CellSpan, Grid, snap_coordinates
from readback.ingestion.parsing.lines import Line, build_lines
from readback.ingestion.parsing.page_objects import TextRun
from readback.ingestion.parsing.style import WHITE
from readback.ingestion.parsing.wrapping import MAX_LINE_PITCH_RATIO, is_wrapped, join_lines

CELL_PADDING = 5.4
MIN_FORM_TEXT_SHARE = 0.5
MAX_STACKED_VALUE_LENGTH = 12
BASELINE_TOLERANCE = 4.0


@dataclass(slots=True, eq=False)
class Cell:
    """A cell that spans several rows is the same object in each."""

    text: str
    left: float
    right: float
    is_bold: bool = False
    is_white: bool = False
    is_purple: bool = False
    is_filled: bool = False
    """The text runs over several lines down to the bottom of the cell."""
    lines: Sequence[Line] = ()


@dataclass
class TableFragment:
    """The rows of a table that stand on one page."""

    box: Box
    rows: list[list[Cell]]
    page: int


def extract_table(grid: Grid, runs: list[TextRun], page: int) -> tuple[TableFragment | None, list[TextRun]]:
    """Return the table in `grid` and the runs outside it. Other ruled text is left to be read as lines."""
    runs_by_span: dict[CellSpan | None, list[TextRun]] = defaultdict(list)
    for run in runs:
        runs_by_span[grid.find_span(*_get_anchor(run))].append(run)
    spans = {span for row in grid.spans for span in row}
    cells = {span: _build_cell(grid, span, runs_by_span[span]) for span in spans}
    if not _is_table(grid, cells):
        return None, runs
    cells_by_row = {span: _distribute_points(cell, grid, span) for span, cell in cells.items()}
    rows = _drop_redundant_rows(
        [
            [cells_by_row[span][index - span.first_row] for span in dict.fromkeys(row)]
            for index, row in enumerate(grid.spans)
        ]
    )
    row_counts = Counter(cell for row in rows for cell in row)
    rows = [subrow for row in rows for subrow in _split_stacked_row(row, row_counts)]
    for cell in cells.values():
        cell.lines = ()
    return TableFragment(grid.box, rows, page), runs_by_span[None]


def _is_table(grid: Grid, cells: dict[CellSpan, Cell]) -> bool:
    """A flow chart's box has no text that is narrower than the grid, and a form's text is mostly unruled."""
    filled_cells = [cell for cell in cells.values() if cell.text]
    if all(cell.right - cell.left == grid.box.width for cell in filled_cells):
        return False
    open_length = sum(len(cells[span].text) for span in grid.open_spans)
    return open_length < MIN_FORM_TEXT_SHARE * sum(len(cell.text) for cell in filled_cells)


def _get_anchor(run: TextRun) -> tuple[float, float]:
    """Return a point in the run's first character: text can overflow its cell, and a space has no box."""
    if run.direction:
        return run.box.center
    return run.x + min(run.box.width, run.size) / 2, run.baseline - run.size / 4


def _build_cell(grid: Grid, span: CellSpan, runs: list[TextRun]) -> Cell:
    left, right = grid.xs[span.first_column], grid.xs[span.last_column + 1]
    bottom = grid.ys[span.last_row + 1]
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
        is_filled=len(lines) > 1 and bottom - lines[-1].baseline < MAX_LINE_PITCH_RATIO * lines[-1].size,
        lines=[] if is_rotated else lines,
    )


def _distribute_points(cell: Cell, grid: Grid, span: CellSpan) -> list[Cell]:
    """Return the cell of each row of `span`: one point each if it lists one per row, or else all of it."""
    ranges = list(pairwise(grid.ys[span.first_row : span.last_row + 2]))
    lines_by_row = [[line for line in cell.lines if top <= line.baseline < bottom] for top, bottom in ranges]
    if (
        len(ranges) > 1
        and all(sum(bool(line.markers) for line in lines) == 1 for lines in lines_by_row)
        and all(bool(lines[0].markers) == (index > 0) for index, lines in enumerate(lines_by_row))
    ):
        return [_slice_cell(cell, top, bottom) for top, bottom in ranges]
    return [cell] * len(ranges)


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


def _split_stacked_row(row: list[Cell], row_counts: Counter[Cell]) -> list[list[Cell]]:
    """Split a row whose cells hold several entries, which only their alignment assigns to each other."""
    own_cells = [cell for cell in row if row_counts[cell] == 1]
    baselines = {baseline for cell in own_cells for baseline in _find_stacked_values(cell)}
    cuts = snap_coordinates(
        baseline - BASELINE_TOLERANCE for baseline in baselines if _is_row_start(own_cells, baseline)
    )
    if not cuts:
        return [row]
    return [
        [_slice_cell(cell, top, bottom) if cell in own_cells else cell for cell in row]
        for top, bottom in pairwise([-inf, *cuts, inf])
    ]


def _find_stacked_values(cell: Cell) -> list[float]:
    """Return the baselines of the second and later values of a cell that lists short, spaced values."""
    if cell.is_white or any(len(line.full_text) > MAX_STACKED_VALUE_LENGTH for line in cell.lines):
        return []
    return [
        line.baseline
        for previous, line in pairwise(cell.lines)
        if line.baseline - previous.baseline > MAX_LINE_PITCH_RATIO * line.size
    ]


def _is_row_start(cells: list[Cell], baseline: float) -> bool:
    """Return whether two or more cells start a paragraph at `baseline`, and no paragraph crosses it."""
    cut = baseline - BASELINE_TOLERANCE
    pairs = [
        pair for cell in cells for pair in pairwise(cell.lines) if pair[0].baseline < cut <= pair[1].baseline
    ]
    aligned_count = sum(line.baseline <= baseline + BASELINE_TOLERANCE for _, line in pairs)
    return aligned_count > 1 and not any(is_wrapped(*pair) for pair in pairs)


def _slice_cell(cell: Cell, top: float, bottom: float) -> Cell:
    lines = [line for line in cell.lines if top <= line.baseline < bottom]
    return replace(cell, text=join_lines(lines), lines=()) if cell.lines else cell
