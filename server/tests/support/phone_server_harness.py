import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

from dev.media.headless_phone import HeadlessPhone
from dev.media.samples import create_tone, read_samples
from tests.support.waiting import wait_until


class PhoneServerHarness:
    """A connected phone server, the events that it has sent, and phones with legs on it."""

    def __init__(self, server):
        self.server = server
        self.events = []
        self.phones = []

    async def create_phone(self, tone_hz, *, is_video=False):
        phone = HeadlessPhone(create_tone(tone_hz), is_video=is_video)
        self.phones.append(phone)
        phone.channel_id, phone.tone_hz = str(uuid4()), tone_hz
        sdp_offer = await phone.peer.create_offer()
        sdp_answer = await self.server.create_leg(phone.channel_id, sdp_offer, is_video=is_video)
        await phone.peer.accept_answer(sdp_answer)
        await wait_until(lambda: phone.peer.is_connected, "the leg to connect")
        return phone

    async def create_bridge(self, *phones):
        bridge_id = str(uuid4())
        await self.server.create_bridge(bridge_id)
        for phone in phones:
            await self.server.add_to_bridge(bridge_id, phone.channel_id)
        return bridge_id

    async def wait_for_event(self, event):
        await wait_until(lambda: event in self.events, f"{event}; got {self.events}")

    async def wait_for_event_type(self, event_type):
        return await wait_until(
            lambda: next((event for event in self.events if isinstance(event, event_type)), None),
            event_type.__name__,
        )

    async def read_recording(self, recording_name, directory):
        await self.server.download_recording(recording_name, directory / "recording.wav")
        return read_samples(directory / "recording.wav")

    async def collect_events(self, events):
        async for event in events:
            self.events.append(event)


@asynccontextmanager
async def connect_harness(server):
    harness = PhoneServerHarness(server)
    collector_task = asyncio.create_task(harness.collect_events(server.subscribe_events()))
    try:
        async with server.connect():
            yield harness
    finally:
        collector_task.cancel()
        for phone in harness.phones:
            await phone.close()
