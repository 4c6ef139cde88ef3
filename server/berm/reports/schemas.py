"""Request bodies. Each timestamp is when the user acted, and defaults to the time of arrival."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from berm import limits
from berm.reports.enums import Category, Priority, ReportStatus
from berm.schemas import Latitude, Longitude, NoNul, RequestModel, constrain_text

Title = Annotated[str, constrain_text(limits.TITLE_MIN_LENGTH, limits.TITLE_MAX_LENGTH), NoNul]
Description = Annotated[str, constrain_text(0, limits.DESCRIPTION_MAX_LENGTH), NoNul]
Note = Annotated[str, constrain_text(0, limits.NOTE_MAX_LENGTH), NoNul]
CommentBody = Annotated[str, constrain_text(1, limits.COMMENT_MAX_LENGTH), NoNul]
AccuracyMetres = Annotated[float, Field(ge=0)]


class CreateReportRequest(RequestModel):
    client_id: UUID
    created_at: AwareDatetime | None = None
    title: Title
    description: Description = ""
    category: Category
    project_id: UUID | None = None
    priority: Priority = Priority.NORMAL
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyMetres | None = None
    assignee_id: UUID | None = None
    due_date: date | None = None


class UpdateReportRequest(RequestModel):
    """Holds only the changed fields. Null clears `projectId`, `assigneeId` or `dueDate`."""

    client_id: UUID
    updated_at: AwareDatetime | None = None
    title: Title | None = None
    description: Description | None = None
    category: Category | None = None
    project_id: UUID | None = None
    priority: Priority | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyMetres | None = None
    assignee_id: UUID | None = None
    due_date: date | None = None

    @field_validator("title", "description", "category", "priority", "lat", "lng")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("must not be null; omit the field to keep its value")
        return value


class ChangeStatusRequest(RequestModel):
    client_id: UUID
    at: AwareDatetime | None = None
    from_status: ReportStatus = Field(alias="from")
    to_status: ReportStatus = Field(alias="to")
    note: Note | None = None


class AddCommentRequest(RequestModel):
    client_id: UUID
    created_at: AwareDatetime | None = None
    body: CommentBody
