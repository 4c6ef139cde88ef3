from datetime import datetime

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import SignIn, SignInCode
from berm.accounts.tokens import REFRESH_TOKEN_LIFETIME
from berm.delivery.models import OutgoingEmail, OutgoingPush
from berm.notifications.inbox import delete_old_inbox_items
from berm.passkeys.models import PasskeyChallenge
from berm.rate_limits.models import RateLimitWindow

EXPIRING_MODELS = (OutgoingEmail, OutgoingPush, SignInCode, PasskeyChallenge, RateLimitWindow)


async def delete_expired_rows(session: AsyncSession, now: datetime) -> None:
    for model in EXPIRING_MODELS:
        await session.execute(delete(model).where(model.expires_at <= now))
    await session.execute(delete(SignIn).where(SignIn.refreshed_at <= now - REFRESH_TOKEN_LIFETIME))
    await delete_old_inbox_items(session, now)


async def delete_consumed_tasks(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport only marks a consumed task as invisible."""
    await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
