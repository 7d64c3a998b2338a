from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from deskline.asterisk.ari_client import APPLICATION_NAME
from deskline.phone_server import events
from deskline.phone_server.errors import PhoneResourceNotFoundError
from deskline.phone_server.types import HangUpCause

AriObject = dict[str, Any]

RECORDING_NAME_PREFIX = "deskline-"

# ITU-T Q.850 cause codes. The first of each tuple is the one that Deskline sends.
CAUSE_CODES = {
    HangUpCause.NORMAL: (16, 0, 26, 31),
    HangUpCause.BUSY: (17,),
    HangUpCause.REJECTED: (21,),
    HangUpCause.NO_ANSWER: (19, 18),
    HangUpCause.UNKNOWN_NUMBER: (1, 22, 28),
    HangUpCause.FAILED: (34,),
}
WITHHELD_NUMBERS = {"", "anonymous", "restricted", "unavailable", "unknown"}


class ChannelKind(StrEnum):
    """The first argument of `Stasis(deskline,...)`."""

    LEG = "leg"
    INCOMING = "incoming"
    DIALED = "dialed"


class Tone(StrEnum):
    """The ARI resource of a channel that starts and stops the tone."""

    RINGBACK = "ring"
    HOLD_MUSIC = "moh"


@dataclass
class _Channel:
    channel_id: str
    kind: ChannelKind
    far_end_cause_code: int | None = None
    # ARI does not report tones, so a channel with an unknown past may be playing either.
    possible_tones: set[Tone] = field(default_factory=lambda: set(Tone))


@dataclass(frozen=True)
class ChannelStarted:
    """A leg or a dialed channel has entered the application, and ARI accepts commands for it."""

    channel_id: str


TrackedEvent = events.PhoneEvent | ChannelStarted


