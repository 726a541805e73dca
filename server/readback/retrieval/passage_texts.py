"""The text of a passage as the index stores it."""

import re
from dataclasses import dataclass, field

from readback.library.blocks import CELL_SEPARATOR, Block
from readback.retrieval.index import FIRST_DAY, LAST_DAY
from readback.retrieval.passages import PassageSpan, split_passages
from readback.retrieval.references import split_markers
from readback.retrieval.sources import SourceSection

DEFINED_TERM_PATTERN = re.compile(
    r"(?:The term |An? )?[‘'“\"](.{2,90}?)[’'”\"](?!\w).{0,80}?\b(?:means?|is|are|refers)\b"
)


@dataclass
class PassageText:
    section: SourceSection
    span: PassageSpan
    text: str = ""
    indexed_text: str = ""
    """`text` with spaces for its paragraph markers, so that "(1)" does not match "class 1"."""
    anchors: list[tuple[int, int, int]] = field(default_factory=list)

    @property
    def blocks(self) -> list[Block]:
        return list(self.section.blocks[self.span.block_start : self.span.block_end])

    @property
    def lead_in_blocks(self) -> list[Block]:
        return [self.section.blocks[index] for index in self.span.lead_in_blocks]

    def append_text(self, marker: str, text: str, block_index: int, page: int) -> int:
        """Append one paragraph or table row, and return the offset at which `text` starts."""
        prefix = ("\n" if self.text else "") + (f"{marker} " if marker else "")
        self.anchors.append((len(self.text), block_index, page))
        self.text += prefix + text
        self.indexed_text += " " * len(prefix) + text
        return len(self.text) - len(text)


def build_passage_texts(section: SourceSection) -> list[PassageText]:
    return [_build_passage_text(section, span) for span in split_passages(section.blocks)]


def get_lead_in_text(passage: PassageText) -> str:
    """Return the text that the passage depends on: its lead-in, and a long table's caption and header."""
    texts = [block.text for block in passage.lead_in_blocks]
    if passage.span.row_range and passage.span.row_range[0] > 0:
        for block in passage.blocks:
            texts += [
                block.text,
                *(cell for row in (block.rows or [])[: block.header_row_count] for cell in row),
            ]
    return "\n".join(texts)


def get_subheading(passage: PassageText) -> str:
    return "\n".join(
        block.text for block in passage.lead_in_blocks + passage.blocks if block.kind == "heading"
    )


def find_defined_term(passage: PassageText) -> str:
    """Return the term that the passage defines, or an empty string."""
    matches = (DEFINED_TERM_PATTERN.match(block.text) for block in passage.blocks)
    return next((match[1] for match in matches if match), "")


def list_marker_paths(passage: PassageText) -> tuple[tuple[str, ...], ...]:
    """Return the marker path, such as `("b", "2")`, of each numbered paragraph in the passage."""
    paths = []
    markers: dict[int, tuple[str, ...]] = {}
    for position, block in enumerate(passage.lead_in_blocks + passage.blocks):
        if block.marker:
            markers = {depth: marker for depth, marker in markers.items() if depth < block.depth}
            markers[block.depth] = split_markers(block.marker)
        if block.kind != "heading" and position >= len(passage.span.lead_in_blocks):
            paths.append(sum(markers.values(), ()))
    return tuple(dict.fromkeys(filter(None, paths)))


def get_applicability(block: Block) -> tuple[int, int]:
    """Return the first and the last day in force, as ordinals."""
    return (
        block.applicable_from.toordinal() if block.applicable_from else FIRST_DAY,
        block.applicable_until.toordinal() if block.applicable_until else LAST_DAY,
    )


def _build_passage_text(section: SourceSection, span: PassageSpan) -> PassageText:
    passage = PassageText(section, span)
    first_row, end_row = span.row_range or (0, None)
    for block_index, block in enumerate(passage.blocks, span.block_start):
        if block.rows is not None:
            for row_index, row in enumerate(block.rows[first_row:end_row], first_row):
                row_text = CELL_SEPARATOR.join(filter(None, row))
                passage.append_text("", row_text, block_index, block.find_page(row_index))
        elif block.kind != "applicability" and block.text and first_row == 0:
            start = passage.append_text(block.marker, block.text, block_index, block.page)
            passage.anchors += [
                (start + offset, block_index, block.find_page(offset)) for offset in block.page_breaks
            ]
    if not passage.anchors:
        passage.anchors.append((0, span.block_start, section.page))
    return passage
