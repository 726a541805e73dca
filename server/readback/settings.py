"""Settings, read from the environment and from a `.env` file in the working directory."""

import sys
from pathlib import Path
from typing import Self

from pydantic import DirectoryPath, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_SECRET_LENGTH = 32
DATABASE_URL_PATTERN = r"^postgres(ql)?://"


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    @classmethod
    def load_or_exit(cls) -> Self:
        """Exit with one line per invalid setting. The lines omit the values, which can be secrets."""
        try:
            return cls()
        except ValidationError as error:
            sys.exit("\n".join(f"{str(cause['loc'][0]).upper()}: {cause['msg']}" for cause in error.errors()))
        except SettingsError as error:
            sys.exit(f'{error}: write a list as JSON, such as ["a", "b"].')


class Settings(EnvironmentSettings):
    """What every process needs: the API, the worker and the command line."""

    database_url: str = Field("postgresql://localhost/readback", pattern=DATABASE_URL_PATTERN)
    storage_dir: Path = Path("storage")
    redis_url: str = "redis://localhost:6379/0"


class ApiSettings(Settings):
    """What the API needs in addition."""

    port: int = 8000
    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    operator_token: SecretStr | None = Field(None, min_length=MIN_SECRET_LENGTH)
    portal_dir: DirectoryPath | None = None
    cors_origins: list[str] = []
    has_ip_limits: bool = True
    """Whether sent and wrong codes are also limited per client IP."""
    requests_per_minute_per_user: int = 1200
    requests_per_minute_per_ip: int = 12_000
    answer_timeout_seconds: float = 45
