from datetime import datetime
from typing import Literal

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from readback.database import Base, CreationTime, UuidPrimaryKey

RunSource = Literal["command", "upload", "sync"]
RunStatus = Literal["queued", "running", "published", "unchanged", "failed"]


class IngestionRun(Base):
    """One attempt to ingest one book, or one failure to read the publication history."""

    __tablename__ = "ingestion_runs"

    id: Mapped[UuidPrimaryKey]
    source: Mapped[RunSource] = mapped_column(Text)
    name: Mapped[str]
    status: Mapped[RunStatus] = mapped_column(Text, default="queued")
    start_count: Mapped[int] = mapped_column(default=0)
    error: Mapped[str | None]
    created_at: Mapped[CreationTime]
    finished_at: Mapped[datetime | None]


class LibraryCheck(Base):
    """One sync of all books. `finished_at` is set once every listed book has been attempted."""

    __tablename__ = "library_checks"

    id: Mapped[UuidPrimaryKey]
    started_at: Mapped[CreationTime]
    finished_at: Mapped[datetime | None]
    failed_book_count: Mapped[int] = mapped_column(default=0)
