from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from deskline.files.schemas import FileInfo
from deskline.messages.models import ConversationKind
from deskline.paging import Page
from deskline.schemas import ApiModel

MAX_GROUP_MEMBER_COUNT = 250
MAX_SEQUENCE = 2**31 - 1

GroupName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_MEMBER_COUNT)]


class MessageState(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    DELETED = "deleted"


class SmsFailureReason(StrEnum):
    REJECTED = "rejected"
    UNDELIVERED = "undelivered"
    UNCONFIRMED = "unconfirmed"


class Message(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    """The position in the conversation: 1, 2, 3 and so on, without gaps."""
    client_message_id: str | None
    sender_id: UUID | None
    """Null for an inbound SMS, and once the sender's account is removed."""
    sender_name: str | None
    """The sender's name at `sentAt`. Null only for an inbound SMS."""
    body: str
    attachment: FileInfo | None
    sent_at: datetime
    state: MessageState
    """Only an outbound SMS is ever `sending`, `failed` or `deleted`."""
    failure_reason: SmsFailureReason | None
    """With `unconfirmed` the gateway did not answer, so the SMS may have been sent."""


class Conversation(ApiModel):
    id: UUID
    kind: ConversationKind
    title: str
    member_ids: list[UUID]
    external_number: str | None
    """E.164, or the short code or alphanumeric ID of a sender that accepts no reply."""
    company_number: str | None
    last_message: Message | None
    last_message_at: datetime
    last_read_sequence: int
    unread: int


class ConversationPage(Page[Conversation]):
    pass


class MessagePage(Page[Message]):
    pass


class UnreadMessageCounts(ApiModel):
    chat: int
    """Includes groups."""
    sms: int


class OpenChatRequest(ApiModel):
    user_id: UUID


class OpenSmsThreadRequest(ApiModel):
    number: str = Field(max_length=64)
    caller_id: str | None = Field(default=None, max_length=16)
    """The company number to send from. The default is the user's default caller ID."""


class CreateGroupRequest(ApiModel):
    name: GroupName
    member_ids: MemberIds
    """The creator is a member without being listed."""


class RenameGroupRequest(ApiModel):
    name: GroupName


class AddGroupMembersRequest(ApiModel):
    member_ids: MemberIds


class MarkReadRequest(ApiModel):
    sequence: int = Field(ge=0, le=MAX_SEQUENCE)
    """The newest message that the user has seen."""
