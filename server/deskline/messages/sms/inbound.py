import re

from sqlalchemy import exists, select

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.messages.delivery import append_message
from deskline.messages.errors import SmsNotRoutedError
from deskline.messages.members import add_members
from deskline.messages.models import StoredMessage
from deskline.messages.sms.threads import (
    find_routed_user_ids,
    load_sms_company,
    lock_sms_thread,
    remove_former_number_holders,
)
from deskline.phone_numbers import find_carrier_number
from deskline.sms.gateway import InboundSms

UNKNOWN_SENDER = "Unknown sender"


async def receive_sms(context: AppContext, session: DatabaseSession, sms: InboundSms) -> None:
    """Stores `sms` once, however many times the gateway reports it."""
    company = await load_sms_company(session)
    company_number = normalize_sms_address(sms.to_number, company.region_code)
    external_number = normalize_sms_address(sms.from_number, company.region_code)
    thread = await lock_sms_thread(context, session, company_number, external_number)
    is_duplicate = exists().where(StoredMessage.gateway_message_id == sms.gateway_message_id)
    if await session.scalar(select(is_duplicate)):
        return
    routed_user_ids = await find_routed_user_ids(session, company_number)
    await remove_former_number_holders(context, session, thread, routed_user_ids)
    if not await add_members(session, thread, routed_user_ids):
        raise SmsNotRoutedError(f"to_number {company_number!r} routes to no user")
    message = StoredMessage(
        gateway_message_id=sms.gateway_message_id,
        body=sms.text.replace("\x00", ""),
        sent_at=context.clock.get_time(),
    )
    await append_message(context, session, thread, message)


def normalize_sms_address(address: str, region_code: str) -> str:
    """Returns E.164 or, for a short code or an alphanumeric sender, its plain text."""
    if number := find_carrier_number(address, region_code):
        return number
    return re.sub(r"[^\w .&-]", "", address).strip() or UNKNOWN_SENDER
