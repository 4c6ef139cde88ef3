"""The series of the category chart and the 30-day chart."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from berm.dashboard.schemas import CategoryCount, DailyCount
from berm.organisations.calendar import get_day_end, get_day_start
from berm.organisations.models import Organisation
from berm.reports.enums import Category
from berm.reports.models import Report

CHART_DAY_COUNT = 30


async def load_category_counts(session: AsyncSession, org_id: UUID) -> list[CategoryCount]:
    rows = await session.execute(
        select(Report.category, func.count())
        .where(Report.org_id == org_id)
        .group_by(Report.category)
    )
    counts = dict.fromkeys(Category, 0) | dict(rows.all())
    return [
        CategoryCount(category=category, report_count=count)
        for category, count in sorted(counts.items(), key=lambda item: -item[1])
    ]


async def count_by_interval(
    session: AsyncSession,
    org_id: UUID,
    column: InstrumentedAttribute[datetime | None],
    boundaries: list[datetime],
) -> list[int]:
    """Count the reports whose `column` lies between each pair of consecutive `boundaries`."""
    bucket = func.width_bucket(column, literal(boundaries, ARRAY(DateTime(timezone=True))))
    rows = await session.execute(
        select(bucket.label("bucket"), func.count())
        .where(Report.org_id == org_id, column >= boundaries[0], column < boundaries[-1])
        .group_by("bucket")
    )
    counts = dict(rows.all())
    return [counts.get(bucket_number, 0) for bucket_number in range(1, len(boundaries))]


async def load_daily_counts(
    session: AsyncSession, organisation: Organisation, today: date
) -> list[DailyCount]:
    days = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    # Computed here, not with AT TIME ZONE: PostgreSQL may lack a zone name that a phone reports.
    boundaries = [get_day_start(day, organisation.time_zone) for day in days]
    boundaries.append(get_day_end(today, organisation.time_zone))
    created = await count_by_interval(session, organisation.id, Report.created_at, boundaries)
    completed = await count_by_interval(session, organisation.id, Report.completed_at, boundaries)
    return [
        DailyCount(day=day, created_count=created_count, completed_count=completed_count)
        for day, created_count, completed_count in zip(days, created, completed, strict=True)
    ]
