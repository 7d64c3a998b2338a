from uuid import UUID

import structlog

from deskline.company.models import Company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.errors import CallerIdNotAssignedError
from deskline.directory.models import User
from deskline.messages.errors import (
    MessageNotFoundError,
    MessageTooLongError,
    SmsAttachmentError,
    SmsGatewayMissingError,
    SmsSenderMissingError,
)
from deskline.messages.members import add_members, load_membership
from deskline.messages.models import DeliveryStatus, StoredConversation, StoredMessage
from deskline.messages.schemas import OpenSmsThreadRequest
from deskline.messages.sms.reports import publish_message_state, record_delivery_status
from deskline.messages.sms.threads import (
    find_routed_user_ids,
    get_thread_numbers,
    load_sms_company,
    lock_sms_thread,
    remove_former_number_holders,
)
from deskline.messages.views import FAILURE_REASONS, SELECT_MESSAGES
from deskline.phone_numbers import check_number_allowed, parse_external_number
from deskline.sms.encoding import MAX_SEGMENT_COUNT, count_segments
from deskline.sms.gateway import OutboundSms, SmsGateway, SmsRejectedError, SmsUnconfirmedError

logger = structlog.get_logger()


async def find_or_create_sms_thread(
    context: AppContext, session: DatabaseSession, user: User, request: OpenSmsThreadRequest
) -> StoredConversation:
    company = await load_sms_company(session)
    company_number = request.caller_id or user.default_caller_id
    if company_number is None:
        raise SmsSenderMissingError(f"extension {user.extension} has no caller ID")
    _check_sender(user, company_number, await find_routed_user_ids(session, company_number))
    external_number = _parse_recipient(request.number, company)
    thread = await lock_sms_thread(context, session, company_number, external_number)
    await add_members(session, thread, [user.id])
    return thread


def check_sms_content(body: str, file_key: str | None) -> None:
    if file_key:
        raise SmsAttachmentError("an SMS cannot carry a file", field="fileKey")
    if (segment_count := count_segments(body)) > MAX_SEGMENT_COUNT:
        raise MessageTooLongError(
            f"body needs {segment_count} SMS segments; the limit is {MAX_SEGMENT_COUNT}",
            field="body",
        )


async def queue_sms(
    context: AppContext,
    session: DatabaseSession,
    thread: StoredConversation,
    user: User,
    message: StoredMessage,
) -> None:
    """Checks the company's current rules, and submits `message` once `session` commits."""
    company = await load_sms_company(session)
    gateway = context.gateways.sms_gateway
    if gateway is None:
        raise SmsGatewayMissingError("KANNEL_SENDSMS_URL is not set")
    company_number, external_number = get_thread_numbers(thread)
    routed_user_ids = await find_routed_user_ids(session, company_number)
    _check_sender(user, company_number, routed_user_ids)
    to_number = _parse_recipient(external_number, company)
    await remove_former_number_holders(context, session, thread, routed_user_ids)
    message.delivery_status = DeliveryStatus.PENDING
    message.delivery_attempt += 1
    sms = OutboundSms(message.id, message.delivery_attempt, company_number, to_number, message.body)
    session.run_after_commit(_submit_sms, context, gateway, sms)


async def retry_failed_sms(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    conversation_id: UUID,
    message_id: UUID,
) -> StoredMessage:
    """Leaves a message that has not failed as it is, so a repeated request sends no second SMS."""
    thread, message = await _lock_own_message(session, user, conversation_id, message_id)
    if message.delivery_status in FAILURE_REASONS:
        await queue_sms(context, session, thread, user, message)
        await publish_message_state(context, session, message)
    return message


async def delete_failed_sms(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    conversation_id: UUID,
    message_id: UUID,
) -> StoredMessage:
    """Leaves a message that has not failed as it is: a late report may have corrected its state."""
    _, message = await _lock_own_message(session, user, conversation_id, message_id)
    if message.delivery_status in FAILURE_REASONS:
        message.delivery_status = DeliveryStatus.DELETED
        message.body = ""
        await publish_message_state(context, session, message)
    return message


async def _lock_own_message(
    session: DatabaseSession, user: User, conversation_id: UUID, message_id: UUID
) -> tuple[StoredConversation, StoredMessage]:
    thread, _ = await load_membership(session, conversation_id, user.id, for_update=True)
    message = await session.scalar(
        SELECT_MESSAGES.where(
            StoredMessage.id == message_id,
            StoredMessage.conversation_id == conversation_id,
            StoredMessage.sender_id == user.id,
        ).with_for_update(of=StoredMessage)
    )
    if message is None:
        raise MessageNotFoundError(f"user {user.id} sent no message {message_id}")
    return thread, message


async def _submit_sms(context: AppContext, gateway: SmsGateway, sms: OutboundSms) -> None:
    try:
        # The lock is first in, first out, so messages reach the gateway in their order.
        async with context.sms_submission_lock:
            await gateway.send_sms(sms)
        status = DeliveryStatus.ACCEPTED
    except (SmsRejectedError, SmsUnconfirmedError) as error:
        logger.warning("sms_submission_failed", message_id=str(sms.message_id), error=str(error))
        is_rejected = isinstance(error, SmsRejectedError)
        status = DeliveryStatus.REJECTED if is_rejected else DeliveryStatus.UNCONFIRMED
    async with context.database.open_session() as session:
        await record_delivery_status(context, session, sms.message_id, sms.attempt, status)


def _check_sender(user: User, company_number: str, routed_user_ids: set[UUID]) -> None:
    if company_number not in user.caller_ids and user.id not in routed_user_ids:
        raise CallerIdNotAssignedError(
            f"caller_id {company_number!r} is not assigned to extension {user.extension}",
            field="callerId",
        )


def _parse_recipient(text: str, company: Company) -> str:
    number = parse_external_number(text, company.region_code, field="number")
    check_number_allowed(number, company, field="number")
    return number
