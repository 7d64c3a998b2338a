"""What happens when the deadline of a party is due."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from deskline.calls.engine import open_call_transaction
from deskline.calls.media.video_legs import activate_pending_leg
from deskline.calls.models import Party
from deskline.calls.park import ring_parker
from deskline.calls.routing.outcomes import expire_offer
from deskline.calls.routing.service import overflow_queue
from deskline.calls.states import PartyState
from deskline.calls.teardown import end_offers
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.calls.voicemail import finish_voicemail_step
from deskline.context import AppContext

# A late push or a restarted app can still ask how a call ended.
ENDED_PARTY_TTL = timedelta(days=1)


async def list_deadlines(context: AppContext) -> list[tuple[UUID, datetime]]:
    async with context.database.open_session() as session:
        rows = await session.execute(
            select(Party.id, Party.deadline_at).where(Party.ended_at.is_(None))
        )
    return [(party_id, deadline_at) for party_id, deadline_at in rows if deadline_at]


async def fire_deadline(context: AppContext, party_id: UUID) -> None:
    """Has no effect if the party has moved on since the deadline was scheduled."""
    async with open_call_transaction(context) as transaction:
        is_due = Party.deadline_at <= transaction.now
        if party := await transaction.find_party(Party.id == party_id, is_due):
            await _apply_deadline(transaction, party)


async def delete_ended_parties(context: AppContext) -> None:
    cutoff_time = context.clock.get_time() - ENDED_PARTY_TTL
    async with context.database.open_session() as session:
        await session.execute(
            delete(Party).where(Party.ended_at < cutoff_time, Party.recording_names == [])
        )


async def _apply_deadline(transaction: CallTransaction, party: Party) -> None:
    match party.state:
        case PartyState.RINGING:
            await expire_offer(transaction, party)
        case PartyState.QUEUED:
            await end_offers(transaction, party, CallEndReason.FORWARDED)
            await overflow_queue(transaction, party)
        case PartyState.PARKED:
            await ring_parker(transaction, party)
        case PartyState.GREETING | PartyState.VOICEMAIL:
            await finish_voicemail_step(transaction, party)
        case PartyState.CONNECTED:
            activate_pending_leg(party)
