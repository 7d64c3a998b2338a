import secrets
from base64 import b64encode

import httpx

from deskline.gateway_health import GatewayHealth
from deskline.sms.encoding import is_gsm_text
from deskline.sms.gateway import OutboundSms, SmsRejectedError, SmsUnconfirmedError
from deskline.sms.settings import KannelSettings

REQUEST_TIMEOUT_SEC = 10
CALLBACK_USERNAME = "kannel"
DELIVERY_REPORT_PATH = "/sms/kannel/delivery-report"
HEALTH_NAME = "SMS gateway"

CODING_GSM = 0
CODING_BINARY = 1
CODING_UCS2 = 2

REPORT_DELIVERED = 1
REPORT_UNDELIVERED = 2
REPORT_ACCEPTED = 8
REPORT_REJECTED = 16
REPORT_MASK = REPORT_DELIVERED | REPORT_UNDELIVERED | REPORT_ACCEPTED | REPORT_REJECTED


class KannelGateway:
    """Sends through Kannel's sendsms interface. Kannel posts its reports to `server_url`."""

    def __init__(
        self, settings: KannelSettings, server_url: str, timeout_sec: float = REQUEST_TIMEOUT_SEC
    ) -> None:
        self._sendsms_url = str(settings.kannel_sendsms_url)
        self._credentials = {
            "username": settings.kannel_username,
            "password": settings.kannel_password.get_secret_value(),
        }
        self._callback_secret = settings.kannel_callback_secret.get_secret_value()
        # Kannel moves the credentials of a URL into a Basic Authorization header.
        self._report_url = httpx.URL(server_url.rstrip("/") + DELIVERY_REPORT_PATH).copy_with(
            username=CALLBACK_USERNAME, password=self._callback_secret
        )
        # Without keep-alive, a stale connection cannot leave a send with an unknown result.
        self._client = httpx.AsyncClient(
            timeout=timeout_sec, limits=httpx.Limits(max_keepalive_connections=0)
        )

    async def send_sms(self, sms: OutboundSms) -> None:
        report_query = f"messageId={sms.message_id}&attempt={sms.attempt}&status=%d"
        parameters = self._credentials | {
            "from": sms.from_number,
            "to": sms.to_number,
            "text": sms.text,
            "charset": "UTF-8",
            "coding": str(CODING_GSM if is_gsm_text(sms.text) else CODING_UCS2),
            "dlr-mask": str(REPORT_MASK),
            "dlr-url": f"{self._report_url}?{report_query}",
        }
        try:
            response = await self._client.get(self._sendsms_url, params=parameters)
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise SmsRejectedError(f"connection failed with {type(error).__name__}") from error
        except httpx.TransportError as error:
            raise SmsUnconfirmedError(f"request failed with {type(error).__name__}") from error
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsRejectedError(f"sendsms answered with status {response.status_code}")

    async def check_health(self) -> GatewayHealth:
        """Submits no recipient: Kannel checks the credentials, and then answers 400."""
        try:
            response = await self._client.get(self._sendsms_url, params=self._credentials)
        except httpx.TransportError:
            return GatewayHealth(
                HEALTH_NAME,
                False,
                f"Kannel does not answer at {self._sendsms_url}. Start bearerbox and smsbox.",
            )
        if response.status_code == httpx.codes.BAD_REQUEST:
            return GatewayHealth(HEALTH_NAME, True, "Kannel accepts the username and password.")
        return GatewayHealth(
            HEALTH_NAME,
            False,
            f"Kannel answered with status {response.status_code}. "
            "Check the URL, and the username and password of its sendsms-user group.",
        )

    def is_authorized(self, authorization: str | None) -> bool:
        """Checks the Authorization header of a callback."""
        credentials = b64encode(f"{CALLBACK_USERNAME}:{self._callback_secret}".encode())
        return secrets.compare_digest((authorization or "").encode(), b"Basic " + credentials)

    async def close(self) -> None:
        await self._client.aclose()


def decode_inbound_text(body: bytes, coding: int) -> str:
    return body.decode("utf-16-be" if coding == CODING_UCS2 else "utf-8", errors="replace")


def create_sms_gateway(settings: KannelSettings, server_url: str) -> KannelGateway | None:
    return KannelGateway(settings, server_url) if settings.kannel_sendsms_url else None
