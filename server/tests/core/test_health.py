from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from deskline.phone_server.types import PhoneServerHealth
from tests.support.databases import refuse_connections


def find_check(response, name):
    return next(check for check in response.json()["checks"] if check["name"] == name)


def set_phone_server_health(phone_server, **fields):
    async def get_health():
        return replace(PhoneServerHealth(True, "Asterisk", "22.10.0", True), **fields)

    phone_server.get_health = get_health


async def test_working_server_is_ok(client, phone_server):
    set_phone_server_health(phone_server)

    response = await client.get("/health")

    assert (response.status_code, response.json()["status"]) == (200, "ok")


@pytest.mark.parametrize(
    ("fields", "expected_advice"),
    [
        ({"is_connected": False}, "ASTERISK_URL"),
        ({"version": "20.5.0"}, "Upgrade to 22"),
        ({"has_opus_codec": False}, "codec_opus"),
    ],
)
async def test_phone_server_problem_says_what_to_fix(client, phone_server, fields, expected_advice):
    set_phone_server_health(phone_server, **fields)

    response = await client.get("/health")

    assert response.status_code == 503
    assert expected_advice in find_check(response, "Phone server")["detail"]


@pytest.mark.private_database
async def test_unreachable_database_is_reported(client, context):
    await refuse_connections(context)

    response = await client.get("/health")

    assert response.status_code == 503
    assert "DATABASE_URL" in find_check(response, "Database")["detail"]


@pytest.mark.parametrize("sms_gateway", [None])
@pytest.mark.parametrize(("sms_enabled", "expected_status"), [(False, "off"), (True, "failing")])
async def test_missing_sms_gateway_fails_only_with_sms_enabled(
    client, factory, sms_gateway, sms_enabled, expected_status
):
    await factory.update_company(sms_enabled=sms_enabled)

    assert find_check(await client.get("/health"), "SMS gateway")["status"] == expected_status


async def test_remote_client_gets_no_details(app, settings):
    async with AsyncClient(transport=ASGITransport(app, client=("192.0.2.1", 1))) as client:
        response = await client.get(f"{settings.public_url}/health")

    assert {check["detail"] for check in response.json()["checks"]} == {None}
