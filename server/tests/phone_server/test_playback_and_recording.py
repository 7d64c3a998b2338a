import threading
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import pytest

from deskline.phone_server.errors import PhoneResourceNotFoundError
from deskline.phone_server.events import PlaybackFinished, RecordingFinished
from deskline.phone_server.types import AudioUrl, BuiltInSound
from dev.media.samples import SAMPLE_RATE, create_tone, write_wav
from dev.media.sounds import BEEP_HZ
from tests.support.tones import has_tone, wait_for_packets, wait_for_tone

FILE_TONE_HZ = 2200


class CacheableFileHandler(SimpleHTTPRequestHandler):
    def end_headers(self):
        # Without this header Asterisk discards the file before playing it.
        self.send_header("Cache-Control", "private, max-age=60")
        super().end_headers()


@pytest.fixture
def audio_base_url(tmp_path):
    # Asterisk cannot play a URL that is shorter than the path of its cached copy.
    audio_directory = tmp_path / ("signature" * 10)
    audio_directory.mkdir()
    write_wav(audio_directory / "short.wav16", create_tone(FILE_TONE_HZ, 1))
    write_wav(audio_directory / "long.wav16", create_tone(FILE_TONE_HZ, 60))
    handler = partial(CacheableFileHandler, directory=tmp_path)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as http_server:
        threading.Thread(target=http_server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{http_server.server_port}/{audio_directory.name}"
        http_server.shutdown()


async def test_play_audio_plays_url_and_finishes(harness, server, alice, audio_base_url):
    await server.play_audio(alice.channel_id, "play-1", AudioUrl(f"{audio_base_url}/short.wav16"))

    await wait_for_tone(alice, FILE_TONE_HZ)
    await harness.wait_for_event(PlaybackFinished("play-1"))


async def test_play_audio_finishes_when_url_is_missing(harness, server, alice, audio_base_url):
    await server.play_audio(alice.channel_id, "play-1", AudioUrl(f"{audio_base_url}/none.wav16"))

    await harness.wait_for_event(PlaybackFinished("play-1"))


async def test_stop_playback_finishes_it(harness, server, alice, audio_base_url):
    await server.play_audio(alice.channel_id, "play-1", AudioUrl(f"{audio_base_url}/long.wav16"))
    await wait_for_tone(alice, FILE_TONE_HZ)

    await server.stop_playback("play-1")

    await harness.wait_for_event(PlaybackFinished("play-1"))


async def test_play_bridge_audio_reaches_members(harness, server, alice, bob):
    bridge_id = await harness.create_bridge(alice, bob)
    await wait_for_tone(alice, bob.tone_hz)

    await server.play_bridge_audio(bridge_id, "play-1", BuiltInSound.BEEP)

    await wait_for_tone(alice, BEEP_HZ)
    await harness.wait_for_event(PlaybackFinished("play-1"))


async def test_record_channel_plays_beep(server, alice):
    await server.record_channel(alice.channel_id, "message-1", max_duration_sec=60)

    await wait_for_tone(alice, BEEP_HZ)


async def test_record_channel_stops_at_max_duration(harness, server, alice, tmp_path):
    await server.record_channel(alice.channel_id, "message-1", max_duration_sec=1)

    await harness.wait_for_event(RecordingFinished("message-1"))
    samples = await harness.read_recording("message-1", tmp_path)
    assert has_tone(samples, alice.tone_hz)
    assert len(samples) < 3 * SAMPLE_RATE


async def test_hang_up_finishes_channel_recording(harness, server, alice, tmp_path):
    await server.record_channel(alice.channel_id, "message-1", max_duration_sec=60)
    await wait_for_packets(server, alice.channel_id, 60)

    await server.hang_up_channel(alice.channel_id)

    await harness.wait_for_event(RecordingFinished("message-1"))
    assert has_tone(await harness.read_recording("message-1", tmp_path), alice.tone_hz)


async def test_record_bridge_includes_member_that_joins_later(
    harness, server, alice, bob, tmp_path
):
    bridge_id = await harness.create_bridge(alice)
    await server.record_bridge(bridge_id, "call-1")
    await server.add_to_bridge(bridge_id, bob.channel_id)
    await wait_for_packets(server, bob.channel_id, 25)

    await server.stop_recording("call-1")

    samples = await harness.read_recording("call-1", tmp_path)
    assert has_tone(samples, alice.tone_hz)
    assert has_tone(samples, bob.tone_hz)


async def test_stop_recording_right_after_start_finishes_it(harness, server, alice):
    await server.record_bridge(await harness.create_bridge(alice), "call-1")

    await server.stop_recording("call-1")

    await harness.wait_for_event(RecordingFinished("call-1"))


async def test_destroy_bridge_finishes_its_recording(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)
    await server.record_bridge(bridge_id, "call-1")
    await wait_for_packets(server, alice.channel_id, 10)

    await server.destroy_bridge(bridge_id)

    await harness.wait_for_event(RecordingFinished("call-1"))


async def test_list_recordings_has_only_finished_undeleted_ones(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)
    for name in ("live", "finished", "deleted"):
        await server.record_bridge(bridge_id, name)
    await wait_for_packets(server, alice.channel_id, 10)

    await server.stop_recording("finished")
    await server.stop_recording("deleted")
    await server.delete_recording("deleted")

    assert await server.list_recordings() == ["finished"]


async def test_download_of_missing_recording_raises_not_found(server, tmp_path):
    with pytest.raises(PhoneResourceNotFoundError):
        await server.download_recording("missing", tmp_path / "recording.wav")
