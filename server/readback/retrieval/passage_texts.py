"""The text of a passage as the index stores it, and what the passage's blocks say about it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from readback.library.blocks import CELL_SEPARATOR, Block
from readback.retrieval.passages import DEFINED_TERM_PATTERN, PassageSpan, split_passages
from readback.retrieval.references import MarkerPath, split_markers
from readback.retrieval.sources import SourceSection

MAX_INLINE_HEADING_LENGTH = 100
UNLIMITED_APPLICABILITY = (date.min.toordinal(), date.max.toordinal())

Anchor = tuple[int, int, int]
"""A text offset, with the block index and the page that hold the text from there on."""


@dataclass(frozen=True, slots=True)
class PassageText:
    section: SourceSection
    span: PassageSpan
    blocks: Sequence[Block]
    text: str
    indexed_text: str
    """`text` with spaces for its paragraph markers, so that "(1)" does not match "class 1"."""
    anchors: list[Anchor]
    lead_in_text: str
    subheading: str
    defined_term: str
    marker_paths: tuple[MarkerPath, ...]
    applicability: tuple[int, int]


def build_passage_texts(section: SourceSection) -> list[PassageText]:
    return [_build_passage_text(section, span) for span in split_passages(section.blocks)]


def get_applicability(block: Block) -> tuple[int, int]:
    """Return the first and the last day in force, as ordinals."""
    return (block.applicable_from or date.min).toordinal(), (block.applicable_until or date.max).toordinal()


def _build_passage_text(section: SourceSection, span: PassageSpan) -> PassageText:
    blocks = section.blocks[span.block_start : span.block_end]
    lead_ins = [section.blocks[index] for index in span.lead_in_blocks]
    text, indexed_text, anchors = _join_blocks(blocks, span)
    definitions = (DEFINED_TERM_PATTERN.match(block.text) for block in blocks)
    return PassageText(
        section=section,
        span=span,
        blocks=blocks,
        text=text,
        indexed_text=indexed_text,
        anchors=anchors or [(0, span.block_start, blocks[0].page if blocks else section.page)],
        lead_in_text=_join_lead_ins(lead_ins, blocks, span),
        subheading=_join_subheadings(lead_ins, blocks),
        defined_term=next((match[1] for match in definitions if match), ""),
        marker_paths=_list_marker_paths(lead_ins, blocks),
        applicability=get_applicability(blocks[0]) if blocks else UNLIMITED_APPLICABILITY,
    )


def _join_blocks(blocks: Sequence[Block], span: PassageSpan) -> tuple[str, str, list[Anchor]]:
    """Return the text with one line for each paragraph and table row, its indexed form and its anchors."""
    text = indexed_text = ""
    anchors: list[Anchor] = []
    first_row, end_row = span.row_range or (0, None)
    for block_index, block in enumerate(blocks, span.block_start):
        if block.rows is not None:
            for row_index, row in enumerate(block.rows[first_row:end_row], first_row):
                anchors.append((len(text), block_index, block.find_page(row_index)))
                line = CELL_SEPARATOR.join(filter(None, row)) + "\n"
                text += line
                indexed_text += line
        elif block.kind != "applicability" and block.text and first_row == 0:
            marker = f"{block.marker} " if block.marker else ""
            anchors.append((len(text), block_index, block.page))
            for offset in block.page_breaks:
                anchors.append((len(text) + len(marker) + offset, block_index, block.find_page(offset)))
            text += f"{marker}{block.text}\n"
            indexed_text += f"{' ' * len(marker)}{block.text}\n"
    return text[:-1], indexed_text[:-1], anchors


def _join_lead_ins(lead_ins: Sequence[Block], blocks: Sequence[Block], span: PassageSpan) -> str:
    """A later part of a long table also depends on the table's caption and header rows."""
    texts = [block.text for block in lead_ins]
    if span.row_range and span.row_range[0] > 0:
        for block in blocks:
            header_rows = (block.rows or [])[: block.header_row_count]
            texts += [block.text, *map(CELL_SEPARATOR.join, header_rows)]
    return "\n".join(texts)


def _join_subheadings(lead_ins: Sequence[Block], blocks: Sequence[Block]) -> str:
    """Return the headings and captions, and paragraph titles such as "(b) Basic maximum daily FDP"."""
    headings = [block.text for block in (*lead_ins, *blocks) if block.kind == "heading"]
    parents = [*lead_ins, *blocks[:-1][:1]]
    titles = [
        block.text
        for block in parents
        if block.marker
        and len(block.text) <= MAX_INLINE_HEADING_LENGTH
        and not block.text.endswith((":", ";"))
    ]
    return "\n".join(headings + titles)


def _list_marker_paths(lead_ins: Sequence[Block], blocks: Sequence[Block]) -> tuple[MarkerPath, ...]:
    """Return the full marker path of each paragraph in `blocks`."""
    paths: dict[MarkerPath, None] = {}
    stack: list[tuple[int, MarkerPath]] = [(-1, ())]
    for position, block in enumerate((*lead_ins, *blocks)):
        if block.marker:
            while stack[-1][0] >= block.depth:
                stack.pop()
            stack.append((block.depth, stack[-1][1] + split_markers(block.marker)))
        if position >= len(lead_ins) and len(stack) > 1:
            paths[stack[-1][1]] = None
    return tuple(paths)
