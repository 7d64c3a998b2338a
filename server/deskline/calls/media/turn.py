"""Short-lived credentials in the format of coturn's `use-auth-secret`."""

import hmac
from base64 import b64encode
from datetime import datetime, timedelta
from uuid import UUID

from deskline.calls.schemas import IceConfiguration, IceServer
from deskline.settings import Settings

# An app that a push wakes answers with the credentials that it cached when it was last open.
CREDENTIAL_TTL = timedelta(days=7)


def create_ice_configuration(settings: Settings, user_id: UUID, now: datetime) -> IceConfiguration:
    expires_at = now + CREDENTIAL_TTL
    if not settings.turn_urls or not settings.turn_secret:
        return IceConfiguration(ice_servers=[], expires_at=expires_at)
    username = f"{int(expires_at.timestamp())}:{user_id}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    server = IceServer(
        urls=settings.turn_urls, username=username, credential=b64encode(digest).decode()
    )
    return IceConfiguration(ice_servers=[server], expires_at=expires_at)
