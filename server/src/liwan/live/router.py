import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors

from liwan.core.errors import ApiError
from liwan.core.routing import get_runtime
from liwan.live.connection import Connection, Credentials
from liwan.live.hub import ChangeHub

CREDENTIALS_TIMEOUT_SECONDS = 10
# A refusal closes the socket with this offset plus its HTTP status: 4401 or 4403.
CLOSE_CODE_OFFSET = 4000


@asynccontextmanager
async def listen_for_changes(app: FastAPI) -> AsyncIterator[None]:
    app.state.change_hub = ChangeHub(app.state.runtime.settings)
    listener = asyncio.create_task(app.state.change_hub.listen_forever())
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


router = APIRouter(lifespan=listen_for_changes)
ROUTERS = [router]


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    credentials = await receive_credentials(websocket)
    if credentials is None:
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
        return

    runtime = await get_runtime(websocket)
    connection = Connection(websocket, runtime, websocket.app.state.change_hub, credentials)
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(serve_connection, connection, task_group.cancel_scope)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


async def receive_credentials(websocket: WebSocket) -> Credentials | None:
    try:
        message = await asyncio.wait_for(websocket.receive(), CREDENTIALS_TIMEOUT_SECONDS)
        return Credentials.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        return None


async def serve_connection(connection: Connection, cancel_scope: anyio.CancelScope) -> None:
    try:
        await connection.stream_events()
    except ApiError as error:
        await close_socket(connection.websocket, CLOSE_CODE_OFFSET + error.status_code)
    except (TimeoutError, sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError):
        await close_socket(connection.websocket, status.WS_1013_TRY_AGAIN_LATER)
    except WebSocketDisconnect:
        pass
    cancel_scope.cancel()


async def close_socket(websocket: WebSocket, code: int) -> None:
    # The client may have left already, or may have stopped reading.
    with suppress(RuntimeError, WebSocketDisconnect), anyio.move_on_after(1):
        await websocket.close(code)
