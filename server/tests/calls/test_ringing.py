import asyncio

import pytest

from deskline.push.schemas import AlertPush, IncomingCallPush
from tests.support.call_clients import ApiCallError, CallClient


@pytest.fixture
async def bob_tablet(harness, bob):
    return await harness.create_phone(bob.user)


@pytest.fixture
async def list_pushes(push_sender, bob, bob_tablet):
    for phone, token in ((bob, "phone"), (bob_tablet, "tablet")):
        await phone.send_request("PUT", "/push-tokens", {"kind": "fcm", "token": token})
    return lambda payload_type: [
        push for push in push_sender.sent_pushes if isinstance(push.payload, payload_type)
    ]


async def test_call_is_pushed_to_every_device(alice, bob, list_pushes):
    await alice.start_call("102")

    pushes = list_pushes(IncomingCallPush)
    assert {push.token for push in pushes} == {"phone", "tablet"}
    assert str(pushes[0].payload.call_id) == (await bob.find_ringing_call()).id
    assert (pushes[0].payload.from_, pushes[0].payload.caller_name) == ("101", "Alice")


async def test_missed_call_sends_an_alert_that_opens_calls(alice, list_pushes):
    call = await alice.start_call("102")

    await call.hang_up()

    alert = list_pushes(AlertPush)[0]
    assert (alert.title, alert.body, alert.payload.screen) == ("Missed call", "Alice", "calls")


async def test_declined_call_sends_no_alert(alice, bob, list_pushes):
    await alice.start_call("102")

    await (await bob.find_ringing_call()).send_command("decline")

    assert list_pushes(AlertPush) == []


async def test_late_push_finds_the_cancelled_call_ended(harness, alice, bob):
    call = await alice.start_call("102")
    incoming_call = await bob.find_ringing_call()
    await call.hang_up()

    await harness.advance_time(5 * 60)

    assert await incoming_call.get_fields("state", "endReason") == ("ended", "missed")
    assert len(await bob.list_records()) == 1


async def test_one_of_two_simultaneous_answers_wins(harness, alice, bob, bob_tablet):
    await alice.start_call("102")
    calls = [await bob.find_ringing_call(), await bob_tablet.find_ringing_call()]

    results = await asyncio.gather(*(call.answer() for call in calls), return_exceptions=True)

    assert sorted(map(str, results)) == ["None", "call_answered_elsewhere"]
    winner = calls[results.index(None)]
    assert await winner.get_fields("deviceSessionId") == str(winner.phone.device.device_session_id)


@pytest.mark.parametrize("command", ["decline", "hang-up"])
async def test_late_command_from_another_device_keeps_the_call(
    harness, alice, bob, bob_tablet, command
):
    alice_call, bob_call = await alice.connect_call(bob)

    await CallClient(bob_tablet, bob_call.id).send_command(command)

    assert harness.are_bridged(alice_call, bob_call)


async def test_another_device_cannot_control_the_call(alice, bob, bob_tablet):
    _, bob_call = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match="call_on_another_device"):
        await CallClient(bob_tablet, bob_call.id).send_command("hold")


async def test_another_device_cannot_start_a_second_active_call(alice, bob, bob_tablet, carol):
    await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match="call_on_another_device"):
        await bob_tablet.start_call("103")


async def test_answer_after_the_caller_hung_up_is_refused(alice, bob):
    call = await alice.start_call("102")
    incoming_call = await bob.find_ringing_call()
    await call.hang_up()

    with pytest.raises(ApiCallError, match="call_ended"):
        await incoming_call.answer()


async def test_hang_up_during_the_answer_ends_both_sides(harness, alice, bob):
    call = await alice.start_call("102")
    incoming_call = await bob.find_ringing_call()

    await asyncio.gather(incoming_call.answer(), call.hang_up(), return_exceptions=True)

    assert await harness.list_live_parties() == []


async def test_call_that_the_system_refuses_is_missed(alice, bob):
    await alice.start_call("102")

    await (await bob.find_ringing_call()).send_command("decline", isBusy=True)

    assert await bob.list_results() == [("in", "missed", "101")]
