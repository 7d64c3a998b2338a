"""These tests carry real audio, through Asterisk and through the fake phone server."""

from functools import partial

import pytest

from deskline.asterisk.phone_server import AsteriskPhoneServer
from dev.phone_server.external_callers import simulate_asterisk_caller
from dev.phone_server.fake_phone_server import FakePhoneServer
from tests.support.media_call_harness import MediaCallHarness


@pytest.fixture(params=["fake", "asterisk"])
def phone_server(request):
    if request.param == "fake":
        return FakePhoneServer(answer_delay_sec=0.3)
    return AsteriskPhoneServer(request.getfixturevalue("asterisk_settings"))


@pytest.fixture
def start_incoming_call(request, phone_server):
    if isinstance(phone_server, FakePhoneServer):
        return phone_server.simulate_incoming_call
    return partial(simulate_asterisk_caller, request.getfixturevalue("asterisk_settings"))


@pytest.fixture
def settings(settings):
    # No packet arrives while the injected clock jumps ahead.
    return settings.model_copy(update={"media_timeout_sec": 3600})


@pytest.fixture
async def harness(app, factory, logs):
    harness = MediaCallHarness(app, factory)
    await harness.wait_until_idle()
    try:
        yield harness
        await harness.hang_up_and_check_for_leaks()
    finally:
        await harness.close()
    assert [entry for entry in logs if entry["log_level"] == "error"] == []
