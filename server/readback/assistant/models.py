import uuid
from datetime import date

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from readback.assistant.schemas import MessageRole, MessageStatus, QuotedBlock
from readback.database import Base, CreationTime, ModelList, UuidPrimaryKey
from readback.library.models import Section


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str] = mapped_column(default="")
    """The first question; empty until there is one."""
    document_code: Mapped[str | None]
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]


class Message(Base):
    """A question or its answer. Both carry the client's id of the question as `request_id`."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "request_id", "role"),)

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    request_id: Mapped[uuid.UUID]
    role: Mapped[MessageRole] = mapped_column(Text)
    text: Mapped[str] = mapped_column(default="")
    status: Mapped[MessageStatus] = mapped_column(Text)
    """Never `streaming`: an answer is stored whole before its stream starts."""
    is_weak_match: Mapped[bool] = mapped_column(default=False)
    missing_part: Mapped[str | None]
    created_at: Mapped[CreationTime]

    citations: Mapped[list["Citation"]] = relationship(order_by="Citation.position", passive_deletes=True)


class Citation(Base):
    __tablename__ = "citations"

    id: Mapped[UuidPrimaryKey]
    message_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    section_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("sections.id"))
    paragraph: Mapped[str]
    page: Mapped[int]
    book_page: Mapped[int | None]
    block_index: Mapped[int]
    blocks: Mapped[list[QuotedBlock]] = mapped_column(ModelList(list[QuotedBlock]))
    applicable_from: Mapped[date | None]
    scope: Mapped[str | None]
    is_parallel: Mapped[bool]

    section: Mapped[Section] = relationship()


class QuestionCharge(Base):
    """One question counted against the quota. It outlives a deleted conversation."""

    __tablename__ = "question_charges"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    message_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]
