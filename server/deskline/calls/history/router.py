from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from deskline.auth.dependencies import CurrentUser
from deskline.calls.history import service
from deskline.calls.history.schemas import (
    CallRecord,
    CallRecordFilter,
    CallRecordPage,
    UnseenMissedCalls,
)
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.paging import PAGE_SIZE, CursorQuery

router = APIRouter(prefix="/call-records", tags=["call records"])


@router.get("")
async def list_call_records(
    session: SessionDependency,
    user: CurrentUser,
    record_filter: Annotated[CallRecordFilter, Query(alias="filter")] = CallRecordFilter.ALL,
    cursor: CursorQuery = None,
    limit: Annotated[int, Query(ge=1, le=PAGE_SIZE)] = PAGE_SIZE,
) -> CallRecordPage:
    return await service.list_records(session, user.id, record_filter, cursor, limit)


@router.get("/unseen-missed")
async def count_unseen_missed_calls(
    session: SessionDependency, user: CurrentUser
) -> UnseenMissedCalls:
    return UnseenMissedCalls(count=await service.count_unseen_records(session, user.id))


@router.post("/seen", status_code=204)
async def mark_missed_calls_seen(
    context: ContextDependency, session: SessionDependency, user: CurrentUser
) -> None:
    await service.mark_records_seen(session, context.hub, user.id)


@router.get("/{record_id}")
async def get_call_record(
    session: SessionDependency, user: CurrentUser, record_id: UUID
) -> CallRecord:
    return await service.get_record(session, user.id, record_id)
