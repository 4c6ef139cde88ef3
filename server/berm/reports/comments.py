from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.members.models import User
from berm.notifications.service import notify_comment_added
from berm.reports.documents import ReportWriteResult
from berm.reports.models import Comment
from berm.reports.schemas import AddCommentRequest
from berm.reports.writing import begin_write, clamp_action_time, finish_write


async def add_comment(
    session: AsyncSession, user: User, report_id: UUID, request: AddCommentRequest, now: datetime
) -> ReportWriteResult:
    write = await begin_write(session, user, report_id, request.client_id)
    if isinstance(write, ReportWriteResult):
        return write
    check_permission(user, Permission.CONTRIBUTE)

    created_at = clamp_action_time(request.created_at, now, earliest=write.report.created_at)
    comment = Comment(
        report_id=report_id,
        client_id=request.client_id,
        author_id=user.id,
        body=request.body,
        created_at=created_at,
    )
    session.add(comment)
    event = build_activity_event(user, ActivityType.COMMENT_ADDED, report_id, created_at)
    await notify_comment_added(session, user, write.report, request.body, now)
    return await finish_write(session, write, created_at, event=event)
