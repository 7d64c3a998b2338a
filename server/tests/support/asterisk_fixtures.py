"""One Asterisk per test session, and a trunk or desk phone per test. A pytest plugin."""

import pytest

from deskline.asterisk.ari_client import AriClient
from tests.support import baresip
from tests.support.asterisk import create_asterisk_config, create_asterisk_settings, run_asterisk
from tests.support.programs import require_program
from tests.support.waiting import wait_until


@pytest.fixture(scope="session")
def asterisk_config():
    require_program("asterisk")
    with create_asterisk_config() as config, run_asterisk(config):
        yield config


@pytest.fixture
async def asterisk_settings(asterisk_config):
    """The settings of the shared Asterisk, which is emptied after the test."""
    settings = create_asterisk_settings(asterisk_config)
    yield settings
    ari_client = AriClient(settings)
    for collection in ("channels", "bridges", "recordings/stored"):
        for item in await ari_client.get(collection):
            await ari_client.delete_if_present(f"{collection}/{item.get('id') or item['name']}")
    await wait_until(lambda: has_no_channels(ari_client), "Asterisk's channels to end")
    await ari_client.close()


async def has_no_channels(ari_client):
    return await ari_client.get("channels") == []


@pytest.fixture
async def trunk(asterisk_config):
    require_program("baresip")
    with baresip.run_trunk(asterisk_config) as process:
        async with process.open_control() as control:
            yield control


@pytest.fixture
async def desk_phone(asterisk_config):
    require_program("baresip")
    with baresip.run_desk_phone(asterisk_config) as process:
        async with process.open_control() as control:
            yield control
