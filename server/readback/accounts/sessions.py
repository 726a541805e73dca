"""Sessions. A token is a JWT that names a stored session, so deleting the row ends it at once."""

import uuid
from datetime import timedelta

import jwt
from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.orm import Session

from readback.accounts.models import User, UserSession
from readback.database import get_current_time
from readback.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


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
        raise UnauthorizedError("The session has ended.")
    return user_session


def register_push_token(session: Session, user_session: UserSession, push_token: str) -> None:
    """Move `push_token` to this session: a device notifies only the account that signed in last."""
    other_holders = update(UserSession).where(
        UserSession.push_token == push_token, UserSession.id != user_session.id
    )
    session.execute(other_holders.values(push_token=None))
    user_session.push_token = push_token
