import asyncio
from functools import partial
from typing import Any

import httpx
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, Field, ValidationError

from deskline.push.http_client import REQUEST_TIMEOUT_SEC, post_push
from deskline.push.schemas import IncomingCallPush, PushMessage, PushTarget
from deskline.push.sender import DeadTokenError, PushError, TransientPushError

FCM_URL = "https://fcm.googleapis.com"
FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
CALL_TTL = "30s"
ALERT_TTL = "86400s"


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")


class FcmError(BaseModel):
    status: str
    details: list[FcmErrorDetail] = []


class FcmErrorBody(BaseModel):
    error: FcmError


class FcmSender:
    def __init__(self, credentials: Credentials, client: httpx.AsyncClient, base_url: str) -> None:
        self._credentials = credentials
        self._client = client
        self._send_url = f"{base_url}/v1/projects/{credentials.project_id}/messages:send"
        self._refresh_lock = asyncio.Lock()

    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        headers = {"authorization": f"Bearer {await self._get_access_token()}"}
        payload = {"message": build_fcm_message(target, message)}
        response = await post_push(self._client, self._send_url, headers, payload)
        if response.is_success:
            return
        error_code = parse_error_code(response)
        description = f"status {response.status_code}, error code {error_code}"
        if error_code == "UNREGISTERED":
            raise DeadTokenError(description)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._credentials.token = None
            raise TransientPushError(description)
        raise PushError(description)

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if self._credentials.token_state != TokenState.FRESH:
                await asyncio.to_thread(self._refresh_access_token)
            return str(self._credentials.token)

    def _refresh_access_token(self) -> None:
        try:
            self._credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SEC))
        except GoogleAuthError as error:
            description = f"access token request failed: {error.args[0]}"
            if error.retryable or isinstance(error, TransportError):
                raise TransientPushError(description) from error
            raise PushError(description) from error


def build_fcm_message(target: PushTarget, message: PushMessage) -> dict[str, Any]:
    """Builds a data-only message in the format of expo-notifications.

    That library parses `body` as the notification's data, and displays the message only if it
    has a `title` or a `message`. Nesting the payload also keeps `from`, a key that FCM reserves,
    out of `data`.
    """
    if isinstance(message, IncomingCallPush):
        ttl = CALL_TTL
        data = {"body": message.model_dump_json(by_alias=True)}
    else:
        ttl = ALERT_TTL
        data = {
            "title": message.title,
            "message": message.body,
            "body": message.payload.model_dump_json(by_alias=True),
            "channelId": message.payload.screen,
        }
        if message.payload.target_id:
            # A notification replaces an earlier one with the same tag.
            data["tag"] = str(message.payload.target_id)
    return {"token": target.token, "data": data, "android": {"priority": "high", "ttl": ttl}}


def parse_error_code(response: httpx.Response) -> str:
    try:
        error = FcmErrorBody.model_validate_json(response.content).error
    except ValidationError:
        return "unknown"
    return next((detail.error_code for detail in error.details if detail.error_code), error.status)
