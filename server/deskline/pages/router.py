"""The web pages that employees open. None of them reads or consumes a setup token."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from deskline.company.service import get_company
from deskline.dependencies import ContextDependency, SessionDependency

STATIC_DIRECTORY = Path(__file__).with_name("static")
TEMPLATES = Jinja2Templates(Path(__file__).with_name("templates"))
HEADERS = {
    "Content-Security-Policy": "default-src 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(include_in_schema=False)


@router.get("/")
async def redirect_to_console() -> Response:
    return RedirectResponse("/admin/")


@router.api_route("/setup", methods=["GET", "HEAD"])
async def get_setup_page(
    request: Request, context: ContextDependency, session: SessionDependency
) -> Response:
    values = {"company": await get_company(session), "server_url": context.settings.public_url}
    return TEMPLATES.TemplateResponse(request, "setup.html", values, headers=HEADERS)


@router.get("/privacy")
async def get_privacy_page(request: Request, session: SessionDependency) -> Response:
    values = {"company": await get_company(session)}
    return TEMPLATES.TemplateResponse(request, "privacy.html", values, headers=HEADERS)
