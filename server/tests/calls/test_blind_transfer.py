import pytest

from deskline.phone_server.types import HangUpCause
from tests.support.call_clients import ApiCallError


@pytest.fixture
async def transferee(alice, bob, carol):
    """Alice's call, which Bob has transferred to Carol, who rings."""
    alice_call, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("transfer", target="103")
    return alice_call


async def test_target_rings_with_the_transferees_identity(transferee, bob, carol):
    assert await (await carol.find_ringing_call()).get_fields("remoteName") == "Alice"
    assert await transferee.get_fields("remoteName") == "Carol"
    assert transferee.leg.sound == "ringback"
    assert await bob.list_calls() == []


async def test_answer_connects_the_transferee_to_the_target(harness, transferee, carol):
    assert harness.are_bridged(transferee, await carol.answer_call())


async def test_each_party_gets_one_record(transferee, alice, bob, carol):
    await (await carol.answer_call()).hang_up()

    assert await alice.list_results() == [("out", "answered", "102")]
    assert await bob.list_results() == [("in", "answered", "101")]
    assert await carol.list_results() == [("in", "answered", "101")]


async def test_transferee_hanging_up_leaves_the_target_a_missed_call(transferee, carol):
    await transferee.hang_up()

    assert await carol.list_results() == [("in", "missed", "101")]


@pytest.mark.parametrize(
    ("target", "expected_code"),
    [
        ("999", "unknown_number"),
        ("101", "own_number"),
        ("102", "own_number"),
        ("911", "emergency_number"),
        ("+19005550100", "premium_number"),
        ("+442079460018", "country_not_allowed"),
    ],
)
async def test_refused_transfer_keeps_the_call(harness, alice, bob, target, expected_code):
    alice_call, bob_call = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match=expected_code):
        await bob_call.send_command("transfer", target=target)

    assert harness.are_bridged(alice_call, bob_call)


async def test_unanswered_call_cannot_be_transferred(alice, bob, carol):
    call = await alice.start_call("102")

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await call.send_command("transfer", target="103")


async def test_external_target_sees_the_transferors_caller_id(harness, bob):
    caller = await harness.receive_external_call("102")
    await (await bob.answer_call()).send_command("transfer", target="(202) 555-0150")

    target = await harness.answer_channel("+12025550150")

    assert target.caller_id.number == "+12025550102"
    assert harness.are_bridged(caller, target)


async def test_transfer_to_an_unknown_number_leaves_the_record_answered(harness, alice, bob):
    _, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("transfer", target="+12025550150")

    channel = harness.phone_server.get_dialed_channel("+12025550150")
    await harness.end_channel(channel, HangUpCause.UNKNOWN_NUMBER)

    assert await alice.list_results() == [("out", "answered", "102")]


async def test_transferee_who_holds_stays_on_hold(alice, bob, carol):
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("hold")
    await bob_call.send_command("transfer", target="103")

    carol_call = await carol.answer_call()

    assert await alice_call.get_fields("state") == "held"
    assert carol_call.leg.sound == "music"
