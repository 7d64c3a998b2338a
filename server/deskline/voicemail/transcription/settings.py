from pydantic import AnyHttpUrl, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from deskline.settings import EnvironmentSettings


class SpeechServerSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SPEECH_SERVER_")

    url: AnyHttpUrl | None = None
    model: str = "default"
    api_key: SecretStr | None = None
    timeout_sec: float = Field(default=300, gt=0)
