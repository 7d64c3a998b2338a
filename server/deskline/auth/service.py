from sqlalchemy import select

from deskline.auth.device_sessions import revoke_device_sessions, start_device_session
from deskline.auth.errors import (
    AccountDisabledError,
    InvalidCredentialsError,
    InvalidPasswordGrantError,
    WrongPasswordError,
)
from deskline.auth.models import DeviceSession
from deskline.auth.passwords import hash_password, verify_password
from deskline.auth.schemas import (
    ChangePasswordRequest,
    ChoosePasswordRequest,
    LoginRequest,
    TokenPair,
)
from deskline.auth.setup_codes import SetupCode, issue_setup_code, lock_password_grant_user
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.typed_text import normalize_username


async def sign_in(
    context: AppContext, session: DatabaseSession, request: LoginRequest, client_address: str
) -> TokenPair:
    username = normalize_username(request.username)
    with context.attempt_limiter.limit_attempt(f"user {username}", client_address):
        password_hash = await session.scalar(
            select(User.password_hash).where(User.username == username)
        )
        # Returns the connection to the pool while Argon2 runs.
        await session.commit()
        is_valid = await verify_password(request.password, password_hash)
        # Reading the user again, under its lock, catches a password reset during the check.
        user = await session.scalar(
            select(User)
            .where(User.username == username, User.password_hash == password_hash)
            .with_for_update(key_share=True)
        )
        if not is_valid or user is None:
            raise InvalidCredentialsError("username or password is wrong")
    return await _start_session_if_enabled(context, session, user, request.device_name)


async def set_first_password(
    context: AppContext, session: DatabaseSession, request: ChoosePasswordRequest
) -> TokenPair:
    user = await lock_password_grant_user(context, session, request.password_grant)
    if user.password_hash is None:
        user.password_hash = await hash_password(request.password)
    else:
        # The same password again is a retry after a lost response.
        with context.attempt_limiter.limit_attempt(f"user {user.username}", "password grant"):
            if not await verify_password(request.password, user.password_hash):
                raise InvalidPasswordGrantError("password grant was already used")
    return await _start_session_if_enabled(context, session, user, request.device_name)


async def replace_password(
    context: AppContext,
    session: DatabaseSession,
    device_session: DeviceSession,
    request: ChangePasswordRequest,
    client_address: str,
) -> None:
    """Changes the password and signs out the user's other devices."""
    user = device_session.user
    await session.refresh(user, with_for_update={"key_share": True})
    with context.attempt_limiter.limit_attempt(f"user {user.username}", client_address):
        if not await verify_password(request.current_password, user.password_hash):
            raise WrongPasswordError("currentPassword is wrong", field="currentPassword")
    user.password_hash = await hash_password(request.new_password, field="newPassword")
    await revoke_device_sessions(
        context, session, DeviceSession.user_id == user.id, DeviceSession.id != device_session.id
    )


async def reset_password(context: AppContext, session: DatabaseSession, user: User) -> SetupCode:
    """Clears the password, signs out every device, and returns the code for choosing another."""
    user.password_hash = None
    await revoke_device_sessions(context, session, DeviceSession.user_id == user.id)
    return await issue_setup_code(context, session, user.id)


async def _start_session_if_enabled(
    context: AppContext, session: DatabaseSession, user: User, device_name: str | None
) -> TokenPair:
    if user.is_disabled:
        raise AccountDisabledError(f"user {user.id} is disabled")
    return await start_device_session(context, session, user, device_name)
