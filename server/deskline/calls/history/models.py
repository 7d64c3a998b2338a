from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from deskline.calls.types import CallDirection, CallEndReason, CallResult
from deskline.database import Base

# Literal SQL, since PostgreSQL does not match a partial index to the bound parameters of a
# prepared statement.
IS_MISSED_CALL = text("direction = 'in' AND result = 'missed'")


class CallRecordRow(Base):
    __tablename__ = "call_records"
    __table_args__ = (
        Index(None, "user_id", "started_at", "id"),
        Index(
            "ix_call_records_missed", "user_id", "started_at", "id", postgresql_where=IS_MISSED_CALL
        ),
        Index("ix_call_records_unseen", "user_id", postgresql_where=text("is_unseen")),
    )

    # The party's ID, so that no call is recorded twice.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    direction: Mapped[CallDirection]
    remote_number: Mapped[str | None]
    remote_name: Mapped[str | None]
    remote_user_id: Mapped[UUID | None]
    queue_name: Mapped[str | None]
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    result: Mapped[CallResult]
    end_reason: Mapped[CallEndReason]
    caller_id_used: Mapped[str | None]
    recording_id: Mapped[str | None]
    is_video: Mapped[bool] = mapped_column(default=False)
    # A missed call that no device has shown yet.
    is_unseen: Mapped[bool] = mapped_column(default=False)
