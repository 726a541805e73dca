"""The immutable search index. Sections, rules, passages and terms are numbered from 0."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from readback.library.blocks import SectionKind
from readback.retrieval.arrays import BoolArray, FloatArray, IntArray, Postings, RaggedArray
from readback.retrieval.embeddings import Embeddings
from readback.retrieval.lexicon import Lexicon
from readback.retrieval.references import MarkerPath
from readback.retrieval.rule_catalog import Rule
from readback.retrieval.sources import SourceDocument
from readback.retrieval.tokens import PhraseIndex

FORMAT_VERSION = 6
"""Increase it when a class of the index, or the way that text becomes terms or passages, changes."""


class IndexedSection(NamedTuple):
    id: UUID
    document: SourceDocument
    ref: str
    title: str
    kind: SectionKind


@dataclass(frozen=True)
class SectionTable:
    rows: list[IndexedSection]
    passage_offsets: IntArray
    titles: Postings
    title_phrases: PhraseIndex


@dataclass(frozen=True)
class PassageTable:
    documents: IntArray
    sections: IntArray
    rules: IntArray
    block_ranges: IntArray
    row_ranges: IntArray
    """`(0, 0)` unless the passage is one part of a long table."""
    applicability: IntArray
    """Two rows: the first and the last day in force, as ordinals."""
    lead_ins: RaggedArray
    """Entries of (block index, first day, last day)."""
    anchors: RaggedArray
    """Entries of (text offset, block index, page), one wherever a block or a page starts."""
    marker_paths: list[tuple[MarkerPath, ...]]
    facets: IntArray
    traits: FloatArray
    """One column for each of `traits.TRAIT_NAMES`."""
    is_quotable: BoolArray
    """False for a heading or a figure without text."""
    is_binding: BoolArray
    """True for a rule or a CS, false for AMC and GM."""
    is_ended: BoolArray
    """Whether `ended_rules` lists the rule."""
    query_counts: IntArray
    text_offsets: IntArray
    text_bytes: IntArray
    phrases: PhraseIndex
    contents: Postings
    """Terms of the text, its lead-in and its section's title."""
    headings: Postings
    """Terms of the subheading and the defined term."""
    queries: Postings
    """Terms of the expansion queries written for the passage's paragraph."""

    def get_text(self, passage: int) -> str:
        start, end = self.text_offsets[passage : passage + 2]
        return self.text_bytes[start:end].tobytes().decode()

    def check_in_force(self, passages: IntArray, today: date) -> BoolArray:
        first_days, last_days = self.applicability.take(passages, axis=1)
        is_in_force: BoolArray = (first_days <= today.toordinal()) & (last_days >= today.toordinal())
        return is_in_force


@dataclass(frozen=True)
class RuleTable:
    rows: list[Rule]
    by_reference: dict[str, list[int]]
    """Keyed by `references.build_reference_key`."""
    reference_keys: list[str]
    """The keys of `by_reference`, sorted."""
    parts: IntArray
    """Indexes into `Index.part_codes`."""
    passages: RaggedArray
    is_loaded: BoolArray
    facets: IntArray
    query_counts: IntArray
    unqueried_shares: FloatArray
    """The share of the rules in the same Part that have no expansion query."""
    contents: Postings
    queries: Postings


@dataclass(frozen=True)
class QueryTable:
    rules: IntArray
    passages: RaggedArray
    """The passages of each query's paragraph; empty for a query about a whole rule."""
    vectors: Postings
    """Unit-length rows, so that a score is a cosine."""


@dataclass(frozen=True)
class Index:
    lexicon: Lexicon
    documents: list[SourceDocument]
    part_codes: list[str]
    """The codes of `documents`, followed by those of the Parts that only have expansion queries."""
    parts_by_name: dict[str, list[int]]
    """Keyed by what follows "Part-" in upper case, and by the number of the regulation."""
    sections: SectionTable
    passages: PassageTable
    rules: RuleTable
    queries: QueryTable
    unanswerable_vectors: Postings
    embeddings: Embeddings
    term_weights: FloatArray
    term_log_odds: FloatArray
    """Of each term occurring in an expansion query and not in an unanswerable question."""
