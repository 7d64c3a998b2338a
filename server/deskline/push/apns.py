from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from deskline.clock import Clock
from deskline.push.http_client import post_push
from deskline.push.schemas import ApnsEnvironment, IncomingCallPush, PushMessage, PushTarget
from deskline.push.sender import DeadTokenError, PushError

APNS_URLS = {
    ApnsEnvironment.PRODUCTION: "https://api.push.apple.com",
    ApnsEnvironment.SANDBOX: "https://api.sandbox.push.apple.com",
}
SIGNING_ALGORITHM = "ES256"
# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
ALERT_TTL = timedelta(days=1)
# Alerts for these screens also wake the app, which then refreshes its widgets.
WIDGET_SCREENS = {"calls", "voicemail"}


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: jwt.Key
    key_id: str
    team_id: str
    bundle_id: str


class ApnsErrorBody(BaseModel):
    reason: str


class ApnsSender:
    def __init__(
        self,
        credentials: ApnsCredentials,
        client: httpx.AsyncClient,
        clock: Clock,
        urls: Mapping[ApnsEnvironment, str],
    ) -> None:
        self._credentials = credentials
        self._client = client
        self._clock = clock
        self._urls = urls
        self._renew_provider_token(clock.get_time())

    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        url = f"{self._urls[target.environment]}/3/device/{target.token}"
        response = await post_push(
            self._client, url, self._build_headers(message), build_apns_payload(message)
        )
        if response.is_success:
            return
        reason = parse_error_reason(response)
        description = f"status {response.status_code}, reason {reason}"
        if response.status_code == httpx.codes.GONE or reason == "BadDeviceToken":
            raise DeadTokenError(f"{description}, environment {target.environment}")
        raise PushError(description)

    def _build_headers(self, message: PushMessage) -> dict[str, str]:
        now = self._clock.get_time()
        if now >= self._renewal_time:
            self._renew_provider_token(now)
        headers = {"authorization": f"bearer {self._provider_token}", "apns-priority": "10"}
        if isinstance(message, IncomingCallPush):
            # Expiration 0 stops APNs from storing the push and ringing after the call is over.
            return headers | {
                "apns-push-type": "voip",
                "apns-topic": f"{self._credentials.bundle_id}.voip",
                "apns-expiration": "0",
            }
        return headers | {
            "apns-push-type": "alert",
            "apns-topic": self._credentials.bundle_id,
            "apns-expiration": str(int((now + ALERT_TTL).timestamp())),
        }

    def _renew_provider_token(self, now: datetime) -> None:
        self._provider_token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": now},
            self._credentials.private_key,
            algorithm=SIGNING_ALGORITHM,
            headers={"kid": self._credentials.key_id},
        )
        self._renewal_time = now + PROVIDER_TOKEN_LIFETIME


def build_apns_payload(message: PushMessage) -> dict[str, Any]:
    if isinstance(message, IncomingCallPush):
        return {"aps": {}, **message.model_dump(mode="json", by_alias=True)}
    aps: dict[str, Any] = {
        "alert": {"title": message.title, "body": message.body},
        "sound": "default",
        "thread-id": str(message.payload.target_id or message.payload.screen),
    }
    if message.payload.screen in WIDGET_SCREENS:
        aps["content-available"] = 1
    # expo-notifications exposes only the key "body" as the notification's data.
    return {"aps": aps, "body": message.payload.model_dump(mode="json", by_alias=True)}


def parse_error_reason(response: httpx.Response) -> str:
    try:
        return ApnsErrorBody.model_validate_json(response.content).reason
    except ValidationError:
        return "unknown"
