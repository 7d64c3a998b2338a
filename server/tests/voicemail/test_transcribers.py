import asyncio

import pytest
from fastapi import FastAPI, Request, Response

from deskline.voicemail.audio import create_wav, read_pcm
from deskline.voicemail.greeting_audio import DEFAULT_GREETING_PATH
from deskline.voicemail.transcription.factory import create_transcriber
from deskline.voicemail.transcription.pocketsphinx_transcriber import PocketSphinxTranscriber
from deskline.voicemail.transcription.settings import SpeechServerSettings
from deskline.voicemail.transcription.transcriber import TranscriptionError
from tests.support.http_server import serve_app
from tests.support.ports import find_free_port

WAV = b"RIFF audio"


class SpeechServer:
    def __init__(self):
        self.response = Response('{"text": "Hello there"}')
        self.may_respond = asyncio.Event()
        self.may_respond.set()
        self.app = FastAPI()
        self.app.post("/v1/audio/transcriptions")(self.handle_request)

    async def handle_request(self, request: Request):
        async with request.form() as form:
            self.received = (await form["file"].read(), form["model"])
        self.authorization = request.headers.get("Authorization")
        await self.may_respond.wait()
        return self.response

    def create_transcriber(self, url_path="", **settings):
        return create_transcriber(SpeechServerSettings(url=self.url + url_path, **settings))


@pytest.fixture
async def speech_server():
    server = SpeechServer()
    async with serve_app(server.app, find_free_port()) as server.url:
        yield server
        server.may_respond.set()


@pytest.mark.parametrize("url_path", ["", "/", "/v1", "/v1/"])
async def test_http_transcriber_returns_the_text(speech_server, url_path):
    assert await speech_server.create_transcriber(url_path).transcribe_audio(WAV) == "Hello there"


async def test_http_transcriber_sends_file_model_and_key(speech_server):
    await speech_server.create_transcriber(model="small", api_key="key").transcribe_audio(WAV)

    assert speech_server.received == (WAV, "small")
    assert speech_server.authorization == "Bearer key"


@pytest.mark.parametrize(
    ("body", "status_code"),
    [
        ('{"text": "Hello"}', 500),
        ("<html>", 200),
        ('{"result": "Hello"}', 200),
        ('{"text": null}', 200),
        ('{"text": "\\u0000"}', 200),
        (f'{{"text": "{"a" * 30_000}"}}', 200),
    ],
    ids=["failure", "not JSON", "no text", "null text", "NUL", "oversized"],
)
async def test_http_transcriber_rejects_bad_reply(speech_server, body, status_code):
    speech_server.response = Response(body, status_code)

    with pytest.raises(TranscriptionError):
        await speech_server.create_transcriber().transcribe_audio(WAV)


async def test_http_transcriber_times_out(speech_server):
    speech_server.may_respond.clear()

    with pytest.raises(TranscriptionError, match="TimeoutError"):
        await speech_server.create_transcriber(timeout_sec=0.1).transcribe_audio(WAV)


async def test_running_speech_server_is_healthy(speech_server):
    assert (await speech_server.create_transcriber().check_health()).is_healthy


async def test_stopped_speech_server_is_unhealthy():
    settings = SpeechServerSettings(url=f"http://127.0.0.1:{find_free_port()}")

    assert not (await create_transcriber(settings).check_health()).is_healthy


def test_built_in_transcriber_is_the_default():
    assert isinstance(create_transcriber(SpeechServerSettings()), PocketSphinxTranscriber)


async def test_built_in_transcriber_finds_spoken_words():
    wav = create_wav(read_pcm(DEFAULT_GREETING_PATH))

    words = (await PocketSphinxTranscriber().transcribe_audio(wav)).split()

    # The greeting's voice is synthetic, and the engine gets most of its words wrong.
    script = "the person you called is not available please leave a message after the tone"
    assert len(set(script.split()) & set(words)) >= 2


async def test_built_in_transcriber_reports_unreadable_audio():
    with pytest.raises(TranscriptionError, match="exited with 1"):
        await PocketSphinxTranscriber().transcribe_audio(b"not a WAV file")
