"""The commands with which a device begins and ends its part in a call."""

from functools import partial
from uuid import UUID, uuid4

from deskline.auth.models import DeviceSession
from deskline.calls.errors import (
    CallAnsweredElsewhereError,
    TooManyCallsError,
)
from deskline.calls.guards import get_connected_peer, get_device_party, get_user_party
from deskline.calls.hold import suspend_other_calls
from deskline.calls.identity import Identity
from deskline.calls.media.legs import Leg, replace_leg
from deskline.calls.media.prepared_legs import require_prepared_leg
from deskline.calls.models import Party
from deskline.calls.routing.destinations import require_other_user, resolve_destination
from deskline.calls.routing.outcomes import accept_offer, decline_offer, refuse_offer_as_busy
from deskline.calls.routing.service import start_route
from deskline.calls.schemas import StartCallRequest
from deskline.calls.states import PartyState
from deskline.calls.teardown import hang_up_party
from deskline.calls.transaction import CallTransaction
from deskline.calls.transfer import link_consultation
from deskline.calls.types import CallDirection, CallEndReason
from deskline.calls.video import require_video_enabled
from deskline.directory.profile import check_caller_id_assigned

MAX_CALLS_PER_USER = 4


async def start_call(
    transaction: CallTransaction,
    device: DeviceSession,
    request: StartCallRequest,
    leg: Leg,
    transferor: Party | None = None,
) -> Party:
    """With `transferor`, the new call is a consultation about that one."""
    if await transaction.get_party(request.call_id):
        return await replace_device_leg(transaction, device, request.call_id, leg)
    user = device.user
    if request.caller_id:
        check_caller_id_assigned(user, request.caller_id, field="callerId")
    if request.is_video:
        await require_video_enabled(transaction)
    destination = await resolve_destination(transaction, request.target)
    user_parties = await transaction.find_parties(Party.user_id == user.id)
    if len(user_parties) >= MAX_CALLS_PER_USER:
        raise TooManyCallsError(f"extension {user.extension} has {len(user_parties)} calls")
    party = Party(
        id=request.call_id,
        state=PartyState.DIALING,
        direction=CallDirection.OUT,
        user_id=user.id,
        device_session_id=device.id,
        identity=Identity.from_user(user),
        remote=destination.identity,
        logged_remote=destination.identity,
        caller_id=request.caller_id or user.default_caller_id,
        started_at=transaction.now,
        channel_id=leg.channel_id,
        bridge_id=str(uuid4()),
        is_video=request.is_video,
        is_camera_on=request.is_video,
    )
    require_other_user(destination.identity, party)
    if transferor:
        await link_consultation(transaction, transferor, party)
    if user_parties:
        await suspend_other_calls(transaction, party)
    await start_route(transaction, transaction.add_party(party), destination)
    return party


async def answer_call(
    transaction: CallTransaction, device: DeviceSession, call_id: UUID, leg: Leg
) -> Party:
    party = await get_user_party(transaction, device.user_id, call_id)
    if party.state is PartyState.RINGING:
        await _accept_on_device(transaction, party, device, leg.channel_id)
        return party
    is_on_other_device = party.is_on_call and party.device_session_id != device.id
    if is_on_other_device or party.end_reason is CallEndReason.ANSWERED_ELSEWHERE:
        raise CallAnsweredElsewhereError(f"call {call_id} was answered elsewhere")
    return await replace_device_leg(transaction, device, call_id, leg)


async def answer_on_prepared_leg(
    transaction: CallTransaction, device: DeviceSession, call_id: UUID, channel_id: str
) -> Party:
    party = await get_user_party(transaction, device.user_id, call_id)
    require_prepared_leg(party, device.id, channel_id)
    await _accept_on_device(transaction, party, device, channel_id)
    return party


async def _accept_on_device(
    transaction: CallTransaction, party: Party, device: DeviceSession, channel_id: str
) -> None:
    party.device_session_id = device.id
    party.channel_id = channel_id
    await accept_offer(transaction, party)


async def replace_device_leg(
    transaction: CallTransaction, device: DeviceSession, call_id: UUID, leg: Leg
) -> Party:
    """Serves a network handoff, added video, and a start or answer whose response was lost."""
    party = await get_device_party(transaction, device, call_id)
    await replace_leg(transaction, party, leg)
    return party


async def decline_call(transaction: CallTransaction, party: Party, *, is_busy: bool) -> None:
    """Has no effect once the call has stopped ringing."""
    if party.state is PartyState.RINGING:
        await (refuse_offer_as_busy if is_busy else decline_offer)(transaction, party)


async def hang_up_call(
    transaction: CallTransaction, device: DeviceSession, party: Party, *, is_media_timeout: bool
) -> None:
    """Has no effect on a call that has ended or that another device carries."""
    if party.state is PartyState.RINGING:
        await decline_offer(transaction, party)
    elif party.state is not PartyState.ENDED and party.device_session_id == device.id:
        reason = CallEndReason.MEDIA_TIMEOUT if is_media_timeout else CallEndReason.HUNG_UP
        await hang_up_party(transaction, party, reason)


async def send_dtmf(transaction: CallTransaction, party: Party, digits: str) -> None:
    peer = await get_connected_peer(transaction, party)
    if peer.channel_id and not peer.is_in_app:
        transaction.media_actions.append(
            partial(transaction.phone_server.send_dtmf, peer.channel_id, digits)
        )
