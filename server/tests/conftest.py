import gc
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from deskline.app import create_app
from deskline.context import Gateways
from deskline.migrations import upgrade_database
from deskline.settings import Settings
from dev.fake_mailer import FakeMailer
from dev.fake_push_sender import FakePushSender
from dev.fake_sms_gateway import FakeSmsGateway
from tests.support.clock import FakeClock, advance_time_and_run_jobs
from tests.support.databases import create_reusable_database, create_temporary_database
from tests.support.factory import Factory
from tests.support.phone_server_stub import PhoneServerStub
from tests.support.ports import find_free_port
from tests.support.transcriber_stub import TranscriberStub

pytest_plugins = ["tests.support.asterisk_fixtures"]


def pytest_collection_finish():
    """Keeps the garbage collector from scanning the imported modules again in every test."""
    gc.freeze()


@pytest.fixture(autouse=True)
def cheap_password_hashing(monkeypatch):
    """A hash names its own parameters, so a server in another process verifies it too."""
    hasher = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)
    monkeypatch.setattr("deskline.auth.passwords.ARGON2", PasswordHash([hasher]))


@pytest.fixture(scope="session")
def template_database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def reusable_database(template_database_url):
    with create_reusable_database(template_database_url) as database:
        yield database


@pytest.fixture
def database_url(request, template_database_url, reusable_database):
    if request.node.get_closest_marker("private_database"):
        with create_temporary_database(template_database_url) as url:
            yield url
    else:
        reusable_database.reset()
        yield reusable_database.url


@pytest.fixture(scope="session")
def internal_url():
    """A real phone server fetches greetings here. Tests that play one serve the app on it."""
    return f"http://127.0.0.1:{find_free_port()}"


@pytest.fixture
def settings(database_url, internal_url, tmp_path):
    return Settings(
        database_url=database_url,
        database_pool_size=2,
        public_url="https://phone.example.com",
        internal_url=internal_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        data_directory=tmp_path / "data",
        # Tests advance the clock by hours, and their devices do not refresh.
        access_token_ttl_sec=30 * 24 * 3600,
        request_limit_per_sec=1_000_000,
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def sms_gateway():
    return FakeSmsGateway()


@pytest.fixture
def phone_server():
    return PhoneServerStub()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def transcriber():
    return TranscriberStub()


@pytest.fixture
def gateways(mailer, phone_server, push_sender, sms_gateway, transcriber):
    return Gateways(
        phone_server=phone_server,
        push_sender=push_sender,
        sms_gateway=sms_gateway,
        mailer=mailer,
        transcriber=transcriber,
    )


@pytest.fixture
async def app(settings, gateways, clock):
    app = create_app(settings, gateways, clock)
    async with app.router.lifespan_context(app):
        app.state.context.scheduler.pause()
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app, settings):
    """An HTTP client with no credentials."""
    async with AsyncClient(transport=ASGITransport(app), base_url=settings.public_url) as client:
        yield client


@pytest.fixture
async def factory(app):
    async with AsyncExitStack() as exit_stack:
        yield Factory(app, exit_stack)


@pytest.fixture
async def device(factory):
    return await factory.create_device()


@pytest.fixture
def advance_time(context):
    """`await advance_time(seconds=30)` moves the clock and runs the jobs that become due."""
    return lambda **duration: advance_time_and_run_jobs(context, timedelta(**duration))
