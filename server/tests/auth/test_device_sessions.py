import asyncio

import jwt
import pytest

from deskline.realtime.connection import CloseCode
from tests.support.responses import create_bearer_headers, get_error


@pytest.fixture
def refresh_tokens(client):
    return lambda token: client.post("/auth/refresh", json={"refreshToken": token})


@pytest.fixture
def log_out(client):
    return lambda token: client.post("/auth/logout", json={"refreshToken": token})


async def test_request_without_token_is_rejected(client):
    assert get_error(await client.get("/me")) == (401, "access_token_invalid")


async def test_access_token_expires(device, clock, settings):
    clock.advance(seconds=settings.access_token_ttl_sec)

    assert get_error(await device.get("/me")) == (401, "access_token_invalid")


async def test_access_token_states_its_lifetime(device, settings):
    claims = jwt.decode(device.tokens.access_token, options={"verify_signature": False})

    assert claims["exp"] - claims["iat"] == settings.access_token_ttl_sec


async def test_refresh_token_is_not_an_access_token(client, device):
    headers = {"Authorization": f"Bearer {device.tokens.refresh_token}"}

    assert get_error(await client.get("/me", headers=headers)) == (401, "access_token_invalid")


async def test_access_token_is_not_a_refresh_token(device, refresh_tokens):
    assert get_error(await refresh_tokens(device.tokens.access_token)) == (
        401,
        "refresh_token_invalid",
    )


async def test_refresh_rotates_tokens(client, device, refresh_tokens, clock):
    clock.advance(days=90)

    tokens = (await refresh_tokens(device.tokens.refresh_token)).json()

    assert tokens["refreshToken"] != device.tokens.refresh_token
    assert (await client.get("/me", headers=create_bearer_headers(tokens))).status_code == 200


async def test_retry_within_grace_period_returns_same_refresh_token(device, refresh_tokens, clock):
    lost_response = await refresh_tokens(device.tokens.refresh_token)
    clock.advance(minutes=10)

    response = await refresh_tokens(device.tokens.refresh_token)

    assert response.json()["refreshToken"] == lost_response.json()["refreshToken"]


async def test_concurrent_refreshes_all_succeed(device, refresh_tokens):
    responses = await asyncio.gather(
        *(refresh_tokens(device.tokens.refresh_token) for _ in range(10))
    )

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_reuse_after_grace_period_revokes_session(device, refresh_tokens, clock):
    current_token = (await refresh_tokens(device.tokens.refresh_token)).json()["refreshToken"]
    clock.advance(minutes=11)

    assert get_error(await refresh_tokens(device.tokens.refresh_token)) == (
        401,
        "refresh_token_invalid",
    )
    assert get_error(await refresh_tokens(current_token)) == (401, "refresh_token_invalid")


async def test_token_two_rotations_old_has_no_grace_period(device, refresh_tokens):
    second_token = (await refresh_tokens(device.tokens.refresh_token)).json()["refreshToken"]
    await refresh_tokens(second_token)

    assert get_error(await refresh_tokens(device.tokens.refresh_token)) == (
        401,
        "refresh_token_invalid",
    )


async def test_logout_invalidates_access_token(device, log_out):
    await log_out(device.tokens.refresh_token)

    assert get_error(await device.get("/me")) == (401, "access_token_invalid")


async def test_logout_closes_socket(factory, device, log_out):
    socket = await factory.open_socket(device)

    await log_out(device.tokens.refresh_token)

    assert await socket.wait_until_closed() == CloseCode.UNAUTHORIZED


async def test_logout_keeps_other_devices_signed_in(factory, device, log_out):
    other_device = await factory.create_device(device.user)

    await log_out(device.tokens.refresh_token)

    assert (await other_device.get("/me")).status_code == 200


async def test_repeated_logout_succeeds(device, log_out):
    await log_out(device.tokens.refresh_token)

    assert (await log_out(device.tokens.refresh_token)).status_code == 204
