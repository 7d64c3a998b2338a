"""The state machine of a party."""

from enum import StrEnum


class PartyState(StrEnum):
    RINGING = "ringing"  # Is offered the call of its peer.
    DIALING = "dialing"  # Waits for a ringing party to answer.
    QUEUED = "queued"
    CONNECTED = "connected"
    PARKED = "parked"
    GREETING = "greeting"  # Hears a voicemail greeting.
    VOICEMAIL = "voicemail"  # Records a voicemail.
    ENDED = "ended"


# Every state can also go to ENDED.
NEXT_STATES: dict[PartyState, set[PartyState]] = {
    PartyState.RINGING: {PartyState.CONNECTED},
    PartyState.DIALING: {
        PartyState.DIALING,
        PartyState.QUEUED,
        PartyState.CONNECTED,
        PartyState.GREETING,
    },
    PartyState.QUEUED: {PartyState.DIALING, PartyState.CONNECTED},
    PartyState.CONNECTED: {
        PartyState.CONNECTED,
        PartyState.DIALING,
        PartyState.QUEUED,
        PartyState.PARKED,
    },
    PartyState.PARKED: {PartyState.DIALING, PartyState.CONNECTED},
    PartyState.GREETING: {PartyState.GREETING, PartyState.VOICEMAIL},
    PartyState.VOICEMAIL: {PartyState.GREETING},
}

VOICEMAIL_STATES = frozenset({PartyState.GREETING, PartyState.VOICEMAIL})


class InvalidTransitionError(Exception):
    """A rule asked for a transition that `NEXT_STATES` does not list: a defect in that rule."""
