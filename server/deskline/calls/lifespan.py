"""Runs the parts of call control that no request drives: events, deadlines and recovery."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy.exc import OperationalError

from deskline.calls.channel_events import apply_channel_event
from deskline.calls.deadlines import delete_ended_parties, fire_deadline, list_deadlines
from deskline.calls.engine import open_call_transaction
from deskline.calls.media.watchdog import MediaWatchdog
from deskline.calls.models import Party
from deskline.calls.reconciliation import reconcile_calls
from deskline.calls.recording.storage import store_recordings
from deskline.context import AppContext
from deskline.phone_server import events
from deskline.phone_server.errors import PhoneServerUnavailableError

logger = structlog.get_logger()

Job = Callable[[], Awaitable[None]]

MEDIA_CHECK_INTERVAL = timedelta(seconds=2)
RECOVERY_DELAY = timedelta(seconds=2)


@asynccontextmanager
async def run_call_control(context: AppContext) -> AsyncIterator[None]:
    phone_server = context.gateways.phone_server
    jobs = CallJobs(context)
    context.calls.change_listeners.append(jobs.handle_changed_parties)
    context.calls.media.failure_listeners.append(jobs.schedule_recovery)
    context.scheduler.add_job(delete_ended_parties, "interval", hours=6, args=[context])
    context.scheduler.add_job(store_recordings, "interval", hours=1, args=[context])
    await jobs.schedule_stored_work()
    phone_events = phone_server.subscribe_events()
    async with phone_server.connect():
        reader = asyncio.create_task(jobs.read_events(phone_events))
        try:
            yield
        finally:
            reader.cancel()
            # Commands and recordings in progress still need the connection.
            await context.background_tasks.close()


class CallJobs:
    """Starts each job when it is due. After any failure it reconciles, until that succeeds."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._watchdog = MediaWatchdog(context)

    async def read_events(self, phone_events: AsyncIterator[events.PhoneEvent]) -> None:
        # The tasks keep the order of the events, since each first waits for the transaction lock.
        async for event in phone_events:
            if isinstance(event, events.ConnectionEstablished):
                self._start_job(self._reconcile)
            elif isinstance(event, events.IncomingChannel):
                self._context.calls.unassigned_channel_ids.add(event.channel_id)
                self._start_job(partial(self._accept_channel, event))
            elif not isinstance(event, events.ConnectionLost | events.DtmfReceived):
                self._start_job(partial(self._apply_event, event))

    def handle_changed_parties(self, parties: list[Party]) -> None:
        for party in parties:
            if party.deadline_at:
                self._schedule_deadline(party.id, party.deadline_at)
        if any(party.ended_at and party.recording_names for party in parties):
            self._start_job(partial(store_recordings, self._context))
        if any(party.is_in_app and not party.ended_at for party in parties):
            self._schedule_media_check()

    async def schedule_stored_work(self) -> None:
        for party_id, deadline_at in await list_deadlines(self._context):
            self._schedule_deadline(party_id, deadline_at)
        self._schedule_media_check()

    def schedule_recovery(self) -> None:
        self._schedule_once("call-recovery", RECOVERY_DELAY, self._recover)

    async def _recover(self) -> None:
        await self.schedule_stored_work()
        await self._reconcile()

    async def _reconcile(self) -> None:
        await reconcile_calls(self._context)
        await store_recordings(self._context)

    async def _apply_event(self, event: events.PhoneEvent) -> None:
        async with open_call_transaction(self._context) as transaction:
            await apply_channel_event(transaction, event)

    async def _accept_channel(self, event: events.IncomingChannel) -> None:
        try:
            await self._apply_event(event)
        finally:
            self._context.calls.unassigned_channel_ids.discard(event.channel_id)

    async def _check_media(self) -> None:
        if await self._watchdog.check_legs():
            self._schedule_media_check()

    def _schedule_media_check(self) -> None:
        self._schedule_once("call-media-check", MEDIA_CHECK_INTERVAL, self._check_media)

    def _schedule_deadline(self, party_id: UUID, deadline_at: datetime) -> None:
        job = partial(fire_deadline, self._context, party_id)
        self._schedule_job(f"call-deadline-{party_id}", deadline_at, job)

    def _schedule_once(self, job_id: str, delay: timedelta, job: Job) -> None:
        if self._context.scheduler.get_job(job_id) is None:
            self._schedule_job(job_id, self._context.clock.get_time() + delay, job)

    def _schedule_job(self, job_id: str, run_at: datetime, job: Job) -> None:
        self._context.scheduler.add_job(
            self._start_due_job,
            "date",
            run_date=run_at,
            args=[job],
            id=job_id,
            replace_existing=True,
        )

    async def _start_due_job(self, job: Job) -> None:
        """Is a coroutine because APScheduler would run a plain function in a thread."""
        self._start_job(job)

    def _start_job(self, job: Job) -> None:
        self._context.background_tasks.start_task(self._run_job(job))

    async def _run_job(self, job: Job) -> None:
        try:
            await job()
        except (PhoneServerUnavailableError, OperationalError) as error:
            logger.warning("call_job_postponed", error=type(error).__name__)
            self.schedule_recovery()
        except Exception:
            logger.exception("call_job_failed")
            self.schedule_recovery()
