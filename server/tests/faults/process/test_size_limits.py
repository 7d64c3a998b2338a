"""Each test sends only the header that declares the size, so a refusal cannot wait for the rest."""

import asyncio
import struct

import pytest
from websockets import CloseCode

from deskline.app import MAX_BODY_BYTES
from deskline.files.upload import MAX_UPLOAD_BODY_BYTES
from deskline.http_server import MAX_SOCKET_FRAME_BYTES
from tests.support.waiting import CONDITION_TIMEOUT_SEC, wait_until


@pytest.mark.parametrize(
    ("path", "content_type", "limit_bytes"),
    [
        ("/auth/login", "application/json", MAX_BODY_BYTES),
        ("/files", "multipart/form-data; boundary=part", MAX_UPLOAD_BODY_BYTES),
    ],
)
async def test_oversized_body_is_refused(server, alice, path, content_type, limit_bytes):
    reader, writer = await asyncio.open_connection("127.0.0.1", server.port)

    writer.write(
        f"POST {path} HTTP/1.1\r\n"
        "Host: phone.example.com\r\n"
        f"Authorization: {alice.device.headers['Authorization']}\r\n"
        f"Content-Type: {content_type}\r\n"
        f"Content-Length: {limit_bytes + 1}\r\n\r\n".encode()
    )

    status_line = await asyncio.wait_for(reader.readline(), CONDITION_TIMEOUT_SEC)
    writer.close()
    assert status_line.startswith(b"HTTP/1.1 413")


async def test_oversized_frame_closes_the_socket(harness, alice):
    socket = await harness.open_socket(alice.device.tokens.access_token)

    # RFC 6455: a final text frame, masked, with a 64-bit length and a mask of zero.
    socket.transport.write(struct.pack("!BBQI", 0x81, 0xFF, MAX_SOCKET_FRAME_BYTES + 1, 0))

    assert await wait_until(lambda: socket.close_code) == CloseCode.MESSAGE_TOO_BIG
