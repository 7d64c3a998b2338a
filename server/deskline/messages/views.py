"""Converts rows to the conversations and messages that one member sees."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import joinedload

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.files.schemas import FileInfo
from deskline.messages.events import ConversationChangedEvent
from deskline.messages.models import (
    ConversationMember,
    DeliveryStatus,
    StoredConversation,
    StoredMessage,
)
from deskline.messages.schemas import Conversation, Message, MessageState, SmsFailureReason
from deskline.phone_numbers import format_number

REMOVED_USER_TITLE = "Former colleague"
FAILURE_REASONS = {
    DeliveryStatus.UNCONFIRMED: SmsFailureReason.UNCONFIRMED,
    DeliveryStatus.REJECTED: SmsFailureReason.REJECTED,
    DeliveryStatus.UNDELIVERED: SmsFailureReason.UNDELIVERED,
}
SELECT_MESSAGES = select(StoredMessage).options(joinedload(StoredMessage.attachment))

Membership = tuple[StoredConversation, ConversationMember]


def get_message_state(status: DeliveryStatus) -> MessageState:
    if status is DeliveryStatus.PENDING:
        return MessageState.SENDING
    if status is DeliveryStatus.DELETED:
        return MessageState.DELETED
    return MessageState.FAILED if status in FAILURE_REASONS else MessageState.SENT


def build_message(message: StoredMessage) -> Message:
    return Message(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        client_message_id=message.client_message_id,
        sender_id=message.sender_id,
        sender_name=message.sender_name,
        body=message.body,
        attachment=FileInfo.model_validate(message.attachment) if message.attachment_key else None,
        sent_at=message.sent_at,
        state=get_message_state(message.delivery_status),
        failure_reason=FAILURE_REASONS.get(message.delivery_status),
    )


def format_external_number(number: str) -> str:
    return format_number(number) if number.startswith("+") else number


async def build_conversations(
    session: DatabaseSession, memberships: Sequence[Membership]
) -> list[Conversation]:
    """Builds each conversation as its member sees it, with two queries for any number."""
    conversations = {conversation for conversation, _ in memberships}
    member_names = await _load_member_names(session, conversations)
    last_messages = await _load_last_messages(session, conversations)
    return [
        Conversation(
            id=conversation.id,
            kind=conversation.kind,
            title=_get_title(conversation, member.user_id, member_names[conversation.id]),
            member_ids=list(member_names[conversation.id]),
            external_number=conversation.external_number,
            company_number=conversation.company_number,
            last_message=(
                last_messages[conversation.id]
                if conversation.last_sequence >= member.first_visible_sequence
                else None
            ),
            last_message_at=conversation.last_message_at,
            last_read_sequence=member.last_read_sequence,
            unread=member.unread_count,
        )
        for conversation, member in memberships
    ]


async def build_conversation(session: DatabaseSession, membership: Membership) -> Conversation:
    [conversation] = await build_conversations(session, [membership])
    return conversation


async def publish_conversation(
    context: AppContext,
    session: DatabaseSession,
    conversation: StoredConversation,
    members: Sequence[ConversationMember],
) -> None:
    views = await build_conversations(session, [(conversation, member) for member in members])
    for member, view in zip(members, views, strict=True):
        event = ConversationChangedEvent(conversation=view)
        session.run_after_commit(context.hub.send_to_user, member.user_id, event)


def _get_title(conversation: StoredConversation, user_id: UUID, names: dict[UUID, str]) -> str:
    if conversation.group_name:
        return conversation.group_name
    if conversation.external_number:
        return format_external_number(conversation.external_number)
    other_names = (name for member_id, name in names.items() if member_id != user_id)
    return next(other_names, REMOVED_USER_TITLE)


async def _load_member_names(
    session: DatabaseSession, conversations: set[StoredConversation]
) -> dict[UUID, dict[UUID, str]]:
    """Maps each conversation ID to the names of its members by user ID."""
    rows = await session.execute(
        select(ConversationMember.conversation_id, User.id, User.name)
        .join(User)
        .where(ConversationMember.conversation_id.in_(row.id for row in conversations))
        .order_by(User.name)
    )
    names: dict[UUID, dict[UUID, str]] = defaultdict(dict)
    for conversation_id, user_id, name in rows:
        names[conversation_id][user_id] = name
    return names


async def _load_last_messages(
    session: DatabaseSession, conversations: set[StoredConversation]
) -> dict[UUID, Message]:
    position = tuple_(StoredMessage.conversation_id, StoredMessage.sequence)
    last_positions = [(row.id, row.last_sequence) for row in conversations]
    messages = await session.scalars(SELECT_MESSAGES.where(position.in_(last_positions)))
    return {message.conversation_id: build_message(message) for message in messages}
