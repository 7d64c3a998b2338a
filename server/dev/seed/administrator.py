from deskline.administration.administrators import create_administrator
from deskline.context import AppContext
from deskline.database import DatabaseSession
from dev.seed.demo_company import DemoCompany
from dev.seed.people import TEST_PASSWORD


async def seed_administrator(
    context: AppContext, session: DatabaseSession, demo: DemoCompany
) -> None:
    await create_administrator(session, "admin", TEST_PASSWORD)
