from typing import Annotated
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


async def authenticate_access_token(
    context: AppContext, session: AsyncSession, access_token: str
) -> DeviceSession:
    claims = context.token_signer.verify_token(ACCESS_AUDIENCE, access_token)
    if claims is None:
        raise InvalidAccessTokenError("access token is invalid or expired")
    device_session_id = UUID(claims["sid"])
    context.request_limiter.count_request(device_session_id)
    return await load_device_session(session, device_session_id)


async def get_current_device_session(
    context: ContextDependency, session: SessionDependency, credentials: BearerCredentials
) -> DeviceSession:
    if credentials is None:
        raise InvalidAccessTokenError("Authorization header with a bearer token is missing")
    device_session = await authenticate_access_token(context, session, credentials.credentials)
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
