from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert

from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.messages.errors import RecipientUnavailableError
from deskline.messages.members import add_members, check_users_active, load_membership
from deskline.messages.models import ConversationKind, ConversationMember, StoredConversation
from deskline.messages.schemas import Conversation, ConversationPage, UnreadMessageCounts
from deskline.messages.views import build_conversation, build_conversations
from deskline.paging import fetch_page

ConversationFilter = Literal["chat", "sms"]

IS_SMS = StoredConversation.kind == ConversationKind.SMS


async def lock_thread(
    context: AppContext,
    session: DatabaseSession,
    kind: ConversationKind,
    thread_key: str,
    **columns: str,
) -> StoredConversation:
    """Returns the locked conversation with `thread_key`, inserting it with `columns` if new."""
    result = await session.scalars(
        insert(StoredConversation)
        .values(
            id=uuid4(),
            kind=kind,
            thread_key=thread_key,
            last_message_at=context.clock.get_time(),
            **columns,
        )
        # An update that changes nothing locks and returns the existing row.
        .on_conflict_do_update(index_elements=["thread_key"], set_={"kind": kind})
        .returning(StoredConversation)
    )
    return result.one()


async def find_or_create_chat(
    context: AppContext, session: DatabaseSession, user_id: UUID, colleague_id: UUID
) -> StoredConversation:
    if colleague_id == user_id:
        raise RecipientUnavailableError("userId is the signed-in user", field="userId")
    await check_users_active(session, [colleague_id], field="userId")
    user_ids = sorted([user_id, colleague_id])
    thread_key = f"chat:{user_ids[0]}:{user_ids[1]}"
    conversation = await lock_thread(context, session, ConversationKind.CHAT, thread_key)
    await add_members(session, conversation, user_ids)
    return conversation


async def load_conversation(
    session: DatabaseSession, conversation_id: UUID, user_id: UUID
) -> Conversation:
    membership = await load_membership(session, conversation_id, user_id)
    return await build_conversation(session, membership)


async def fetch_conversation_page(
    session: DatabaseSession, user_id: UUID, kind_filter: ConversationFilter, cursor: str | None
) -> ConversationPage:
    if kind_filter == "sms" and not (await get_company(session)).sms_enabled:
        return ConversationPage(items=[], next_cursor=None)
    is_listed = or_(
        StoredConversation.kind == ConversationKind.GROUP,
        StoredConversation.last_sequence >= ConversationMember.first_visible_sequence,
    )
    statement = (
        select(StoredConversation)
        .join(ConversationMember)
        .where(ConversationMember.user_id == user_id, is_listed)
        .where(IS_SMS if kind_filter == "sms" else ~IS_SMS)
    )
    rows, next_cursor = await fetch_page(
        session, statement, StoredConversation.last_message_at, StoredConversation.id, cursor
    )
    members = await session.scalars(
        select(ConversationMember).where(
            ConversationMember.user_id == user_id,
            ConversationMember.conversation_id.in_(row.id for row in rows),
        )
    )
    members_by_id = {member.conversation_id: member for member in members}
    # The user may have left a group between the two queries.
    memberships = [(row, members_by_id[row.id]) for row in rows if row.id in members_by_id]
    items = await build_conversations(session, memberships)
    return ConversationPage(items=items, next_cursor=next_cursor)


async def count_unread_messages(session: DatabaseSession, user_id: UUID) -> UnreadMessageCounts:
    unread_total = func.sum(ConversationMember.unread_count)
    result = await session.execute(
        select(unread_total.filter(~IS_SMS), unread_total.filter(IS_SMS))
        .join_from(ConversationMember, StoredConversation)
        .where(ConversationMember.user_id == user_id)
    )
    chat_count, sms_count = result.one()
    is_sms_enabled = (await get_company(session)).sms_enabled
    return UnreadMessageCounts(chat=chat_count or 0, sms=(sms_count or 0) if is_sms_enabled else 0)
