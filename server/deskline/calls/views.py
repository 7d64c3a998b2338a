"""What the API shows of a party."""

from deskline.calls.models import Party
from deskline.calls.schemas import Call, CallState
from deskline.calls.states import VOICEMAIL_STATES, PartyState
from deskline.calls.types import CallEndReason


def describe_call(party: Party) -> Call:
    is_being_transferred = party.state is PartyState.DIALING and party.connected_at is not None
    return Call(
        id=party.id,
        version=party.version,
        direction=party.direction,
        state=_get_call_state(party),
        device_session_id=party.device_session_id,
        remote_number=party.remote.number,
        remote_name=party.remote.name,
        remote_user_id=party.remote.user_id,
        queue_name=party.queue_name,
        caller_id_used=party.caller_id,
        started_at=party.started_at,
        connected_at=party.connected_at,
        is_held_by_remote=party.is_held_by_peer
        or party.state is PartyState.PARKED
        or is_being_transferred,
        is_parked=party.state is PartyState.PARKED,
        is_waiting_in_queue=party.state is PartyState.QUEUED,
        has_reached_voicemail=party.state in VOICEMAIL_STATES,
        is_recording=party.is_recording,
        is_remote_recording=party.is_peer_recording,
        is_video=party.is_video,
        is_camera_on=party.is_camera_on,
        is_remote_camera_on=party.is_peer_camera_on,
        can_add_video=party.is_peer_in_app,
        needs_new_leg=party.needs_new_leg,
        has_pending_leg=party.pending_channel_id is not None,
        consultation_call_id=party.consultation_id,
        park_slot=party.park_slot if party.end_reason is CallEndReason.PARKED else None,
        end_reason=party.end_reason,
    )


def _get_call_state(party: Party) -> CallState:
    if party.state is PartyState.ENDED:
        return CallState.ENDED
    if party.is_holding:
        return CallState.CONSULTING if party.consultation_id else CallState.HELD
    if party.is_established:
        return CallState.CONNECTED
    if party.state is PartyState.RINGING or party.is_remote_ringing:
        return CallState.RINGING
    return CallState.DIALING
