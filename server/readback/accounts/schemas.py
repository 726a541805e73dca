import re
import unicodedata
import uuid
from datetime import datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from readback.accounts.scopes import Scope
from readback.schemas import ApiModel

MAX_TYPED_EMAIL_LENGTH = 320
MAX_TYPED_CODE_LENGTH = 32
PUSH_TOKEN_PATTERN = r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$"


def normalize_pasted_text(text: str) -> str:
    """Fold full-width forms, and drop the invisible marks that contact lists and mail apps add."""
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    return unicodedata.normalize("NFKC", visible_text).strip()


def normalize_email(text: str) -> str:
    # `test_environment` admits the .test domain, which staging mail servers use.
    address = validate_email(
        normalize_pasted_text(text),
        allow_display_name=True,
        check_deliverability=False,
        test_environment=True,
    )
    return address.normalized.lower()


def normalize_code(text: str) -> str:
    return re.sub(r"[^0-9]", "", normalize_pasted_text(text))


EmailAddress = Annotated[str, Field(max_length=MAX_TYPED_EMAIL_LENGTH), AfterValidator(normalize_email)]
ScopeList = Annotated[list[Scope], Field(max_length=len(Scope))]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeSent(ApiModel):
    resend_after_seconds: int


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(normalize_code)]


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
