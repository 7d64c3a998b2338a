import re
from typing import Self

from pydantic import HttpUrl, SecretStr, model_validator

from deskline.settings import EnvironmentSettings

# The secret is part of URLs in which Kannel expands % codes and decodes nothing.
CALLBACK_SECRET_PATTERN = re.compile(r"[A-Za-z0-9_-]{32,}")


class KannelSettings(EnvironmentSettings):
    """Without `kannel_sendsms_url` the server has no SMS gateway."""

    kannel_sendsms_url: HttpUrl | None = None
    kannel_username: str = ""
    kannel_password: SecretStr = SecretStr("")
    kannel_callback_secret: SecretStr = SecretStr("")

    @model_validator(mode="after")
    def require_credentials(self) -> Self:
        if self.kannel_sendsms_url is None:
            return self
        if not (self.kannel_username and self.kannel_password):
            raise ValueError("KANNEL_SENDSMS_URL needs KANNEL_USERNAME and KANNEL_PASSWORD")
        if not CALLBACK_SECRET_PATTERN.fullmatch(self.kannel_callback_secret.get_secret_value()):
            raise ValueError("KANNEL_CALLBACK_SECRET must be 32 or more letters, digits, _ or -")
        return self
