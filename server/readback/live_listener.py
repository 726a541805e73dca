"""Receives change notices from PostgreSQL and hands them to this process's sockets."""

import asyncio
import contextlib
import uuid
from collections import defaultdict
from collections.abc import Iterator
from typing import Literal

import psycopg
import structlog

from readback.database import CONNECTION_PARAMETERS
from readback.live import LIBRARY_CHANNEL, NOTES_CHANNEL, SESSIONS_CHANNEL

RECONNECT_DELAY_SECONDS = 1

Topic = Literal["ready", "notes", "library"]

logger = structlog.get_logger()


class Subscription:
    """The topics that one socket has yet to send. Repeats merge, so a slow device costs no memory."""

    def __init__(self) -> None:
        self._topics: dict[Topic, None] = {}
        self._has_notice = asyncio.Event()

    def add_notice(self, *topics: Topic) -> None:
        """End `wait_for_topics`. Without `topics`, the socket only checks its session."""
        self._topics |= dict.fromkeys(topics)
        self._has_notice.set()

    async def wait_for_topics(self) -> list[Topic]:
        await self._has_notice.wait()
        self._has_notice.clear()
        topics, self._topics = list(self._topics), {}
        return topics


class NoticeListener:
    """Holds this process's one LISTEN connection, outside the pool."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.is_listening = False
        self._subscriptions_by_user: dict[uuid.UUID, set[Subscription]] = defaultdict(set)

    @contextlib.contextmanager
    def subscribe_user(self, user_id: uuid.UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions_by_user[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions_by_user[user_id].remove(subscription)
            if not self._subscriptions_by_user[user_id]:
                del self._subscriptions_by_user[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notices()
            except psycopg.OperationalError:
                if self.is_listening:
                    logger.warning("notice_connection_lost")
                self.is_listening = False
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notices(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            for channel in (NOTES_CHANNEL, LIBRARY_CHANNEL, SESSIONS_CHANNEL):
                await connection.execute(f"LISTEN {channel}")
            self.is_listening = True
            # Notices that were sent while no connection listened are lost.
            self._notify_all_users("notes", "library")
            async for notice in connection.notifies():
                if notice.channel == LIBRARY_CHANNEL:
                    self._notify_all_users("library")
                elif notice.channel == NOTES_CHANNEL:
                    self._notify_user(uuid.UUID(notice.payload), "notes")
                else:
                    self._notify_user(uuid.UUID(notice.payload))

    def _notify_all_users(self, *topics: Topic) -> None:
        for user_id in self._subscriptions_by_user:
            self._notify_user(user_id, *topics)

    def _notify_user(self, user_id: uuid.UUID, *topics: Topic) -> None:
        for subscription in self._subscriptions_by_user.get(user_id, ()):
            subscription.add_notice(*topics)
