import pytest
from structlog.testing import capture_logs

from tests.support.call_harness import StubCallHarness


@pytest.fixture
def logs():
    with capture_logs() as entries:
        yield entries


@pytest.fixture
async def harness(app, factory, logs):
    """Fails any test that leaks media or logs an error. Clear `logs` of expected errors."""
    harness = StubCallHarness(app, factory)
    await harness.wait_until_idle()
    yield harness
    await harness.check_media_matches_parties()
    assert [entry for entry in logs if entry["log_level"] == "error"] == []


@pytest.fixture
async def alice(harness):
    caller_ids = ["+12025550101", "+12025550100"]
    return await harness.create_phone(name="Alice", extension="101", caller_ids=caller_ids)


@pytest.fixture
async def bob(harness):
    return await harness.create_phone(name="Bob", extension="102", caller_ids=["+12025550102"])


@pytest.fixture
async def carol(harness):
    return await harness.create_phone(name="Carol", extension="103")
