"""Moves a caller along its route: to a destination, on through forwarding, and to voicemail."""

from sqlalchemy import select

from deskline.calls.identity import Identity
from deskline.calls.media.video_legs import end_video
from deskline.calls.models import Party
from deskline.calls.pairing import connect_parties
from deskline.calls.routing.agents import ring_group_members
from deskline.calls.routing.destinations import (
    Destination,
    DialplanDestination,
    ParkedDestination,
    QueueDestination,
    UserDestination,
    is_same_user,
    resolve_destination,
)
from deskline.calls.routing.offers import MAX_CALLS_TO_RING, add_offer, ring_number, ring_user
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.calls.voicemail import play_greeting
from deskline.directory.models import ForwardingMode, ManualStatus, User
from deskline.errors import ApiError
from deskline.phone_server.types import CallerId
from deskline.queues.models import Queue, QueueKind


async def start_route(
    transaction: CallTransaction,
    caller: Party,
    destination: Destination,
    *,
    caller_id: str | None = None,
) -> None:
    """An external destination sees `caller_id`, or else the caller's own."""
    caller.visited_numbers = []
    caller.voicemail_user_id = None
    caller.has_rung_voicemail_user = False
    caller.remote = destination.identity
    await _route_call(transaction, caller, destination, caller_id)


async def continue_route(
    transaction: CallTransaction, caller: Party, reason: CallEndReason
) -> None:
    """Follows the end of an offer. If it was the last, `reason` is why the call is unanswered."""
    if caller.is_queued or await transaction.find_offers(caller):
        return
    if caller.queue_id:
        await overflow_queue(transaction, caller)
    else:
        await _finish_route(transaction, caller, reason)


async def overflow_queue(transaction: CallTransaction, caller: Party) -> None:
    target = await transaction.session.scalar(
        select(Queue.overflow_target).where(Queue.id == caller.queue_id)
    )
    await forward_call(transaction, caller, target)


async def forward_call(
    transaction: CallTransaction, caller: Party, target: str | None, caller_id: str | None = None
) -> None:
    """A target that closes a loop, or that has become invalid or blocked, ends the route."""
    try:
        destination = await resolve_destination(transaction, target) if target else None
    except ApiError:
        destination = None
    if (
        destination is None
        or isinstance(destination, ParkedDestination)
        or destination.identity.number in caller.visited_numbers
        or is_same_user(destination.identity, caller)
    ):
        await _finish_route(transaction, caller, CallEndReason.NO_ANSWER)
    else:
        await _route_call(transaction, caller, destination, caller_id)


async def _route_call(
    transaction: CallTransaction, caller: Party, destination: Destination, caller_id: str | None
) -> None:
    _leave_destination(caller)
    caller.visited_numbers = [*caller.visited_numbers, destination.identity.number or ""]
    match destination:
        case UserDestination(user):
            await _route_to_user(transaction, caller, user)
        case QueueDestination(queue):
            await _route_to_queue(transaction, caller, queue)
        case ParkedDestination(parked):
            parked.remote = caller.identity
            connect_parties(transaction, parked, caller)
        case DialplanDestination(number):
            presented_id = (
                CallerId(caller_id or caller.caller_id)
                if number.startswith("+")
                else CallerId(caller.identity.number, caller.identity.name or "")
            )
            ring_number(transaction, caller, number, presented_id)


def _leave_destination(caller: Party) -> None:
    caller.set_state(PartyState.DIALING)
    caller.queue_id = None
    caller.has_early_media = False


async def _route_to_user(transaction: CallTransaction, caller: Party, user: User) -> None:
    caller.voicemail_user_id = caller.voicemail_user_id or user.id
    user_parties = await transaction.find_parties(Party.user_id == user.id)
    is_on_call = any(party.state is not PartyState.RINGING for party in user_parties)
    is_busy = is_on_call or user.manual_status is not ManualStatus.AVAILABLE
    mode = user.forwarding_mode
    if mode is ForwardingMode.ALWAYS or (mode is ForwardingMode.BUSY and is_busy):
        await forward_call(transaction, caller, user.forwarding_target, user.default_caller_id)
    elif user.manual_status is ManualStatus.DND or len(user_parties) >= MAX_CALLS_TO_RING:
        await _finish_route(transaction, caller, CallEndReason.BUSY)
    else:
        timeout_sec = (
            user.forwarding_ring_sec
            if mode is ForwardingMode.NO_ANSWER
            else transaction.context.settings.ring_timeout_sec
        )
        ring_user(transaction, caller, user, timeout_sec, is_on_call=is_on_call)
        caller.has_rung_voicemail_user |= user.id == caller.voicemail_user_id


async def _route_to_queue(transaction: CallTransaction, caller: Party, queue: Queue) -> None:
    end_video(caller)
    caller.queue_id = queue.id
    caller.waiting_since = transaction.now
    if queue.kind is QueueKind.QUEUE:
        deadline_at = transaction.get_deadline(queue.max_wait_sec)
        caller.set_state(PartyState.QUEUED, deadline_at=deadline_at)
    else:
        await ring_group_members(transaction, caller, queue)
        await continue_route(transaction, caller, CallEndReason.NO_ANSWER)


async def _finish_route(transaction: CallTransaction, caller: Party, reason: CallEndReason) -> None:
    """Sends the caller to the voicemail of the first user on the route, if there was one."""
    _leave_destination(caller)
    user = await transaction.session.scalar(select(User).where(User.id == caller.voicemail_user_id))
    if user and not caller.has_rung_voicemail_user:
        offer = add_offer(transaction, caller, Identity.from_user(user), timeout_sec=0)
        offer.end(CallEndReason.MISSED, transaction.now)
    # A transferor who gets no answer returns to the held call.
    if user is None or caller.is_consultation:
        caller.end(reason, transaction.now)
    else:
        end_video(caller)
        caller.remote = Identity.from_user(user)
        await play_greeting(transaction, caller)
