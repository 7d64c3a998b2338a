from typing import Protocol


class TranscriptionError(Exception):
    pass


class Transcriber(Protocol):
    @property
    def engine_name(self) -> str:
        """Names the engine to the administrator."""

    async def transcribe_audio(self, wav: bytes) -> str:
        """Returns the words in a 16 kHz mono WAV file, or raises `TranscriptionError`."""
