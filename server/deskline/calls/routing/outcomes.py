"""The ways in which an offer stops ringing."""

from deskline.calls.hold import suspend_other_calls
from deskline.calls.models import Party
from deskline.calls.pairing import connect_parties
from deskline.calls.routing.service import continue_route, forward_call
from deskline.calls.teardown import end_offers
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.directory.models import ForwardingMode, User


async def accept_offer(transaction: CallTransaction, offer: Party) -> None:
    caller = await transaction.get_peer(offer)
    await suspend_other_calls(transaction, offer)
    is_group_call = offer.queue_id is not None
    if offer.user_id:
        caller.remote = offer.identity
    else:
        # A forwarding target goes by the number that was dialed, also when parked or transferred.
        offer.identity = caller.remote
    connect_parties(transaction, caller, offer)
    if is_group_call:
        await end_offers(transaction, caller, CallEndReason.ANSWERED_ELSEWHERE)


async def decline_offer(transaction: CallTransaction, offer: Party) -> None:
    await end_offer(transaction, offer, CallEndReason.DECLINED, CallEndReason.REJECTED)


async def refuse_offer_as_busy(transaction: CallTransaction, offer: Party) -> None:
    if not await _forward_offer(transaction, offer, ForwardingMode.BUSY, CallEndReason.FORWARDED):
        await end_offer(transaction, offer, CallEndReason.MISSED, CallEndReason.BUSY)


async def expire_offer(transaction: CallTransaction, offer: Party) -> None:
    if await _forward_offer(transaction, offer, ForwardingMode.NO_ANSWER, CallEndReason.MISSED):
        return
    caller = await transaction.get_peer(offer)
    # A queued caller keeps waiting for another agent, so the call is not missed yet.
    reason = CallEndReason.FORWARDED if caller.is_queued else CallEndReason.MISSED
    await end_offer(transaction, offer, reason, CallEndReason.NO_ANSWER)


async def end_offer(
    transaction: CallTransaction, offer: Party, reason: CallEndReason, caller_reason: CallEndReason
) -> None:
    offer.end(reason, transaction.now)
    await continue_route(transaction, await transaction.get_peer(offer), caller_reason)


async def _forward_offer(
    transaction: CallTransaction, offer: Party, mode: ForwardingMode, reason: CallEndReason
) -> bool:
    """Returns False unless the user forwards in `mode`. Group calls are never forwarded."""
    user = await transaction.session.get(User, offer.user_id) if offer.user_id else None
    if user is None or user.forwarding_mode is not mode or offer.queue_id:
        return False
    offer.end(reason, transaction.now)
    caller = await transaction.get_peer(offer)
    if reason is CallEndReason.FORWARDED and user.id == caller.voicemail_user_id:
        caller.has_rung_voicemail_user = False
    await forward_call(transaction, caller, user.forwarding_target, user.default_caller_id)
    return True
