from sqlalchemy import select

from deskline.calls.errors import ParkingLotFullError
from deskline.calls.guards import get_connected_peer
from deskline.calls.models import Party
from deskline.calls.pairing import detach_party
from deskline.calls.routing.destinations import UserDestination
from deskline.calls.routing.service import start_route
from deskline.calls.schemas import ParkedCall
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.company.service import get_company
from deskline.database import DatabaseSession
from deskline.directory.models import User


async def park_call(transaction: CallTransaction, parker: Party) -> None:
    parked = await get_connected_peer(transaction, parker)
    slots = (await get_company(transaction.session)).park_slots
    used_slots = {call.slot for call in await list_parked_calls(transaction.session)}
    slot = next((slot for slot in slots if slot not in used_slots), None)
    if slot is None:
        raise ParkingLotFullError(f"all {len(slots)} park slots are in use")
    detach_party(parked)
    timeout_sec = transaction.context.settings.park_timeout_sec
    parked.set_state(PartyState.PARKED, deadline_at=transaction.get_deadline(timeout_sec))
    parked.waiting_since = transaction.now
    parked.park_slot = parker.park_slot = slot
    parker.end(CallEndReason.PARKED, transaction.now)


async def ring_parker(transaction: CallTransaction, parked: Party) -> None:
    """Frees the slot and calls the parker, who is still the parked party's remote."""
    parker = await transaction.session.scalar(
        select(User).where(User.id == parked.remote.user_id, ~User.is_disabled)
    )
    if parker:
        await start_route(transaction, parked, UserDestination(parker))
    else:
        parked.end(CallEndReason.NO_ANSWER, transaction.now)


async def list_parked_calls(session: DatabaseSession) -> list[ParkedCall]:
    parties = await session.scalars(
        select(Party)
        .where(Party.ended_at.is_(None), Party.state == PartyState.PARKED)
        .order_by(Party.park_slot)
    )
    return [
        ParkedCall(
            slot=party.park_slot,
            call_id=party.id,
            parked_at=party.waiting_since,
            parked_by_name=party.remote.name,
            remote_number=party.identity.number,
            remote_name=party.identity.name,
        )
        for party in parties
    ]
