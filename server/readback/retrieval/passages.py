"""Splits a section's blocks into passages: one clause each, with the lead-in that it needs."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from readback.library.blocks import Block

MAX_PASSAGE_LENGTH = 900
"""Characters. A clause that is longer is split between its items."""
MIN_PASSAGE_LENGTH = 160
"""Characters. Unnumbered paragraphs are joined until they reach this length."""
MAX_TABLE_LENGTH = 1_500
"""Characters. A table that is longer is split between its rows."""
OPENING_QUOTES = ("‘", "'", "“", '"')
DEFINED_TERM_PATTERN = re.compile(
    r"(?:\(\w+\)|The term |An? )?[‘’'“\"](.{2,90}?)"
    r"(?:[’'”\"](?![\w)])|(?<=\))(?= means))(?::$|.{0,80}?\b(?:means?|is|are|refers)\b)"
)
CAPTION_PATTERN = re.compile(r"(Table|Figure)\b", re.IGNORECASE)


@dataclass(frozen=True)
class PassageSpan:
    block_start: int
    block_end: int
    lead_in_blocks: tuple[int, ...]
    """May hold the current and the future version of one lead-in."""
    row_range: tuple[int, int] | None = None


def split_passages(blocks: Sequence[Block]) -> list[PassageSpan]:
    """Return spans that cover every block. All text in one span has the same applicability dates."""
    if not blocks:
        return [PassageSpan(0, 0, ())]
    captions = find_captions(blocks)
    lead_ins = find_lead_ins(blocks, captions)
    starts = list(_find_passage_starts(blocks, lead_ins, captions))
    spans = []
    for start, end in zip(starts, [*starts[1:], len(blocks)], strict=True):
        table = next((block for block in blocks[start:end] if block.kind == "table"), None)
        row_ranges = _split_rows(table) if table else [None]
        spans += [PassageSpan(start, end, lead_ins[start], row_range) for row_range in row_ranges]
    return spans


def find_captions(blocks: Sequence[Block]) -> set[int]:
    """Return the indexes of the headings that belong to a table or a figure."""
    captions: set[int] = set()
    for index, block in enumerate(blocks):
        if block.kind == "heading" and (CAPTION_PATTERN.match(block.text) or index - 1 in captions):
            captions.add(index)
    return captions


def find_lead_ins(blocks: Sequence[Block], captions: set[int]) -> list[tuple[int, ...]]:
    """Return, for each block, the indexes of its subheadings and enclosing paragraphs, in order."""
    lead_ins: list[tuple[int, ...]] = []
    headings: list[int] = []
    parents: list[int] = []
    for index, block in enumerate(blocks):
        if block.kind == "heading" and index not in captions:
            headings = [*headings, index] if headings[-1:] == [index - 1] else [index]
            parents = [parent for parent in parents if blocks[parent].marker]
            lead_ins.append(())
        elif block.kind == "paragraph":
            enclosing = [parent for parent in parents if _encloses(blocks[parent], block)]
            versions = [parent for parent in parents if _is_other_version(blocks[parent], block)]
            parents = sorted({*enclosing, *versions, index})
            lead_ins.append(tuple(sorted(headings + enclosing)))
        else:
            is_after_heading = headings and parents and headings[-1] > parents[-1]
            lead_ins.append(tuple(headings if is_after_heading else sorted(headings + parents)))
    return lead_ins


def _find_passage_starts(
    blocks: Sequence[Block], lead_ins: list[tuple[int, ...]], captions: set[int]
) -> Iterator[int]:
    clause_lengths = [len(block.text) for block in blocks]
    for block, lead_in in zip(blocks, lead_ins, strict=True):
        for parent in lead_in:
            clause_lengths[parent] += len(block.text)

    yield 0
    start, previous, length = 0, blocks[0], len(blocks[0].text)
    for index, block in enumerate(blocks[1:], 1):
        if block.kind == "applicability":
            continue
        lead_in = lead_ins[index]
        if _get_dates(block) != _get_dates(blocks[start]) or previous.kind == "table":
            is_start = True
        elif previous.kind == "heading":
            is_start = False
        elif block.kind == "table" or index in captions:
            is_start = not previous.text.endswith(":")
        elif block.kind == "heading" or DEFINED_TERM_PATTERN.match(block.text):
            is_start = True
        elif lead_in and blocks[lead_in[-1]] is previous:
            is_start = False
        else:
            is_outermost = all(blocks[parent].kind == "heading" for parent in lead_in)
            is_start = (
                not set(lead_ins[start]) <= set(lead_in)
                or length + clause_lengths[index] > MAX_PASSAGE_LENGTH
                or (is_outermost and (bool(block.marker) or length >= MIN_PASSAGE_LENGTH))
            )
        if is_start:
            yield index
            start, length = index, 0
        previous, length = block, length + len(block.text)


def _encloses(parent: Block, block: Block) -> bool:
    """An unnumbered "...:" also encloses the list items of its own depth."""
    if parent.depth != block.depth:
        return parent.depth < block.depth
    is_item = bool(block.marker) or block.text.startswith(OPENING_QUOTES) or block.text[:1].islower()
    return is_item and not parent.marker and parent.text.endswith(":")


def _get_dates(block: Block) -> tuple[date | None, date | None]:
    return block.applicable_from, block.applicable_until


def _is_other_version(first: Block, second: Block) -> bool:
    is_same_position = first.marker == second.marker and first.depth == second.depth
    return is_same_position and _get_dates(first) != _get_dates(second)


def _split_rows(table: Block) -> Sequence[tuple[int, int] | None]:
    """Return the row ranges of a long table, or `[None]` for one that fits in a passage."""
    row_lengths = [sum(map(len, row)) for row in table.rows or []]
    if sum(row_lengths) <= MAX_TABLE_LENGTH:
        return [None]
    starts, length = [0], 0
    for index, row_length in enumerate(row_lengths):
        if length + row_length > MAX_PASSAGE_LENGTH and index > table.header_row_count:
            starts.append(index)
            length = 0
        length += row_length
    return list(zip(starts, [*starts[1:], len(row_lengths)], strict=True))
