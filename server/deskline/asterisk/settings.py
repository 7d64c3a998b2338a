import ssl
from typing import Annotated

from pydantic import AnyHttpUrl, Field, FilePath, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from deskline.settings import EnvironmentSettings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


class AsteriskSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="ASTERISK_")

    url: AnyHttpUrl = AnyHttpUrl("http://127.0.0.1:8088")
    ari_password: SecretStr
    sip_password: SecretStr
    outbound_context: Annotated[str, Field(pattern=r"^[\w-]+$")] = "deskline-outbound"
    ca_file: FilePath | None = None

    @field_validator("url")
    @classmethod
    def require_loopback_or_tls(cls, url: AnyHttpUrl) -> AnyHttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"url must use https, since host {url.host!r} is not loopback")
        return url

    def get_http_url(self, path: str) -> str:
        return f"{str(self.url).rstrip('/')}/{path}"

    def get_websocket_url(self, path: str) -> str:
        return self.get_http_url(path).replace("http", "ws", 1)

    def create_ssl_context(self) -> ssl.SSLContext | None:
        """Returns None for a plain connection on loopback."""
        if self.url.scheme == "http":
            return None
        return ssl.create_default_context(cafile=self.ca_file)
