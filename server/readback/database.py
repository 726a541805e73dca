"""The engine, the declarative base and column types that the domains share."""

import uuid
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar, Generic, TypeVar, TypeVarTuple

import anyio.to_thread
from alembic import command
from alembic.config import Config
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    DateTime,
    Dialect,
    Engine,
    MetaData,
    Text,
    TypeDecorator,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

POOL_SIZE = 15
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    # By default a connection whose host vanished, as in a failover, stays open for two hours.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "options": "-c timezone=UTC",
}

SessionFactory = sessionmaker[Session]
ItemModel = TypeVar("ItemModel", bound=BaseModel)
Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def get_current_time() -> datetime:
    return datetime.now(UTC)


UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


class ModelList(TypeDecorator[list[ItemModel]], Generic[ItemModel]):
    """A JSONB column that holds a list of pydantic models, without their default values."""

    impl = JSONB
    cache_ok = True

    def __init__(self, list_type: type[list[ItemModel]]) -> None:
        super().__init__()
        self.list_type = list_type
        self.adapter = TypeAdapter(list_type)

    def process_bind_param(self, value: list[ItemModel] | None, dialect: Dialect) -> object:
        return self.adapter.dump_python(value or [], mode="json", exclude_defaults=True, by_alias=False)

    def process_result_value(self, value: object, dialect: Dialect) -> list[ItemModel] | None:
        return None if value is None else self.adapter.validate_python(value)


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for a plain `postgresql://` address."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        connect_args=CONNECTION_PARAMETERS,
        # Statement parameters hold codes, questions and notes, which must not reach a log.
        hide_parameters=True,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def acquire_named_lock(session: Session, name: str) -> None:
    """Wait for an advisory lock. It ends with the transaction, so a killed process holds none."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def run_transaction(
    session_factory: SessionFactory, function: Callable[[Session, *Arguments], Result], *arguments: *Arguments
) -> Result:
    """Call `function(session, *arguments)` in a worker thread and commit.

    When the caller is cancelled, the transaction still runs to its end.
    """

    def call_function() -> Result:
        with session_factory.begin() as session:
            return function(session, *arguments)

    return await anyio.to_thread.run_sync(call_function, abandon_on_cancel=True)


def migrate_database(engine: Engine) -> None:
    """Apply every pending migration."""
    config = Config()
    config.set_main_option("script_location", "readback:migrations")
    config.attributes["engine"] = engine
    command.upgrade(config, "head")
