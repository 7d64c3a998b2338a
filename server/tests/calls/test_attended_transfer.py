from types import SimpleNamespace

import pytest

from deskline.phone_server.types import HangUpCause
from tests.support.call_clients import ApiCallError


@pytest.fixture
async def ringing(alice, bob, carol):
    """Bob holds Alice and consults Carol, who rings."""
    transferee, transferor = await alice.connect_call(bob)
    consultation = await transferor.start_consultation("103")
    target = await carol.find_ringing_call()
    return SimpleNamespace(
        transferee=transferee, transferor=transferor, consultation=consultation, target=target
    )


@pytest.fixture
async def answered(ringing):
    await ringing.target.answer()
    return ringing


@pytest.fixture(params=["ringing", "answered"])
async def calls(request, ringing):
    if request.param == "answered":
        await ringing.target.answer()
    return ringing


async def test_consultation_holds_the_transferee(harness, answered):
    assert await answered.transferor.get_fields("state", "consultationCallId") == (
        "consulting",
        answered.consultation.id,
    )
    assert answered.transferee.leg.sound == "music"
    assert harness.are_bridged(answered.consultation, answered.target)


async def test_complete_connects_the_transferee_to_the_target(harness, answered, bob):
    await answered.transferor.send_command("consultation/complete")

    assert harness.are_bridged(answered.transferee, answered.target)
    assert await answered.transferee.get_fields("remoteName") == "Carol"
    assert await answered.target.get_fields("remoteName") == "Alice"
    assert await bob.list_calls() == []


async def test_each_party_gets_its_records(answered, alice, bob, carol):
    await answered.transferor.send_command("consultation/complete")

    await answered.transferee.hang_up()

    assert await alice.list_results() == [("out", "answered", "102")]
    assert set(await bob.list_results()) == {("in", "answered", "101"), ("out", "answered", "103")}
    assert await carol.list_results() == [("in", "answered", "101")]


async def test_complete_while_the_target_rings_becomes_a_blind_transfer(harness, ringing):
    await ringing.transferor.send_command("consultation/complete")

    assert ringing.transferee.leg.sound == "ringback"
    assert await ringing.target.get_fields("state", "remoteName") == ("ringing", "Alice")
    await ringing.target.answer()
    assert harness.are_bridged(ringing.transferee, ringing.target)


async def test_complete_while_an_external_target_rings_keeps_it_ringing(harness, alice, bob):
    transferee, transferor = await alice.connect_call(bob)
    await transferor.start_consultation("+12025550150")

    await transferor.send_command("consultation/complete")

    assert harness.are_bridged(transferee, await harness.answer_channel("+12025550150"))


async def test_complete_while_queued_passes_the_position_on(harness, alice, bob, carol):
    await harness.create_queue([carol])
    transferee, transferor = await alice.connect_call(bob)
    await transferor.start_consultation("600")

    await transferor.send_command("consultation/complete")

    assert harness.are_bridged(transferee, await carol.answer_call())


async def test_cancel_returns_to_the_transferee(harness, calls, carol):
    await calls.transferor.send_command("consultation/cancel")

    assert harness.are_bridged(calls.transferee, calls.transferor)
    assert await carol.list_calls() == []


@pytest.mark.parametrize("role", ["consultation", "target"])
async def test_ending_the_consultation_returns_to_the_transferee(harness, calls, role):
    await getattr(calls, role).hang_up()

    assert harness.are_bridged(calls.transferee, calls.transferor)
    assert await calls.transferor.get_fields("state", "consultationCallId") == ("connected", None)


@pytest.mark.parametrize("role", ["transferee", "transferor"])
async def test_ending_the_held_call_keeps_the_consultation(harness, calls, role):
    await getattr(calls, role).hang_up()

    assert {str(party.id) for party in await harness.list_live_parties()} == {
        calls.consultation.id,
        calls.target.id,
    }


async def test_unanswered_consultation_returns_to_the_transferee(harness, ringing):
    await harness.advance_time(30)

    assert await ringing.consultation.get_fields("endReason") == "no_answer"
    assert harness.are_bridged(ringing.transferee, ringing.transferor)


async def test_busy_external_target_returns_to_the_transferee(harness, alice, bob):
    transferee, transferor = await alice.connect_call(bob)
    consultation = await transferor.start_consultation("+12025550150")

    channel = harness.phone_server.get_dialed_channel("+12025550150")
    await harness.end_channel(channel, HangUpCause.BUSY)

    assert await consultation.get_fields("endReason") == "busy"
    assert harness.are_bridged(transferee, transferor)


async def test_complete_after_the_target_hung_up_keeps_the_transferee(harness, answered):
    await answered.target.hang_up()

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await answered.transferor.send_command("consultation/complete")

    assert harness.are_bridged(answered.transferee, answered.transferor)


async def test_transferor_can_swap_back_and_then_complete(harness, answered):
    await answered.transferor.send_command("resume")
    assert answered.target.leg.sound == "music"

    await answered.transferor.send_command("consultation/complete")

    assert harness.are_bridged(answered.transferee, answered.target)


@pytest.mark.parametrize(
    ("target", "expected_code"), [("999", "unknown_number"), ("101", "own_number")]
)
async def test_refused_consultation_does_not_hold_the_call(
    harness, alice, bob, target, expected_code
):
    transferee, transferor = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match=expected_code):
        await transferor.start_consultation(target)

    assert harness.are_bridged(transferee, transferor)


async def test_second_consultation_is_refused(answered):
    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await answered.transferor.start_consultation("+12025550150")