class ChannelTracker:
    """Maps Asterisk's channel IDs to Deskline's, and ARI events to phone events.

    Asterisk chooses the ID of a leg's channel, so Deskline's travels as a Stasis argument, where it
    can be read again after a restart.
    """

    def __init__(self) -> None:
        self._channels_by_asterisk_id: dict[str, _Channel] = {}
        self._asterisk_ids: dict[str, str] = {}

    def reset(self, ari_channels: list[AriObject]) -> None:
        self._channels_by_asterisk_id.clear()
        self._asterisk_ids.clear()
        for ari_channel in ari_channels:
            dialplan = ari_channel["dialplan"]
            application_name, *arguments = dialplan["app_data"].split(",")
            if dialplan["app_name"] == "Stasis" and application_name == APPLICATION_NAME:
                self._add_stasis_channel(ari_channel["id"], arguments)

    def add(self, asterisk_id: str, channel_id: str, kind: ChannelKind) -> None:
        self._channels_by_asterisk_id[asterisk_id] = _Channel(channel_id, kind)
        self._asterisk_ids[channel_id] = asterisk_id

    def remove(self, asterisk_id: str) -> None:
        if channel := self._channels_by_asterisk_id.pop(asterisk_id, None):
            self._asterisk_ids.pop(channel.channel_id, None)

    def get_asterisk_id(self, channel_id: str) -> str:
        if channel_id not in self._asterisk_ids:
            raise PhoneResourceNotFoundError(f"channel {channel_id!r} does not exist")
        return self._asterisk_ids[channel_id]

    def get_possible_tones(self, channel_id: str) -> set[Tone]:
        """The caller updates the set when it starts or stops a tone."""
        return self._channels_by_asterisk_id[self.get_asterisk_id(channel_id)].possible_tones

    def find_channel_id(self, asterisk_id: str) -> str | None:
        channel = self._channels_by_asterisk_id.get(asterisk_id)
        return channel.channel_id if channel else None

    def translate_event(self, ari_event: AriObject) -> TrackedEvent | None:
        match ari_event:
            case {"type": "StasisStart", "channel": ari_channel, "args": arguments}:
                return self._handle_stasis_start(ari_channel, arguments)
            case {"type": "PlaybackFinished", "playback": {"id": playback_id}}:
                return events.PlaybackFinished(playback_id)
            case {"type": "RecordingFinished" | "RecordingFailed", "recording": {"name": name}}:
                return events.RecordingFinished(name.removeprefix(RECORDING_NAME_PREFIX))
            case {"channel": {"id": asterisk_id}} | {"peer": {"id": asterisk_id}}:
                return self._translate_channel_event(asterisk_id, ari_event)
        return None

    def _translate_channel_event(
        self, asterisk_id: str, ari_event: AriObject
    ) -> events.PhoneEvent | None:
        channel = self._channels_by_asterisk_id.get(asterisk_id)
        if channel is None:
            return None
        is_dialed = channel.kind is ChannelKind.DIALED
        match ari_event:
            case {"type": "Dial", "dialstatus": "RINGING"}:
                return events.ChannelRinging(channel.channel_id)
            case {"type": "ChannelStateChange", "channel": {"state": "Up"}} if is_dialed:
                return events.ChannelAnswered(channel.channel_id)
            case {"type": "ChannelDtmfReceived", "digit": digit}:
                return events.DtmfReceived(channel.channel_id, digit)
            # After a quick refusal, ChannelDestroyed can report a normal end instead of this cause.
            case {"type": "ChannelHangupRequest", "cause": cause_code} if not ari_event.get("soft"):
                channel.far_end_cause_code = channel.far_end_cause_code or cause_code
            # ARI sends ChannelDestroyed, which has the cause, only for channels that it created.
            case {"type": "StasisEnd"} if not is_dialed:
                self.remove(asterisk_id)
                return events.ChannelEnded(channel.channel_id)
            case {"type": "ChannelDestroyed", "cause": cause_code}:
                self.remove(asterisk_id)
                cause = _get_hang_up_cause(channel.far_end_cause_code or cause_code)
                return events.ChannelEnded(channel.channel_id, cause)
        return None

    def _handle_stasis_start(
        self, ari_channel: AriObject, arguments: list[str]
    ) -> TrackedEvent | None:
        self._add_stasis_channel(ari_channel["id"], arguments)
        match arguments:
            case [ChannelKind.INCOMING, dialed_number]:
                return _create_incoming_event(ari_channel, dialed_number)
            case [ChannelKind.LEG, leg_id]:
                self.get_possible_tones(leg_id).clear()
        channel_id = self.find_channel_id(ari_channel["id"])
        return ChannelStarted(channel_id) if channel_id else None

    def _add_stasis_channel(self, asterisk_id: str, arguments: list[str]) -> None:
        match arguments:
            case [ChannelKind.LEG, channel_id]:
                self.add(asterisk_id, channel_id, ChannelKind.LEG)
            case [ChannelKind.INCOMING, _] | [ChannelKind.DIALED]:
                self.add(asterisk_id, asterisk_id, ChannelKind(arguments[0]))


def _get_hang_up_cause(cause_code: int) -> HangUpCause:
    causes = (cause for cause, codes in CAUSE_CODES.items() if cause_code in codes)
    return next(causes, HangUpCause.FAILED)


def _create_incoming_event(ari_channel: AriObject, dialed_number: str) -> events.IncomingChannel:
    caller = ari_channel["caller"]
    is_withheld = caller["number"].lower() in WITHHELD_NUMBERS
    # A channel's name is "<technology>/<endpoint>-<counter>".
    technology, _, resource = ari_channel["name"].partition("/")
    return events.IncomingChannel(
        channel_id=ari_channel["id"],
        dialed_number=dialed_number,
        caller_number=None if is_withheld else caller["number"],
        caller_name=None if is_withheld else caller["name"] or None,
        endpoint_name=resource.rpartition("-")[0] if technology == "PJSIP" else None,
    )
