"""Extensions, queue numbers and park slots share one range of numbers."""

from uuid import UUID

from sqlalchemy import select, update

from deskline.company.models import Company, CompanyNumber
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.events import MeChangedEvent
from deskline.directory.models import ForwardingMode, User
from deskline.queues.models import Queue


async def load_number_owners(
    session: DatabaseSession, *, excluded_id: UUID | None = None
) -> dict[str, str]:
    """Maps each extension and queue number to its owner's name, except those of `excluded_id`."""
    rows = await session.execute(
        select(User.extension, User.name)
        .where(User.id != excluded_id)
        .union_all(select(Queue.number, Queue.name).where(Queue.id != excluded_id))
    )
    return dict(rows.all())


def find_number_conflict(number: str, company: Company, owners: dict[str, str]) -> str | None:
    """Returns the message that says why `number` is unavailable, if it is."""
    if company.is_park_slot(number):
        return (
            f"{number} is a park slot. "
            f"Choose a number outside {company.first_park_slot} to {company.last_park_slot}."
        )
    if number in owners:
        return f"{number} already belongs to {owners[number]}."
    return None


async def replace_number_references(
    context: AppContext, session: DatabaseSession, old_number: str, new_number: str | None
) -> None:
    """Points routes to `old_number` at `new_number`, or with None removes them.

    Otherwise their calls would reach whoever is given `old_number` next.
    """
    if new_number == old_number:
        return
    await session.execute(
        update(CompanyNumber)
        .where(CompanyNumber.route_extension == old_number)
        .values(route_extension=new_number)
    )
    await session.execute(
        update(Queue).where(Queue.overflow_target == old_number).values(overflow_target=new_number)
    )
    for user in await session.scalars(select(User).where(User.forwarding_target == old_number)):
        user.forwarding_target = new_number
        if new_number is None:
            user.forwarding_mode = ForwardingMode.OFF
        session.run_after_commit(context.hub.send_to_user, user.id, MeChangedEvent())
