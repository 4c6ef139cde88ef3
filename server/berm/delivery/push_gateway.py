"""The server's side of push."""

import logging
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import AnyHttpUrl

from berm.schemas import ResponseModel

RELAY_TIMEOUT_SECONDS = 10

# At level INFO, httpx logs each request's URL, which holds the relay's credentials.
logging.getLogger("httpx").setLevel(logging.WARNING)


class PushMessage(ResponseModel):
    """One notification for one member; `tokens` holds the device token of each of their phones."""

    tokens: list[str]
    title: str
    body: str
    # None when the push is about several reports; it then opens the inbox.
    report_id: UUID | None


class PushGateway(Protocol):
    async def send(self, message: PushMessage) -> None:
        """Raise any exception to have the delivery retried."""


@dataclass(frozen=True)
class RelayPushGateway:
    """Posts each message as JSON to the operator's relay. Without a relay, push is off."""

    relay_url: AnyHttpUrl | None

    async def send(self, message: PushMessage) -> None:
        if self.relay_url is None:
            return
        async with httpx.AsyncClient(timeout=RELAY_TIMEOUT_SECONDS) as client:
            response = await client.post(str(self.relay_url), json=message.model_dump(mode="json"))
        response.raise_for_status()
