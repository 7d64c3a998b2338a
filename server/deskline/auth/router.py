from fastapi import APIRouter

from deskline.auth import service
from deskline.auth.dependencies import CurrentDeviceSession
from deskline.auth.device_sessions import end_device_session, refresh_device_session
from deskline.auth.schemas import (
    ChangePasswordRequest,
    ChoosePasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    SetupRequest,
    SetupResponse,
    TokenPair,
)
from deskline.auth.setup_codes import redeem_setup_token
from deskline.dependencies import ClientAddress, ContextDependency, SessionDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/setup")
async def redeem_setup_code(
    body: SetupRequest, context: ContextDependency, session: SessionDependency
) -> SetupResponse:
    """Consumes a setup token."""
    return await redeem_setup_token(context, session, body.token)


@router.post("/choose-password")
async def choose_password(
    body: ChoosePasswordRequest, context: ContextDependency, session: SessionDependency
) -> TokenPair:
    """Sets the password of a user who has none, and signs the device in."""
    return await service.set_first_password(context, session, body)


@router.post("/login")
async def log_in(
    body: LoginRequest,
    context: ContextDependency,
    session: SessionDependency,
    client_address: ClientAddress,
) -> TokenPair:
    return await service.sign_in(context, session, body, client_address)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, context: ContextDependency, session: SessionDependency
) -> TokenPair:
    """Rotates the refresh token. Reusing an old one after 10 minutes revokes the session."""
    return await refresh_device_session(context, session, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(
    body: RefreshTokenRequest, context: ContextDependency, session: SessionDependency
) -> None:
    """Revokes the device session and its push registrations. Succeeds for any token."""
    await end_device_session(context, session, body.refresh_token)


@router.post("/change-password", status_code=204)
async def change_password(
    body: ChangePasswordRequest,
    device_session: CurrentDeviceSession,
    context: ContextDependency,
    session: SessionDependency,
    client_address: ClientAddress,
) -> None:
    """Signs out the user's other devices."""
    await service.replace_password(context, session, device_session, body, client_address)
