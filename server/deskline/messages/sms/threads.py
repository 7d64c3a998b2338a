"""An SMS thread joins one company number and one external number.

Its members are the users who write in it and those to whom the company number routes.
"""

from uuid import UUID

from sqlalchemy import select

from deskline.company.models import Company, CompanyNumber
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import Role, User
from deskline.messages.conversations import lock_thread
from deskline.messages.errors import SmsDisabledError
from deskline.messages.members import remove_member
from deskline.messages.models import ConversationKind, ConversationMember, StoredConversation
from deskline.queues.models import Queue, QueueMember


async def load_sms_company(session: DatabaseSession) -> Company:
    """Returns the company, or raises if it has turned SMS off."""
    company = await get_company(session)
    if not company.sms_enabled:
        raise SmsDisabledError("the company setting sms_enabled is false")
    return company


async def lock_sms_thread(
    context: AppContext, session: DatabaseSession, company_number: str, external_number: str
) -> StoredConversation:
    return await lock_thread(
        context,
        session,
        ConversationKind.SMS,
        f"sms:{company_number}:{external_number}",
        company_number=company_number,
        external_number=external_number,
    )


async def find_routed_user_ids(session: DatabaseSession, company_number: str) -> set[UUID]:
    """Returns the user or the queue's supervisors to whom `company_number` routes."""
    extension = (
        select(CompanyNumber.route_extension)
        .where(CompanyNumber.number == company_number)
        .scalar_subquery()
    )
    active_user_ids = select(User.id).where(~User.is_disabled)
    queue_id = await session.scalar(select(Queue.id).where(Queue.number == extension))
    if queue_id is None:
        return set(await session.scalars(active_user_ids.where(User.extension == extension)))
    supervisor_ids = active_user_ids.where(User.role == Role.SUPERVISOR)
    member_ids = supervisor_ids.join(QueueMember).where(QueueMember.queue_id == queue_id)
    # Every supervisor monitors every queue, so a queue without one falls back to all.
    return set(await session.scalars(member_ids)) or set(await session.scalars(supervisor_ids))


async def remove_former_number_holders(
    context: AppContext,
    session: DatabaseSession,
    thread: StoredConversation,
    routed_user_ids: set[UUID],
) -> None:
    """Removes the members who neither have the company number as a caller ID nor receive it."""
    members = await session.scalars(
        select(ConversationMember)
        .join(User)
        .where(
            ConversationMember.conversation_id == thread.id,
            User.id.not_in(routed_user_ids),
            ~User.caller_ids.contains([thread.company_number]),
        )
    )
    for member in members:
        await remove_member(context, session, member)


def get_thread_numbers(thread: StoredConversation) -> tuple[str, str]:
    """Returns the company number and the external number."""
    if thread.company_number is None or thread.external_number is None:
        raise ValueError(f"conversation {thread.id} has kind '{thread.kind}', not 'sms'")
    return thread.company_number, thread.external_number
