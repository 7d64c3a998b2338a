import asyncio
import time
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager

from deskline.gateway_health import GatewayHealth
from deskline.push.schemas import Alert, AlertPush, IncomingCallPush, PushMessage, PushTarget
from deskline.schemas import ApiModel

MAX_RECORDED_PUSHES = 1000


class SentPush(ApiModel):
    token: str
    payload: IncomingCallPush | AlertPush
    title: str | None = None
    body: str | None = None
    sent_at_ms: float
    """Unix time at which the server handed the push over."""


class FakePushSender:
    """Records each push, and passes it to the subscribers of its token."""

    def __init__(self) -> None:
        self.sent_pushes: deque[SentPush] = deque(maxlen=MAX_RECORDED_PUSHES)
        self._subscriptions: dict[asyncio.Queue[SentPush], str] = {}

    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        content = dict(message) if isinstance(message, Alert) else {"payload": message}
        push = SentPush(token=target.token, sent_at_ms=time.time() * 1000, **content)
        self.sent_pushes.append(push)
        for queue, token in self._subscriptions.items():
            if token == target.token:
                queue.put_nowait(push)

    @contextmanager
    def subscribe_pushes(self, token: str) -> Iterator[asyncio.Queue[SentPush]]:
        queue: asyncio.Queue[SentPush] = asyncio.Queue()
        self._subscriptions[queue] = token
        try:
            yield queue
        finally:
            del self._subscriptions[queue]

    async def check_health(self) -> list[GatewayHealth]:
        return [GatewayHealth("Push", True, "Pushes go to the development fake.")]

    async def close(self) -> None:
        pass
