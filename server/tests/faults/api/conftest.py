import pytest
from httpx import ASGITransport, AsyncClient

from tests.faults.api.owned_data import create_private_ids, create_public_values
from tests.support.call_harness import StubCallHarness


@pytest.fixture
async def harness(app, factory):
    """Every optional feature is on, so that a refusal cannot come from a toggle."""
    await factory.update_company(recording_allowed=True, video_enabled=True, sms_enabled=True)
    harness = StubCallHarness(app, factory)
    await harness.wait_until_idle()
    return harness


@pytest.fixture
async def owner(harness):
    return await harness.create_phone(caller_ids=["+12025550100"])


@pytest.fixture
async def colleague(harness):
    return await harness.create_phone()


@pytest.fixture
async def private_ids(harness, factory, owner, colleague, tmp_path):
    return await create_private_ids(harness, factory, owner, colleague, tmp_path)


@pytest.fixture
async def values(harness, colleague, private_ids):
    return private_ids | create_public_values(colleague, await harness.create_queue([colleague]))


@pytest.fixture
async def owner_client(app, owner):
    """Returns an unhandled exception as the 500 that a phone would get."""
    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(
        transport=transport, base_url=owner.device.base_url, headers=owner.device.headers
    ) as client:
        yield client
