"""Organisation scoping: every record that a request names by id is loaded here."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.database import Base
from berm.errors import ApiError, ErrorCode

Record = TypeVar("Record", bound=Base)


class RecordNotFoundError(ApiError):
    def __init__(self, model: type[Base], record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{model.__name__} {record_id} does not exist")


@cache
def select_scoped(model: type[Base]) -> Select[Any]:
    """Cached, because building a statement takes as long as running it."""
    return select(model).filter_by(id=bindparam("id"), org_id=bindparam("org_id"))


async def get_scoped(
    session: AsyncSession, model: type[Record], record_id: UUID, org_id: UUID
) -> Record:
    """Load a record of `org_id`. Another organisation's record is 404, like a missing one."""
    key = {"id": record_id, "org_id": org_id}
    record: Record | None = await session.scalar(select_scoped(model), key)
    if record is None:
        raise RecordNotFoundError(model, record_id)
    return record
