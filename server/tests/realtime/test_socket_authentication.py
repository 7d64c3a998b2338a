import pytest

from deskline.realtime.connection import CloseCode


async def test_valid_access_token_gets_ready_event(factory):
    device = await factory.create_device()
    socket = await factory.open_socket()

    socket.send_event({"type": "auth", "accessToken": device.tokens.access_token})

    assert await socket.receive_event("ready") == {"type": "ready"}


@pytest.mark.parametrize(
    "frame",
    [
        '{"type": "auth", "accessToken": "invalid"}',
        '{"type": "presence.set", "status": "busy"}',
        "not JSON",
    ],
)
async def test_invalid_first_frame_closes_socket(factory, frame):
    socket = await factory.open_socket()

    socket.send_text(frame)

    assert await socket.wait_until_closed() == CloseCode.UNAUTHORIZED


async def test_socket_without_first_frame_times_out(factory, monkeypatch):
    monkeypatch.setattr("deskline.realtime.router.AUTH_TIMEOUT_SEC", 0)

    socket = await factory.open_socket()

    assert await socket.wait_until_closed() == CloseCode.AUTH_TIMEOUT
