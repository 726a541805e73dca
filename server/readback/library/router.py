import uuid
from http import HTTPStatus

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from readback.accounts.dependencies import CurrentUserDep, get_user_session
from readback.dependencies import SessionDep, SettingsDep
from readback.errors import NotFoundError, UnavailableError, describe_errors
from readback.library import bookmarks, reading, service
from readback.library.files import PDF_MEDIA_TYPE, get_revision_path
from readback.library.schemas import (
    BookmarkOut,
    BookmarkRequest,
    CategoryOut,
    DocumentOut,
    DocumentViewRequest,
    RevisionDetail,
    SectionOut,
    SectionSummary,
)
from readback.library.sections import present_sections, summarize_section

IMMUTABLE_CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(
    tags=["library"], dependencies=[Depends(get_user_session)], responses=describe_errors(NotFoundError)
)


@router.get("/categories")
def list_categories(session: SessionDep) -> list[CategoryOut]:
    return [CategoryOut.model_validate(category) for category in service.list_categories(session)]


@router.get("/documents")
def list_documents(user: CurrentUserDep, session: SessionDep) -> list[DocumentOut]:
    return reading.list_documents(session, user.id)


@router.get("/documents/{document_id}/revisions")
def list_revisions(document_id: uuid.UUID, session: SessionDep) -> list[RevisionDetail]:
    revisions = service.list_revisions(session, service.get_document(session, document_id))
    return [RevisionDetail.model_validate(revision) for revision in revisions]


@router.put("/documents/{document_id}/view", status_code=HTTPStatus.NO_CONTENT)
def record_view(
    document_id: uuid.UUID, body: DocumentViewRequest, user: CurrentUserDep, session: SessionDep
) -> None:
    reading.record_view(session, user.id, document_id, body)


@router.get(
    "/revisions/{revision_id}/file",
    response_class=FileResponse,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}, 206: {"description": "The requested Range"}},
)
def get_revision_file(revision_id: uuid.UUID, session: SessionDep, settings: SettingsDep) -> FileResponse:
    path = get_revision_path(settings.storage_dir, service.get_revision(session, revision_id).id)
    if not path.is_file():
        raise UnavailableError(f"The PDF of revision {revision_id} is missing from STORAGE_DIR.")
    return FileResponse(path, media_type=PDF_MEDIA_TYPE, headers={"Cache-Control": IMMUTABLE_CACHE_CONTROL})


@router.get("/revisions/{revision_id}/sections")
def list_sections(revision_id: uuid.UUID, session: SessionDep) -> list[SectionSummary]:
    sections = service.list_sections(session, service.get_revision(session, revision_id))
    return [summarize_section(section) for section in sections]


@router.get("/revisions/{revision_id}/text")
def get_revision_text(revision_id: uuid.UUID, session: SessionDep) -> list[SectionOut]:
    """Every section with its blocks, for reading offline."""
    revision = service.get_revision(session, revision_id)
    sections = service.list_sections(session, revision, with_blocks=True)
    return present_sections(session, sections, revision.document_id)


@router.get("/sections/{section_id}")
def get_section(section_id: uuid.UUID, session: SessionDep) -> SectionOut:
    section = service.get_section(session, section_id)
    return present_sections(session, [section], section.revision.document_id)[0]


@router.put("/follows/{document_id}", status_code=HTTPStatus.NO_CONTENT)
def follow_document(document_id: uuid.UUID, user: CurrentUserDep, session: SessionDep) -> None:
    reading.follow_document(session, user.id, service.get_document(session, document_id))


@router.delete("/follows/{document_id}", status_code=HTTPStatus.NO_CONTENT)
def unfollow_document(document_id: uuid.UUID, user: CurrentUserDep, session: SessionDep) -> None:
    reading.unfollow_document(session, user.id, document_id)


@router.get("/bookmarks")
def list_bookmarks(user: CurrentUserDep, session: SessionDep) -> list[BookmarkOut]:
    return [BookmarkOut.model_validate(bookmark) for bookmark in bookmarks.list_bookmarks(session, user.id)]


@router.put("/bookmarks", responses=describe_errors(bookmarks.BookmarkLimitError))
def save_bookmark(body: BookmarkRequest, user: CurrentUserDep, session: SessionDep) -> BookmarkOut:
    return BookmarkOut.model_validate(bookmarks.save_bookmark(session, user.id, body))


@router.delete("/bookmarks/{bookmark_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_bookmark(bookmark_id: uuid.UUID, user: CurrentUserDep, session: SessionDep) -> None:
    bookmarks.delete_bookmark(session, user.id, bookmark_id)
