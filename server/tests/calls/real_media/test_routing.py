import pytest

from deskline.phone_server.types import CallerId
from dev.media.sounds import HOLD_MUSIC_BASS_HZ
from dev.phone_server.simulated_numbers import SIMULATED_TONE_HZ, TONE_NUMBER
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until

pytestmark = pytest.mark.parametrize("phone_server", ["asterisk"], indirect=True)


async def test_forwarding_always_reaches_an_external_number(harness, alice, bob):
    await harness.update_user(bob, forwarding_mode="always", forwarding_target=TONE_NUMBER)

    call = await alice.start_call("102")

    await wait_for_tone(call.leg, SIMULATED_TONE_HZ)


async def test_forwarding_when_busy_reaches_a_colleague(harness, alice, bob, carol):
    await harness.update_user(bob, forwarding_mode="busy", forwarding_target="103")
    await bob.start_call(TONE_NUMBER)

    call = await alice.start_call("102")

    await harness.wait_for_two_way_audio(call, await carol.answer_call())


async def test_forwarding_on_no_answer_reaches_a_colleague(harness, alice, bob, carol):
    await harness.update_user(
        bob, forwarding_mode="no_answer", forwarding_target="103", forwarding_ring_sec=5
    )
    call = await alice.start_call("102")

    await harness.advance_time(5)

    await harness.wait_for_two_way_audio(call, await carol.answer_call())


async def test_forwarding_to_a_number_that_the_dialplan_lacks_reaches_voicemail(
    harness, alice, bob
):
    await harness.update_user(bob, forwarding_mode="always", forwarding_target="9999")

    call = await alice.start_call("102")

    await wait_until(lambda: call.get_fields("hasReachedVoicemail"))


async def test_queued_caller_hears_music_and_then_the_agent(harness, alice, bob):
    await harness.create_queue([bob])
    call = await alice.start_call("600")
    await wait_for_tone(call.leg, HOLD_MUSIC_BASS_HZ)

    agent_call = await bob.answer_call()

    await harness.wait_for_two_way_audio(call, agent_call)


async def test_external_caller_reaches_an_agent_through_the_queue(
    harness, bob, start_incoming_call
):
    await harness.create_queue([bob])
    await start_incoming_call(CallerId(TONE_NUMBER), "600")
    agent_call = await wait_until(bob.find_ringing_call)

    await agent_call.answer()

    await wait_for_tone(agent_call.leg, SIMULATED_TONE_HZ)
