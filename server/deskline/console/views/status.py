from sqlalchemy import func, select
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import CustomView, route

from deskline.company.service import get_company
from deskline.console.views.rendering import render_page
from deskline.context import AppContext
from deskline.directory.models import User
from deskline.health.monitor import HealthMonitor


class StatusView(CustomView):
    menu_label = "Status"
    icon = "fa-solid fa-heart-pulse"
    route_name = "index"

    def __init__(self, context: AppContext, health_monitor: HealthMonitor) -> None:
        super().__init__()
        self._context = context
        self._health_monitor = health_monitor

    @route("")
    async def index(self, request: Request) -> Response:
        async with self._context.database.open_session() as session:
            company = await get_company(session)
            rows = await session.execute(
                select(func.count(), func.count(User.set_up_at)).where(~User.is_disabled)
            )
        user_count, set_up_count = rows.one()
        values = {
            "title": self.menu_label,
            "company": company,
            "user_count": user_count,
            "set_up_count": set_up_count,
            "report": await self._health_monitor.get_report(),
        }
        return render_page(request, "status.html", values)
