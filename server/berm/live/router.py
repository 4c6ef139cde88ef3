"""The WebSocket. The token arrives as the first message, because proxies log URLs."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from berm.access.dependencies import authenticate_token, get_current_user
from berm.context import AppContext, Context
from berm.errors import ApiError
from berm.live.hub import LiveHub
from berm.live.publishing import LiveMessage
from berm.live.subscription import CloseCode, Subscription
from berm.schemas import RequestModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
MESSAGE_MAX_LENGTH = 4096
SUBSCRIBED_MESSAGE = LiveMessage(resources=[]).model_dump_json()

router = APIRouter()


class SubscribeRequest(RequestModel):
    access_token: str


async def receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text: str | None = message.get("text")
    if text is None:
        raise WebSocketException(CloseCode.POLICY_VIOLATION)
    if len(text) > MESSAGE_MAX_LENGTH:
        raise WebSocketException(CloseCode.MESSAGE_TOO_BIG)
    return text


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> Subscription:
    try:
        text = await asyncio.wait_for(receive_text(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        access_token = SubscribeRequest.model_validate_json(text).access_token
        async with context.create_session() as session:
            caller = await authenticate_token(
                session, context.settings, access_token, context.clock()
            )
        user = await get_current_user(caller)
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(CloseCode.POLICY_VIOLATION) from error
    except ApiError as error:
        raise WebSocketException(CloseCode.UNAUTHENTICATED) from error
    except (OperationalError, PoolTimeoutError) as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error
    return Subscription(user.org_id, caller.sign_in_id, access_token)


async def discard_incoming_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Receiving is the only way to notice that the client has disconnected."""
    try:
        while True:
            await receive_text(websocket)
    except WebSocketException as error:
        subscription.close(CloseCode(error.code))
    except WebSocketDisconnect:
        subscription.close(CloseCode.NORMAL)


async def forward_messages(websocket: WebSocket, subscription: Subscription) -> None:
    receiver = asyncio.create_task(discard_incoming_messages(websocket, subscription))
    try:
        while isinstance(item := await subscription.queue.get(), str):
            await websocket.send_text(item)
    finally:
        receiver.cancel()
    if item != CloseCode.NORMAL:
        await websocket.close(item)


@router.websocket("/live")
async def stream_live_messages(websocket: WebSocket, context: Context) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        subscription = await authenticate_socket(websocket, context)
        with hub.subscribe(subscription):
            subscription.send(SUBSCRIBED_MESSAGE)
            await forward_messages(websocket, subscription)
