"""The activity feed."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.activity.models import ActivityEvent
from berm.dashboard.schemas import DashboardEvent, EventReport
from berm.projects.models import Project
from berm.reports.models import Report

EVENT_COUNT = 20


async def load_recent_events(session: AsyncSession, org_id: UUID) -> list[DashboardEvent]:
    rows = await session.execute(
        select(ActivityEvent, Report.client_id, Report.number, Report.title, Project.name)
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
        events.append(event)
    return events
