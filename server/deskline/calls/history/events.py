from typing import Literal

from deskline.calls.history.schemas import CallRecord
from deskline.realtime.events import ServerEvent


class CallRecordNewEvent(ServerEvent):
    type: Literal["call_record.new"] = "call_record.new"
    record: CallRecord


class CallRecordUpdatedEvent(ServerEvent):
    """The call's recording has been stored."""

    type: Literal["call_record.updated"] = "call_record.updated"
    record: CallRecord


class CallRecordsSeenEvent(ServerEvent):
    """One of the user's devices has shown all missed calls."""

    type: Literal["call_record.seen"] = "call_record.seen"
