import uuid
from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from readback.errors import ApiError
from readback.library import service
from readback.library.models import Bookmark
from readback.library.schemas import BookmarkRequest

MAX_BOOKMARK_COUNT = 1000


class BookmarkLimitError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "bookmark_limit"


def list_bookmarks(session: Session, user_id: uuid.UUID) -> Sequence[Bookmark]:
    return session.scalars(
        select(Bookmark).where(Bookmark.user_id == user_id).order_by(Bookmark.created_at.desc())
    ).all()


def save_bookmark(session: Session, user_id: uuid.UUID, request: BookmarkRequest) -> Bookmark:
    """Return the user's bookmark on the requested page, created if there is none. Needs the user's lock."""
    document = service.get_document(session, request.document_id)
    revision = service.get_revision(session, request.revision_id or document.current_revision_id)
    service.validate_position(revision, document.id, request.page)
    identity = {"user_id": user_id, "revision_id": revision.id, "page": request.page}
    if existing := session.scalar(select(Bookmark).filter_by(**identity)):
        return existing
    bookmark_count = session.execute(select(func.count()).where(Bookmark.user_id == user_id)).scalar_one()
    if bookmark_count >= MAX_BOOKMARK_COUNT:
        raise BookmarkLimitError(f"An account holds up to {MAX_BOOKMARK_COUNT:,} bookmarks.")
    section = service.find_section_at_page(session, revision, request.page, request.section_id)
    bookmark = Bookmark(**identity, document_id=document.id, section=section)
    session.add(bookmark)
    session.flush()
    return bookmark


def delete_bookmark(session: Session, user_id: uuid.UUID, bookmark_id: uuid.UUID) -> None:
    session.execute(delete(Bookmark).where(Bookmark.user_id == user_id, Bookmark.id == bookmark_id))
