"""Puts each bad value, in turn, into each input of an otherwise valid request or event."""

import json
from urllib.parse import quote

from tests.faults.api.openapi import (
    OPERATIONS,
    create_object,
    create_request,
    get_event_schemas,
    resolve_schema,
)

BAD_TEXTS = [" ", "\x00", "x" * 5000, "-1", "9" * 30, "٣"]
BAD_JSON_VALUES = [*BAD_TEXTS, "", "\ud800", None, -1, 2**63, [], ["\x00"]]
JSON_HEADERS = {"Content-Type": "application/json"}


def generate_requests(operation, values):
    valid_request = create_request(operation, values)
    for parameter in operation.definition.get("parameters", []):
        for text in BAD_TEXTS:
            if parameter["in"] == "path":
                yield create_request(operation, values | {parameter["name"]: quote(text)})
            else:
                yield valid_request | {"params": {parameter["name"]: text}}
    if "json" in valid_request:
        valid_body = valid_request.pop("json")
        schema = operation.definition["requestBody"]["content"]["application/json"]["schema"]
        for body in generate_objects(schema, valid_body):
            yield valid_request | {"content": json.dumps(body), "headers": JSON_HEADERS}


def generate_objects(schema, valid_object):
    for name in resolve_schema(schema)["properties"]:
        for value in BAD_JSON_VALUES:
            yield valid_object | {name: value}


async def test_bad_value_in_a_request_causes_no_internal_error(owner_client, values):
    requests = [request for item in OPERATIONS for request in generate_requests(item, values)]

    status_codes = [(await owner_client.request(**request)).status_code for request in requests]

    failures = [item for item, code in zip(requests, status_codes, strict=True) if code == 500]
    assert failures == []


async def test_bad_value_in_an_event_causes_no_internal_error(factory, owner, values):
    socket = await factory.open_socket(owner.device)

    for event_type, schema in get_event_schemas("ClientEvent").items():
        valid_event = {"type": event_type} | create_object(schema, values)
        for index, event in enumerate(generate_objects(schema, valid_event)):
            # The server ignores the content of a message whose clientMessageId it has stored.
            if event.get("clientMessageId") == values["clientMessageId"]:
                event["clientMessageId"] = str(index)
            socket.send_event(event)

    error_codes = {event["error"]["code"] for event in await socket.drain_events("error")}
    assert "invalid_request" in error_codes
    assert "internal_error" not in error_codes
