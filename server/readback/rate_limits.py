"""Limits on the request rate. Each API process counts by itself, so no request waits for a shared store."""

from datetime import UTC, datetime

from fastapi.requests import HTTPConnection
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from readback.errors import LimitError


class RequestRateLimit:
    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, client_key: str) -> None:
        if not self._limiter.hit(self._limit, client_key):
            reset_time = self._limiter.get_window_stats(self._limit, client_key).reset_time
            raise LimitError(
                f"More than {self._limit.amount} requests in a minute.",
                reset_at=datetime.fromtimestamp(reset_time, UTC),
            )


async def limit_ip_rate(connection: HTTPConnection) -> None:
    if connection.client is not None:
        ip_rate_limit: RequestRateLimit = connection.app.state.ip_rate_limit
        ip_rate_limit.count_request(connection.client.host)
