from typing import Protocol

from deskline.gateway_health import GatewayHealth
from deskline.push.schemas import PushMessage, PushTarget


class PushError(Exception):
    """The push service did not accept a push, and a retry would not change that."""


class DeadTokenError(PushError):
    """The token will never accept a push again."""


class TransientPushError(PushError):
    """The same push may succeed after `retry_after_sec`, or after a backoff if that is 0."""

    def __init__(self, message: str, retry_after_sec: float = 0) -> None:
        super().__init__(message)
        self.retry_after_sec = retry_after_sec


class PushSender(Protocol):
    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        """Hands `message` to the push service of `target` once, or raises `PushError`."""

    async def check_health(self) -> list[GatewayHealth]: ...

    async def close(self) -> None: ...
