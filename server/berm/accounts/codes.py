"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.emails import render_sign_in_code_email
from berm.accounts.models import Account, Language, SignInCode
from berm.delivery.service import queue_email
from berm.errors import ApiError, ErrorCode
from berm.limits import SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES
from berm.rate_limits.service import RateLimit, consume_rate_limit, reset_rate_limit
from berm.settings import Settings

CODE_LIFETIME = timedelta(minutes=SIGN_IN_CODE_LIFETIME_MINUTES)
MAX_ATTEMPTS_PER_CODE = 5
CODE_REQUEST_LIMIT = RateLimit("code_requests_per_address", 5, timedelta(minutes=15))
# A resend issues a fresh code with fresh attempts; these bound the guesses across resends.
CODE_ATTEMPT_LIMITS = (
    RateLimit("hourly_code_attempts_per_address", 10, timedelta(hours=1)),
    RateLimit("daily_code_attempts_per_address", 20, timedelta(days=1)),
)


def hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of a million possible values is reversed at once.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign_in_code:{email}:{code}".encode(), "sha256").hexdigest()


async def send_code(
    session: AsyncSession, settings: Settings, email: str, language: Language | None, now: datetime
) -> None:
    """Replace the code of `email`, and queue the e-mail that carries the new one."""
    code = f"{secrets.randbelow(10**SIGN_IN_CODE_LENGTH):0{SIGN_IN_CODE_LENGTH}}"
    expires_at = now + CODE_LIFETIME
    values = {
        "code_hash": hash_code(settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": expires_at,
    }
    # The code row is locked before the rate limit rows, in the same order as in `consume_code`.
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await consume_rate_limit(session, CODE_REQUEST_LIMIT, email, now)
    if language is None:
        language = await session.scalar(select(Account.language).where(Account.email == email))
    content = render_sign_in_code_email(code, language or Language.ENGLISH)
    queue_email(session, email, content, now, expires_at)


async def consume_code(
    session: AsyncSession, settings: Settings, email: str, code: str, now: datetime
) -> None:
    """Raise unless `code` is the current code of `email`."""
    stored = await session.get(SignInCode, email, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= now
        or stored.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "The code is expired, used or out of attempts")
    for limit in CODE_ATTEMPT_LIMITS:
        await consume_rate_limit(session, limit, email, now)
    if not hmac.compare_digest(stored.code_hash, hash_code(settings, email, code)):
        stored.failed_attempt_count += 1
        # Raising rolls the request back, and the failed attempt must count.
        await session.commit()
        remaining_attempts = MAX_ATTEMPTS_PER_CODE - stored.failed_attempt_count
        raise ApiError(
            ErrorCode.CODE_INCORRECT,
            "The code is incorrect",
            {"remainingAttempts": remaining_attempts},
        )
    await session.delete(stored)
    for limit in (CODE_REQUEST_LIMIT, *CODE_ATTEMPT_LIMITS):
        await reset_rate_limit(session, limit, email)
