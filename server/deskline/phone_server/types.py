from dataclasses import dataclass
from enum import StrEnum


class HangUpCause(StrEnum):
    NORMAL = "normal"
    BUSY = "busy"
    REJECTED = "rejected"
    NO_ANSWER = "no_answer"
    UNKNOWN_NUMBER = "unknown_number"
    FAILED = "failed"


class BuiltInSound(StrEnum):
    BEEP = "beep"


@dataclass(frozen=True)
class AudioUrl:
    """A 16 kHz mono WAV file, fetched without credentials. The URL's path ends in `.wav16`."""

    url: str


AudioSource = AudioUrl | BuiltInSound


@dataclass(frozen=True)
class CallerId:
    """The identity that a dialed party sees. A `number` of None is withheld."""

    number: str | None
    name: str = ""


@dataclass(frozen=True)
class ChannelInfo:
    channel_id: str
    is_answered: bool


@dataclass(frozen=True)
class BridgeInfo:
    bridge_id: str
    channel_ids: frozenset[str]


@dataclass(frozen=True)
class PhoneServerHealth:
    is_connected: bool
    product_name: str
    version: str | None = None
    has_opus_codec: bool = False
