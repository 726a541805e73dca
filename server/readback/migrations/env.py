"""Alembic's entry point, for the `alembic` command and for `migrate_database`."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import func, select

from readback.database import ModelList, create_database_engine
from readback.models import Base
from readback.settings import Settings

MIGRATION_LOCK_KEY = int.from_bytes(b"migrate")


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write `ModelList` as JSONB, so that a migration never imports application code."""
    if isinstance(item, ModelList):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


engine = context.config.attributes.get("engine") or create_database_engine(Settings().database_url)
with engine.begin() as connection:
    # Two commands that start together must not both apply a migration.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
