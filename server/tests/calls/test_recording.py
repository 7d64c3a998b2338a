from io import BytesIO

import pytest

from deskline.phone_server.types import BuiltInSound
from dev.media.samples import SAMPLE_RATE, read_samples
from tests.support.call_clients import ApiCallError

# The length of each recording of the stub.
SEGMENT_SEC = 2


@pytest.fixture
async def calls(factory, alice, bob):
    """Alice's call, which she records, and Bob's."""
    await factory.update_company(recording_allowed=True, video_enabled=True)
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("recording", isRecording=True)
    return alice_call, bob_call


async def get_recording_path(phone):
    [record] = await phone.list_records()
    return f"/files/{record['recordingId']}"


async def get_recording_duration_sec(phone):
    response = await phone.device.get(await get_recording_path(phone))
    return round(len(read_samples(BytesIO(response.content))) / SAMPLE_RATE)


@pytest.mark.usefixtures("calls")
async def test_start_of_a_recording_plays_the_tone(harness):
    assert harness.phone_server.played_sources == [BuiltInSound.BEEP]


async def test_both_parties_get_the_indicator(calls):
    assert await calls[0].get_fields("isRecording", "isRemoteRecording") == (True, False)
    assert await calls[1].get_fields("isRecording", "isRemoteRecording") == (False, True)


async def test_recording_is_stored_when_the_call_ends(calls, alice):
    await calls[1].hang_up()

    assert await get_recording_duration_sec(alice) == SEGMENT_SEC


async def test_stored_recording_is_deleted_from_the_phone_server(harness, calls):
    await calls[1].hang_up()

    assert harness.phone_server.finished_recording_names == set()


async def test_only_the_user_who_recorded_can_play_it(calls, alice, bob):
    await calls[0].hang_up()

    assert (await bob.list_records())[0]["recordingId"] is None
    assert (await bob.device.get(await get_recording_path(alice))).status_code == 404


async def test_restarted_recording_joins_the_first_part(calls, alice):
    await calls[0].send_command("recording", isRecording=False)
    await calls[0].send_command("recording", isRecording=True)

    await calls[0].hang_up()

    assert await get_recording_duration_sec(alice) == 2 * SEGMENT_SEC


async def test_recording_continues_through_a_handoff(harness, calls):
    await calls[0].replace_leg()

    assert [*harness.phone_server.state.live_recordings.values()] == [calls[0].leg.bridge_id]


async def test_peers_leg_stays_in_the_recorded_bridge_during_a_handoff(calls):
    join_count = calls[1].leg.join_count

    await calls[0].replace_leg()

    assert calls[1].leg.join_count == join_count


@pytest.mark.parametrize("holder_index", [0, 1])
async def test_recording_pauses_during_a_hold(harness, calls, holder_index):
    await calls[holder_index].send_command("hold")

    assert harness.phone_server.state.live_recordings == {}
    assert await calls[0].get_fields("isRecording")


@pytest.mark.parametrize("holder_index", [0, 1])
async def test_recording_has_the_parts_before_and_after_a_hold(calls, alice, holder_index):
    await calls[holder_index].send_command("hold")
    await calls[holder_index].send_command("resume")

    await calls[0].hang_up()

    assert await get_recording_duration_sec(alice) == 2 * SEGMENT_SEC


async def test_recording_is_stored_when_the_call_ends_on_hold(calls, alice):
    await calls[0].send_command("hold")

    await calls[0].hang_up()

    assert await get_recording_duration_sec(alice) == SEGMENT_SEC


async def test_recording_follows_added_video_into_its_bridge(harness, calls):
    await calls[0].send_command("video", isCameraOn=True)

    for call in calls:
        await call.replace_leg(is_video=True)

    assert [*harness.phone_server.state.live_recordings.values()] == [calls[0].leg.bridge_id]


async def test_recording_stops_before_a_transfer_target_joins(harness, calls, carol):
    await calls[1].send_command("transfer", target="103")

    assert harness.phone_server.state.live_recordings == {}
    assert not await calls[0].get_fields("isRecording")


async def test_recording_is_stored_once_the_phone_server_is_back(harness, calls, alice, logs):
    harness.phone_server.is_available = False
    await calls[0].hang_up()
    logs.clear()

    harness.phone_server.is_available = True
    await harness.advance_time(2)

    assert await get_recording_duration_sec(alice) == SEGMENT_SEC


async def test_recording_is_refused_when_the_company_forbids_it(factory, alice, bob):
    await factory.update_company(recording_allowed=False)
    call, _ = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match="recording_not_allowed"):
        await call.send_command("recording", isRecording=True)


async def test_recording_cannot_start_while_the_other_party_cannot_hear_the_tone(calls):
    await calls[0].send_command("hold")

    with pytest.raises(ApiCallError, match="invalid_call_state"):
        await calls[1].send_command("recording", isRecording=True)
