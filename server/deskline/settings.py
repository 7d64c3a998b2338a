from pathlib import Path
from typing import Annotated, Self, TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class SettingsError(ValueError):
    """Its message names each wrong variable, and is all that the `deskline` command prints."""


class EnvironmentSettings(BaseSettings):
    """Base of every settings class. An empty variable counts as unset."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    public_url: str
    # Where Asterisk fetches greetings from this server. The default is public_url.
    internal_url: str | None = Field(default=None, pattern=r"^https?://\S+$")
    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    host: str = "127.0.0.1"
    port: int = 8000
    access_token_ttl_sec: int = Field(default=15 * 60, ge=1)
    request_limit_per_sec: int = Field(default=100, ge=1)
    ring_timeout_sec: float = Field(default=30, gt=0)
    park_timeout_sec: float = Field(default=120, gt=0)
    media_timeout_sec: float = Field(default=10, gt=0)
    turn_urls: list[Annotated[str, Field(pattern=r"^turns?:\S+$")]] = []
    turn_secret: SecretStr | None = None

    @model_validator(mode="after")
    def check_turn_secret(self) -> Self:
        if self.turn_urls and not self.turn_secret:
            raise ValueError("TURN_URLS needs TURN_SECRET")
        return self

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        url = HttpUrl(value)
        if url.scheme != "https" or url.path != "/" or url.query or url.fragment or url.username:
            raise ValueError("must be an https URL with no path, such as https://phone.example.com")
        return str(url).removesuffix("/")


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Reads the environment. Raises SettingsError with a line for each wrong variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = []
        for item in error.errors():
            names = [f"{prefix}{name}".upper() for name in item["loc"]]
            message = "not set" if item["type"] == "missing" else item["msg"]
            lines.append(": ".join([*names, message.removeprefix("Value error, ")]))
        raise SettingsError("\n".join(lines)) from None
