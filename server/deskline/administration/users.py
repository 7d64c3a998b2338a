from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from deskline.administration.forms import FieldError
from deskline.administration.numbering_plan import (
    find_number_conflict,
    load_number_owners,
    replace_number_references,
)
from deskline.administration.user_form import UserForm
from deskline.auth.device_sessions import revoke_device_sessions
from deskline.auth.models import DeviceSession, SetupToken
from deskline.calls.engine import open_call_transaction
from deskline.calls.models import Party
from deskline.calls.service import decline_call
from deskline.calls.states import PartyState
from deskline.calls.teardown import hang_up_party
from deskline.calls.types import CallEndReason
from deskline.company.models import Company
from deskline.company.service import lock_company
from deskline.context import AppContext
from deskline.control_connection import notify_directory_changed
from deskline.database import DatabaseSession
from deskline.directory.events import MeChangedEvent
from deskline.directory.models import User


async def find_user_conflicts(
    session: DatabaseSession,
    company: Company,
    forms: Sequence[UserForm],
    *,
    excluded_id: UUID | None = None,
) -> list[dict[str, str]]:
    """Returns, for each form, a message for each field whose value is already in use."""
    number_owners = await load_number_owners(session, excluded_id=excluded_id)
    rows = await session.execute(
        select(User.username, User.desk_phone, User.name).where(User.id != excluded_id)
    )
    username_owners: dict[str, str] = {}
    desk_phone_owners: dict[str | None, str] = {}
    for username, desk_phone, name in rows:
        username_owners[username] = desk_phone_owners[desk_phone] = name

    def find_conflicts(form: UserForm) -> dict[str, str]:
        messages = {}
        if owner := username_owners.get(form.username):
            messages["username"] = f"{form.username} already belongs to {owner}."
        if message := find_number_conflict(form.extension, company, number_owners):
            messages["extension"] = message
        if form.desk_phone and (owner := desk_phone_owners.get(form.desk_phone)):
            messages["desk_phone"] = f"{form.desk_phone} already belongs to {owner}."
        return messages

    return [find_conflicts(form) for form in forms]


async def insert_users(session: DatabaseSession, forms: Sequence[UserForm]) -> list[User]:
    """The caller holds the company's lock and has found no conflicts."""
    users = [
        User(**form.model_dump(), default_caller_id=next(iter(form.caller_ids), None))
        for form in forms
    ]
    session.add_all(users)
    await session.flush()
    await notify_directory_changed(session)
    return users


async def create_user(session: DatabaseSession, values: Mapping[str, Any]) -> User:
    [user] = await insert_users(session, [await _parse_user_values(session, values, None)])
    return user


async def update_user(
    context: AppContext, session: DatabaseSession, user: User, values: Mapping[str, Any]
) -> None:
    form = await _parse_user_values(session, values, user.id)
    await replace_number_references(context, session, user.extension, form.extension)
    if form.email != user.email:
        # The unused code may have been mailed to the wrong person.
        await session.execute(delete(SetupToken).where(SetupToken.user_id == user.id))
    for field, value in form:
        setattr(user, field, value)
    if user.default_caller_id not in user.caller_ids:
        user.default_caller_id = next(iter(user.caller_ids), None)
    session.run_after_commit(context.hub.set_user_role, user.id, user.role)
    session.run_after_commit(context.hub.send_to_user, user.id, MeChangedEvent())
    await notify_directory_changed(session)


async def set_user_disabled(
    context: AppContext, session: DatabaseSession, user: User, is_disabled: bool
) -> None:
    user.is_disabled = is_disabled
    if is_disabled:
        await revoke_device_sessions(context, session, DeviceSession.user_id == user.id)
        session.run_after_commit(_hang_up_calls, context, user.id)
    await notify_directory_changed(session)


async def remove_user(context: AppContext, session: DatabaseSession, user: User) -> None:
    # Comes first, because ending a call writes a history record that refers to the user.
    await _hang_up_calls(context, user.id)
    await revoke_device_sessions(context, session, DeviceSession.user_id == user.id)
    await replace_number_references(context, session, user.extension, None)
    await session.delete(user)
    await notify_directory_changed(session)


async def _parse_user_values(
    session: DatabaseSession, values: Mapping[str, Any], user_id: UUID | None
) -> UserForm:
    company = await lock_company(session)
    form = UserForm.parse_values(values, company.region_code)
    [messages] = await find_user_conflicts(session, company, [form], excluded_id=user_id)
    if messages:
        raise FieldError(messages)
    return form


async def _hang_up_calls(context: AppContext, user_id: UUID) -> None:
    async with open_call_transaction(context) as transaction:
        while party := await transaction.find_party(Party.user_id == user_id):
            if party.state is PartyState.RINGING:
                await decline_call(transaction, party, is_busy=False)
            else:
                await hang_up_party(transaction, party, CallEndReason.HUNG_UP)
