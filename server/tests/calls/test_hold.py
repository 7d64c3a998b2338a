import pytest

from tests.support.call_clients import ApiCallError


async def test_hold_plays_music_to_the_other_party_only(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await alice_call.send_command("hold")

    assert (alice_call.leg.bridge_id, alice_call.leg.sound) == (None, None)
    assert bob_call.leg.sound == "music"
    assert await alice_call.get_fields("state", "isHeldByRemote") == ("held", False)
    assert await bob_call.get_fields("state", "isHeldByRemote") == ("connected", True)


async def test_resume_bridges_both_parties_again(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("hold")

    await alice_call.send_command("resume")

    assert harness.are_bridged(alice_call, bob_call)


async def test_resume_hears_music_while_the_other_party_still_holds(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("hold")
    await bob_call.send_command("hold")

    await alice_call.send_command("resume")

    assert (alice_call.leg.sound, bob_call.leg.sound) == ("music", None)


async def test_unanswered_call_cannot_be_held(alice, bob):
    call = await alice.start_call("102")

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await call.send_command("hold")


async def test_answering_a_second_call_holds_the_first(harness, alice, bob, carol):
    alice_call, first_call = await alice.connect_call(bob)

    carol_call, second_call = await carol.connect_call(bob)

    assert await first_call.get_fields("state") == "held"
    assert alice_call.leg.sound == "music"
    assert harness.are_bridged(carol_call, second_call)


async def test_resuming_the_held_call_holds_the_other(harness, alice, bob, carol):
    alice_call, first_call = await alice.connect_call(bob)
    _, second_call = await carol.connect_call(bob)

    await first_call.send_command("resume")

    assert await second_call.get_fields("state") == "held"
    assert harness.are_bridged(alice_call, first_call)


async def test_end_of_the_second_call_leaves_the_first_on_hold(alice, bob, carol):
    _, first_call = await alice.connect_call(bob)
    carol_call, _ = await carol.connect_call(bob)

    await carol_call.hang_up()

    assert await first_call.get_fields("state") == "held"


async def test_answering_cancels_a_call_that_is_still_dialing(alice, bob, carol):
    dialing_call = await bob.start_call("103")

    await alice.connect_call(bob)

    assert await dialing_call.get_fields("state") == "ended"
    assert await carol.list_calls() == []


async def test_third_call_is_missed_without_ringing(harness, alice, bob, carol):
    await alice.connect_call(bob)
    await carol.connect_call(bob)

    await harness.receive_external_call("102")

    assert await bob.find_ringing_call() is None
    assert await bob.list_results() == [("in", "missed", "+12025550143")]


async def test_fifth_outgoing_call_is_refused(harness, alice):
    for index in range(4):
        await alice.start_call(f"+1202555014{index}")
        await harness.answer_channel(f"+1202555014{index}")

    with pytest.raises(ApiCallError, match="too_many_calls"):
        await alice.start_call("+12025550149")
