import pytest

from deskline.administration.administrators import create_administrator
from tests.support.console_client import ConsoleClient
from tests.support.factory import PASSWORD


@pytest.fixture
async def administrator(context):
    async with context.database.open_session() as session:
        return await create_administrator(session, "root", PASSWORD)


@pytest.fixture
async def browser(app):
    async with ConsoleClient(app) as client:
        yield client


@pytest.fixture
async def console(browser, administrator):
    await browser.sign_in(administrator.username, PASSWORD)
    return browser
