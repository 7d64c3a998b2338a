from collections.abc import Mapping
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator
from sqlalchemy import delete, select

from deskline.administration.forms import Extension, FieldError, Form, Label, Name
from deskline.administration.numbering_plan import (
    find_number_conflict,
    load_number_owners,
    replace_number_references,
)
from deskline.calls.errors import PhoneServerDownError, UnknownNumberError
from deskline.calls.routing.short_numbers import check_target_exists
from deskline.company.models import Company
from deskline.company.service import lock_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.events import DirectoryChangedEvent
from deskline.directory.models import Role, User
from deskline.errors import ApiError
from deskline.phone_numbers import (
    CountryNotAllowedError,
    EmergencyNumberError,
    InvalidNumberError,
    PremiumNumberError,
    parse_dial_target,
)
from deskline.queues.models import Queue, QueueKind, QueueMember

MIN_WAIT_SEC = 5
MAX_WAIT_SEC = 3600

MESSAGE_BY_TARGET_ERROR: dict[type[ApiError], str] = {
    InvalidNumberError: "Enter an extension or a valid phone number.",
    EmergencyNumberError: "Calls cannot overflow to an emergency number.",
    PremiumNumberError: "Calls cannot overflow to a premium-rate number.",
    CountryNotAllowedError: "This number is outside the countries that the company allows.",
    UnknownNumberError: "No extension, queue or dialplan entry has this number.",
    PhoneServerDownError: "The phone server is unreachable, so this number cannot be checked.",
}


def check_max_wait(max_wait_sec: int) -> int:
    if not MIN_WAIT_SEC <= max_wait_sec <= MAX_WAIT_SEC:
        raise ValueError(f"Enter {MIN_WAIT_SEC} to {MAX_WAIT_SEC} seconds.")
    return max_wait_sec


class QueueForm(Form):
    name: Name
    number: Extension
    kind: QueueKind
    member_ids: list[UUID]
    max_wait_sec: Annotated[int, AfterValidator(check_max_wait)]
    overflow_target: Label


async def save_queue(
    context: AppContext, session: DatabaseSession, queue: Queue, values: Mapping[str, Any]
) -> None:
    company = await lock_company(session)
    form = QueueForm.parse_values(values, company.region_code)
    owners = await load_number_owners(session, excluded_id=queue.id)
    if message := find_number_conflict(form.number, company, owners):
        raise FieldError({"number": message})
    queue.overflow_target = await _parse_overflow_target(context, session, form, company)
    if queue in session:
        await replace_number_references(context, session, queue.number, form.number)
    queue.name = form.name
    queue.number = form.number
    queue.kind = form.kind
    queue.max_wait_sec = form.max_wait_sec
    session.add(queue)
    await session.flush()

    await session.execute(delete(QueueMember).where(QueueMember.queue_id == queue.id))
    user_ids = await session.scalars(select(User.id).where(User.id.in_(form.member_ids)))
    session.add_all(QueueMember(queue_id=queue.id, user_id=user_id) for user_id in user_ids)
    _publish_queue_change(context, session)


async def remove_queue(context: AppContext, session: DatabaseSession, queue: Queue) -> None:
    await replace_number_references(context, session, queue.number, None)
    await session.delete(queue)
    _publish_queue_change(context, session)


def _publish_queue_change(context: AppContext, session: DatabaseSession) -> None:
    session.run_after_commit(context.calls.notify_queues_changed)
    # `queue.stat` reports neither a removed queue nor a new member, so the apps fetch again.
    session.run_after_commit(context.hub.send_to_role, Role.SUPERVISOR, DirectoryChangedEvent())


async def _parse_overflow_target(
    context: AppContext, session: DatabaseSession, form: QueueForm, company: Company
) -> str | None:
    if not form.overflow_target:
        return None
    try:
        target = parse_dial_target(form.overflow_target, company)
        if target.number != form.number:
            await check_target_exists(context, session, company, target)
    except ApiError as error:
        raise FieldError({"overflow_target": MESSAGE_BY_TARGET_ERROR[type(error)]}) from None
    if target.number == form.number or company.is_park_slot(target.number):
        message = "Calls cannot overflow to the same queue or to a park slot."
        raise FieldError({"overflow_target": message})
    return target.number
