import io

import pytest
from httpx import URL

from deskline.phone_server.types import CallerId
from dev.media.samples import create_tone, read_samples, write_wav
from dev.media.sounds import BEEP_HZ
from dev.phone_server.simulated_numbers import SIMULATED_TONE_HZ, TONE_NUMBER
from tests.support.http_server import serve_app
from tests.support.tones import has_tone, wait_for_packets, wait_for_tone
from tests.support.waiting import wait_until

GREETING_TONE_HZ = 2200
MESSAGE_PACKET_COUNT = 75


@pytest.fixture(autouse=True)
async def serve_greetings(app, settings):
    async with serve_app(app, URL(settings.internal_url).port):
        yield


@pytest.fixture
async def greeting(bob, tmp_path):
    write_wav(tmp_path / "greeting.wav", create_tone(GREETING_TONE_HZ, 1))
    files = {"file": (tmp_path / "greeting.wav").read_bytes()}
    file_key = (await bob.device.post("/files", files=files)).json()["fileKey"]
    greeting = await bob.send_request("POST", "/greetings", {"fileKey": file_key})
    await bob.send_request("PUT", "/greetings/active", {"greetingId": greeting["id"]})


async def reach_voicemail(caller, callee):
    call = await caller.start_call(callee.extension)
    await wait_until(lambda: call.leg.peer.is_connected)
    await (await callee.find_ringing_call()).send_command("decline", isBusy=False)
    return call


async def download_voicemail(phone):
    async def list_voicemails():
        return (await phone.send_request("GET", "/voicemails"))["items"]

    [voicemail] = await wait_until(list_voicemails, "a voicemail")
    response = await phone.device.get(f"/files/{voicemail['audioKey']}")
    return read_samples(io.BytesIO(response.content))


@pytest.mark.usefixtures("greeting")
async def test_caller_hears_active_greeting_and_then_beep(alice, bob):
    call = await reach_voicemail(alice, bob)

    await wait_for_tone(call.leg, GREETING_TONE_HZ)
    await wait_for_tone(call.leg, BEEP_HZ)


async def test_caller_hears_default_greeting(alice, bob):
    call = await reach_voicemail(alice, bob)

    def is_speech_heard():
        samples = call.leg.get_recent_audio()
        return any(has_tone(samples, frequency_hz) for frequency_hz in range(600, 1000, 20))

    await wait_until(is_speech_heard, "speech above the ringback's frequencies")


@pytest.mark.usefixtures("greeting")
async def test_voicemail_holds_what_the_caller_said(harness, alice, bob):
    call = await reach_voicemail(alice, bob)
    await wait_for_tone(call.leg, BEEP_HZ)
    [channel] = await harness.phone_server.list_channels()
    await wait_for_packets(harness.phone_server, channel.channel_id, MESSAGE_PACKET_COUNT)

    await call.hang_up()

    assert has_tone(await download_voicemail(bob), harness.get_tone_hz(call))


@pytest.mark.usefixtures("greeting")
async def test_external_caller_is_recorded_up_to_the_limit(
    harness, bob, start_incoming_call, monkeypatch
):
    monkeypatch.setattr("deskline.calls.voicemail.MAX_VOICEMAIL_SEC", 2)
    await harness.update_user(bob, manual_status="dnd")

    await start_incoming_call(CallerId(TONE_NUMBER), bob.extension)

    assert has_tone(await download_voicemail(bob), SIMULATED_TONE_HZ)
