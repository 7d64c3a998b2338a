from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from deskline.gateway_health import GatewayHealth


@dataclass(frozen=True)
class OutboundSms:
    """One attempt to send a message. Its delivery reports quote `message_id` and `attempt`."""

    message_id: UUID
    attempt: int
    from_number: str
    to_number: str
    text: str


@dataclass(frozen=True)
class InboundSms:
    """A received SMS. `gateway_message_id` stays the same if the gateway repeats its callback."""

    gateway_message_id: str
    from_number: str
    to_number: str
    text: str


class SmsRejectedError(Exception):
    """The gateway did not accept the SMS."""


class SmsUnconfirmedError(Exception):
    """The gateway did not answer, so it may or may not have sent the SMS."""


class SmsGateway(Protocol):
    async def send_sms(self, sms: OutboundSms) -> None:
        """Submits `sms` once, or raises `SmsRejectedError` or `SmsUnconfirmedError`."""

    async def check_health(self) -> GatewayHealth: ...

    async def close(self) -> None: ...
