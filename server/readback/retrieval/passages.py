"""Splits a section's blocks into passages: one clause each, with the lead-in that it needs."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from readback.library.blocks import Block

MAX_PASSAGE_LENGTH = 900
"""Characters. A clause that is longer is split between its items, a table between its rows."""
MIN_PASSAGE_LENGTH = 160
"""Characters. Unnumbered paragraphs are joined until they reach this length."""
OPENING_QUOTES = ("‘", "'", "“", '"')
TABLE_LEVEL = 1_000


@dataclass(frozen=True)
class PassageSpan:
    block_start: int
    block_end: int
    lead_in_blocks: tuple[int, ...]
    """May hold the current and the future version of one lead-in."""
    row_range: tuple[int, int] | None = None


def split_passages(blocks: Sequence[Block]) -> list[PassageSpan]:
    """Return spans that cover every block. All text in one span has the same applicability dates."""
    lead_ins = _find_lead_ins(blocks)
    starts = list(_find_passage_starts(blocks, lead_ins)) or [0]
    spans = []
    for start, end in zip(starts, [*starts[1:], len(blocks)], strict=True):
        lead_in = lead_ins[start] if blocks else ()
        table = next((block for block in blocks[start:end] if block.kind == "table"), None)
        row_ranges = _split_rows(table) if table else [None]
        spans += [PassageSpan(start, end, lead_in, row_range) for row_range in row_ranges]
    return spans


def _find_passage_starts(blocks: Sequence[Block], lead_ins: list[tuple[int, ...]]) -> Iterator[int]:
    clause_lengths = [len(block.text) for block in blocks]
    for block, lead_in in zip(blocks, lead_ins, strict=True):
        for parent in lead_in:
            clause_lengths[parent] += len(block.text)

    start = previous = passage_length = 0
    start_level = None
    for index, block in enumerate(blocks):
        if index > 0 and block.kind == "applicability":
            continue
        if index == 0 or _get_dates(block) != _get_dates(blocks[start]):
            is_start = True
        elif blocks[previous].kind == "heading":
            is_start = False
        elif "table" in (block.kind, blocks[previous].kind) or block.kind == "heading":
            is_start = True
        elif block.text.startswith(OPENING_QUOTES):
            is_start = previous not in lead_ins[index] or " mean" in block.text
        elif previous in lead_ins[index]:
            is_start = False
        else:
            has_parent = any(blocks[parent].kind == "paragraph" for parent in lead_ins[index])
            is_start = (
                (start_level is not None and _get_level(block) < start_level)
                or passage_length + clause_lengths[index] > MAX_PASSAGE_LENGTH
                or (not has_parent and (bool(block.marker) or passage_length >= MIN_PASSAGE_LENGTH))
            )
        if is_start:
            yield index
            start, passage_length, start_level = index, 0, None
        if start_level is None and block.kind == "paragraph":
            start_level = _get_level(block)
        passage_length += len(block.text)
        previous = index


def _find_lead_ins(blocks: Sequence[Block]) -> list[tuple[int, ...]]:
    """Return, for each block, the indexes of its subheadings and enclosing paragraphs."""
    lead_ins: list[tuple[int, ...]] = []
    headings: list[int] = []
    parents: list[int] = []
    for index, block in enumerate(blocks):
        if block.kind == "heading":
            is_caption = index + 1 < len(blocks) and blocks[index + 1].kind in ("table", "figure")
            lead_ins.append(tuple(headings + parents) if is_caption else ())
            if not is_caption:
                headings = [*headings, index] if headings and headings[-1] == index - 1 else [index]
                parents = []
            continue
        level = _get_level(block)
        enclosing = [parent for parent in parents if _get_level(blocks[parent]) < level]
        lead_ins.append(tuple(headings + enclosing))
        if block.kind == "paragraph":
            versions = [parent for parent in parents if _is_other_version(blocks[parent], block)]
            parents = [*enclosing, *versions, index]
    return lead_ins


def _get_level(block: Block) -> int:
    """Return the nesting level. An unnumbered "...:" encloses the items of its own depth."""
    if block.kind != "paragraph":
        return TABLE_LEVEL
    is_list_introduction = not block.marker and block.text.endswith(":")
    return 2 * block.depth + (0 if is_list_introduction else 1)


def _get_dates(block: Block) -> tuple[date | None, date | None]:
    return block.applicable_from, block.applicable_until


def _is_other_version(first: Block, second: Block) -> bool:
    is_same_position = (first.marker, first.depth) == (second.marker, second.depth)
    return is_same_position and _get_dates(first) != _get_dates(second)


def _split_rows(table: Block) -> Sequence[tuple[int, int] | None]:
    """Return the row ranges of a long table, or `[None]` for one that fits in a passage."""
    starts, length = [0], 0
    for index, row in enumerate(table.rows):
        row_length = sum(map(len, row))
        if length + row_length > MAX_PASSAGE_LENGTH and index > table.header_row_count:
            starts.append(index)
            length = 0
        length += row_length
    if len(starts) == 1:
        return [None]
    return list(zip(starts, [*starts[1:], len(table.rows)], strict=True))
