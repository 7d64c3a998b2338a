"""Runs the voicemail work that no request drives."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial

import structlog

from deskline.context import AppContext
from deskline.phone_server import events
from deskline.phone_server.errors import PhoneResourceNotFoundError, PhoneServerUnavailableError
from deskline.voicemail.deposit import (
    RECORDING_NAME_PREFIX,
    collect_recording,
    delete_abandoned_deposits,
)
from deskline.voicemail.service import purge_deleted_voicemails
from deskline.voicemail.transcription.job import transcribe_due_voicemails

logger = structlog.get_logger()

JOB_INTERVAL = timedelta(minutes=1)


@asynccontextmanager
async def run_voicemail_jobs(context: AppContext) -> AsyncIterator[None]:
    """Enter it before the phone server connects, so that it sees the first connection."""
    jobs = VoicemailJobs(context)
    schedule = partial(
        context.scheduler.add_job,
        trigger="interval",
        seconds=JOB_INTERVAL.total_seconds(),
        start_date=context.clock.get_time() + JOB_INTERVAL,
    )
    schedule(jobs.retry_unfinished_work)
    schedule(purge_deleted_voicemails, args=[context])
    schedule(delete_abandoned_deposits, args=[context])
    reader = asyncio.create_task(jobs.read_events(context.gateways.phone_server.subscribe_events()))
    try:
        yield
    finally:
        reader.cancel()


class VoicemailJobs:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._start_task = context.background_tasks.start_task
        # Each kind of job runs one at a time, so that a burst cannot take the CPU from calls.
        self._collection_lock = asyncio.Lock()
        self._transcription_lock = asyncio.Lock()

    async def read_events(self, phone_events: AsyncIterator[events.PhoneEvent]) -> None:
        async for event in phone_events:
            match event:
                case events.ConnectionEstablished():
                    self._start_task(self.retry_unfinished_work())
                case events.RecordingFinished(name) if name.startswith(RECORDING_NAME_PREFIX):
                    self._start_task(self._collect_recordings([name]))

    async def retry_unfinished_work(self) -> None:
        try:
            names = await self._context.gateways.phone_server.list_recordings()
        except PhoneServerUnavailableError:
            names = []
        await self._collect_recordings(
            [name for name in names if name.startswith(RECORDING_NAME_PREFIX)]
        )

    async def _collect_recordings(self, recording_names: list[str]) -> None:
        for recording_name in recording_names:
            try:
                async with self._collection_lock:
                    await collect_recording(self._context, recording_name)
            except PhoneResourceNotFoundError:
                logger.info("voicemail_has_no_recording", recording_name=recording_name)
            except Exception:
                logger.exception("voicemail_not_stored", recording_name=recording_name)
        self._start_task(self._transcribe_voicemails())

    async def _transcribe_voicemails(self) -> None:
        async with self._transcription_lock:
            await transcribe_due_voicemails(self._context)
