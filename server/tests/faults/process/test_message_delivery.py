import asyncio
import json
import socket as sockets
from random import Random

import pytest

from tests.faults.process.harness import receive_event
from tests.messages.actions import create_send_event

MESSAGE_COUNT = 1000
SOCKET_DROP_PROBABILITY = 0.1
SERVER_KILL_INDEX = 500
# 400 of these exceed the 4 MiB that Linux buffers for a socket.
LARGEST_BODY = "😀" * 4000
LARGE_MESSAGE_COUNT = 400


@pytest.fixture
async def group_id(alice, bob, carol):
    body = {"name": "Sales", "memberIds": [str(bob.user.id), str(carol.user.id)]}
    return (await alice.send_request("POST", "/conversations/groups", body))["id"]


async def list_bodies(phone, conversation_id):
    """Returns every page, oldest first."""
    path = f"/conversations/{conversation_id}/messages"
    pages = [await phone.send_request("GET", path)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await phone.send_request("GET", path, cursor=cursor))
    return [message["body"] for page in pages for message in page["items"]][::-1]


async def send_message(socket, event):
    await socket.send(json.dumps(event | {"requestId": "request"}))
    assert await receive_event(socket, "ack", "error") == {"type": "ack", "requestId": "request"}


async def test_messages_are_stored_once_and_in_order_through_socket_drops(
    harness, server, alice, bob, group_id
):
    """Like the app's outbox, it repeats a message until it has the acknowledgement."""
    random = Random(1)
    bodies = [f"Message {index}" for index in range(MESSAGE_COUNT)]
    socket = await harness.open_socket(alice.device.tokens.access_token)

    for index, body in enumerate(bodies):
        event = create_send_event(group_id, body)
        if index == SERVER_KILL_INDEX:
            await socket.send(json.dumps(event))
            server.kill()
            await server.start()
            socket = await harness.open_socket(alice.device.tokens.access_token)
        while random.random() < SOCKET_DROP_PROBABILITY:
            await socket.send(json.dumps(event))
            # The drop lands before, during or after the server's transaction.
            await asyncio.sleep(random.uniform(0, 0.01))
            socket.transport.abort()
            socket = await harness.open_socket(alice.device.tokens.access_token)
        await send_message(socket, event)

    assert await list_bodies(bob, group_id) == bodies


async def test_socket_that_is_not_read_delays_no_other_member(
    harness, server, alice, bob, carol, group_id
):
    stalled_connection = sockets.socket()
    stalled_connection.setsockopt(sockets.SOL_SOCKET, sockets.SO_RCVBUF, 4096)
    stalled_connection.connect(("127.0.0.1", server.port))
    stalled = await harness.open_socket(carol.device.tokens.access_token, sock=stalled_connection)
    stalled.transport.pause_reading()
    sender = await harness.open_socket(alice.device.tokens.access_token)
    recipient = await harness.open_socket(bob.device.tokens.access_token)

    sequences = []
    for _ in range(LARGE_MESSAGE_COUNT):
        await send_message(sender, create_send_event(group_id, LARGEST_BODY))
        sequences.append((await receive_event(recipient, "message.new"))["message"]["sequence"])

    assert sequences == list(range(1, LARGE_MESSAGE_COUNT + 1))
