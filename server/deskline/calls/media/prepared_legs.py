"""Legs that devices connect while a call rings, so that answering needs no ICE and DTLS.

A prepared leg is in no bridge. `Party.set_state` drops all of them, so every way in which the
ringing stops also hangs up those that are unused.
"""

from uuid import UUID

from deskline.calls.errors import InvalidCallStateError
from deskline.calls.models import Party
from deskline.calls.states import PartyState


def add_prepared_leg(party: Party, device_session_id: UUID, channel_id: str) -> None:
    """Replaces the device's earlier prepared leg, if any."""
    if party.state is not PartyState.RINGING:
        raise InvalidCallStateError(f"call {party.id} is {party.state}, not ringing")
    device_id = str(device_session_id)
    other_legs = {key: value for key, value in party.prepared_legs.items() if value != device_id}
    party.prepared_legs = other_legs | {channel_id: device_id}


def remove_prepared_leg(party: Party, channel_id: str) -> None:
    party.prepared_legs = {
        key: value for key, value in party.prepared_legs.items() if key != channel_id
    }


def require_prepared_leg(party: Party, device_session_id: UUID, channel_id: str) -> None:
    if party.prepared_legs.get(channel_id) != str(device_session_id):
        raise InvalidCallStateError(
            f"call {party.id} has no prepared leg {channel_id} for this device"
        )
