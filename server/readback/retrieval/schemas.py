import uuid
from datetime import date
from typing import Annotated

from pydantic import StringConstraints

from readback.library.blocks import SectionKind
from readback.schemas import ApiModel, Pagination, TextRange

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200


class SearchRequest(Pagination):
    q: Annotated[str, StringConstraints(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)]
    category: uuid.UUID | None = None
    part: str | None = None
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
