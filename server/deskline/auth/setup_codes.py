import hashlib
import json
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import quote
from uuid import UUID

import segno
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deskline.auth.errors import (
    AccountDisabledError,
    ExpiredSetupTokenError,
    InvalidPasswordGrantError,
    InvalidSetupTokenError,
    UsedSetupTokenError,
)
from deskline.auth.models import SetupToken
from deskline.auth.schemas import SetupResponse
from deskline.auth.tokens import PASSWORD_GRANT_AUDIENCE
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.directory.models import User

SETUP_TOKEN_TTL = timedelta(hours=24)
PASSWORD_GRANT_TTL = timedelta(hours=1)


@dataclass(frozen=True)
class SetupCode:
    server_url: str
    token: str
    expires_at: datetime

    @property
    def text(self) -> str:
        """The JSON that the QR code holds."""
        return json.dumps({"server": self.server_url, "token": self.token}, separators=(",", ":"))

    @property
    def link(self) -> str:
        """The code is in the fragment, which browsers and mail scanners do not send."""
        return f"{self.server_url}/setup#code={quote(self.text, safe='')}"

    def create_qr_code(self) -> segno.QRCode:
        return segno.make_qr(self.text, error="M")


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


async def issue_setup_code(
    context: AppContext, session: AsyncSession, user_id: UUID, ttl: timedelta = SETUP_TOKEN_TTL
) -> SetupCode:
    """Creates a setup code for the user, which invalidates the previous one."""
    token = secrets.token_urlsafe(24)
    expires_at = context.clock.get_time() + ttl
    values = {
        "token_hash": _hash_token(token),
        "expires_at": expires_at,
        "used_at": None,
        "mail_error": None,
    }
    await session.execute(
        insert(SetupToken)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[SetupToken.user_id], set_=values)
    )
    return SetupCode(context.settings.public_url, token, expires_at)


async def redeem_setup_token(
    context: AppContext, session: AsyncSession, token: str
) -> SetupResponse:
    setup_token = await session.scalar(
        select(SetupToken).where(SetupToken.token_hash == _hash_token(token)).with_for_update()
    )
    if setup_token is None:
        raise InvalidSetupTokenError("setup token is unknown or was replaced", field="token")
    if setup_token.used_at is not None:
        raise UsedSetupTokenError(f"setup token was used at {setup_token.used_at}", field="token")
    if setup_token.expires_at <= context.clock.get_time():
        message = f"setup token expired at {setup_token.expires_at}"
        raise ExpiredSetupTokenError(message, field="token")
    user = await session.get_one(User, setup_token.user_id)
    if user.is_disabled:
        raise AccountDisabledError(f"user {user.id} is disabled")

    setup_token.used_at = context.clock.get_time()
    password_grant = None
    if user.password_hash is None:
        password_grant = context.token_signer.sign_token(
            PASSWORD_GRANT_AUDIENCE, {"sub": setup_token.token_hash}, PASSWORD_GRANT_TTL
        )
    return SetupResponse(
        username=user.username,
        company_name=(await get_company(session)).name,
        needs_password=password_grant is not None,
        password_grant=password_grant,
    )


async def lock_password_grant_user(
    context: AppContext, session: AsyncSession, password_grant: str
) -> User:
    """Returns the grant's user. A grant ends when its setup token is replaced."""
    claims = context.token_signer.verify_token(PASSWORD_GRANT_AUDIENCE, password_grant)
    if claims is None:
        raise InvalidPasswordGrantError("password grant is invalid or expired")
    user = await session.scalar(
        select(User)
        .join(SetupToken)
        .where(SetupToken.token_hash == claims["sub"])
        .with_for_update(key_share=True)
    )
    if user is None:
        raise InvalidPasswordGrantError("the setup token of the password grant was replaced")
    return user
