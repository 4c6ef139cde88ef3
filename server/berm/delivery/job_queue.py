"""The API's side of Celery: publishes a task after its transaction commits."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from celery import Celery
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from berm.settings import Settings

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    DELIVER_EMAIL = "deliver_email"
    DELIVER_PUSH = "deliver_push"
    ENQUEUE_DUE_MESSAGES = "enqueue_due_messages"
    DELETE_EXPIRED_ROWS = "delete_expired_rows"
    DELETE_CONSUMED_TASKS = "delete_consumed_tasks"
    DELETE_ORPHAN_FILES = "delete_orphan_files"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("berm", broker=settings.broker_url, set_as_current=False)
    celery.conf.update(task_ignore_result=True, task_publish_retry=False)
    return celery


class JobQueue:
    """Publishes on its own thread, so a slow or unreachable broker never delays a request."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")

    def enqueue(self, task: TaskName, message_id: UUID, delay: timedelta) -> None:
        self._executor.submit(self._publish, task, message_id, delay)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
        self._celery.close()

    def _publish(self, task: TaskName, message_id: UUID, delay: timedelta) -> None:
        try:
            self._celery.send_task(task, [str(message_id)], countdown=delay.total_seconds())
        except Exception as error:
            # The row is committed, so the worker's periodic task enqueues it later.
            logger.warning("Could not enqueue %s %s: %s", task, message_id, type(error).__name__)


def enqueue_after_commit(
    session: AsyncSession, task: TaskName, message_id: UUID, delay: timedelta = timedelta()
) -> None:
    job_queue: JobQueue = session.info["job_queue"]
    event.listen(
        session.sync_session,
        "after_commit",
        lambda _session: job_queue.enqueue(task, message_id, delay),
        once=True,
    )
