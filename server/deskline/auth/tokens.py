from datetime import timedelta
from typing import Any

import jwt
from pydantic import SecretStr

from deskline.clock import Clock

ALGORITHM = "HS256"

ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
CONSOLE_AUDIENCE = "console"
PASSWORD_GRANT_AUDIENCE = "password_grant"


class TokenSigner:
    """Issues and verifies JWTs. The audience keeps a token from serving another purpose."""

    def __init__(self, secret_key: SecretStr, clock: Clock) -> None:
        self._key = jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
        self._clock = clock

    def sign_token(self, audience: str, claims: dict[str, Any], ttl: timedelta | None) -> str:
        payload = {**claims, "aud": audience}
        if ttl is not None:
            # The app applies exp - iat to the phone's clock, which may be wrong.
            payload["iat"] = self._clock.get_time()
            payload["exp"] = payload["iat"] + ttl
        return jwt.encode(payload, self._key, ALGORITHM)

    def verify_token(self, audience: str, token: str) -> dict[str, Any] | None:
        """Returns the claims, or None if `token` is invalid or expired."""
        try:
            claims = jwt.decode(
                token,
                self._key,
                [ALGORITHM],
                audience=audience,
                # PyJWT would compare these with the system time instead of the injected clock.
                options={"verify_exp": False, "verify_iat": False},
            )
        except jwt.InvalidTokenError:
            return None
        if "exp" in claims and claims["exp"] <= self._clock.get_time().timestamp():
            return None
        return claims
