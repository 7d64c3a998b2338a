"""Runs baresip as the company's trunk or as a desk phone, over TLS and SRTP."""

import asyncio
import json
import tempfile
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from dev.media.samples import SAMPLE_RATE, create_tone, write_wav
from tests.support.asterisk_config import TRUNK_NUMBER_PREFIX
from tests.support.ports import find_free_port
from tests.support.programs import run_program

TRUNK_NUMBER = f"{TRUNK_NUMBER_PREFIX}5550110"
TRUNK_TONE_HZ = 2000
DESK_PHONE_ENDPOINT = "desk101"
DESK_PHONE_TONE_HZ = 2300
EVENT_TIMEOUT_SEC = 20


@dataclass(frozen=True)
class Baresip:
    directory: Path
    control_port: int
    asterisk_address: str

    def get_recent_audio(self, duration_sec=0.2):
        """Returns the end of the audio that the latest call has received."""
        dump_paths = sorted(self.directory.glob("dump-*-dec.wav"))
        pcm_bytes = dump_paths[-1].read_bytes()[44:] if dump_paths else b""
        pcm = np.frombuffer(pcm_bytes, np.int16, count=len(pcm_bytes) // 2)
        return pcm[-int(duration_sec * SAMPLE_RATE) :] / 32768

    @asynccontextmanager
    async def open_control(self):
        reader, writer = await asyncio.open_connection("127.0.0.1", self.control_port)
        control = BaresipControl(self, reader, writer)
        try:
            await control.send_command("uuid")
            yield control
        finally:
            await control.send_command("hangup")
            writer.close()


class BaresipControl:
    """baresip's control socket, which carries JSON in netstrings."""

    def __init__(self, baresip, reader, writer):
        self.get_recent_audio = baresip.get_recent_audio
        self._asterisk_address = baresip.asterisk_address
        self._reader = reader
        self._writer = writer
        self._events = []

    async def send_command(self, command, parameters=""):
        payload = json.dumps({"command": command, "params": parameters}).encode()
        self._writer.write(b"%d:%s," % (len(payload), payload))
        while not (message := await self._read_message()).get("response"):
            self._events.append(message)

    async def dial_number(self, number):
        await self.send_command("dial", f"sip:{number}@{self._asterisk_address};transport=tls")

    async def receive_event(self, event_type):
        while True:
            event = self._events.pop(0) if self._events else await self._read_message()
            if event.get("type") == event_type:
                return event

    async def _read_message(self):
        async with asyncio.timeout(EVENT_TIMEOUT_SEC):
            length = int((await self._reader.readuntil(b":"))[:-1])
            return json.loads((await self._reader.readexactly(length + 1))[:-1])


def run_trunk(config):
    """Simulates the carrier, with one subscriber: `TRUNK_NUMBER`."""
    account = f'"Ada Caller" <sip:{TRUNK_NUMBER}@127.0.0.1;transport=tls>;regint=0'
    return run_baresip(config, account, config.trunk_tls_port, TRUNK_TONE_HZ, "baresip is ready")


def run_desk_phone(config):
    address = f"sip:{DESK_PHONE_ENDPOINT}@127.0.0.1:{config.sip_tls_port};transport=tls"
    account = f"<{address}>;auth_pass={config.desk_phone_password}"
    return run_baresip(config, account, find_free_port(), DESK_PHONE_TONE_HZ, "200 OK")


@contextmanager
def run_baresip(config, account, tls_port, tone_hz, ready_text):
    with tempfile.TemporaryDirectory(prefix="baresip-") as directory_name:
        directory = Path(directory_name)
        baresip = Baresip(directory, find_free_port(), f"127.0.0.1:{config.sip_tls_port}")
        write_wav(directory / "tone.wav", create_tone(tone_hz, 120))
        (directory / "identity.pem").write_text(
            config.certificate_path.read_text() + config.private_key_path.read_text()
        )
        (directory / "accounts").write_text(f"{account};mediaenc=srtp-mand;answermode=manual\n")
        # baresip listens for TLS on the port after `sip_listen`.
        (directory / "config").write_text(f"""
module_path /usr/lib/baresip/modules
net_interface 127.0.0.1
sip_listen 127.0.0.1:{tls_port - 1}
sip_certificate {directory}/identity.pem
ctrl_tcp_listen 127.0.0.1:{baresip.control_port}
audio_source aufile,{directory}/tone.wav
audio_player aubridge,speaker
audio_alert aubridge,alert
audio_path {directory}
snd_path {directory}
module g722.so
module srtp.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
""")
        with run_program(["baresip", "-4", "-f", directory], directory / "baresip.log", ready_text):
            yield baresip
