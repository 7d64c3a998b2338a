"""Runs Kannel on loopback with the example configuration, and speaks to its fake SMSC."""

import asyncio
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import quote, unquote_to_bytes

from deskline.sms.settings import KannelSettings
from tests.messages.actions import COMPANY_NUMBER, CUSTOMER_NUMBER
from tests.support.ports import find_free_port
from tests.support.programs import require_program, run_program

EXAMPLE_CONFIG_PATH = Path(__file__).parents[2] / "kannel" / "deskline.conf"
PASSWORD = "sendsms-password"
CALLBACK_SECRET = "callback-secret-of-at-least-32-characters"
BASE_CONFIG = """
group = core
admin-interface = 127.0.0.1
admin-port = {admin_port}
admin-password = unused
smsbox-interface = 127.0.0.1
smsbox-port = {smsbox_port}

group = smsc
smsc = fake
smsc-id = carrier
our-host = 127.0.0.1
port = {smsc_port}

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = {sendsms_port}
http-request-retry = 30

include = "{example_path}"
"""


def create_kannel_settings(sendsms_port, password=PASSWORD):
    return KannelSettings(
        kannel_sendsms_url=f"http://127.0.0.1:{sendsms_port}/cgi-bin/sendsms",
        kannel_username="deskline",
        kannel_password=password,
        kannel_callback_secret=CALLBACK_SECRET,
    )


@contextmanager
def run_kannel(directory, server_port):
    """Yields the ports of sendsms and of the fake SMSC. Callbacks go to `server_port`."""
    require_program("bearerbox")
    names = "admin_port", "smsbox_port", "smsc_port", "sendsms_port"
    ports = {name: find_free_port() for name in names}
    example_config = (
        EXAMPLE_CONFIG_PATH.read_text()
        .replace("KANNEL_PASSWORD", PASSWORD)
        .replace("KANNEL_CALLBACK_SECRET", CALLBACK_SECRET)
        .replace("DESKLINE_HOST", f"127.0.0.1:{server_port}")
        .replace("https://", "http://")
    )
    config_path = directory / "kannel.conf"
    example_path = directory / "deskline.conf"
    example_path.write_text(example_config)
    config_path.write_text(BASE_CONFIG.format(example_path=example_path, **ports))
    with (
        run_program(["bearerbox", config_path], directory / "bearerbox.log", "Start-up done"),
        run_program(["smsbox", config_path], directory / "smsbox.log", "Connected to bearerbox"),
    ):
        yield ports["sendsms_port"], ports["smsc_port"]


class CustomerPhone:
    """The far end of the fake SMSC, whose protocol is one line for each SMS segment."""

    def __init__(self, reader, writer):
        self._reader = reader
        self._writer = writer

    async def receive_line(self):
        return (await asyncio.wait_for(self._reader.readline(), 20)).decode().removesuffix("\n")

    async def receive_text(self, encoding, segment_count=1):
        """Decodes segments that the fake SMSC percent-encodes: UCS-2 and concatenated ones."""
        lines = [await self.receive_line() for _ in range(segment_count)]
        encoded_text = "".join(line.rpartition(" ")[2] for line in lines)
        return unquote_to_bytes(encoded_text.replace("+", " ")).decode(encoding)

    def send_line(self, content):
        self._writer.write(f"{CUSTOMER_NUMBER} {COMPANY_NUMBER} {content}\n".encode())

    def send_ucs2_text(self, text):
        self.send_line(f"ucs2 {quote(text.encode('utf-16-be'))}")
