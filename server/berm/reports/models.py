from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, OptionalUserKey, OrganisationKey, PrimaryKey
from berm.reports.enums import Category, PhotoStage, Priority, ReportStatus

ReportKey = Annotated[UUID, mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), index=True)]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("org_id", "client_id"),
        UniqueConstraint("org_id", "number"),
        UniqueConstraint("org_id", "version"),
        Index(None, "org_id", "category"),
        Index(None, "org_id", "created_at"),
        Index(None, "org_id", "completed_at"),
        Index(None, "org_id", "project_id", "status"),
        Index(
            "ix_reports_unfinished",
            "org_id",
            "status",
            "due_date",
            postgresql_where=text("status IN ('new', 'inspected', 'planned', 'in_progress')"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationKey]
    client_id: Mapped[UUID]
    number: Mapped[int]
    version: Mapped[int] = mapped_column(BigInteger)
    # The id that an imported report had in its source system.
    reference: Mapped[str | None]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[Category]
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="SET NULL"))
    priority: Mapped[Priority] = mapped_column(default=Priority.NORMAL)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.NEW)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    assignee_id: Mapped[OptionalUserKey]
    due_date: Mapped[date | None]
    # ISO timestamps by JSON field name; a field that was never edited dates from `created_at`.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    created_by: Mapped[OptionalUserKey]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationKey]
    report_id: Mapped[ReportKey]
    client_id: Mapped[UUID]
    # Relative to MEDIA_DIRECTORY.
    storage_path: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    stage: Mapped[PhotoStage] = mapped_column(default=PhotoStage.BEFORE)
    uploaded_by: Mapped[OptionalUserKey]
    taken_at: Mapped[datetime]


class StatusChange(Base):
    __tablename__ = "status_changes"

    id: Mapped[PrimaryKey]
    report_id: Mapped[ReportKey]
    client_id: Mapped[UUID]
    # Orders the history: `at` comes from different phones' clocks.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    from_status: Mapped[ReportStatus]
    to_status: Mapped[ReportStatus]
    by_user_id: Mapped[OptionalUserKey]
    note: Mapped[str | None]
    at: Mapped[datetime]


class Comment(Base):
    __tablename__ = "comments"

    id: Mapped[PrimaryKey]
    report_id: Mapped[ReportKey]
    client_id: Mapped[UUID]
    author_id: Mapped[OptionalUserKey]
    body: Mapped[str]
    created_at: Mapped[datetime]


class WriteReceipt(Base):
    """Records that the write with this `client_id` was applied, so a retry changes nothing."""

    __tablename__ = "write_receipts"
    __table_args__ = (
        Index(None, "removed_photo_id", postgresql_where=text("removed_photo_id IS NOT NULL")),
    )

    org_id: Mapped[OrganisationKey] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[ReportKey]
    notices: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    # A repeated removal finds its report through this, because the photo row is gone.
    removed_photo_id: Mapped[UUID | None]
