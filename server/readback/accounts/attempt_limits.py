"""Limits on sent and wrong codes. They live in the database, so every API process shares them."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from readback.accounts.models import SignInAttempt
from readback.database import acquire_named_lock, get_current_time
from readback.errors import LimitError

LONGEST_WINDOW = timedelta(hours=24)


class TooManyAttemptsError(LimitError):
    code = "too_many_attempts"


@dataclass(frozen=True)
class AttemptLimit:
    name: str
    max_counts_by_window: dict[timedelta, int]


SENT_CODES_PER_ADDRESS = AttemptLimit("sent_per_address", {timedelta(minutes=15): 5, LONGEST_WINDOW: 30})
SENT_CODES_PER_IP = AttemptLimit("sent_per_ip", {timedelta(hours=1): 100})
WRONG_CODES_PER_ADDRESS = AttemptLimit("wrong_per_address", {timedelta(minutes=15): 5, LONGEST_WINDOW: 20})
WRONG_CODES_PER_IP = AttemptLimit("wrong_per_ip", {timedelta(hours=1): 100})


@dataclass(frozen=True)
class AttemptCounter:
    """The attempts of one subject, an address or an IP, against one limit."""

    limit: AttemptLimit
    subject: str

    @property
    def key(self) -> str:
        # Hashed, so that the table keeps no readable address after an account is deleted.
        return hashlib.sha256(f"{self.limit.name}:{self.subject}".encode()).hexdigest()


def check_attempt_limits(session: Session, counters: list[AttemptCounter]) -> None:
    """Raise when a counter is full. Locks each counter until commit, so parallel attempts queue."""
    for counter in counters:
        acquire_named_lock(session, counter.key)
        attempt_times = session.scalars(
            select(SignInAttempt.created_at)
            .where(SignInAttempt.counter_key == counter.key)
            .order_by(SignInAttempt.created_at.desc())
        ).all()
        reset_times = [
            attempt_times[max_count - 1] + window
            for window, max_count in counter.limit.max_counts_by_window.items()
            if len(attempt_times) >= max_count
        ]
        if reset_times and max(reset_times) > get_current_time():
            raise TooManyAttemptsError(f"Limit {counter.limit.name} is reached.", reset_at=max(reset_times))


def record_attempt(session: Session, counters: list[AttemptCounter]) -> list[SignInAttempt]:
    attempts = [SignInAttempt(counter_key=counter.key) for counter in counters]
    session.add_all(attempts)
    return attempts


def purge_old_attempts(session: Session) -> None:
    session.execute(
        delete(SignInAttempt).where(SignInAttempt.created_at < get_current_time() - LONGEST_WINDOW)
    )
