"""The declarative base of all models, and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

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


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_size=10,
        max_overflow=5,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Parameters hold positions and message bodies, which must not reach the log.
        hide_parameters=True,
        # A feed page holds 2,000 JSON values; `json.loads` took 40% of its time.
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c lock_timeout={LOCK_TIMEOUT_MS} -c timezone=UTC",
        },
    )
