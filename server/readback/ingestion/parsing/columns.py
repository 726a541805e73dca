"""Keeps the cells of a table without ruled lines apart.

Sorting by position would interleave the lines of neighbouring cells. The PDF holds them cell by cell, so a
jump back up the page shows where a cell of several lines has ended.
"""

from dataclasses import replace

from readback.ingestion.parsing.page_objects import TextRun

BASELINE_TOLERANCE = 2.5
MIN_COLUMN_GAP = 6.0
MAX_CELL_HEIGHT = 150.0


def unwrap_unruled_cells(runs: list[TextRun]) -> list[TextRun]:
    """Move the later lines of each cell that has a neighbour on its right to the end of its first line."""
    result: list[TextRun] = []
    for run in runs:
        if result and run.text.strip() and run.size < result[-1].baseline - run.baseline < MAX_CELL_HEIGHT:
            _unwrap_cell_before(run, result)
        result.append(run)
    return result


def _unwrap_cell_before(neighbour: TextRun, runs: list[TextRun]) -> None:
    start = len(runs)
    while start and runs[start - 1].baseline > neighbour.baseline + BASELINE_TOLERANCE:
        start -= 1
    if not start or abs(runs[start - 1].baseline - neighbour.baseline) > BASELINE_TOLERANCE:
        return
    if any(run.box.right > neighbour.x - MIN_COLUMN_GAP for run in runs[start - 1 :]):
        return
    line_end = runs[start - 1]
    runs[start:] = [
        replace(run, x=line_end.box.right, baseline=line_end.baseline, box=line_end.box)
        for run in runs[start:]
    ]
