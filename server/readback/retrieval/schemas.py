import uuid
from datetime import date
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from readback.library.blocks import SectionKind
from readback.schemas import ApiModel, Pagination, TextRange

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200


def convert_empty_to_none(value: object) -> object:
    """Read `category=` and `part=` without a value as no filter."""
    return value or None


class SearchRequest(Pagination):
    q: Annotated[str, StringConstraints(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)]
    category: Annotated[uuid.UUID | None, BeforeValidator(convert_empty_to_none)] = None
    part: Annotated[str | None, BeforeValidator(convert_empty_to_none)] = None
    """A document code, such as Part-ORO."""


class SearchHit(ApiModel):
    document_id: uuid.UUID
    document_code: str
    revision_id: uuid.UUID
    section_id: uuid.UUID
    section_ref: str
    section_title: str
    section_kind: SectionKind
    block_index: int
    page: int
    """Where the snippet's best match stands."""
    snippet: str
    highlights: list[TextRange]
    applicable_from: date | None
    """Set when the snippet's text is not yet in force."""
