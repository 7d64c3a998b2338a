"""The callbacks that Kannel makes for inbound SMS and delivery reports."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.security import APIKeyHeader

from deskline.dependencies import ContextDependency, SessionDependency
from deskline.messages.errors import InvalidGatewayCredentialsError
from deskline.messages.models import DeliveryStatus
from deskline.messages.sms.inbound import receive_sms
from deskline.messages.sms.reports import record_delivery_status
from deskline.sms import kannel
from deskline.sms.gateway import InboundSms

DELIVERY_STATUSES = {
    kannel.REPORT_DELIVERED: DeliveryStatus.DELIVERED,
    kannel.REPORT_UNDELIVERED: DeliveryStatus.UNDELIVERED,
    kannel.REPORT_ACCEPTED: DeliveryStatus.ACCEPTED,
    kannel.REPORT_REJECTED: DeliveryStatus.REJECTED,
}

AUTHORIZATION_HEADER = APIKeyHeader(
    name="Authorization",
    scheme_name="KannelCallback",
    description="Basic credentials: the user `kannel` and KANNEL_CALLBACK_SECRET.",
    auto_error=False,
)


async def authenticate_kannel(
    context: ContextDependency, authorization: Annotated[str | None, Depends(AUTHORIZATION_HEADER)]
) -> None:
    gateway = context.gateways.sms_gateway
    if not (isinstance(gateway, kannel.KannelGateway) and gateway.is_authorized(authorization)):
        raise InvalidGatewayCredentialsError("Authorization does not match KANNEL_CALLBACK_SECRET")


# The responses are empty, because Kannel can send a response's body back as an SMS.
router = APIRouter(
    tags=["sms"], dependencies=[Depends(authenticate_kannel)], default_response_class=Response
)


@router.post("/sms/kannel/inbound")
async def receive_kannel_sms(
    request: Request,
    context: ContextDependency,
    session: SessionDependency,
    gateway_message_id: Annotated[UUID, Query(alias="id")],
    from_number: Annotated[str, Query(alias="from", max_length=64)],
    to_number: Annotated[str, Query(alias="to", max_length=64)],
    coding: int,
) -> None:
    """The request body is the text. A binary SMS, which is meant for a device, is ignored."""
    if coding != kannel.CODING_BINARY:
        text = kannel.decode_inbound_text(await request.body(), coding)
        sms = InboundSms(str(gateway_message_id), from_number, to_number, text)
        await receive_sms(context, session, sms)


@router.get(kannel.DELIVERY_REPORT_PATH)
async def receive_kannel_report(
    context: ContextDependency,
    session: SessionDependency,
    message_id: Annotated[UUID, Query(alias="messageId")],
    attempt: Annotated[int, Query(ge=1)],
    status: int,
) -> None:
    if delivery_status := DELIVERY_STATUSES.get(status):
        await record_delivery_status(context, session, message_id, attempt, delivery_status)
