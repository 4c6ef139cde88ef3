"""The activity feed."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.models import ActivityEvent
from berm.dashboard.schemas import DashboardEvent, EventReport
from berm.projects.models import Project
from berm.reports.models import Report, StatusChange

EVENT_COUNT = 20

FROM_STATUS = (
    select(StatusChange.from_status)
    .where(
        StatusChange.report_id == ActivityEvent.target_id,
        StatusChange.to_status == ActivityEvent.to_status,
        StatusChange.at == ActivityEvent.at,
    )
    .limit(1)
    .scalar_subquery()
    .label("from_status")
)


async def load_recent_events(session: AsyncSession, org_id: UUID) -> list[DashboardEvent]:
    rows = await session.execute(
        select(
            ActivityEvent, Report.client_id, Report.number, Report.title, Project.name, FROM_STATUS
        )
        .outerjoin(Report, Report.id == ActivityEvent.target_id)
        .outerjoin(Project, Project.id == ActivityEvent.target_id)
        .where(ActivityEvent.org_id == org_id)
        .order_by(ActivityEvent.at.desc())
        .limit(EVENT_COUNT)
    )
    events = []
    for row in rows:
        event = DashboardEvent.model_validate(row.ActivityEvent)
        event.report = EventReport.model_validate(row) if row.client_id else None
        event.project_name = row.name
        event.from_status = row.from_status
        events.append(event)
    return events
