from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from deskline.auth.errors import InvalidAccessTokenError
from deskline.auth.models import DeviceSession
from deskline.auth.tokens import ACCESS_AUDIENCE
from deskline.context import AppContext
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.directory.models import Role, User
from deskline.errors import ForbiddenError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def load_device_session(session: AsyncSession, device_session_id: UUID) -> DeviceSession:
    """Returns the device session with its user loaded."""
    device_session = await session.scalar(
        select(DeviceSession)
        .join(DeviceSession.user)
        .options(contains_eager(DeviceSession.user))
        .where(DeviceSession.id == device_session_id, ~User.is_disabled)
    )
    if device_session is None:
        raise InvalidAccessTokenError(f"device session {device_session_id} is revoked")
    return device_session


class AccessClaims(NamedTuple):
    user_id: UUID
    device_session_id: UUID


def accept_access_token(context: AppContext, access_token: str) -> AccessClaims:
    """Verifies the token and counts the request. `load_device_session` detects a revocation."""
    claims = context.token_signer.verify_token(ACCESS_AUDIENCE, access_token)
    if claims is None:
        raise InvalidAccessTokenError("access token is invalid or expired")
    device_session_id = UUID(claims["sid"])
    context.request_limiter.count_request(device_session_id)
    return AccessClaims(UUID(claims["sub"]), device_session_id)


async def get_current_device_session(
    context: ContextDependency, session: SessionDependency, credentials: BearerCredentials
) -> DeviceSession:
    if credentials is None:
        raise InvalidAccessTokenError("Authorization header with a bearer token is missing")
    claims = accept_access_token(context, credentials.credentials)
    device_session = await load_device_session(session, claims.device_session_id)
    # Returns the connection to the pool until the route needs one.
    await session.commit()
    return device_session


CurrentDeviceSession = Annotated[DeviceSession, Depends(get_current_device_session)]


async def get_current_user(device_session: CurrentDeviceSession) -> User:
    return device_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_supervisor(user: CurrentUser) -> User:
    if user.role is not Role.SUPERVISOR:
        raise ForbiddenError(f"role '{user.role}' is not '{Role.SUPERVISOR}'")
    return user


CurrentSupervisor = Annotated[User, Depends(get_current_supervisor)]
