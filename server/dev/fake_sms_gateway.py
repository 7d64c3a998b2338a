from collections import deque

from deskline.gateway_health import GatewayHealth
from deskline.sms.gateway import OutboundSms, SmsRejectedError

MAX_RECORDED_MESSAGES = 1000
# Lets a developer see a failed SMS.
REJECTED_NUMBER = "+12025550199"


class FakeSmsGateway:
    """Records each SMS, and rejects those to `REJECTED_NUMBER`."""

    def __init__(self) -> None:
        self.sent_messages: deque[OutboundSms] = deque(maxlen=MAX_RECORDED_MESSAGES)

    async def send_sms(self, sms: OutboundSms) -> None:
        if sms.to_number == REJECTED_NUMBER:
            raise SmsRejectedError(f"the fake gateway rejects to_number {REJECTED_NUMBER}")
        self.sent_messages.append(sms)

    async def check_health(self) -> GatewayHealth:
        return GatewayHealth("SMS gateway", True, "SMS goes to the development fake.")

    async def close(self) -> None:
        pass
