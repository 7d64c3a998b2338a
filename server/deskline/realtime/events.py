from typing import Literal

from pydantic import Field

from deskline.errors import ErrorResponse
from deskline.schemas import ApiModel


class ServerEvent(ApiModel):
    """Base of the frames that the server sends. A subclass declares a literal `type`."""


class ClientEvent(ApiModel):
    """Base of the frames that the app sends. A subclass declares a literal `type`."""

    request_id: str | None = Field(default=None, max_length=64)
    """If set, the server replies with an `ack` or `error` event that carries it."""


class AuthEvent(ClientEvent):
    """The first frame of every socket."""

    type: Literal["auth"] = "auth"
    access_token: str


class ReadyEvent(ServerEvent):
    """The reply to `auth`. Every event published after this one reaches the socket."""

    type: Literal["ready"] = "ready"


class PingEvent(ClientEvent):
    """Checks the socket from JavaScript, which cannot see protocol pings."""

    type: Literal["ping"] = "ping"


class PongEvent(ServerEvent):
    type: Literal["pong"] = "pong"


class AckEvent(ServerEvent):
    type: Literal["ack"] = "ack"
    request_id: str


class ErrorEvent(ServerEvent):
    """A client event was rejected and changed nothing."""

    type: Literal["error"] = "error"
    request_id: str | None
    error: ErrorResponse
