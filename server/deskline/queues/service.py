from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select

from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.directory.schemas import Presence
from deskline.queues.errors import QueueNotFoundError
from deskline.queues.models import Queue, QueueMember
from deskline.queues.schemas import QueueAgent, QueueStat


async def list_stats(context: AppContext, session: DatabaseSession) -> list[QueueStat]:
    queues = (await session.scalars(select(Queue).order_by(Queue.name))).all()
    if not queues:
        return []
    waiting_rows = await session.execute(
        select(Party.queue_id, func.count(), func.min(Party.waiting_since))
        .where(Party.ended_at.is_(None), Party.state != PartyState.RINGING)
        .group_by(Party.queue_id)
    )
    waits_by_queue_id = {queue_id: (count, since) for queue_id, count, since in waiting_rows}
    presences_by_queue_id = await _load_member_presences(context, session)
    now = context.clock.get_time()
    stats = []
    for queue in queues:
        waiting_count, waiting_since = waits_by_queue_id.get(queue.id, (0, None))
        presences = presences_by_queue_id[queue.id]
        stats.append(
            QueueStat(
                queue_id=queue.id,
                name=queue.name,
                number=queue.number,
                kind=queue.kind,
                waiting=waiting_count,
                longest_wait_sec=int((now - (waiting_since or now)).total_seconds()),
                agents_available=presences.count(Presence.AVAILABLE),
                agents_on_call=presences.count(Presence.ON_CALL),
                updated_at=now,
            )
        )
    return stats


async def list_agents(
    context: AppContext, session: DatabaseSession, queue_id: UUID
) -> list[QueueAgent]:
    if await session.get(Queue, queue_id) is None:
        raise QueueNotFoundError(f"queue {queue_id} does not exist")
    statement = select(User).join(QueueMember).where(QueueMember.queue_id == queue_id)
    users = (await session.scalars(statement.order_by(User.name))).all()
    presences = await context.presence.load_presences(session, [user.id for user in users])
    return [
        QueueAgent(
            id=user.id, name=user.name, extension=user.extension, presence=presences[user.id]
        )
        for user in users
        if user.id in presences
    ]


async def _load_member_presences(
    context: AppContext, session: DatabaseSession
) -> defaultdict[UUID, list[Presence]]:
    members = (await session.execute(select(QueueMember.queue_id, QueueMember.user_id))).all()
    presences = await context.presence.load_presences(session, {user_id for _, user_id in members})
    presences_by_queue_id = defaultdict(list)
    for queue_id, user_id in members:
        if user_id in presences:
            presences_by_queue_id[queue_id].append(presences[user_id])
    return presences_by_queue_id
