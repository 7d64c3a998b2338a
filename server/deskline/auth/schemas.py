from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from deskline.schemas import ApiModel

Token = Annotated[str, Field(max_length=1024)]
Password = Annotated[str, Field(max_length=256)]
DeviceName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100)]


class SetupRequest(ApiModel):
    token: Token


class SetupResponse(ApiModel):
    username: str
    company_name: str
    needs_password: bool
    password_grant: str | None
    """Authorizes `POST /auth/choose-password`. Null unless `needsPassword` is true."""


class LoginRequest(ApiModel):
    username: str = Field(max_length=256)
    password: Password
    device_name: DeviceName | None = None
    """Shown to the administrator in the list of the user's devices."""


class ChoosePasswordRequest(ApiModel):
    password_grant: Token
    password: Password
    """At least 10 characters."""
    device_name: DeviceName | None = None


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: Password
    """At least 10 characters."""


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    access_token_expires_at: datetime
    refresh_token: str
    device_session_id: UUID
