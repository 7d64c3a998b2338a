import asyncio

import pytest

from deskline.push.models import PushToken
from deskline.push.schemas import ApnsEnvironment, PushTokenKind


@pytest.fixture
async def socket(factory, device):
    return await factory.open_socket(device)


@pytest.fixture
async def observer(factory, socket):
    """The socket of a colleague, opened after the user's."""
    return await factory.open_socket(await factory.create_device())


@pytest.fixture
async def register_push_token(factory, device, clock):
    await factory.save_row(
        PushToken(
            device_session_id=device.device_session_id,
            user_id=device.user.id,
            kind=next(iter(PushTokenKind)),
            token="token",
            environment=next(iter(ApnsEnvironment)),
            registered_at=clock.get_time(),
        )
    )


async def drain_presences(socket):
    events = await socket.drain_events("presence.changed")
    return [change["presence"] for event in events for change in event["changes"]]


async def set_on_call(context, user, is_on_call):
    async with context.database.open_session() as session:
        context.presence.set_on_call(session, user.id, is_on_call)
    await context.background_tasks.wait_until_idle()


async def test_status_and_note_reach_colleagues(device, socket, observer):
    await socket.send_request({"type": "presence.set", "status": "busy", "note": " In a\nreview "})

    change = {"userId": str(device.user.id), "presence": "busy", "statusNote": "In a review"}
    assert await observer.drain_events() == [{"type": "presence.changed", "changes": [change]}]


async def test_changes_of_one_commit_share_an_event(context, factory, observer):
    users = [await factory.create_user(), await factory.create_user()]

    async with context.database.open_session() as session:
        for user in users:
            context.presence.set_on_call(session, user.id, True)

    [event] = await observer.drain_events("presence.changed")
    assert {change["userId"] for change in event["changes"]} == {str(user.id) for user in users}


async def test_simultaneous_connection_changes_share_an_event(context, factory, observer):
    users = [await factory.create_user(), await factory.create_user()]

    await asyncio.gather(*(context.presence.publish_connection_change(user.id) for user in users))

    [event] = await observer.drain_events("presence.changed")
    assert {change["userId"] for change in event["changes"]} == {str(user.id) for user in users}


async def test_status_is_saved(device, socket):
    await socket.send_request({"type": "presence.set", "status": "dnd", "note": ""})

    assert (await device.get("/me")).json()["status"] == {"status": "dnd", "note": None}


async def test_unchanged_status_is_not_broadcast(socket, observer):
    await socket.send_request({"type": "presence.set", "status": "available"})

    assert await drain_presences(observer) == []


@pytest.mark.parametrize(
    ("field", "value"), [("note", "x" * 81), ("note", "a\x00b"), ("status", "on_call")]
)
async def test_invalid_status_names_field(socket, observer, field, value):
    reply = await socket.send_request({"type": "presence.set", "status": "busy", field: value})

    assert reply["error"]["field"] == field
    assert await drain_presences(observer) == []


async def test_on_call_overrides_manual_status_until_call_ends(context, device, socket, observer):
    await set_on_call(context, device.user, True)
    await socket.send_request({"type": "presence.set", "status": "busy"})
    await set_on_call(context, device.user, False)

    assert await drain_presences(observer) == ["on_call", "busy"]


async def test_closing_last_socket_makes_user_offline(socket, observer):
    await socket.close()

    assert await drain_presences(observer) == ["offline"]


async def test_user_with_another_socket_stays_online(factory, device, socket, observer):
    await factory.open_socket(device)

    await socket.close()

    assert await drain_presences(observer) == []


@pytest.mark.usefixtures("register_push_token")
async def test_user_with_push_registration_stays_online(socket, observer):
    await socket.close()

    assert await drain_presences(observer) == []


@pytest.mark.usefixtures("register_push_token")
async def test_first_socket_of_registered_user_is_not_broadcast(factory, device):
    colleague_socket = await factory.open_socket(await factory.create_device())

    await factory.open_socket(device)

    assert await drain_presences(colleague_socket) == []


@pytest.mark.usefixtures("register_push_token")
async def test_logout_of_sleeping_phone_makes_user_offline(client, device, socket, observer):
    await socket.close()

    await client.post("/auth/logout", json={"refreshToken": device.tokens.refresh_token})

    assert await drain_presences(observer) == ["offline"]
