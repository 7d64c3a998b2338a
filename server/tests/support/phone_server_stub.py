import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from itertools import count

from deskline.phone_server import events
from deskline.phone_server.errors import PhoneResourceNotFoundError, PhoneServerUnavailableError
from deskline.phone_server.sdp import validate_sdp_offer
from deskline.phone_server.types import (
    BridgeInfo,
    CallerId,
    ChannelInfo,
    HangUpCause,
    PhoneServerHealth,
)
from dev.media.samples import create_tone, write_wav

SDP_ANSWER = "v=0\r\n"


@dataclass
class StubChannel:
    id: str
    is_answered: bool = False
    is_video: bool = False
    # The dialed number or desk phone.
    target: str | None = None
    caller_id: CallerId | None = None
    bridge_id: str | None = None
    # "ringback", "music", "playback" or "recording".
    sound: str | None = None
    digits: str = ""
    is_sending: bool = True
    packet_count: int = 0
    join_count: int = 0


@dataclass
class StubState:
    """What survives a restart of the Deskline server, and not one of the phone server."""

    channels: dict[str, StubChannel] = field(default_factory=dict)
    bridge_ids: set[str] = field(default_factory=set)
    # Each maps to the ID of its channel or bridge.
    playbacks: dict[str, str] = field(default_factory=dict)
    live_recordings: dict[str, str] = field(default_factory=dict)


