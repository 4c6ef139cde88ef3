"""Announces changes to every server process through PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.schemas import ActivityEventResponse
from berm.schemas import ResponseModel

CHANNEL = "berm_live"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class Resource(StrEnum):
    REPORTS = "reports"
    PROJECTS = "projects"
    MEMBERS = "members"
    ORGANISATION = "organisation"
    POSITIONS = "positions"
    INBOX = "inbox"


class LiveMessage(ResponseModel):
    """Tells a phone which resources to fetch again."""

    resources: list[Resource]
    event: ActivityEventResponse | None = None


class LiveEnvelope(ResponseModel):
    org_id: UUID
    message: LiveMessage


async def publish_change(
    session: AsyncSession,
    org_id: UUID,
    *resources: Resource,
    event: ActivityEventResponse | None = None,
) -> None:
    """PostgreSQL delivers the message when `session` commits, and drops it on rollback."""
    message = LiveMessage(resources=list(resources), event=event)
    envelope = LiveEnvelope(org_id=org_id, message=message)
    await session.execute(NOTIFY, {"payload": envelope.model_dump_json()})
