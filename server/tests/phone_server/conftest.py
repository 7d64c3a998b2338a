"""The contract suite: every test that takes `harness` runs against both phone servers."""

from functools import partial

import pytest

from deskline.asterisk.phone_server import AsteriskPhoneServer
from dev.phone_server.external_callers import simulate_asterisk_caller
from dev.phone_server.fake_phone_server import FakePhoneServer
from tests.support.phone_server_harness import connect_harness


@pytest.fixture(params=["fake", "asterisk"])
def implementation(request):
    """Returns a phone server, and the function that makes an external call to it."""
    if request.param == "fake":
        server = FakePhoneServer(answer_delay_sec=0.3)
        return server, server.simulate_incoming_call
    settings = request.getfixturevalue("asterisk_settings")
    return AsteriskPhoneServer(settings), partial(simulate_asterisk_caller, settings)


@pytest.fixture
def start_incoming_call(implementation):
    return implementation[1]


@pytest.fixture
async def harness(implementation):
    async with connect_harness(implementation[0]) as harness:
        yield harness


@pytest.fixture
def server(harness):
    return harness.server


@pytest.fixture
async def alice(harness):
    return await harness.create_phone(800)


@pytest.fixture
async def bob(harness):
    return await harness.create_phone(1400)
