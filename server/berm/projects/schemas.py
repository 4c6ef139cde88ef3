from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from berm.limits import PROJECT_CODE_MAX_LENGTH, PROJECT_MAX_MEMBERS
from berm.organisations.schemas import Name
from berm.projects.models import ProjectStatus
from berm.reports.enums import Category
from berm.schemas import NoNul, RequestModel, ResponseModel, constrain_text

ProjectCode = Annotated[str, constrain_text(1, PROJECT_CODE_MAX_LENGTH), NoNul]


class CreateProjectRequest(RequestModel):
    code: ProjectCode
    name: Name
    category: Category
    start_date: date | None = None
    end_date: date | None = None


class UpdateProjectRequest(RequestModel):
    """An omitted field keeps its value. Null clears a date, and is ignored elsewhere."""

    code: ProjectCode | None = None
    name: Name | None = None
    category: Category | None = None
    status: ProjectStatus | None = None
    start_date: date | None = None
    end_date: date | None = None


class ProjectMembersRequest(RequestModel):
    member_ids: set[UUID] = Field(max_length=PROJECT_MAX_MEMBERS)


class StatusCounts(BaseModel):
    """Report counts, keyed by `ReportStatus` value."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    new: int = 0
    inspected: int = 0
    planned: int = 0
    in_progress: int = 0
    completed: int = 0
    closed: int = 0
    rejected: int = 0


class Extent(ResponseModel):
    south: float
    west: float
    north: float
    east: float


class ProjectStatistics(ResponseModel):
    progress: int = 0
    status_counts: StatusCounts = StatusCounts()
    overdue_count: int = 0
    # The bounding box of the project's reports; null without reports.
    extent: Extent | None = None


class ProjectResponse(ProjectStatistics):
    id: UUID
    org_id: UUID
    code: str
    name: str
    category: Category
    start_date: date | None
    end_date: date | None
    status: ProjectStatus
    created_by: UUID | None
    member_ids: list[UUID]


class ProjectListResponse(ResponseModel):
    items: list[ProjectResponse]
