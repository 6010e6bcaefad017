"""The WebSocket that tells an app which resource types changed. It carries no record data."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from hourlay.access.caller import Caller
from hourlay.access.resolver import resolve_caller
from hourlay.access.tokens import TokenKind, decode_token
from hourlay.changes import Resource
from hourlay.dependencies import open_transaction
from hourlay.errors import ApiError, UnauthenticatedError
from hourlay.live.hub import ChangeHub, ChangeListener, SubscriptionLostError
from hourlay.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
CANCEL_INTERVAL_SECONDS = 0.1
ACCESS_REFUSED_CLOSE_CODE = 4401
# A change to one of these may have revoked a device, deactivated a user or ended a session.
ACCESS_RESOURCES = {Resource.ACCOUNT, Resource.DEVICES, Resource.PEOPLE}


class AuthenticationMessage(ApiModel):
    access_token: str


@asynccontextmanager
async def run_change_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.change_hub = ChangeHub(app.state.settings.redis_url)
    subscription = asyncio.create_task(app.state.change_hub.keep_subscribed())
    yield
    # On Python 3.11, `wait_for` inside redis-py can swallow a cancellation while it connects.
    while subscription.cancel():
        await asyncio.wait([subscription], timeout=CANCEL_INTERVAL_SECONDS)


router = APIRouter(lifespan=run_change_hub)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket)
        except ApiError as error:
            await websocket.close(ACCESS_REFUSED_CLOSE_CODE, error.code)
        except (SubscriptionLostError, DBAPIError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_socket(websocket: WebSocket) -> None:
    auth_session_id = await receive_auth_session_id(websocket)
    caller = await fetch_caller(websocket.app, auth_session_id)
    hub: ChangeHub = websocket.app.state.change_hub
    with hub.register_listener(caller.organization_id) as listener:
        await websocket.send_json({"type": "ready"})
        forwarding = asyncio.create_task(forward_changes(websocket, listener, auth_session_id))
        disconnection = asyncio.create_task(wait_for_disconnect(websocket))
        try:
            finished_tasks, _ = await asyncio.wait(
                [forwarding, disconnection], return_when=asyncio.FIRST_COMPLETED
            )
        finally:
            forwarding.cancel()
            disconnection.cancel()
    for task in finished_tasks:
        task.result()


async def receive_auth_session_id(websocket: WebSocket) -> UUID:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError(
            "invalid_token", "The first message must hold accessToken."
        ) from error
    return decode_token(websocket.app.state.settings, TokenKind.ACCESS, message.access_token)


async def fetch_caller(app: FastAPI, auth_session_id: UUID) -> Caller:
    """Hold a database connection for this query only, never for the life of the socket."""
    async with open_transaction(app) as session:
        return await run_in_threadpool(resolve_caller, session, auth_session_id)


async def forward_changes(
    websocket: WebSocket, listener: ChangeListener, auth_session_id: UUID
) -> None:
    while True:
        resources = await listener.wait_for_changes(HEARTBEAT_INTERVAL_SECONDS)
        if resources & ACCESS_RESOURCES:
            # Shielded so that a disconnect cannot interrupt the transaction.
            await asyncio.shield(fetch_caller(websocket.app, auth_session_id))
        if resources:
            await websocket.send_json({"type": "changed", "resources": sorted(resources)})
        else:
            await websocket.send_json({"type": "heartbeat"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
