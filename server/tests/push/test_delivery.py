"""The push service and the production senders together, against the local push servers."""

import asyncio

import pytest
from sqlalchemy import select
from starlette.responses import Response

from deskline.push.models import PushToken
from deskline.push.platform_sender import PlatformPushSender
from tests.push.factories import create_call_push, deliver_alert, deliver_call_push, register_token


@pytest.fixture
def push_sender(http2_client, apns_sender, fcm_sender):
    return PlatformPushSender(http2_client, apns_sender, fcm_sender)


@pytest.fixture
async def android(factory, fcm_server):
    device = await factory.create_device()
    fcm_server.device_tokens.add("android")
    await register_token(device, "android")
    return device


async def test_dead_token_is_deleted(context, factory, android):
    await register_token(await factory.create_device(android.user), "uninstalled")

    await deliver_call_push(context, android.user)

    async with context.database.open_session() as session:
        assert list(await session.scalars(select(PushToken.token))) == ["android"]


async def test_stalled_apns_delays_neither_the_commit_nor_android(
    context, factory, apns_server, fcm_server, android
):
    await register_token(await factory.create_device(android.user), "iphone", "apns_voip")
    release_event = apns_server.blocked_tokens["iphone"] = asyncio.Event()
    apns_server.device_tokens["iphone"] = ("production", "voip")

    async with context.database.open_session() as session:
        context.push.send_incoming_call(session, create_call_push(user_id=android.user.id))
    await asyncio.wait_for(fcm_server.accepted_event.wait(), 20)

    assert apns_server.accepted_requests == []
    release_event.set()


async def test_rolled_back_transaction_sends_nothing(context, fcm_server, android):
    async with context.database.open_session() as session:
        context.push.send_incoming_call(session, create_call_push(user_id=android.user.id))
        await session.rollback()

    await context.background_tasks.wait_until_idle()
    assert fcm_server.accepted_messages == []


async def test_call_push_is_retried_after_a_server_error(
    context, fcm_server, android, advance_time
):
    fcm_server.forced_responses.append(Response(status_code=503))
    await deliver_call_push(context, android.user)

    await advance_time(seconds=0)

    assert len(fcm_server.accepted_messages) == 1


async def test_retries_end_after_four_attempts(context, fcm_server, android, advance_time):
    fcm_server.forced_responses.extend([Response(status_code=503)] * 5)
    await deliver_alert(context, android.user)

    await advance_time(hours=2)

    assert len(fcm_server.forced_responses) == 1


async def test_alert_retry_waits_for_retry_after(context, fcm_server, android, advance_time):
    fcm_server.forced_responses.append(Response(status_code=429, headers={"Retry-After": "90"}))
    await deliver_alert(context, android.user)

    await advance_time(seconds=89)
    assert fcm_server.accepted_messages == []
    await advance_time(seconds=1)
    assert len(fcm_server.accepted_messages) == 1


async def test_call_push_is_dropped_if_retry_after_outlasts_the_ring(
    context, fcm_server, android, advance_time
):
    fcm_server.forced_responses.append(Response(status_code=429, headers={"Retry-After": "60"}))
    await deliver_call_push(context, android.user)

    await advance_time(minutes=5)

    assert fcm_server.accepted_messages == []


async def test_retry_skips_a_phone_that_has_unregistered(
    context, fcm_server, android, advance_time
):
    fcm_server.forced_responses.append(Response(status_code=503))
    await deliver_alert(context, android.user)

    await android.delete("/push-tokens")
    await advance_time(minutes=5)

    assert fcm_server.accepted_messages == []


async def test_health_reports_the_last_failure(context, push_sender, fcm_server, android):
    fcm_server.forced_responses.append(Response(status_code=403))

    await deliver_alert(context, android.user)

    apns_health, fcm_health = await push_sender.check_health()
    assert (apns_health.is_healthy, fcm_health.is_healthy) == (True, False)
    assert "403" in fcm_health.detail
