from datetime import datetime
from uuid import UUID, uuid4

from berm.activity.models import ActivityEvent, ActivityType
from berm.members.models import User
from berm.reports.enums import ReportStatus


def build_activity_event(
    actor: User,
    activity_type: ActivityType,
    target_id: UUID,
    at: datetime,
    to_status: ReportStatus | None = None,
) -> ActivityEvent:
    """The result is stored when it is published."""
    return ActivityEvent(
        id=uuid4(),
        org_id=actor.org_id,
        actor_id=actor.id,
        type=activity_type,
        target_id=target_id,
        to_status=to_status,
        at=at,
    )
