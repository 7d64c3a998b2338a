"""Checks that a command fits the call's owner, device and state."""

from uuid import UUID

from deskline.auth.models import DeviceSession
from deskline.calls.errors import (
    CallEndedError,
    CallNotFoundError,
    CallOnAnotherDeviceError,
    InvalidCallStateError,
)
from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction


def require_owner(party: Party | None, user_id: UUID, call_id: UUID) -> Party:
    if party is None or party.user_id != user_id:
        raise CallNotFoundError(f"call {call_id} does not exist")
    return party


async def get_user_party(transaction: CallTransaction, user_id: UUID, call_id: UUID) -> Party:
    return require_owner(await transaction.get_party(call_id), user_id, call_id)


async def get_device_party(
    transaction: CallTransaction, device: DeviceSession, call_id: UUID
) -> Party:
    """Returns the party of a call in progress whose media goes to `device`."""
    party = await get_user_party(transaction, device.user_id, call_id)
    if party.state is PartyState.ENDED:
        raise CallEndedError(f"call {call_id} ended with reason '{party.end_reason}'")
    if party.state is PartyState.RINGING:
        raise InvalidCallStateError(f"call {call_id} has not been answered")
    if party.device_session_id != device.id:
        raise CallOnAnotherDeviceError(f"call {call_id} is on another device")
    return party


async def get_connected_peer(transaction: CallTransaction, party: Party) -> Party:
    if party.state is not PartyState.CONNECTED:
        raise InvalidCallStateError(f"call {party.id} is {party.state}, not connected")
    return await transaction.get_peer(party)
