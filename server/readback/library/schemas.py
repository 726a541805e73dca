import uuid
from datetime import date, datetime

from pydantic import AliasChoices, Field

from readback.library.blocks import Block, SectionKind
from readback.schemas import ApiModel, TextRange


class CategoryOut(ApiModel):
    id: uuid.UUID
    name: str
    sort_order: int


class RevisionOut(ApiModel):
    id: uuid.UUID
    document_id: uuid.UUID
    label: str
    book_title: str
    published_at: date
    ingested_at: datetime
    page_count: int
    file_url: str
    file_size: int
    summary: str | None


class RevisionDetail(RevisionOut):
    book_pages: list[int | None]


class DocumentViewOut(ApiModel):
    revision_id: uuid.UUID
    page: int
    section_ref: str | None
    viewed_at: datetime


class DocumentOut(ApiModel):
    id: uuid.UUID
    code: str
    title: str
    category_id: uuid.UUID
    page_count: int
    current_revision: RevisionOut
    is_followed: bool
    is_updated: bool
    last_view: DocumentViewOut | None


class DocumentViewRequest(ApiModel):
    revision_id: uuid.UUID
    page: int
    section_id: uuid.UUID | None = None


class SectionSummary(ApiModel):
    id: uuid.UUID
    section_key: uuid.UUID
    content_hash: str
    section_ref: str
    section_title: str
    section_kind: SectionKind
    rule_refs: list[str]
    path: list[str]
    page: int


class SectionLink(TextRange):
    """A reference in a block's text, and the section that it opens."""

    document_id: uuid.UUID
    section_ref: str


class LinkedBlock(Block):
    links: list[SectionLink] = []


class SectionOut(SectionSummary):
    source_act: str | None
    blocks: list[LinkedBlock]


class SectionAnchor(ApiModel):
    """The section that a note or a bookmark was made on. Validates from a `Section` row."""

    key: uuid.UUID = Field(validation_alias=AliasChoices("key", "section_key"))
    ref: str
    title: str
    content_hash: str


class BookmarkRequest(ApiModel):
    document_id: uuid.UUID
    revision_id: uuid.UUID | None = Field(None, description="Defaults to the current revision.")
    page: int
    section_id: uuid.UUID | None = None


class BookmarkOut(ApiModel):
    id: uuid.UUID
    document_id: uuid.UUID
    revision_id: uuid.UUID
    page: int
    section: SectionAnchor | None
    created_at: datetime
