import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin.auth import AdminUser, AuthProvider
from starlette_admin.exceptions import LoginFailed
from starlette_admin.helpers import index_url, safe_redirect_url

from deskline.administration.administrators import find_administrator
from deskline.auth.models import Administrator
from deskline.auth.passwords import verify_password
from deskline.auth.tokens import CONSOLE_AUDIENCE
from deskline.context import AppContext
from deskline.dependencies import get_client_address
from deskline.errors import RateLimitedError
from deskline.typed_text import normalize_username

CONSOLE_PATH = "/admin"
SESSION_COOKIE_NAME = "deskline_console"
SESSION_TTL = timedelta(hours=12)
MAX_USERNAME_LENGTH = 100


class ConsoleAuthProvider(AuthProvider):
    def __init__(self, context: AppContext) -> None:
        super().__init__()
        self._context = context

    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> Response:
        username = normalize_username(username[:MAX_USERNAME_LENGTH])
        request.state.entered_username = username
        try:
            with self._context.attempt_limiter.limit_attempt(
                f"administrator {username}", await get_client_address(request)
            ):
                administrator = await self._check_credentials(username, password)
        except RateLimitedError as error:
            minutes = math.ceil(error.retry_after_sec / 60)
            raise LoginFailed(f"Too many attempts. Try again in {minutes} min.") from None

        home_url = index_url(request)
        next_url = safe_redirect_url(request.query_params.get("next", home_url), request, home_url)
        response = RedirectResponse(next_url, status_code=303)
        claims = {"sub": str(administrator.id), "gen": administrator.session_generation}
        response.set_cookie(
            SESSION_COOKIE_NAME,
            self._context.token_signer.sign_token(CONSOLE_AUDIENCE, claims, SESSION_TTL),
            path=CONSOLE_PATH,
            secure=request.url.scheme == "https",
            httponly=True,
            samesite="lax",
        )
        return response

    async def authenticate(self, request: Request) -> AdminUser | None:
        token = request.cookies.get(SESSION_COOKIE_NAME, "")
        claims = self._context.token_signer.verify_token(CONSOLE_AUDIENCE, token)
        if claims is None:
            return None
        async with self._context.database.open_session() as session:
            administrator = await session.get(Administrator, UUID(claims["sub"]))
        if administrator is None or administrator.session_generation != claims["gen"]:
            return None
        request.state.administrator_id = administrator.id
        return AdminUser(username=administrator.username)

    async def logout(self, request: Request) -> Response:
        async with self._context.database.open_session() as session:
            await session.execute(
                update(Administrator)
                .filter_by(id=request.state.administrator_id)
                .values(session_generation=Administrator.session_generation + 1)
            )
        response = RedirectResponse(index_url(request), status_code=303)
        response.delete_cookie(SESSION_COOKIE_NAME, path=CONSOLE_PATH)
        return response

    async def _check_credentials(self, username: str, password: str) -> Administrator:
        async with self._context.database.open_session() as session:
            administrator = await find_administrator(session, username)
        password_hash = administrator.password_hash if administrator else None
        if not await verify_password(password, password_hash) or administrator is None:
            raise LoginFailed("That username and password don't match.")
        return administrator
