import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from berm.application import create_app
from tests.reports.conftest import api, create_api, report

__all__ = ["api", "create_api", "report"]

TIMEOUT_SECONDS = 20


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


@pytest.fixture
async def live_app(app, settings, clock):
    """A second application on the same database: only PostgreSQL connects it to `client`."""
    return create_app(settings, clock)


@pytest.fixture
async def open_socket(live_app):
    """Serves `live_app` on a loopback port, and returns a function that connects to it."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
    server = uvicorn.Server(uvicorn.Config(live_app, log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    await asyncio.wait_for(live_app.state.live_hub.is_listening.wait(), TIMEOUT_SECONDS)
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(url, proxy=None))
    server.should_exit = True
    await serving


@pytest.fixture
def subscribe(open_socket):
    async def open_subscribed_socket(member):
        websocket = await open_socket()
        await websocket.send(json.dumps({"accessToken": member.access_token}))
        assert await receive_message(websocket) == {"resources": [], "event": None}
        return websocket

    return open_subscribed_socket
