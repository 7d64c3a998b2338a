from collections import defaultdict

import av
import numpy as np

from deskline.phone_server.errors import PhoneResourceNotFoundError
from deskline.phone_server.events import PhoneEventPublisher, PlaybackFinished, RecordingFinished
from dev.media.samples import Samples, create_silence
from dev.phone_server.media_objects import Channel, Playback, Recording


class Mixer:
    """Holds the fake phone server's media objects, and moves one frame between them per tick."""

    def __init__(self, publisher: PhoneEventPublisher) -> None:
        self.channels: dict[str, Channel] = {}
        self.bridge_ids: set[str] = set()
        self.playbacks: dict[str, Playback] = {}
        self.live_recordings: dict[str, Recording] = {}
        self.finished_recordings: dict[str, Samples] = {}
        self._publisher = publisher

    def get_channel(self, channel_id: str) -> Channel:
        self.check_channel(channel_id)
        return self.channels[channel_id]

    def check_channel(self, channel_id: str) -> None:
        if channel_id not in self.channels:
            raise PhoneResourceNotFoundError(f"channel {channel_id!r} does not exist")

    def check_bridge(self, bridge_id: str) -> None:
        if bridge_id not in self.bridge_ids:
            raise PhoneResourceNotFoundError(f"bridge {bridge_id!r} does not exist")

    def list_members(self, bridge_id: str) -> dict[str, Channel]:
        return {
            channel_id: channel
            for channel_id, channel in self.channels.items()
            if channel.bridge_id == bridge_id
        }

    def mix_frame(self) -> None:
        inputs = {channel_id: channel.read_frame() for channel_id, channel in self.channels.items()}
        outputs = self._read_playbacks()
        for channel_id, channel in self.channels.items():
            if channel.bridge_id:
                outputs[channel.bridge_id] += inputs[channel_id]
        for name, recording in list(self.live_recordings.items()):
            target_id = recording.target_id
            if recording.beep and not recording.beep.is_finished:
                outputs[target_id] += recording.beep.read_frame()
                continue
            recording.frames.append(inputs.get(target_id, outputs[target_id]))
            if len(recording.frames) == recording.max_frame_count:
                self.finish_recording(name)
        for channel_id, channel in self.channels.items():
            output = outputs[channel_id]
            if channel.bridge_id:
                output += outputs[channel.bridge_id] - inputs[channel_id]
            if channel.tone:
                output += channel.tone.read_frame()
            if channel.peer:
                channel.peer.write_audio(output)

    def forward_video(self, source: Channel, frame: av.VideoFrame) -> None:
        if source.bridge_id is None:
            return
        for channel in self.list_members(source.bridge_id).values():
            if channel is not source and channel.peer:
                channel.peer.write_video(frame)

    def finish_playback(self, playback_id: str) -> None:
        if self.playbacks.pop(playback_id, None):
            self._publisher.publish(PlaybackFinished(playback_id))

    def finish_recording(self, name: str) -> None:
        if recording := self.live_recordings.pop(name, None):
            self.finished_recordings[name] = np.concatenate([create_silence(0), *recording.frames])
            self._publisher.publish(RecordingFinished(name))

    def finish_operations(self, target_id: str) -> None:
        """Finishes the playbacks and recordings of a channel or bridge."""
        for playback_id, playback in list(self.playbacks.items()):
            if playback.target_id == target_id:
                self.finish_playback(playback_id)
        for name, recording in list(self.live_recordings.items()):
            if recording.target_id == target_id:
                self.finish_recording(name)

    def _read_playbacks(self) -> defaultdict[str, Samples]:
        """Returns the next frame for each target ID."""
        frames: defaultdict[str, Samples] = defaultdict(create_silence)
        for playback_id, playback in list(self.playbacks.items()):
            if playback.reader:
                frames[playback.target_id] += playback.reader.read_frame()
                if playback.reader.is_finished:
                    self.finish_playback(playback_id)
        return frames
