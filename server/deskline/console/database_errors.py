from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from deskline.console.views.rendering import render_page
from deskline.error_handlers import DATABASE_ERRORS, convert_to_api_error


class DatabaseErrorMiddleware:
    """Shows an outage as a page. An exception handler would miss the sign-in middleware's query."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except DATABASE_ERRORS as error:
            status_code = convert_to_api_error(error).status_code
            values = {"exc": HTTPException(status_code)}
            response = render_page(Request(scope), "error.html", values, status_code)
            await response(scope, receive, send)
