import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from websockets import ConnectionClosed, WebSocketException
from websockets.asyncio.client import ClientConnection

from deskline.asterisk.ari_client import REQUEST_TIMEOUT_SEC, AriClient
from deskline.asterisk.channel_tracker import ChannelStarted, ChannelTracker, TrackedEvent
from deskline.asterisk.settings import AsteriskSettings
from deskline.asterisk.sip_client import SipClient, open_sip_socket
from deskline.phone_server.errors import PhoneServerError, PhoneServerUnavailableError
from deskline.phone_server.events import ConnectionEstablished, ConnectionLost, PhoneEventPublisher

RECONNECT_DELAY_SEC = 1

logger = structlog.get_logger()


class AsteriskConnection:
    """Keeps the ARI and SIP sockets open as a pair: when either closes, both reconnect."""

    def __init__(self, settings: AsteriskSettings) -> None:
        self.publisher = PhoneEventPublisher()
        self.channels = ChannelTracker()
        self._settings = settings
        self._ari_client = AriClient(settings)
        self._sip_client: SipClient | None = None
        self._has_attempted = asyncio.Event()
        self._waiters: list[tuple[TrackedEvent, asyncio.Event]] = []

    @property
    def ari(self) -> AriClient:
        self.get_sip_client()
        return self._ari_client

    def get_sip_client(self) -> SipClient:
        if self._sip_client is None:
            raise PhoneServerUnavailableError(f"Asterisk at {self._settings.url} is not connected")
        return self._sip_client

    @asynccontextmanager
    async def open(self) -> AsyncIterator[None]:
        """Enters once the first attempt has succeeded or failed."""
        task = asyncio.create_task(self._reconnect_forever())
        try:
            await self._has_attempted.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task
            await self._ari_client.close()

    @asynccontextmanager
    async def expect_event(self, event: TrackedEvent) -> AsyncIterator[None]:
        """Runs the block, then waits for `event`, which may arrive before the block has ended."""
        has_arrived = asyncio.Event()
        self._waiters.append((event, has_arrived))
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SEC):
                yield
                await has_arrived.wait()
        except (TimeoutError, ConnectionClosed) as error:
            raise PhoneServerUnavailableError(f"Asterisk did not report {event}") from error
        finally:
            self._waiters.remove((event, has_arrived))

    async def _reconnect_forever(self) -> None:
        while True:
            try:
                await self._run_sockets()
            except* (OSError, WebSocketException, PhoneServerError) as errors:
                if self._sip_client or not self._has_attempted.is_set():
                    logger.error("asterisk_unreachable", error=repr(errors.exceptions[0]))
            except* Exception:
                logger.exception("asterisk_connection_failed")
            self._has_attempted.set()
            if self._sip_client:
                self._sip_client = None
                self.publisher.publish(ConnectionLost())
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _run_sockets(self) -> None:
        async with (
            open_sip_socket(self._settings) as sip_socket,
            self._ari_client.open_event_socket() as event_socket,
            asyncio.TaskGroup() as task_group,
        ):
            self.channels.reset(await self._ari_client.get("channels"))
            self._sip_client = SipClient(sip_socket, self._settings.sip_password.get_secret_value())
            logger.info("asterisk_connected", url=str(self._settings.url))
            self.publisher.publish(ConnectionEstablished())
            self._has_attempted.set()
            task_group.create_task(self._sip_client.read_messages())
            task_group.create_task(self._read_events(event_socket))

    async def _read_events(self, event_socket: ClientConnection) -> None:
        while True:
            event = self.channels.translate_event(json.loads(await event_socket.recv()))
            for expected_event, has_arrived in self._waiters:
                if event == expected_event:
                    has_arrived.set()
            if event and not isinstance(event, ChannelStarted):
                self.publisher.publish(event)
