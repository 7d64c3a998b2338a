"""Moves a caller's message from the phone server into the user's mailbox."""

import asyncio
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlalchemy import delete

from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.files.models import FilePurpose
from deskline.push.schemas import Alert, AlertPush
from deskline.voicemail import audio
from deskline.voicemail.models import PendingVoicemail, VoicemailRow
from deskline.voicemail.service import announce_change

MAX_VOICEMAIL_SEC = 300
RECORDING_NAME_PREFIX = "voicemail-"
WAV_HEADER_BYTES = 44
PENDING_TTL = timedelta(days=30)


async def begin_voicemail(
    context: AppContext,
    session: DatabaseSession,
    user_id: UUID,
    from_number: str | None,
    from_name: str | None,
) -> str:
    """Returns the name under which to record, once `session` has committed."""
    pending = PendingVoicemail(
        id=uuid4(),
        user_id=user_id,
        from_number=from_number,
        from_name=from_name,
        received_at=context.clock.get_time(),
    )
    session.add(pending)
    return f"{RECORDING_NAME_PREFIX}{pending.id}"


async def collect_recording(context: AppContext, recording_name: str) -> None:
    """Stores a finished recording, and only then deletes it. It is safe to repeat."""
    voicemail_id = UUID(recording_name.removeprefix(RECORDING_NAME_PREFIX))
    async with context.database.open_session() as session:
        pending = await session.get(PendingVoicemail, voicemail_id, with_for_update=True)
        if pending:
            pcm = await _download_pcm(context, recording_name)
            if await asyncio.to_thread(audio.has_sound, pcm):
                await _store_voicemail(context, session, pending, pcm)
            await session.delete(pending)
    await context.gateways.phone_server.delete_recording(recording_name)


async def delete_abandoned_deposits(context: AppContext) -> None:
    """A caller who hangs up during the beep leaves a pending row and no recording."""
    is_abandoned = PendingVoicemail.received_at < context.clock.get_time() - PENDING_TTL
    async with context.database.open_session() as session:
        await session.execute(delete(PendingVoicemail).where(is_abandoned))


async def _download_pcm(context: AppContext, recording_name: str) -> bytes:
    with TemporaryDirectory() as directory:
        wav_path = Path(directory, "recording.wav")
        await context.gateways.phone_server.download_recording(recording_name, wav_path)
        return await asyncio.to_thread(_read_recording, wav_path)


def _read_recording(wav_path: Path) -> bytes:
    return audio.read_pcm(wav_path) if wav_path.stat().st_size > WAV_HEADER_BYTES else b""


async def _store_voicemail(
    context: AppContext, session: DatabaseSession, pending: PendingVoicemail, pcm: bytes
) -> None:
    user_id = pending.user_id
    company = await get_company(session)
    row = VoicemailRow(
        id=pending.id,
        user_id=user_id,
        from_number=pending.from_number,
        from_name=pending.from_name,
        received_at=pending.received_at,
        duration_sec=audio.get_duration_sec(pcm),
        audio_key=await audio.store_pcm(
            context.files, session, pcm, FilePurpose.VOICEMAIL, user_id
        ),
        transcription_due_at=context.clock.get_time() if company.transcription_enabled else None,
    )
    session.add(row)
    announce_change(context, session, user_id)
    minutes, seconds = divmod(row.duration_sec, 60)
    alert = Alert(
        title=row.from_name or row.from_number or "Unknown caller",
        body=f"New voicemail ({minutes}:{seconds:02})",
        payload=AlertPush(user_id=user_id, screen="voicemail", target_id=row.id),
    )
    context.push.send_alert(session, alert)
