"""Assembles the Celery worker. Task arguments are row ids, because brokers retain them."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

import berm.models  # noqa: F401
from berm.context import Clock, get_system_time
from berm.database import create_engine
from berm.delivery.attempts import claim_due_messages, deliver_email, deliver_push
from berm.delivery.cleanup import delete_consumed_tasks, delete_expired_rows
from berm.delivery.job_queue import TaskName, create_celery
from berm.delivery.models import OutgoingEmail, OutgoingPush
from berm.delivery.push_gateway import PushGateway
from berm.photos.orphans import delete_orphan_files
from berm.settings import Settings

Result = TypeVar("Result")

PERIODIC_TASK_INTERVAL_SECONDS = {
    TaskName.ENQUEUE_DUE_MESSAGES: 10,
    TaskName.DELETE_EXPIRED_ROWS: 60,
    TaskName.DELETE_CONSUMED_TASKS: 600,
    TaskName.DELETE_ORPHAN_FILES: 24 * 60 * 60,
}


def create_worker(
    settings: Settings, push_gateway: PushGateway, clock: Clock = get_system_time
) -> Celery:
    worker = create_celery(settings)

    def run_transaction(operation: Callable[[AsyncSession, datetime], Awaitable[Result]]) -> Result:
        async def run_operation() -> Result:
            # An async engine belongs to one event loop, and each task runs its own loop.
            engine = create_engine(settings)
            try:
                async with AsyncSession(engine) as session, session.begin():
                    return await operation(session, clock())
            finally:
                await engine.dispose()

        return asyncio.run(run_operation())

    @worker.task(name=TaskName.DELIVER_EMAIL.value, shared=False)
    def run_deliver_email(email_id: str) -> None:
        run_transaction(lambda session, now: deliver_email(session, settings, UUID(email_id), now))

    @worker.task(name=TaskName.DELIVER_PUSH.value, shared=False)
    def run_deliver_push(push_id: str) -> None:
        run_transaction(
            lambda session, now: deliver_push(session, push_gateway, UUID(push_id), now)
        )

    @worker.task(name=TaskName.ENQUEUE_DUE_MESSAGES.value, shared=False)
    def run_enqueue_due_messages() -> None:
        email_ids = run_transaction(
            lambda session, now: claim_due_messages(session, OutgoingEmail, now)
        )
        for email_id in email_ids:
            run_deliver_email.delay(str(email_id))
        push_ids = run_transaction(
            lambda session, now: claim_due_messages(session, OutgoingPush, now)
        )
        for push_id in push_ids:
            run_deliver_push.delay(str(push_id))

    @worker.task(name=TaskName.DELETE_EXPIRED_ROWS.value, shared=False)
    def run_delete_expired_rows() -> None:
        run_transaction(delete_expired_rows)

    @worker.task(name=TaskName.DELETE_ORPHAN_FILES.value, shared=False)
    def run_delete_orphan_files() -> None:
        media_directory = settings.media_directory
        run_transaction(lambda session, now: delete_orphan_files(session, media_directory, now))

    @worker.task(name=TaskName.DELETE_CONSUMED_TASKS.value, shared=False)
    def run_delete_consumed_tasks() -> None:
        if not settings.celery_broker_url:
            run_transaction(lambda session, _now: delete_consumed_tasks(session))

    worker.conf.beat_schedule = {
        task.value: {"task": task.value, "schedule": seconds, "options": {"expires": seconds}}
        for task, seconds in PERIODIC_TASK_INTERVAL_SECONDS.items()
    }
    # The schedule is fixed, so beat needs no state file in the working directory.
    worker.conf.beat_scheduler = "celery.beat:Scheduler"
    return worker
