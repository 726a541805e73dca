import uuid
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from readback.accounts.schemas import ScopeList
from readback.accounts.scopes import Scope
from readback.library.blocks import SectionKind
from readback.library.schemas import LinkedBlock
from readback.schemas import ApiModel, TextRange, validate_storable_text

MIN_QUESTION_LENGTH = 3
MAX_QUESTION_LENGTH = 1000

MessageRole = Literal["user", "assistant"]
MessageStatus = Literal["pending", "streaming", "done", "failed", "no_source"]
QuestionText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=MIN_QUESTION_LENGTH, max_length=MAX_QUESTION_LENGTH),
    AfterValidator(validate_storable_text),
]


class QuotedBlock(LinkedBlock):
    index: int = Field(description="The block's index in its section. A gap means that text is left out.")
    highlights: list[TextRange] = []
    highlighted_rows: list[int] = []
    is_collapsed: bool = Field(False, description="Part of a long list that is shown on request.")


class CitationOut(ApiModel):
    id: uuid.UUID
    document_id: uuid.UUID
    document_code: str
    revision_id: uuid.UUID
    revision_label: str
    book_title: str
    section_id: uuid.UUID
    section_ref: str
    section_title: str
    section_kind: SectionKind
    paragraph: str = Field(description="The marker path of the quoted clause, such as (b)(1); may be empty.")
    page: int
    book_page: int | None
    block_index: int = Field(description="The index in its section of the block that answers.")
    blocks: list[QuotedBlock]
    quote: str
    applicable_from: date | None
    scope: str | None = Field(description="Whom the rule binds, in plain words.")
    is_parallel: bool = Field(description="The same subject as the first quote, for another scope.")
    superseded_by: str | None = Field(description="The current revision's label, once it is another.")


class AnswerOutcome(ApiModel):
    status: MessageStatus
    is_weak_match: bool
    missing_part: str | None = Field(description="The Part that matches best, when it is not loaded.")


class MessageOut(AnswerOutcome):
    id: uuid.UUID
    request_id: uuid.UUID = Field(description="The client's id of the question, shared by its answer.")
    role: MessageRole
    text: str
    created_at: datetime
    citations: list[CitationOut]


class ConversationRequest(ApiModel):
    scopes: ScopeList | None = Field(None, description="Defaults to the user's scopes.")


class ConversationSummary(ApiModel):
    id: uuid.UUID
    title: str
    document_code: str | None = Field(description="The document of the first citation.")
    scopes: list[Scope]
    created_at: datetime
    updated_at: datetime


class ConversationOut(ConversationSummary):
    messages: list[MessageOut]


class QuestionRequest(ApiModel):
    id: uuid.UUID
    text: QuestionText


class QuotaOut(ApiModel):
    limit: int
    remaining: int
    reset_at: datetime | None = Field(description="When the oldest counted question stops counting.")


class StatusEvent(ApiModel):
    status: MessageStatus
    message_id: uuid.UUID


class TokenEvent(ApiModel):
    text: str


StreamEventData = StatusEvent | TokenEvent | CitationOut | AnswerOutcome
