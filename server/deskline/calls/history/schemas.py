from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from deskline.calls.types import CallDirection, CallEndReason, CallResult
from deskline.paging import Page
from deskline.schemas import ApiModel


class CallRecordFilter(StrEnum):
    ALL = "all"
    MISSED = "missed"


class CallRecord(ApiModel):
    id: UUID = Field(description="The ID that the call had.")
    direction: CallDirection
    remote_number: str | None = Field(description="Null when the number was withheld.")
    remote_name: str | None
    remote_user_id: UUID | None
    queue_name: str | None
    started_at: datetime
    duration_sec: int
    result: CallResult = Field(description="An unanswered outgoing call is `missed` too.")
    end_reason: CallEndReason
    caller_id_used: str | None
    recording_id: str | None = Field(description="A key for `GET /files/{key}`.")
    is_video: bool


class CallRecordPage(Page[CallRecord]):
    pass


class UnseenMissedCalls(ApiModel):
    count: int
