from io import BytesIO

from dev.media.samples import read_samples
from dev.media.sounds import BEEP_HZ, HOLD_MUSIC_BASS_HZ, RINGBACK_HZ
from tests.support.tones import has_tone, wait_for_packets, wait_for_tone, wait_for_tone_to_end
from tests.support.waiting import wait_until


async def connect_with_audio(harness, caller, callee):
    calls = await caller.connect_call(callee)
    await harness.wait_for_two_way_audio(*calls)
    return calls


async def add_video(caller_call, callee_call):
    await caller_call.send_command("video", isCameraOn=True)
    await replace_video_legs(caller_call, callee_call)


async def replace_video_legs(*calls):
    for call in calls:
        await call.replace_leg(is_video=True)
    await wait_for_video(*calls)


async def wait_for_video(*calls):
    for call in calls:
        call.leg.received_video_frame_count = 0
    await wait_until(
        lambda: all(call.leg.received_video_frame_count > 2 for call in calls), "video"
    )


async def read_recording(phone):
    [record] = await phone.list_records()
    response = await phone.device.get(f"/files/{record['recordingId']}")
    return read_samples(BytesIO(response.content))


async def test_caller_hears_ringback_and_then_the_callee(harness, alice, bob):
    alice_call = await alice.start_call("102")
    await wait_for_tone(alice_call.leg, RINGBACK_HZ[0])

    bob_call = await bob.answer_call()

    await harness.wait_for_two_way_audio(alice_call, bob_call)


async def test_repeated_hold_plays_music_and_resume_restores_audio(harness, alice, bob):
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)

    for _ in range(3):
        await alice_call.send_command("hold")
        await wait_for_tone(
            bob_call.leg, HOLD_MUSIC_BASS_HZ, without_hz=harness.get_tone_hz(alice_call)
        )
        await wait_for_tone_to_end(alice_call.leg, harness.get_tone_hz(bob_call))
        await alice_call.send_command("resume")
        await harness.wait_for_two_way_audio(alice_call, bob_call)


async def test_blind_transfer_connects_the_transferee_to_the_target(harness, alice, bob, carol):
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)

    await bob_call.send_command("transfer", target="103")

    await wait_for_tone(alice_call.leg, RINGBACK_HZ[0])
    await harness.wait_for_two_way_audio(alice_call, await carol.answer_call())


async def test_attended_transfer_connects_the_transferee_to_the_target(harness, alice, bob, carol):
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    consultation = await bob_call.start_consultation("103")
    carol_call = await carol.answer_call()
    await harness.wait_for_two_way_audio(consultation, carol_call)
    await wait_for_tone(
        alice_call.leg, HOLD_MUSIC_BASS_HZ, without_hz=harness.get_tone_hz(bob_call)
    )

    await bob_call.send_command("consultation/complete")

    await harness.wait_for_two_way_audio(alice_call, carol_call)


async def test_parked_caller_hears_music_and_then_whoever_picks_up(harness, alice, bob, carol):
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await bob_call.send_command("park")
    await wait_for_tone(alice_call.leg, HOLD_MUSIC_BASS_HZ)

    carol_call = await carol.start_call("701")

    await harness.wait_for_two_way_audio(alice_call, carol_call)


async def test_replaced_leg_carries_the_audio(harness, alice, bob):
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await alice_call.leg.close()
    await wait_for_tone_to_end(bob_call.leg, harness.get_tone_hz(alice_call))

    await alice_call.replace_leg()

    await harness.wait_for_two_way_audio(alice_call, bob_call)


async def test_video_flows_both_ways_after_a_handoff(harness, factory, alice, bob):
    await factory.update_company(video_enabled=True)
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await add_video(alice_call, bob_call)

    await replace_video_legs(bob_call, alice_call)

    await harness.wait_for_two_way_audio(alice_call, bob_call)


async def test_video_flows_while_the_call_is_recorded(harness, factory, alice, bob):
    await factory.update_company(video_enabled=True, recording_allowed=True)
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await add_video(alice_call, bob_call)

    await alice_call.send_command("recording", isRecording=True)

    await wait_for_tone(bob_call.leg, BEEP_HZ)
    await wait_for_tone_to_end(bob_call.leg, BEEP_HZ)
    await wait_for_video(alice_call, bob_call)


async def test_transferred_video_call_continues_with_audio(harness, factory, alice, bob, carol):
    await factory.update_company(video_enabled=True)
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await add_video(alice_call, bob_call)

    await bob_call.send_command("transfer", target="103")

    await harness.wait_for_two_way_audio(alice_call, await carol.answer_call())


async def test_recording_beeps_and_stores_both_voices(harness, factory, alice, bob):
    await factory.update_company(recording_allowed=True)
    calls = alice_call, bob_call = await connect_with_audio(harness, alice, bob)

    await alice_call.send_command("recording", isRecording=True)
    await wait_for_tone(bob_call.leg, BEEP_HZ)
    await wait_for_tone_to_end(bob_call.leg, BEEP_HZ)
    await harness.wait_for_two_way_audio(*calls)
    await bob_call.hang_up()

    samples = await read_recording(alice)
    assert all(has_tone(samples, harness.get_tone_hz(call)) for call in calls)


async def start_recording_without_bob(harness, factory, alice, bob):
    """Closes Bob's leg first, so that only a later leg can put his tone in the recording."""
    await factory.update_company(recording_allowed=True)
    alice_call, bob_call = await connect_with_audio(harness, alice, bob)
    await bob_call.leg.close()
    await wait_for_tone_to_end(alice_call.leg, harness.get_tone_hz(bob_call))
    await alice_call.send_command("recording", isRecording=True)
    await wait_for_tone(alice_call.leg, BEEP_HZ)
    return alice_call, bob_call


async def talk_and_hang_up(harness, *calls):
    await harness.wait_for_two_way_audio(*calls)
    for party in await harness.list_live_parties():
        await wait_for_packets(harness.phone_server, party.channel_id, 10)
    await calls[0].hang_up()


async def test_recording_stores_the_audio_after_a_handoff(harness, factory, alice, bob):
    alice_call, bob_call = await start_recording_without_bob(harness, factory, alice, bob)

    await bob_call.replace_leg()
    await talk_and_hang_up(harness, alice_call, bob_call)

    assert has_tone(await read_recording(alice), harness.get_tone_hz(bob_call))


async def test_recording_stores_the_audio_after_a_hold(harness, factory, alice, bob):
    alice_call, bob_call = await start_recording_without_bob(harness, factory, alice, bob)
    await bob_call.send_command("hold")
    await wait_for_tone(alice_call.leg, HOLD_MUSIC_BASS_HZ)
    await bob_call.replace_leg()

    await bob_call.send_command("resume")
    await talk_and_hang_up(harness, alice_call, bob_call)

    assert has_tone(await read_recording(alice), harness.get_tone_hz(bob_call))
