from contextlib import AsyncExitStack, asynccontextmanager

import pytest
from structlog.testing import capture_logs

from deskline.app import create_app
from deskline.context import AppContext
from tests.support.call_harness import StubCallHarness


@pytest.fixture
async def lifespan_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
async def app(settings, gateways, clock, lifespan_stack):
    app = create_app(settings, gateways, clock)
    await start_server(app, lifespan_stack)
    yield app
    await lifespan_stack.aclose()


@pytest.fixture
def stop_server(app, harness, lifespan_stack):
    """Inside the block the server is down, and gets none of the phone server's events."""

    @asynccontextmanager
    async def stop_server(gateways=None):
        context = app.state.context
        await lifespan_stack.aclose()
        yield
        app.state.context = AppContext(
            context.settings, gateways or context.gateways, context.clock
        )
        await start_server(app, lifespan_stack)
        await harness.wait_until_idle()

    return stop_server


async def start_server(app, lifespan_stack):
    await lifespan_stack.enter_async_context(app.router.lifespan_context(app))
    app.state.context.scheduler.pause()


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
