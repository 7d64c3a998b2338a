from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator

from deskline.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/deskline"
    # The app's dev entries map this address to the local server.
    public_url: str = "https://phone.example.com"
    secret_key: SecretStr = SecretStr("a-development-key-that-protects-nothing")
    data_directory: Path = Path(__file__).parents[1] / "data"

    preview_url: str = "http://localhost:8081"
    # When set, Asterisk replaces the fake phone server.
    asterisk_url: str | None = None
    log_level: str = "WARNING"
    seed_demo_company: bool = True
    simulated_answer_delay_sec: float = 3

    @model_validator(mode="after")
    def set_internal_url(self) -> Self:
        self.internal_url = self.internal_url or f"http://127.0.0.1:{self.port}"
        return self

    @property
    def local_url(self) -> str:
        return f"http://localhost:{self.port}"
