from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from deskline.files.schemas import FILE_KEY_PATTERN
from deskline.paging import Page
from deskline.schemas import ApiModel


class Voicemail(ApiModel):
    id: UUID
    from_number: str | None
    """Null when the number was withheld."""
    from_name: str | None
    received_at: datetime
    duration_sec: int
    audio_key: str
    """A key for `GET /files/{key}`."""
    transcript: str | None
    """Always null while the company's `transcriptionEnabled` is false."""
    is_transcribing: bool
    read: bool


class VoicemailPage(Page[Voicemail]):
    pass


class UnreadVoicemails(ApiModel):
    count: int


class UpdateVoicemailRequest(ApiModel):
    read: bool


class Greeting(ApiModel):
    id: UUID
    audio_key: str
    """A key for `GET /files/{key}`."""
    duration_sec: int
    is_active: bool = Field(serialization_alias="active")
    created_at: datetime


class CreateGreetingRequest(ApiModel):
    file_key: str = Field(pattern=FILE_KEY_PATTERN)
    """From `POST /files`."""
    greeting_id: UUID = Field(default_factory=uuid4)
    """If the user has a greeting with this ID, it is returned and the upload is discarded."""


class ActiveGreetingRequest(ApiModel):
    greeting_id: UUID | None
    """Null selects the default greeting."""
