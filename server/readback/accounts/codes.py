"""One-time sign-in codes."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from readback.accounts import attempt_limits
from readback.accounts.attempt_limits import AttemptCounter, AttemptLimit
from readback.accounts.models import SignInAttempt, SignInCode
from readback.database import get_current_time
from readback.errors import UnauthorizedError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)

code_hasher = CryptContext(schemes=["pbkdf2_sha256"])


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


@dataclass(frozen=True)
class SignInClient:
    email: str
    ip_address: str | None
    """None where limits per IP are off."""

    def list_counters(self, address_limit: AttemptLimit, ip_limit: AttemptLimit) -> list[AttemptCounter]:
        counters = [AttemptCounter(address_limit, self.email)]
        if self.ip_address is not None:
            counters.append(AttemptCounter(ip_limit, self.ip_address))
        return counters


@dataclass(frozen=True)
class IssuedCode:
    code: str
    attempts: list[SignInAttempt]


def issue_code(session: Session, client: SignInClient) -> IssuedCode:
    """Create a code that replaces the address's previous one."""
    counters = client.list_counters(attempt_limits.SENT_CODES_PER_ADDRESS, attempt_limits.SENT_CODES_PER_IP)
    attempt_limits.check_attempt_limits(session, counters)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {"code_hash": code_hasher.hash(code), "expires_at": get_current_time() + CODE_LIFETIME}
    session.execute(
        insert(SignInCode)
        .values(email=client.email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    return IssuedCode(code, attempt_limits.record_attempt(session, counters))


def refund_unsent_code(session: Session, issued_code: IssuedCode) -> None:
    """Keep a mail outage from using up the address's limit."""
    for attempt in issued_code.attempts:
        session.delete(attempt)


def consume_code(session: Session, client: SignInClient, code: str) -> bool:
    """Delete the code and return True when it is valid; otherwise count a wrong attempt."""
    counters = client.list_counters(attempt_limits.WRONG_CODES_PER_ADDRESS, attempt_limits.WRONG_CODES_PER_IP)
    attempt_limits.check_attempt_limits(session, counters)
    stored = session.get(SignInCode, client.email, with_for_update=True)
    if stored and stored.expires_at > get_current_time() and code_hasher.verify(code, stored.code_hash):
        session.delete(stored)
        return True
    attempt_limits.record_attempt(session, counters)
    return False
