from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskline.calls.types import CallDirection, CallEndReason
from deskline.phone_server.arguments import DTMF_PATTERN
from deskline.schemas import ApiModel

DialText = Annotated[str, Field(min_length=1, max_length=64)]


class CallState(StrEnum):
    DIALING = "dialing"
    RINGING = "ringing"
    CONNECTED = "connected"
    HELD = "held"
    CONSULTING = "consulting"
    ENDED = "ended"


class Call(ApiModel):
    """One user's part in a call. Its `id` stays the same when the other party changes."""

    id: UUID
    version: int = Field(description="Rises with every change. Ignore a lower or equal version.")
    direction: CallDirection
    state: CallState
    device_session_id: UUID | None = Field(
        description="The device that carries the call. Null while it rings, and on a desk phone."
    )
    remote_number: str | None = Field(description="Null when the number is withheld.")
    remote_name: str | None
    remote_user_id: UUID | None
    queue_name: str | None
    caller_id_used: str | None
    started_at: datetime
    connected_at: datetime | None
    is_held_by_remote: bool = Field(description="The other party holds, parked or transfers it.")
    is_parked: bool = Field(description="The other party has parked it.")
    is_waiting_in_queue: bool
    has_reached_voicemail: bool
    is_recording: bool
    is_remote_recording: bool
    is_video: bool
    is_camera_on: bool
    is_remote_camera_on: bool
    can_add_video: bool = Field(description="The other party is connected in the app.")
    needs_new_leg: bool = Field(description="The device must post a new offer to `/media`.")
    has_pending_leg: bool = Field(description="The previous leg still carries the media.")
    consultation_call_id: UUID | None = Field(description="Set while `state` is `consulting`.")
    park_slot: int | None = Field(description="Set when `endReason` is `parked`.")
    end_reason: CallEndReason | None


class CallWithMedia(ApiModel):
    call: Call
    sdp_answer: str


class MediaRequest(ApiModel):
    sdp_offer: str


class PreparedLeg(ApiModel):
    leg_id: UUID
    sdp_answer: str


class PreparedAnswerRequest(ApiModel):
    leg_id: UUID


class ConsultationRequest(MediaRequest):
    call_id: UUID = Field(description="Chosen by the app. Repeating it repeats no call.")
    target: DialText


class StartCallRequest(ConsultationRequest):
    caller_id: DialText | None = None
    is_video: bool = False


class DeclineRequest(ApiModel):
    is_busy: bool = Field(default=False, description="The system refused to show the call.")


class HangUpRequest(ApiModel):
    is_media_timeout: bool = Field(default=False, description="The media did not recover.")


class DtmfRequest(ApiModel):
    digits: str = Field(pattern=f"^{DTMF_PATTERN}$")


class TransferRequest(ApiModel):
    target: DialText


class RecordingRequest(ApiModel):
    is_recording: bool


class VideoRequest(ApiModel):
    is_camera_on: bool


class ParkedCall(ApiModel):
    slot: int
    call_id: UUID
    parked_at: datetime
    parked_by_name: str
    remote_number: str | None
    remote_name: str | None


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(ApiModel):
    ice_servers: list[IceServer] = Field(description="Empty unless the company has a TURN server.")
    expires_at: datetime
