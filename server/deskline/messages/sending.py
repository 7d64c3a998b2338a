from uuid import uuid4

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.files.models import FilePurpose
from deskline.messages.delivery import append_message
from deskline.messages.errors import (
    MessageEmptyError,
    MessageTooLongError,
    RecipientUnavailableError,
)
from deskline.messages.events import MessageSendEvent, MessageStateEvent
from deskline.messages.members import list_members, load_membership
from deskline.messages.models import ConversationKind, StoredConversation, StoredMessage
from deskline.messages.sms.outbound import check_sms_content, queue_sms
from deskline.messages.views import SELECT_MESSAGES, build_message

MAX_BODY_LENGTH = 4000


async def handle_message_send(
    context: AppContext, session: DatabaseSession, user: User, event: MessageSendEvent
) -> None:
    conversation, _ = await load_membership(
        session, event.conversation_id, user.id, for_update=True
    )
    message = await session.scalar(
        SELECT_MESSAGES.where(
            StoredMessage.sender_id == user.id,
            StoredMessage.client_message_id == event.client_message_id,
            StoredMessage.conversation_id == conversation.id,
        )
    )
    if message is None:
        message = await _create_message(context, session, conversation, user, event)
    reply = MessageStateEvent(message=build_message(message))
    session.run_after_commit(context.hub.send_to_user, user.id, reply)


async def _create_message(
    context: AppContext,
    session: DatabaseSession,
    conversation: StoredConversation,
    user: User,
    event: MessageSendEvent,
) -> StoredMessage:
    message = StoredMessage(
        id=uuid4(),
        sender_id=user.id,
        sender_name=user.name,
        client_message_id=event.client_message_id,
        body=_parse_body(event),
        sent_at=context.clock.get_time(),
        delivery_attempt=0,
    )
    if conversation.kind is ConversationKind.SMS:
        check_sms_content(message.body, event.file_key)
        await queue_sms(context, session, conversation, user, message)
    elif conversation.kind is ConversationKind.CHAT:
        await _check_chat_has_recipient(session, conversation)
    if event.file_key:
        message.attachment = await context.files.lock_upload(session, event.file_key, user.id)
        message.attachment.purpose = FilePurpose.ATTACHMENT
        message.attachment.owner_id = None
    await append_message(context, session, conversation, message)
    return message


def _parse_body(event: MessageSendEvent) -> str:
    body = event.body.strip()
    if not body and not event.file_key:
        raise MessageEmptyError("body is empty and fileKey is not set", field="body")
    if len(body) > MAX_BODY_LENGTH:
        raise MessageTooLongError(
            f"body has {len(body)} characters; the limit is {MAX_BODY_LENGTH}", field="body"
        )
    return body


async def _check_chat_has_recipient(session: DatabaseSession, chat: StoredConversation) -> None:
    if len(await list_members(session, chat.id)) == 1:
        raise RecipientUnavailableError(f"the other member of conversation {chat.id} is removed")
