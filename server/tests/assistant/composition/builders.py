"""Short notations for a section's blocks and for what retrieval returns."""

import re
import textwrap
from datetime import date

from readback.library.blocks import Block
from readback.retrieval.contracts import RetrievedPassage

TODAY = date(2027, 1, 15)
LINE_PATTERN = re.compile(r"( *)(?:(#) |(\(\w+\)|\d+(?:\.\d+)*\.|—) )?(.*)")
LONG_CONDITION = "subject to the conditions that the competent authority has laid down for that kind of work"


def parse_blocks(text, **fields):
    """One block a line: two spaces indent by one level, and "# " starts a heading."""
    matches = (LINE_PATTERN.fullmatch(line) for line in textwrap.dedent(text).strip("\n").splitlines())
    return [
        Block(
            kind="heading" if match[2] else "paragraph",
            depth=len(match[1]) // 2,
            marker=match[3] or "",
            text=match[4],
            **{"page": 1} | fields,
        )
        for match in matches
    ]


def build_table(rows, **fields):
    return Block(kind="table", rows=rows, **{"page": 1, "header_row_count": 1} | fields)


def build_bracket_line(text, **dates):
    return Block(kind="applicability", text=text, page=1, **dates)


def build_passage(section, block_start=0, block_end=None, **fields):
    defaults = {"lead_in_blocks": (), "row_range": None, "score": 0.9, "share": 0.9, "scopes": frozenset()}
    return RetrievedPassage(
        section_id=section.id,
        rule_key=section.rule_refs[0],
        block_start=block_start,
        block_end=block_end or block_start + 1,
        **defaults | fields,
    )


def list_shown_markers(citation):
    return [block.marker for block in citation.blocks if not block.is_collapsed]


def list_shown_indexes(citation):
    return [block.index for block in citation.blocks if not block.is_collapsed]


def list_collapsed_indexes(citation):
    return [block.index for block in citation.blocks if block.is_collapsed]


def list_highlights(citation):
    return [block.text[span.start : span.end] for block in citation.blocks for span in block.highlights]


def list_refs(answer):
    return [citation.section.ref for citation in answer.citations]
