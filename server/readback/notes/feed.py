"""A user's changed notes, in commit order.

A cursor names the last delivered version of a note. It is valid while that note's history holds the
version, which a restore to an earlier backup ends for good, however many writes follow.
"""

import base64
import uuid
from datetime import datetime

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.notes.models import Note
from readback.notes.schemas import NoteFeedPage, NoteOut
from readback.notes.service import find_note

FEED_PAGE_SIZE = 500
START_CURSOR = "start"

cursor_adapter = TypeAdapter(tuple[uuid.UUID, AwareDatetime])


def encode_cursor(note: Note) -> str:
    return base64.urlsafe_b64encode(cursor_adapter.dump_json((note.id, note.updated_at))).decode()


def resolve_cursor(session: Session, user_id: uuid.UUID, cursor: str) -> datetime | None:
    """Return the version that `cursor` names, or None if this user's notes have no such version."""
    try:
        note_id, version = cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        return None
    note = find_note(session, user_id, note_id)
    return version if note is not None and version in note.history else None


def read_feed_page(session: Session, user_id: uuid.UUID, cursor: str) -> NoteFeedPage:
    statement = select(Note).where(Note.user_id == user_id).order_by(Note.updated_at)
    last_version = resolve_cursor(session, user_id, cursor)
    if last_version is not None:
        statement = statement.where(Note.updated_at > last_version)
    # `resolve_cursor` loaded a note, which another transaction may have changed since.
    statement = statement.limit(FEED_PAGE_SIZE + 1).execution_options(populate_existing=True)
    notes = session.scalars(statement).all()

    page_notes = notes[:FEED_PAGE_SIZE]
    unchanged_cursor = START_CURSOR if last_version is None else cursor
    return NoteFeedPage(
        notes=[NoteOut.model_validate(note) for note in page_notes],
        cursor=encode_cursor(page_notes[-1]) if page_notes else unchanged_cursor,
        has_more=len(notes) > FEED_PAGE_SIZE,
        is_full_sync=last_version is None and cursor != START_CURSOR,
    )
