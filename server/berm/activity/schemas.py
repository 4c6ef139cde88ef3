from datetime import datetime
from uuid import UUID

from berm.activity.models import ActivityType
from berm.reports.enums import ReportStatus
from berm.schemas import ResponseModel


class ActivityEventResponse(ResponseModel):
    id: UUID
    actor_id: UUID | None
    type: ActivityType
    target_id: UUID
    to_status: ReportStatus | None
    at: datetime
