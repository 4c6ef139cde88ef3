"""Notifies members of report changes, in the transaction that makes the change.

Call these under the organisation lock, after updating `report`, and never for a repeated write.
They run no query when nobody is to be notified.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import MANAGEMENT_ROLES
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.notifications.models import InboxItem, NotificationType
from berm.notifications.pushes import queue_assignment_push, queue_comment_push
from berm.reports.enums import Priority
from berm.reports.models import Report

EXCERPT_MAX_LENGTH = 140


async def notify_report_created(
    session: AsyncSession, actor: User, report: Report, now: datetime
) -> None:
    """Covers an assignment made at creation too."""
    await notify_report_assigned(session, actor, report, now)
    if report.priority == Priority.URGENT:
        is_recipient = User.role.in_(MANAGEMENT_ROLES) & User.id.is_distinct_from(
            report.assignee_id
        )
        recipients = await find_recipients(session, actor, is_recipient)
        await add_inbox_items(
            session, NotificationType.URGENT_REPORT, recipients, actor, report, now
        )


async def notify_report_assigned(
    session: AsyncSession, actor: User, report: Report, now: datetime
) -> None:
    """Call when `report.assignee_id` has changed."""
    recipients = await find_recipients_by_id(session, actor, report.assignee_id)
    await add_inbox_items(session, NotificationType.ASSIGNMENT, recipients, actor, report, now)
    for recipient in recipients:
        if recipient.notify_on_assignment:
            await queue_assignment_push(session, recipient, actor, report, now)


async def notify_comment_added(
    session: AsyncSession, actor: User, report: Report, body: str, now: datetime
) -> None:
    recipients = await find_recipients_by_id(session, actor, report.assignee_id, report.created_by)
    excerpt = create_excerpt(body)
    await add_inbox_items(
        session, NotificationType.COMMENT, recipients, actor, report, now, excerpt
    )
    for recipient in recipients:
        if recipient.id == report.assignee_id and recipient.notify_on_comment:
            queue_comment_push(session, recipient, actor, report, excerpt, now)


async def notify_work_returned(
    session: AsyncSession, actor: User, report: Report, note: str, now: datetime
) -> None:
    """Call on the transition from completed to in progress."""
    recipients = await find_recipients_by_id(session, actor, report.assignee_id)
    excerpt = create_excerpt(note)
    await add_inbox_items(
        session, NotificationType.WORK_RETURNED, recipients, actor, report, now, excerpt
    )


def create_excerpt(text: str) -> str:
    single_line = " ".join(text.split())
    if len(single_line) <= EXCERPT_MAX_LENGTH:
        return single_line
    return single_line[: EXCERPT_MAX_LENGTH - 1] + "…"


async def find_recipients(
    session: AsyncSession, actor: User, condition: ColumnElement[bool]
) -> Sequence[User]:
    recipients = await session.scalars(
        select(User).where(
            User.org_id == actor.org_id,
            User.status == MemberStatus.ACTIVE,
            User.id != actor.id,
            condition,
        )
    )
    return recipients.all()


async def find_recipients_by_id(
    session: AsyncSession, actor: User, *user_ids: UUID | None
) -> Sequence[User]:
    recipient_ids = set(user_ids) - {None, actor.id}
    if not recipient_ids:
        return []
    return await find_recipients(session, actor, User.id.in_(recipient_ids))


async def add_inbox_items(
    session: AsyncSession,
    notification_type: NotificationType,
    recipients: Sequence[User],
    actor: User,
    report: Report,
    now: datetime,
    excerpt: str | None = None,
) -> None:
    if not recipients:
        return
    session.add_all(
        InboxItem(
            recipient_id=recipient.id,
            actor_id=actor.id,
            report_id=report.id,
            type=notification_type,
            excerpt=excerpt,
            created_at=now,
        )
        for recipient in recipients
    )
    await publish_change(session, actor.org_id, Resource.INBOX)
