"""Turns ranked passages into search hits, each with a highlighted snippet and the page that it stands on."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from operator import itemgetter

import numpy as np

from readback.retrieval.analysis import ROUNDING_TOLERANCE, TermQuery
from readback.retrieval.arrays import FloatArray, IntArray, expand_ranges
from readback.retrieval.index import Index
from readback.retrieval.schemas import SearchHit

SNIPPET_LENGTH = 200
LEADING_CONTEXT_LENGTH = 50
ELLIPSIS = "…"
# The snippet opens near the first token of the highest priority. A term's priority is below 1.
PHRASE_PRIORITY = 2
SYNONYM_PRIORITY_FACTOR = 0.1

Range = tuple[int, int]


@dataclass(frozen=True)
class PhraseOccurrences:
    passages: IntArray
    starts: IntArray
    """Position of each occurrence's first token among all tokens."""
    length: int


def build_hits(
    index: Index, passages: IntArray, query: TermQuery, phrases: list[PhraseOccurrences], today: date
) -> list[SearchHit]:
    tokens = index.passages.phrases.tokens
    positions, owners = expand_ranges(tokens.terms.offsets[passages], tokens.terms.offsets[passages + 1])
    priorities = _prioritize_terms(index, query, tokens.terms.values[positions], owners, len(passages))
    for phrase in phrases:
        _prioritize_phrase(index, phrase, passages, positions, priorities)
    matches = np.flatnonzero(priorities)
    starts, ends = tokens.starts[positions[matches]].tolist(), tokens.ends[positions[matches]].tolist()
    ranges, match_priorities = list(zip(starts, ends, strict=True)), priorities[matches].tolist()
    bounds = pairwise(np.searchsorted(owners[matches], np.arange(len(passages) + 1)).tolist())
    return [
        _build_hit(index, passage, ranges[start:end], match_priorities[start:end], today)
        for passage, (start, end) in zip(passages.tolist(), bounds, strict=True)
    ]


def _prioritize_terms(
    index: Index, query: TermQuery, terms: IntArray, owners: IntArray, hit_count: int
) -> FloatArray:
    """Return each token's priority, 0 for no match. A synonym counts only where the typed word is absent."""
    # Column 0 stands for every term that is not in the query.
    term_columns = np.zeros(len(index.term_weights), np.intp)
    term_columns[query.terms] = np.arange(1, len(query.terms) + 1)
    columns = term_columns[terms]
    is_present = np.zeros((hit_count, len(query.terms) + 1), bool)
    is_present[owners, columns] = True
    concepts = slice(1, query.concept_count + 1)
    has_synonym = is_present[:, 1:] @ query.synonym_shares.T > 1 - ROUNDING_TOLERANCE
    priorities = np.zeros(is_present.shape)
    is_needed = (has_synonym & ~is_present[:, concepts]) @ query.synonym_shares > 0
    priorities[:, 1:] = SYNONYM_PRIORITY_FACTOR * query.weights * is_needed
    priorities[:, concepts] = query.concept_weights
    return priorities[owners, columns]


def _prioritize_phrase(
    index: Index, phrase: PhraseOccurrences, passages: IntArray, positions: IntArray, priorities: FloatArray
) -> None:
    is_hit = np.zeros(len(index.passages.sections), bool)
    is_hit[passages] = True
    first_tokens = np.flatnonzero(np.isin(positions, phrase.starts[is_hit[phrase.passages]]))
    priorities[first_tokens[:, None] + np.arange(phrase.length)] = PHRASE_PRIORITY


def _build_hit(
    index: Index, passage: int, ranges: list[Range], priorities: list[float], today: date
) -> SearchHit:
    table = index.passages
    text = table.get_text(passage).replace("\n", " ")
    focus = ranges[priorities.index(max(priorities))][0] if ranges else 0
    anchors = table.anchors[passage].tolist()
    _, block_index, page = anchors[bisect_right(anchors, focus, key=itemgetter(0)) - 1]
    page_offsets = [offset for offset, _, anchor_page in anchors if anchor_page == page]
    next_page_offset = next((offset for offset, _, anchor_page in anchors if anchor_page > page), len(text))
    start, end = _choose_window(text, focus, page_offsets[0], next_page_offset)
    prefix = ELLIPSIS if start else ""
    shift = len(prefix) - start
    section = index.sections.rows[table.sections[passage]]
    first_day = table.applicability.item(0, passage)
    return SearchHit.model_validate(
        {
            "document_id": section.document.id,
            "document_code": section.document.code,
            "revision_id": section.document.revision_id,
            "section_id": section.id,
            "section_ref": section.ref,
            "section_title": section.title,
            "section_kind": section.kind,
            "block_index": block_index,
            "page": page,
            "snippet": prefix + text[start:end].rstrip() + (ELLIPSIS if end < len(text) else ""),
            "highlights": [
                {"start": a + shift, "end": b + shift} for a, b in _merge_ranges(ranges, start, end)
            ],
            "applicable_from": date.fromordinal(first_day) if first_day > today.toordinal() else None,
        }
    )


def _choose_window(text: str, focus: int, page_start: int, page_end: int) -> Range:
    """Return a range of whole words around `focus` that does not leave its page."""
    start = max(page_start, text.rfind(" ", 0, max(0, focus - LEADING_CONTEXT_LENGTH)) + 1)
    word_end = text.find(" ", max(start + SNIPPET_LENGTH, focus), page_end)
    return start, page_end if word_end == -1 else word_end


def _merge_ranges(ranges: list[Range], window_start: int, window_end: int) -> list[Range]:
    """Return the ranges inside the window, joined where only one character separates them."""
    merged: list[Range] = []
    for start, end in ranges:
        if start < window_start or end > window_end:
            continue
        if merged and start - merged[-1][1] <= 1:
            start = merged.pop()[0]
        merged.append((start, end))
    return merged
