import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from deskline.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
)

logger = structlog.get_logger()

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
ERROR_CLASS_BY_STATUS_CODE: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: RequestTooLargeError,
}


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return InvalidRequestError.from_validation_errors(error.errors())
        case HTTPException():
            error_class = ERROR_CLASS_BY_STATUS_CODE.get(error.status_code, InvalidRequestError)
            api_error = error_class(error.detail)
            api_error.headers.update(error.headers or {})
            return api_error
        case OperationalError():
            logger.error("database_operation_failed", error=str(error.orig))
            return DatabaseUnavailableError("the database did not complete the request")
        case PoolTimeoutError():
            logger.error("database_pool_exhausted")
            return DatabaseUnavailableError("no database connection became free in time")
        case _:
            return InternalError("unexpected server error; see the server log")


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(), error.status_code, error.headers)


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    return create_error_response(convert_to_api_error(error))


def add_error_handlers(app: FastAPI) -> None:
    for error_class in ApiError, RequestValidationError, HTTPException, *DATABASE_ERRORS, Exception:
        app.add_exception_handler(error_class, handle_error)


class BodyLimitErrorMiddleware:
    """Converts the plain-text 413 that Starlette's body limit sends past exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if (
                message["type"] == "http.response.start"
                and message["status"] == RequestTooLargeError.status_code
                and Headers(scope=message).get("content-type") != JSONResponse.media_type
            ):
                is_replaced = True
                error = RequestTooLargeError(f"request body exceeds the limit of {scope['path']}")
                await create_error_response(error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
