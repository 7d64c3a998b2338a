from uuid import UUID

from deskline.calls.history.events import CallRecordNewEvent
from deskline.calls.history.models import CallRecordRow
from deskline.calls.history.schemas import CallRecord
from deskline.calls.models import Party
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import FAULT_REASONS, CallDirection, CallEndReason, CallResult
from deskline.push.schemas import Alert, AlertPush

# Another party took the call, so this user has not missed it.
_UNLOGGED_REASONS = {CallEndReason.ANSWERED_ELSEWHERE, CallEndReason.FORWARDED}
_DECLINED_REASONS = {CallEndReason.DECLINED, CallEndReason.BUSY, CallEndReason.REJECTED}


def write_call_record(transaction: CallTransaction, party: Party) -> None:
    """Adds the record of an ended party, and alerts its user if the call was missed."""
    if party.user_id is None or party.end_reason in _UNLOGGED_REASONS:
        return
    result = _get_result(party)
    duration = transaction.now - (party.connected_at or transaction.now)
    row = CallRecordRow(
        id=party.id,
        user_id=party.user_id,
        direction=party.direction,
        remote_number=party.logged_remote.number,
        remote_name=party.logged_remote.name,
        remote_user_id=party.logged_remote.user_id,
        queue_name=party.queue_name,
        started_at=party.started_at,
        duration_sec=round(duration.total_seconds()),
        result=result,
        end_reason=party.end_reason,
        caller_id_used=party.caller_id,
        is_video=party.is_video or party.has_used_video,
        is_unseen=party.direction is CallDirection.IN and result is CallResult.MISSED,
    )
    transaction.session.add(row)
    transaction.send_event(party.user_id, CallRecordNewEvent(record=CallRecord.model_validate(row)))
    if row.is_unseen:
        alert = _create_missed_call_alert(party.user_id, row)
        transaction.context.push.send_alert(transaction.session, alert)


def _get_result(party: Party) -> CallResult:
    if party.end_reason in FAULT_REASONS:
        return CallResult.FAILED
    if party.connected_at:
        return CallResult.ANSWERED
    if party.end_reason is CallEndReason.UNKNOWN_NUMBER:
        return CallResult.FAILED
    if party.end_reason in _DECLINED_REASONS:
        return CallResult.DECLINED
    return CallResult.MISSED


def _create_missed_call_alert(user_id: UUID, row: CallRecordRow) -> Alert:
    return Alert(
        title="Missed call",
        body=row.remote_name or row.remote_number or "Unknown caller",
        payload=AlertPush(user_id=user_id, screen="calls", target_id=None),
    )
