"""Bounds the feed reads that one process serves at a time.

One commit makes every listening phone pull. Without a bound those pulls fill the connection pool
and the event loop, and the next write waits behind all of them.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request

from berm.database import POOL_TIMEOUT_SECONDS
from berm.errors import ApiError, ErrorCode

FEED_SLOT_COUNT = 3


async def hold_feed_slot(request: Request) -> AsyncIterator[None]:
    slots: asyncio.Semaphore = request.app.state.feed_slots
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await slots.acquire()
    except TimeoutError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The change feed is busy; retry") from error
    try:
        yield
    finally:
        slots.release()
