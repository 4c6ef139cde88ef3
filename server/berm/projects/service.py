"""Project writes. Each takes the organisation lock, so its checks hold until commit."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.scoping import get_scoped
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.errors import ApiError, ErrorCode, InvalidFieldError
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.organisations.locking import lock_organisation
from berm.projects.models import Project, ProjectMember
from berm.projects.schemas import CreateProjectRequest, UpdateProjectRequest

NULLABLE_FIELDS = {"start_date", "end_date"}


async def validate_project(session: AsyncSession, project: Project) -> None:
    if project.start_date and project.end_date and project.end_date < project.start_date:
        raise InvalidFieldError("endDate", f"must not be before startDate {project.start_date}")
    has_duplicate_code = exists().where(
        Project.org_id == project.org_id,
        Project.id != project.id,
        func.lower(Project.code) == func.lower(project.code),
    )
    # A flush of the pending code would violate the unique constraint before this check ran.
    with session.no_autoflush:
        if await session.scalar(select(has_duplicate_code)):
            raise ApiError(ErrorCode.PROJECT_CODE_TAKEN, f"Project code {project.code!r} is in use")


async def create_project(
    session: AsyncSession, user: User, request: CreateProjectRequest, now: datetime
) -> Project:
    await lock_organisation(session, user.org_id)
    project = Project(id=uuid4(), org_id=user.org_id, created_by=user.id, **dict(request))
    await validate_project(session, project)
    session.add(project)
    event = build_activity_event(user, ActivityType.PROJECT_CREATED, project.id, now)
    await publish_change(session, user.org_id, Resource.PROJECTS, event=event)
    return project


async def update_project(
    session: AsyncSession, user: User, project_id: UUID, request: UpdateProjectRequest
) -> Project:
    await lock_organisation(session, user.org_id)
    project = await get_scoped(session, Project, project_id, user.org_id)
    for field, value in request.model_dump(exclude_unset=True).items():
        if value is not None or field in NULLABLE_FIELDS:
            setattr(project, field, value)
    await validate_project(session, project)
    await publish_change(session, user.org_id, Resource.PROJECTS)
    return project


async def set_project_members(
    session: AsyncSession, user: User, project_id: UUID, member_ids: set[UUID], now: datetime
) -> Project:
    await lock_organisation(session, user.org_id)
    project = await get_scoped(session, Project, project_id, user.org_id)
    in_project = ProjectMember.project_id == project.id
    current_ids = set(await session.scalars(select(ProjectMember.user_id).where(in_project)))
    for member_id in member_ids - current_ids:
        member = await get_scoped(session, User, member_id, user.org_id)
        if member.status != MemberStatus.ACTIVE:
            raise InvalidFieldError("memberIds", f"member {member_id} has status {member.status}")
        session.add(ProjectMember(project_id=project.id, user_id=member_id, added_at=now))
    await session.execute(
        delete(ProjectMember).where(in_project, ProjectMember.user_id.in_(current_ids - member_ids))
    )
    await publish_change(session, user.org_id, Resource.PROJECTS)
    return project
