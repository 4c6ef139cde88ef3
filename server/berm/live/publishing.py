"""Announces changes to every server process through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.models import ActivityEvent
from berm.activity.schemas import ActivityEventResponse
from berm.database import build_column_parameters, get_parameter_values
from berm.schemas import ResponseModel

CHANNEL = "berm_live"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))
# One statement, because writers hold the organisation lock during each round trip.
NOTIFY_AND_STORE_EVENT = NOTIFY.add_cte(
    insert(ActivityEvent).values(build_column_parameters(ActivityEvent)).cte()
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


def build_change_parameters(
    org_id: UUID, resources: Sequence[Resource], event: ActivityEvent | None
) -> dict[str, Any]:
    """The parameters of `NOTIFY`, or of `NOTIFY_AND_STORE_EVENT` when there is an `event`."""
    message = LiveMessage.model_validate({"resources": resources, "event": event})
    payload = LiveEnvelope(org_id=org_id, message=message).model_dump_json()
    return {"payload": payload} | (get_parameter_values(event) if event else {})


async def publish_change(
    session: AsyncSession,
    org_id: UUID,
    *resources: Resource,
    event: ActivityEvent | None = None,
) -> None:
    """PostgreSQL delivers the message when `session` commits, and drops it on rollback.

    `event` travels in the message, and is added to the activity feed.
    """
    statement = NOTIFY_AND_STORE_EVENT if event else NOTIFY
    await session.execute(statement, build_change_parameters(org_id, resources, event))
