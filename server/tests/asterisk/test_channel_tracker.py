import pytest

from deskline.asterisk.channel_tracker import ChannelKind, ChannelTracker
from deskline.phone_server.events import ChannelEnded
from deskline.phone_server.types import HangUpCause

CHANNEL = {"id": "out-1"}


@pytest.mark.parametrize(
    ("request_fields", "expected_cause"),
    [({"cause": 21}, HangUpCause.REJECTED), ({"cause": 32, "soft": True}, HangUpCause.NORMAL)],
    ids=["far end", "own command"],
)
def test_cause_comes_from_far_ends_hang_up_request(request_fields, expected_cause):
    tracker = ChannelTracker()
    tracker.add("out-1", "out-1", ChannelKind.DIALED)
    tracker.translate_event({"type": "ChannelHangupRequest", "channel": CHANNEL, **request_fields})

    event = tracker.translate_event({"type": "ChannelDestroyed", "channel": CHANNEL, "cause": 16})

    assert event == ChannelEnded("out-1", expected_cause)
