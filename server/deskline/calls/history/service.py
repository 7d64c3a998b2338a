from uuid import UUID

from sqlalchemy import func, select, update

from deskline.calls.errors import CallRecordNotFoundError
from deskline.calls.history.events import CallRecordsSeenEvent
from deskline.calls.history.models import IS_MISSED_CALL, CallRecordRow
from deskline.calls.history.schemas import CallRecord, CallRecordFilter, CallRecordPage
from deskline.database import DatabaseSession
from deskline.paging import fetch_page
from deskline.realtime.hub import RealtimeHub


async def list_records(
    session: DatabaseSession,
    user_id: UUID,
    record_filter: CallRecordFilter,
    cursor: str | None,
    page_size: int,
) -> CallRecordPage:
    statement = select(CallRecordRow).where(CallRecordRow.user_id == user_id)
    if record_filter is CallRecordFilter.MISSED:
        statement = statement.where(IS_MISSED_CALL)
    rows, next_cursor = await fetch_page(
        session, statement, CallRecordRow.started_at, CallRecordRow.id, cursor, page_size
    )
    return CallRecordPage(items=list(map(CallRecord.model_validate, rows)), next_cursor=next_cursor)


async def get_record(session: DatabaseSession, user_id: UUID, record_id: UUID) -> CallRecord:
    row = await session.get(CallRecordRow, record_id)
    if row is None or row.user_id != user_id:
        raise CallRecordNotFoundError(f"call record {record_id} does not exist")
    return CallRecord.model_validate(row)


async def count_unseen_records(session: DatabaseSession, user_id: UUID) -> int:
    statement = select(func.count()).where(
        CallRecordRow.user_id == user_id, CallRecordRow.is_unseen
    )
    return (await session.scalars(statement)).one()


async def mark_records_seen(session: DatabaseSession, hub: RealtimeHub, user_id: UUID) -> None:
    seen_ids = await session.scalars(
        update(CallRecordRow)
        .where(CallRecordRow.user_id == user_id, CallRecordRow.is_unseen)
        .values(is_unseen=False)
        .returning(CallRecordRow.id)
    )
    if seen_ids.first():
        session.run_after_commit(hub.send_to_user, user_id, CallRecordsSeenEvent())
