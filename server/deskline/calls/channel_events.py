"""Applies what the phone server reports to the parties."""

from sqlalchemy import or_

from deskline.calls.incoming import accept_incoming_channel
from deskline.calls.media.prepared_legs import remove_prepared_leg
from deskline.calls.media.video_legs import activate_pending_leg
from deskline.calls.models import Party
from deskline.calls.routing.outcomes import accept_offer, end_offer
from deskline.calls.states import VOICEMAIL_STATES, PartyState
from deskline.calls.teardown import hang_up_party
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.calls.voicemail import finish_voicemail_step
from deskline.phone_server import events
from deskline.phone_server.types import HangUpCause

_END_REASON_BY_CAUSE = {
    HangUpCause.NORMAL: CallEndReason.NO_ANSWER,
    HangUpCause.BUSY: CallEndReason.BUSY,
    HangUpCause.REJECTED: CallEndReason.REJECTED,
    HangUpCause.NO_ANSWER: CallEndReason.NO_ANSWER,
    HangUpCause.UNKNOWN_NUMBER: CallEndReason.UNKNOWN_NUMBER,
    HangUpCause.FAILED: CallEndReason.FAILED,
}


async def apply_channel_event(transaction: CallTransaction, event: events.PhoneEvent) -> None:
    match event:
        case events.IncomingChannel():
            await accept_incoming_channel(transaction, event)
        case events.ChannelRinging(channel_id):
            if offer := await _find_offer(transaction, channel_id):
                (await transaction.get_peer(offer)).is_remote_ringing = True
        case events.ChannelAnswered(channel_id):
            if offer := await _find_offer(transaction, channel_id):
                await accept_offer(transaction, offer)
        case events.ChannelEnded(channel_id, cause):
            if party := await transaction.find_party(
                or_(
                    Party.channel_id == channel_id,
                    Party.pending_channel_id == channel_id,
                    Party.prepared_legs.has_key(channel_id),
                )
            ):
                await handle_channel_end(transaction, party, channel_id, cause)
        case events.PlaybackFinished(step_id) | events.RecordingFinished(step_id):
            if caller := await transaction.find_party(
                Party.voicemail_step_id == step_id, Party.state.in_(VOICEMAIL_STATES)
            ):
                await finish_voicemail_step(transaction, caller)


async def handle_channel_end(
    transaction: CallTransaction, party: Party, channel_id: str, cause: HangUpCause
) -> None:
    if channel_id in party.prepared_legs:
        remove_prepared_leg(party, channel_id)
    elif channel_id == party.pending_channel_id:
        party.pending_channel_id = party.deadline_at = None
        party.needs_new_leg = True
    elif party.pending_channel_id:
        activate_pending_leg(party)
    elif party.state is not PartyState.RINGING:
        # An app hangs up through the API, so a leg that ends by itself has failed.
        has_failed = party.is_in_app or cause is HangUpCause.FAILED
        reason = CallEndReason.FAILED if has_failed else CallEndReason.HUNG_UP
        await hang_up_party(transaction, party, reason)
    elif party.user_id:
        party.channel_id = None  # The desk phone has stopped ringing; the apps go on.
    else:
        reason = _END_REASON_BY_CAUSE[cause]
        await end_offer(transaction, party, reason, reason)


async def _find_offer(transaction: CallTransaction, channel_id: str) -> Party | None:
    return await transaction.find_party(
        Party.channel_id == channel_id, Party.state == PartyState.RINGING
    )
