"""Finds the cells of ruled tables from a page's horizontal and vertical lines."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise, product
from typing import NamedTuple

from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.page_objects import Shape

# Word draws one border as many pieces, each up to this far from the next or from the border's axis.
SNAP_TOLERANCE = 2.6
MAX_PIECE_GAP = 3.4
MIN_EDGE_LENGTH = 6.0
MIN_PAGE_FILLING_ROW_HEIGHT = 350.0
MIN_RULED_SHARE = 0.85

# A (row, column) pair.
Position = tuple[int, int]


class Edge(NamedTuple):
    """A ruled line at `position` on one axis, from `start` to `end` on the other."""

    position: float
    start: float
    end: float

    def covers(self, coordinate: float) -> bool:
        return self.start - SNAP_TOLERANCE <= coordinate <= self.end + SNAP_TOLERANCE

    def separates(self, start: float, end: float) -> bool:
        """Return whether the line runs along most of a cell's side, from `start` to `end`."""
        overlap = min(end, self.end + SNAP_TOLERANCE) - max(start, self.start - SNAP_TOLERANCE)
        return overlap >= MIN_RULED_SHARE * (end - start)


class CellSpan(NamedTuple):
    """Inclusive row and column indexes of one cell, which may be merged."""

    first_row: int
    last_row: int
    first_column: int
    last_column: int


@dataclass
class Grid:
    xs: list[float]
    ys: list[float]
    spans: list[list[CellSpan]]
    open_spans: set[CellSpan]
    """The cells that no line separates from some neighbour, as around the tick boxes of a form."""

    @property
    def box(self) -> Box:
        return Box(self.xs[0], self.ys[0], self.xs[-1], self.ys[-1])

    def find_span(self, x: float, y: float) -> CellSpan | None:
        if not (self.xs[0] <= x < self.xs[-1] and self.ys[0] <= y < self.ys[-1]):
            return None
        return self.spans[bisect_right(self.ys, y) - 1][bisect_right(self.xs, x) - 1]


def find_grids(rulings: Sequence[Box]) -> list[Grid]:
    """Return the grids of two or more columns, smallest first, so that a nested table precedes its frame."""
    horizontal_pieces = [
        Edge(box.center[1], box.left, box.right)
        for box in rulings
        if box.width > max(box.height, SNAP_TOLERANCE)
    ]
    verticals = _merge_edges(
        Edge(box.center[0], box.top, box.bottom)
        for box in rulings
        if box.height > max(box.width, SNAP_TOLERANCE)
    )
    horizontals = _merge_edges([*horizontal_pieces, *_close_open_rows(verticals)])
    grids = [_build_grid(*component) for component in _group_connected(horizontals, verticals)]
    grids = [grid for grid in grids if len(grid.xs) > 2 and len(grid.ys) > 1]
    return sorted(grids, key=lambda grid: grid.box.width * grid.box.height)


def find_fill_borders(fills: Sequence[Shape]) -> list[Box]:
    """Return the lines at which a fill meets one of another colour below it. Such a border may be undrawn."""
    columns: dict[tuple[int, int], list[Shape]] = defaultdict(list)
    for fill in sorted(fills, key=lambda fill: fill.box.top):
        columns[round(fill.box.left), round(fill.box.right)].append(fill)
    return [
        lower.box._replace(top=upper.box.bottom, bottom=lower.box.top)
        for column in columns.values()
        for upper, lower in pairwise(column)
        if upper.color != lower.color and abs(lower.box.top - upper.box.bottom) <= MAX_PIECE_GAP
    ]


def snap_coordinates(coordinates: Iterable[float]) -> list[float]:
    """Return the sorted `coordinates` without those that lie within the tolerance of an earlier one."""
    snapped: list[float] = []
    for coordinate in sorted(coordinates):
        if not snapped or coordinate - snapped[-1] > SNAP_TOLERANCE:
            snapped.append(coordinate)
    return snapped


def _merge_edges(pieces: Iterable[Edge]) -> list[Edge]:
    pieces = list(pieces)
    positions = snap_coordinates({piece.position for piece in pieces})
    snapped_pieces = sorted(
        (positions[bisect_right(positions, piece.position) - 1], piece.start, piece.end) for piece in pieces
    )
    edges: list[Edge] = []
    for position, start, end in snapped_pieces:
        if edges and edges[-1].position == position and start <= edges[-1].end + MAX_PIECE_GAP:
            edges[-1] = Edge(position, edges[-1].start, max(end, edges[-1].end))
        else:
            edges.append(Edge(position, start, end))
    return [edge for edge in edges if edge.end - edge.start >= MIN_EDGE_LENGTH]


