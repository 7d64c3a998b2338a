from uuid import uuid4

from fastapi import APIRouter, status

from deskline.dependencies import ContextDependency, SessionDependency
from deskline.messages.sms.inbound import receive_sms
from deskline.schemas import ApiModel
from deskline.sms.gateway import InboundSms

router = APIRouter()


class InboundSmsRequest(ApiModel):
    from_number: str
    to_number: str
    text: str


@router.post("/inbound-sms", status_code=status.HTTP_204_NO_CONTENT)
async def simulate_inbound_sms(
    request: InboundSmsRequest, context: ContextDependency, session: SessionDependency
) -> None:
    sms = InboundSms(str(uuid4()), request.from_number, request.to_number, request.text)
    await receive_sms(context, session, sms)
