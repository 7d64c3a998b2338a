from datetime import datetime
from pathlib import Path

from babel.dates import format_timedelta
from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.routing import Route
from starlette_admin import BaseAdmin

from deskline.administration.user_csv import MAX_FILE_BYTES
from deskline.console.auth_provider import CONSOLE_PATH, ConsoleAuthProvider
from deskline.console.database_errors import DatabaseErrorMiddleware
from deskline.console.security_headers import SecurityHeadersMiddleware
from deskline.console.views.administrators import AdministratorView
from deskline.console.views.company import CompanyView, redirect_to_company_form
from deskline.console.views.company_numbers import CompanyNumberView
from deskline.console.views.devices import DeviceView
from deskline.console.views.queues import QueueView
from deskline.console.views.status import StatusView
from deskline.console.views.user_import import UserImportView
from deskline.console.views.users import UserView
from deskline.context import AppContext
from deskline.health.monitor import HealthMonitor
from deskline.phone_numbers import format_number

DIRECTORY = Path(__file__).parent
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def mount_console(app: FastAPI, context: AppContext, health_monitor: HealthMonitor) -> None:
    console = BaseAdmin(
        title="Deskline",
        base_url=CONSOLE_PATH,
        favicon_url="/static/icon.svg",
        templates_dir=str(DIRECTORY / "templates"),
        static_dir=str(DIRECTORY / "static"),
        index_view=StatusView(context, health_monitor),
        auth_provider=ConsoleAuthProvider(context),
        secret_key=context.settings.secret_key.get_secret_value(),
        timezone_config=None,
        middlewares=[
            Middleware(SecurityHeadersMiddleware),
            Middleware(DatabaseErrorMiddleware),
            Middleware(
                RequestBodyLimitMiddleware, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
            ),
        ],
    )

    def format_relative_time(time: datetime) -> str:
        return format_timedelta(time - context.clock.get_time(), add_direction=True, locale="en")

    # Otherwise each table cell checks its template file for changes.
    console.templates.env.auto_reload = False
    console.templates.env.filters.update(
        relative_time=format_relative_time, phone_number=format_number
    )
    console.add_view(UserView(context))
    console.add_view(UserImportView(context))
    console.add_view(DeviceView(context))
    console.add_view(CompanyNumberView(context))
    console.add_view(QueueView(context))
    console.add_view(CompanyView(context))
    console.add_view(AdministratorView(context))
    console.routes.insert(0, Route(f"/{CompanyView.key}/list", redirect_to_company_form))
    console.mount_to(app)
    # url_for searches the routes in order, and a list page builds a hundred URLs.
    app.routes.insert(0, app.routes.pop())
    console.app.state.templates = console.templates
