from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.database import Base
from deskline.files.models import StoredFile


class ConversationKind(StrEnum):
    CHAT = "chat"
    GROUP = "group"
    SMS = "sms"


class DeliveryStatus(StrEnum):
    """Only an outbound SMS has a status other than ACCEPTED."""

    PENDING = "pending"
    # The gateway did not answer, so the SMS may or may not have been sent.
    UNCONFIRMED = "unconfirmed"
    ACCEPTED = "accepted"
    DELIVERED = "delivered"
    REJECTED = "rejected"
    UNDELIVERED = "undelivered"
    # The sender deleted it after a failure. The row stays, so that sequences have no gaps.
    DELETED = "deleted"


class StoredConversation(Base):
    """Its messages, members and read state change only under this row's lock."""

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ConversationKind]
    # Makes a chat unique for its two users, and an SMS thread for its two numbers.
    thread_key: Mapped[str | None] = mapped_column(unique=True)
    group_name: Mapped[str | None]
    company_number: Mapped[str | None]
    # E.164, or the short code or alphanumeric ID of a sender that has no phone number.
    external_number: Mapped[str | None]
    last_sequence: Mapped[int] = mapped_column(default=0)
    # The creation time until there is a message.
    last_message_at: Mapped[datetime]


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Earlier messages are hidden from this member.
    first_visible_sequence: Mapped[int]
    last_read_sequence: Mapped[int]
    # The number of other senders' messages after last_read_sequence.
    unread_count: Mapped[int] = mapped_column(default=0)


class StoredMessage(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_message_id", "conversation_id"),
        Index("ix_messages_pending", "id", postgresql_where=text("delivery_status = 'pending'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_name: Mapped[str | None]
    client_message_id: Mapped[str | None]
    gateway_message_id: Mapped[str | None] = mapped_column(unique=True)
    body: Mapped[str]
    attachment_key: Mapped[str | None] = mapped_column(ForeignKey("files.key"), unique=True)
    sent_at: Mapped[datetime]
    delivery_status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.ACCEPTED)
    # How many times an outbound SMS was submitted.
    delivery_attempt: Mapped[int] = mapped_column(default=0)

    attachment: Mapped[StoredFile | None] = relationship(lazy="raise")
