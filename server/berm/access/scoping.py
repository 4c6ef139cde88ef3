"""Organisation scoping: every record that a request names by id is loaded here."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.database import Base
from berm.errors import ApiError, ErrorCode

Record = TypeVar("Record", bound=Base)


async def get_scoped(
    session: AsyncSession, model: type[Record], record_id: UUID, org_id: UUID
) -> Record:
    """Load a record of `org_id`. Another organisation's record is 404, like a missing one."""
    record = await session.get(model, record_id)
    if record is None or getattr(record, "org_id") != org_id:  # noqa: B009
        raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {record_id} does not exist")
    return record
