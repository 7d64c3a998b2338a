from typing import Literal, Self

from pydantic import EmailStr, FilePath, SecretStr, model_validator

from deskline.settings import EnvironmentSettings

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class SmtpSettings(EnvironmentSettings):
    """Without `smtp_host` the server sends no mail."""

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None
    smtp_ca_file: FilePath | None = None

    @model_validator(mode="after")
    def check_server_settings(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_HOST needs SMTP_FROM")
        if self.smtp_security == "none" and self.smtp_host not in (None, *LOOPBACK_HOSTS):
            raise ValueError("SMTP_SECURITY=none needs a loopback SMTP_HOST: mails carry codes")
        return self
