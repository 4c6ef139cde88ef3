"""Queues e-mails and pushes in the caller's transaction: they are sent only if it commits."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.delivery.job_queue import TaskName, enqueue_after_commit
from berm.delivery.models import OutgoingEmail, OutgoingPush
from berm.delivery.rendering import EmailContent

PUSH_LIFETIME = timedelta(hours=24)
# How long the task that the request enqueues may take before the periodic task assumes it lost.
FIRST_ATTEMPT_TIMEOUT = timedelta(seconds=10)


def queue_email(
    session: AsyncSession,
    recipient: str,
    content: EmailContent,
    now: datetime,
    expires_at: datetime,
) -> None:
    email = OutgoingEmail(
        id=uuid4(),
        recipient=recipient,
        subject=content.subject,
        text_body=content.text_body,
        html_body=content.html_body,
        next_attempt_at=now + FIRST_ATTEMPT_TIMEOUT,
        expires_at=expires_at,
    )
    session.add(email)
    enqueue_after_commit(session, TaskName.DELIVER_EMAIL, email.id)


def queue_push(
    session: AsyncSession,
    user_id: UUID,
    now: datetime,
    *,
    title: str,
    body: str,
    report_id: UUID,
    merge_key: str | None = None,
    delay: timedelta = timedelta(),
) -> None:
    """`delay` postpones the delivery, which gives later pushes time to merge into this one."""
    push = OutgoingPush(
        id=uuid4(),
        user_id=user_id,
        title=title,
        body=body,
        report_id=report_id,
        merge_key=merge_key,
        next_attempt_at=now + delay + FIRST_ATTEMPT_TIMEOUT,
        expires_at=now + PUSH_LIFETIME,
    )
    session.add(push)
    enqueue_after_commit(session, TaskName.DELIVER_PUSH, push.id, delay)


async def lock_mergeable_push(
    session: AsyncSession, user_id: UUID, merge_key: str, now: datetime
) -> OutgoingPush | None:
    """Return an undelivered push that no worker is sending, for the caller to rewrite."""
    return await session.scalar(
        select(OutgoingPush)
        .where(
            OutgoingPush.user_id == user_id,
            OutgoingPush.merge_key == merge_key,
            OutgoingPush.expires_at > now,
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def postpone_push(
    session: AsyncSession, push: OutgoingPush, now: datetime, delay: timedelta
) -> None:
    """Tasks that were enqueued earlier skip `push` until `delay` has passed."""
    push.held_until = now + delay
    push.next_attempt_at = now + delay + FIRST_ATTEMPT_TIMEOUT
    enqueue_after_commit(session, TaskName.DELIVER_PUSH, push.id, delay)
