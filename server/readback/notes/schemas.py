import uuid
from datetime import date, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from readback.errors import ErrorBody
from readback.library.schemas import SectionAnchor
from readback.schemas import ApiModel, validate_storable_text

MAX_NOTE_LENGTH = 5_000


def validate_not_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("text must not be empty")
    return text


NoteText = Annotated[
    str,
    Field(max_length=MAX_NOTE_LENGTH),
    AfterValidator(validate_storable_text),
    AfterValidator(validate_not_blank),
]
SectionId = Annotated[
    uuid.UUID | None,
    Field(description="Used if the section reaches `page`; otherwise `page` selects the section."),
]


class NoteCreate(ApiModel):
    id: uuid.UUID
    document_id: uuid.UUID
    revision_id: uuid.UUID
    section_id: SectionId = None
    page: int
    text: NoteText


class NoteUpdate(ApiModel):
    updated_at: AwareDatetime = Field(description="The version that this edit replaces.")
    section_id: SectionId = None
    page: int | None = None
    text: NoteText | None = None


class NoteRevision(ApiModel):
    """What a device needs to show and edit a note of an earlier revision while offline."""

    label: str
    published_at: date
    page_count: int


class NoteOut(ApiModel):
    id: uuid.UUID
    document_id: uuid.UUID
    revision_id: uuid.UUID
    revision: NoteRevision
    section_id: uuid.UUID | None
    section: SectionAnchor | None
    page: int
    text: str = Field(description="Empty for a deleted note.")
    created_at: datetime
    updated_at: datetime
    history: list[datetime] = Field(description="`updatedAt` of the latest versions, this one last.")
    deleted_at: datetime | None

    @model_validator(mode="after")
    def hide_deleted_text(self) -> Self:
        if self.deleted_at is not None:
            self.text = ""
        return self


class NoteConflictBody(ErrorBody):
    note: NoteOut


class NoteFeedPage(ApiModel):
    notes: list[NoteOut]
    cursor: str
    has_more: bool
    is_full_sync: bool = Field(description="`since` was absent or unknown, so the feed starts over.")
