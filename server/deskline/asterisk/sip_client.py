import asyncio
import secrets
from dataclasses import dataclass, field

from websockets import Subprotocol
from websockets.asyncio.client import ClientConnection, connect

from deskline.asterisk.settings import AsteriskSettings
from deskline.asterisk.sip_message import SipMessage, create_digest_authorization
from deskline.phone_server.errors import InvalidSdpOfferError, PhoneServerUnavailableError

SIP_USERNAME = "deskline"
SIP_DOMAIN = "deskline.invalid"
INVALID_OFFER_STATUS_CODES = {400, 415, 488}


def open_sip_socket(settings: AsteriskSettings) -> connect:
    return connect(
        settings.get_websocket_url("ws"),
        subprotocols=[Subprotocol("sip")],
        ssl=settings.create_ssl_context(),
        proxy=None,
    )


def _create_token() -> str:
    return secrets.token_hex(12)


@dataclass
class _Dialog:
    endpoint_name: str
    request_uri: str
    call_id: str = field(default_factory=_create_token)
    from_tag: str = field(default_factory=_create_token)
    sequence_number: int = 1

    def create_request(
        self,
        method: str,
        *,
        to_header: str | None = None,
        via_header: str | None = None,
        extra_headers: tuple[tuple[str, str], ...] = (),
        body: str = "",
    ) -> SipMessage:
        headers = [
            ("Via", via_header or f"SIP/2.0/WS {SIP_DOMAIN};branch=z9hG4bK{_create_token()}"),
            ("Max-Forwards", "70"),
            ("From", f"<sip:{self.endpoint_name}@{SIP_DOMAIN}>;tag={self.from_tag}"),
            ("To", to_header or f"<{self.request_uri}>"),
            ("Call-ID", self.call_id),
            ("CSeq", f"{self.sequence_number} {method}"),
            ("Contact", f"<sip:{self.endpoint_name}@{SIP_DOMAIN};transport=ws>"),
            *extra_headers,
        ]
        return SipMessage(f"{method} {self.request_uri} SIP/2.0", headers, body)


class SipClient:
    """Trades SDP offers for answers on one WebSocket. ARI, not SIP, holds each call's state."""

    def __init__(self, socket: ClientConnection, password: str) -> None:
        self._socket = socket
        self._password = password
        self._responses_by_call_id: dict[str, asyncio.Queue[SipMessage]] = {}

    async def read_messages(self) -> None:
        """Runs until the socket closes."""
        # Asterisk closes a socket that has carried no request after 32 s.
        await self._send(_Dialog(SIP_USERNAME, f"sip:{SIP_DOMAIN}").create_request("OPTIONS"))
        while True:
            text = await self._socket.recv(decode=True)
            if text.strip():
                await self._handle_message(SipMessage.parse(text))

    async def invite(self, endpoint_name: str, extension: str, sdp_offer: str) -> str:
        """Calls `extension` in the dialplan context of `endpoint_name`. Returns the SDP answer."""
        dialog = _Dialog(endpoint_name, f"sip:{extension}@{SIP_DOMAIN}")
        response = await self._send_invite(dialog, sdp_offer)
        if response.status_code == 401:
            authorization = create_digest_authorization(
                response.get_header("WWW-Authenticate"),
                username=SIP_USERNAME,
                password=self._password,
                method="INVITE",
                uri=dialog.request_uri,
            )
            dialog.sequence_number += 1
            response = await self._send_invite(dialog, sdp_offer, ("Authorization", authorization))
        if response.status_code in INVALID_OFFER_STATUS_CODES:
            raise InvalidSdpOfferError(f"Asterisk refused sdp_offer: {response.start_line}")
        if response.status_code != 200:
            raise PhoneServerUnavailableError(f"Asterisk refused the leg: {response.start_line}")
        return response.body

    async def _send_invite(
        self, dialog: _Dialog, sdp_offer: str, *headers: tuple[str, str]
    ) -> SipMessage:
        """Sends one INVITE, and acknowledges and returns its final response."""
        request = dialog.create_request(
            "INVITE", extra_headers=(*headers, ("Content-Type", "application/sdp")), body=sdp_offer
        )
        responses = self._responses_by_call_id[dialog.call_id] = asyncio.Queue()
        try:
            await self._send(request)
            response = await responses.get()
        finally:
            del self._responses_by_call_id[dialog.call_id]
        # The ACK of a failure belongs to the INVITE's transaction; that of a 200 starts a new one.
        via_header = None if response.status_code == 200 else request.get_header("Via")
        to_header = response.get_header("To")
        await self._send(dialog.create_request("ACK", to_header=to_header, via_header=via_header))
        return response

    async def _handle_message(self, message: SipMessage) -> None:
        if message.status_code is not None:
            responses = self._responses_by_call_id.get(message.get_header("Call-ID"))
            if responses is not None and message.status_code >= 200:
                responses.put_nowait(message)
        elif message.method in ("INVITE", "UPDATE"):
            # A leg never renegotiates: the app replaces it instead.
            await self._send(message.create_response("488 Not Acceptable Here"))
        elif message.method != "ACK":
            await self._send(message.create_response("200 OK"))

    async def _send(self, message: SipMessage) -> None:
        await self._socket.send(message.serialize())
