from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, with_config

from deskline.directory.models import ForwardingMode, ManualStatus, Role
from deskline.schemas import ApiModel

MAX_STATUS_NOTE_LENGTH = 80
MIN_RING_SEC = 5
MAX_RING_SEC = 60

StatusNote = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_STATUS_NOTE_LENGTH)
]


class Presence(StrEnum):
    AVAILABLE = "available"
    BUSY = "busy"
    ON_CALL = "on_call"
    DND = "dnd"
    OFFLINE = "offline"


# A response holds thousands, and a dataclass is built several times faster than a model.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class Colleague:
    id: UUID
    name: str
    extension: str
    presence: Presence
    status_note: str | None
    is_favorite: bool


class Account(ApiModel):
    id: UUID
    username: str
    extension_id: UUID
    role: Role


class Extension(ApiModel):
    id: UUID
    number: str
    display_name: str
    caller_ids: list[str]
    default_caller_id: str | None
    """Null only if `callerIds` is empty."""


class CompanySettings(ApiModel):
    name: str
    region_code: str
    sms_enabled: bool
    recording_allowed: bool
    transcription_enabled: bool
    video_enabled: bool


class UserStatus(ApiModel):
    status: ManualStatus
    note: str | None


class ForwardingRule(ApiModel):
    mode: ForwardingMode
    target: Annotated[str, Field(max_length=64)] | None
    """An extension or a phone number. Required unless `mode` is off."""
    ring_sec: int = Field(ge=MIN_RING_SEC, le=MAX_RING_SEC)


class Me(ApiModel):
    account: Account
    extension: Extension
    company_settings: CompanySettings
    status: UserStatus
    forwarding: ForwardingRule


class MeUpdate(ApiModel):
    default_caller_id: str = Field(max_length=64)
