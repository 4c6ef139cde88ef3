from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.models import ActivityEvent, ActivityType
from berm.activity.schemas import ActivityEventResponse
from berm.members.models import User
from berm.reports.enums import ReportStatus


def record_activity(
    session: AsyncSession,
    actor: User,
    activity_type: ActivityType,
    target_id: UUID,
    at: datetime,
    to_status: ReportStatus | None = None,
) -> ActivityEventResponse:
    """Add an event to the activity feed, and return it for `publish_change`."""
    event = ActivityEvent(
        id=uuid4(),
        org_id=actor.org_id,
        actor_id=actor.id,
        type=activity_type,
        target_id=target_id,
        to_status=to_status,
        at=at,
    )
    session.add(event)
    return ActivityEventResponse.model_validate(event)
