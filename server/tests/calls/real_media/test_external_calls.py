import pytest

from deskline.company.models import CompanyNumber
from dev.phone_server import simulated_numbers
from tests.support import baresip
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until

on_asterisk = pytest.mark.parametrize("phone_server", ["asterisk"], indirect=True)


async def wait_for_state(call, expected_state):
    async def has_state():
        return await call.get_fields("state") == expected_state

    await wait_until(has_state, f"state {expected_state}")


@pytest.mark.parametrize(
    ("number", "expected_reason"),
    [
        (simulated_numbers.BUSY_NUMBER, "busy"),
        (simulated_numbers.REJECTED_NUMBER, "rejected"),
        (simulated_numbers.UNKNOWN_NUMBER, "unknown_number"),
    ],
)
async def test_refused_call_ends_with_the_far_ends_reason(alice, number, expected_reason):
    call = await alice.start_call(number)

    await wait_for_state(call, "ended")

    assert await call.get_fields("endReason") == expected_reason


@on_asterisk
async def test_trunk_gets_the_caller_id_audio_and_digits(harness, alice, trunk):
    call = await alice.start_call(baresip.TRUNK_NUMBER, callerId="+12025550100")
    incoming_event = await trunk.receive_event("CALL_INCOMING")
    await wait_for_state(call, "ringing")
    await trunk.send_command("accept")
    await wait_for_state(call, "connected")

    for digit in "1*#":
        await call.send_command("dtmf", digits=digit)

    assert incoming_event["peeruri"].startswith("sip:+12025550100@")
    assert [(await trunk.receive_event("CALL_DTMF_START"))["param"] for _ in range(3)] == [*"1*#"]
    await wait_for_tone(call.leg, baresip.TRUNK_TONE_HZ)
    await wait_for_tone(trunk, harness.get_tone_hz(call))


@on_asterisk
async def test_trunk_call_to_a_company_number_reaches_its_extension(harness, factory, alice, trunk):
    await factory.save_row(CompanyNumber(number="+12025550101", route_extension="101"))
    await trunk.dial_number("+12025550101")
    call = await wait_until(alice.find_ringing_call)

    await call.answer()

    await wait_for_tone(call.leg, baresip.TRUNK_TONE_HZ)
    await wait_for_tone(trunk, harness.get_tone_hz(call))
    assert await call.get_fields("remoteNumber") == baresip.TRUNK_NUMBER


@on_asterisk
async def test_desk_phone_answers_in_place_of_the_app(harness, alice, bob, desk_phone):
    await harness.update_user(alice, desk_phone=baresip.DESK_PHONE_ENDPOINT)
    bob_call = await bob.start_call("101")
    await desk_phone.receive_event("CALL_INCOMING")

    await desk_phone.send_command("accept")

    await wait_for_tone(bob_call.leg, baresip.DESK_PHONE_TONE_HZ)
    await wait_for_tone(desk_phone, harness.get_tone_hz(bob_call))
    assert await alice.find_ringing_call() is None


@on_asterisk
async def test_desk_phone_picks_up_a_parked_call(harness, alice, bob, desk_phone):
    bob_call, alice_call = await bob.connect_call(alice)
    await alice_call.send_command("park")

    await desk_phone.dial_number("701")

    await wait_for_tone(bob_call.leg, baresip.DESK_PHONE_TONE_HZ)
    await wait_for_tone(desk_phone, harness.get_tone_hz(bob_call))
