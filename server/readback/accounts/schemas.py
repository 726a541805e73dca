import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from readback.accounts.scopes import Scope
from readback.schemas import ApiModel, StorableText

MAX_TYPED_CODE_LENGTH = 32
PUSH_TOKEN_PATTERN = r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$"


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
ScopeList = Annotated[list[Scope], Field(max_length=len(Scope))]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeSent(ApiModel):
    resend_after_seconds: int


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[StorableText, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(remove_whitespace)]


class UserOut(ApiModel):
    id: uuid.UUID
    email: str
    created_at: datetime
    disclaimer_accepted_at: datetime | None
    notify_revisions: bool
    scopes: list[Scope]


class SignedIn(ApiModel):
    token: str
    user: UserOut


class UserUpdate(ApiModel):
    notify_revisions: bool | None = None
    scopes: ScopeList | None = None


class PushTokenRequest(ApiModel):
    token: str = Field(pattern=PUSH_TOKEN_PATTERN)
