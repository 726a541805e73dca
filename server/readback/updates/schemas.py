import uuid
from datetime import date, datetime

from pydantic import Field

from readback.library.blocks import SectionKind
from readback.schemas import ApiModel, Pagination, StorableText
from readback.updates.diff import DiffSegment
from readback.updates.models import ChangeType

MAX_SECTION_KEY_COUNT = 200


class UpdateQuery(Pagination, ApiModel):
    followed: bool = Field(False, description="Only documents that the user follows.")
    include_earlier: bool = Field(False, description="Also revisions from before the user joined.")


class ChangeFilter(ApiModel):
    binding: bool = Field(False, description="Only binding rules: no CS, AMC or GM.")
    subpart: StorableText | None = None
    section_key: list[uuid.UUID] = Field([], max_length=MAX_SECTION_KEY_COUNT)


class ChangeQuery(Pagination, ChangeFilter):
    pass


class RevisionLabel(ApiModel):
    id: uuid.UUID
    label: str
    published_at: date


class UpdateOut(ApiModel):
    document_id: uuid.UUID
    document_code: str
    document_title: str
    is_followed: bool
    revision: RevisionLabel
    previous_revision: RevisionLabel
    ingested_at: datetime
    summary: str | None
    added_count: int
    changed_count: int
    removed_count: int


class SubpartCount(ApiModel):
    title: str
    change_count: int


class ComparisonOut(UpdateOut):
    binding_count: int
    subparts: list[SubpartCount]
    section_keys: list[uuid.UUID] = Field(description="The key of each change, in reading order.")


class ChangeOut(ApiModel):
    id: uuid.UUID
    change_type: ChangeType
    section_id: uuid.UUID
    section_key: uuid.UUID
    section_ref: str
    section_title: str
    section_kind: SectionKind
    subpart: str | None
    revision_id: uuid.UUID = Field(description="The revision of both pages: the previous one if removed.")
    page: int = Field(description="The page of the heading.")
    change_page: int = Field(description="The page of the first difference.")
    source_act: str | None
    applicable_from: date | None
    applicable_until: date | None
    title_diff: list[DiffSegment] = Field(description="Empty unless the reference or title changed.")
    diff: list[DiffSegment]
    is_diff_truncated: bool
