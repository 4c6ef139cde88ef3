"""Composes pushes in the recipient's language."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import Account, Language
from berm.delivery.service import lock_mergeable_push, postpone_push, queue_push
from berm.members.models import User
from berm.notifications.models import NotificationType
from berm.reports.models import Report

# Each assignment restarts this delay, so a batch yields one push however long it takes to upload.
ASSIGNMENT_PUSH_DELAY = timedelta(seconds=5)

PUSH_TEXTS = {
    Language.ENGLISH: {
        "assignment_body": "{actor} assigned this report to you",
        "merged_title": "{count} reports were assigned to you",
        "merged_body": "Latest: {report}",
    },
    Language.DUTCH: {
        "assignment_body": "{actor} heeft deze melding aan jou toegewezen",
        "merged_title": "Er zijn {count} meldingen aan je toegewezen",
        "merged_body": "Laatste: {report}",
    },
}


def format_report_label(report: Report) -> str:
    return f"#{report.number} {report.title}"


def queue_comment_push(
    session: AsyncSession, recipient: User, actor: User, report: Report, excerpt: str, now: datetime
) -> None:
    queue_push(
        session,
        recipient.id,
        now,
        title=format_report_label(report),
        body=f"{actor.display_name}: {excerpt}",
        report_id=report.id,
    )


async def queue_assignment_push(
    session: AsyncSession, recipient: User, actor: User, report: Report, now: datetime
) -> None:
    account = await session.get_one(Account, recipient.auth_id)
    texts = PUSH_TEXTS[account.language]
    push = await lock_mergeable_push(session, recipient.id, NotificationType.ASSIGNMENT, now)
    if push is None:
        queue_push(
            session,
            recipient.id,
            now,
            title=format_report_label(report),
            body=texts["assignment_body"].format(actor=actor.display_name),
            report_id=report.id,
            merge_key=NotificationType.ASSIGNMENT,
            delay=ASSIGNMENT_PUSH_DELAY,
        )
    elif push.report_id != report.id:
        push.merged_count += 1
        push.title = texts["merged_title"].format(count=push.merged_count)
        push.body = texts["merged_body"].format(report=format_report_label(report))
        push.report_id = None
        postpone_push(session, push, now, ASSIGNMENT_PUSH_DELAY)
