"""Interleaves a request with an open transaction in a fixed order."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from tests.waiting import wait_until

WAITER_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


def count_waiters(session):
    """Count the connections that wait for a lock of `session`."""
    return session.scalar(WAITER_COUNT_STATEMENT)


@contextmanager
def start_blocked_call(session, function):
    """Yield the future of `function` once it waits for a lock of `session`, and commit `session` on exit."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        try:
            wait_until(lambda: future.done() or count_waiters(session))
            yield future
            session.commit()
        finally:
            session.rollback()


def call_before_commit(session, function):
    """Return the result of `function`, which starts before `session` commits and ends after it."""
    with start_blocked_call(session, function) as future:
        pass
    return future.result()
