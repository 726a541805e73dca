"""Settings, read from the environment and from a `.env` file in the working directory."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(EnvironmentSettings):
    """What every process needs: the API, the worker and the command line."""

    database_url: str = "postgresql://localhost/readback"
    storage_dir: Path = Path("storage")
    redis_url: str = "redis://localhost:6379/0"


class ApiSettings(Settings):
    """What the API needs in addition."""

    port: int = 8000
    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    operator_token: SecretStr | None = Field(None, min_length=MIN_SECRET_LENGTH)
    portal_dir: Path | None = None
    cors_origins: list[str] = []
    has_ip_limits: bool = True
    """Whether sent and wrong codes are also limited per client IP."""
    requests_per_minute_per_user: int = 1200
    requests_per_minute_per_ip: int = 12_000
    answer_timeout_seconds: float = 45
