from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from deskline.auth.dependencies import CurrentUser
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.messages import conversations, groups, history, schemas
from deskline.messages.members import load_membership
from deskline.messages.sms import outbound
from deskline.messages.views import build_conversation, build_message
from deskline.paging import CursorQuery

router = APIRouter(prefix="/conversations", tags=["messages"])


@router.get("")
async def list_conversations(
    session: SessionDependency,
    user: CurrentUser,
    kind_filter: Annotated[conversations.ConversationFilter, Query(alias="filter")] = "chat",
    cursor: CursorQuery = None,
) -> schemas.ConversationPage:
    """Newest first. `chat` includes groups. Only a group is listed while it has no message."""
    return await conversations.fetch_conversation_page(session, user.id, kind_filter, cursor)


@router.get("/unread")
async def get_unread_message_counts(
    session: SessionDependency, user: CurrentUser
) -> schemas.UnreadMessageCounts:
    return await conversations.count_unread_messages(session, user.id)


@router.post("/chats")
async def open_chat(
    request: schemas.OpenChatRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    """Returns the user's one chat with a colleague, creating it if needed."""
    chat = await conversations.find_or_create_chat(context, session, user.id, request.user_id)
    return await conversations.load_conversation(session, chat.id, user.id)


@router.post("/sms")
async def open_sms_thread(
    request: schemas.OpenSmsThreadRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    """Returns the one thread between the two numbers, creating it if needed."""
    thread = await outbound.find_or_create_sms_thread(context, session, user, request)
    return await conversations.load_conversation(session, thread.id, user.id)


@router.post("/groups", status_code=status.HTTP_201_CREATED)
async def create_group(
    request: schemas.CreateGroupRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    user_ids = [user.id, *request.member_ids]
    group = await groups.insert_group(context, session, request.name, user_ids)
    return await conversations.load_conversation(session, group.id, user.id)


@router.get("/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, session: SessionDependency, user: CurrentUser
) -> schemas.Conversation:
    return await conversations.load_conversation(session, conversation_id, user.id)


@router.patch("/{conversation_id}")
async def rename_group(
    conversation_id: UUID,
    request: schemas.RenameGroupRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    group, member = await groups.lock_group(session, conversation_id, user.id)
    await groups.set_group_name(context, session, group, request.name)
    return await build_conversation(session, (group, member))


@router.post("/{conversation_id}/members")
async def add_group_members(
    conversation_id: UUID,
    request: schemas.AddGroupMembersRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    group, member = await groups.lock_group(session, conversation_id, user.id)
    await groups.add_users_to_group(context, session, group, request.member_ids)
    return await build_conversation(session, (group, member))


@router.post("/{conversation_id}/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_group(
    conversation_id: UUID, context: ContextDependency, session: SessionDependency, user: CurrentUser
) -> None:
    membership = await groups.lock_group(session, conversation_id, user.id)
    await groups.remove_user_from_group(context, session, membership)


@router.post("/{conversation_id}/read")
async def mark_conversation_read(
    conversation_id: UUID,
    request: schemas.MarkReadRequest,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Conversation:
    membership = await load_membership(session, conversation_id, user.id, for_update=True)
    await history.advance_read_sequence(context, session, membership, request.sequence)
    return await build_conversation(session, membership)


@router.get("/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    session: SessionDependency,
    user: CurrentUser,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$")] = None,
) -> schemas.MessagePage:
    """Newest first. With `cursor`, the messages whose sequence is lower than it."""
    membership = await load_membership(session, conversation_id, user.id)
    return await history.fetch_message_page(session, membership, int(cursor) if cursor else None)


@router.post("/{conversation_id}/messages/{message_id}/retry")
async def retry_sms(
    conversation_id: UUID,
    message_id: UUID,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Message:
    """Submits the user's failed SMS again."""
    message = await outbound.retry_failed_sms(context, session, user, conversation_id, message_id)
    return build_message(message)


@router.delete("/{conversation_id}/messages/{message_id}")
async def delete_sms(
    conversation_id: UUID,
    message_id: UUID,
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
) -> schemas.Message:
    """Erases the text of the user's failed SMS, whose state becomes `deleted`."""
    message = await outbound.delete_failed_sms(context, session, user, conversation_id, message_id)
    return build_message(message)
