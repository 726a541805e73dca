import uuid
from datetime import datetime

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from readback.database import Base, CreationTime, UuidPrimaryKey


class User(Base):
    """Every table of user data refers to this one with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    disclaimer_accepted_at: Mapped[datetime | None]
    notify_revisions: Mapped[bool] = mapped_column(default=True)
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class UserSession(Base):
    """One signed-in device. Its push token ends with it."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """The one valid code of an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class SignInAttempt(Base):
    """One sent code or one wrong code, counted against an address or a client IP."""

    __tablename__ = "sign_in_attempts"
    __table_args__ = (Index(None, "counter_key", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    counter_key: Mapped[str]
    created_at: Mapped[CreationTime]
