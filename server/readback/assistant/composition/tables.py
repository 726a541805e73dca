"""A table's caption, footnotes and rows, and the table that a clause refers to."""

import re
from itertools import takewhile

from readback.assistant.composition.outline import Node, Outline
from readback.assistant.schemas import QuotedBlock

OMISSION_MARK = "[…]"
TABLE_NAME_PATTERN = re.compile(r"[Tt]able (?:[A-Z]?\d+(?:[-.]\w+)*[A-Za-z]?|[A-Z]\b)")
NEXT_TABLE_PATTERN = re.compile(r"following table|tables? below|below table", re.IGNORECASE)
FOOTNOTE_PATTERN = re.compile(r"\(?[*†¹²³⁴⁵⁶⁷⁸⁹⁽]|(?:Notes?|NOTES?|NB|Key|Legend)\b|‘?[A-Z]’? (?:means|=)")
MAX_CAPTION_NODE_COUNT = 3


def list_table_parts(outline: Outline, table: Node) -> list[Node]:
    """Return `table` between its caption and its footnotes."""
    return [*list_caption(outline, table), table, *_list_footnotes(outline, table)]


def list_caption(outline: Outline, table: Node) -> list[Node]:
    preceding = outline.nodes[max(table.position - MAX_CAPTION_NODE_COUNT, 0) : table.position]
    unnumbered = list(takewhile(lambda node: not node.block.marker and not node.block.rows, preceding[::-1]))
    while unnumbered and not (unnumbered[-1].is_caption or unnumbered[-1].block.text[-1:].isalnum()):
        unnumbered.pop()
    return unnumbered[::-1]


def mentions_table(node: Node) -> bool:
    return bool(TABLE_NAME_PATTERN.search(node.block.text) or NEXT_TABLE_PATTERN.search(node.block.text))


def find_referred_tables(outline: Outline, node: Node) -> list[Node]:
    """Return the tables of the section that `node` names, or introduces as "the following table"."""
    names = {name.lower() for name in TABLE_NAME_PATTERN.findall(node.block.text)}
    is_introduction = NEXT_TABLE_PATTERN.search(node.block.text)
    if node.is_caption or not (names or is_introduction):
        return []
    tables = [other for other in outline.nodes if other.block.rows]
    named_tables = [table for table in tables if _read_table_name(outline, table) in names]
    next_tables = [table for table in tables if table.position > node.position and is_introduction]
    return named_tables or next_tables[:1]


def find_annotated_table(outline: Outline, node: Node) -> Node | None:
    """Return the table that has `node` in a footnote."""
    table = next((other for other in outline.nodes[node.position :: -1] if other.block.rows), None)
    return table if table and node in _list_footnotes(outline, table) else None


def shorten_table(table: QuotedBlock, start: int, end: int) -> None:
    """Keep the header, rows `start` to `end` and the highlighted rows, and mark each run that is left out."""
    rows = table.rows or []
    body_indexes = {*range(max(start, table.header_row_count), end), *table.highlighted_rows}
    kept_indexes = {*range(table.header_row_count), *body_indexes}
    # A run that is left out keeps one row, for the mark.
    indexes = [index for index in range(len(rows)) if {index, index - 1} & {*kept_indexes, -1}]
    omission = [OMISSION_MARK, *[""] * (len(rows[0]) - 1)]
    table.page = table.find_page(min(table.highlighted_rows or body_indexes, default=0))
    table.page_breaks = []
    table.rows = [rows[index] if index in kept_indexes else omission for index in indexes]
    table.highlighted_rows = [indexes.index(index) for index in table.highlighted_rows]


def _list_footnotes(outline: Outline, table: Node) -> list[Node]:
    footnotes: list[Node] = []
    for node in outline.list_following(table):
        if not FOOTNOTE_PATTERN.match(node.block.marker or node.block.text) and node.parent not in footnotes:
            break
        footnotes.append(node)
    return footnotes


def _read_table_name(outline: Outline, table: Node) -> str | None:
    """The name stands in the caption or in the first cell."""
    first_row = (table.block.rows or [[]])[0]
    texts = [*(node.block.text for node in list_caption(outline, table)), *first_row[:1]]
    return next((match[0].lower() for text in texts if (match := TABLE_NAME_PATTERN.match(text))), None)
