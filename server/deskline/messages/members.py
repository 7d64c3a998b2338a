from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.messages.errors import ConversationNotFoundError, RecipientUnavailableError
from deskline.messages.events import ConversationRemovedEvent
from deskline.messages.models import (
    ConversationKind,
    ConversationMember,
    StoredConversation,
    StoredMessage,
)
from deskline.messages.views import Membership


async def load_membership(
    session: DatabaseSession, conversation_id: UUID, user_id: UUID, *, for_update: bool = False
) -> Membership:
    """With `for_update`, locks the conversation and only then reads the member."""
    conversation = await session.get(
        StoredConversation, conversation_id, with_for_update=for_update
    )
    member = await session.get(ConversationMember, (conversation_id, user_id))
    if conversation is None or member is None:
        raise ConversationNotFoundError(
            f"user {user_id} is not a member of conversation {conversation_id}"
        )
    return conversation, member


async def list_members(session: DatabaseSession, conversation_id: UUID) -> list[ConversationMember]:
    is_member = ConversationMember.conversation_id == conversation_id
    return list(await session.scalars(select(ConversationMember).where(is_member)))


async def check_users_active(
    session: DatabaseSession, user_ids: Collection[UUID], *, field: str
) -> None:
    active_ids = await session.scalars(
        select(User.id).where(User.id.in_(user_ids), ~User.is_disabled)
    )
    if inactive_ids := set(user_ids) - set(active_ids):
        raise RecipientUnavailableError(
            f"user {min(inactive_ids)} is disabled or does not exist", field=field
        )


async def add_members(
    session: DatabaseSession, conversation: StoredConversation, user_ids: Collection[UUID]
) -> list[ConversationMember]:
    """Adds those of `user_ids` who are not members, with nothing unread. Returns all members."""
    members = await list_members(session, conversation.id)
    # A company number can be shared or reassigned, so its earlier SMS stay with those who had it.
    is_history_hidden = conversation.kind is ConversationKind.SMS
    new_members = [
        ConversationMember(
            conversation_id=conversation.id,
            user_id=user_id,
            first_visible_sequence=conversation.last_sequence + 1 if is_history_hidden else 1,
            last_read_sequence=conversation.last_sequence,
        )
        for user_id in set(user_ids) - {member.user_id for member in members}
    ]
    session.add_all(new_members)
    await session.flush()
    return members + new_members


async def remove_member(
    context: AppContext, session: DatabaseSession, member: ConversationMember
) -> None:
    await session.delete(member)
    event = ConversationRemovedEvent(conversation_id=member.conversation_id)
    session.run_after_commit(context.hub.send_to_user, member.user_id, event)


async def can_read_attachment(session: DatabaseSession, user_id: UUID, file_key: str) -> bool:
    is_member = exists().where(
        StoredMessage.attachment_key == file_key,
        ConversationMember.conversation_id == StoredMessage.conversation_id,
        ConversationMember.user_id == user_id,
    )
    return bool(await session.scalar(select(is_member)))
