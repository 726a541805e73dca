"""Fixtures on a real PostgreSQL. Each test process has its own database, emptied after each test."""

import os
import uuid
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import make_url, text

from readback.database import create_database_engine, create_session_factory, migrate_database
from readback.models import Base
from readback.settings import ApiSettings, Settings

pytest_plugins = ["tests.api_fixtures", "tests.publishing_fixtures"]


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(Settings().database_url)
    name = f"readback_test_{uuid.uuid4().hex}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        yield server_url.set(database=name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(text(f"DELETE FROM {table.name}"))


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return ApiSettings(
        _env_file=None, database_url=database_url, storage_dir=tmp_path / "storage", session_secret="s" * 32
    )


@pytest.fixture(scope="session")
def corpus_directory():
    if "CORPUS_DIR" not in os.environ:
        pytest.skip("CORPUS_DIR is not set, so EASA's books are not available")
    return Path(os.environ["CORPUS_DIR"])
