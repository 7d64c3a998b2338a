"""Checks who can send and who receives each event of openapi.json."""

import pytest

from deskline.directory.models import Role
from deskline.realtime.connection import CloseCode
from tests.faults.api.openapi import create_object, get_event_schemas
from tests.faults.api.owned_data import create_private_ids

CLIENT_EVENT_SCHEMAS = get_event_schemas("ClientEvent")
EXPECTED_REPLIES_TO_ANOTHER_USER = {
    "auth": "invalid_request",
    "message.send": "conversation_not_found",
    "ping": "pong",
    "presence.set": "ack",
}

REPLY_TYPES = {"ack", "error", "pong", "ready"}
COMPANY_EVENT_TYPES = {"directory.changed", "parking.changed", "presence.changed"}
SUPERVISOR_EVENT_TYPES = {"queue.stat"}
PRIVATE_EVENT_TYPES = (
    get_event_schemas("ServerEvent").keys()
    - REPLY_TYPES
    - COMPANY_EVENT_TYPES
    - SUPERVISOR_EVENT_TYPES
)


def create_event(event_type, values):
    return {"type": event_type, **create_object(CLIENT_EVENT_SCHEMAS[event_type], values)}


async def list_event_types(socket):
    return {event["type"] for event in await socket.drain_events()}


async def test_event_of_anonymous_client_closes_the_socket(factory, values):
    close_codes = set()
    for event_type in CLIENT_EVENT_SCHEMAS:
        socket = await factory.open_socket()
        socket.send_event(create_event(event_type, values))
        close_codes.add(await socket.wait_until_closed())

    assert close_codes == {CloseCode.UNAUTHORIZED}


@pytest.mark.parametrize("role", Role)
async def test_event_that_names_a_resource_of_another_user_is_refused(factory, values, role):
    socket = await factory.open_socket(await factory.create_device(role=role))

    replies = {}
    for event_type in CLIENT_EVENT_SCHEMAS:
        socket.send_event(create_event(event_type, values) | {"requestId": event_type})
        reply = await socket.receive_event(*REPLY_TYPES)
        replies[event_type] = reply["error"]["code"] if "error" in reply else reply["type"]

    assert replies == EXPECTED_REPLIES_TO_ANOTHER_USER


async def test_each_server_event_reaches_only_its_audience(
    harness, factory, owner, colleague, tmp_path
):
    owner_socket = await factory.open_socket(owner.device)
    employee_socket = await factory.open_socket(await factory.create_device())
    supervisor_socket = await factory.open_socket(await factory.create_device(role=Role.SUPERVISOR))
    queue = await harness.create_queue([colleague])

    ids = await create_private_ids(harness, factory, owner, colleague, tmp_path)
    await owner.send_request("PUT", f"/calls/{ids['call_id']}/recording", {"isRecording": True})
    await owner.send_request("POST", f"/calls/{ids['call_id']}/park")
    await owner.send_request("POST", "/call-records/seen")
    await owner.send_request("POST", f"/conversations/{ids['conversation_id']}/leave")
    await owner.send_request("PATCH", "/me", {"defaultCallerId": "+12025550100"})
    await harness.receive_external_call(queue.number)
    await harness.advance_time(5)

    assert await list_event_types(owner_socket) - COMPANY_EVENT_TYPES == PRIVATE_EVENT_TYPES
    assert await list_event_types(employee_socket) - COMPANY_EVENT_TYPES == set()
    assert await list_event_types(supervisor_socket) - COMPANY_EVENT_TYPES == SUPERVISOR_EVENT_TYPES
