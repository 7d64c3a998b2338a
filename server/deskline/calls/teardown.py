from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import FAULT_REASONS, CallEndReason


async def hang_up_party(transaction: CallTransaction, party: Party, reason: CallEndReason) -> None:
    """Ends a party that is not ringing, together with whoever talks to it or rings for it."""
    if party.state is PartyState.CONNECTED:
        peer = await transaction.get_peer(party)
        peer.end(
            reason if reason in FAULT_REASONS else CallEndReason.REMOTE_HUNG_UP, transaction.now
        )
    else:
        await end_offers(transaction, party, CallEndReason.MISSED)
    party.end(reason, transaction.now)


async def end_offers(transaction: CallTransaction, caller: Party, reason: CallEndReason) -> None:
    for offer in await transaction.find_offers(caller):
        offer.end(reason, transaction.now)
