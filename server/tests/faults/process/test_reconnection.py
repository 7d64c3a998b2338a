import asyncio
import json
import resource

import pytest

from tests.support.bulk_devices import insert_devices
from tests.support.programs import require_condition

PHONE_COUNT = 2000
RECONNECTION_TIMEOUT_SEC = 180


@pytest.fixture(autouse=True)
def raise_open_file_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    needed_limit = PHONE_COUNT + 500
    require_condition(hard_limit >= needed_limit, f"the open file limit is below {needed_limit}")
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, needed_limit), hard_limit))


@pytest.fixture
def server_command_prefix():
    """systemd starts a service with this soft limit."""
    return ["sh", "-c", 'ulimit -S -n 1024 && exec "$@"', "sh"]


@pytest.fixture
async def access_tokens(context):
    """Each is of a different user. Half have no push registration, so their presence changes."""
    extensions = range(5000, 5000 + PHONE_COUNT)
    devices = await insert_devices(context, extensions[::2], has_push_token=True)
    devices += await insert_devices(context, extensions[1::2], has_push_token=False)
    return [device.access_token for device in devices]


async def test_phones_that_connect_at_once_all_get_the_next_event(harness, access_tokens):
    async def wait_for_note(socket):
        while '"statusNote":"Back"' not in await socket.recv():
            pass
        return socket

    async with asyncio.timeout(RECONNECTION_TIMEOUT_SEC):
        sockets = await asyncio.gather(*map(harness.open_socket, access_tokens))
        await sockets[0].send(
            json.dumps({"type": "presence.set", "status": "busy", "note": "Back"})
        )

        assert await asyncio.gather(*map(wait_for_note, sockets)) == sockets
