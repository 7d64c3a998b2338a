"""Tells devices, after the commit, what a call transaction changed."""

from deskline.calls.events import CallUpdatedEvent, ParkingChangedEvent
from deskline.calls.models import Party
from deskline.calls.park import list_parked_calls
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.views import describe_call
from deskline.push.schemas import IncomingCallPush


def announce_calls(transaction: CallTransaction) -> None:
    for party in transaction.parties.values():
        snapshot = transaction.snapshots.get(party.id)
        # A new party that has ended only logs a call that never rang.
        is_changed = snapshot.call != describe_call(party) if snapshot else not party.ended_at
        if party.user_id is None or not is_changed:
            continue
        party.version += 1
        transaction.send_event(party.user_id, CallUpdatedEvent(call=describe_call(party)))
        if snapshot is None and party.state is PartyState.RINGING:
            push = IncomingCallPush(
                user_id=party.user_id,
                call_id=party.id,
                from_=party.remote.number,
                caller_name=party.remote.name,
                sent_at=transaction.now,
                is_video=party.is_video,
            )
            transaction.context.push.send_incoming_call(transaction.session, push)


async def announce_presence(transaction: CallTransaction) -> None:
    for party in list(transaction.parties.values()):
        snapshot = transaction.snapshots.get(party.id)
        was_on_call = snapshot is not None and snapshot.is_on_call
        if party.user_id is None or party.is_on_call == was_on_call:
            continue
        is_user_on_call = party.is_on_call or bool(
            await transaction.find_party(
                Party.user_id == party.user_id, Party.connected_at.is_not(None)
            )
        )
        transaction.context.presence.set_on_call(
            transaction.session, party.user_id, is_user_on_call
        )


async def announce_parked_calls(transaction: CallTransaction) -> None:
    if any(
        (party.state is PartyState.PARKED)
        != (transaction.get_initial_state(party) is PartyState.PARKED)
        for party in transaction.parties.values()
    ):
        event = ParkingChangedEvent(parked_calls=await list_parked_calls(transaction.session))
        transaction.session.run_after_commit(transaction.context.hub.send_to_all, event)
