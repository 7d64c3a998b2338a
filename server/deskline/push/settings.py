from typing import Self

from pydantic import FilePath, model_validator

from deskline.settings import EnvironmentSettings


class PushSettings(EnvironmentSettings):
    """The keys of whoever signs the app. A platform without keys receives no pushes."""

    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = ""
    fcm_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_apns_settings(self) -> Self:
        values = (self.apns_key_file, self.apns_key_id, self.apns_team_id, self.apns_bundle_id)
        if any(values) and not all(values):
            raise ValueError(
                "APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID must be set together"
            )
        return self
