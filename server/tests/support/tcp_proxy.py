import asyncio
from contextlib import closing, suppress

from tests.support.ports import find_free_port

CHUNK_BYTES = 64 * 1024


class TcpProxy:
    """Forwards a loopback port to `target_host`. With `ssl_context` it terminates TLS."""

    def __init__(self, target_host, target_port, *, port=None, ssl_context=None):
        self.port = port or find_free_port()
        self._target_address = (target_host, target_port)
        self._ssl_context = ssl_context
        self._server = None
        self._writers = []

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_):
        self.stop()

    async def start(self):
        self._server = await asyncio.start_server(
            self._forward_connection, "127.0.0.1", self.port, ssl=self._ssl_context
        )

    def stop(self):
        """Aborts the open connections and refuses new ones, until the next `start`."""
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target_address)
        self._writers.append(target_writer)
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )


async def _copy_stream(reader, writer):
    with closing(writer), suppress(OSError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