def _close_open_rows(verticals: list[Edge]) -> list[Edge]:
    """Return a top border for each set of equal column lines: a row that fills a page may have none."""
    groups: dict[tuple[float, float], list[Edge]] = defaultdict(list)
    for vertical in verticals:
        if vertical.end - vertical.start > MIN_PAGE_FILLING_ROW_HEIGHT:
            groups[vertical.start, vertical.end].append(vertical)
    return [
        Edge(top, group[0].position, group[-1].position) for (top, _), group in groups.items() if group[2:]
    ]


def _group_connected(horizontals: list[Edge], verticals: list[Edge]) -> list[tuple[list[Edge], list[Edge]]]:
    components: list[tuple[set[Edge], set[Edge]]] = []
    for horizontal in horizontals:
        crossed = {
            vertical
            for vertical in verticals
            if horizontal.covers(vertical.position) and vertical.covers(horizontal.position)
        }
        if not crossed:
            continue
        merged = ({horizontal}, crossed)
        for component in [component for component in components if component[1] & crossed]:
            components.remove(component)
            merged = (merged[0] | component[0], merged[1] | component[1])
        components.append(merged)
    return [(sorted(rows), sorted(columns)) for rows, columns in components]


def _build_grid(horizontals: list[Edge], verticals: list[Edge]) -> Grid:
    xs = _get_boundaries(verticals, horizontals)
    ys = _get_boundaries(horizontals, verticals)
    rows, columns = range(len(ys) - 1), range(len(xs) - 1)
    top_edges = _find_ruled_intervals(horizontals, ys, xs)
    left_edges = {(row, column) for column, row in _find_ruled_intervals(verticals, xs, ys)}
    spans = _merge_positions(rows, columns, top_edges, left_edges)
    open_spans = set()
    for (row, column), span in spans.items():
        for edges, neighbour in ((top_edges, (row - 1, column)), (left_edges, (row, column - 1))):
            if (row, column) not in edges and spans.get(neighbour, span) != span:
                open_spans |= {span, spans[neighbour]}
    return Grid(xs, ys, [[spans[row, column] for column in columns] for row in rows], open_spans)


def _merge_positions(
    rows: range, columns: range, top_edges: set[Position], left_edges: set[Position]
) -> dict[Position, CellSpan]:
    """Grow each cell to the right, then downwards, until it meets a line."""
    spans: dict[Position, CellSpan] = {}
    for row, column in product(rows, columns):
        if (row, column) in spans:
            continue
        end_column = column + 1
        while (
            end_column in columns and (row, end_column) not in left_edges and (row, end_column) not in spans
        ):
            end_column += 1
        span_columns = range(column, end_column)
        end_row = row + 1
        while end_row in rows and not (
            any((end_row, index) in top_edges for index in span_columns)
            or any((end_row, index) in left_edges for index in span_columns[1:])
        ):
            end_row += 1
        span = CellSpan(row, end_row - 1, column, end_column - 1)
        spans.update(dict.fromkeys(product(range(row, end_row), span_columns), span))
    return spans


def _get_boundaries(edges: list[Edge], crossing_edges: list[Edge]) -> list[float]:
    """Return the positions of `edges`. Where the outer border is not drawn, the crossing edges end at it."""
    boundaries = sorted({edge.position for edge in edges})
    start, end = min(edge.start for edge in crossing_edges), max(edge.end for edge in crossing_edges)
    if start < boundaries[0] - MIN_EDGE_LENGTH:
        boundaries.insert(0, start)
    if end > boundaries[-1] + MIN_EDGE_LENGTH:
        boundaries.append(end)
    return boundaries


def _find_ruled_intervals(
    edges: list[Edge], positions: list[float], stops: list[float]
) -> set[tuple[int, int]]:
    """Return (position index, interval index) for each interval between `stops` that an edge covers."""
    return {
        (positions.index(edge.position), index)
        for edge in edges
        for index in range(len(stops) - 1)
        if edge.separates(stops[index], stops[index + 1])
    }
