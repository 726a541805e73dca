"""Cuts the snippet of a search hit out of its passage."""

from datetime import date

import numpy as np

from readback.retrieval.arrays import IntArray
from readback.retrieval.index import Index
from readback.retrieval.schemas import SearchHit
from readback.schemas import TextRange

SNIPPET_LENGTH = 220
LEADING_CONTEXT_LENGTH = 50
ELLIPSIS = "…"


def build_hits(index: Index, passages: IntArray, terms: IntArray, phrases, today: date) -> list[SearchHit]:
    return [_build_hit(index, passage, terms, today) for passage in passages.tolist()]


def _build_hit(index: Index, passage: int, terms: IntArray, today: date) -> SearchHit:
    table = index.passages
    tokens = table.phrases.tokens
    text = table.get_text(passage).replace("\n", " ")
    positions = tokens.terms.offsets[passage] + np.flatnonzero(np.isin(tokens.terms[passage], terms))
    ranges = list(zip(tokens.starts[positions].tolist(), tokens.ends[positions].tolist(), strict=True))
    focus = ranges[0][0] if ranges else 0
    start = text.rfind(" ", 0, max(0, focus - LEADING_CONTEXT_LENGTH)) + 1
    end = min(len(text), start + SNIPPET_LENGTH)
    _, block_index, page = [anchor for anchor in table.anchors[passage].tolist() if anchor[0] <= focus][-1]
    section = index.sections.rows[table.sections[passage]]
    first_day = int(table.applicability[0, passage])
    return SearchHit(
        document_id=section.document.id,
        document_code=section.document.code,
        revision_id=section.document.revision_id,
        section_id=section.id,
        section_ref=section.ref,
        section_title=section.title,
        section_kind=section.kind,
        block_index=block_index,
        page=page,
        snippet=text[start:end],
        highlights=[TextRange(start=a - start, end=b - start) for a, b in ranges if b <= end],
        applicable_from=date.fromordinal(first_day) if first_day > today.toordinal() else None,
    )
