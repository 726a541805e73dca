"""Finds the images and diagrams of a page."""

from dataclasses import dataclass

from readback.ingestion.parsing.geometry import Box, merge_boxes
from readback.ingestion.parsing.page_objects import TextRun
from readback.ingestion.parsing.style import BODY_FONT_SIZE

MAX_DRAWING_GAP = 40.0
MIN_FIGURE_WIDTH = 36.0
MIN_FIGURE_HEIGHT = 12.0
MIN_PROSE_RUN_LENGTH = 70


@dataclass
class Figure:
    box: Box
    page: int


def extract_figures(
    drawings: list[Box], table_boxes: list[Box], runs: list[TextRun], page: int
) -> tuple[list[Figure], list[TextRun]]:
    """Return the figures, and the runs other than their labels, which make no sense without the picture."""
    if not drawings:
        return [], runs
    figures = [
        Figure(table_box, page)
        for table_box in table_boxes
        if any(_is_figure_sized(box) and table_box.contains(*box.center) for box in drawings)
    ]
    drawings = [box for box in drawings if not any(table.contains(*box.center) for table in table_boxes)]
    prose_runs = [run for run in runs if _is_prose(run) or _is_caption(run, drawings)]
    for box in filter(_is_figure_sized, _cluster_drawings(drawings, prose_runs)):
        figures.append(Figure(box, page))
        if not any(box.contains(*run.box.center) for run in prose_runs):
            runs = [run for run in runs if not box.contains(*run.box.center)]
    return figures, runs


def _is_figure_sized(box: Box) -> bool:
    return box.width >= MIN_FIGURE_WIDTH and box.height >= MIN_FIGURE_HEIGHT


def _cluster_drawings(drawings: list[Box], prose_runs: list[TextRun]) -> list[Box]:
    clusters: list[Box] = []
    for box in sorted(drawings, key=lambda box: box.top):
        if (
            clusters
            and box.top - clusters[-1].bottom <= MAX_DRAWING_GAP
            and not any(clusters[-1].bottom < run.baseline < box.top for run in prose_runs)
        ):
            clusters[-1] = merge_boxes([clusters[-1], box])
        else:
            clusters.append(box)
    return clusters


def _is_prose(run: TextRun) -> bool:
    return len(run.text) >= MIN_PROSE_RUN_LENGTH and round(run.size) >= BODY_FONT_SIZE


def _is_caption(run: TextRun, drawings: list[Box]) -> bool:
    return run.text.startswith(("Figure", "Table")) and not any(
        box.contains(*run.box.center) for box in drawings
    )
