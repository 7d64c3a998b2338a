"""Brings the database and the phone server back in step after events or commands were lost."""

from deskline.calls.channel_events import handle_channel_end
from deskline.calls.engine import open_call_transaction
from deskline.calls.media.plan import ChannelPlan, MediaPlan
from deskline.calls.models import Party
from deskline.calls.routing.outcomes import accept_offer
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.voicemail import finish_voicemail_step
from deskline.context import AppContext
from deskline.phone_server.types import BridgeInfo, HangUpCause


async def reconcile_calls(context: AppContext) -> None:
    # A phone server that does not respond times out here, while no call waits for the lock.
    await context.gateways.phone_server.list_channels()
    async with open_call_transaction(context) as transaction:
        await context.calls.media.wait_until_idle()
        channels = await transaction.phone_server.list_channels()
        bridges = await transaction.phone_server.list_bridges()
        finished_recording_names = await transaction.phone_server.list_recordings()
        channel_ids = {channel.channel_id for channel in channels}
        answered_ids = {channel.channel_id for channel in channels if channel.is_answered}

        parties = await transaction.find_parties()
        # Callers come first, so that none is routed onward without a channel.
        for party in sorted(parties, key=lambda party: party.state is PartyState.RINGING):
            await _end_missing_channels(transaction, party, channel_ids)
        for party in parties:
            if party.state is PartyState.RINGING and party.channel_id in answered_ids:
                await accept_offer(transaction, party)
            elif _has_missed_voicemail_step(transaction, party, finished_recording_names):
                await finish_voicemail_step(transaction, party)
            if party.user_id and party.is_on_call:
                context.presence.set_on_call(transaction.session, party.user_id, True)

        transaction.initial_plan = _observe_media(transaction, channel_ids, bridges)


async def _end_missing_channels(
    transaction: CallTransaction, party: Party, channel_ids: set[str]
) -> None:
    for channel_id in (*party.prepared_legs, party.pending_channel_id, party.channel_id):
        if party.ended_at or channel_id is None or channel_id in channel_ids:
            continue
        peer = await transaction.get_party(party.peer_id)
        # A restart of the phone server ends the peer's channel too. A caller who is still waiting
        # has no peer to tell by, and has most likely given up.
        has_hung_up = peer is None or peer.channel_id in channel_ids
        cause = HangUpCause.NORMAL if has_hung_up else HangUpCause.FAILED
        await handle_channel_end(transaction, party, channel_id, cause)


def _has_missed_voicemail_step(
    transaction: CallTransaction, party: Party, finished_recording_names: list[str]
) -> bool:
    """The phone server cannot list playbacks, so a greeting counts as finished."""
    if party.state is not transaction.get_initial_state(party):
        return False
    if party.state is PartyState.VOICEMAIL:
        return party.voicemail_step_id in finished_recording_names
    return party.state is PartyState.GREETING


def _observe_media(
    transaction: CallTransaction, channel_ids: set[str], bridges: list[BridgeInfo]
) -> MediaPlan:
    """Describes what exists. The commit then restarts sounds and removes what no party owns."""
    bridge_ids = {bridge.bridge_id for bridge in bridges}
    bridge_ids_by_channel_id = {
        channel_id: bridge.bridge_id for bridge in bridges for channel_id in bridge.channel_ids
    }
    recordings = transaction.initial_plan.bridge_ids_by_recording_name
    return MediaPlan(
        channels={
            channel_id: ChannelPlan(bridge_ids_by_channel_id.get(channel_id))
            for channel_id in channel_ids - transaction.context.calls.unassigned_channel_ids
        },
        bridge_ids=bridge_ids,
        bridge_ids_by_recording_name={
            name: bridge_id for name, bridge_id in recordings.items() if bridge_id in bridge_ids
        },
    )
