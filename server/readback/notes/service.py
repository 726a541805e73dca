"""Writes to notes. Each is idempotent, and runs under its user's lock."""

import uuid
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from readback.accounts.service import lock_user
from readback.database import get_current_time
from readback.errors import ApiError, InvalidRequestError, NotFoundError
from readback.library.models import Revision
from readback.library.service import find_section_at_page, validate_position
from readback.live import notify_notes_changed
from readback.notes.models import Note
from readback.notes.schemas import NoteConflictBody, NoteCreate, NoteUpdate

MAX_NOTES_PER_USER = 10_000
MAX_HISTORY_LENGTH = 200
DELETED_NOTE_RETENTION = timedelta(days=30)
# A version must survive a round trip through a JavaScript Date, which holds no microseconds.
VERSION_RESOLUTION = timedelta(milliseconds=1)


class NoteConflictError(ApiError):
    """Takes `note`, the server's version."""

    status_code = HTTPStatus.CONFLICT
    code = "note_conflict"
    body_model = NoteConflictBody


class NoteNotFoundError(NotFoundError):
    code = "note_not_found"


class NoteLimitError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "note_limit"


def find_note(session: Session, user_id: uuid.UUID, note_id: uuid.UUID) -> Note | None:
    return session.get(Note, {"user_id": user_id, "id": note_id})


def get_note(session: Session, user_id: uuid.UUID, note_id: uuid.UUID) -> Note:
    note = find_note(session, user_id, note_id)
    if note is None:
        raise NoteNotFoundError(f"Note {note_id} does not exist.")
    return note


def has_content(note: Note, text: str, page: int) -> bool:
    return note.deleted_at is None and (note.text, note.page) == (text, page)


def validate_base(note: Note, base: datetime) -> None:
    if note.deleted_at is not None:
        raise NoteConflictError(f"Note {note.id} was deleted.", note=note)
    if note.updated_at != base:
        raise NoteConflictError(f"Note {note.id} has changed since the version in updatedAt.", note=note)


def validate_note_count(session: Session, user_id: uuid.UUID) -> None:
    note_count = session.execute(
        select(func.count()).where(Note.user_id == user_id, Note.deleted_at.is_(None))
    ).scalar_one()
    if note_count >= MAX_NOTES_PER_USER:
        raise NoteLimitError(f"An account holds up to {MAX_NOTES_PER_USER:,} notes. Delete some to add more.")


def allocate_version(session: Session, user_id: uuid.UUID) -> datetime:
    """Return a time later than all of the user's writes, whatever the clock says. Needs the user's lock."""
    now = get_current_time()
    now -= timedelta(microseconds=now.microsecond) % VERSION_RESOLUTION
    latest = session.scalar(select(func.max(Note.updated_at)).where(Note.user_id == user_id))
    return now if latest is None else max(now, latest + VERSION_RESOLUTION)


def save_version(session: Session, note: Note, version: datetime) -> Note:
    note.updated_at = version
    note.history = [*note.history, version][-MAX_HISTORY_LENGTH:]
    session.add(note)
    session.flush()
    notify_notes_changed(session, note.user_id)
    return note


def create_note(session: Session, user_id: uuid.UUID, body: NoteCreate) -> Note:
    lock_user(session, user_id)
    existing = find_note(session, user_id, body.id)
    if existing is not None:
        is_same_revision = (existing.document_id, existing.revision_id) == (
            body.document_id,
            body.revision_id,
        )
        if is_same_revision and has_content(existing, body.text, body.page):
            return existing
        raise NoteConflictError(f"Note {body.id} exists with other content.", note=existing)

    revision = session.get(Revision, body.revision_id)
    if revision is None:
        raise InvalidRequestError("The revision of this note is not in the library.")
    validate_position(revision, body.document_id, body.page)
    validate_note_count(session, user_id)
    version = allocate_version(session, user_id)
    note = Note(
        user_id=user_id,
        id=body.id,
        document_id=body.document_id,
        revision=revision,
        section=find_section_at_page(session, revision, body.page, body.section_id),
        page=body.page,
        text=body.text,
        created_at=version,
        history=[],
    )
    return save_version(session, note, version)


def update_note(session: Session, user_id: uuid.UUID, note_id: uuid.UUID, body: NoteUpdate) -> Note:
    lock_user(session, user_id)
    note = get_note(session, user_id, note_id)
    text = note.text if body.text is None else body.text
    page = note.page if body.page is None else body.page
    if has_content(note, text, page):
        return note

    validate_base(note, body.updated_at)
    validate_position(note.revision, note.document_id, page)
    version = allocate_version(session, user_id)
    note.section = find_section_at_page(session, note.revision, page, body.section_id or note.section_id)
    note.text = text
    note.page = page
    return save_version(session, note, version)


def delete_note(session: Session, user_id: uuid.UUID, note_id: uuid.UUID, base: datetime | None) -> Note:
    lock_user(session, user_id)
    note = get_note(session, user_id, note_id)
    if note.deleted_at is not None:
        return note

    if base is not None:
        validate_base(note, base)
    note.deleted_at = version = allocate_version(session, user_id)
    return save_version(session, note, version)


def purge_deleted_notes(session: Session, now: datetime) -> int:
    """Erase the content of notes deleted `DELETED_NOTE_RETENTION` before `now`; return their number.

    The row stays, so that a late write cannot revive the note and an offline device still learns of it.
    """
    purged_ids = session.scalars(
        update(Note)
        .where(Note.deleted_at <= now - DELETED_NOTE_RETENTION, Note.text != "")
        .values(text="", section_id=None, page=1)
        .returning(Note.id)
    )
    return len(purged_ids.all())
