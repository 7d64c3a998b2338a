import pytest


@pytest.fixture
async def list_presences(harness, factory, bob):
    """Lists the presences that have been broadcast for Bob, whose own status is busy."""
    await harness.update_user(bob, manual_status="busy")
    socket = await factory.open_socket(bob.device)

    async def list_presences():
        events = await socket.drain_events("presence.changed")
        changes = [change for event in events for change in event["changes"]]
        return [change["presence"] for change in changes if change["userId"] == str(bob.user.id)]

    return list_presences


async def test_ringing_does_not_change_presence(list_presences, alice):
    await alice.start_call("102")

    assert await list_presences() == []


async def test_manual_status_returns_after_a_call(list_presences, alice, bob):
    call, _ = await alice.connect_call(bob)

    await call.hang_up()

    assert await list_presences() == ["on_call", "busy"]


async def test_user_stays_on_call_while_another_call_is_held(list_presences, alice, bob, carol):
    await alice.connect_call(bob)
    second_call, _ = await carol.connect_call(bob)

    await second_call.hang_up()

    assert await list_presences() == ["on_call"]
