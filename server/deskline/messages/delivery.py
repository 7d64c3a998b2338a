"""Appends a message to a conversation and tells its members."""

from sqlalchemy import case, update

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.messages.events import MessageNewEvent
from deskline.messages.models import ConversationMember, StoredConversation, StoredMessage
from deskline.messages.schemas import Message
from deskline.messages.views import build_message, format_external_number
from deskline.push.schemas import Alert, AlertPush


async def append_message(
    context: AppContext,
    session: DatabaseSession,
    conversation: StoredConversation,
    message: StoredMessage,
) -> None:
    """The caller holds the lock on `conversation`."""
    conversation.last_sequence += 1
    conversation.last_message_at = message.sent_at
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    session.add(message)
    is_sender = ConversationMember.user_id == message.sender_id
    result = await session.execute(
        update(ConversationMember)
        .where(ConversationMember.conversation_id == conversation.id)
        .values(unread_count=ConversationMember.unread_count + case((is_sender, 0), else_=1))
        .returning(ConversationMember.user_id, ConversationMember.unread_count)
    )
    unread_counts = dict(result.all())

    view = build_message(message)
    for user_id, unread_count in unread_counts.items():
        event = MessageNewEvent(message=view, unread=unread_count)
        session.run_after_commit(context.hub.send_to_user, user_id, event)
    title, body = get_alert_text(conversation, view)
    payloads = (
        AlertPush(user_id=user_id, screen="conversation", target_id=conversation.id)
        for user_id in unread_counts.keys() - {message.sender_id}
    )
    context.push.send_alerts(
        session, [Alert(title=title, body=body, payload=payload) for payload in payloads]
    )


def get_alert_text(conversation: StoredConversation, message: Message) -> tuple[str, str]:
    """Returns the title and the body of the notification for `message`."""
    text = message.body or (f"Sent {message.attachment.name}" if message.attachment else "")
    if conversation.group_name:
        title = conversation.group_name
    elif conversation.external_number:
        title = format_external_number(conversation.external_number)
    else:
        return message.sender_name or "", text
    return title, f"{message.sender_name}: {text}" if message.sender_name else text
