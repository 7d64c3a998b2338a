import asyncio
import unicodedata

from pwdlib import PasswordHash

from deskline.auth.errors import PasswordTooShortError

MIN_PASSWORD_LENGTH = 10

ARGON2 = PasswordHash.recommended()


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str, *, field: str = "password") -> str:
    if len(_normalize_password(password)) < MIN_PASSWORD_LENGTH:
        raise PasswordTooShortError(
            f"{field} has fewer than {MIN_PASSWORD_LENGTH} characters", field=field
        )
    return await asyncio.to_thread(ARGON2.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a real check, so that timing does not reveal which usernames exist.
        await asyncio.to_thread(ARGON2.hash, password)
        return False
    return await asyncio.to_thread(ARGON2.verify, _normalize_password(password), password_hash)
