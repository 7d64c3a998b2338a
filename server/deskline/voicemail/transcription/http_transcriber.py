import asyncio

import httpx
from pydantic import Field, ValidationError

from deskline.gateway_health import GatewayHealth
from deskline.schemas import ApiModel
from deskline.voicemail.transcription.settings import SpeechServerSettings
from deskline.voicemail.transcription.transcriber import GATEWAY_NAME, TranscriptionError

# Five minutes of fast speech hold about 6,000 characters.
MAX_TRANSCRIPT_LENGTH = 20_000


class _Reply(ApiModel):
    text: str = Field(max_length=MAX_TRANSCRIPT_LENGTH)


class HttpTranscriber:
    """Sends the audio to the company's own speech server."""

    def __init__(self, settings: SpeechServerSettings) -> None:
        self._settings = settings
        base_url = str(settings.url).rstrip("/").removesuffix("/v1")
        self._url = httpx.URL(f"{base_url}/v1/audio/transcriptions")

    @property
    def engine_name(self) -> str:
        return f"the speech server at {self._url.host}"

    async def transcribe_audio(self, wav: bytes) -> str:
        api_key = self._settings.api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        try:
            # httpx's own timeout applies to each read, so a slow reply could last for ever.
            async with (
                asyncio.timeout(self._settings.timeout_sec),
                httpx.AsyncClient(headers=headers, timeout=None, trust_env=False) as http_client,
            ):
                response = await http_client.post(
                    self._url,
                    data={"model": self._settings.model},
                    files={"file": ("voicemail.wav", wav, "audio/wav")},
                )
            return _Reply.model_validate_json(response.raise_for_status().content).text
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            raise TranscriptionError(f"{self.engine_name} failed: {error!r}") from error

    async def check_health(self) -> GatewayHealth:
        """Speech servers share no health route, so any HTTP response counts."""
        try:
            async with httpx.AsyncClient(trust_env=False) as http_client:
                await http_client.head(self._url)
        except httpx.TransportError:
            detail = f"Cannot reach {self.engine_name}. Check that it runs, and SPEECH_SERVER_URL."
            return GatewayHealth(GATEWAY_NAME, False, detail)
        return GatewayHealth(GATEWAY_NAME, True, f"Uses {self.engine_name}.")
