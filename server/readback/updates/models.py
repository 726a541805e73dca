import uuid
from datetime import date, datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from readback.accounts.models import UserSession
from readback.database import Base, CreationTime, ModelList, UuidPrimaryKey
from readback.library.models import Revision, Section
from readback.updates.diff import DiffSegment

ChangeType = Literal["added", "changed", "removed"]


class Comparison(Base):
    """A revision compared with the one before it. Replaced when an edition arrives between the two."""

    __tablename__ = "comparisons"

    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"), primary_key=True)
    previous_revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    added_count: Mapped[int]
    changed_count: Mapped[int]
    removed_count: Mapped[int]

    revision: Mapped[Revision] = relationship(foreign_keys=revision_id)
    previous_revision: Mapped[Revision] = relationship(foreign_keys=previous_revision_id)
    changes: Mapped[list["SectionChange"]] = relationship(passive_deletes="all")

    @property
    def change_count(self) -> int:
        return self.added_count + self.changed_count + self.removed_count


class SectionChange(Base):
    __tablename__ = "section_changes"
    __table_args__ = (UniqueConstraint("comparison_id", "position"),)

    id: Mapped[UuidPrimaryKey]
    comparison_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("comparisons.revision_id", ondelete="CASCADE")
    )
    position: Mapped[int]
    change_type: Mapped[ChangeType] = mapped_column(Text)
    section_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("sections.id"))
    """A removed section belongs to the previous revision."""
    subpart: Mapped[str | None]
    change_page: Mapped[int]
    """The page of the first paragraph or table row that differs."""
    source_act: Mapped[str | None]
    applicable_from: Mapped[date | None]
    applicable_until: Mapped[date | None]
    title_diff: Mapped[list[DiffSegment]] = mapped_column(ModelList(list[DiffSegment]))
    diff: Mapped[list[DiffSegment]] = mapped_column(ModelList(list[DiffSegment]))
    old_text: Mapped[str]
    """The heading, paragraphs and table rows that differ, each in full."""
    new_text: Mapped[str]

    section: Mapped[Section] = relationship()


class Notification(Base):
    """The push outbox: one message to one device, kept until its receipt has been read."""

    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    user_session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"))
    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    due_at: Mapped[datetime] = mapped_column(index=True)
    """When to send the message or, once `ticket_id` is set, to fetch its receipt."""
    failure_count: Mapped[int] = mapped_column(default=0)
    ticket_id: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    sent_token: Mapped[str | None]
    """The token that `ticket_id` refers to; the device may have registered another since."""

    user_session: Mapped[UserSession] = relationship()
