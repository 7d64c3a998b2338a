"""What users read and change about themselves."""

from sqlalchemy import exists, select

from deskline.calls.routing.short_numbers import check_target_exists
from deskline.company.models import CompanyNumber
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.errors import (
    CallerIdNotAssignedError,
    ForwardingTargetMissingError,
    ForwardingToParkSlotError,
    ForwardingToSelfError,
)
from deskline.directory.events import MeChangedEvent, PresenceSetEvent
from deskline.directory.models import ForwardingMode, User
from deskline.directory.schemas import (
    Account,
    CompanySettings,
    Extension,
    ForwardingRule,
    Me,
    UserStatus,
)
from deskline.phone_numbers import parse_dial_target


async def load_me(session: DatabaseSession, user: User) -> Me:
    return Me(
        account=Account(id=user.id, username=user.username, extension_id=user.id, role=user.role),
        extension=Extension(
            id=user.id,
            number=user.extension,
            display_name=user.name,
            caller_ids=user.caller_ids,
            default_caller_id=user.default_caller_id,
        ),
        company_settings=CompanySettings.model_validate(await get_company(session)),
        status=UserStatus(status=user.manual_status, note=user.status_note),
        forwarding=ForwardingRule(
            mode=user.forwarding_mode,
            target=user.forwarding_target,
            ring_sec=user.forwarding_ring_sec,
        ),
    )


def check_caller_id_assigned(user: User, caller_id: str, *, field: str) -> None:
    if caller_id not in user.caller_ids:
        raise CallerIdNotAssignedError(
            f"caller_id {caller_id!r} is not assigned to extension {user.extension}", field=field
        )


def set_default_caller_id(
    context: AppContext, session: DatabaseSession, user: User, caller_id: str
) -> None:
    check_caller_id_assigned(user, caller_id, field="defaultCallerId")
    user.default_caller_id = caller_id
    session.run_after_commit(context.hub.send_to_user, user.id, MeChangedEvent())


async def set_status(
    context: AppContext, session: DatabaseSession, user: User, event: PresenceSetEvent
) -> None:
    user.manual_status = event.status
    user.status_note = " ".join((event.note or "").split()) or None
    session.run_after_commit(context.presence.publish_presence, user.id)
    session.run_after_commit(context.hub.send_to_user, user.id, MeChangedEvent())


async def set_forwarding_rule(
    context: AppContext, session: DatabaseSession, user: User, rule: ForwardingRule
) -> None:
    # Turning forwarding off always succeeds, and keeps the stored target for the next time.
    if rule.mode is not ForwardingMode.OFF:
        user.forwarding_target = await _parse_forwarding_target(context, session, user, rule)
    user.forwarding_mode = rule.mode
    user.forwarding_ring_sec = rule.ring_sec
    session.run_after_commit(context.hub.send_to_user, user.id, MeChangedEvent())


async def _parse_forwarding_target(
    context: AppContext, session: DatabaseSession, user: User, rule: ForwardingRule
) -> str:
    if rule.target is None or not rule.target.strip():
        raise ForwardingTargetMissingError(f"mode '{rule.mode}' needs a target", field="target")
    company = await get_company(session)
    target = parse_dial_target(rule.target, company, field="target")
    number = target.number
    is_own_company_number = exists().where(
        CompanyNumber.number == number, CompanyNumber.route_extension == user.extension
    )
    if number == user.extension or await session.scalar(select(is_own_company_number)):
        raise ForwardingToSelfError(f"target {number} is the user's own number", field="target")
    if company.is_park_slot(number):
        raise ForwardingToParkSlotError(f"target {number} is a park slot", field="target")
    await check_target_exists(context, session, company, target)
    return number
