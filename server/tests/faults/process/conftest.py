"""These tests share one production server, one Asterisk and one database per worker."""

import pytest
from pydantic import SecretStr
from sqlalchemy import delete

from deskline.app import create_app
from deskline.asterisk.ari_client import AriClient
from deskline.clock import SystemClock
from deskline.directory.models import User
from tests.faults.process.harness import ProcessHarness
from tests.faults.process.processes import AsteriskProcess, ServerProcess
from tests.support.asterisk import create_asterisk_config, create_asterisk_settings
from tests.support.databases import create_temporary_database
from tests.support.ports import reserve_port_block
from tests.support.programs import require_program
from tests.support.waiting import wait_until

SECRET_KEY = "test-secret-key-of-at-least-32-characters"


@pytest.fixture(scope="session")
def database_url(template_database_url):
    with create_temporary_database(template_database_url) as url:
        yield url


@pytest.fixture(scope="session")
def rtp_ports():
    """No other program uses them, so a packet capture holds only these tests' calls."""
    return reserve_port_block()


@pytest.fixture(scope="session")
def asterisk(rtp_ports):
    """Is not the other tests' Asterisk, since it gets killed and serves one server at a time."""
    require_program("asterisk")
    with create_asterisk_config() as config:
        rtp_file = config.main_file.with_name("rtp.conf")
        text = rtp_file.read_text().replace("= 20000", f"= {rtp_ports[-1]}")
        rtp_file.write_text(text.replace("= 10000", f"= {rtp_ports[0]}"))
        process = AsteriskProcess(config)
        yield process
        process.kill()


@pytest.fixture(scope="session")
def server_process(asterisk, database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    environment = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": "https://phone.example.com",
        "SECRET_KEY": SECRET_KEY,
        "DATA_DIRECTORY": directory / "data",
        # On a busy machine, a test's phone can take this long to answer or to send audio.
        "RING_TIMEOUT_SEC": 120,
        "MEDIA_TIMEOUT_SEC": 120,
        "REQUEST_LIMIT_PER_SEC": 1_000_000,
        **asterisk.config.get_environment(),
    }
    process = ServerProcess(environment, directory / "server.log")
    yield process
    process.kill()


@pytest.fixture
def server_overrides():
    """A module overrides this fixture to change the server's environment."""
    return {}


@pytest.fixture
def server_command_prefix():
    return []


@pytest.fixture
async def server(asterisk, server_process, server_overrides, server_command_prefix):
    server_process.configure(server_overrides, server_command_prefix)
    await asterisk.start()
    await server_process.start()
    yield server_process
    # pytest shows this output if the test has failed.
    lines = server_process.log_path.read_text().splitlines()
    print(*(line for line in lines if '"level": "info"' not in line), sep="\n")


@pytest.fixture
async def app(settings, gateways):
    """Is never started: it gives the factory the process's database and secret key."""
    settings = settings.model_copy(update={"secret_key": SecretStr(SECRET_KEY)})
    app = create_app(settings, gateways, SystemClock())
    yield app
    database = app.state.context.database
    async with database.open_session() as session:
        await session.execute(delete(User))
    await database.engine.dispose()


@pytest.fixture
async def ari_client(asterisk):
    client = AriClient(create_asterisk_settings(asterisk.config))
    yield client
    await client.close()


@pytest.fixture
async def harness(app, factory, server, asterisk, ari_client):
    """Fails any test that leaks a party or a bridge."""
    harness = ProcessHarness(app, factory, server.url)

    async def is_empty():
        return not (await harness.list_live_parties() or await ari_client.get("bridges"))

    await wait_until(server.is_connected_to_asterisk, "the server to reach Asterisk")
    yield harness
    await harness.close()
    await asterisk.start()
    for channel in await ari_client.get("channels"):
        await ari_client.delete_if_present(f"channels/{channel['id']}")
    await wait_until(is_empty, "every party and bridge to end")


@pytest.fixture
async def alice(harness):
    return await harness.create_phone(extension="101")


@pytest.fixture
async def bob(harness):
    return await harness.create_phone(extension="102")


@pytest.fixture
async def carol(harness):
    return await harness.create_phone(extension="103")
