from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from berm.access.dependencies import CurrentUser, require_permission
from berm.access.permissions import Permission
from berm.context import Now, Session
from berm.members.models import User
from berm.projects import service
from berm.projects.queries import load_project, load_projects
from berm.projects.schemas import (
    CreateProjectRequest,
    ProjectListResponse,
    ProjectMembersRequest,
    ProjectResponse,
    UpdateProjectRequest,
)

router = APIRouter(prefix="/projects", tags=["projects"])

ProjectId = Annotated[UUID, Path(alias="id")]
ProjectManager = Annotated[User, Depends(require_permission(Permission.MANAGE_PROJECTS))]


@router.get("")
async def list_projects(session: Session, user: CurrentUser, now: Now) -> ProjectListResponse:
    return ProjectListResponse(items=await load_projects(session, user.org_id, now))


@router.post("", status_code=201)
async def create_project(
    body: CreateProjectRequest, session: Session, user: ProjectManager, now: Now
) -> ProjectResponse:
    project = await service.create_project(session, user, body, now)
    return await load_project(session, project, now)


@router.patch("/{id}")
async def update_project(
    project_id: ProjectId,
    body: UpdateProjectRequest,
    session: Session,
    user: ProjectManager,
    now: Now,
) -> ProjectResponse:
    project = await service.update_project(session, user, project_id, body)
    return await load_project(session, project, now)


@router.put("/{id}/members")
async def set_project_members(
    project_id: ProjectId,
    body: ProjectMembersRequest,
    session: Session,
    user: ProjectManager,
    now: Now,
) -> ProjectResponse:
    project = await service.set_project_members(session, user, project_id, body.member_ids, now)
    return await load_project(session, project, now)
