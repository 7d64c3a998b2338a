"""Writes openapi.json, with the error codes and WebSocket events that no route mentions."""

import json
from functools import reduce
from operator import or_
from pathlib import Path
from typing import Any, TypeVar

from pydantic import RootModel, create_model

from deskline.app import create_api
from deskline.errors import ApiError
from deskline.realtime.events import ClientEvent, ServerEvent
from deskline.schemas import ApiModel

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"
EVENTS_PATH = "/events"

Instance = TypeVar("Instance")


def find_subclasses(base: type[Instance]) -> list[type[Instance]]:
    children = [child for child in base.__subclasses__() if child.__module__.startswith("deskline")]
    descendants = {descendant for child in children for descendant in find_subclasses(child)}
    return sorted({*children, *descendants}, key=lambda subclass: subclass.__name__)


def create_event_union(base: type[ApiModel]) -> Any:  # noqa: ANN401 - a type built at run time
    events = [event for event in find_subclasses(base) if "type" in event.model_fields]
    return create_model(base.__name__, __base__=RootModel, root=(reduce(or_, events), ...))


def create_openapi_document() -> dict[str, Any]:
    app = create_api()

    # A temporary route makes FastAPI generate the events together with the schemas they share.
    def exchange_events(event: object) -> None: ...

    exchange_events.__annotations__["event"] = create_event_union(ClientEvent)
    app.post(EVENTS_PATH, response_model=create_event_union(ServerEvent))(exchange_events)
    document = app.openapi()
    del document["paths"][EVENTS_PATH]

    codes = {error.code for error in find_subclasses(ApiError) if hasattr(error, "code")}
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(codes)}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")
