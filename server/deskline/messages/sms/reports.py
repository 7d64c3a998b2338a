"""Tracks the delivery status of outbound SMS."""

from uuid import UUID

from sqlalchemy import update

from deskline.context import AppContext
from deskline.database import Database, DatabaseSession
from deskline.messages.events import MessageStateEvent
from deskline.messages.members import list_members
from deskline.messages.models import DeliveryStatus, StoredMessage
from deskline.messages.views import build_message

# Reports arrive in any order and more than once, so a status replaces only one of lower rank.
STATUS_RANKS = {
    DeliveryStatus.PENDING: 0,
    DeliveryStatus.UNCONFIRMED: 1,
    DeliveryStatus.ACCEPTED: 2,
    DeliveryStatus.REJECTED: 3,
    DeliveryStatus.UNDELIVERED: 3,
    DeliveryStatus.DELIVERED: 4,
    DeliveryStatus.DELETED: 5,
}


async def record_delivery_status(
    context: AppContext,
    session: DatabaseSession,
    message_id: UUID,
    attempt: int,
    status: DeliveryStatus,
) -> None:
    """Ignores a report about an earlier attempt."""
    message = await session.get(StoredMessage, message_id, with_for_update=True)
    if message is None or message.delivery_attempt != attempt:
        return
    if STATUS_RANKS[status] > STATUS_RANKS[message.delivery_status]:
        message.delivery_status = status
        await publish_message_state(context, session, message)


async def publish_message_state(
    context: AppContext, session: DatabaseSession, message: StoredMessage
) -> None:
    user_ids = [
        member.user_id
        for member in await list_members(session, message.conversation_id)
        if member.first_visible_sequence <= message.sequence
    ]
    event = MessageStateEvent(message=build_message(message))
    session.run_after_commit(context.hub.send_to_users, user_ids, event)


async def mark_interrupted_sms_unconfirmed(database: Database) -> None:
    """Runs at start. Submitting a pending SMS again could deliver it twice."""
    async with database.open_session() as session:
        await session.execute(
            update(StoredMessage)
            .where(StoredMessage.delivery_status == DeliveryStatus.PENDING)
            .values(delivery_status=DeliveryStatus.UNCONFIRMED)
        )
