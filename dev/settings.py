from pathlib import Path

from pydantic import SecretStr

from readback.settings import ApiSettings

UNREACHABLE_REQUEST_RATE = 1_000_000


class DevSettings(ApiSettings):
    """The API's settings, with defaults that suit a developer's computer."""

    session_secret: SecretStr = SecretStr("readback-development-session-secret")
    cors_origins: list[str] = ["*"]
    has_ip_limits: bool = False
    requests_per_minute_per_user: int = UNREACHABLE_REQUEST_RATE
    requests_per_minute_per_ip: int = UNREACHABLE_REQUEST_RATE
    dev_library_dir: Path | None = None
