"""The WebSocket that passes change notices on to signed-in devices."""

import asyncio
import contextlib
import uuid
from collections import defaultdict
from collections.abc import Iterator
from typing import Literal

import anyio
import psycopg
import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError

from readback.accounts.sessions import authenticate_token
from readback.database import CONNECT_TIMEOUT_SECONDS, run_transaction
from readback.errors import UnauthorizedError
from readback.live import LIBRARY_CHANNEL, NOTES_CHANNEL

AUTHENTICATION_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
UNAUTHORIZED_CLOSE_CODE = 4401

Topic = Literal["ready", "notes", "library"]

logger = structlog.get_logger()
router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: str


class Subscription:
    """The topics that one socket has yet to send. Repeats merge, so a slow device costs no memory."""

    def __init__(self) -> None:
        self._topics: dict[Topic, None] = {}
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: Topic) -> None:
        self._topics[topic] = None
        self._has_topics.set()

    async def wait_for_topics(self) -> list[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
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
            self.database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {NOTES_CHANNEL}; LISTEN {LIBRARY_CHANNEL}")
            self.is_listening = True
            # Notices that were sent while no connection listened are lost.
            self._broadcast_topic("notes")
            self._broadcast_topic("library")
            async for notice in connection.notifies():
                if notice.channel == LIBRARY_CHANNEL:
                    self._broadcast_topic("library")
                else:
                    for subscription in self._subscriptions_by_user.get(uuid.UUID(notice.payload), ()):
                        subscription.add_topic("notes")

    def _broadcast_topic(self, topic: Topic) -> None:
        for subscriptions in self._subscriptions_by_user.values():
            for subscription in subscriptions:
                subscription.add_topic(topic)


async def authenticate_socket(websocket: WebSocket) -> uuid.UUID:
    """Read the token from the first message; in the URL it would reach proxy logs."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    token = AuthenticationMessage.model_validate_json(frame.get("text") or "").token
    state = websocket.app.state
    user_session = await run_transaction(
        state.session_factory, authenticate_token, token, state.settings.session_secret
    )
    return user_session.user_id


async def send_topics(websocket: WebSocket, subscription: Subscription) -> None:
    with contextlib.suppress(WebSocketDisconnect):
        while True:
            for topic in await subscription.wait_for_topics():
                await websocket.send_json({"topic": topic})


async def serve_notices(websocket: WebSocket, user_id: uuid.UUID) -> None:
    listener: NoticeListener = websocket.app.state.notice_listener
    with listener.subscribe_user(user_id) as subscription:
        subscription.add_topic("ready")
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_topics, websocket, subscription)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()


@router.websocket("/live")
async def open_live_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with contextlib.suppress(WebSocketDisconnect):
        try:
            user_id = await authenticate_socket(websocket)
        except (UnauthorizedError, ValidationError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await serve_notices(websocket, user_id)
