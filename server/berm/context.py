"""The process-wide collaborators of the API, and the dependencies that expose them to routes."""

from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from berm.delivery.job_queue import JobQueue
from berm.settings import Settings

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: AsyncEngine
    create_session: async_sessionmaker[AsyncSession]
    clock: Clock
    job_queue: JobQueue


async def get_context(connection: HTTPConnection) -> AppContext:
    """Dependencies call this directly: FastAPI walks a nested dependency once per mention."""
    context: AppContext = connection.app.state.context
    return context


async def get_request_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.clock()


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.create_session() as session:
        yield session
        await session.commit()


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_request_time)]
# scope="function" commits before the response is sent, so a 2xx status means "stored".
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
