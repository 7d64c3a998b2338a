"""Two races in Asterisk's recordings, which a real instance shows too rarely for a test."""

from types import SimpleNamespace

import pytest

from deskline.asterisk import recorder as recorder_module
from deskline.asterisk.recorder import AsteriskRecorder
from deskline.phone_server.errors import PhoneResourceNotFoundError, PhoneServerUnavailableError


class AriClientStub:
    """Keeps live recordings, and loses the first `lost_stop_count` stop requests."""

    def __init__(self):
        self.live_file_names = set()
        self.lost_stop_count = 0

    async def post(self, path, *, name, **parameters):
        self.live_file_names.add(name)

    async def post_if_present(self, path):
        if self.lost_stop_count:
            self.lost_stop_count -= 1
        else:
            self.live_file_names.discard(path.split("/")[2])

    async def get(self, path):
        if path.split("/")[2] not in self.live_file_names:
            raise PhoneResourceNotFoundError(path)


@pytest.fixture
def ari():
    return AriClientStub()


@pytest.fixture
def recorder(ari, monkeypatch):
    monkeypatch.setattr(recorder_module, "STOP_RETRY_DELAY_SEC", 0)
    return AsteriskRecorder(SimpleNamespace(ari=ari))


async def test_lost_stop_is_repeated(ari, recorder):
    await recorder.record_bridge("bridges/first", "call")
    ari.lost_stop_count = 2

    await recorder.stop_recording("call")

    assert ari.live_file_names == set()


async def test_recording_that_never_stops_is_an_error(ari, recorder):
    await recorder.record_bridge("bridges/first", "call")
    ari.lost_stop_count = recorder_module.MAX_STOP_ATTEMPT_COUNT

    with pytest.raises(PhoneServerUnavailableError, match="still live"):
        await recorder.stop_recording("call")


async def test_stopping_a_bridges_recordings_leaves_the_others(ari, recorder):
    await recorder.record_bridge("bridges/first", "first-call")
    await recorder.record_bridge("bridges/second", "second-call")

    await recorder.stop_bridge_recordings("bridges/first")

    assert ari.live_file_names == {"deskline-second-call"}
