from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from berm.database import Base, OptionalUserKey, OrganisationKey, PrimaryKey
from berm.reports.enums import ReportStatus


class ActivityType(StrEnum):
    REPORT_CREATED = "report_created"
    STATUS_CHANGED = "status_changed"
    COMMENT_ADDED = "comment_added"
    PROJECT_CREATED = "project_created"
    MEMBER_JOINED = "member_joined"


class ActivityEvent(Base):
    __tablename__ = "activity_events"
    __table_args__ = (Index(None, "org_id", "at"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationKey]
    actor_id: Mapped[OptionalUserKey]
    type: Mapped[ActivityType]
    # A report, project or user id, depending on `type`.
    target_id: Mapped[UUID]
    to_status: Mapped[ReportStatus | None]
    at: Mapped[datetime]
