import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket

from dev.fake_push_sender import FakePushSender, SentPush


def create_push_router(sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/pushes")

    @router.get("")
    async def list_pushes(
        token: str | None = None, user_id: Annotated[UUID | None, Query(alias="userId")] = None
    ) -> list[SentPush]:
        """Lists the recorded pushes, oldest first."""
        return [
            push
            for push in sender.sent_pushes
            if token in (None, push.token) and user_id in (None, push.payload.user_id)
        ]

    @router.websocket("/stream")
    async def stream_pushes(websocket: WebSocket, token: str) -> None:
        """Sends one frame for each push to `token`, from now until the client disconnects."""
        with sender.subscribe_pushes(token) as pushes:
            await websocket.accept()
            forward_task = asyncio.create_task(forward_pushes(pushes, websocket))
            try:
                async for _ in websocket.iter_text():
                    pass
            finally:
                forward_task.cancel()

    return router


async def forward_pushes(pushes: asyncio.Queue[SentPush], websocket: WebSocket) -> None:
    while True:
        push = await pushes.get()
        await websocket.send_text(push.model_dump_json())
