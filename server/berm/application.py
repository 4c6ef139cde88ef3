"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.ext.asyncio import async_sessionmaker

from berm.access_log import install_access_log_redaction
from berm.body_limits import PayloadTooLargeMiddleware
from berm.caching import NoStoreMiddleware
from berm.context import AppContext, Clock, get_system_time
from berm.database import create_engine
from berm.delivery.job_queue import JobQueue
from berm.error_handlers import register_error_handlers
from berm.live.hub import LiveHub
from berm.reports.feed_slots import FEED_SLOT_COUNT
from berm.routes import router
from berm.settings import Settings


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    live_hub: LiveHub = app.state.live_hub
    async with live_hub.run_in_background():
        yield
    context.job_queue.close()
    await context.engine.dispose()


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    # The default documentation pages load their scripts from a third-party CDN.
    app = FastAPI(title="Berm", lifespan=manage_lifespan, docs=None)
    engine = create_engine(settings)
    job_queue = JobQueue(settings)
    create_session = async_sessionmaker(
        engine, expire_on_commit=False, info={"job_queue": job_queue}
    )
    app.state.context = AppContext(settings, engine, create_session, clock, job_queue)
    install_access_log_redaction()
    app.state.live_hub = LiveHub(app.state.context)
    app.state.feed_slots = asyncio.Semaphore(FEED_SLOT_COUNT)
    app.add_middleware(PayloadTooLargeMiddleware)
    app.add_middleware(NoStoreMiddleware)
    # Starlette leaves JPEG uncompressed. Higher levels cost much more time for a few percent.
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=3)
    register_error_handlers(app)
    app.include_router(router)
    return app
