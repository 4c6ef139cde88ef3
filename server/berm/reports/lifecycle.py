"""Moves a report between statuses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.transitions import TRANSITION_RULES
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.errors import ApiError, ErrorCode, InvalidFieldError
from berm.members.models import User
from berm.notifications.service import notify_work_returned
from berm.reports.documents import ReportWriteResult
from berm.reports.enums import ReportStatus
from berm.reports.models import Report, StatusChange
from berm.reports.schemas import ChangeStatusRequest
from berm.reports.writing import begin_write, clamp_action_time, finish_write


def check_transition(user: User, report: Report, request: ChangeStatusRequest) -> None:
    transition = f"{request.from_status} to {request.to_status}"
    rule = TRANSITION_RULES.get((request.from_status, request.to_status))
    if rule is None:
        raise InvalidFieldError("to", f"the lifecycle has no transition from {transition}")
    is_permitted_assignee = report.assignee_id == user.id and user.role in rule.assignee_roles
    if user.role not in rule.roles and not is_permitted_assignee:
        raise ApiError(
            ErrorCode.FORBIDDEN, f"Role {user.role} may not move this report from {transition}"
        )
    if report.status != request.from_status:
        raise ApiError(
            ErrorCode.STATUS_CONFLICT,
            f"The status is {report.status}, not {request.from_status}",
            {"status": report.status.value},
        )
    if rule.requires_note and not request.note:
        raise InvalidFieldError("note", f"is required for the transition from {transition}")


async def change_status(
    session: AsyncSession, user: User, report_id: UUID, request: ChangeStatusRequest, now: datetime
) -> ReportWriteResult:
    write = await begin_write(session, user, report_id, request.client_id)
    if isinstance(write, ReportWriteResult):
        return write
    report = write.report
    check_transition(user, report, request)

    changed_at = clamp_action_time(request.at, now, earliest=report.created_at)
    report.status = request.to_status
    if report.status == ReportStatus.COMPLETED:
        report.completed_at = changed_at
    elif report.status != ReportStatus.CLOSED:
        report.completed_at = None
    status_change = StatusChange(
        report_id=report.id,
        client_id=request.client_id,
        from_status=request.from_status,
        to_status=request.to_status,
        by_user_id=user.id,
        note=request.note or None,
        at=changed_at,
    )
    session.add(status_change)
    event = build_activity_event(
        user, ActivityType.STATUS_CHANGED, report.id, changed_at, report.status
    )
    if request.from_status == ReportStatus.COMPLETED and report.status == ReportStatus.IN_PROGRESS:
        await notify_work_returned(session, user, report, request.note or "", now)
    return await finish_write(session, write, changed_at, event=event)
