from datetime import datetime
from uuid import uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.activity.models import ActivityType
from berm.activity.service import record_activity
from berm.live.publishing import Resource, publish_change
from berm.members.models import User
from berm.notifications.service import notify_report_created
from berm.organisations.locking import (
    allocate_report_numbers,
    allocate_report_versions,
    lock_organisation,
)
from berm.reports import field_rules
from berm.reports.documents import ReportWriteResult
from berm.reports.models import Report
from berm.reports.schemas import CreateReportRequest
from berm.reports.writing import (
    ReportWrite,
    add_receipt,
    clamp_action_time,
    find_previous_result,
    read_write_result,
)

SELECT_ID_BY_CLIENT_ID = select(Report.id).where(
    Report.org_id == bindparam("org_id"), Report.client_id == bindparam("client_id")
)


async def create_report(
    session: AsyncSession, user: User, request: CreateReportRequest, now: datetime
) -> tuple[ReportWriteResult, bool]:
    """Return the report, and whether this call created it."""
    organisation = await lock_organisation(session, user.org_id)
    existing_id = await session.scalar(
        SELECT_ID_BY_CLIENT_ID, {"org_id": user.org_id, "client_id": request.client_id}
    )
    if existing_id is not None:
        result = await find_previous_result(session, user.org_id, existing_id, request.client_id)
        return result or await read_write_result(session, user.org_id, existing_id), False

    created_at = clamp_action_time(request.created_at, now)
    check_permission(user, Permission.CONTRIBUTE)
    if request.assignee_id or request.due_date:
        check_permission(user, Permission.SCHEDULE_REPORTS)
    field_rules.check_location(request.lat, request.lng)
    field_rules.check_due_date(request.due_date, created_at, organisation.time_zone)
    await field_rules.check_project(session, user.org_id, request.project_id)
    is_unassigned = await field_rules.is_assignee_unavailable(
        session, user.org_id, request.assignee_id
    )

    report = Report(
        **request.model_dump(exclude={"created_at", "assignee_id"}),
        id=uuid4(),
        org_id=user.org_id,
        number=allocate_report_numbers(organisation, 1)[0],
        version=allocate_report_versions(organisation, 1)[0],
        assignee_id=None if is_unassigned else request.assignee_id,
        field_updated_at={},
        created_by=user.id,
        created_at=created_at,
        updated_at=created_at,
    )
    session.add(report)
    event = record_activity(session, user, ActivityType.REPORT_CREATED, report.id, created_at)
    await session.flush()

    # The report row itself deduplicates a creation; a receipt is needed only to repeat a notice.
    notices = [field_rules.ASSIGNEE_UNAVAILABLE] if is_unassigned else []
    if notices:
        add_receipt(session, ReportWrite(organisation, report, request.client_id), notices)
    await notify_report_created(session, user, report, now)
    await publish_change(session, user.org_id, Resource.REPORTS, event=event)
    # A new report has no children, which saves reading the document back.
    columns = {name: getattr(report, name) for name in Report.__table__.columns.keys()}  # noqa: SIM118
    result = ReportWriteResult(
        **columns, photos=[], comments=[], status_changes=[], notices=notices
    )
    return result, True
