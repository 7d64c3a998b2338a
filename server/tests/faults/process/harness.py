import asyncio
import json
from contextlib import AsyncExitStack

from httpx import AsyncClient, Limits
from sqlalchemy import update
from websockets.asyncio.client import connect

from deskline.calls.models import Party
from tests.support.call_clients import PhoneClient
from tests.support.media_call_harness import MediaCallHarness
from tests.support.tones import wait_for_tone
from tests.support.waiting import CONDITION_TIMEOUT_SEC, wait_until

# One second. `wait_for_tone` inspects fewer frames, so it then hears only audio that is new.
FRESH_FRAME_COUNT = 50


class ProcessHarness(MediaCallHarness):
    """Its phones reach the server's process over TCP. `app` only writes rows and signs tokens."""

    def __init__(self, app, factory, server_url):
        super().__init__(app, factory)
        self.server_url = server_url
        self.ssl_context = None
        self._exit_stack = AsyncExitStack()

    async def create_phone(self, user=None, **user_columns):
        device = await self._factory.create_device(user, **user_columns)
        client = AsyncClient(
            base_url=self.server_url,
            headers={"Authorization": device.headers["Authorization"]},
            # A pooled connection would not outlive a kill of the server.
            limits=Limits(max_keepalive_connections=0),
            verify=self.ssl_context or False,
            timeout=CONDITION_TIMEOUT_SEC,
        )
        client.user, client.tokens = device.user, device.tokens
        return PhoneClient(self, await self._exit_stack.enter_async_context(client))

    async def open_socket(self, access_token, **options):
        """Returns a `websockets` connection once the server has accepted `access_token`."""
        url = f"{self.server_url.replace('http', 'ws')}/ws"
        socket = await connect(
            url, ssl=self.ssl_context, open_timeout=None, ping_interval=None, **options
        )
        self._exit_stack.callback(socket.transport.abort)
        await socket.send(json.dumps({"type": "auth", "accessToken": access_token}))
        assert json.loads(await socket.recv()) == {"type": "ready"}
        return socket

    async def expire_deadlines(self):
        """Simulates an outage that lasts longer than every pending timeout."""
        async with self.context.database.open_session() as session:
            await session.execute(
                update(Party)
                .where(Party.deadline_at.is_not(None))
                .values(deadline_at=self.context.clock.get_time())
            )

    async def wait_for_continued_audio(self, first_call, second_call):
        await asyncio.gather(
            wait_for_continued_tone(first_call.leg, self.get_tone_hz(second_call)),
            wait_for_continued_tone(second_call.leg, self.get_tone_hz(first_call)),
        )

    async def connect_call(self, caller, callee):
        """Returns both calls once each side hears the other."""
        calls = await caller.connect_call(callee)
        await self.wait_for_two_way_audio(*calls)
        return calls

    async def close(self):
        await super().close()
        await self._exit_stack.aclose()


async def wait_for_continued_tone(leg, frequency_hz):
    expected_count = leg.peer.received_audio_frame_count + FRESH_FRAME_COUNT
    await wait_until(lambda: leg.peer.received_audio_frame_count >= expected_count, "new audio")
    await wait_for_tone(leg, frequency_hz)


async def receive_event(socket, *event_types):
    """Returns the next event of one of `event_types`, discarding the events before it."""
    async with asyncio.timeout(CONDITION_TIMEOUT_SEC):
        while (event := json.loads(await socket.recv()))["type"] not in event_types:
            pass
    return event


async def wait_for_call_end(call):
    """Returns the end reason."""
    return await wait_until(lambda: call.get_fields("endReason"), f"call {call.id} to end")
