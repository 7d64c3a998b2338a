from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import structlog
from pydantic import Field, ValidationError

from deskline.auth.dependencies import load_device_session
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.error_handlers import convert_to_api_error
from deskline.errors import ApiError, InvalidRequestError, RequestTooLargeError
from deskline.realtime.connection import Connection
from deskline.realtime.events import AckEvent, ClientEvent, ErrorEvent, PingEvent, PongEvent
from deskline.schemas import ApiModel

logger = structlog.get_logger()

MAX_EVENT_BYTES = 128 * 1024

# A handler takes the sender and an instance of its event class. Its session commits on return.
ClientEventHandlers = Mapping[
    type[ClientEvent], Callable[[AppContext, DatabaseSession, User, Any], Awaitable[None]]
]


class Envelope(ApiModel):
    type: str = Field(max_length=64)
    request_id: str | None = Field(default=None, max_length=64)


async def dispatch_frame(
    context: AppContext, handlers: ClientEventHandlers, connection: Connection, frame: str
) -> None:
    """Runs the handler of `frame` and replies with the result. A failure keeps the socket open."""
    request_id = None
    try:
        envelope = Envelope.model_validate_json(frame)
        request_id = envelope.request_id
        context.request_limiter.count_request(connection.device_session_id)
        if len(frame.encode()) > MAX_EVENT_BYTES:
            raise RequestTooLargeError(f"event exceeds {MAX_EVENT_BYTES} bytes")
        if envelope.type == PingEvent().type:
            connection.send_event(PongEvent())
            return
        event_class = _find_event_class(handlers, envelope.type)
        event = event_class.model_validate_json(frame)
        async with context.database.open_session() as session:
            device_session = await load_device_session(session, connection.device_session_id)
            await handlers[event_class](context, session, device_session.user, event)
    except Exception as error:
        response = _convert_error(error).to_response()
        connection.send_event(ErrorEvent(request_id=request_id, error=response))
    else:
        if request_id is not None:
            connection.send_event(AckEvent(request_id=request_id))


def _find_event_class(handlers: ClientEventHandlers, event_type: str) -> type[ClientEvent]:
    for event_class in handlers:
        if event_class.model_fields["type"].default == event_type:
            return event_class
    raise InvalidRequestError(f"event type {event_type!r} is unknown", field="type")


def _convert_error(error: Exception) -> ApiError:
    if isinstance(error, ValidationError):
        return InvalidRequestError.from_validation_errors(error.errors())
    if not isinstance(error, ApiError):
        logger.error("client_event_failed", exc_info=error)
    return convert_to_api_error(error)
