import pytest

from deskline.company.models import CompanyNumber
from deskline.phone_server.events import ChannelRinging
from deskline.phone_server.types import CallerId, HangUpCause

NUMBER = "+12025550150"


async def test_external_call_is_dialed_in_e164_with_the_chosen_caller_id(harness, alice):
    call = await alice.start_call("(202) 555-0150", callerId="+12025550100")

    channel = harness.phone_server.get_dialed_channel(NUMBER)
    assert channel.caller_id == CallerId("+12025550100")
    assert harness.are_bridged(call, channel)


async def test_external_call_goes_from_dialing_through_ringing_to_connected(harness, alice):
    call = await alice.start_call(NUMBER)
    states = [await call.get_fields("state")]

    harness.phone_server.publish(ChannelRinging(harness.phone_server.get_dialed_channel(NUMBER).id))
    states.append(await call.get_fields("state"))
    await harness.answer_channel(NUMBER)
    states.append(await call.get_fields("state"))

    assert states == ["dialing", "ringing", "connected"]


@pytest.mark.parametrize(
    ("cause", "expected_result"),
    [
        ("busy", "declined"),
        ("rejected", "declined"),
        ("no_answer", "missed"),
        ("unknown_number", "failed"),
        ("failed", "failed"),
    ],
)
async def test_refused_external_call_records_its_cause(harness, alice, cause, expected_result):
    await alice.start_call(NUMBER)

    await harness.end_channel(harness.phone_server.get_dialed_channel(NUMBER), HangUpCause(cause))

    [record] = await alice.list_records()
    assert (record["endReason"], record["result"]) == (cause, expected_result)


async def test_conference_room_of_the_dialplan_sees_the_extension(harness, alice):
    harness.phone_server.dialplan_numbers.add("8000")

    await alice.start_call("8000")

    assert harness.phone_server.get_dialed_channel("8000").caller_id == CallerId("101", "Alice")


async def test_digits_reach_the_far_end_in_order(harness, alice):
    call = await alice.start_call(NUMBER)
    channel = await harness.answer_channel(NUMBER)

    for digit in "1*#":
        await call.phone.device.post(f"{call.path}/dtmf", json={"digits": digit})

    await harness.wait_until_idle()
    assert channel.digits == "1*#"


@pytest.mark.parametrize("dialed_number", ["+12025550101", "12025550101", "2025550101"])
async def test_company_number_rings_its_extension(harness, factory, alice, dialed_number):
    await factory.save_row(CompanyNumber(number="+12025550101", route_extension="101"))

    await harness.receive_external_call(dialed_number)

    assert await alice.find_ringing_call()


async def test_incoming_channel_is_answered_only_with_the_call(harness, alice):
    channel = await harness.receive_external_call("101")
    assert (channel.is_answered, channel.sound) == (False, "ringback")

    call = await alice.answer_call()

    assert channel.is_answered
    assert harness.are_bridged(channel, call)


@pytest.mark.parametrize(
    ("caller_number", "expected"),
    [
        ("2025550143", "+12025550143"),
        ("442079460018", "+442079460018"),
        ("205", "205"),
        (None, None),
        ("<script>", None),
    ],
)
async def test_caller_number_is_normalized(harness, alice, caller_number, expected):
    await harness.receive_external_call("101", caller_number)

    assert await (await alice.find_ringing_call()).get_fields("remoteNumber") == expected


async def test_withheld_caller_has_no_name(harness, alice):
    await harness.receive_external_call("101", None, caller_name="Anonymous")

    assert await (await alice.find_ringing_call()).get_fields("remoteName") is None


@pytest.mark.parametrize("dialed_number", ["999", "701", NUMBER])
async def test_incoming_channel_cannot_reach_other_numbers(harness, dialed_number):
    channel = await harness.receive_external_call(dialed_number)

    assert harness.phone_server.hang_up_causes == {channel.id: HangUpCause.UNKNOWN_NUMBER}


async def test_external_caller_hanging_up_ends_the_call(harness, alice):
    channel = await harness.receive_external_call("101")
    call = await alice.answer_call()

    await harness.end_channel(channel)

    assert await call.get_fields("endReason") == "remote_hung_up"
