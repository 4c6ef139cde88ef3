import json
import logging
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from uuid import uuid4

import httpx
import pytest
from pydantic import AnyHttpUrl

from berm.delivery.attempts import deliver_push
from berm.delivery.models import OutgoingPush
from berm.delivery.push_gateway import PushMessage, RelayPushGateway
from berm.delivery.service import lock_mergeable_push, queue_push
from tests.accounts.helpers import list_rows

MESSAGE = PushMessage(tokens=["phone-1"], title="#12", body="Cones placed", report_id=uuid4())


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response(self.server.status)
        self.end_headers()


@pytest.fixture
def relay():
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.bodies, server.status = [], 204
        server.gateway = RelayPushGateway(AnyHttpUrl(f"http://127.0.0.1:{server.server_port}"))
        threading.Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
async def queued_push(client, context, admin):
    await client.put("/me/push-token", json={"token": "phone-1"}, headers=admin.headers)
    async with context.create_session.begin() as session:
        content = MESSAGE.model_dump(include={"title", "body", "report_id"}, by_alias=False)
        queue_push(session, admin.user.id, context.clock(), **content, merge_key="assignment")


async def deliver_all(context, gateway):
    for push in await list_rows(context, OutgoingPush):
        async with context.create_session.begin() as session:
            await deliver_push(session, gateway, push.id, context.clock())


async def test_push_reaches_the_registered_phone_once(context, push_gateway):
    await deliver_all(context, push_gateway)
    await deliver_all(context, push_gateway)

    assert push_gateway.messages == [MESSAGE]


async def test_push_is_delivered_after_a_gateway_outage(context, push_gateway):
    push_gateway.error = ConnectionError()
    await deliver_all(context, push_gateway)
    push_gateway.error = None

    await deliver_all(context, push_gateway)

    assert push_gateway.messages == [MESSAGE]


async def test_next_user_of_the_phone_gets_no_earlier_push(
    client, context, foreign_admin, push_gateway
):
    await client.put("/me/push-token", json={"token": "phone-1"}, headers=foreign_admin.headers)

    await deliver_all(context, push_gateway)

    assert push_gateway.messages == []


async def test_signed_out_phone_gets_no_push(client, context, admin, push_gateway):
    await client.post("/auth/sign-out", headers=admin.headers)

    await deliver_all(context, push_gateway)

    assert push_gateway.messages == []


async def test_push_that_is_being_sent_cannot_be_merged(context, admin, push_gateway):
    [push] = await list_rows(context, OutgoingPush)

    async with context.create_session() as worker, context.create_session() as request:
        await deliver_push(worker, push_gateway, push.id, context.clock())
        mergeable = await lock_mergeable_push(request, admin.user.id, "assignment", context.clock())

    assert mergeable is None


async def test_relay_receives_the_message_as_json(relay):
    await relay.gateway.send(MESSAGE)

    assert relay.bodies == [
        {
            "tokens": ["phone-1"],
            "title": "#12",
            "body": "Cones placed",
            "reportId": str(MESSAGE.report_id),
        }
    ]


async def test_relay_url_is_not_logged(relay, caplog):
    caplog.set_level(logging.INFO)

    await relay.gateway.send(MESSAGE)

    assert str(relay.gateway.relay_url) not in caplog.text


async def test_relay_error_fails_the_attempt(relay):
    relay.status = 503

    with pytest.raises(httpx.HTTPStatusError):
        await relay.gateway.send(MESSAGE)
