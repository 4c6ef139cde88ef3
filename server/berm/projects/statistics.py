"""Aggregates of each project's reports."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.projects.schemas import Extent, ProjectStatistics, StatusCounts
from berm.reports.conditions import is_overdue
from berm.reports.models import Report


def calculate_progress(counts: StatusCounts) -> int:
    """The percentage of finished reports, rounded down. Rejected reports do not count."""
    finished_count = counts.completed + counts.closed
    unfinished_count = counts.new + counts.inspected + counts.planned + counts.in_progress
    total_count = finished_count + unfinished_count
    return finished_count * 100 // total_count if total_count else 0


def merge_status_rows(rows: list[Row[*tuple[Any, ...]]]) -> ProjectStatistics:
    counts = StatusCounts(**{row.status: row.report_count for row in rows})
    return ProjectStatistics(
        progress=calculate_progress(counts),
        status_counts=counts,
        overdue_count=sum(row.overdue_count for row in rows),
        extent=Extent(
            south=min(row.south for row in rows),
            west=min(row.west for row in rows),
            north=max(row.north for row in rows),
            east=max(row.east for row in rows),
        ),
    )


async def load_project_statistics(
    session: AsyncSession, today: date, *conditions: ColumnElement[bool]
) -> dict[UUID | None, ProjectStatistics]:
    """Statistics of the reports that match `conditions`, by project id."""
    rows = await session.execute(
        select(
            Report.project_id,
            Report.status,
            func.count().label("report_count"),
            func.count().filter(is_overdue(today)).label("overdue_count"),
            func.min(Report.lat).label("south"),
            func.min(Report.lng).label("west"),
            func.max(Report.lat).label("north"),
            func.max(Report.lng).label("east"),
        )
        .where(Report.project_id.is_not(None), *conditions)
        .group_by(Report.project_id, Report.status)
    )
    rows_by_project = defaultdict(list)
    for row in rows:
        rows_by_project[row.project_id].append(row)
    return {project_id: merge_status_rows(rows) for project_id, rows in rows_by_project.items()}
