"""Group membership. Every member may rename the group and add members."""

from uuid import UUID

from sqlalchemy import select

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.messages.errors import GroupFullError, NotAGroupError
from deskline.messages.members import (
    add_members,
    check_users_active,
    list_members,
    load_membership,
    remove_member,
)
from deskline.messages.models import ConversationKind, StoredConversation, StoredMessage
from deskline.messages.schemas import MAX_GROUP_MEMBER_COUNT
from deskline.messages.views import Membership, publish_conversation


async def lock_group(session: DatabaseSession, conversation_id: UUID, user_id: UUID) -> Membership:
    conversation, member = await load_membership(session, conversation_id, user_id, for_update=True)
    if conversation.kind is not ConversationKind.GROUP:
        raise NotAGroupError(f"conversation {conversation_id} has kind '{conversation.kind}'")
    return conversation, member


async def insert_group(
    context: AppContext, session: DatabaseSession, name: str, user_ids: list[UUID]
) -> StoredConversation:
    group = StoredConversation(
        kind=ConversationKind.GROUP, group_name=name, last_message_at=context.clock.get_time()
    )
    session.add(group)
    await session.flush()
    await add_users_to_group(context, session, group, user_ids)
    return group


async def add_users_to_group(
    context: AppContext, session: DatabaseSession, group: StoredConversation, user_ids: list[UUID]
) -> None:
    await check_users_active(session, user_ids, field="memberIds")
    members = await add_members(session, group, user_ids)
    if len(members) > MAX_GROUP_MEMBER_COUNT:
        raise GroupFullError(
            f"{len(members)} members exceed the limit of {MAX_GROUP_MEMBER_COUNT}",
            field="memberIds",
        )
    await publish_conversation(context, session, group, members)


async def set_group_name(
    context: AppContext, session: DatabaseSession, group: StoredConversation, name: str
) -> None:
    group.group_name = name
    await publish_conversation(context, session, group, await list_members(session, group.id))


async def remove_user_from_group(
    context: AppContext, session: DatabaseSession, membership: Membership
) -> None:
    """When the last member leaves, deletes the group with its messages and attachments."""
    group, member = membership
    await remove_member(context, session, member)
    if remaining_members := await list_members(session, group.id):
        await publish_conversation(context, session, group, remaining_members)
        return
    attachment_keys = await session.scalars(
        select(StoredMessage.attachment_key).where(StoredMessage.conversation_id == group.id)
    )
    await session.delete(group)
    await session.flush()
    for key in filter(None, attachment_keys):
        await context.files.delete_file(session, key)
