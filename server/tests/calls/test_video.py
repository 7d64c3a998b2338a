import pytest

from tests.support.call_clients import ApiCallError


@pytest.fixture(autouse=True)
async def enable_video(factory):
    await factory.update_company(video_enabled=True)


@pytest.fixture
async def video_calls(alice, bob):
    calls = await alice.connect_call(bob, isVideo=True)
    for call in calls:
        await call.replace_leg(is_video=True)
    return calls


async def test_video_call_asks_both_devices_for_new_legs_once_answered(alice, bob):
    calls = await alice.connect_call(bob, isVideo=True)

    for call in calls:
        assert await call.get_fields("isVideo", "needsNewLeg") == (True, True)


async def test_added_video_leaves_the_other_camera_off(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await alice_call.send_command("video", isCameraOn=True)

    fields = await bob_call.get_fields("needsNewLeg", "isCameraOn", "isRemoteCameraOn")
    assert fields == (True, False, True)


async def test_first_video_leg_waits_while_the_audio_goes_on(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob, isVideo=True)
    audio_leg = alice_call.leg

    await alice_call.replace_leg(is_video=True)

    assert await alice_call.get_fields("needsNewLeg", "hasPendingLeg") == (False, True)
    assert harness.are_bridged(audio_leg, bob_call)


async def test_handoff_moves_both_legs_into_a_new_bridge(harness, video_calls):
    alice_call, bob_call = video_calls
    old_bridge_id = alice_call.leg.bridge_id
    await alice_call.replace_leg(is_video=True)
    assert await bob_call.get_fields("needsNewLeg")

    await bob_call.replace_leg(is_video=True)

    assert harness.are_bridged(alice_call, bob_call)
    assert alice_call.leg.bridge_id != old_bridge_id
    assert await alice_call.get_fields("needsNewLeg", "hasPendingLeg") == (False, False)


async def test_handoff_does_not_depend_on_the_other_device(harness, video_calls):
    alice_call, bob_call = video_calls
    await alice_call.replace_leg(is_video=True)

    await harness.advance_time(3)

    assert harness.are_bridged(alice_call, bob_call)


async def test_transfer_turns_the_transferees_camera_off(video_calls, carol):
    alice_call, bob_call = video_calls

    await bob_call.send_command("transfer", target="103")

    assert await alice_call.get_fields("isVideo", "isCameraOn") == (False, False)


async def test_records_show_a_video_call(video_calls, alice, bob):
    await video_calls[0].hang_up()

    assert (await alice.list_records())[0]["isVideo"]
    assert (await bob.list_records())[0]["isVideo"]


async def test_video_call_answered_on_a_desk_phone_is_an_audio_call(harness, alice, bob):
    await harness.update_user(bob, desk_phone="desk102")
    call = await alice.start_call("102", isVideo=True)

    await harness.answer_channel("desk102")

    assert await call.get_fields("isVideo", "isCameraOn", "canAddVideo") == (False, False, False)


async def test_video_cannot_be_added_to_an_external_call(harness, alice):
    await harness.receive_external_call("101")
    call = await alice.answer_call()

    with pytest.raises(ApiCallError, match="video_unavailable"):
        await call.send_command("video", isCameraOn=True)


async def test_video_call_is_refused_while_disabled(factory, alice, bob):
    await factory.update_company(video_enabled=False)

    with pytest.raises(ApiCallError, match="video_not_allowed"):
        await alice.start_call("102", isVideo=True)


async def test_camera_is_refused_while_video_is_disabled(factory, alice, bob):
    call, _ = await alice.connect_call(bob)
    await factory.update_company(video_enabled=False)

    with pytest.raises(ApiCallError, match="video_not_allowed"):
        await call.send_command("video", isCameraOn=True)
