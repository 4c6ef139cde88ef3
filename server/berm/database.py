"""The declarative base of all models, and the engine."""

import selectors
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, cast
from uuid import UUID, uuid4

from psycopg import AsyncConnection
from pydantic_core import from_json
from sqlalchemy import BindParameter, DateTime, Enum, ForeignKey, MetaData, Text, bindparam, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from berm.settings import DatabaseSettings

LOCK_TIMEOUT_MS = 5000
CONNECT_TIMEOUT_SECONDS = 5
# Shorter than the app's request timeout, so that an overloaded process drops abandoned work.
POOL_TIMEOUT_SECONDS = 10

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OrganisationKey = Annotated[UUID, mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))]
# NULL after the account is deleted; clients show "Former member".
OptionalUserKey = Annotated[UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def get_column_values(record: Base) -> dict[str, Any]:
    return {column.key: getattr(record, column.key) for column in record.__table__.columns}


def build_column_parameters(model: type[Base]) -> dict[str, BindParameter[Any]]:
    """One parameter per column, prefixed so that one statement can write several tables."""
    return {
        column.key: bindparam(f"{model.__tablename__}_{column.key}", type_=column.type)
        for column in model.__table__.columns
    }


def get_parameter_values(record: Base) -> dict[str, Any]:
    """The values for `build_column_parameters`."""
    prefix = record.__tablename__
    return {f"{prefix}_{name}": value for name, value in get_column_values(record).items()}


def reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as it does at a restart.

    An idle connection is readable only then. `pool_pre_ping` would cost each request a round trip.
    """
    connection = cast(AsyncConnection, entry.driver_connection)
    with selectors.DefaultSelector() as selector:
        selector.register(connection, selectors.EVENT_READ)
        if selector.select(timeout=0):
            raise DisconnectionError("PostgreSQL closed the idle connection")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        settings.sqlalchemy_url,
        pool_size=10,
        max_overflow=5,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold positions and message bodies, which must not reach the log.
        hide_parameters=True,
        # A feed page holds 2,000 JSON values; `json.loads` took 40% of its time.
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c lock_timeout={LOCK_TIMEOUT_MS} -c timezone=UTC",
        },
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine
