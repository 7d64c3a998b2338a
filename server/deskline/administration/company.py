from collections.abc import Mapping
from typing import Annotated, Any

from pydantic import AfterValidator
from sqlalchemy import select

from deskline.administration.forms import (
    FieldError,
    Form,
    Label,
    Name,
    PhoneNumber,
    check_region_code,
)
from deskline.administration.numbering_plan import load_number_owners
from deskline.company.models import CompanyNumber
from deskline.company.service import lock_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.events import MeChangedEvent
from deskline.phone_numbers import EXTENSION_PATTERN, is_emergency_number

MAX_PARK_SLOT_COUNT = 100


def check_park_slot(slot: int) -> int:
    if not EXTENSION_PATTERN.fullmatch(str(slot)):
        raise ValueError("Enter 2 to 6 digits.")
    return slot


RegionCode = Annotated[str, AfterValidator(check_region_code)]
ParkSlot = Annotated[int, AfterValidator(check_park_slot)]


class CompanyForm(Form):
    name: Name
    sms_enabled: bool
    recording_allowed: bool
    transcription_enabled: bool
    video_enabled: bool
    region_code: RegionCode
    allowed_countries: list[RegionCode]
    first_park_slot: ParkSlot
    last_park_slot: ParkSlot


class CompanyNumberForm(Form):
    number: PhoneNumber
    label: Label
    route_extension: Label


async def update_company(
    context: AppContext, session: DatabaseSession, values: Mapping[str, Any]
) -> None:
    company = await lock_company(session)
    form = CompanyForm.parse_values(values, company.region_code)
    _check_numbering_plan(form, await load_number_owners(session))
    for field, value in form:
        setattr(company, field, value)
    session.run_after_commit(context.hub.send_to_all, MeChangedEvent())


async def save_company_number(
    session: DatabaseSession, company_number: CompanyNumber, values: Mapping[str, Any]
) -> None:
    company = await lock_company(session)
    form = CompanyNumberForm.parse_values(values, company.region_code)
    existing = await session.scalar(select(CompanyNumber).filter_by(number=form.number))
    if existing not in (None, company_number):
        raise FieldError({"number": f"{form.number} is already a company number."})
    if form.route_extension and form.route_extension not in await load_number_owners(session):
        message = f"No user or queue has the number {form.route_extension}."
        raise FieldError({"route_extension": message})
    company_number.number = form.number
    company_number.label = form.label
    company_number.route_extension = form.route_extension or None
    session.add(company_number)


def _check_numbering_plan(form: CompanyForm, owners: dict[str, str]) -> None:
    slots = range(form.first_park_slot, form.last_park_slot + 1)
    if not 1 <= len(slots) <= MAX_PARK_SLOT_COUNT:
        last_slot = slots.start + MAX_PARK_SLOT_COUNT - 1
        raise FieldError({"last_park_slot": f"Enter a number from {slots.start} to {last_slot}."})
    for slot in map(str, slots):
        if slot in owners:
            message = f"These slots include {slot}, which belongs to {owners[slot]}."
            raise FieldError({"first_park_slot": message})
        if is_emergency_number(slot, form.region_code):
            message = f"These slots include the emergency number {slot}."
            raise FieldError({"first_park_slot": message})
    for number, owner in owners.items():
        if is_emergency_number(number, form.region_code):
            message = f"{number} is an emergency number there. Give {owner} another number first."
            raise FieldError({"region_code": message})
