from sqlalchemy import func, select

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.messages.models import StoredMessage
from deskline.messages.schemas import MessagePage
from deskline.messages.views import SELECT_MESSAGES, Membership, build_message, publish_conversation
from deskline.paging import PAGE_SIZE


async def fetch_message_page(
    session: DatabaseSession, membership: Membership, before_sequence: int | None
) -> MessagePage:
    """Sequences have no gaps, so a page is an index range whatever the conversation's length."""
    conversation, member = membership
    newest_sequence = conversation.last_sequence
    if before_sequence is not None:
        newest_sequence = min(newest_sequence, before_sequence - 1)
    oldest_sequence = max(newest_sequence - PAGE_SIZE + 1, member.first_visible_sequence)
    messages = await session.scalars(
        SELECT_MESSAGES.where(
            StoredMessage.conversation_id == conversation.id,
            StoredMessage.sequence.between(oldest_sequence, newest_sequence),
        ).order_by(StoredMessage.sequence.desc())
    )
    has_older_messages = oldest_sequence > member.first_visible_sequence
    return MessagePage(
        items=[build_message(message) for message in messages],
        next_cursor=str(oldest_sequence) if has_older_messages else None,
    )


async def advance_read_sequence(
    context: AppContext, session: DatabaseSession, membership: Membership, sequence: int
) -> None:
    """Never moves backwards, so a late request from another device changes nothing."""
    conversation, member = membership
    sequence = min(sequence, conversation.last_sequence)
    if sequence <= member.last_read_sequence:
        return
    result = await session.scalars(
        select(func.count()).where(
            StoredMessage.conversation_id == conversation.id,
            StoredMessage.sequence > sequence,
            StoredMessage.sender_id.is_distinct_from(member.user_id),
        )
    )
    member.unread_count = result.one()
    member.last_read_sequence = sequence
    await publish_conversation(context, session, conversation, [member])
