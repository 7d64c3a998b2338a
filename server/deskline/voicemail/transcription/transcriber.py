from typing import Protocol

from deskline.gateway_health import GatewayHealth

GATEWAY_NAME = "Transcriber"


class TranscriptionError(Exception):
    pass


class Transcriber(Protocol):
    @property
    def engine_name(self) -> str:
        """Names the engine to the administrator."""

    async def transcribe_audio(self, wav: bytes) -> str:
        """Returns the words in a 16 kHz mono WAV file, or raises `TranscriptionError`."""

    async def check_health(self) -> GatewayHealth: ...
