"""One socket's outgoing messages."""

import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from berm.live.publishing import LiveMessage, Resource

MAX_QUEUED_MESSAGES = 100
CATCH_UP_MESSAGE = LiveMessage(resources=list(Resource)).model_dump_json()


class CloseCode(IntEnum):
    NORMAL = 1000
    POLICY_VIOLATION = 1008
    MESSAGE_TOO_BIG = 1009
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


@dataclass(eq=False)
class Subscription:
    org_id: UUID
    sign_in_id: UUID
    access_token: str = field(repr=False)
    # JSON messages, ended by a close code.
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closed: bool = False

    def send(self, message: str) -> None:
        """Never waits: a slow client's backlog is replaced by one message to fetch everything."""
        if self.is_closed:
            return
        if self.queue.qsize() >= MAX_QUEUED_MESSAGES:
            self.clear_queue()
            message = CATCH_UP_MESSAGE
        self.queue.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        self.is_closed = True
        self.clear_queue()
        self.queue.put_nowait(code)

    def clear_queue(self) -> None:
        while not self.queue.empty():
            self.queue.get_nowait()
