"""Runs a real Celery worker on the PostgreSQL broker."""

import asyncio
from datetime import timedelta

import pytest
from celery.contrib.testing.worker import start_worker
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from berm.accounts.models import SignIn, SignInCode
from berm.application import create_app
from berm.delivery.job_queue import TaskName
from berm.delivery.models import OutgoingEmail
from berm.delivery.tasks import create_worker
from berm.rate_limits.models import RateLimitWindow
from tests.accounts.helpers import EMAIL, count_rows, request_code, sign_in
from tests.delivery.conftest import find_free_port


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"celery_broker_url": None})


@pytest.fixture
def worker(settings, push_gateway, clock):
    return create_worker(settings, push_gateway, clock)


@pytest.fixture
def mailbox(worker, start_smtp_server):
    mailbox = start_smtp_server()
    with start_worker(worker, perform_ping_check=False):
        yield mailbox


@pytest.fixture
async def client_without_broker(settings, clock, app):
    broker_url = f"redis://127.0.0.1:{find_free_port()}"
    other_app = create_app(settings.model_copy(update={"celery_broker_url": broker_url}), clock)
    transport = ASGITransport(other_app)
    async with AsyncClient(transport=transport, base_url="https://berm.example") as client:
        yield client
    await other_app.state.context.engine.dispose()


async def wait_for_message(mailbox):
    async with asyncio.timeout(60):
        while not mailbox.messages:  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return mailbox.messages[0]


async def delete_expired_rows(worker):
    await asyncio.to_thread(worker.tasks[TaskName.DELETE_EXPIRED_ROWS])


async def test_worker_sends_the_requested_code(client, mailbox):
    await client.post("/auth/code", json={"email": EMAIL})

    assert (await wait_for_message(mailbox))["To"] == EMAIL


async def test_code_requested_during_a_broker_outage_is_sent_later(
    client_without_broker, clock, worker, mailbox
):
    response = await client_without_broker.post("/auth/code", json={"email": EMAIL})
    clock.advance(timedelta(seconds=10))

    worker.send_task(TaskName.ENQUEUE_DUE_MESSAGES)

    assert response.status_code == 202
    assert (await wait_for_message(mailbox))["To"] == EMAIL


async def test_consumed_tasks_are_deleted_from_the_broker(client, context, worker, mailbox):
    await client.post("/auth/code", json={"email": EMAIL})
    await wait_for_message(mailbox)

    await asyncio.to_thread(worker.tasks[TaskName.DELETE_CONSUMED_TASKS])

    async with context.create_session() as session:
        assert await session.scalar(text("SELECT count(*) FROM kombu_message")) == 0


@pytest.mark.parametrize("model", [OutgoingEmail, SignInCode, RateLimitWindow, SignIn])
async def test_expired_rows_are_deleted(client, context, clock, worker, model):
    await sign_in(client, context)
    await request_code(client, context)
    clock.advance(timedelta(days=90))

    await delete_expired_rows(worker)

    assert await count_rows(context, model) == 0


@pytest.mark.parametrize("model", [OutgoingEmail, SignInCode, SignIn])
async def test_current_rows_are_kept(client, context, admin, worker, model):
    await request_code(client, context)

    await delete_expired_rows(worker)

    assert await count_rows(context, model) == 1
