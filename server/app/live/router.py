"""`/live`: the client sends its token as the first message, then receives `{topics}` messages."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError
from starlette.datastructures import State

from app.auth.sessions import authenticate_token
from app.database import create_session
from app.errors import ApiError
from app.live.hub import LiveHub, Subscription

TOKEN_TIMEOUT_SECONDS = 10
# Bounds how often a busy league makes each phone refetch.
MIN_MESSAGE_INTERVAL_SECONDS = 1
MAX_SOCKETS_PER_USER = 10


@asynccontextmanager
async def run_live_hub(app: FastAPI) -> AsyncIterator[dict[str, LiveHub]]:
    hub = LiveHub()
    async with asyncio.TaskGroup() as task_group:
        listener = task_group.create_task(hub.run_listener(app.state.settings.database_url))
        yield {"live_hub": hub}
        listener.cancel()


router = APIRouter(lifespan=run_live_hub)


def get_token_user_id(app_state: State, token: str) -> UUID:
    with create_session(app_state.engine) as session:
        user, _ = authenticate_token(session, app_state.settings, token)
        return user.id


async def authenticate_socket(websocket: WebSocket) -> UUID:
    """Read the token from the first message. Holds a pooled connection for that one query."""
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        async with websocket.app.state.connection_semaphore:
            token = message.get("text") or ""
            return await run_in_threadpool(get_token_user_id, websocket.app.state, token)
    except (ApiError, TimeoutError):
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "invalid_token") from None
    except OperationalError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable") from None


async def send_topics(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"topics": await subscription.receive_topics()})
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


@router.websocket("/live")
async def stream_updates(websocket: WebSocket) -> None:
    hub: LiveHub = websocket.state.live_hub
    await websocket.accept()
    try:
        user_id = await authenticate_socket(websocket)
    except WebSocketDisconnect:
        return
    if hub.count_subscriptions(user_id) >= MAX_SOCKETS_PER_USER:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "too_many_sockets")
    with hub.subscribe_user(user_id) as subscription:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_topics, websocket, subscription)
            # The client sends nothing after its token, so the next event is the disconnect.
            await websocket.receive()
            task_group.cancel_scope.cancel()
