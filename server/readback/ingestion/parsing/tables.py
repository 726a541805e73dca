"""Joins table fragments across pages, and lays their cells out as rectangular rows."""

from dataclasses import dataclass, field
from itertools import pairwise, takewhile

from readback.ingestion.parsing.grids import SNAP_TOLERANCE, snap_coordinates
from readback.ingestion.parsing.page_tables import Cell, TableFragment
from readback.ingestion.parsing.wrapping import BROKEN_COMPOUND, CLAUSE_END

MAX_HEADER_ROW_COUNT = 5
MAX_HEADER_CELL_LENGTH = 160
# A longer merged cell is prose: it is not repeated in the rows below.
MAX_REPEATED_CELL_LENGTH = 400
MIN_SPLIT_CELL_LENGTH = 60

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
        purple_length = sum(len(cell.text) for cell in cells if cell.is_purple)
        return purple_length > sum(len(cell.text) for cell in cells) / 2

    def extend(self, fragment: TableFragment) -> bool:
        """Append `fragment` if it continues this table on the next page, and return whether it does."""
        if fragment.page != self.page + len(self.page_breaks) + 1:
            return False
        if not _has_compatible_columns(self.rows, fragment.rows):
            return False
        repeated_count = _count_repeated_rows(self.rows, fragment.rows)
        rows = fragment.rows[repeated_count:]
        if not repeated_count and len(_get_texts(rows[0])) > 1 and _is_white_row(rows[0]):
            return False
        # A row that fills a whole page stays a row of its own, so that its page is known.
        if len(rows) > 1 and _is_split_row(self.rows[-1], rows[0]):
            _merge_split_row(self.rows[-1], rows[0])
            rows = rows[1:]
        self.page_breaks.append(len(self.rows))
        self.rows.extend(rows)
        return True

    def count_header_rows(self) -> int:
        candidates = self.rows[: min(MAX_HEADER_ROW_COUNT, len(self.rows) - 1)]
        header = list(takewhile(_is_white_row, candidates)) or list(takewhile(_is_bold_row, candidates))
        if not header and candidates and _is_plain_header(candidates[0]):
            header = candidates[:1]
        if header:
            header += list(takewhile(lambda row: _shares_cell(row, candidates[0]), candidates[len(header) :]))
        is_title_only = len(header) == 1 and len(_get_texts(header[0])) == 1
        if is_title_only and len(candidates) > 1 and len(_get_texts(candidates[1])) > 1:
            return 1 + _is_plain_header(candidates[1])
        # A full-width row after the column headings is the title of the first group of rows.
        for index, (row, next_row) in enumerate(pairwise(header), start=1):
            if len(_get_texts(row)) > 1 and len(_get_texts(next_row)) == 1:
                return index
        return len(header)

    def format_rows(self) -> list[list[str]]:
        """Return one text per row and column. A merged cell's text is repeated wherever it applies."""
        columns = _find_columns(self.rows)
        header_count = self.count_header_rows()
        seen_cells: set[Cell] = set()
        formatted_rows = []
        for row_index, row in enumerate(self.rows):
            texts = [""] * len(columns)
            for cell in row:
                if not cell.text or (cell in seen_cells and len(cell.text) > MAX_REPEATED_CELL_LENGTH):
                    continue
                seen_cells.add(cell)
                indexes = [index for index, column in enumerate(columns) if _covers(cell, column)]
                if not header_count or _is_label(cell, row, is_header=row_index < header_count):
                    indexes = indexes[:1]
                for index in indexes:
                    texts[index] = f"{texts[index]} {cell.text}".lstrip()
            formatted_rows.append(texts)
        return formatted_rows


def _get_texts(row: Row) -> list[str]:
    return [cell.text for cell in row if cell.text]


def _is_label(cell: Cell, row: Row, is_header: bool) -> bool:
    """Return whether `cell` names its row or the rows below, and so is no value of the columns it covers."""
    if is_header:
        return cell is row[0] and len(_get_texts(row)) == 1
    return cell is row[0] or (cell.is_bold and row[0].is_bold and len(row) == 2)


def _is_white_row(row: Row) -> bool:
    return all(cell.is_white for cell in row if cell.text)


def _is_bold_row(row: Row) -> bool:
    return all(cell.is_bold and len(cell.text) <= MAX_HEADER_CELL_LENGTH for cell in row if cell.text)


def _is_plain_header(row: Row) -> bool:
    """Return whether an unstyled first row reads as column headings. A styled first cell labels its row."""
    if row[0].is_bold or row[0].is_white:
        return False
    return all(len(text) <= MAX_HEADER_CELL_LENGTH and not text[0].islower() for text in _get_texts(row))


def _shares_cell(row: Row, other_row: Row) -> bool:
    return any(cell.text and cell in other_row for cell in row)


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
    if len(row) != len(next_row):
        return False
    pairs = [(cell, rest) for cell, rest in zip(row, next_row, strict=True) if rest.text]
    is_cut = [bool(cell.text) and _is_mid_sentence(cell, rest) for cell, rest in pairs]
    if not all(cell.is_filled for cell, _ in pairs):
        return all(is_cut) and bool(row[0].text) and not next_row[0].text
    if len(pairs) < len(_get_texts(row)):
        return any(is_cut) or not next_row[0].text
    return all(is_cut) and all(len(cell.text) >= MIN_SPLIT_CELL_LENGTH for cell, _ in pairs)


def _is_mid_sentence(cell: Cell, rest: Cell) -> bool:
    return rest.text[0].islower() and not CLAUSE_END.search(cell.text)


def _merge_split_row(row: Row, next_row: Row) -> None:
    for cell, rest in zip(row, next_row, strict=True):
        if rest.text:
            cell.text += _get_cell_separator(cell, rest) + rest.text


def _get_cell_separator(cell: Cell, rest: Cell) -> str:
    if not _is_mid_sentence(cell, rest):
        return "\n"
    return "" if BROKEN_COMPOUND.search(cell.text) else " "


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
