"""Dates the blocks that EASA's "[applicable from ...]" and "[applicable until ...]" lines refer to."""

import re
from collections.abc import Iterator, Sequence
from datetime import date

from rapidfuzz import fuzz

from readback.ingestion.parsing.edition import MONTH_PATTERN, parse_month
from readback.ingestion.parsing.references import parse_heading
from readback.library.blocks import Block

BRACKET_START = re.compile(r"\[[^\[\]]{0,120}?\bapplicable\b", re.IGNORECASE)
OPEN_BRACKET = re.compile(rf"{BRACKET_START.pattern}[^\]]*$", re.IGNORECASE)
DATED_BRACKET = re.compile(
    rf"{BRACKET_START.pattern} (?:as )?(?P<bound>from|until) "
    rf"(?P<day>\d{{1,2}}) {MONTH_PATTERN} (?P<year>\d{{4}})[^\[\]]*\]?[.;]?$",
    re.IGNORECASE,
)
# Older books date a whole rule in its source line: "(deleted with ..., last day of application 7.9.2021)".
SOURCE_ACT_DATE = re.compile(
    r"(?P<bound>applicable from|applicable until|last day of application) (?P<date>\d{1,2}\.\d{1,2}\.\d{4})"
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
    bracket_indexes = [index for index, block in enumerate(blocks) if block.kind == "applicability"]
    for start, index, end in _find_bracket_ranges(bracket_indexes, len(blocks)):
        bound, day = _parse_bracket(blocks[index].text)
        if bound == "from":
            count = _count_future_blocks(blocks[start:index], purple_flags[start:index])
        elif any(purple_flags[index + 1 : end][:2]):
            count = _count_replaced_blocks(blocks[start:index], blocks[index + 1 : end])
        else:
            continue
        for block in blocks[index - count : index + 1] if count else []:
            if bound == "from":
                block.applicable_from = day
            else:
                block.applicable_until = day


def expire_replaced_section(blocks: Sequence[Block], next_blocks: Sequence[Block]) -> None:
    """Expire a section that ends in an "until" bracket, if the next one is its future version."""
    if not (blocks and next_blocks and blocks[-1].kind == "applicability" and next_blocks[0].applicable_from):
        return
    bound, day = _parse_bracket(blocks[-1].text)
    if bound == "until":
        for block in blocks:
            block.applicable_until = block.applicable_until or day


def _find_bracket_ranges(bracket_indexes: list[int], block_count: int) -> Iterator[tuple[int, int, int]]:
    """Yield each bracket's index, between the start of the blocks before it and the end of those after it."""
    bounds = [-1, *bracket_indexes, block_count]
    return zip((bound + 1 for bound in bounds), bracket_indexes, bounds[2:], strict=False)


def apply_source_act_dates(block: Block, source_act: str | None) -> None:
    for match in SOURCE_ACT_DATE.finditer(source_act or ""):
        day, month, year = map(int, match["date"].split("."))
        if match["bound"] == "applicable from":
            block.applicable_from = _create_date(year, month, day)
        else:
            block.applicable_until = _create_date(year, month, day)


def _create_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def _parse_bracket(text: str) -> tuple[str, date | None]:
    match = DATED_BRACKET.search(text)
    assert match, "An applicability block holds a dated bracket"
    return match["bound"].lower(), _create_date(
        int(match["year"]), parse_month(match["month"]), int(match["day"])
    )


def _count_future_blocks(blocks: Sequence[Block], purple_flags: Sequence[bool]) -> int:
    """Count the purple blocks at the end. Tables, figures and captions among them often stay black."""
    count = 0
    for index in reversed(range(len(blocks))):
        if purple_flags[index] or (count and index == 0 and _is_reprinted_heading(blocks[0])):
            count = len(blocks) - index
        elif blocks[index].kind == "paragraph":
            break
    return count


def _is_reprinted_heading(block: Block) -> bool:
    heading = parse_heading(block.text)
    return (
        not block.marker
        and bool(heading.ref)
        and heading.title[:1].isupper()
        and not block.text.endswith(".")
    )


def _count_replaced_blocks(blocks: Sequence[Block], replacements: Sequence[Block]) -> int:
    """Count the blocks at the end of `blocks` that `replacements` replace."""
    first = replacements[0]
    if _is_reprinted_heading(first):
        return len(blocks)
    if any(character.isalnum() for character in first.marker):
        for count, block in enumerate(reversed(blocks), start=1):
            if (block.marker, block.depth) == (first.marker, first.depth):
                return count
            if block.depth < first.depth:
                break
        return 0
    # Without a numbered marker, only the wording identifies the counterpart: one block, or the whole text.
    candidates = [
        (_compute_similarity([block], [first]), count)
        for count, block in enumerate(reversed(blocks), start=1)
    ]
    similarity, count = max([(_compute_similarity(blocks, replacements), len(blocks)), *candidates])
    return count if similarity >= MIN_REPLACEMENT_SIMILARITY else 0


def _compute_similarity(blocks: Sequence[Block], other_blocks: Sequence[Block]) -> float:
    texts = (" ".join(block.format_plain_text() for block in side) for side in (blocks, other_blocks))
    return fuzz.ratio(*texts)
