import re
import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from readback.accounts.dependencies import CurrentUserDep, get_current_user
from readback.dependencies import SessionDep
from readback.errors import NotFoundError, describe_errors
from readback.library.service import get_revision
from readback.updates import service
from readback.updates.export import format_changes_csv
from readback.updates.schemas import (
    ChangeFilter,
    ChangeOut,
    ChangeQuery,
    ComparisonOut,
    UpdateOut,
    UpdateQuery,
)

router = APIRouter(tags=["updates"], dependencies=[Depends(get_current_user)])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/updates")
def list_updates(
    query: Annotated[UpdateQuery, Query()], user: CurrentUserDep, session: SessionDep
) -> list[UpdateOut]:
    return service.list_updates(session, user, query)


@router.get("/revisions/{revision_id}/comparison", responses=describe_errors(NotFoundError))
def get_comparison(revision_id: uuid.UUID, user: CurrentUserDep, session: SessionDep) -> ComparisonOut:
    """The counts and filter values of a revision's changes."""
    return service.describe_comparison(session, user, revision_id)


@router.get("/revisions/{revision_id}/changes", responses=describe_errors(NotFoundError))
def list_changes(
    revision_id: uuid.UUID, query: Annotated[ChangeQuery, Query()], session: SessionDep
) -> list[ChangeOut]:
    """The changes since the previous revision, in reading order, with long diffs truncated."""
    return service.list_change_page(session, get_revision(session, revision_id), query)


@router.get(
    "/revisions/{revision_id}/changes.csv",
    response_class=CsvResponse,
    responses=describe_errors(NotFoundError),
)
def export_changes(
    revision_id: uuid.UUID, filters: Annotated[ChangeFilter, Query()], session: SessionDep
) -> CsvResponse:
    revision = get_revision(session, revision_id)
    file_stem = re.sub(r"[^A-Za-z0-9]+", "-", f"{revision.document.code} changes {revision.label}")
    return CsvResponse(
        format_changes_csv(service.list_changes(session, revision, filters)),
        headers={"Content-Disposition": f'attachment; filename="{file_stem}.csv"'},
    )


@router.get("/changes/{change_id}", responses=describe_errors(NotFoundError))
def get_change(change_id: uuid.UUID, session: SessionDep) -> ChangeOut:
    """One change with its complete diff."""
    return service.get_change(session, change_id)
