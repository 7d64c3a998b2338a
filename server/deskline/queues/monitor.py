import asyncio
from datetime import timedelta
from uuid import UUID

from deskline.calls.engine import open_call_transaction
from deskline.calls.routing.agents import dispatch_queued_callers
from deskline.context import AppContext
from deskline.directory.models import Role
from deskline.queues.events import QueueStatEvent
from deskline.queues.schemas import QueueStat
from deskline.queues.service import list_stats

# While callers wait although agents are available, those agents ring or have just declined.
RETRY_INTERVAL = timedelta(seconds=2)


class QueueMonitor:
    """Publishes the figures that have changed, and offers callers to agents who became free."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._published_stats: dict[UUID, QueueStat] = {}
        self._refresh_lock = asyncio.Lock()
        self._is_refresh_requested = False

    def start(self) -> None:
        self._context.calls.change_listeners.append(lambda _parties: self.request_refresh())
        self._context.presence.add_listener(lambda _event: self.request_refresh())

    def request_refresh(self) -> None:
        """Any number of requests during one refresh cause one more."""
        if not self._is_refresh_requested:
            self._is_refresh_requested = True
            self._context.background_tasks.start_task(self._refresh())

    async def _refresh(self) -> None:
        context = self._context
        async with self._refresh_lock:
            self._is_refresh_requested = False
            async with context.database.open_session() as session:
                stats = await list_stats(context, session)
            self._publish_changes(stats)
            if any(stat.waiting and stat.agents_available for stat in stats):
                context.scheduler.add_job(
                    self._refresh,
                    "date",
                    run_date=context.clock.get_time() + RETRY_INTERVAL,
                    id="queue-retry",
                    replace_existing=True,
                )
                async with open_call_transaction(context) as transaction:
                    await dispatch_queued_callers(transaction)

    def _publish_changes(self, stats: list[QueueStat]) -> None:
        for stat in stats:
            if not _is_continuation(self._published_stats.get(stat.queue_id), stat):
                self._published_stats[stat.queue_id] = stat
                self._context.hub.send_to_role(Role.SUPERVISOR, QueueStatEvent(stat=stat))


def _is_continuation(previous: QueueStat | None, current: QueueStat) -> bool:
    """Whether `current` differs only by the wait that the app counts up by itself."""
    time_fields = {"longest_wait_sec", "updated_at"}
    if previous is None or previous.model_dump(exclude=time_fields) != current.model_dump(
        exclude=time_fields
    ):
        return False
    elapsed_sec = (current.updated_at - previous.updated_at).total_seconds()
    return (
        not current.waiting
        or abs(previous.longest_wait_sec + elapsed_sec - current.longest_wait_sec) <= 1
    )
