from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete

from deskline.auth.errors import InvalidRefreshTokenError
from deskline.auth.models import DeviceSession
from deskline.auth.schemas import TokenPair
from deskline.auth.tokens import ACCESS_AUDIENCE, REFRESH_AUDIENCE
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User

logger = structlog.get_logger()

# How long the previous refresh token stays valid, for a phone that lost the response.
REFRESH_GRACE_PERIOD = timedelta(minutes=10)


async def start_device_session(
    context: AppContext, session: DatabaseSession, user: User, device_name: str | None = None
) -> TokenPair:
    now = context.clock.get_time()
    device_session = DeviceSession(
        user_id=user.id, device_name=device_name or None, created_at=now, refreshed_at=now
    )
    session.add(device_session)
    user.set_up_at = user.set_up_at or now
    await session.flush()
    return _issue_tokens(context, device_session)


async def refresh_device_session(
    context: AppContext, session: DatabaseSession, refresh_token: str
) -> TokenPair:
    claims = context.token_signer.verify_token(REFRESH_AUDIENCE, refresh_token)
    if claims is None:
        raise InvalidRefreshTokenError("refresh token is invalid")
    device_session = await session.get(
        DeviceSession, UUID(claims["sid"]), with_for_update={"key_share": True}
    )
    if device_session is None:
        raise InvalidRefreshTokenError(f"device session {claims['sid']} is revoked")

    now = context.clock.get_time()
    # Negative after the database was restored from a backup that predates the token.
    generations_behind = device_session.refresh_generation - claims["gen"]
    is_retry = generations_behind == 1 and now <= device_session.refreshed_at + REFRESH_GRACE_PERIOD
    if generations_behind <= 0:
        device_session.refresh_generation = claims["gen"] + 1
        device_session.refreshed_at = now
    elif not is_retry:
        logger.warning("refresh_token_reused", device_session_id=str(device_session.id))
        await revoke_device_sessions(context, session, DeviceSession.id == device_session.id)
        await session.commit()
        raise InvalidRefreshTokenError("refresh token was reused; the device session is revoked")
    return _issue_tokens(context, device_session)


async def end_device_session(
    context: AppContext, session: DatabaseSession, refresh_token: str
) -> None:
    """Accepts a token of any generation, and ignores an invalid one, so it is safe to repeat."""
    if claims := context.token_signer.verify_token(REFRESH_AUDIENCE, refresh_token):
        await revoke_device_sessions(context, session, DeviceSession.id == UUID(claims["sid"]))


async def revoke_device_sessions(
    context: AppContext, session: DatabaseSession, *conditions: ColumnElement[bool]
) -> None:
    """Deletes the matching sessions with their push registrations, and closes their sockets."""
    revoked_sessions = await session.execute(
        delete(DeviceSession).where(*conditions).returning(DeviceSession.user_id, DeviceSession.id)
    )
    for user_id, device_session_id in revoked_sessions:
        session.run_after_commit(context.hub.close_device_session, user_id, device_session_id)
        session.run_after_commit(context.presence.publish_presence, user_id)


def _issue_tokens(context: AppContext, device_session: DeviceSession) -> TokenPair:
    ttl = timedelta(seconds=context.settings.access_token_ttl_sec)
    claims = {"sub": str(device_session.user_id), "sid": str(device_session.id)}
    return TokenPair(
        access_token=context.token_signer.sign_token(ACCESS_AUDIENCE, claims, ttl),
        access_token_expires_at=context.clock.get_time() + ttl,
        refresh_token=context.token_signer.sign_token(
            REFRESH_AUDIENCE, {**claims, "gen": device_session.refresh_generation}, ttl=None
        ),
        device_session_id=device_session.id,
    )
