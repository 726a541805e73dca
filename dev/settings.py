from pathlib import Path

from pydantic import SecretStr

from readback.settings import ApiSettings


class DevSettings(ApiSettings):
    """The API's settings, with defaults that suit a developer's computer."""

    session_secret: SecretStr = SecretStr("readback-development-session-secret")
    cors_origins: list[str] = ["*"]
    has_ip_limits: bool = False
    dev_library_dir: Path | None = None
