"""The library as the index builder reads it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.library.blocks import Block, SectionKind
from readback.library.models import Category, Document, Section

BINDING_KINDS = ("rule", "cs")


@dataclass(frozen=True)
class SourceDocument:
    id: UUID
    code: str
    regulation: str | None
    category_id: UUID
    revision_id: UUID


@dataclass(frozen=True)
class SourceSection:
    document: SourceDocument
    id: UUID
    ref: str
    title: str
    kind: SectionKind
    rule_refs: Sequence[str]
    path: Sequence[str]
    page: int
    blocks: Sequence[Block]


def load_current_sections(session: Session) -> list[SourceSection]:
    """Return the sections of every document's current revision, in the library's order."""
    document_rows = session.execute(
        select(
            Document.id,
            Document.code,
            Document.regulation,
            Document.category_id,
            Document.current_revision_id,
        )
    )
    documents = {row.current_revision_id: SourceDocument(*row) for row in document_rows}
    section_rows = session.execute(
        select(
            Section.revision_id,
            Section.id,
            Section.ref,
            Section.title,
            Section.kind,
            Section.rule_refs,
            Section.path,
            Section.page,
            Section.blocks,
        )
        .join(Document, Document.current_revision_id == Section.revision_id)
        .join(Category)
        .order_by(Category.sort_order, Document.sort_order, Document.code, Section.position)
    )
    return [SourceSection(documents[row.revision_id], *row[1:]) for row in section_rows]
