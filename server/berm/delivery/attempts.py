"""Delivers one stored message, at least once."""

import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from aiosmtplib import SMTPRecipientsRefused
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import SignIn
from berm.delivery.models import OutgoingEmail, OutgoingMessage, OutgoingPush
from berm.delivery.push_gateway import PushGateway, PushMessage
from berm.delivery.smtp import send_email
from berm.members.models import MemberStatus, User
from berm.settings import Settings

logger = logging.getLogger(__name__)

Message = TypeVar("Message", bound=OutgoingMessage)

FIRST_PERMANENT_SMTP_CODE = 500
RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 15, 30, 60, 120, 300))
# A message that is enqueued again is not enqueued a third time within this period.
REENQUEUE_INTERVAL = timedelta(minutes=1)


async def attempt_delivery(
    session: AsyncSession,
    model: type[Message],
    message_id: UUID,
    now: datetime,
    send: Callable[[Message], Awaitable[None]],
) -> None:
    # The lock lasts until commit: a duplicate task skips the row, and a killed worker releases it.
    message = await session.get(model, message_id, with_for_update={"skip_locked": True})
    if message is None:
        return
    try:
        if message.expires_at > now:
            await send(message)
    except Exception as error:
        # The exception's text can quote a recipient, a token or the relay's credentials.
        logger.warning("Could not send %s %s: %s", model.__name__, message_id, type(error).__name__)
        retry_delay = RETRY_DELAYS[min(message.attempt_count, len(RETRY_DELAYS) - 1)]
        message.next_attempt_at = now + retry_delay
        message.attempt_count += 1
    else:
        await session.delete(message)


async def deliver_email(
    session: AsyncSession, settings: Settings, email_id: UUID, now: datetime
) -> None:
    async def send_unless_refused(email: OutgoingEmail) -> None:
        try:
            await send_email(settings, email)
        except SMTPRecipientsRefused as error:
            # Retrying an address that does not exist harms the sender's reputation.
            reply_code = error.recipients[0].code
            if reply_code < FIRST_PERMANENT_SMTP_CODE:
                raise
            logger.warning("Dropped OutgoingEmail %s: SMTP reply %d", email.id, reply_code)

    await attempt_delivery(session, OutgoingEmail, email_id, now, send_unless_refused)


async def deliver_push(
    session: AsyncSession, gateway: PushGateway, push_id: UUID, now: datetime
) -> None:
    async def send_push(push: OutgoingPush) -> None:
        stored_tokens = await session.scalars(
            select(SignIn.push_token)
            .join(User, User.auth_id == SignIn.account_id)
            .where(User.id == push.user_id, User.status == MemberStatus.ACTIVE)
        )
        if tokens := [token for token in stored_tokens if token]:
            await gateway.send(
                PushMessage(
                    tokens=tokens, title=push.title, body=push.body, report_id=push.report_id
                )
            )

    # Read without a lock, which would make a concurrent merge skip the row.
    held_until = await session.scalar(
        select(OutgoingPush.held_until).where(OutgoingPush.id == push_id)
    )
    if held_until is None or held_until <= now:
        await attempt_delivery(session, OutgoingPush, push_id, now, send_push)


async def claim_due_messages(
    session: AsyncSession, model: type[OutgoingMessage], now: datetime
) -> Sequence[UUID]:
    """Return the ids of messages whose last attempt failed or whose task was lost."""
    due_ids = (
        select(model.id)
        .where(model.next_attempt_at <= now, model.expires_at > now)
        .with_for_update(skip_locked=True)
    )
    claimed_ids = await session.scalars(
        update(model)
        .where(model.id.in_(due_ids))
        .values(next_attempt_at=now + REENQUEUE_INTERVAL)
        .returning(model.id)
    )
    return claimed_ids.all()
