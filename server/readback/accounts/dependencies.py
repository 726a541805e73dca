from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from readback.accounts.models import User, UserSession
from readback.accounts.sessions import authenticate_token, lock_session
from readback.dependencies import SessionDep, SettingsDep
from readback.errors import UnauthorizedError
from readback.rate_limits import RequestRateLimit

READ_METHODS = ("GET", "HEAD")

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_user_session(
    request: Request, credentials: BearerDep, session: SessionDep, settings: SettingsDep
) -> UserSession:
    """Authenticate the request. A write also takes the user's lock, so it never overlaps a deletion."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    user_session = authenticate_token(session, credentials.credentials, settings.session_secret)
    user_rate_limit: RequestRateLimit = request.app.state.user_rate_limit
    user_rate_limit.count_request(str(user_session.user_id))
    if request.method not in READ_METHODS:
        lock_session(session, user_session)
    return user_session


UserSessionDep = Annotated[UserSession, Depends(get_user_session)]


async def get_current_user(user_session: UserSessionDep) -> User:
    return user_session.user


CurrentUserDep = Annotated[User, Depends(get_current_user)]
