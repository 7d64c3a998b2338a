import pytest

from deskline.phone_server.types import CallerId, HangUpCause


@pytest.fixture(autouse=True)
async def assign_desk_phone(harness, bob):
    await harness.update_user(bob, desk_phone="desk102")


async def test_desk_phone_rings_with_the_app(harness, alice, bob):
    await alice.start_call("102")

    assert harness.phone_server.get_dialed_channel("desk102").caller_id == CallerId("101", "Alice")
    assert await bob.find_ringing_call()


async def test_answer_in_the_app_stops_the_desk_phone(harness, alice, bob):
    await alice.connect_call(bob)

    assert harness.phone_server.get_dialed_channel("desk102") is None


async def test_answer_on_the_desk_phone_is_not_missed(harness, alice, bob):
    call = await alice.start_call("102")

    channel = await harness.answer_channel("desk102")

    assert harness.are_bridged(call, channel)
    await harness.end_channel(channel)
    assert await bob.list_results() == [("in", "answered", "101")]


async def test_unreachable_desk_phone_leaves_the_app_ringing(harness, alice, bob):
    call = await alice.start_call("102")

    await harness.end_channel(
        harness.phone_server.get_dialed_channel("desk102"), HangUpCause.FAILED
    )

    assert harness.are_bridged(call, await bob.answer_call())


async def test_call_from_the_desk_phone_belongs_to_its_user(harness, alice, bob):
    await harness.receive_external_call("101", "desk102", endpoint_name="desk102")

    await (await alice.answer_call()).hang_up()

    assert await alice.list_results() == [("in", "answered", "102")]
    assert await bob.list_results() == [("out", "answered", "101")]
