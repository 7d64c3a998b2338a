"""Keyset paging, newest first, by a timestamp and an ID that breaks ties."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from deskline.errors import InvalidRequestError
from deskline.schemas import ApiModel

PAGE_SIZE = 50

Item = TypeVar("Item")
CursorQuery = Annotated[str | None, Query(max_length=200)]


class Page(ApiModel, Generic[Item]):
    """Subclass it to name the schema: `class CallRecordPage(Page[CallRecord])`."""

    items: list[Item]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp), UUID(row_id)
    except ValueError as error:
        raise InvalidRequestError(f"cursor {cursor!r} is malformed", field="cursor") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[Item],
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> tuple[list[Item], str | None]:
    """Returns the rows of `statement` that follow `cursor`, and the cursor of the next page."""
    if cursor:
        position = tuple_(*map(literal, decode_cursor(cursor)))
        statement = statement.where(tuple_(timestamp_column, id_column) < position)
    statement = statement.order_by(timestamp_column.desc(), id_column.desc()).limit(page_size + 1)
    rows = list(await session.scalars(statement))
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    next_cursor = encode_cursor(
        getattr(last_row, timestamp_column.key), getattr(last_row, id_column.key)
    )
    return rows[:page_size], next_cursor
