"""The channels, bridges and recordings that the parties' state calls for.

Rules never command the phone server. They change parties, and `MediaDriver` applies the difference
between the plan before and the plan after.
"""

from dataclasses import dataclass, field
from enum import Enum, auto

from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.types import CallEndReason
from deskline.phone_server.types import HangUpCause

# A dialing or ringing party without a sound of its own exchanges early media with the dialplan.
_BRIDGED_STATES = {PartyState.CONNECTED, PartyState.DIALING, PartyState.RINGING}
_CAUSE_BY_END_REASON = {
    CallEndReason.BUSY: HangUpCause.BUSY,
    CallEndReason.REJECTED: HangUpCause.REJECTED,
    CallEndReason.NO_ANSWER: HangUpCause.NO_ANSWER,
    CallEndReason.UNKNOWN_NUMBER: HangUpCause.UNKNOWN_NUMBER,
    CallEndReason.FAILED: HangUpCause.FAILED,
}


class Sound(Enum):
    RINGBACK = auto()
    MUSIC = auto()


@dataclass(frozen=True)
class ChannelPlan:
    bridge_id: str | None = None
    sound: Sound | None = None
    must_answer: bool = False
    is_leg: bool = False


@dataclass
class MediaPlan:
    channels: dict[str, ChannelPlan] = field(default_factory=dict)
    bridge_ids: set[str] = field(default_factory=set)
    bridge_ids_by_recording_name: dict[str, str] = field(default_factory=dict)
    hang_up_causes: dict[str, HangUpCause] = field(default_factory=dict)

    def add_party(self, party: Party) -> None:
        if party.end_reason:
            if party.channel_id and party.end_reason in _CAUSE_BY_END_REASON:
                self.hang_up_causes[party.channel_id] = _CAUSE_BY_END_REASON[party.end_reason]
            return
        if party.channel_id:
            self.channels[party.channel_id] = _plan_channel(party)
        if party.pending_channel_id:
            self.channels[party.pending_channel_id] = ChannelPlan()
        self.channels.update(dict.fromkeys(party.prepared_legs, ChannelPlan()))
        if party.bridge_id:
            self.bridge_ids.add(party.bridge_id)
            if party.is_recording and not party.is_hold_in_effect:
                self.bridge_ids_by_recording_name[party.recording_names[-1]] = party.bridge_id

    def get_channel(self, channel_id: str) -> ChannelPlan:
        return self.channels.get(channel_id, ChannelPlan())


def _plan_channel(party: Party) -> ChannelPlan:
    must_answer = party.is_incoming_channel and party.is_established
    sound = _choose_sound(party)
    is_bridged = not party.is_holding and not sound and party.state in _BRIDGED_STATES
    return ChannelPlan(party.bridge_id if is_bridged else None, sound, must_answer, party.is_in_app)


def _choose_sound(party: Party) -> Sound | None:
    if party.is_holding:
        return None
    if party.is_held_by_peer or party.state in (PartyState.QUEUED, PartyState.PARKED):
        return Sound.MUSIC
    if party.state is PartyState.DIALING and not party.has_early_media:
        return Sound.RINGBACK
    return None
