"""Reads projects with their members and statistics."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from berm.organisations.calendar import get_local_date
from berm.organisations.models import Organisation
from berm.projects.models import Project, ProjectMember
from berm.projects.schemas import ProjectResponse, ProjectStatistics
from berm.projects.statistics import load_project_statistics
from berm.reports.models import Report

MEMBER_IDS = (
    select(
        func.array_agg(
            aggregate_order_by(ProjectMember.user_id, ProjectMember.added_at, ProjectMember.user_id)
        )
    )
    .where(ProjectMember.project_id == Project.id)
    .scalar_subquery()
)


def build_response(
    project: Project, member_ids: list[UUID] | None, statistics: ProjectStatistics
) -> ProjectResponse:
    return ProjectResponse(
        id=project.id,
        org_id=project.org_id,
        code=project.code,
        name=project.name,
        category=project.category,
        start_date=project.start_date,
        end_date=project.end_date,
        status=project.status,
        created_by=project.created_by,
        member_ids=member_ids or [],
        **dict(statistics),
    )


async def load_projects(
    session: AsyncSession, org_id: UUID, now: datetime, project_id: UUID | None = None
) -> list[ProjectResponse]:
    """All projects of the organisation by name, or only `project_id`."""
    project_conditions = [Project.org_id == org_id]
    report_conditions = [Report.org_id == org_id]
    if project_id is not None:
        project_conditions.append(Project.id == project_id)
        report_conditions.append(Report.project_id == project_id)

    organisation = await session.get_one(Organisation, org_id)
    today = get_local_date(now, organisation.time_zone)
    statistics = await load_project_statistics(session, today, *report_conditions)
    rows = await session.execute(
        select(Project, MEMBER_IDS)
        .where(*project_conditions)
        .order_by(func.lower(Project.name), Project.code)
    )
    return [
        build_response(project, member_ids, statistics.get(project.id, ProjectStatistics()))
        for project, member_ids in rows
    ]


async def load_project(session: AsyncSession, project: Project, now: datetime) -> ProjectResponse:
    [response] = await load_projects(session, project.org_id, now, project.id)
    return response
