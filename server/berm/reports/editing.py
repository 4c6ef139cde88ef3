"""Edits a report's fields. The last write wins per field, by the time of the user's action."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.errors import ApiError, ErrorCode
from berm.members.models import User
from berm.notifications.service import notify_report_assigned
from berm.reports import field_rules
from berm.reports.documents import ReportField, ReportWriteResult, WriteNotice
from berm.reports.enums import LOCKED_STATUSES, ReportStatus
from berm.reports.models import Report
from berm.reports.schemas import UpdateReportRequest
from berm.reports.writing import begin_write, clamp_action_time, finish_write

COLUMNS_BY_FIELD = {
    ReportField.TITLE: ("title",),
    ReportField.DESCRIPTION: ("description",),
    ReportField.CATEGORY: ("category",),
    ReportField.PROJECT_ID: ("project_id",),
    ReportField.PRIORITY: ("priority",),
    ReportField.LOCATION: ("lat", "lng", "accuracy_m"),
    ReportField.ASSIGNEE_ID: ("assignee_id",),
    ReportField.DUE_DATE: ("due_date",),
}

# The new column values of each edited field.
Edits = Mapping[ReportField, Mapping[str, object]]


def collect_edits(request: UpdateReportRequest) -> dict[ReportField, dict[str, object]]:
    return {
        field: {column: getattr(request, column) for column in columns}
        for field, columns in COLUMNS_BY_FIELD.items()
        if not request.model_fields_set.isdisjoint(columns)
    }


def check_edit_allowed(user: User, report: Report, edits: Edits) -> None:
    check_permission(user, Permission.CONTRIBUTE)
    if report.created_by != user.id or report.status != ReportStatus.NEW:
        check_permission(user, Permission.EDIT_ANY_REPORT)
    if ReportField.ASSIGNEE_ID in edits or ReportField.DUE_DATE in edits:
        check_permission(user, Permission.SCHEDULE_REPORTS)
    if report.status in LOCKED_STATUSES:
        raise ApiError(ErrorCode.REPORT_LOCKED, f"A {report.status} report's fields are locked")


def get_field_update_time(report: Report, field: ReportField) -> datetime:
    timestamp = report.field_updated_at.get(field)
    return datetime.fromisoformat(timestamp) if timestamp else report.created_at


def apply_edits(report: Report, edits: Edits, edited_at: datetime) -> list[WriteNotice]:
    """Apply each edit unless its field has a later one. Return a notice for each lost value."""
    notices = []
    for field, values in edits.items():
        if edited_at >= get_field_update_time(report, field):
            for column, value in values.items():
                setattr(report, column, value)
            report.field_updated_at = {**report.field_updated_at, field: edited_at.isoformat()}
        elif any(getattr(report, column) != value for column, value in values.items()):
            notices.append(WriteNotice(code="edit_superseded", field=field))
    return notices


async def update_report(
    session: AsyncSession, user: User, report_id: UUID, request: UpdateReportRequest, now: datetime
) -> ReportWriteResult:
    write = await begin_write(session, user, report_id, request.client_id)
    if isinstance(write, ReportWriteResult):
        return write
    report = write.report
    edits = collect_edits(request)

    check_edit_allowed(user, report, edits)
    if ReportField.LOCATION in edits:
        field_rules.check_location(request.lat, request.lng)
    field_rules.check_due_date(request.due_date, report.created_at, write.organisation.time_zone)
    await field_rules.check_project(session, user.org_id, request.project_id)
    notices = []
    if await field_rules.is_assignee_unavailable(session, user.org_id, request.assignee_id):
        del edits[ReportField.ASSIGNEE_ID]
        notices.append(field_rules.ASSIGNEE_UNAVAILABLE)

    previous_assignee_id = report.assignee_id
    edited_at = clamp_action_time(request.updated_at, now)
    notices += apply_edits(report, edits, edited_at)
    if report.assignee_id != previous_assignee_id:
        await notify_report_assigned(session, user, report, now)
    return await finish_write(session, write, edited_at, notices=notices)
