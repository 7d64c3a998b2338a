import pytest

from deskline.phone_server.events import (
    ChannelAnswered,
    ChannelEnded,
    ChannelRinging,
    IncomingChannel,
)
from deskline.phone_server.types import CallerId, ChannelInfo, HangUpCause
from dev.media.sounds import RINGBACK_HZ
from dev.phone_server.simulated_numbers import (
    CAUSE_BY_REFUSING_NUMBER,
    CONFERENCE_ROOM_NUMBER,
    NO_ANSWER_NUMBER,
    SIMULATED_TONE_HZ,
    TONE_NUMBER,
)
from tests.support.tones import wait_for_tone

CALLER_ID = CallerId("+12025550100", "Alder Supply")


async def test_dialed_number_answers_and_is_heard(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)

    await server.dial_number("out-1", TONE_NUMBER, caller_id=CALLER_ID, bridge_id=bridge_id)

    await harness.wait_for_event(ChannelAnswered("out-1"))
    await wait_for_tone(alice, SIMULATED_TONE_HZ)


async def test_bridge_hears_ringback_while_dialed_number_rings(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)

    await server.dial_number("out-1", NO_ANSWER_NUMBER, caller_id=CALLER_ID, bridge_id=bridge_id)

    await harness.wait_for_event(ChannelRinging("out-1"))
    await wait_for_tone(alice, RINGBACK_HZ[0])


async def test_number_dialed_outside_a_bridge_is_heard_after_joining(harness, server, alice):
    await server.dial_number("out-1", TONE_NUMBER, caller_id=CALLER_ID)
    await harness.wait_for_event(ChannelAnswered("out-1"))

    await server.add_to_bridge(await harness.create_bridge(alice), "out-1")

    await wait_for_tone(alice, SIMULATED_TONE_HZ)


@pytest.mark.parametrize("is_bridged", [True, False])
@pytest.mark.parametrize(
    ("number", "cause"), [*CAUSE_BY_REFUSING_NUMBER.items(), ("999", HangUpCause.UNKNOWN_NUMBER)]
)
async def test_refused_number_ends_with_its_cause(harness, server, number, cause, is_bridged):
    bridge_id = await harness.create_bridge() if is_bridged else None

    await server.dial_number("out-1", number, caller_id=CALLER_ID, bridge_id=bridge_id)

    assert await harness.wait_for_event_type(ChannelEnded) == ChannelEnded("out-1", cause)


async def test_hang_up_ends_ringing_dialed_channel(harness, server):
    await server.dial_number("out-1", NO_ANSWER_NUMBER, caller_id=CALLER_ID)
    await harness.wait_for_event(ChannelRinging("out-1"))

    await server.hang_up_channel("out-1")

    await harness.wait_for_event(ChannelEnded("out-1"))


@pytest.mark.parametrize(("number", "expected"), [(CONFERENCE_ROOM_NUMBER, True), ("999", False)])
async def test_has_dialplan_number_checks_without_dialing(server, number, expected):
    assert await server.has_dialplan_number(number) is expected
    assert await server.list_channels() == []


@pytest.mark.parametrize("number", ["101@other", "101&PJSIP/x", "101/n", "1\r\nX: y", "${X}", ""])
async def test_dial_number_rejects_dial_string_syntax(server, number):
    with pytest.raises(ValueError, match="number"):
        await server.dial_number("out-1", number, caller_id=CALLER_ID)


async def test_dial_desk_phone_rejects_dial_string_syntax(server):
    with pytest.raises(ValueError, match="endpoint_name"):
        await server.dial_desk_phone("out-1", "desk101/sip:x@y", caller_id=CALLER_ID)


async def test_incoming_call_is_announced_unanswered(harness, server, start_incoming_call):
    channel_id = await start_incoming_call(CallerId(TONE_NUMBER, "Ada"), "+12025550100")

    await harness.wait_for_event(IncomingChannel(channel_id, "+12025550100", TONE_NUMBER, "Ada"))
    assert await server.list_channels() == [ChannelInfo(channel_id, is_answered=False)]


async def test_incoming_call_with_withheld_number_has_no_caller(harness, start_incoming_call):
    await start_incoming_call(CallerId(None), "101")

    event = await harness.wait_for_event_type(IncomingChannel)
    assert (event.caller_number, event.caller_name) == (None, None)


async def test_answered_incoming_call_is_heard(harness, server, alice, start_incoming_call):
    channel_id = await start_incoming_call(CallerId(TONE_NUMBER), "101")
    await harness.wait_for_event_type(IncomingChannel)

    await server.start_ringback(channel_id)
    await server.answer_channel(channel_id)
    await server.add_to_bridge(await harness.create_bridge(alice), channel_id)

    await wait_for_tone(alice, SIMULATED_TONE_HZ)
