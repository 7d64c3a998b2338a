import asyncio
import io
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from functools import partial
from pathlib import Path
from uuid import uuid4

import av
import httpx

from deskline.phone_server import arguments, events
from deskline.phone_server.errors import InvalidSdpOfferError, PhoneResourceNotFoundError
from deskline.phone_server.sdp import rewrite_sdp_offer
from deskline.phone_server.types import (
    AudioSource,
    AudioUrl,
    BridgeInfo,
    CallerId,
    ChannelInfo,
    HangUpCause,
    PhoneServerHealth,
)
from dev.media import sounds
from dev.media.frame_clock import iterate_ticks
from dev.media.media_peer import MediaPeer
from dev.media.samples import FRAME_DURATION_SEC, SampleReader, read_samples, write_wav
from dev.phone_server import simulated_numbers
from dev.phone_server.media_objects import Channel, Playback, Recording
from dev.phone_server.mixer import Mixer


class FakePhoneServer:
    """Implements `PhoneServer` in this process. It transcodes, so it suits about four calls."""

    def __init__(self, *, answer_delay_sec: float = 2) -> None:
        self._answer_delay_sec = answer_delay_sec
        self._publisher = events.PhoneEventPublisher()
        self._mixer = Mixer(self._publisher)
        self._tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        self._start_task(self._run_mixer())
        self._publisher.publish(events.ConnectionEstablished())
        try:
            yield
        finally:
            for task in self._tasks:
                task.cancel()
            for channel in list(self._mixer.channels.values()):
                if channel.peer:
                    await channel.peer.close()

    def subscribe_events(self) -> AsyncIterator[events.PhoneEvent]:
        return self._publisher.subscribe()

    async def get_health(self) -> PhoneServerHealth:
        return PhoneServerHealth(True, "Simulated phone server", has_opus_codec=True)

    async def simulate_incoming_call(self, caller_id: CallerId, dialed_number: str) -> str:
        """Returns the ID of the new channel."""
        channel_id = str(uuid4())
        self._mixer.channels[channel_id] = Channel(
            party_audio=_create_party_reader(caller_id.number)
        )
        self._publisher.publish(
            events.IncomingChannel(
                channel_id, dialed_number, caller_id.number, caller_id.name or None
            )
        )
        return channel_id

    async def create_leg(self, channel_id: str, sdp_offer: str, *, is_video: bool = False) -> str:
        arguments.check_resource_id(channel_id)
        sdp_offer = rewrite_sdp_offer(sdp_offer, is_video=is_video)
        peer = MediaPeer(is_video=is_video)
        try:
            sdp_answer = await peer.answer_offer(sdp_offer)
        except (ValueError, AssertionError) as error:
            await peer.close()
            raise InvalidSdpOfferError(f"aiortc refused sdp_offer: {error}") from error
        channel = self._mixer.channels[channel_id] = Channel(peer=peer, is_answered=True)
        peer.handle_video_frame = partial(self._mixer.forward_video, channel)
        return sdp_answer

    async def has_dialplan_number(self, number: str) -> bool:
        arguments.check_number(number)
        return simulated_numbers.is_simulated_number(number)

    async def dial_number(
        self, channel_id: str, number: str, *, caller_id: CallerId, bridge_id: str | None = None
    ) -> None:
        arguments.check_resource_id(channel_id)
        if bridge_id:
            self._mixer.check_bridge(bridge_id)
        cause = simulated_numbers.CAUSE_BY_REFUSING_NUMBER.get(number)
        if cause or not await self.has_dialplan_number(number):
            cause = cause or HangUpCause.UNKNOWN_NUMBER
            self._publisher.publish(events.ChannelEnded(channel_id, cause))
            return
        ringback = SampleReader(sounds.create_ringback(), is_looping=True)
        self._mixer.channels[channel_id] = Channel(party_audio=ringback, bridge_id=bridge_id)
        self._publisher.publish(events.ChannelRinging(channel_id))
        if number != simulated_numbers.NO_ANSWER_NUMBER:
            self._start_task(self._answer_after_delay(channel_id, number))

    async def dial_desk_phone(
        self, channel_id: str, endpoint_name: str, *, caller_id: CallerId
    ) -> None:
        """A simulated desk phone rings and is never picked up."""
        arguments.check_endpoint_name(endpoint_name)
        await self.dial_number(channel_id, simulated_numbers.NO_ANSWER_NUMBER, caller_id=caller_id)

    async def answer_channel(self, channel_id: str) -> None:
        self._mixer.get_channel(channel_id).is_answered = True

    async def start_ringback(self, channel_id: str) -> None:
        ringback = SampleReader(sounds.create_ringback(), is_looping=True)
        self._mixer.get_channel(channel_id).tone = ringback

    async def stop_ringback(self, channel_id: str) -> None:
        self._stop_tone(channel_id)

    async def start_hold_music(self, channel_id: str) -> None:
        hold_music = SampleReader(sounds.create_hold_music(), is_looping=True)
        self._mixer.get_channel(channel_id).tone = hold_music

    async def stop_hold_music(self, channel_id: str) -> None:
        self._stop_tone(channel_id)

    async def send_dtmf(self, channel_id: str, digits: str) -> None:
        arguments.check_dtmf_digits(digits)
        self._mixer.check_channel(channel_id)

    async def get_received_packet_count(self, channel_id: str) -> int:
        peer = self._mixer.get_channel(channel_id).peer
        return peer.received_audio_frame_count if peer else 0

    async def hang_up_channel(
        self, channel_id: str, cause: HangUpCause = HangUpCause.NORMAL
    ) -> None:
        if channel := self._mixer.channels.pop(channel_id, None):
            self._mixer.finish_operations(channel_id)
            self._publisher.publish(events.ChannelEnded(channel_id))
            if channel.peer:
                self._start_task(channel.peer.close())

    async def list_channels(self) -> list[ChannelInfo]:
        return [
            ChannelInfo(channel_id, channel.is_answered)
            for channel_id, channel in self._mixer.channels.items()
        ]

    async def create_bridge(self, bridge_id: str) -> None:
        arguments.check_resource_id(bridge_id)
        self._mixer.bridge_ids.add(bridge_id)

    async def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        self._mixer.check_bridge(bridge_id)
        channel = self._mixer.get_channel(channel_id)
        channel.bridge_id = bridge_id
        channel.tone = None

    async def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None:
        if channel := self._mixer.list_members(bridge_id).get(channel_id):
            channel.bridge_id = None

    async def destroy_bridge(self, bridge_id: str) -> None:
        for channel in self._mixer.list_members(bridge_id).values():
            channel.bridge_id = None
        self._mixer.finish_operations(bridge_id)
        self._mixer.bridge_ids.discard(bridge_id)

    async def list_bridges(self) -> list[BridgeInfo]:
        return [
            BridgeInfo(bridge_id, frozenset(self._mixer.list_members(bridge_id)))
            for bridge_id in self._mixer.bridge_ids
        ]

    async def play_audio(self, channel_id: str, playback_id: str, source: AudioSource) -> None:
        self._mixer.get_channel(channel_id).tone = None
        self._start_playback(channel_id, playback_id, source)

    async def play_bridge_audio(
        self, bridge_id: str, playback_id: str, source: AudioSource
    ) -> None:
        self._mixer.check_bridge(bridge_id)
        self._start_playback(bridge_id, playback_id, source)

    async def stop_playback(self, playback_id: str) -> None:
        self._mixer.finish_playback(playback_id)

    async def record_channel(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int
    ) -> None:
        arguments.check_resource_id(recording_name)
        self._mixer.check_channel(channel_id)
        self._mixer.live_recordings[recording_name] = Recording(
            channel_id,
            max_frame_count=round(max_duration_sec / FRAME_DURATION_SEC),
            beep=SampleReader(sounds.create_beep()),
        )

    async def record_bridge(self, bridge_id: str, recording_name: str) -> None:
        arguments.check_resource_id(recording_name)
        self._mixer.check_bridge(bridge_id)
        self._mixer.live_recordings[recording_name] = Recording(bridge_id)

    async def stop_recording(self, recording_name: str) -> None:
        self._mixer.finish_recording(recording_name)

    async def list_recordings(self) -> list[str]:
        return list(self._mixer.finished_recordings)

    async def download_recording(self, recording_name: str, output_path: Path) -> None:
        if recording_name not in self._mixer.finished_recordings:
            raise PhoneResourceNotFoundError(f"recording {recording_name!r} does not exist")
        write_wav(output_path, self._mixer.finished_recordings[recording_name])

    async def delete_recording(self, recording_name: str) -> None:
        self._mixer.finished_recordings.pop(recording_name, None)

    def _stop_tone(self, channel_id: str) -> None:
        if channel := self._mixer.channels.get(channel_id):
            channel.tone = None

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _run_mixer(self) -> None:
        async for _ in iterate_ticks(FRAME_DURATION_SEC):
            self._mixer.mix_frame()

    async def _answer_after_delay(self, channel_id: str, number: str) -> None:
        await asyncio.sleep(self._answer_delay_sec)
        if channel := self._mixer.channels.get(channel_id):
            channel.is_answered = True
            channel.party_audio = _create_party_reader(number)
            self._publisher.publish(events.ChannelAnswered(channel_id))

    def _start_playback(self, target_id: str, playback_id: str, source: AudioSource) -> None:
        arguments.check_resource_id(playback_id)
        playback = self._mixer.playbacks[playback_id] = Playback(target_id)
        if isinstance(source, AudioUrl):
            self._start_task(self._download_playback(playback_id, playback, source.url))
        else:
            playback.reader = SampleReader(sounds.create_beep())

    async def _download_playback(self, playback_id: str, playback: Playback, url: str) -> None:
        try:
            async with httpx.AsyncClient(trust_env=False) as http_client:
                response = (await http_client.get(url)).raise_for_status()
            samples = await asyncio.to_thread(read_samples, io.BytesIO(response.content))
        except (httpx.HTTPError, av.FFmpegError):
            self._mixer.finish_playback(playback_id)
        else:
            playback.reader = SampleReader(samples)


def _create_party_reader(number: str | None) -> SampleReader:
    return SampleReader(simulated_numbers.get_party_audio(number), is_looping=True)
