"""Sends the server SIGKILL in each state of a call, and starts a new process."""

import io

import pytest

from dev.media.samples import read_samples
from dev.media.sounds import HOLD_MUSIC_BASS_HZ
from tests.faults.process.harness import (
    FRESH_FRAME_COUNT,
    wait_for_call_end,
    wait_for_continued_tone,
)
from tests.support.tones import has_tone, wait_for_tone
from tests.support.waiting import wait_until


async def test_connected_call_keeps_its_audio_and_is_recorded_once(harness, server, alice, bob):
    alice_call, bob_call = await harness.connect_call(alice, bob)

    server.kill()
    await harness.wait_for_continued_audio(alice_call, bob_call)
    await server.start()
    await harness.wait_for_continued_audio(alice_call, bob_call)
    await alice_call.hang_up()

    assert await alice.list_results() == [("out", "answered", "102")]
    assert await bob.list_results() == [("in", "answered", "101")]


async def test_attended_transfer_can_be_completed(harness, server, alice, bob, carol):
    alice_call, bob_call = await harness.connect_call(alice, bob)
    consultation = await bob_call.start_consultation("103")
    carol_call = await carol.answer_call()
    await harness.wait_for_two_way_audio(consultation, carol_call)

    server.kill()
    await harness.wait_for_continued_audio(consultation, carol_call)
    await server.start()
    await bob_call.send_command("consultation/complete")

    await harness.wait_for_two_way_audio(alice_call, carol_call)
    await alice_call.hang_up()
    assert [len(await phone.list_records()) for phone in (alice, bob, carol)] == [1, 2, 1]


async def test_transfer_that_was_committed_just_before_the_kill_connects(
    harness, server, alice, bob, carol
):
    alice_call, bob_call = await harness.connect_call(alice, bob)
    await bob_call.send_command("transfer", target="103")

    server.kill()
    await server.start()

    await harness.wait_for_two_way_audio(alice_call, await carol.answer_call())


async def test_parked_caller_hears_music_and_rings_back_at_the_deadline(
    harness, server, alice, bob
):
    alice_call, bob_call = await harness.connect_call(alice, bob)
    await bob_call.send_command("park")
    await wait_for_tone(alice_call.leg, HOLD_MUSIC_BASS_HZ)

    server.kill()
    await wait_for_continued_tone(alice_call.leg, HOLD_MUSIC_BASS_HZ)
    await harness.expire_deadlines()
    await server.start()

    await wait_until(bob.find_ringing_call, "the parked call to ring back")
    await harness.wait_for_two_way_audio(alice_call, await bob.answer_call())


async def test_ringing_call_can_be_answered(harness, server, alice, bob):
    alice_call = await alice.start_call("102")
    await wait_until(lambda: alice_call.leg.peer.is_connected)

    server.kill()
    await server.start()

    await harness.wait_for_two_way_audio(alice_call, await bob.answer_call())


async def test_ringing_call_is_missed_once_at_the_deadline(harness, server, alice, bob):
    await alice.start_call("102")
    bob_call = await bob.find_ringing_call()

    server.kill()
    await harness.expire_deadlines()
    await server.start()

    await wait_for_call_end(bob_call)
    assert await bob.list_results() == [("in", "missed", "101")]


@pytest.fixture
async def voicemail_call(harness, ari_client, alice, bob):
    """Alice's call, of which Asterisk has recorded one second for Bob."""
    await harness.update_user(bob, manual_status="dnd")
    call = await alice.start_call("102")
    await wait_until(lambda: ari_client.get("recordings/stored"), "the recording to start")
    [channel] = await ari_client.get("channels")

    async def count_packets():
        return (await ari_client.get(f"channels/{channel['id']}/rtp_statistics"))["rxcount"]

    expected_count = await count_packets() + FRESH_FRAME_COUNT

    async def has_enough_packets():
        return await count_packets() >= expected_count

    await wait_until(has_enough_packets, "one second of audio")
    return call


async def check_voicemail_is_stored_once(harness, phone, call):
    async def list_voicemails():
        return (await phone.send_request("GET", "/voicemails"))["items"]

    [voicemail] = await wait_until(list_voicemails, "a voicemail")
    audio = io.BytesIO((await phone.device.get(f"/files/{voicemail['audioKey']}")).content)
    assert has_tone(read_samples(audio), harness.get_tone_hz(call))
    assert await phone.list_results() == [("in", "missed", "101")]


async def test_voicemail_that_outlasts_the_outage_is_stored(harness, server, bob, voicemail_call):
    server.kill()
    await server.start()
    await voicemail_call.hang_up()

    await check_voicemail_is_stored_once(harness, bob, voicemail_call)


async def test_voicemail_that_ends_during_the_outage_is_stored(
    harness, server, ari_client, bob, voicemail_call
):
    [channel] = await ari_client.get("channels")

    server.kill()
    await ari_client.delete_if_present(f"channels/{channel['id']}")
    await server.start()

    await check_voicemail_is_stored_once(harness, bob, voicemail_call)
