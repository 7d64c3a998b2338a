"""Refuses a short number that reaches nothing.

It asks the phone server, so call it outside a call transaction, which other calls wait for.
"""

from sqlalchemy import exists, or_, select

from deskline.calls.errors import UnknownNumberError, convert_phone_server_errors
from deskline.calls.routing.destinations import TARGET_FIELD
from deskline.company.models import Company
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.phone_numbers import (
    DialTarget,
    TargetKind,
    check_short_number_allowed,
    parse_dial_target,
)
from deskline.queues.models import Queue


async def check_dialed_text(context: AppContext, text: str) -> None:
    async with context.database.open_session() as session:
        company = await get_company(session)
        target = parse_dial_target(text, company, field=TARGET_FIELD)
        await check_target_exists(context, session, company, target)


async def check_target_exists(
    context: AppContext, session: DatabaseSession, company: Company, target: DialTarget
) -> None:
    number = target.number
    if target.kind is TargetKind.EXTERNAL or company.is_park_slot(number):
        return
    is_extension = exists().where(User.extension == number, ~User.is_disabled)
    is_queue_number = exists().where(Queue.number == number)
    if await session.scalar(select(or_(is_extension, is_queue_number))):
        return
    check_short_number_allowed(number, company, field=TARGET_FIELD)
    with convert_phone_server_errors():
        is_known = await context.gateways.phone_server.has_dialplan_number(number)
    if not is_known:
        raise UnknownNumberError(f"number {number} does not exist", field=TARGET_FIELD)
