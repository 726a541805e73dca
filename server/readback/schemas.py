"""Building blocks of request and response bodies."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_PAGE_LIMIT = 100
DEFAULT_PAGE_LIMIT = 50
MAX_OFFSET = 1_000_000


class ApiModel(BaseModel):
    """A model whose JSON form is camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def validate_storable_text(text: str) -> str:
    """Refuse the characters that PostgreSQL cannot store in a text column."""
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
        raise ValueError("text holds a NUL character or a lone surrogate")
    return text


StorableText = Annotated[str, AfterValidator(validate_storable_text)]


class TextRange(ApiModel):
    """A range of Unicode code points; `end` is exclusive."""

    start: int
    end: int


class Pagination(BaseModel):
    limit: int = Field(DEFAULT_PAGE_LIMIT, ge=1, le=MAX_PAGE_LIMIT)
    offset: int = Field(0, ge=0, le=MAX_OFFSET)
