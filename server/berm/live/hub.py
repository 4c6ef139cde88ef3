"""Forwards every process's notifications to the sockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy.exc import OperationalError

from berm.context import AppContext
from berm.database import CONNECT_TIMEOUT_SECONDS
from berm.live.authorisation import close_unauthorised
from berm.live.publishing import CHANNEL, LiveEnvelope, Resource
from berm.live.subscription import CATCH_UP_MESSAGE, Subscription

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
AUTHORISATION_INTERVAL_SECONDS = 15


class LiveHub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.subscriptions_by_org: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, subscription: Subscription) -> Iterator[None]:
        subscriptions = self.subscriptions_by_org.setdefault(subscription.org_id, set())
        subscriptions.add(subscription)
        try:
            yield
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_org[subscription.org_id]

    def list_subscriptions(self) -> list[Subscription]:
        return [member for group in self.subscriptions_by_org.values() for member in group]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def listen_with_retries(self) -> None:
        while True:
            try:
                await self.listen()
            except (psycopg.OperationalError, OperationalError) as error:
                logger.warning("Live updates lost the database connection: %s", error)
            except Exception:
                logger.exception("Live updates failed")
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self) -> None:
        url = self.context.settings.sqlalchemy_url.set(drivername="postgresql")
        async with await psycopg.AsyncConnection.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # A listener sends nothing, so only TCP keepalives reveal that its server has gone.
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not keep the notifications sent while nobody listened.
            for subscription in self.list_subscriptions():
                subscription.send(CATCH_UP_MESSAGE)
            self.is_listening.set()
            while True:
                async for notification in connection.notifies(
                    timeout=AUTHORISATION_INTERVAL_SECONDS
                ):
                    await self.dispatch(LiveEnvelope.model_validate_json(notification.payload))
                await close_unauthorised(self.context, self.list_subscriptions())

    async def dispatch(self, envelope: LiveEnvelope) -> None:
        subscriptions = list(self.subscriptions_by_org.get(envelope.org_id, ()))
        if Resource.MEMBERS in envelope.message.resources:
            await close_unauthorised(self.context, subscriptions)
        message = envelope.message.model_dump_json()
        for subscription in subscriptions:
            subscription.send(message)
