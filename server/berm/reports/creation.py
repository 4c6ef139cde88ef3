from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.database import get_column_values
from berm.errors import ApiError
from berm.members.models import User
from berm.notifications.service import notify_report_created
from berm.organisations.locking import lock_organisation
from berm.reports import field_rules
from berm.reports.documents import ReportWriteResult
from berm.reports.enums import ReportStatus
from berm.reports.insertion import insert_report
from berm.reports.models import Report
from berm.reports.schemas import CreateReportRequest
from berm.reports.writing import (
    add_receipt,
    clamp_action_time,
    find_previous_result,
    read_write_result,
)

SELECT_ID_BY_CLIENT_ID = select(Report.id).where(
    Report.org_id == bindparam("org_id"), Report.client_id == bindparam("client_id")
)


async def read_previous_result(
    session: AsyncSession, org_id: UUID, report_id: UUID, client_id: UUID
) -> ReportWriteResult:
    result = await find_previous_result(session, org_id, report_id, client_id)
    return result or await read_write_result(session, org_id, report_id)


async def build_report(
    session: AsyncSession, user: User, request: CreateReportRequest, now: datetime
) -> Report:
    """Check the request. An unavailable assignee is left out of the returned report."""
    report = Report(
        **request.model_dump(exclude={"created_at"}),
        id=uuid4(),
        org_id=user.org_id,
        status=ReportStatus.NEW,
        field_updated_at={},
        created_by=user.id,
    )
    report.created_at = report.updated_at = clamp_action_time(request.created_at, now)

    check_permission(user, Permission.CONTRIBUTE)
    field_rules.check_location(report.lat, report.lng)
    if report.assignee_id or report.due_date:
        check_permission(user, Permission.SCHEDULE_REPORTS)
        # The lock keeps the assignee from being disabled or deleted before the insert.
        organisation = await lock_organisation(session, user.org_id)
        field_rules.check_due_date(report.due_date, report.created_at, organisation.time_zone)
        if await field_rules.is_assignee_unavailable(session, user.org_id, report.assignee_id):
            report.assignee_id = None
    return report


async def create_report(
    session: AsyncSession, user: User, request: CreateReportRequest, now: datetime
) -> tuple[ReportWriteResult, bool]:
    """Return the report, and whether this call created it."""
    org_id, client_id = user.org_id, request.client_id
    key = {"org_id": org_id, "client_id": client_id}
    try:
        report = await build_report(session, user, request, now)
    except ApiError:
        # The retry of a committed creation succeeds, even when its checks now fail.
        if existing_id := await session.scalar(SELECT_ID_BY_CLIENT_ID, key):
            return await read_previous_result(session, org_id, existing_id, client_id), False
        raise
    event = build_activity_event(user, ActivityType.REPORT_CREATED, report.id, report.created_at)
    if not await insert_report(session, report, event):
        await session.rollback()
        existing_id = (await session.scalars(SELECT_ID_BY_CLIENT_ID, key)).one()
        return await read_previous_result(session, org_id, existing_id, client_id), False

    notices = []
    # The report row itself deduplicates a creation; a receipt is needed only to repeat a notice.
    if report.assignee_id != request.assignee_id:
        notices.append(field_rules.ASSIGNEE_UNAVAILABLE)
        add_receipt(session, report, client_id, notices)
    await notify_report_created(session, user, report, now)
    # A new report has no children, which saves reading the document back.
    result = ReportWriteResult(
        **get_column_values(report), photos=[], comments=[], status_changes=[], notices=notices
    )
    return result, True
