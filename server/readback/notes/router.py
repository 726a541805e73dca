import uuid
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from readback.accounts.dependencies import CurrentUserDep
from readback.dependencies import SessionDep
from readback.errors import describe_errors
from readback.notes import feed, service
from readback.notes.schemas import NoteCreate, NoteFeedPage, NoteOut, NoteUpdate
from readback.notes.service import NoteConflictError, NoteLimitError, NoteNotFoundError

router = APIRouter(prefix="/notes", tags=["notes"])


@router.get("")
def read_note_feed(user: CurrentUserDep, session: SessionDep, since: str = "") -> NoteFeedPage:
    return feed.read_feed_page(session, user.id, since)


@router.post("", responses=describe_errors(NoteConflictError, NoteLimitError))
def create_note(body: NoteCreate, user: CurrentUserDep, session: SessionDep) -> NoteOut:
    return NoteOut.model_validate(service.create_note(session, user.id, body))


@router.patch("/{note_id}", responses=describe_errors(NoteConflictError, NoteNotFoundError))
def update_note(note_id: uuid.UUID, body: NoteUpdate, user: CurrentUserDep, session: SessionDep) -> NoteOut:
    return NoteOut.model_validate(service.update_note(session, user.id, note_id, body))


@router.delete("/{note_id}", responses=describe_errors(NoteConflictError, NoteNotFoundError))
def delete_note(
    note_id: uuid.UUID,
    user: CurrentUserDep,
    session: SessionDep,
    base: Annotated[AwareDatetime | None, Query(alias="updatedAt")] = None,
) -> NoteOut:
    return NoteOut.model_validate(service.delete_note(session, user.id, note_id, base))
