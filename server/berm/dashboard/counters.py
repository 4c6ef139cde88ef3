"""The four counters and the backlog."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.dashboard.schemas import DailyCount, DashboardBacklog, DashboardCounters
from berm.organisations.calendar import get_week_start
from berm.projects.schemas import StatusCounts
from berm.reports.conditions import is_overdue
from berm.reports.enums import Priority, ReportStatus
from berm.reports.models import Report


async def load_counters(
    session: AsyncSession, org_id: UUID, today: date, counts: StatusCounts, days: list[DailyCount]
) -> DashboardCounters:
    overdue = await session.execute(
        select(func.count()).where(Report.org_id == org_id, is_overdue(today))
    )
    week_start = get_week_start(today)
    return DashboardCounters(
        open_count=counts.new + counts.inspected + counts.planned,
        in_progress_count=counts.in_progress,
        overdue_count=overdue.scalar_one(),
        completed_this_week_count=sum(
            daily.completed_count for daily in days if daily.day >= week_start
        ),
    )


async def load_backlog(
    session: AsyncSession, org_id: UUID, counts: StatusCounts
) -> DashboardBacklog:
    result = await session.execute(
        select(
            func.count().filter(Report.priority == Priority.URGENT), func.min(Report.created_at)
        ).where(Report.org_id == org_id, Report.status == ReportStatus.NEW)
    )
    urgent_new_count, oldest_new_created_at = result.one()
    return DashboardBacklog(
        new_count=counts.new,
        urgent_new_count=urgent_new_count,
        oldest_new_created_at=oldest_new_created_at,
        inspected_count=counts.inspected,
        completed_count=counts.completed,
    )
