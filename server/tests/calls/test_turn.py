import asyncio
from datetime import timedelta

import pytest
from aioice import stun, turn
from pydantic import SecretStr, ValidationError

from deskline.settings import Settings
from tests.support.ports import find_free_port
from tests.support.programs import require_program, run_program
from tests.support.waiting import wait_until

SECRET = "turn-test-secret"


@pytest.fixture(scope="module")
def turn_port(tmp_path_factory):
    require_program("turnserver")
    directory, port = tmp_path_factory.mktemp("coturn"), find_free_port()
    options = (
        f"-n -v --no-cli --no-tls --no-dtls --no-udp --log-file stdout --realm example.com "
        f"--listening-ip 127.0.0.1 --relay-ip 127.0.0.1 --listening-port {port} "
        f"--use-auth-secret --static-auth-secret {SECRET} --allow-loopback-peers"
    )
    files = ["--pidfile", directory / "pid", "--db", directory / "database"]
    with run_program(
        ["turnserver", *options.split(), *files], directory / "log", "listener opened"
    ):
        yield port


@pytest.fixture
def turn_settings(settings, turn_port):
    settings.turn_urls = [f"turn:127.0.0.1:{turn_port}?transport=tcp"]
    settings.turn_secret = SecretStr(SECRET)


class DatagramCollector(asyncio.DatagramProtocol):
    def __init__(self):
        self.datagrams = []

    def datagram_received(self, data, address):
        self.datagrams.append(data)


async def allocate_relay(phone, turn_port):
    [server] = (await phone.send_request("GET", "/ice-servers"))["iceServers"]
    transport, _ = await turn.create_turn_endpoint(
        DatagramCollector,
        ("127.0.0.1", turn_port),
        server["username"],
        server["credential"],
        transport="tcp",
    )
    return transport


async def test_credentials_relay_media_over_tcp(turn_settings, turn_port, alice):
    peer, collector = await asyncio.get_running_loop().create_datagram_endpoint(
        DatagramCollector, local_addr=("127.0.0.1", 0)
    )
    relay = await allocate_relay(alice, turn_port)

    relay.sendto(b"audio", peer.get_extra_info("sockname"))

    assert await wait_until(lambda: collector.datagrams) == [b"audio"]
    relay.close()
    peer.close()


async def test_expired_credentials_are_refused(turn_settings, turn_port, clock, alice):
    clock.time -= timedelta(days=8)

    with pytest.raises(stun.TransactionFailed, match="401"):
        await allocate_relay(alice, turn_port)


async def test_there_are_no_ice_servers_by_default(alice):
    assert (await alice.send_request("GET", "/ice-servers"))["iceServers"] == []


def test_turn_urls_require_a_secret(settings):
    with pytest.raises(ValidationError, match="TURN_SECRET"):
        Settings(**settings.model_dump() | {"turn_urls": ["turn:turn.example.com"]})
