import asyncio

import pytest

from tests.support.call_clients import ApiCallError


@pytest.fixture
async def parked_call(alice, bob):
    """Alice's call, which Bob has parked in slot 701."""
    alice_call, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("park")
    return alice_call


async def list_slots(phone):
    return [call["slot"] for call in await phone.send_request("GET", "/parked-calls")]


async def test_park_returns_the_slot_and_ends_the_parkers_call(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    call = await bob_call.send_command("park")

    assert (call["state"], call["endReason"], call["parkSlot"]) == ("ended", "parked", 701)
    assert alice_call.leg.sound == "music"


async def test_everyone_is_told_of_a_parked_call(factory, alice, bob, carol):
    socket = await factory.open_socket(carol.device)
    _, bob_call = await alice.connect_call(bob)

    await bob_call.send_command("park")

    [event] = await socket.drain_events("parking.changed")
    [call] = event["parkedCalls"]
    assert (call["slot"], call["remoteName"], call["parkedByName"]) == (701, "Alice", "Bob")


async def test_second_call_gets_the_next_slot(harness, parked_call, bob):
    await harness.receive_external_call("102")

    await (await bob.answer_call()).send_command("park")

    assert await list_slots(bob) == [701, 702]


async def test_dialing_the_slot_picks_the_call_up(harness, parked_call, carol):
    carol_call = await carol.start_call("701")

    assert harness.are_bridged(parked_call, carol_call)
    assert await parked_call.get_fields("remoteName", "isHeldByRemote") == ("Carol", False)
    assert await list_slots(carol) == []


async def test_parked_party_is_told_that_it_is_parked(parked_call):
    assert await parked_call.get_fields("isParked")


async def test_pickup_is_recorded_as_a_call_with_the_parked_party(parked_call, carol):
    await (await carol.start_call("701")).hang_up()

    assert await carol.list_results() == [("out", "answered", "101")]


async def test_each_party_gets_its_records_after_a_ring_back(harness, parked_call, alice, bob):
    await harness.advance_time(120)

    await (await bob.answer_call()).hang_up()

    assert await alice.list_results() == [("out", "answered", "102")]
    assert await bob.list_results() == [("in", "answered", "101")] * 2


async def test_one_of_two_simultaneous_pickups_wins(parked_call, bob, carol):
    results = await asyncio.gather(
        bob.start_call("701"), carol.start_call("701"), return_exceptions=True
    )

    errors = [str(result) for result in results if isinstance(result, ApiCallError)]
    assert errors == ["park_slot_empty"]


async def test_parked_party_hanging_up_frees_the_slot(parked_call, bob):
    await parked_call.hang_up()

    assert await list_slots(bob) == []


async def test_parked_party_cannot_pick_itself_up(parked_call, alice):
    with pytest.raises(ApiCallError, match="own_number"):
        await alice.start_call("701")


async def test_unclaimed_call_rings_the_parker_after_120_seconds(harness, parked_call, bob):
    await harness.advance_time(119)
    assert await bob.find_ringing_call() is None

    await harness.advance_time(1)

    assert await list_slots(bob) == []
    assert harness.are_bridged(parked_call, await bob.answer_call())


async def test_hanging_up_during_the_ring_back_stops_the_ringing(harness, parked_call, bob):
    await harness.advance_time(120)

    await parked_call.hang_up()

    assert await bob.list_calls() == []


async def test_call_ends_if_its_parker_has_been_disabled(harness, parked_call, bob):
    await harness.update_user(bob, is_disabled=True)

    await harness.advance_time(120)

    assert await parked_call.get_fields("state") == "ended"


async def test_full_parking_lot_keeps_the_call(harness, factory, parked_call, bob, carol):
    await factory.update_company(last_park_slot=701)
    carol_call, bob_call = await carol.connect_call(bob)

    with pytest.raises(ApiCallError, match="parking_lot_full"):
        await bob_call.send_command("park")

    assert harness.are_bridged(carol_call, bob_call)
