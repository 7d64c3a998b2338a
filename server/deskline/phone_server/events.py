import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass

from deskline.phone_server.types import HangUpCause


@dataclass(frozen=True)
class ConnectionEstablished:
    """Follows every connection, the first included. Earlier events are not replayed."""


@dataclass(frozen=True)
class ConnectionLost:
    """The control connection closed. Channels may still be alive."""


@dataclass(frozen=True)
class IncomingChannel:
    """A trunk or a desk phone dialed a Deskline number. The channel is not answered yet.

    The numbers are as the dialplan delivered them, not normalized. `caller_number` is None when
    withheld. `endpoint_name` names the SIP endpoint that the call came from, if there is one.
    """

    channel_id: str
    dialed_number: str
    caller_number: str | None
    caller_name: str | None = None
    endpoint_name: str | None = None


@dataclass(frozen=True)
class ChannelRinging:
    """The far end of a dialed channel is ringing."""

    channel_id: str


@dataclass(frozen=True)
class ChannelAnswered:
    """The far end of a dialed channel answered. Legs and incoming channels never send this."""

    channel_id: str


@dataclass(frozen=True)
class ChannelEnded:
    """Sent once for every channel, also after `hang_up_channel`."""

    channel_id: str
    cause: HangUpCause = HangUpCause.NORMAL


@dataclass(frozen=True)
class DtmfReceived:
    """The far end of a channel pressed a key. A bridge relays it to the other SIP parties."""

    channel_id: str
    digit: str


@dataclass(frozen=True)
class PlaybackFinished:
    """Sent when the audio ends, is stopped or cannot be played, or its channel ends."""

    playback_id: str


@dataclass(frozen=True)
class RecordingFinished:
    """Sent when a recording stops for any reason. One that failed has no file to download."""

    recording_name: str


PhoneEvent = (
    ConnectionEstablished
    | ConnectionLost
    | IncomingChannel
    | ChannelRinging
    | ChannelAnswered
    | ChannelEnded
    | DtmfReceived
    | PlaybackFinished
    | RecordingFinished
)


class PhoneEventPublisher:
    """Gives each subscriber its own queue, so that a slow one delays no other."""

    def __init__(self) -> None:
        self._queues: list[asyncio.Queue[PhoneEvent]] = []

    def publish(self, event: PhoneEvent) -> None:
        for queue in self._queues:
            queue.put_nowait(event)

    def subscribe(self) -> AsyncIterator[PhoneEvent]:
        queue: asyncio.Queue[PhoneEvent] = asyncio.Queue()
        self._queues.append(queue)
        return self._read_queue(queue)

    async def _read_queue(self, queue: asyncio.Queue[PhoneEvent]) -> AsyncIterator[PhoneEvent]:
        try:
            while True:
                yield await queue.get()
        finally:
            self._queues.remove(queue)
