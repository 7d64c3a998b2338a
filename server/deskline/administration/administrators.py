from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from deskline.administration.forms import FieldError, parse_username
from deskline.auth.errors import PasswordTooShortError
from deskline.auth.models import Administrator
from deskline.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from deskline.typed_text import normalize_username


async def find_administrator(session: AsyncSession, username: str) -> Administrator | None:
    return await session.scalar(
        select(Administrator).filter_by(username=normalize_username(username))
    )


async def create_administrator(
    session: AsyncSession, username: str, password: str
) -> Administrator:
    try:
        username = parse_username(username)
    except ValueError as error:
        raise FieldError({"username": str(error)}) from None
    if await find_administrator(session, username):
        raise FieldError({"username": f"{username} is already an administrator."})
    administrator = Administrator(username=username, session_generation=0)
    await set_administrator_password(administrator, password)
    session.add(administrator)
    return administrator


async def set_administrator_password(administrator: Administrator, password: str) -> None:
    """Also signs the administrator out of every browser."""
    try:
        administrator.password_hash = await hash_password(password)
    except PasswordTooShortError:
        message = f"Use at least {MIN_PASSWORD_LENGTH} characters."
        raise FieldError({"password": message}) from None
    administrator.session_generation += 1
