from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from deskline.schemas import ApiModel

# With these limits a payload stays under the 4,096 bytes of APNs and FCM, even if every
# character needs a 6-byte JSON escape.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 300


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


PushTitle = Annotated[str, AfterValidator(lambda text: truncate_text(text, MAX_TITLE_LENGTH))]
PushBody = Annotated[str, AfterValidator(lambda text: truncate_text(text, MAX_BODY_LENGTH))]


class PushTokenKind(StrEnum):
    APNS_VOIP = "apns_voip"
    APNS_ALERT = "apns_alert"
    FCM = "fcm"


class ApnsEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class PushTarget(ApiModel):
    """The address of one app installation at its push service."""

    kind: PushTokenKind
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)
    environment: ApnsEnvironment = Field(
        default=ApnsEnvironment.PRODUCTION,
        description="The APNs environment that issued the token. Ignored for FCM.",
    )


class IncomingCallPush(ApiModel):
    """Announces a ringing call to the devices of `userId`."""

    type: Literal["incoming_call"] = "incoming_call"
    user_id: UUID
    call_id: UUID
    from_: PushTitle | None = Field(
        validation_alias="from", serialization_alias="from", description="Null if withheld."
    )
    caller_name: PushTitle | None
    sent_at: datetime
    is_video: bool


class AlertPush(ApiModel):
    """The data of a visible notification: which screen a tap on it opens."""

    type: Literal["alert"] = "alert"
    user_id: UUID
    screen: Literal["calls", "conversation", "voicemail"]
    target_id: UUID | None = Field(description="The conversation or voicemail to open.")


class Alert(BaseModel):
    """A visible notification. `title` and `body` are truncated to fit a push."""

    title: PushTitle
    body: PushBody
    payload: AlertPush


PushMessage = IncomingCallPush | Alert
