"""Finds what a dialed number reaches."""

from dataclasses import dataclass

from sqlalchemy import select

from deskline.calls.errors import OwnNumberError, ParkSlotEmptyError
from deskline.calls.identity import Identity
from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.company.models import Company, CompanyNumber
from deskline.company.service import get_company
from deskline.directory.models import User
from deskline.phone_numbers import TargetKind, check_short_number_allowed, parse_dial_target
from deskline.queues.models import Queue

TARGET_FIELD = "target"


@dataclass(frozen=True)
class UserDestination:
    user: User

    @property
    def identity(self) -> Identity:
        return Identity.from_user(self.user)


@dataclass(frozen=True)
class QueueDestination:
    queue: Queue

    @property
    def identity(self) -> Identity:
        return Identity(number=self.queue.number, name=self.queue.name)


@dataclass(frozen=True)
class ParkedDestination:
    party: Party

    @property
    def identity(self) -> Identity:
        return self.party.identity


@dataclass(frozen=True)
class DialplanDestination:
    """An external number, or a conference room or feature code of the company's dialplan."""

    number: str

    @property
    def identity(self) -> Identity:
        return Identity(number=self.number)


Destination = UserDestination | QueueDestination | ParkedDestination | DialplanDestination


async def resolve_destination(transaction: CallTransaction, text: str) -> Destination:
    """Raises an `ApiError` for a number that is invalid or blocked, and for an empty park slot."""
    company = await get_company(transaction.session)
    target = parse_dial_target(text, company, field=TARGET_FIELD)
    if destination := await find_own_destination(transaction, company, target.number):
        return destination
    if target.kind is TargetKind.INTERNAL:
        check_short_number_allowed(target.number, company, field=TARGET_FIELD)
    return DialplanDestination(target.number)


async def find_own_destination(
    transaction: CallTransaction, company: Company, number: str
) -> Destination | None:
    """Looks among Deskline's extensions, queues, park slots and company numbers."""
    session = transaction.session
    if number.startswith("+"):
        extension = await session.scalar(
            select(CompanyNumber.route_extension).where(CompanyNumber.number == number)
        )
        if extension is None:
            return None
        number = extension
    if user := await session.scalar(
        select(User).where(User.extension == number, ~User.is_disabled)
    ):
        return UserDestination(user)
    if queue := await session.scalar(select(Queue).where(Queue.number == number)):
        return QueueDestination(queue)
    if not company.is_park_slot(number):
        return None
    parked = await transaction.find_party(
        Party.state == PartyState.PARKED, Party.park_slot == int(number)
    )
    if parked is None:
        raise ParkSlotEmptyError(f"park slot {number} is empty", field=TARGET_FIELD)
    return ParkedDestination(parked)


def is_same_user(identity: Identity, party: Party) -> bool:
    return party.user_id is not None and identity.user_id == party.user_id


def require_other_user(target: Identity, *parties: Party) -> None:
    if any(is_same_user(target, party) for party in parties):
        raise OwnNumberError(
            f"extension {target.number} already takes part in the call", field=TARGET_FIELD
        )
