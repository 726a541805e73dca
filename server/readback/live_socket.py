"""The WebSocket that passes change notices on to signed-in devices."""

import asyncio
import contextlib
import uuid

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from readback.accounts.sessions import authenticate_token
from readback.database import run_transaction
from readback.errors import UnauthorizedError
from readback.live_listener import NoticeListener, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    """Read the token from the first message; in the URL it would reach proxy logs."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(frame.get("text") or "").token


async def authenticate_socket(websocket: WebSocket, token: str) -> uuid.UUID:
    """Return the id of the token's user."""
    state = websocket.app.state
    user_session = await run_transaction(
        state.session_factory, authenticate_token, token, state.settings.session_secret
    )
    return user_session.user_id


async def send_topics(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    """Send notices for as long as the token's session exists."""
    with contextlib.suppress(WebSocketDisconnect):
        try:
            while True:
                topics = await subscription.wait_for_topics()
                await authenticate_socket(websocket, token)
                for topic in topics:
                    await websocket.send_json({"topic": topic})
        except (UnauthorizedError, SQLAlchemyError):
            # Not UNAUTHORIZED_CLOSE_CODE, which could overtake the reply to the device's own
            # account deletion and be shown as an expired session. The next connection gets it.
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_notices(websocket: WebSocket, user_id: uuid.UUID, token: str) -> None:
    listener: NoticeListener = websocket.app.state.notice_listener
    with listener.subscribe_user(user_id) as subscription:
        subscription.add_notice("ready")
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_topics, websocket, subscription, token)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()


@router.websocket("/live")
async def open_live_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with contextlib.suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            user_id = await authenticate_socket(websocket, token)
        except (UnauthorizedError, ValidationError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await serve_notices(websocket, user_id, token)
