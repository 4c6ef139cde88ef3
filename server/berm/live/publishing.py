"""Announces changes to every server process through PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.models import ActivityEvent
from berm.activity.schemas import ActivityEventResponse
from berm.database import get_column_values
from berm.schemas import ResponseModel

CHANNEL = "berm_live"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))
# One statement, because writers hold the organisation lock during each round trip.
NOTIFY_AND_STORE_EVENT = NOTIFY.add_cte(
    insert(ActivityEvent)
    .values({column: bindparam(column.key) for column in ActivityEvent.__table__.columns})
    .cte()
)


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
    event: ActivityEvent | None = None,
) -> None:
    """PostgreSQL delivers the message when `session` commits, and drops it on rollback.

    `event` travels in the message, and is added to the activity feed.
    """
    message = LiveMessage.model_validate({"resources": resources, "event": event})
    parameters = {"payload": LiveEnvelope(org_id=org_id, message=message).model_dump_json()}
    if event is None:
        await session.execute(NOTIFY, parameters)
    else:
        await session.execute(NOTIFY_AND_STORE_EVENT, parameters | get_column_values(event))
