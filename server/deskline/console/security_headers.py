from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# starlette-admin's templates have inline scripts and styles. Nothing loads from another host.
CONTENT_SECURITY_POLICY = (
    "default-src 'self' 'unsafe-inline'; img-src 'self' data:; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
                headers["X-Content-Type-Options"] = "nosniff"
                if headers.get("Content-Type", "").startswith("text/html"):
                    # Pages show setup codes and personal data.
                    headers["Cache-Control"] = "no-store"
                elif _is_versioned_asset(scope) and message["status"] == 200:
                    headers["Cache-Control"] = "max-age=86400"
            await send(message)

        await self.app(scope, receive, send_with_headers)


def _is_versioned_asset(scope: Scope) -> bool:
    return "/static/" in scope["path"] and scope["query_string"].startswith(b"v=")
