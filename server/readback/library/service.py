"""Look-ups of documents, revisions and sections."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, undefer

from readback.errors import InvalidRequestError, NotFoundError
from readback.library.models import Category, Document, Revision, Section


def list_categories(session: Session) -> Sequence[Category]:
    return session.scalars(select(Category).order_by(Category.sort_order, Category.name)).all()


def get_document(session: Session, document_id: uuid.UUID) -> Document:
    document = session.get(Document, document_id)
    if document is None:
        raise NotFoundError(f"Document {document_id} does not exist.")
    return document


def get_revision(session: Session, revision_id: uuid.UUID) -> Revision:
    revision = session.get(Revision, revision_id)
    if revision is None:
        raise NotFoundError(f"Revision {revision_id} does not exist.")
    return revision


def get_section(session: Session, section_id: uuid.UUID) -> Section:
    section = session.get(Section, section_id, options=[undefer(Section.blocks)])
    if section is None:
        raise NotFoundError(f"Section {section_id} does not exist.")
    return section


def list_revisions(session: Session, document: Document) -> Sequence[Revision]:
    """Return the current revision, then the others from the newest to the oldest."""
    return session.scalars(
        select(Revision)
        .where(Revision.document_id == document.id)
        .options(joinedload(Revision.edition), undefer(Revision.book_pages))
        .order_by(
            Revision.id != document.current_revision_id,
            Revision.published_at.desc(),
            Revision.ingested_at.desc(),
        )
    ).all()


def list_sections(session: Session, revision: Revision, *, with_blocks: bool = False) -> Sequence[Section]:
    statement = select(Section).where(Section.revision_id == revision.id).order_by(Section.position)
    return session.scalars(statement.options(undefer(Section.blocks)) if with_blocks else statement).all()


def validate_position(revision: Revision, document_id: uuid.UUID, page: int) -> None:
    if revision.document_id != document_id:
        raise InvalidRequestError(f"Revision {revision.id} does not belong to document {document_id}.")
    if not 1 <= page <= revision.page_count:
        raise InvalidRequestError(f"page must be between 1 and {revision.page_count}, not {page}.")


def find_section_at_page(
    session: Session, revision: Revision, page: int, preferred_id: uuid.UUID | None = None
) -> Section | None:
    """Choose among the sections on `page`.

    That is `preferred_id`, or else the first that starts on the page, or else the one that runs onto it.
    """
    sections = select(Section).where(Section.revision_id == revision.id)
    starting = session.scalars(sections.where(Section.page == page).order_by(Section.position))
    continuing = session.scalars(
        sections.where(Section.page < page).order_by(Section.position.desc()).limit(1)
    )
    candidates = [*starting, *continuing]
    preferred = [section for section in candidates if section.id == preferred_id]
    return next(iter(preferred or candidates), None)
