from typing import Literal
from uuid import UUID

from pydantic import Field

from deskline.files.schemas import FILE_KEY_PATTERN
from deskline.messages.schemas import Conversation, Message
from deskline.realtime.events import ClientEvent, ServerEvent


class MessageSendEvent(ClientEvent):
    """Repeating it with the same `clientMessageId` stores nothing and repeats the reply."""

    type: Literal["message.send"] = "message.send"
    conversation_id: UUID
    client_message_id: str = Field(min_length=1, max_length=64)
    body: str
    """At most 4,000 characters, or 10 SMS segments. It may be empty if there is a file."""
    file_key: str | None = Field(default=None, pattern=FILE_KEY_PATTERN)


class MessageNewEvent(ServerEvent):
    """Sent to every member, the sender included."""

    type: Literal["message.new"] = "message.new"
    message: Message
    unread: int
    """The recipient's unread count in this conversation."""


class MessageStateEvent(ServerEvent):
    """The reply to `message.send`. Also sent to the members when an SMS changes state."""

    type: Literal["message.state"] = "message.state"
    message: Message


class ConversationChangedEvent(ServerEvent):
    """The name, the members or the recipient's read state changed."""

    type: Literal["conversation.changed"] = "conversation.changed"
    conversation: Conversation


class ConversationRemovedEvent(ServerEvent):
    """The recipient is no longer a member."""

    type: Literal["conversation.removed"] = "conversation.removed"
    conversation_id: UUID
