from dataclasses import dataclass
from pathlib import Path

import httpx
import jwt
from google.oauth2.service_account import Credentials

from deskline.clock import Clock
from deskline.gateway_health import GatewayHealth
from deskline.push.apns import APNS_URLS, SIGNING_ALGORITHM, ApnsCredentials, ApnsSender
from deskline.push.fcm import FCM_SCOPE, FCM_URL, FcmSender
from deskline.push.http_client import create_http2_client
from deskline.push.schemas import PushMessage, PushTarget, PushTokenKind
from deskline.push.sender import DeadTokenError, PushError
from deskline.push.settings import PushSettings
from deskline.settings import SettingsError


@dataclass
class PushProvider:
    """APNs or FCM, with the result of the last push. `sender` is None without credentials."""

    name: str
    sender: ApnsSender | FcmSender | None
    setup_hint: str
    last_error: PushError | None = None

    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        if self.sender is None:
            raise PushError(f"{self.name} has no credentials")
        try:
            await self.sender.send_push(target, message)
        except PushError as error:
            self.last_error = error
            raise
        self.last_error = None

    def get_health(self) -> GatewayHealth:
        if self.sender is None:
            return GatewayHealth(self.name, False, self.setup_hint)
        if self.last_error is not None and not isinstance(self.last_error, DeadTokenError):
            return GatewayHealth(self.name, False, f"The last push failed: {self.last_error}.")
        return GatewayHealth(self.name, True, "The key is loaded.")


class PlatformPushSender:
    """Sends each push through APNs or FCM, according to the kind of its token."""

    def __init__(
        self, client: httpx.AsyncClient, apns: ApnsSender | None, fcm: FcmSender | None
    ) -> None:
        self._client = client
        self._apns = PushProvider(
            "APNs",
            apns,
            "iPhones ring only while the app is open. "
            "Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.",
        )
        self._fcm = PushProvider(
            "FCM",
            fcm,
            "Android phones ring only while the app is open. Set FCM_SERVICE_ACCOUNT_FILE.",
        )

    async def send_push(self, target: PushTarget, message: PushMessage) -> None:
        provider = self._fcm if target.kind == PushTokenKind.FCM else self._apns
        await provider.send_push(target, message)

    async def check_health(self) -> list[GatewayHealth]:
        return [self._apns.get_health(), self._fcm.get_health()]

    async def close(self) -> None:
        await self._client.aclose()


def create_push_sender(settings: PushSettings, clock: Clock) -> PlatformPushSender:
    """Loads the key files, so that an invalid one stops the server at start."""
    client = create_http2_client()
    apns = fcm = None
    if settings.apns_key_file:
        credentials = ApnsCredentials(
            load_apns_key(settings.apns_key_file),
            settings.apns_key_id,
            settings.apns_team_id,
            settings.apns_bundle_id,
        )
        apns = ApnsSender(credentials, client, clock, APNS_URLS)
    if settings.fcm_service_account_file:
        fcm = FcmSender(load_fcm_credentials(settings.fcm_service_account_file), client, FCM_URL)
    return PlatformPushSender(client, apns, fcm)


def load_apns_key(path: Path) -> jwt.Key:
    try:
        return jwt.Key.load(path.read_bytes(), SIGNING_ALGORITHM)
    except (ValueError, TypeError, jwt.InvalidKeyError) as error:
        raise SettingsError(f"APNS_KEY_FILE '{path}' is not a .p8 file with a P-256 key") from error


def load_fcm_credentials(path: Path) -> Credentials:
    try:
        credentials: Credentials = Credentials.from_service_account_file(path, scopes=[FCM_SCOPE])
    except ValueError as error:
        raise SettingsError(
            f"FCM_SERVICE_ACCOUNT_FILE '{path}' is not a service account key: {error}"
        ) from error
    return credentials
