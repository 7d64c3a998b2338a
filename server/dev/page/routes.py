from pathlib import Path
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from sqlalchemy import select

from deskline.auth.setup_codes import issue_setup_code
from deskline.company.models import CompanyNumber
from deskline.company.service import get_company
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.directory.models import User
from deskline.queues.models import Queue
from dev.app_link import get_app_link
from dev.fake_sms_gateway import REJECTED_NUMBER
from dev.phone_server import simulated_numbers
from dev.seed import people
from dev.settings import DevSettings
from dev.simulation.simulator import SimulatorDependency

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def create_page_router(settings: DevSettings) -> APIRouter:
    router = APIRouter()
    templates = Jinja2Templates(TEMPLATE_DIRECTORY)

    @router.get("/dev")
    async def get_dev_page(
        request: Request,
        context: ContextDependency,
        session: SessionDependency,
        simulator: SimulatorDependency,
    ) -> Response:
        users = list(await session.scalars(select(User).order_by(User.extension)))
        test_usernames = {person.username for person in people.TEST_LOGINS}
        company_numbers = await session.scalars(
            select(CompanyNumber).order_by(CompanyNumber.number)
        )
        values = {
            "company": await get_company(session),
            "company_numbers": list(company_numbers),
            "queues": list(await session.scalars(select(Queue).order_by(Queue.number))),
            "test_users": [user for user in users if user.username in test_usernames],
            "simulated_users": [user for user in users if user.id in simulator.phones],
            "rejected_sms_number": REJECTED_NUMBER,
            "people": people,
            "simulated_numbers": simulated_numbers,
            "phone_server": await context.gateways.phone_server.get_health(),
        }
        return templates.TemplateResponse(request, "index.html", values)

    @router.post("/dev/users/{user_id}/preview")
    async def open_preview(
        user_id: UUID, context: ContextDependency, session: SessionDependency
    ) -> Response:
        app_link = get_app_link(await issue_setup_code(context, session, user_id))
        query = urlencode({"link": app_link, "server": settings.local_url})
        return RedirectResponse(f"{settings.preview_url}/?{query}", status_code=303)

    @router.post("/dev/users/{user_id}/qr-code")
    async def show_qr_code(
        request: Request, user_id: UUID, context: ContextDependency, session: SessionDependency
    ) -> Response:
        setup_code = await issue_setup_code(context, session, user_id)
        values = {
            "user": await session.get_one(User, user_id),
            "qr_code_url": setup_code.create_qr_code().svg_data_uri(scale=7, light="white"),
            "app_link": get_app_link(setup_code),
        }
        return templates.TemplateResponse(request, "qr_code.html", values)

    return router
