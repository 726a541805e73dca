"""Change notices. PostgreSQL delivers them at commit to every API process; they carry no data."""

import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

NOTES_CHANNEL = "notes"
LIBRARY_CHANNEL = "library"
SESSIONS_CHANNEL = "sessions"


def notify_notes_changed(session: Session, user_id: uuid.UUID) -> None:
    session.execute(select(func.pg_notify(NOTES_CHANNEL, str(user_id))))


def notify_library_changed(session: Session) -> None:
    session.execute(select(func.pg_notify(LIBRARY_CHANNEL, "")))


def notify_session_ended(session: Session, user_id: uuid.UUID) -> None:
    session.execute(select(func.pg_notify(SESSIONS_CHANNEL, str(user_id))))
