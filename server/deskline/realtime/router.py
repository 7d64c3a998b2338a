import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from deskline.auth.dependencies import accept_access_token, load_device_session
from deskline.auth.errors import InvalidAccessTokenError
from deskline.context import AppContext
from deskline.dependencies import ContextDependency
from deskline.directory.models import Role
from deskline.error_handlers import DATABASE_ERRORS
from deskline.errors import RateLimitedError
from deskline.realtime.connection import CloseCode, Connection
from deskline.realtime.dispatch import ClientEventHandlers, dispatch_frame
from deskline.realtime.events import AuthEvent, ReadyEvent

AUTH_TIMEOUT_SEC = 10
# When every phone reconnects at once, the rest of the pool stays free for calls and requests.
MAX_DATABASE_CONNECTION_COUNT = 4


def create_realtime_router(handlers: ClientEventHandlers) -> APIRouter:
    router = APIRouter()
    database_slots = asyncio.Semaphore(MAX_DATABASE_CONNECTION_COUNT)

    @router.websocket("/ws")
    async def serve_socket(websocket: WebSocket, context: ContextDependency) -> None:
        await websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                connection = await _authenticate_socket(context, database_slots, websocket)
                await _run_connection(context, handlers, websocket, connection)
            except TimeoutError:
                await websocket.close(CloseCode.AUTH_TIMEOUT)
            except (ValidationError, InvalidAccessTokenError):
                await websocket.close(CloseCode.UNAUTHORIZED)
            except (RateLimitedError, *DATABASE_ERRORS):
                await websocket.close(status.WS_1013_TRY_AGAIN_LATER)

    return router


async def _authenticate_socket(
    context: AppContext, database_slots: asyncio.Semaphore, websocket: WebSocket
) -> Connection:
    """Returns a connection that is in the hub."""
    async with asyncio.timeout(AUTH_TIMEOUT_SEC):
        event = AuthEvent.model_validate_json(await _receive_frame(websocket))
    claims = accept_access_token(context, event.access_token)
    connection = Connection(claims.user_id, claims.device_session_id, Role.EMPLOYEE)
    connection.send_event(ReadyEvent())
    async with database_slots:
        # Added before the query, so that a revocation during the query finds it in the hub.
        context.hub.add_connection(connection)
        try:
            async with context.database.open_session() as session:
                device_session = await load_device_session(session, claims.device_session_id)
                connection.role = device_session.user.role
        except BaseException:
            context.hub.remove_connection(connection)
            raise
    return connection


async def _run_connection(
    context: AppContext, handlers: ClientEventHandlers, websocket: WebSocket, connection: Connection
) -> None:
    publish_connection_change = context.presence.publish_connection_change
    context.background_tasks.start_task(publish_connection_change(connection.user_id))
    tasks = [
        asyncio.create_task(_read_frames(context, handlers, websocket, connection)),
        asyncio.create_task(_write_frames(websocket, connection)),
    ]
    try:
        futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        context.hub.remove_connection(connection)
        context.background_tasks.start_task(publish_connection_change(connection.user_id))
        for task in tasks:
            task.cancel()
        results = await asyncio.gather(*tasks, return_exceptions=True)
    if not any(isinstance(result, Exception) for result in results):
        await websocket.close(connection.close_code.result())


async def _receive_frame(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _read_frames(
    context: AppContext, handlers: ClientEventHandlers, websocket: WebSocket, connection: Connection
) -> None:
    while True:
        frame = await _receive_frame(websocket)
        # Cancelling a handler during its commit would lose the events that follow the commit.
        await asyncio.shield(
            context.background_tasks.start_task(
                dispatch_frame(context, handlers, connection, frame)
            )
        )


async def _write_frames(websocket: WebSocket, connection: Connection) -> None:
    while True:
        await websocket.send_text(await connection.frames.get())
