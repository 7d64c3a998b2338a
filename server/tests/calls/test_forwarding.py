import pytest

from deskline.phone_server.types import HangUpCause

MOBILE_NUMBER = "+12025550150"


@pytest.fixture
def set_forwarding(harness):
    return lambda phone, mode, target, **columns: harness.update_user(
        phone, forwarding_mode=mode, forwarding_target=target, **columns
    )


async def test_always_rings_the_target_only(harness, set_forwarding, alice, bob, carol):
    await set_forwarding(bob, "always", "103")

    call = await alice.start_call("102")

    assert harness.are_bridged(call, await carol.answer_call())
    assert await bob.list_calls() == await bob.list_records() == []


async def test_external_target_sees_the_forwarders_caller_id(harness, set_forwarding, alice, bob):
    await set_forwarding(bob, "always", MOBILE_NUMBER)

    await alice.start_call("102")

    assert harness.phone_server.get_dialed_channel(MOBILE_NUMBER).caller_id.number == "+12025550102"


async def test_caller_does_not_learn_the_external_target(harness, set_forwarding, alice, bob):
    await set_forwarding(bob, "always", MOBILE_NUMBER)
    call = await alice.start_call("102")

    await harness.answer_channel(MOBILE_NUMBER)

    assert await call.get_fields("state", "remoteNumber") == ("connected", "102")


async def test_parked_external_target_does_not_show_its_number(harness, set_forwarding, alice, bob):
    await set_forwarding(bob, "always", MOBILE_NUMBER)
    call = await alice.start_call("102")
    await harness.answer_channel(MOBILE_NUMBER)

    await call.send_command("park")

    [parked_call] = await alice.send_request("GET", "/parked-calls")
    assert parked_call["remoteNumber"] == "102"


async def test_busy_external_target_leads_to_voicemail(harness, set_forwarding, alice, bob):
    await set_forwarding(bob, "always", MOBILE_NUMBER)
    call = await alice.start_call("102")

    await harness.end_channel(
        harness.phone_server.get_dialed_channel(MOBILE_NUMBER), HangUpCause.BUSY
    )

    assert await call.get_fields("hasReachedVoicemail")


@pytest.mark.parametrize("target", ["+442079460018", "+19005550100", "911", "999", "701", "101"])
async def test_unusable_target_leads_to_voicemail(harness, set_forwarding, alice, bob, target):
    await set_forwarding(bob, "always", target)

    call = await alice.start_call("102")

    assert await call.get_fields("hasReachedVoicemail")
    assert len(harness.phone_server.state.channels) == 1


@pytest.mark.parametrize(
    ("status", "is_forwarded"), [("available", False), ("busy", True), ("dnd", True)]
)
async def test_when_busy_follows_the_status(
    set_forwarding, alice, bob, carol, status, is_forwarded
):
    await set_forwarding(bob, "busy", "103", manual_status=status)

    await alice.start_call("102")

    assert bool(await carol.find_ringing_call()) is is_forwarded
    assert bool(await bob.find_ringing_call()) is not is_forwarded


async def test_when_busy_applies_on_a_call(harness, set_forwarding, alice, bob, carol):
    await set_forwarding(bob, "busy", "103")
    await alice.connect_call(bob)

    await harness.receive_external_call("102")

    assert await carol.find_ringing_call()


async def test_when_busy_applies_if_the_system_refuses_the_call(set_forwarding, alice, bob, carol):
    await set_forwarding(bob, "busy", "103")
    await alice.start_call("102")

    await (await bob.find_ringing_call()).send_command("decline", isBusy=True)

    assert await carol.find_ringing_call()
    assert await bob.list_records() == []


@pytest.mark.parametrize("ring_sec", [5, 60])
async def test_on_no_answer_waits_for_the_ring_time(
    harness, set_forwarding, alice, bob, carol, ring_sec
):
    await set_forwarding(bob, "no_answer", "103", forwarding_ring_sec=ring_sec)
    await alice.start_call("102")

    await harness.advance_time(ring_sec - 1)
    assert await bob.find_ringing_call()
    await harness.advance_time(1)
    assert await carol.find_ringing_call()


@pytest.mark.parametrize("mode", ["always", "no_answer"])
async def test_loop_ends_in_the_first_users_voicemail(
    harness, set_forwarding, alice, bob, carol, mode
):
    await set_forwarding(bob, mode, "103", forwarding_ring_sec=5)
    await set_forwarding(carol, mode, "102", forwarding_ring_sec=5)
    call = await alice.start_call("102")

    await harness.advance_time(10)

    assert await call.get_fields("hasReachedVoicemail", "remoteName") == (True, "Bob")
    assert await bob.list_results() == [("in", "missed", "101")]
