"""Creates and migrates the dev server's database."""

import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings
from readback.database import (
    CONNECTION_PARAMETERS,
    SessionFactory,
    create_database_engine,
    create_session_factory,
    migrate_database,
)

REAL_LIBRARY_SUFFIX = "_books"


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, **CONNECTION_PARAMETERS
    ) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def prepare_database(database_url: str) -> SessionFactory:
    """Exit with one line of advice when PostgreSQL cannot be used."""
    try:
        create_missing_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a role that may create databases ({cause}).")
    engine = create_database_engine(database_url)
    migrate_database(engine)
    return create_session_factory(engine)


def derive_real_library_settings(settings: DevSettings) -> DevSettings:
    """Name a second database and storage directory, since samples and real books never share a library."""
    url = make_url(settings.database_url)
    url = url.set(database=f"{url.database}{REAL_LIBRARY_SUFFIX}")
    storage_directory = settings.storage_dir.with_name(settings.storage_dir.name + REAL_LIBRARY_SUFFIX)
    print(f"Real books go to database {url.database} and {storage_directory}/, apart from the samples.")
    return settings.model_copy(
        update={"database_url": url.render_as_string(hide_password=False), "storage_dir": storage_directory}
    )
