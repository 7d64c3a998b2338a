import pytest

from deskline.company.models import CompanyNumber
from tests.messages.actions import COMPANY_NUMBER, Messenger


@pytest.fixture
def create_messenger(factory):
    async def create(user=None, **user_columns):
        device = await factory.create_device(user, **user_columns)
        return Messenger(device, await factory.open_socket(device))

    return create


@pytest.fixture
async def ada(create_messenger):
    return await create_messenger(name="Ada", caller_ids=[COMPANY_NUMBER])


@pytest.fixture
async def ben(create_messenger):
    return await create_messenger(name="Ben")


@pytest.fixture
async def cy(create_messenger):
    return await create_messenger(name="Cy")


@pytest.fixture
async def chat_id(ada, ben):
    return await ada.open_chat(ben)


@pytest.fixture
async def company_number(factory, ada):
    """Enables SMS and routes the company's number to Ada."""
    await factory.update_company(sms_enabled=True)
    return await factory.save_row(
        CompanyNumber(number=COMPANY_NUMBER, route_extension=ada.user.extension)
    )


@pytest.fixture
async def thread_id(ada, company_number):
    return await ada.open_sms_thread()
