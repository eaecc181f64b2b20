"""Delivers notifications to this process's sockets, over one connection outside the pool."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from app.live.notifications import ALL_TOPICS, CHANNEL, Notification, Topic

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


class Subscription:
    """One socket's unsent topics. A set, so that a slow client builds no backlog."""

    def __init__(self) -> None:
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def receive_topics(self) -> list[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return sorted(topics)


class LiveHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    def count_subscriptions(self, user_id: UUID) -> int:
        return len(self._subscriptions.get(user_id, ()))

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        # Anything can have changed while the client was disconnected.
        subscription.add_topics(ALL_TOPICS)
        user_subscriptions = self._subscriptions.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions[user_id]

    async def run_listener(self, database_url: str) -> None:
        """Forward notifications until cancelled, reconnecting when the connection is lost."""
        url = make_url(database_url).set(drivername="postgresql")
        while True:
            try:
                await self._forward_notifications(url.render_as_string(hide_password=False))
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self, connection_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            connection_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent before LISTEN are lost.
            for subscription in chain.from_iterable(self._subscriptions.values()):
                subscription.add_topics(ALL_TOPICS)
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for user_id in notification.user_ids:
                    for subscription in self._subscriptions.get(user_id, ()):
                        subscription.add_topics([notification.topic])
