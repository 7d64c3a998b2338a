"""Calls that the company's dialplan hands to Deskline, from a trunk or a desk phone."""

import re
from functools import partial
from uuid import uuid4

from sqlalchemy import select

from deskline.calls.hold import suspend_other_calls
from deskline.calls.identity import Identity
from deskline.calls.models import Party
from deskline.calls.routing.destinations import find_own_destination, is_same_user
from deskline.calls.routing.service import start_route
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallDirection
from deskline.company.service import get_company
from deskline.directory.models import User
from deskline.errors import ApiError
from deskline.phone_numbers import (
    EXTENSION_PATTERN,
    find_carrier_number,
    normalize_dial_text,
)
from deskline.phone_server.arguments import NUMBER_PATTERN
from deskline.phone_server.events import IncomingChannel
from deskline.phone_server.types import HangUpCause

MAX_CALLER_NAME_LENGTH = 80


async def accept_incoming_channel(transaction: CallTransaction, event: IncomingChannel) -> None:
    """Routes to Deskline's own numbers only, so that no outside caller can dial out again."""
    company = await get_company(transaction.session)
    dialed_number = _normalize_number(event.dialed_number, company.region_code) or ""
    try:
        destination = await find_own_destination(transaction, company, dialed_number)
    except ApiError:
        destination = None
    if destination is None:
        _refuse_channel(transaction, event, HangUpCause.UNKNOWN_NUMBER)
        return
    user = await _find_desk_phone_user(transaction, event.endpoint_name)
    # A queue that overflows to an external number presents it, since carriers refuse foreign ones.
    dialed_company_number = dialed_number if dialed_number.startswith("+") else None
    party = Party(
        state=PartyState.DIALING,
        direction=CallDirection.OUT,
        user_id=user.id if user else None,
        identity=Identity.from_user(user) if user else _identify_caller(event, company.region_code),
        remote=destination.identity,
        logged_remote=destination.identity,
        caller_id=user.default_caller_id if user else dialed_company_number,
        started_at=transaction.now,
        channel_id=event.channel_id,
        bridge_id=str(uuid4()),
    )
    if is_same_user(destination.identity, party):
        _refuse_channel(transaction, event, HangUpCause.BUSY)
        return
    await suspend_other_calls(transaction, party)
    await start_route(transaction, transaction.add_party(party), destination)


def _refuse_channel(
    transaction: CallTransaction, event: IncomingChannel, cause: HangUpCause
) -> None:
    transaction.media_actions.append(
        partial(transaction.phone_server.hang_up_channel, event.channel_id, cause)
    )


async def _find_desk_phone_user(
    transaction: CallTransaction, endpoint_name: str | None
) -> User | None:
    if endpoint_name is None:
        return None
    return await transaction.session.scalar(
        select(User).where(User.desk_phone == endpoint_name, ~User.is_disabled)
    )


def _identify_caller(event: IncomingChannel, region_code: str) -> Identity:
    if event.caller_number is None:
        return Identity()
    name = "".join(filter(str.isprintable, event.caller_name or "")).strip()
    return Identity(
        number=_normalize_number(event.caller_number, region_code),
        name=name[:MAX_CALLER_NAME_LENGTH] or None,
    )


def _normalize_number(text: str, region_code: str) -> str | None:
    """Returns E.164 where possible, the bare digits otherwise, and None for anything else."""
    digits = normalize_dial_text(text)
    if EXTENSION_PATTERN.fullmatch(digits):
        return digits
    if number := find_carrier_number(digits, region_code):
        return number
    return digits if re.fullmatch(NUMBER_PATTERN, digits) else None
