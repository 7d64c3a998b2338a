"""Opens call transactions, and derives every consequence of the parties that they changed."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from deskline.calls import notifications
from deskline.calls.history.writer import write_call_record
from deskline.calls.media.plan import MediaPlan
from deskline.calls.models import Party
from deskline.calls.recording.segments import split_recording_at_hold
from deskline.calls.routing.agents import dispatch_queued_callers
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.transfer import close_consultation
from deskline.context import AppContext


@asynccontextmanager
async def open_call_transaction(context: AppContext) -> AsyncIterator[CallTransaction]:
    """Commits when the block ends. If it raises, no row, channel or device sees a change."""
    async with context.calls.transaction_lock, context.database.open_session() as session:
        transaction = CallTransaction(context, session)
        yield transaction
        await _complete_transaction(transaction)


async def _complete_transaction(transaction: CallTransaction) -> None:
    ended_parties = [party for party in transaction.list_changed_parties() if party.ended_at]
    for party in ended_parties:
        await close_consultation(transaction, party)
        write_call_record(transaction, party)
    if ended_parties or any(party.queue_id for party in transaction.parties.values()):
        await dispatch_queued_callers(transaction)
    for party in list(transaction.parties.values()):
        await _exchange_peer_flags(transaction, party)
    for party in transaction.parties.values():
        split_recording_at_hold(transaction, party)

    notifications.announce_calls(transaction)
    await notifications.announce_presence(transaction)
    await notifications.announce_parked_calls(transaction)
    # It comes last, since loading a party adds to the initial plan.
    _schedule_media_change(transaction)
    if changed_parties := transaction.list_changed_parties():
        notify_listeners = transaction.context.calls.notify_listeners
        transaction.session.run_after_commit(notify_listeners, changed_parties)


async def _exchange_peer_flags(transaction: CallTransaction, party: Party) -> None:
    peer = await transaction.get_peer(party) if party.state is PartyState.CONNECTED else None
    _copy_peer_flags(party, peer)
    if peer:
        _copy_peer_flags(peer, party)


def _copy_peer_flags(party: Party, peer: Party | None) -> None:
    party.is_held_by_peer = peer is not None and peer.is_holding
    party.is_peer_recording = peer is not None and peer.is_recording
    party.is_peer_camera_on = peer is not None and peer.is_camera_on
    party.is_peer_in_app = peer is not None and peer.is_in_app


def _schedule_media_change(transaction: CallTransaction) -> None:
    before, after = transaction.initial_plan, MediaPlan()
    for party in transaction.parties.values():
        after.add_party(party)
    actions = transaction.media_actions
    for channel_id, dial in transaction.dial_actions.items():
        if channel_id in after.channels:
            # Dialing creates the channel as planned, so there is nothing to change about it.
            before.channels[channel_id] = after.channels[channel_id]
            actions.append(dial)
    transaction.session.run_after_commit(
        transaction.context.calls.media.apply_change,
        list(transaction.parties),
        before,
        after,
        actions,
    )
