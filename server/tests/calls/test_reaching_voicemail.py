import pytest
from sqlalchemy import select

from deskline.voicemail.models import VoicemailRow


@pytest.fixture
async def greeted_call(alice, bob):
    """Alice's call, which Bob has declined."""
    call = await alice.start_call("102")
    await (await bob.find_ringing_call()).send_command("decline")
    return call


async def list_voicemails(harness):
    async with harness.context.database.open_session() as session:
        return (await session.execute(select(VoicemailRow.user_id, VoicemailRow.from_number))).all()


async def test_declined_call_hears_the_greeting(greeted_call):
    assert greeted_call.leg.sound == "playback"
    assert await greeted_call.get_fields("hasReachedVoicemail", "connectedAt") == (True, None)


async def test_unanswered_external_caller_is_answered_for_the_greeting(harness, bob):
    channel = await harness.receive_external_call("102")

    await harness.advance_time(30)

    assert (channel.is_answered, channel.sound) == (True, "playback")


async def test_message_after_the_greeting_goes_to_the_callee(harness, greeted_call, bob):
    await harness.finish_greetings()

    await greeted_call.hang_up()

    assert await list_voicemails(harness) == [(bob.user.id, "101")]


async def test_hanging_up_during_the_greeting_leaves_nothing(harness, greeted_call):
    await greeted_call.hang_up()

    assert await list_voicemails(harness) == []


async def test_call_ends_when_the_recording_reaches_its_limit(harness, greeted_call):
    await harness.finish_greetings()
    [recording_name] = harness.phone_server.state.live_recordings

    harness.phone_server.finish_recording(recording_name)

    assert await greeted_call.get_fields("state") == "ended"


async def test_call_ends_even_if_the_phone_server_reports_nothing(harness, greeted_call):
    await harness.advance_time(125 + 305)

    assert await greeted_call.get_fields("state") == "ended"


async def test_handoff_keeps_the_message_so_far_and_starts_another(harness, greeted_call):
    await harness.finish_greetings()

    await greeted_call.replace_leg()

    assert len(await list_voicemails(harness)) == 1
    assert greeted_call.leg.sound == "playback"


async def test_do_not_disturb_goes_to_voicemail_as_a_missed_call(harness, alice, bob):
    await harness.update_user(bob, manual_status="dnd")

    call = await alice.start_call("102")

    assert await call.get_fields("hasReachedVoicemail")
    assert await bob.list_results() == [("in", "missed", "101")]


async def test_status_busy_still_rings(harness, alice, bob):
    await harness.update_user(bob, manual_status="busy")

    await alice.start_call("102")

    assert await bob.find_ringing_call()


@pytest.mark.parametrize("is_attended", [False, True])
async def test_unanswered_transfer_reaches_the_targets_voicemail(
    harness, alice, bob, carol, is_attended
):
    alice_call, bob_call = await alice.connect_call(bob)
    if is_attended:
        await bob_call.start_consultation("103")
        await bob_call.send_command("consultation/complete")
    else:
        await bob_call.send_command("transfer", target="103")

    await harness.advance_time(30)

    assert await alice_call.get_fields("hasReachedVoicemail", "remoteName") == (True, "Carol")
    assert await carol.list_results() == [("in", "missed", "101")]


@pytest.mark.parametrize(("is_busy", "expected_result"), [(False, "declined"), (True, "missed")])
async def test_refused_blind_transfer_reaches_the_targets_voicemail(
    alice, bob, carol, is_busy, expected_result
):
    alice_call, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("transfer", target="103")

    await (await carol.find_ringing_call()).send_command("decline", isBusy=is_busy)

    assert await alice_call.get_fields("hasReachedVoicemail")
    assert await carol.list_results() == [("in", expected_result, "101")]


async def test_unanswered_ring_back_reaches_the_parkers_voicemail(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("park")

    await harness.advance_time(120 + 30)

    assert await alice_call.get_fields("hasReachedVoicemail", "remoteName") == (True, "Bob")
