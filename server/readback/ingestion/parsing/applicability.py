"""Dates the blocks that EASA's "[applicable from ...]" and "[applicable until ...]" lines refer to."""

import re
from collections.abc import Sequence
from datetime import date

from rapidfuzz import fuzz

from readback.ingestion.parsing.edition import MONTH_PATTERN, parse_month
from readback.library.blocks import Block

BRACKET_START = re.compile(r"\[[^\[\]]{0,60}?\bapplicable\b", re.IGNORECASE)
OPEN_BRACKET = re.compile(rf"{BRACKET_START.pattern}[^\]]*$", re.IGNORECASE)
DATED_BRACKET = re.compile(
    rf"{BRACKET_START.pattern} (?:as )?(?P<bound>from|until) (?P<day>\d{{1,2}}) {MONTH_PATTERN} (?P<year>\d{{4}})"
    r"[^\[\]]*\]?[.;]?$",
    re.IGNORECASE,
)
MIN_REPLACEMENT_SIMILARITY = 70


def has_open_bracket(text: str) -> bool:
    return OPEN_BRACKET.search(text) is not None


def find_bracket(text: str) -> int | None:
    """Return the offset of the dated bracket that ends `text`."""
    match = DATED_BRACKET.search(text)
    return match.start() if match else None


def apply_dates(blocks: Sequence[Block], purple_flags: Sequence[bool]) -> None:
    """Set the dates of `blocks`. Text stays undated, and so in force, where a bracket's reach is unclear."""
    start = 0
    for index, block in enumerate(blocks):
        if block.kind != "applicability":
            continue
        bound, day = _parse_bracket(block.text)
        if bound == "from":
            first = _find_purple_start(purple_flags, start, index)
            for dated_block in blocks[first : index + 1] if first < index else []:
                dated_block.applicable_from = day
        elif index + 1 < len(blocks) and purple_flags[index + 1]:
            first = _find_replaced_start(blocks, start, index)
            for dated_block in blocks[first : index + 1] if first < index else []:
                dated_block.applicable_until = day
        start = index + 1


def _parse_bracket(text: str) -> tuple[str, date | None]:
    match = DATED_BRACKET.search(text)
    if not match:
        return "", None
    try:
        return match["bound"].lower(), date(
            int(match["year"]), parse_month(match["month"]), int(match["day"])
        )
    except ValueError:
        return "", None


def _find_purple_start(purple_flags: Sequence[bool], start: int, end: int) -> int:
    first = end
    while first > start and purple_flags[first - 1]:
        first -= 1
    return first


def _find_replaced_start(blocks: Sequence[Block], start: int, bracket_index: int) -> int:
    """Return the index of the block that the text after the bracket replaces, or `bracket_index`."""
    replacement = blocks[bracket_index + 1]
    candidates = range(bracket_index - 1, start - 1, -1)
    if replacement.marker[1:]:
        for index in candidates:
            if (blocks[index].marker, blocks[index].depth) == (replacement.marker, replacement.depth):
                return index
            if blocks[index].depth < replacement.depth:
                break
        return bracket_index
    # Without a numbered marker, only the wording identifies the counterpart.
    text = replacement.format_plain_text()
    similarities = {
        index: fuzz.ratio(blocks[index].format_plain_text(), text)
        for index in candidates
        if blocks[index].kind == replacement.kind
    }
    best_index = max(similarities, key=similarities.__getitem__, default=bracket_index)
    return best_index if similarities.get(best_index, 0) >= MIN_REPLACEMENT_SIMILARITY else bracket_index
