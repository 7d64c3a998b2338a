import pytest


@pytest.fixture
async def socket(factory):
    return await factory.open_socket(await factory.create_device())


async def test_ping_gets_pong(socket):
    socket.send_event({"type": "ping"})

    assert await socket.receive_event("pong") == {"type": "pong"}


async def test_handled_event_gets_ack(socket):
    reply = await socket.send_request({"type": "presence.set", "status": "busy"})

    assert reply == {"type": "ack", "requestId": "request"}


@pytest.mark.parametrize("frame", ["", "not JSON", "[]", '{"type": "unknown"}', '{"type": 1}'])
async def test_malformed_frame_gets_error_and_keeps_socket_open(socket, frame):
    socket.send_text(frame)

    [event] = await socket.drain_events()

    assert event["error"]["code"] == "invalid_request"


async def test_oversized_event_gets_error(socket):
    reply = await socket.send_request({"type": "presence.set", "note": "x" * 200_000})

    assert reply["error"]["code"] == "request_too_large"
