"""Chooses the members of a queue or ring group that ring for a caller."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select

from deskline.calls.models import Party
from deskline.calls.routing.offers import MAX_CALLS_TO_RING, ring_user
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.directory.models import ManualStatus, User
from deskline.directory.schemas import Presence
from deskline.queues.models import Queue, QueueMember

AGENT_RING_TIMEOUT_SEC = 15
# An agent who did not take a queue's call is offered no other for this long.
AGENT_RETRY_DELAY = timedelta(seconds=10)

_IS_USERS_PARTY = Party.user_id == User.id
HAS_LIVE_PARTY = exists().where(_IS_USERS_PARTY, Party.ended_at.is_(None))


async def ring_group_members(transaction: CallTransaction, caller: Party, queue: Queue) -> None:
    members = list(
        await transaction.session.scalars(
            _select_members(
                queue.id, User.manual_status != ManualStatus.DND, User.id != caller.user_id
            )
        )
    )
    parties = await transaction.find_parties(Party.user_id.in_(member.id for member in members))
    for member in members:
        call_count = sum(party.user_id == member.id for party in parties)
        if call_count < MAX_CALLS_TO_RING:
            offer = ring_user(
                transaction, caller, member, queue.max_wait_sec, is_on_call=call_count > 0
            )
            offer.queue_id, offer.queue_name = queue.id, queue.name


async def dispatch_queued_callers(transaction: CallTransaction) -> None:
    """Offers each caller, longest waiting first, to the available agent who is idle longest."""
    callers = await transaction.find_parties(Party.state == PartyState.QUEUED)
    if not callers:
        return
    offers = await transaction.find_parties(
        Party.state == PartyState.RINGING, Party.queue_id.is_not(None)
    )
    offered_caller_ids = {offer.peer_id for offer in offers}
    agents_by_queue_id: dict[UUID, list[User]] = {}
    offered_agents: set[User] = set()
    for caller in sorted(callers, key=lambda caller: caller.waiting_since or transaction.now):
        if caller.id in offered_caller_ids or caller.queue_id is None:
            continue
        if caller.queue_id not in agents_by_queue_id:
            agents_by_queue_id[caller.queue_id] = await _list_idle_agents(
                transaction, caller.queue_id
            )
        agents = agents_by_queue_id[caller.queue_id]
        if agent := next((agent for agent in agents if agent not in offered_agents), None):
            offered_agents.add(agent)
            queue = await transaction.session.get_one(Queue, caller.queue_id)
            offer = ring_user(transaction, caller, agent, AGENT_RING_TIMEOUT_SEC, is_on_call=False)
            offer.queue_id, offer.queue_name = queue.id, queue.name


async def _list_idle_agents(transaction: CallTransaction, queue_id: UUID) -> list[User]:
    has_recently_declined = exists().where(
        _IS_USERS_PARTY,
        Party.ended_at > transaction.now - AGENT_RETRY_DELAY,
        Party.queue_id.is_not(None),
        Party.connected_at.is_(None),
        Party.end_reason != CallEndReason.MISSED,
    )
    idle_since = select(func.max(Party.ended_at)).where(_IS_USERS_PARTY).scalar_subquery()
    statement = _select_members(queue_id, ~HAS_LIVE_PARTY, ~has_recently_declined)
    agents = list(
        await transaction.session.scalars(
            statement.order_by(idle_since.nulls_first(), User.extension)
        )
    )
    presences = await transaction.context.presence.load_presences(
        transaction.session, [agent.id for agent in agents]
    )
    # Presence still says on_call for an agent whose call ends in this transaction.
    return [
        agent
        for agent in agents
        if agent.manual_status is ManualStatus.AVAILABLE
        and presences[agent.id] is not Presence.OFFLINE
    ]


def _select_members(queue_id: UUID, *criteria: ColumnElement[bool]) -> Select[User]:
    return (
        select(User)
        .join(QueueMember)
        .where(QueueMember.queue_id == queue_id, ~User.is_disabled, *criteria)
    )
