"""Sessions. A token is a JWT that names a stored session, so deleting the row ends it at once."""

import uuid
from datetime import timedelta

import jwt
from pydantic import SecretStr
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from readback.accounts.models import User, UserSession
from readback.accounts.service import lock_user
from readback.database import acquire_named_lock, get_current_time
from readback.errors import UnauthorizedError
from readback.live import notify_session_ended

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
SESSION_ENDED_MESSAGE = "The session has ended."


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def start_session(session: Session, user: User, secret: SecretStr) -> str:
    """Store a new session and return its token."""
    user_session = UserSession(id=uuid.uuid4(), user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(secret), TOKEN_ALGORITHM)


def authenticate_token(session: Session, token: str, secret: SecretStr) -> UserSession:
    try:
        claims = jwt.decode(token, load_signing_key(secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The token is invalid or expired.") from error
    user_session = session.get(UserSession, uuid.UUID(claims["sid"]))
    if user_session is None:
        raise UnauthorizedError(SESSION_ENDED_MESSAGE)
    return user_session


def lock_session(session: Session, user_session: UserSession) -> None:
    """Take the user's lock. Raises when the session ended while this waited for it."""
    lock_user(session, user_session.user_id)
    if session.scalar(select(UserSession.id).where(UserSession.id == user_session.id)) is None:
        raise UnauthorizedError(SESSION_ENDED_MESSAGE)


def end_session(session: Session, user_session: UserSession) -> None:
    session.delete(user_session)
    notify_session_ended(session, user_session.user_id)


def register_push_token(session: Session, user_session: UserSession, push_token: str) -> None:
    """Move `push_token` to this session: a device notifies only the account that signed in last."""
    acquire_named_lock(session, push_token)
    other_holders = update(UserSession).where(
        UserSession.push_token == push_token, UserSession.id != user_session.id
    )
    session.execute(other_holders.values(push_token=None))
    user_session.push_token = push_token
