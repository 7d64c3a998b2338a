import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from deskline.directory.models import Role
from deskline.realtime.events import ServerEvent

MAX_QUEUED_FRAMES = 1000


class CloseCode(IntEnum):
    UNAUTHORIZED = 4401
    AUTH_TIMEOUT = 4408
    QUEUE_OVERFLOW = 4429


@dataclass(eq=False)
class Connection:
    """One authenticated socket. Publishers only enqueue, so a slow reader blocks no other."""

    user_id: UUID
    device_session_id: UUID
    role: Role
    frames: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAMES))
    close_code: asyncio.Future[CloseCode] = field(default_factory=asyncio.Future)

    def send_event(self, event: ServerEvent) -> None:
        self.send_frame(event.model_dump_json())

    def send_frame(self, frame: str) -> None:
        if self.frames.full():
            # The app refetches after reconnecting, so closing loses nothing.
            self.close(CloseCode.QUEUE_OVERFLOW)
        elif not self.close_code.done():
            self.frames.put_nowait(frame)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
