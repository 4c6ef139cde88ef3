"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.errors import ApiError, ErrorCode
from berm.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one hit for `subject`, or raise `rate_limited`. It counts only if `session` commits."""
    has_expired = RateLimitWindow.expires_at <= now
    next_expiry = now + limit.window
    statement = (
        insert(RateLimitWindow)
        .values(key=limit.build_key(subject), hit_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "hit_count": case((has_expired, 1), else_=RateLimitWindow.hit_count + 1),
                "expires_at": case((has_expired, next_expiry), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.hit_count, RateLimitWindow.expires_at)
    )
    hit_count, expires_at = (await session.execute(statement)).one()
    if hit_count > limit.max_hit_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit {limit.name} allows {limit.max_hit_count} requests per {limit.window}",
            {"retryAfterSeconds": math.ceil((expires_at - now).total_seconds())},
        )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        delete(RateLimitWindow).where(RateLimitWindow.key == limit.build_key(subject))
    )
