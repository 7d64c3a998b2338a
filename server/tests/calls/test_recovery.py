import pytest
from sqlalchemy import text

from deskline.directory.models import ManualStatus
from deskline.phone_server.events import ConnectionEstablished


async def rename_table(context, old_name, new_name):
    async with context.database.open_session() as session:
        await session.execute(text(f"ALTER TABLE {old_name} RENAME TO {new_name}"))


def get_presence(harness, phone):
    return harness.context.presence.get_presence(phone.user.id, ManualStatus.AVAILABLE, True)


async def test_call_survives_a_restart_and_is_recorded_once(
    harness, stop_server, clock, alice, bob
):
    alice_call, bob_call = await alice.connect_call(bob)

    async with stop_server():
        clock.advance(seconds=40)

    assert harness.are_bridged(alice_call, bob_call)
    await alice_call.hang_up()
    assert [record["durationSec"] for record in await bob.list_records()] == [40]


async def test_users_are_on_call_again_after_a_restart(harness, stop_server, alice, bob):
    await alice.connect_call(bob)

    async with stop_server():
        pass

    assert get_presence(harness, alice) == "on_call"


async def test_ring_timeout_that_passed_during_the_restart_fires(
    harness, stop_server, clock, alice, bob
):
    await alice.start_call("102")

    async with stop_server():
        clock.advance(seconds=40)
    await harness.advance_time(0)

    assert await bob.list_results() == [("in", "missed", "101")]


async def test_parked_call_rings_back_after_a_restart(harness, stop_server, clock, alice, bob):
    _, bob_call = await alice.connect_call(bob)
    await bob_call.send_command("park")

    async with stop_server():
        clock.advance(seconds=60)
    await harness.advance_time(60)

    assert await bob.find_ringing_call()


async def test_transfer_can_be_completed_after_a_restart(harness, stop_server, alice, bob, carol):
    alice_call, bob_call = await alice.connect_call(bob)
    await bob_call.start_consultation("103")
    carol_call = await carol.answer_call()

    async with stop_server():
        pass
    await bob_call.send_command("consultation/complete")

    assert harness.are_bridged(alice_call, carol_call)


async def test_hang_up_during_the_restart_ends_the_call_normally(harness, stop_server, alice):
    channel = await harness.receive_external_call("101")
    await alice.answer_call()

    async with stop_server():
        harness.phone_server.end_channel(channel)

    assert await alice.list_results() == [("in", "answered", "+12025550143")]


async def test_desk_phone_that_gave_up_during_the_restart_has_no_failed_call(
    harness, stop_server, alice, bob
):
    await harness.update_user(bob, desk_phone="desk102")
    channel = await harness.receive_external_call("101", "desk102", endpoint_name="desk102")

    async with stop_server():
        harness.phone_server.end_channel(channel)

    assert await bob.list_results() == [("out", "missed", "101")]


async def test_answer_during_the_restart_connects_the_call(harness, stop_server, alice):
    call = await alice.start_call("+12025550150")

    async with stop_server():
        harness.phone_server.answer_remotely(
            harness.phone_server.get_dialed_channel("+12025550150")
        )

    assert await call.get_fields("state") == "connected"


async def test_greeting_that_ended_during_the_restart_goes_on_to_record(harness, stop_server, bob):
    await harness.update_user(bob, manual_status="dnd")
    channel = await harness.receive_external_call("102")

    async with stop_server():
        harness.phone_server.state.playbacks.clear()

    assert channel.sound == "recording"


async def test_voicemail_keeps_recording_through_a_restart(harness, stop_server, bob):
    await harness.update_user(bob, manual_status="dnd")
    channel = await harness.receive_external_call("102")
    await harness.finish_greetings()

    async with stop_server():
        pass

    assert [*harness.phone_server.state.live_recordings.values()] == [channel.id]


async def test_channels_and_bridges_of_no_call_are_removed(harness):
    await harness.phone_server.create_bridge("stray-bridge")
    await harness.phone_server.dial_desk_phone("stray-channel", "desk", caller_id=None)

    harness.phone_server.publish(ConnectionEstablished())
    await harness.wait_until_idle()

    assert (
        await harness.phone_server.list_channels()
        == await harness.phone_server.list_bridges()
        == []
    )


async def test_phone_server_restart_fails_the_calls(harness, alice):
    await harness.receive_external_call("101")
    call = await alice.answer_call()

    harness.phone_server.restart()

    assert await call.get_fields("endReason") == "failed"
    assert get_presence(harness, alice) == "available"


async def test_command_that_failed_is_applied_once_the_phone_server_is_back(
    harness, alice, bob, logs
):
    alice_call, bob_call = await alice.connect_call(bob)
    harness.phone_server.is_available = False
    await alice_call.send_command("hold")
    await harness.advance_time(20)
    logs.clear()

    harness.phone_server.is_available = True
    await harness.advance_time(2)

    assert bob_call.leg.sound == "music"


async def test_call_that_arrives_during_reconciliation_rings(harness, alice):
    harness.phone_server.publish(ConnectionEstablished())

    await harness.receive_external_call("101")

    assert await alice.find_ringing_call()


async def test_call_of_a_removed_user_ends(harness, context, alice, bob):
    alice_call, _ = await alice.connect_call(bob)
    async with context.database.open_session() as session:
        await session.delete(await session.merge(bob.user))

    await harness.advance_time(2)

    assert await alice_call.get_fields("endReason") == "remote_hung_up"


@pytest.mark.private_database
async def test_hang_up_during_a_database_failure_is_applied_later(harness, context, alice, logs):
    channel = await harness.receive_external_call("101")
    call = await alice.answer_call()
    await rename_table(context, "call_parties", "unreachable")
    await harness.end_channel(channel)
    await rename_table(context, "unreachable", "call_parties")
    logs.clear()

    await harness.advance_time(2)

    assert await call.get_fields("endReason") == "remote_hung_up"
