from dataclasses import dataclass
from typing import Protocol

from deskline.gateway_health import GatewayHealth


@dataclass(frozen=True)
class Mail:
    recipient_name: str
    recipient_address: str
    subject: str
    text: str
    html: str
    # The images that `html` refers to with cid: URLs.
    png_by_content_id: dict[str, bytes]


class MailError(Exception):
    """The mail server was unreachable or refused the mail."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises MailError."""

    async def check_health(self) -> GatewayHealth: ...
