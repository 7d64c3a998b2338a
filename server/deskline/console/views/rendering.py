from typing import Any

from starlette.requests import Request
from starlette.responses import Response
from starlette.templating import Jinja2Templates
from starlette_admin.flash import get_flashed_messages


def render_page(
    request: Request, template_name: str, values: dict[str, Any], status_code: int = 200
) -> Response:
    """Renders one of the console's own pages, with the pending flash messages."""
    templates: Jinja2Templates = request.app.state.templates
    values = {"flashed_messages": get_flashed_messages(request), **values}
    return templates.TemplateResponse(request, template_name, values, status_code)
