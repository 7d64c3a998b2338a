"""Moves the recordings of ended calls from the phone server into the file store."""

import asyncio
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
from sqlalchemy import select, update

from deskline.audio import STORED_AUDIO_MIME, STORED_AUDIO_SUFFIX, encode_audio
from deskline.calls.history.events import CallRecordUpdatedEvent
from deskline.calls.history.models import CallRecordRow
from deskline.calls.history.schemas import CallRecord
from deskline.calls.models import Party
from deskline.context import AppContext
from deskline.files.models import FilePurpose
from deskline.phone_server.errors import PhoneResourceNotFoundError

logger = structlog.get_logger()


async def store_recordings(context: AppContext) -> None:
    """A recording that cannot be stored now stays on the phone server for the next run."""
    async with context.calls.recording_lock:
        async with context.database.open_session() as session:
            parties = await session.scalars(
                select(Party).where(Party.ended_at.is_not(None), Party.recording_names != [])
            )
        for party in parties:
            try:
                await _store_recording(context, party)
            except Exception:
                logger.exception("call_recording_not_stored", call_id=party.id)


async def _store_recording(context: AppContext, party: Party) -> None:
    async with context.database.open_session() as session:
        row = await session.get(CallRecordRow, party.id)
    if (
        row
        and not row.recording_id
        and (audio := await _fetch_audio(context, party.recording_names))
    ):
        async with context.database.open_session() as session:
            file = await context.files.store_file(
                session,
                audio,
                purpose=FilePurpose.RECORDING,
                owner_id=row.user_id,
                name=f"recording{STORED_AUDIO_SUFFIX}",
                mime=STORED_AUDIO_MIME,
            )
            session.add(row)
            row.recording_id = file.key
            event = CallRecordUpdatedEvent(record=CallRecord.model_validate(row))
            session.run_after_commit(context.hub.send_to_user, row.user_id, event)
    for name in party.recording_names:
        await context.gateways.phone_server.delete_recording(name)
    async with context.database.open_session() as session:
        await session.execute(update(Party).where(Party.id == party.id).values(recording_names=[]))


async def _fetch_audio(context: AppContext, recording_names: list[str]) -> bytes | None:
    """Returns the segments as one file, or None if they hold no audio."""
    phone_server = context.gateways.phone_server
    with TemporaryDirectory() as directory:
        segment_paths = []
        for name in recording_names:
            await phone_server.stop_recording(name)
            # A segment has no file if its bridge ended before the recording began.
            with suppress(PhoneResourceNotFoundError):
                segment_path = Path(directory, f"{name}.wav")
                await phone_server.download_recording(name, segment_path)
                segment_paths.append(segment_path)
        if not segment_paths:
            return None
        output_path = Path(directory, f"recording{STORED_AUDIO_SUFFIX}")
        duration_sec = await asyncio.to_thread(encode_audio, segment_paths, output_path)
        return await asyncio.to_thread(output_path.read_bytes) if duration_sec else None
