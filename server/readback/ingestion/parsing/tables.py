"""Joins table fragments across pages, and lays their cells out as rectangular rows."""

from dataclasses import dataclass, field
from itertools import pairwise, takewhile

from readback.ingestion.parsing.grids import SNAP_TOLERANCE, snap_coordinates
from readback.ingestion.parsing.lines import BULLETS
from readback.ingestion.parsing.page_tables import Cell, TableFragment
from readback.ingestion.parsing.wrapping import CLAUSE_END

MAX_HEADER_ROW_COUNT = 5
MAX_PLAIN_HEADER_LENGTH = 120
# A longer merged cell is prose: it stays in its first row and column.
MAX_REPEATED_CELL_LENGTH = 160
MIN_SPLIT_CELL_LENGTH = 30

Row = list[Cell]
Column = tuple[float, float]


@dataclass
class Table:
    page: int
    rows: list[Row]
    page_breaks: list[int] = field(default_factory=list)

    @property
    def is_purple(self) -> bool:
        cells = [cell for row in self.rows for cell in row if not cell.is_white]
        return 2 * sum(len(cell.text) for cell in cells if cell.is_purple) > sum(
            len(cell.text) for cell in cells
        )

    def extend(self, fragment: TableFragment) -> bool:
        """Append `fragment` if it continues this table on the next page, and return whether it does."""
        if fragment.page != self.page + len(self.page_breaks) + 1:
            return False
        if not _has_compatible_columns(self.rows, fragment.rows):
            return False
        repeated_count = _count_repeated_rows(self.rows, fragment.rows)
        rows = fragment.rows[repeated_count:]
        if rows and len(rows[0]) > 1 and _is_white_row(rows[0]):
            return False
        if rows and _is_split_row(self.rows[-1], rows[0]):
            _merge_split_row(self.rows[-1], rows[0])
            rows = rows[1:]
        self.page_breaks.append(len(self.rows))
        self.rows.extend(rows)
        return True

    def count_header_rows(self) -> int:
        candidates = self.rows[: min(MAX_HEADER_ROW_COUNT, len(self.rows) - 1)]
        count = len(list(takewhile(_is_white_row, candidates))) or len(
            list(takewhile(_is_bold_row, candidates))
        )
        if count:
            return count
        has_style = any(cell.is_bold or cell.is_white for row in self.rows for cell in row)
        return int(bool(candidates) and not has_style and _is_plain_header(self.rows[0]))

    def format_rows(self) -> list[list[str]]:
        """Return one text per row and column. A merged cell's text is repeated wherever it applies."""
        columns = _find_columns(self.rows)
        has_header = self.count_header_rows() > 0
        seen_cells: set[Cell] = set()
        formatted_rows = []
        for row in self.rows:
            texts = [""] * len(columns)
            for cell in row:
                is_repeatable = len(cell.text) <= MAX_REPEATED_CELL_LENGTH
                if not cell.text or (cell in seen_cells and not is_repeatable):
                    continue
                seen_cells.add(cell)
                indexes = [index for index, column in enumerate(columns) if _covers(cell, column)]
                is_title = sum(bool(other.text) for other in row) == 1 and indexes[0] == 0
                for index in indexes if has_header and is_repeatable and not is_title else indexes[:1]:
                    texts[index] = f"{texts[index]} {cell.text}".lstrip()
            formatted_rows.append(texts)
        return formatted_rows


def _get_texts(row: Row) -> list[str]:
    return [cell.text for cell in row if cell.text]


def _is_white_row(row: Row) -> bool:
    return all(cell.is_white for cell in row if cell.text)


def _is_bold_row(row: Row) -> bool:
    return all(cell.is_bold and len(cell.text) <= MAX_REPEATED_CELL_LENGTH for cell in row if cell.text)


def _is_plain_header(row: Row) -> bool:
    texts = _get_texts(row)
    return all(len(text) <= MAX_PLAIN_HEADER_LENGTH and not text[0].islower() for text in texts)


def _count_repeated_rows(rows: list[Row], next_rows: list[Row]) -> int:
    pairs = zip(rows[:MAX_HEADER_ROW_COUNT], next_rows, strict=False)
    return len(list(takewhile(lambda pair: _get_texts(pair[0]) == _get_texts(pair[1]), pairs)))


def _has_compatible_columns(rows: list[Row], next_rows: list[Row]) -> bool:
    """Return whether the borders of one side are all among those of the other, or the header repeats."""
    borders, next_borders = _find_borders(rows), _find_borders(next_rows)
    if (
        abs(borders[0] - next_borders[0]) > SNAP_TOLERANCE
        or abs(borders[-1] - next_borders[-1]) > SNAP_TOLERANCE
    ):
        return False
    merged_count = len(snap_coordinates([*borders, *next_borders]))
    return merged_count <= max(len(borders), len(next_borders)) or _count_repeated_rows(rows, next_rows) > 0


def _find_borders(rows: list[Row]) -> list[float]:
    return snap_coordinates({x for row in rows for cell in row for x in (cell.left, cell.right)})


def _is_split_row(row: Row, next_row: Row) -> bool:
    """Return whether `next_row` is the rest of `row`, which a page break has cut."""
    if len(row) != len(next_row) or not row[0].text:
        return False
    pairs = [(cell, rest) for cell, rest in zip(row, next_row, strict=True) if rest.text]
    if any(len(cell.text) < MIN_SPLIT_CELL_LENGTH for cell, _ in pairs):
        return False
    if next_row[0].text:
        return _is_mid_sentence(row[0], next_row[0])
    return any(_is_mid_sentence(cell, rest) or rest.text[0] in BULLETS for cell, rest in pairs)


def _is_mid_sentence(cell: Cell, rest: Cell) -> bool:
    return rest.text[0].islower() and not CLAUSE_END.search(cell.text)


def _merge_split_row(row: Row, next_row: Row) -> None:
    for cell, rest in zip(row, next_row, strict=True):
        if rest.text:
            cell.text += (" " if _is_mid_sentence(cell, rest) else "\n") + rest.text


def _covers(cell: Cell, column: Column) -> bool:
    return cell.left - SNAP_TOLERANCE <= column[0] and column[1] <= cell.right


def _find_columns(rows: list[Row]) -> list[Column]:
    """Return the fewest columns in which each cell with text has one. Misaligned borders add none."""
    columns = list(pairwise(_find_borders(rows)))
    cells = {(cell.left, cell.right): cell for row in rows for cell in row if cell.text}.values()
    columns_by_cell = [{column for column in columns if _covers(cell, column)} for cell in cells]
    for column in sorted(columns, key=lambda column: column[1] - column[0]):
        if {column} not in columns_by_cell:
            columns.remove(column)
            for cell_columns in columns_by_cell:
                cell_columns.discard(column)
    return columns
