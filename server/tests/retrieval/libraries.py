"""Builds small indexes in memory, and asks them."""

import uuid
from datetime import date

from readback.library.blocks import Block
from readback.retrieval.contracts import Question
from readback.retrieval.engine import retrieve_passages
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.index_builder import build_index
from readback.retrieval.search import SearchFilter, search_sections
from readback.retrieval.sources import SourceDocument, SourceSection
from tests.books import build_parsed_section

TODAY = date(2026, 6, 1)
YESTERDAY = date(2026, 5, 31)
TOMORROW = date(2026, 6, 2)


def build_paragraph(marker, text, depth=0, page=1, **fields):
    return Block(marker=marker, text=text, depth=depth, page=page, **fields)


def build_source_section(ref, *content, code="Part-ORO", **fields):
    """Each item of `content` is a Block or the text of a paragraph. Equal codes give equal documents."""
    document_id = uuid.uuid5(uuid.NAMESPACE_OID, code)
    document = SourceDocument(document_id, code, None, document_id, document_id)
    parsed = build_parsed_section(ref, *content, **fields)
    return SourceSection(
        document,
        uuid.uuid4(),
        ref,
        parsed.title,
        parsed.kind,
        parsed.rule_refs,
        parsed.path,
        parsed.page,
        parsed.blocks,
    )


def build_small_index(*sections, queries=(), synonyms=()):
    """Build an index without the shipped search data."""
    return build_index(sections, ExpansionData(list(queries), list(synonyms), []))


def search_index(index, text, limit=20, offset=0, **filter_fields):
    return search_sections(index, text, SearchFilter(TODAY, **filter_fields), limit, offset)


def search_refs(index, text, **options):
    return [hit.section_ref for hit in search_index(index, text, **options)]


def ask_question(index, text, previous_texts=(), scopes=()):
    return retrieve_passages(index, Question(text, previous_texts, scopes, TODAY))


def list_refs(index, retrieval):
    refs = {section.id: section.ref for section in index.sections.rows}
    return [refs[passage.section_id] for passage in retrieval.passages]


def get_first_ref(index, text, **options):
    return next(iter(list_refs(index, ask_question(index, text, **options))), None)
