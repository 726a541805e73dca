import sys
from pathlib import Path

from alembic import command
from alembic.config import Config

from readback.openapi import format_openapi

SERVER_DIRECTORY = Path(__file__).parent.parent


def test_openapi_file_is_current():
    assert (SERVER_DIRECTORY / "openapi.json").read_text().strip() == format_openapi()


def test_migrations_match_the_models(engine, capsys):
    command.check(Config(SERVER_DIRECTORY / "alembic.ini", attributes={"engine": engine}, stdout=sys.stdout))

    assert "No new upgrade operations" in capsys.readouterr().out
