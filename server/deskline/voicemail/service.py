from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.paging import fetch_page
from deskline.voicemail.errors import VoicemailNotFoundError
from deskline.voicemail.events import VoicemailChangedEvent
from deskline.voicemail.models import VoicemailRow
from deskline.voicemail.schemas import Voicemail, VoicemailPage

UNDO_PERIOD = timedelta(minutes=10)


def announce_change(context: AppContext, session: DatabaseSession, user_id: UUID) -> None:
    session.run_after_commit(context.hub.send_to_user, user_id, VoicemailChangedEvent())


async def list_voicemails(
    session: DatabaseSession, user_id: UUID, cursor: str | None
) -> VoicemailPage:
    rows, next_cursor = await fetch_page(
        session, _select_visible(user_id), VoicemailRow.received_at, VoicemailRow.id, cursor
    )
    has_transcripts = (await get_company(session)).transcription_enabled
    items = [_describe_voicemail(row, has_transcripts) for row in rows]
    return VoicemailPage(items=items, next_cursor=next_cursor)


async def count_unread_voicemails(session: DatabaseSession, user_id: UUID) -> int:
    unread_rows = _select_visible(user_id).where(~VoicemailRow.is_read).subquery()
    return (await session.scalars(select(func.count()).select_from(unread_rows))).one()


async def get_voicemail(session: DatabaseSession, user_id: UUID, voicemail_id: UUID) -> Voicemail:
    row = await _get_row(session, _select_visible(user_id), voicemail_id)
    return _describe_voicemail(row, (await get_company(session)).transcription_enabled)


async def set_read(
    context: AppContext, session: DatabaseSession, user_id: UUID, voicemail_id: UUID, is_read: bool
) -> None:
    row = await _get_row(session, _select_visible(user_id).with_for_update(), voicemail_id)
    row.is_read = is_read
    announce_change(context, session, user_id)


async def set_deleted(
    context: AppContext,
    session: DatabaseSession,
    user_id: UUID,
    voicemail_id: UUID,
    is_deleted: bool,
) -> None:
    statement = select(VoicemailRow).where(VoicemailRow.user_id == user_id).with_for_update()
    row = await _get_row(session, statement, voicemail_id)
    row.deleted_at = context.clock.get_time() if is_deleted else None
    announce_change(context, session, user_id)


async def purge_deleted_voicemails(context: AppContext) -> None:
    is_expired = VoicemailRow.deleted_at <= context.clock.get_time() - UNDO_PERIOD
    async with context.database.open_session() as session:
        statement = select(VoicemailRow.audio_key).where(is_expired).with_for_update()
        for audio_key in await session.scalars(statement):
            # The row is deleted with its file.
            await context.files.delete_file(session, audio_key)


def _select_visible(user_id: UUID) -> Select[VoicemailRow]:
    return select(VoicemailRow).where(
        VoicemailRow.user_id == user_id, VoicemailRow.deleted_at.is_(None)
    )


async def _get_row(
    session: DatabaseSession, statement: Select[VoicemailRow], voicemail_id: UUID
) -> VoicemailRow:
    row = await session.scalar(statement.where(VoicemailRow.id == voicemail_id))
    if row is None:
        raise VoicemailNotFoundError(f"voicemail {voicemail_id} does not exist")
    return row


def _describe_voicemail(row: VoicemailRow, has_transcripts: bool) -> Voicemail:
    return Voicemail(
        id=row.id,
        from_number=row.from_number,
        from_name=row.from_name,
        received_at=row.received_at,
        duration_sec=row.duration_sec,
        audio_key=row.audio_key,
        transcript=row.transcript if has_transcripts else None,
        is_transcribing=has_transcripts and row.transcription_due_at is not None,
        read=row.is_read,
    )
