import pytest

from tests.support.call_clients import ApiCallError


@pytest.fixture
async def alice_call(alice, bob):
    return await alice.start_call(bob.extension)


@pytest.fixture
async def bob_call(alice_call, bob):
    call = await bob.find_ringing_call()
    await call.prepare_leg()
    return call


@pytest.fixture
async def tablet_call(harness, alice_call, bob):
    """The same call on Bob's second device."""
    tablet = await harness.create_phone(bob.user)
    return await tablet.find_ringing_call()


def is_alive(harness, leg):
    return leg.id in harness.phone_server.state.channels


async def test_prepared_leg_gets_no_audio(bob_call):
    assert (bob_call.leg.bridge_id, bob_call.leg.sound) == (None, None)


async def test_preparing_a_leg_does_not_answer(bob_call):
    assert await bob_call.get_fields("state", "deviceSessionId") == ("ringing", None)


async def test_answer_bridges_the_prepared_leg(harness, alice_call, bob_call):
    await bob_call.answer_on_prepared_leg()

    assert harness.are_bridged(alice_call, bob_call)


async def test_silent_prepared_leg_outlasts_the_media_timeout(harness, alice_call, bob_call):
    bob_call.leg.is_sending = False
    await harness.advance_time(25)

    await bob_call.answer_on_prepared_leg()
    await harness.advance_time(4)

    assert harness.are_bridged(alice_call, bob_call)


async def test_second_prepared_leg_of_a_device_replaces_the_first(harness, bob_call):
    first_leg = bob_call.leg

    await bob_call.prepare_leg()

    assert (is_alive(harness, first_leg), is_alive(harness, bob_call.leg)) == (False, True)


async def test_answer_hangs_up_the_leg_of_another_device(harness, bob_call, tablet_call):
    await tablet_call.prepare_leg()

    await bob_call.answer_on_prepared_leg()

    assert not is_alive(harness, tablet_call.leg)


async def test_second_device_to_answer_is_refused(bob_call, tablet_call):
    await tablet_call.prepare_leg()
    await bob_call.answer_on_prepared_leg()

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await tablet_call.answer_on_prepared_leg()


async def test_device_cannot_answer_on_the_leg_of_another(bob_call, tablet_call):
    tablet_call.leg = bob_call.leg

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await tablet_call.answer_on_prepared_leg()


async def test_answer_with_a_new_offer_hangs_up_the_prepared_leg(harness, bob_call):
    prepared_leg = bob_call.leg

    await bob_call.answer()

    assert not is_alive(harness, prepared_leg)


async def test_decline_hangs_up_the_prepared_leg(harness, bob_call):
    await bob_call.send_command("decline")

    assert not is_alive(harness, bob_call.leg)


async def test_cancel_hangs_up_the_prepared_leg(harness, alice_call, bob_call):
    await alice_call.hang_up()

    assert not is_alive(harness, bob_call.leg)


async def test_ring_timeout_hangs_up_the_prepared_leg(harness, bob_call):
    await harness.advance_time(31)

    assert not is_alive(harness, bob_call.leg)


async def test_answered_call_refuses_a_prepared_leg(bob_call):
    await bob_call.answer()

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await bob_call.prepare_leg()


async def test_call_rings_on_after_its_prepared_leg_ends(harness, bob_call):
    await harness.end_channel(bob_call.leg)

    assert await bob_call.get_fields("state") == "ringing"


async def test_ended_prepared_leg_cannot_answer(harness, bob_call):
    await harness.end_channel(bob_call.leg)

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await bob_call.answer_on_prepared_leg()


async def test_prepared_leg_survives_a_restart(harness, stop_server, alice_call, bob_call):
    async with stop_server():
        pass

    await bob_call.answer_on_prepared_leg()

    assert harness.are_bridged(alice_call, bob_call)


async def test_restart_drops_a_prepared_leg_that_has_ended(harness, stop_server, bob_call):
    async with stop_server():
        harness.phone_server.end_channel(bob_call.leg)

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await bob_call.answer_on_prepared_leg()
