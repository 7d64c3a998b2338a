from deskline.errors import ApiError


class InvalidSetupTokenError(ApiError):
    code = "setup_token_invalid"
    status_code = 400


class ExpiredSetupTokenError(ApiError):
    code = "setup_token_expired"
    status_code = 410


class UsedSetupTokenError(ApiError):
    code = "setup_token_used"
    status_code = 410


class InvalidPasswordGrantError(ApiError):
    code = "password_grant_invalid"
    status_code = 400


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = 401


class WrongPasswordError(ApiError):
    """Not a 401, which would make the app refresh its access token and repeat the request."""

    code = "wrong_password"
    status_code = 422


class PasswordTooShortError(ApiError):
    code = "password_too_short"
    status_code = 422


class AccountDisabledError(ApiError):
    code = "account_disabled"
    status_code = 403


class InvalidAccessTokenError(ApiError):
    code = "access_token_invalid"
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class InvalidRefreshTokenError(ApiError):
    code = "refresh_token_invalid"
    status_code = 401
