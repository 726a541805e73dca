"""The libraries that the model is trained on, built straight from the books without a database."""

import uuid
from collections import Counter
from collections.abc import Sequence
from pathlib import Path

from readback.ingestion.parsing import ParsedBook, parse_book
from readback.retrieval.expansion_data import ExpansionQuery
from readback.retrieval.sources import SourceDocument, SourceSection

SMALL_LIBRARY_PARTS = ("Part-ORO", "Part-FCL", "Part-145", "Part-66", "SERA")
SMALL_LIBRARY_RULE_COUNT = 80

Books = dict[str, list[SourceSection]]
"""Keyed by file name without its extension."""


def load_books(directory: Path) -> Books:
    return {path.stem: convert_book(parse_book(path)) for path in sorted(directory.glob("*.pdf"))}


def convert_book(book: ParsedBook) -> list[SourceSection]:
    category_id = uuid.uuid4()
    sections = []
    for part in book.parts:
        document = SourceDocument(uuid.uuid4(), part.code, part.regulation, category_id, uuid.uuid4())
        sections += [
            SourceSection(
                document, uuid.uuid4(), s.ref, s.title, s.kind, s.rule_refs, s.path, s.page, s.blocks
            )
            for s in part.sections
        ]
    return sections


def join_books(books: Books) -> list[SourceSection]:
    return [section for sections in books.values() for section in sections]


def select_small_library(books: Books, queries: Sequence[ExpansionQuery]) -> Books:
    """Return the rules with the most expansion queries, without AMC and GM, like the sample books."""
    query_counts = Counter(
        query.section_ref for query in queries if query.document_code in SMALL_LIBRARY_PARTS
    )
    refs = {ref for ref, _ in query_counts.most_common(SMALL_LIBRARY_RULE_COUNT)}
    return {
        name: [
            s
            for s in sections
            if s.document.code in SMALL_LIBRARY_PARTS and s.kind == "rule" and s.ref in refs
        ]
        for name, sections in books.items()
    }
