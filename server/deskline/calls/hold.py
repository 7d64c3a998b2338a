from uuid import UUID

from deskline.calls.errors import CallOnAnotherDeviceError, InvalidCallStateError
from deskline.calls.models import Party
from deskline.calls.states import VOICEMAIL_STATES
from deskline.calls.teardown import hang_up_party
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason


def hold_call(party: Party) -> None:
    if not party.is_established:
        raise InvalidCallStateError(f"call {party.id} has not been answered")
    party.is_holding = True


async def resume_call(transaction: CallTransaction, party: Party) -> None:
    await suspend_other_calls(transaction, party)
    party.is_holding = False


async def suspend_other_calls(transaction: CallTransaction, party: Party) -> None:
    """Leaves `party` as the only call that its user hears."""
    for other in await find_other_active_parties(transaction, party.user_id, party.id):
        if party.is_in_app and other.device_session_id != party.device_session_id:
            raise CallOnAnotherDeviceError(f"call {other.id} is active on another device")
        if not other.is_in_app:
            continue  # A desk phone holds its own lines.
        if other.is_established and other.state not in VOICEMAIL_STATES:
            other.is_holding = True
        else:
            await hang_up_party(transaction, other, CallEndReason.HUNG_UP)


async def find_other_active_parties(
    transaction: CallTransaction, user_id: UUID | None, party_id: UUID
) -> list[Party]:
    if user_id is None:
        return []
    parties = await transaction.find_parties(Party.user_id == user_id, Party.id != party_id)
    return [party for party in parties if party.is_active]
