import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from deskline.auth.dependencies import authenticate_access_token, load_device_session
from deskline.auth.errors import InvalidAccessTokenError
from deskline.context import AppContext
from deskline.dependencies import ContextDependency
from deskline.realtime.connection import CloseCode, Connection
from deskline.realtime.dispatch import ClientEventHandlers, dispatch_frame
from deskline.realtime.events import AuthEvent, ReadyEvent

AUTH_TIMEOUT_SEC = 10


def create_realtime_router(handlers: ClientEventHandlers) -> APIRouter:
    router = APIRouter()

    @router.websocket("/ws")
    async def serve_socket(websocket: WebSocket, context: ContextDependency) -> None:
        await websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                connection = await _authenticate_socket(context, websocket)
                await _run_connection(context, handlers, websocket, connection)
            except TimeoutError:
                await websocket.close(CloseCode.AUTH_TIMEOUT)
            except (ValidationError, InvalidAccessTokenError):
                await websocket.close(CloseCode.UNAUTHORIZED)
            except OperationalError:
                await websocket.close(status.WS_1013_TRY_AGAIN_LATER)

    return router


async def _authenticate_socket(context: AppContext, websocket: WebSocket) -> Connection:
    async with asyncio.timeout(AUTH_TIMEOUT_SEC):
        event = AuthEvent.model_validate_json(await _receive_frame(websocket))
    async with context.database.open_session() as session:
        device_session = await authenticate_access_token(context, session, event.access_token)
    return Connection(device_session.user_id, device_session.id, device_session.user.role)


async def _run_connection(
    context: AppContext, handlers: ClientEventHandlers, websocket: WebSocket, connection: Connection
) -> None:
    connection.send_event(ReadyEvent())
    context.hub.add_connection(connection)
    tasks: list[asyncio.Task[None]] = []
    try:
        # A revocation or role change during authentication found no connection in the hub.
        async with context.database.open_session() as session:
            device_session = await load_device_session(session, connection.device_session_id)
            connection.role = device_session.user.role
        _publish_connection_change(context, connection)
        tasks = [
            asyncio.create_task(_read_frames(context, handlers, websocket, connection)),
            asyncio.create_task(_write_frames(websocket, connection)),
        ]
        futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        context.hub.remove_connection(connection)
        _publish_connection_change(context, connection)
        for task in tasks:
            task.cancel()
        results = await asyncio.gather(*tasks, return_exceptions=True)
    if not any(isinstance(result, Exception) for result in results):
        await websocket.close(connection.close_code.result())


def _publish_connection_change(context: AppContext, connection: Connection) -> None:
    context.background_tasks.start_task(
        context.presence.publish_connection_change(connection.user_id)
    )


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
