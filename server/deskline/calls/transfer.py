"""Blind and attended transfer. The transferor hands the transferee to the transfer target."""

from deskline.calls.errors import InvalidCallStateError
from deskline.calls.guards import get_connected_peer
from deskline.calls.hold import find_other_active_parties, resume_call
from deskline.calls.models import Party
from deskline.calls.pairing import connect_parties, detach_party
from deskline.calls.routing.destinations import require_other_user, resolve_destination
from deskline.calls.routing.service import continue_route, start_route
from deskline.calls.states import PartyState
from deskline.calls.teardown import hang_up_party
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.directory.models import User

# The routing state that an unanswered consultation copies to the transferee.
_ROUTE_ATTRIBUTES = (
    "bridge_id",
    "visited_numbers",
    "voicemail_user_id",
    "has_rung_voicemail_user",
    "has_early_media",
    "queue_id",
    "park_slot",
    "waiting_since",
)


async def transfer_call(
    transaction: CallTransaction, transferor: Party, user: User, target: str
) -> None:
    transferee = await get_connected_peer(transaction, transferor)
    destination = await resolve_destination(transaction, target)
    require_other_user(destination.identity, transferor, transferee)
    transferor.end(CallEndReason.TRANSFERRED, transaction.now)
    detach_party(transferee)
    await start_route(transaction, transferee, destination, caller_id=user.default_caller_id)


async def link_consultation(
    transaction: CallTransaction, transferor: Party, consultation: Party
) -> None:
    transferee = await get_connected_peer(transaction, transferor)
    if transferor.consultation_id or transferor.is_consultation:
        raise InvalidCallStateError(f"call {transferor.id} is already part of a consultation")
    require_other_user(consultation.remote, transferee)
    transferor.consultation_id = consultation.id
    consultation.is_consultation = True


async def complete_consultation(transaction: CallTransaction, transferor: Party) -> None:
    consultation = await transaction.get_party(transferor.consultation_id)
    if consultation is None:
        raise InvalidCallStateError(f"call {transferor.id} has no consultation")
    transferee = await get_connected_peer(transaction, transferor)
    require_other_user(consultation.remote, transferee)
    detach_party(transferee)
    transferee.remote = consultation.remote
    transferor.end(CallEndReason.TRANSFERRED, transaction.now)
    if consultation.state is PartyState.CONNECTED:
        transfer_target = await transaction.get_peer(consultation)
        detach_party(transfer_target)
        transfer_target.remote = transfer_target.logged_remote = transferee.identity
        # The held transferee's bridge is empty, so joining it need not wait for a hang-up.
        connect_parties(transaction, transferee, transfer_target)
    else:
        await _move_route_to_transferee(transaction, consultation, transferee)
    consultation.end(CallEndReason.TRANSFERRED, transaction.now)


async def cancel_consultation(transaction: CallTransaction, transferor: Party) -> None:
    """Succeeds if the consultation has just ended by itself."""
    if consultation := await transaction.get_party(transferor.consultation_id):
        await hang_up_party(transaction, consultation, CallEndReason.HUNG_UP)
        await resume_call(transaction, transferor)


async def close_consultation(transaction: CallTransaction, ended_party: Party) -> None:
    """Turns the surviving half of a consultation into an ordinary call."""
    if consultation := await transaction.get_party(ended_party.consultation_id):
        consultation.is_consultation = False
    if not ended_party.is_consultation:
        return
    if transferor := await transaction.find_party(Party.consultation_id == ended_party.id):
        transferor.consultation_id = None
        if not await find_other_active_parties(transaction, transferor.user_id, transferor.id):
            transferor.is_holding = False


async def _move_route_to_transferee(
    transaction: CallTransaction, consultation: Party, transferee: Party
) -> None:
    """Makes the transfer blind: whoever rings for the consultation rings for the transferee."""
    transferee.set_state(consultation.state, deadline_at=consultation.deadline_at)
    for name in _ROUTE_ATTRIBUTES:
        setattr(transferee, name, getattr(consultation, name))
    offers = await transaction.find_offers(consultation)
    for offer in offers:
        if offer.user_id and offer.user_id == transferee.user_id:
            offer.end(CallEndReason.FORWARDED, transaction.now)
        else:
            offer.peer_id = transferee.id
            offer.remote = offer.logged_remote = transferee.identity
    if offers:
        await continue_route(transaction, transferee, CallEndReason.NO_ANSWER)
