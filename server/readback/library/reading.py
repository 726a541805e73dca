"""A user's relation to documents: follows, last positions and the "Updated" badge."""

import uuid

from sqlalchemy import and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from readback.database import get_current_time
from readback.library import service
from readback.library.models import Category, Document, DocumentView, Follow, Revision
from readback.library.schemas import DocumentOut, DocumentViewOut, DocumentViewRequest, RevisionOut


def present_document(document: Document, follow: Follow | None, view: DocumentView | None) -> DocumentOut:
    last_seen = view or follow
    return DocumentOut(
        id=document.id,
        code=document.code,
        title=document.title,
        category_id=document.category_id,
        page_count=document.current_revision.page_count,
        current_revision=RevisionOut.model_validate(document.current_revision),
        is_followed=follow is not None,
        is_updated=last_seen is not None and last_seen.revision_id != document.current_revision_id,
        last_view=DocumentViewOut.model_validate(view) if view else None,
    )


def list_documents(session: Session, user_id: uuid.UUID) -> list[DocumentOut]:
    rows = session.execute(
        select(Document, Follow, DocumentView)
        .join(Document.category)
        .outerjoin(Follow, and_(Follow.document_id == Document.id, Follow.user_id == user_id))
        .outerjoin(
            DocumentView, and_(DocumentView.document_id == Document.id, DocumentView.user_id == user_id)
        )
        .options(joinedload(Document.current_revision).joinedload(Revision.edition))
        .order_by(Category.sort_order, Category.name, Document.sort_order, Document.code)
    )
    return [present_document(document, follow, view) for document, follow, view in rows]


def follow_document(session: Session, user_id: uuid.UUID, document: Document) -> None:
    session.execute(
        insert(Follow)
        .values(user_id=user_id, document_id=document.id, revision_id=document.current_revision_id)
        .on_conflict_do_nothing()
    )


def unfollow_document(session: Session, user_id: uuid.UUID, document_id: uuid.UUID) -> None:
    session.execute(delete(Follow).where(Follow.user_id == user_id, Follow.document_id == document_id))


def record_view(
    session: Session, user_id: uuid.UUID, document_id: uuid.UUID, view: DocumentViewRequest
) -> None:
    revision = service.get_revision(session, view.revision_id)
    service.validate_position(revision, document_id, view.page)
    section = service.find_section_at_page(session, revision, view.page, view.section_id)
    position = {
        "revision_id": revision.id,
        "page": view.page,
        "section_ref": section.ref if section else None,
        "viewed_at": get_current_time(),
    }
    session.execute(
        insert(DocumentView)
        .values(user_id=user_id, document_id=document_id, **position)
        .on_conflict_do_update(index_elements=["user_id", "document_id"], set_=position)
    )
