import json
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from berm.accounts.models import SignIn
from berm.live import hub, router
from berm.live.publishing import Resource, publish_change
from berm.members.models import User
from tests.live.conftest import receive_message, wait_for_close_code


@pytest.fixture
def short_authorisation_interval(monkeypatch):
    monkeypatch.setattr(hub, "AUTHORISATION_INTERVAL_SECONDS", 0.05)


async def disable_member(context, member):
    async with context.create_session.begin() as session:
        await session.execute(
            update(User).where(User.id == member.user.id).values(status="disabled")
        )
        await publish_change(session, member.user.org_id, Resource.MEMBERS)


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [
        pytest.param(json.dumps({"accessToken": "invalid"}), 4401, id="invalid token"),
        pytest.param("hello", 1008, id="not JSON"),
        pytest.param(b"{}", 1008, id="binary"),
        pytest.param("a" * 5000, 1009, id="oversize"),
    ],
)
async def test_a_bad_first_message_closes_the_socket(open_socket, first_message, expected_code):
    websocket = await open_socket()

    await websocket.send(first_message)

    assert await wait_for_close_code(websocket) == expected_code


async def test_a_socket_that_sends_no_token_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    websocket = await open_socket()

    assert await wait_for_close_code(websocket) == 1008


async def test_an_oversize_message_closes_a_subscribed_socket(admin, subscribe):
    websocket = await subscribe(admin)

    await websocket.send("a" * 5000)

    assert await wait_for_close_code(websocket) == 1009


async def test_a_disabled_member_cannot_subscribe(admin, context, open_socket):
    await disable_member(context, admin)
    websocket = await open_socket()

    await websocket.send(json.dumps({"accessToken": admin.access_token}))

    assert await wait_for_close_code(websocket) == 4401


async def test_disabling_a_member_closes_their_socket(admin, context, subscribe):
    websocket = await subscribe(admin)

    await disable_member(context, admin)

    assert await wait_for_close_code(websocket) == 4401


async def test_disabling_a_member_keeps_other_sockets_open(admin, context, create_api, subscribe):
    colleague = (await create_api("field")).member
    websocket = await subscribe(admin)

    await disable_member(context, colleague)

    assert (await receive_message(websocket))["resources"] == ["members"]


async def test_revoking_a_sign_in_closes_its_socket(
    short_authorisation_interval, admin, context, subscribe
):
    websocket = await subscribe(admin)

    async with context.create_session.begin() as session:
        await session.execute(delete(SignIn))

    assert await wait_for_close_code(websocket) == 4401


async def test_an_expired_token_closes_its_socket(
    short_authorisation_interval, admin, clock, subscribe
):
    websocket = await subscribe(admin)

    clock.advance(timedelta(hours=1))

    assert await wait_for_close_code(websocket) == 4401
