"""A request to the phone server that hangs must not hold the lock that all calls share."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from deskline.phone_server.events import ConnectionEstablished


@pytest.fixture
def block_method(harness, monkeypatch):
    """Inside the block the method hangs. Yields an event that is set once it has been called."""

    @asynccontextmanager
    async def block_method(name):
        method = getattr(harness.phone_server, name)
        was_called, is_released = asyncio.Event(), asyncio.Event()

        async def call_when_released(*args):
            was_called.set()
            await is_released.wait()
            return await method(*args)

        monkeypatch.setattr(harness.phone_server, name, call_when_released)
        try:
            yield was_called
        finally:
            is_released.set()

    return block_method


async def test_dialplan_lookup_does_not_hold_the_lock(harness, block_method, alice, bob):
    call, _ = await alice.connect_call(bob)
    harness.phone_server.dialplan_numbers.add("8000")

    async with block_method("has_dialplan_number") as was_called:
        transfer = asyncio.create_task(call.send_command("transfer", target="8000"))
        await was_called.wait()
        is_locked = harness.context.calls.transaction_lock.locked()
    await transfer

    assert not is_locked


async def test_reconciliation_waits_for_a_response_without_the_lock(harness, block_method):
    async with block_method("list_channels") as was_called:
        harness.phone_server.publish(ConnectionEstablished())
        await was_called.wait()

        assert not harness.context.calls.transaction_lock.locked()
