"""AsteriskPhoneServer against baresip, over TLS and SRTP."""

import pytest

from deskline.asterisk.phone_server import AsteriskPhoneServer
from deskline.phone_server.events import ChannelEnded, DtmfReceived, IncomingChannel
from deskline.phone_server.types import CallerId, HangUpCause
from tests.support.baresip import DESK_PHONE_ENDPOINT, TRUNK_NUMBER
from tests.support.phone_server_harness import connect_harness

CALLER_ID = CallerId("+12025550100", "Alder Supply")


@pytest.fixture
async def harness(asterisk_settings):
    async with connect_harness(AsteriskPhoneServer(asterisk_settings)) as harness:
        yield harness


@pytest.mark.parametrize("is_bridged", [True, False])
async def test_trunk_sees_the_caller_id(harness, trunk, is_bridged):
    bridge_id = await harness.create_bridge(await harness.create_phone(800)) if is_bridged else None

    await harness.server.dial_number(
        "out-1", TRUNK_NUMBER, caller_id=CALLER_ID, bridge_id=bridge_id
    )

    event = await trunk.receive_event("CALL_INCOMING")
    assert event["peeruri"].startswith("sip:+12025550100@")
    assert event["peerdisplayname"] == "Alder Supply"


async def test_caller_name_cannot_alter_the_sip_message(harness, desk_phone):
    caller_id = CallerId("102", 'Zoë" <sip:911@x>\r\nX-Evil: ${EXTEN}')

    await harness.server.dial_desk_phone("out-1", DESK_PHONE_ENDPOINT, caller_id=caller_id)

    event = await desk_phone.receive_event("CALL_INCOMING")
    assert event["peeruri"].startswith("sip:102@")
    assert event["peerdisplayname"] == "Zoë sip:911@x X-Evil: EXTEN"


async def test_unknown_desk_phone_ends_as_failed(harness):
    await harness.server.dial_desk_phone("out-1", "missing", caller_id=CALLER_ID)

    await harness.wait_for_event(ChannelEnded("out-1", HangUpCause.FAILED))


async def test_desk_phone_call_names_its_endpoint(harness, desk_phone):
    await desk_phone.dial_number("701")

    event = await harness.wait_for_event_type(IncomingChannel)
    assert (event.dialed_number, event.endpoint_name) == ("701", DESK_PHONE_ENDPOINT)


async def test_key_pressed_on_trunk_is_reported(harness, trunk):
    await trunk.dial_number("+12025550100")
    channel_id = (await harness.wait_for_event_type(IncomingChannel)).channel_id
    await harness.server.answer_channel(channel_id)
    await trunk.receive_event("CALL_ESTABLISHED")

    await trunk.send_command("sndcode", "5")

    await harness.wait_for_event(DtmfReceived(channel_id, "5"))


async def test_hang_up_tells_unanswered_caller_the_cause(harness, trunk):
    await trunk.dial_number("+12025550100")
    channel_id = (await harness.wait_for_event_type(IncomingChannel)).channel_id

    await harness.server.hang_up_channel(channel_id, HangUpCause.BUSY)

    assert (await trunk.receive_event("CALL_CLOSED"))["param"].startswith("486")


async def test_call_that_trunk_refuses_ends_as_busy(harness, trunk):
    await harness.server.dial_number("out-1", TRUNK_NUMBER, caller_id=CALLER_ID)
    await trunk.receive_event("CALL_INCOMING")

    await trunk.send_command("hangup")

    await harness.wait_for_event(ChannelEnded("out-1", HangUpCause.BUSY))


@pytest.mark.usefixtures("trunk")
async def test_number_that_trunk_does_not_know_ends_as_unknown(harness):
    await harness.server.dial_number("out-1", f"{TRUNK_NUMBER[:-1]}9", caller_id=CALLER_ID)

    await harness.wait_for_event(ChannelEnded("out-1", HangUpCause.UNKNOWN_NUMBER))
