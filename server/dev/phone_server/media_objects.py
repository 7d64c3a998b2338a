from dataclasses import dataclass, field

from dev.media.media_peer import MediaPeer
from dev.media.samples import SampleReader, Samples, create_silence


@dataclass
class Channel:
    """A leg has a `peer`. A simulated party has `party_audio`, and discards what it hears."""

    peer: MediaPeer | None = None
    party_audio: SampleReader | None = None
    is_answered: bool = False
    bridge_id: str | None = None
    tone: SampleReader | None = None

    def read_frame(self) -> Samples:
        if self.peer:
            return self.peer.read_audio()
        return self.party_audio.read_frame() if self.party_audio else create_silence()


@dataclass
class Playback:
    """`target_id` names a channel or a bridge. `reader` is None while the audio downloads."""

    target_id: str
    reader: SampleReader | None = None


@dataclass
class Recording:
    """`target_id` names a channel or a bridge. Nothing is recorded until `beep` has played."""

    target_id: str
    max_frame_count: int | None = None
    beep: SampleReader | None = None
    frames: list[Samples] = field(default_factory=list)