class PhoneServerStub:
    """A `PhoneServer` without media. It keeps the state that its commands leave behind."""

    def __init__(self):
        self.state = StubState()
        self.is_available = True
        self.dialplan_numbers = set()
        self.finished_recording_names = set()
        self.hang_up_causes = {}
        self.played_sources = []
        self._queues = []
        self._channel_numbers = count(1)

    # The test's side.

    def publish(self, event):
        for queue in self._queues:
            queue.put_nowait(event)

    def has_unread_events(self):
        return any(not queue.empty() for queue in self._queues)

    def receive_call(self, dialed_number, caller_number, **event_fields):
        channel = self._add_channel(StubChannel(f"incoming-{next(self._channel_numbers)}"))
        self.publish(
            events.IncomingChannel(channel.id, dialed_number, caller_number, **event_fields)
        )
        return channel

    def get_dialed_channel(self, target):
        return next((item for item in self.state.channels.values() if item.target == target), None)

    def answer_remotely(self, channel):
        channel.is_answered = True
        self.publish(events.ChannelAnswered(channel.id))

    def end_channel(self, channel, cause=HangUpCause.NORMAL):
        del self.state.channels[channel.id]
        channel.bridge_id = channel.sound = None
        self._finish_media(channel.id)
        self.publish(events.ChannelEnded(channel.id, cause))

    def finish_playback(self, playback_id):
        if self.state.playbacks.pop(playback_id, None):
            self.publish(events.PlaybackFinished(playback_id))

    def finish_recording(self, recording_name):
        if self.state.live_recordings.pop(recording_name, None):
            self.finished_recording_names.add(recording_name)
            self.publish(events.RecordingFinished(recording_name))

    def restart(self):
        self.state = StubState()
        self.publish(events.ConnectionEstablished())

    # The PhoneServer protocol.

    @asynccontextmanager
    async def connect(self):
        self.publish(events.ConnectionEstablished())
        yield
        self._queues.clear()

    def subscribe_events(self):
        self._queues.append(queue := asyncio.Queue())

        async def read_queue():
            while True:
                yield await queue.get()

        return read_queue()

    async def get_health(self):
        return PhoneServerHealth(self.is_available, "Stub", has_opus_codec=True)

    async def create_leg(self, channel_id, sdp_offer, *, is_video=False):
        validate_sdp_offer(sdp_offer, is_video=is_video)
        self._add_channel(StubChannel(channel_id, is_answered=True, is_video=is_video))
        return SDP_ANSWER

    async def has_dialplan_number(self, number):
        return number in self.dialplan_numbers

    async def dial_number(self, channel_id, number, *, caller_id, bridge_id=None):
        if not number.startswith("+") and number not in self.dialplan_numbers:
            self.publish(events.ChannelEnded(channel_id, HangUpCause.UNKNOWN_NUMBER))
            return
        self._add_channel(StubChannel(channel_id, target=number, caller_id=caller_id))
        if bridge_id:
            await self.add_to_bridge(bridge_id, channel_id)

    async def dial_desk_phone(self, channel_id, endpoint_name, *, caller_id):
        self._add_channel(StubChannel(channel_id, target=endpoint_name, caller_id=caller_id))

    async def answer_channel(self, channel_id):
        self._get_channel(channel_id).is_answered = True

    async def start_ringback(self, channel_id):
        self._start_sound(channel_id, "ringback")

    async def start_hold_music(self, channel_id):
        self._start_sound(channel_id, "music")

    async def stop_ringback(self, channel_id):
        self._stop_sound(channel_id, "ringback")

    async def stop_hold_music(self, channel_id):
        self._stop_sound(channel_id, "music")

    async def send_dtmf(self, channel_id, digits):
        self._get_channel(channel_id).digits += digits

    async def get_received_packet_count(self, channel_id):
        channel = self._get_channel(channel_id)
        channel.packet_count += channel.is_sending
        return channel.packet_count

    async def hang_up_channel(self, channel_id, cause=HangUpCause.NORMAL):
        if channel := self._get_state().channels.get(channel_id):
            self.hang_up_causes[channel_id] = cause
            self.end_channel(channel, cause)

    async def list_channels(self):
        channels = self._get_state().channels.values()
        return [ChannelInfo(channel.id, channel.is_answered) for channel in channels]

    async def create_bridge(self, bridge_id):
        self._get_state().bridge_ids.add(bridge_id)

    async def add_to_bridge(self, bridge_id, channel_id):
        self._check_bridge(bridge_id)
        channel = self._get_channel(channel_id)
        channel.bridge_id, channel.sound = bridge_id, None
        channel.join_count += 1

    async def remove_from_bridge(self, bridge_id, channel_id):
        channel = self._get_state().channels.get(channel_id)
        if channel and channel.bridge_id == bridge_id:
            channel.bridge_id = None

    async def destroy_bridge(self, bridge_id):
        self._get_state().bridge_ids.discard(bridge_id)
        for channel_id in self.state.channels:
            await self.remove_from_bridge(bridge_id, channel_id)
        self._finish_media(bridge_id)

    async def list_bridges(self):
        channels = self._get_state().channels.values()
        return [
            BridgeInfo(
                bridge_id, frozenset(item.id for item in channels if item.bridge_id == bridge_id)
            )
            for bridge_id in self.state.bridge_ids
        ]

    async def play_audio(self, channel_id, playback_id, source):
        self._start_sound(channel_id, "playback")
        self.state.playbacks[playback_id] = channel_id
        self.played_sources.append(source)

    async def play_bridge_audio(self, bridge_id, playback_id, source):
        self._check_bridge(bridge_id)
        self.played_sources.append(source)

    async def stop_playback(self, playback_id):
        self.finish_playback(playback_id)

    async def record_channel(self, channel_id, recording_name, *, max_duration_sec):
        self._start_sound(channel_id, "recording")
        self.state.live_recordings[recording_name] = channel_id

    async def record_bridge(self, bridge_id, recording_name):
        self._check_bridge(bridge_id)
        self.state.live_recordings[recording_name] = bridge_id

    async def stop_recording(self, recording_name):
        self._get_state()
        self.finish_recording(recording_name)

    async def list_recordings(self):
        return sorted(self.finished_recording_names)

    async def download_recording(self, recording_name, output_path):
        """Every recording holds 2 seconds of a tone."""
        if recording_name not in self.finished_recording_names:
            raise PhoneResourceNotFoundError(f"recording {recording_name} does not exist")
        write_wav(output_path, create_tone(440, 2))

    async def delete_recording(self, recording_name):
        self.finished_recording_names.discard(recording_name)

    def _get_state(self):
        if not self.is_available:
            raise PhoneServerUnavailableError("is_available is False")
        return self.state

    def _add_channel(self, channel):
        self._get_state().channels[channel.id] = channel
        return channel

    def _get_channel(self, channel_id):
        if channel_id not in self._get_state().channels:
            raise PhoneResourceNotFoundError(f"channel {channel_id} does not exist")
        return self.state.channels[channel_id]

    def _check_bridge(self, bridge_id):
        if bridge_id not in self._get_state().bridge_ids:
            raise PhoneResourceNotFoundError(f"bridge {bridge_id} does not exist")

    def _start_sound(self, channel_id, sound):
        channel = self._get_channel(channel_id)
        assert channel.bridge_id is None, f"{sound} started on a bridged channel"
        assert channel.is_answered or sound == "ringback", f"{sound} started before the answer"
        channel.sound = sound

    def _stop_sound(self, channel_id, sound):
        channel = self._get_state().channels.get(channel_id)
        if channel and channel.sound == sound:
            channel.sound = None

    def _finish_media(self, target_id):
        for playback_id, channel_id in list(self.state.playbacks.items()):
            if channel_id == target_id:
                self.finish_playback(playback_id)
        for name, recorded_id in list(self.state.live_recordings.items()):
            if recorded_id == target_id:
                self.finish_recording(name)
