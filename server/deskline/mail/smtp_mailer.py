from io import BytesIO
from typing import Any

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from starlette.datastructures import UploadFile

from deskline.gateway_health import GatewayHealth
from deskline.mail.mailer import Mail, MailError
from deskline.mail.settings import SmtpSettings

TIMEOUT_SEC = 15
HEALTH_NAME = "Mail"


class SmtpMailer:
    def __init__(self, config: ConnectionConfig) -> None:
        self._config = config

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail(mail.recipient_name, mail.recipient_address)],
            subject=mail.subject,
            subtype=MessageType.plain,
            body=mail.text,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            alternative_body=mail.html,
            attachments=[_create_inline_image(*item) for item in mail.png_by_content_id.items()],
        )
        try:
            await FastMail(self._config).send_message(message)
        except (ConnectionErrors, SMTPException, UnicodeEncodeError) as error:
            raise MailError(_describe_error(error)) from error

    async def check_health(self) -> GatewayHealth:
        address = f"{self._config.MAIL_SERVER}:{self._config.MAIL_PORT}"
        try:
            async with Connection(self._config):
                detail = f"Sends as {self._config.MAIL_FROM} through {address}."
                return GatewayHealth(HEALTH_NAME, True, detail)
        except (ConnectionErrors, SMTPException) as error:
            detail = (
                f"Check the SMTP_ settings. The connection to {address} failed: "
                f"{_describe_error(error)}"
            )
            return GatewayHealth(HEALTH_NAME, False, detail)


def create_mailer(settings: SmtpSettings) -> SmtpMailer | None:
    if settings.smtp_host is None or settings.smtp_from is None:
        return None
    return SmtpMailer(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_from,
            MAIL_FROM_NAME="Deskline",
            CERT_BUNDLE=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
            TIMEOUT=TIMEOUT_SEC,
        )
    )


def _create_inline_image(content_id: str, png: bytes) -> dict[str, Any]:
    return {
        "file": UploadFile(BytesIO(png), filename=content_id),
        "mime_type": "image",
        "mime_subtype": "png",
        "headers": {
            "Content-ID": f"<{content_id}>",
            "Content-Disposition": f'inline; filename="{content_id}"',
        },
    }


def _describe_error(error: Exception) -> str:
    # fastapi-mail wraps a connection failure in generic advice.
    return str(error.__context__ if isinstance(error, ConnectionErrors) else error)
