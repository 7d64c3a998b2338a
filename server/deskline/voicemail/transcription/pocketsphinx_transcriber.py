import asyncio
import sys
from asyncio.subprocess import PIPE

from deskline.gateway_health import GatewayHealth
from deskline.voicemail.transcription.transcriber import GATEWAY_NAME, TranscriptionError

WORKER_MODULE = "deskline.voicemail.transcription.pocketsphinx_worker"


class PocketSphinxTranscriber:
    """Decodes in a child process, because the decoder holds the GIL for the whole message."""

    engine_name = "the built-in engine (PocketSphinx, English only, often inaccurate)"

    async def transcribe_audio(self, wav: bytes) -> str:
        process = await asyncio.create_subprocess_exec(
            sys.executable, "-m", WORKER_MODULE, stdin=PIPE, stdout=PIPE, stderr=PIPE
        )
        try:
            output, error_output = await process.communicate(wav)
        except asyncio.CancelledError:
            process.kill()
            raise
        if process.returncode != 0:
            message = error_output.decode(errors="replace")[-500:]
            raise TranscriptionError(f"PocketSphinx exited with {process.returncode}: {message}")
        return output.decode().strip()

    async def check_health(self) -> GatewayHealth:
        return GatewayHealth(GATEWAY_NAME, True, f"Uses {self.engine_name}.")
