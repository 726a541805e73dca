"""Request dependencies that every domain uses."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Query, Request
from sqlalchemy.orm import Session

from readback.database import SessionFactory
from readback.schemas import Pagination
from readback.settings import ApiSettings

# Lower than the pool size, so that a request never occupies a thread while it waits for a connection.
MAX_REQUEST_SESSION_COUNT = 10


async def get_settings(request: Request) -> ApiSettings:
    settings: ApiSettings = request.app.state.settings
    return settings


def provide_session(request: Request) -> Iterator[Session]:
    """Commit when the route returns, before the reply is sent; roll back when it raises."""
    session_factory: SessionFactory = request.app.state.session_factory
    with session_factory() as session:
        yield session
        session.commit()


SettingsDep = Annotated[ApiSettings, Depends(get_settings)]
SessionDep = Annotated[
    Session, Depends(provide_session, scope="function", max_concurrency=MAX_REQUEST_SESSION_COUNT)
]
PaginationDep = Annotated[Pagination, Query()]
