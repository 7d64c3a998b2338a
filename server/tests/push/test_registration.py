import asyncio

import pytest

from tests.push.factories import (
    deliver_alert,
    deliver_call_push,
    get_pushed_tokens,
    register_token,
)


@pytest.fixture
async def iphone(factory):
    device = await factory.create_device()
    await register_token(device, "voip", "apns_voip")
    await register_token(device, "alert", "apns_alert")
    return device


async def test_call_rings_every_device_of_the_user(context, factory, push_sender, iphone):
    await register_token(await factory.create_device(iphone.user), "android")
    await register_token(await factory.create_device(), "colleague")

    await deliver_call_push(context, iphone.user)

    assert get_pushed_tokens(push_sender) == ["android", "voip"]


async def test_alert_never_uses_the_voip_token(context, push_sender, iphone):
    await deliver_alert(context, iphone.user)

    assert get_pushed_tokens(push_sender) == ["alert"]


async def test_new_token_replaces_the_previous_one(context, push_sender, iphone):
    await register_token(iphone, "new-voip", "apns_voip")

    await deliver_call_push(context, iphone.user)

    assert get_pushed_tokens(push_sender) == ["new-voip"]


async def test_phone_taken_over_by_another_user_gets_nothing_for_the_first(
    context, factory, push_sender, iphone
):
    await register_token(await factory.create_device(), "voip", "apns_voip")

    await deliver_call_push(context, iphone.user)
    await deliver_alert(context, iphone.user)

    assert get_pushed_tokens(push_sender) == []


async def test_concurrent_registrations_of_one_token_leave_one(context, factory, push_sender):
    user = await factory.create_user()
    devices = [await factory.create_device(user) for _ in range(3)]

    await asyncio.gather(*(register_token(device, "android") for device in devices))

    await deliver_call_push(context, user)
    assert get_pushed_tokens(push_sender) == ["android"]


async def test_unregister_stops_pushes(context, push_sender, iphone):
    await iphone.delete("/push-tokens")

    await deliver_call_push(context, iphone.user)

    assert get_pushed_tokens(push_sender) == []


async def test_logout_stops_pushes(context, client, push_sender, iphone):
    await client.post("/auth/logout", json={"refreshToken": iphone.tokens.refresh_token})

    await deliver_call_push(context, iphone.user)

    assert get_pushed_tokens(push_sender) == []


async def test_unregister_makes_a_user_without_a_socket_offline(factory, iphone):
    socket = await factory.open_socket(await factory.create_device())

    await iphone.delete("/push-tokens")

    [event] = await socket.drain_events("presence.changed")
    [change] = event["changes"]
    assert (change["userId"], change["presence"]) == (str(iphone.user.id), "offline")


@pytest.mark.parametrize("token", ["", "../other", "a b", "a\n", "a?b", "a" * 1025])
async def test_malformed_token_is_refused(iphone, token):
    response = await iphone.put("/push-tokens", json={"kind": "apns_voip", "token": token})

    assert (response.status_code, response.json()["field"]) == (422, "token")
