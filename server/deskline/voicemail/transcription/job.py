import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import select, update

from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.voicemail.audio import create_wav, read_pcm
from deskline.voicemail.models import VoicemailRow
from deskline.voicemail.service import announce_change

logger = structlog.get_logger()

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=10))


async def transcribe_due_voicemails(context: AppContext) -> None:
    while row := await _find_due_voicemail(context):
        try:
            transcript = await _transcribe_voicemail(context, row)
        except Exception as error:
            logger.warning("transcription_failed", voicemail_id=str(row.id), error=repr(error))
            await _record_failure(context, row)
        else:
            await _update_row(context, row, transcript=transcript, transcription_due_at=None)


async def _find_due_voicemail(context: AppContext) -> VoicemailRow | None:
    statement = (
        select(VoicemailRow)
        .where(VoicemailRow.transcription_due_at <= context.clock.get_time())
        .order_by(VoicemailRow.transcription_due_at)
        .limit(1)
    )
    async with context.database.open_session() as session:
        return await session.scalar(statement)


async def _transcribe_voicemail(context: AppContext, row: VoicemailRow) -> str | None:
    async with context.database.open_session() as session:
        # The administrator may have turned it off since the voicemail arrived.
        if not (await get_company(session)).transcription_enabled:
            return None
    pcm = await asyncio.to_thread(read_pcm, context.files.get_path(row.audio_key))
    text = await context.gateways.transcriber.transcribe_audio(create_wav(pcm))
    return " ".join(text.split()) or None


async def _record_failure(context: AppContext, row: VoicemailRow) -> None:
    attempt_count = row.transcription_attempt_count
    has_retry = attempt_count < len(RETRY_DELAYS)
    due_at = context.clock.get_time() + RETRY_DELAYS[attempt_count] if has_retry else None
    await _update_row(
        context, row, transcription_attempt_count=attempt_count + 1, transcription_due_at=due_at
    )


async def _update_row(context: AppContext, row: VoicemailRow, **values: object) -> None:
    async with context.database.open_session() as session:
        await session.execute(update(VoicemailRow).where(VoicemailRow.id == row.id).values(values))
        announce_change(context, session, row.user_id)
