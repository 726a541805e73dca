"""PostgreSQL advisory locks. Each ends with its transaction, so a killed process holds none."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from readback.database import SessionFactory, acquire_named_lock


def acquire_publishing_lock(session: Session) -> None:
    acquire_named_lock(session, "publishing")


@contextmanager
def try_job_lock(session_factory: SessionFactory, name: Literal["sync", "uploads"]) -> Iterator[bool]:
    """Yield whether this caller holds the lock, without waiting for it."""
    with session_factory.begin() as session:
        yield bool(session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))))
