from collections import Counter, defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.dashboard.charts import load_category_counts, load_daily_counts
from berm.dashboard.counters import load_backlog, load_counters
from berm.dashboard.events import load_recent_events
from berm.dashboard.schemas import DashboardResponse, ProjectProgress
from berm.organisations.calendar import get_local_date
from berm.organisations.models import Organisation
from berm.projects.models import Project, ProjectStatus
from berm.projects.schemas import StatusCounts
from berm.projects.statistics import calculate_progress
from berm.reports.models import Report

CountsByProject = defaultdict[UUID | None, Counter[str]]


async def count_by_project_and_status(session: AsyncSession, org_id: UUID) -> CountsByProject:
    rows = await session.execute(
        select(Report.project_id, Report.status, func.count())
        .where(Report.org_id == org_id)
        .group_by(Report.project_id, Report.status)
    )
    counts: CountsByProject = defaultdict(Counter)
    for project_id, status, report_count in rows:
        counts[project_id][status] = report_count
    return counts


async def load_project_progress(
    session: AsyncSession, org_id: UUID, counts: CountsByProject
) -> list[ProjectProgress]:
    rows = await session.execute(
        select(Project.id, Project.name)
        .where(Project.org_id == org_id, Project.status == ProjectStatus.ACTIVE)
        .order_by(func.lower(Project.name), Project.code)
    )
    return [
        ProjectProgress(
            id=row.id, name=row.name, progress=calculate_progress(StatusCounts(**counts[row.id]))
        )
        for row in rows
    ]


async def load_dashboard(session: AsyncSession, org_id: UUID, now: datetime) -> DashboardResponse:
    organisation = await session.get_one(Organisation, org_id)
    today = get_local_date(now, organisation.time_zone)
    counts_by_project = await count_by_project_and_status(session, org_id)
    totals: Counter[str] = sum(counts_by_project.values(), Counter())
    status_counts = StatusCounts(**totals)
    days = await load_daily_counts(session, organisation, today)
    return DashboardResponse(
        report_count=totals.total(),
        counters=await load_counters(session, org_id, today, status_counts, days),
        backlog=await load_backlog(session, org_id, status_counts),
        categories=await load_category_counts(session, org_id),
        days=days,
        projects=await load_project_progress(session, org_id, counts_by_project),
        events=await load_recent_events(session, org_id),
    )
