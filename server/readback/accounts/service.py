"""Users."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from readback.accounts.attempt_limits import purge_old_attempts
from readback.accounts.models import SignInCode, User, UserSession
from readback.database import get_current_time
from readback.errors import UnauthorizedError
from readback.live import notify_session_ended


def get_or_create_user(session: Session, email: str) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        session.add(user)
        session.flush()
    return user


def lock_user(session: Session, user_id: uuid.UUID) -> None:
    """Serialise this user's writes, and the account's deletion, until the transaction ends."""
    if session.scalar(select(User.id).where(User.id == user_id).with_for_update(key_share=True)) is None:
        raise UnauthorizedError("The account was deleted.")


def delete_user(session: Session, user: User) -> None:
    """Delete the account. Foreign keys cascade to its sessions and all its data."""
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
    notify_session_ended(session, user.id)


def purge_expired_credentials(session: Session) -> None:
    """Delete expired sessions and codes, and attempts that no limit counts any longer."""
    now = get_current_time()
    session.execute(delete(UserSession).where(UserSession.expires_at < now))
    session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    purge_old_attempts(session)
