"""The report document: what the API returns and the phone's replica stores."""

from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from berm.reports.enums import Category, PhotoStage, Priority, ReportStatus
from berm.schemas import ResponseModel


class ReportField(StrEnum):
    """The units of last-write-wins. `location` is `lat`, `lng` and `accuracyM` together."""

    TITLE = "title"
    DESCRIPTION = "description"
    CATEGORY = "category"
    PROJECT_ID = "projectId"
    PRIORITY = "priority"
    LOCATION = "location"
    ASSIGNEE_ID = "assigneeId"
    DUE_DATE = "dueDate"


class PhotoDocument(ResponseModel):
    id: UUID
    report_id: UUID
    client_id: UUID
    storage_path: str
    width: int
    height: int
    stage: PhotoStage
    uploaded_by: UUID | None
    taken_at: datetime
    upload_state: Literal["uploaded"] = "uploaded"


class StatusChangeDocument(ResponseModel):
    id: UUID
    client_id: UUID
    from_status: ReportStatus = Field(alias="from")
    to_status: ReportStatus = Field(alias="to")
    by_user_id: UUID | None
    note: str | None
    at: datetime


class CommentDocument(ResponseModel):
    id: UUID
    client_id: UUID
    author_id: UUID | None
    body: str
    created_at: datetime


class ReportDocument(ResponseModel):
    id: UUID
    org_id: UUID
    client_id: UUID
    number: int
    version: int
    reference: str | None
    title: str
    description: str
    category: Category
    project_id: UUID | None
    priority: Priority
    status: ReportStatus
    lat: float
    lng: float
    accuracy_m: float | None
    assignee_id: UUID | None
    due_date: date | None
    field_updated_at: dict[ReportField, datetime]
    created_by: UUID | None
    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None
    photos: list[PhotoDocument]
    comments: list[CommentDocument]
    status_changes: list[StatusChangeDocument]


class WriteNotice(ResponseModel):
    """A part of an accepted write that was not applied."""

    code: Literal["edit_superseded", "assignee_unavailable"]
    field: ReportField


class ReportWriteResult(ReportDocument):
    notices: list[WriteNotice]


class ReportFeedPage(ResponseModel):
    items: list[ReportDocument]
    has_more: bool
    feed_epoch: UUID
    # The organisation's highest version and, on a backfill's first page only, its report count.
    latest_version: int
    total_count: int | None
