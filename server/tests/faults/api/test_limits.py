import asyncio

import pytest
from fastapi import status
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from deskline.paging import PAGE_SIZE
from tests.faults.api.openapi import OPERATIONS
from tests.support.responses import get_error

REQUEST_LIMIT_PER_SEC = 5
BURST_SIZE = 10 * REQUEST_LIMIT_PER_SEC


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"request_limit_per_sec": REQUEST_LIMIT_PER_SEC})


async def send_burst(device):
    return await asyncio.gather(*(device.get("/me") for _ in range(BURST_SIZE)))


async def test_requests_above_the_rate_are_refused(device):
    refusals = [response for response in await send_burst(device) if response.is_error]

    assert {(*get_error(item), item.headers["Retry-After"]) for item in refusals} == {
        (429, "rate_limited", "1")
    }


async def test_request_is_accepted_again_in_the_next_second(device, clock):
    await send_burst(device)

    clock.advance(seconds=1)

    assert (await device.get("/me")).is_success


async def test_burst_does_not_limit_another_device_of_the_user(factory, device):
    other_device = await factory.create_device(device.user)

    _, response = await asyncio.gather(send_burst(device), other_device.get("/me"))

    assert response.status_code == 200


async def test_socket_events_above_the_rate_are_refused(factory, device):
    socket = await factory.open_socket(device)

    for _ in range(BURST_SIZE):
        socket.send_event({"type": "ping"})

    assert (await socket.receive_event("error"))["error"]["code"] == "rate_limited"


async def test_sockets_above_the_rate_are_told_to_try_again_later(factory, device):
    sockets = [await factory.open_socket() for _ in range(BURST_SIZE)]

    for socket in sockets:
        socket.send_event({"type": "auth", "accessToken": device.tokens.access_token})

    assert await sockets[-1].wait_until_closed() == status.WS_1013_TRY_AGAIN_LATER


async def test_page_size_above_the_limit_is_refused(device):
    operations = [
        operation
        for operation in OPERATIONS
        if any(item["name"] == "limit" for item in operation.definition.get("parameters", []))
    ]

    responses = [
        await device.get(item.path, params={"limit": PAGE_SIZE + 1}) for item in operations
    ]

    assert set(map(get_error, responses)) == {(422, "invalid_request")}


async def test_request_that_gets_no_pooled_connection_is_refused(context, device, monkeypatch):
    def raise_timeout():
        raise PoolTimeoutError

    monkeypatch.setattr(context.database.engine.pool, "connect", raise_timeout)

    assert get_error(await device.get("/me")) == (503, "database_unavailable")
