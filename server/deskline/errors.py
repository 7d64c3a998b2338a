from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from pydantic import Field

from deskline.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    """Technical English for developers. The app shows its own text for `code`."""
    field: str | None = Field(default=None, exclude_if=lambda field: field is None)
    """The request field that caused the error."""


class ApiError(Exception):
    """Base of every error that a client can receive. Subclasses set `code` and `status_code`."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 400

    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}

    def to_response(self) -> ErrorResponse:
        # A message can quote any input, including characters that ApiModel rejects.
        message = self.message.encode(errors="backslashreplace").decode().replace("\x00", "")
        return ErrorResponse(code=self.code, message=message, field=self.field)


class InvalidRequestError(ApiError):
    code = "invalid_request"
    status_code = 422

    @classmethod
    def from_validation_errors(cls, errors: Sequence[Mapping[str, Any]]) -> "InvalidRequestError":
        """Describes the first Pydantic error, leaving out the input, which may be a secret."""
        location = errors[0]["loc"]
        names = [part for part in location if isinstance(part, str) and part != "body"]
        path = ".".join(map(str, location)) or "input"
        return cls(f"{path}: {errors[0]['msg']}", field=names[-1] if names else None)


class ForbiddenError(ApiError):
    code = "forbidden"
    status_code = 403


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status_code = 405


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = 413


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = 429

    def __init__(self, message: str, *, retry_after_sec: int) -> None:
        super().__init__(message)
        self.retry_after_sec = retry_after_sec
        self.headers["Retry-After"] = str(retry_after_sec)


class InternalError(ApiError):
    code = "internal_error"
    status_code = 500


class DatabaseUnavailableError(ApiError):
    code = "database_unavailable"
    status_code = 503
