import uuid
from datetime import datetime

from sqlalchemy import ARRAY, DateTime, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from readback.database import Base
from readback.library.models import Revision, Section


class Note(Base):
    """A private note. The client makes `id`, so it is unique per user only."""

    __tablename__ = "notes"
    __table_args__ = (
        UniqueConstraint("user_id", "updated_at"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL AND text <> ''")),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"))
    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    section_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("sections.id"))
    page: Mapped[int]
    text: Mapped[str]
    """Empty once the note is purged."""
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    """Identifies this version. Strictly increases over all of one user's writes."""
    history: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    """`updated_at` of the latest versions, this one last. A database restore shows as a missing entry."""
    deleted_at: Mapped[datetime | None]

    revision: Mapped[Revision] = relationship(lazy="joined", innerjoin=True)
    section: Mapped[Section | None] = relationship(lazy="joined")
