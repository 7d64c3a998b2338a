import io
from uuid import uuid4

import av
import pytest

from deskline.voicemail.greeting_audio import get_greeting_url
from deskline.voicemail.greetings import MAX_GREETING_COUNT
from dev.media.samples import create_silence, create_tone, read_samples
from tests.support.tones import has_tone


def encode_recording(container_format, codec_name, sample_rate, layout):
    """Returns 3 seconds of a tone, as a phone or a browser would record it."""
    frame = av.AudioFrame.from_ndarray(create_tone(1000, 3)[None], "flt", "mono")
    frame.sample_rate = 16_000
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec_name, rate=sample_rate, layout=layout)
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()


@pytest.fixture
def find_greeting_url(context, device):
    async def find():
        async with context.database.open_session() as session:
            return (await get_greeting_url(context, session, device.user.id)).url

    return find


@pytest.mark.parametrize(
    "recording_format",
    [
        ("ipod", "aac", 44_100, "mono"),
        ("mp4", "aac", 48_000, "stereo"),
        ("webm", "libopus", 48_000, "mono"),
    ],
    ids=["iOS", "Android", "browser"],
)
async def test_server_measures_duration_of_recording(device, post_greeting, recording_format):
    greeting = (await post_greeting(device, encode_recording(*recording_format))).json()

    assert (greeting["durationSec"], greeting["active"]) == (3, False)


async def test_slight_overrun_is_cut_to_120_seconds(device, post_greeting, create_wav):
    response = await post_greeting(device, create_wav(create_tone(1000, 121.5)))

    assert response.json()["durationSec"] == 120


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        (lambda _: b"", "greeting_empty"),
        (lambda create_wav: create_wav(create_silence(3)), "greeting_empty"),
        (lambda create_wav: create_wav(create_tone(1000, 125)), "greeting_too_long"),
        (lambda _: b"%PDF-1.7 not audio", "invalid_greeting_audio"),
        (lambda _: encode_recording("mp4", "aac", 48_000, "mono")[:2000], "invalid_greeting_audio"),
    ],
    ids=["empty", "silent", "overlong", "not audio", "truncated"],
)
async def test_bad_greeting_is_refused_and_active_one_stays(
    device, post_greeting, create_active_greeting, create_wav, create_content, expected_code
):
    active_greeting = await create_active_greeting(device)

    response = await post_greeting(device, create_content(create_wav))

    assert response.json()["code"] == expected_code
    assert (await device.get("/greetings")).json() == [active_greeting]


async def test_playlist_cannot_read_another_file(device, post_greeting):
    audio_key = (await post_greeting(device)).json()["audioKey"]

    response = await post_greeting(device, f"ffconcat version 1.0\nfile {audio_key}\n".encode())

    assert response.json()["code"] == "invalid_greeting_audio"


async def test_greeting_count_is_limited(device, post_greeting):
    for _ in range(MAX_GREETING_COUNT):
        await post_greeting(device)

    assert (await post_greeting(device)).json()["code"] == "too_many_greetings"


async def test_repeated_greeting_id_stores_one_greeting(device, post_greeting):
    greeting_id = str(uuid4())
    await post_greeting(device, greetingId=greeting_id)

    response = await post_greeting(device, greetingId=greeting_id)

    assert (await device.get("/greetings")).json() == [response.json()]


async def test_another_users_greeting_id_is_refused(factory, device, post_greeting):
    other_greeting = (await post_greeting(await factory.create_device())).json()

    response = await post_greeting(device, greetingId=other_greeting["id"])

    assert response.json()["code"] == "greeting_not_found"


async def test_activating_a_greeting_deactivates_the_previous_one(device, create_active_greeting):
    await create_active_greeting(device)

    second_greeting = await create_active_greeting(device)

    greetings = (await device.get("/greetings")).json()
    assert [greeting for greeting in greetings if greeting["active"]] == [second_greeting]


async def test_activating_the_active_greeting_keeps_it_active(device, create_active_greeting):
    greeting = await create_active_greeting(device)

    await device.put("/greetings/active", json={"greetingId": greeting["id"]})

    assert (await device.get("/greetings")).json() == [greeting]


async def test_activating_another_users_greeting_changes_nothing(
    factory, device, create_active_greeting
):
    own_greeting = await create_active_greeting(device)
    other_greeting = await create_active_greeting(await factory.create_device())

    response = await device.put("/greetings/active", json={"greetingId": other_greeting["id"]})

    assert response.json()["code"] == "greeting_not_found"
    assert (await device.get("/greetings")).json() == [own_greeting]


async def test_other_user_cannot_delete_greeting(factory, device, create_active_greeting):
    greeting = await create_active_greeting(device)

    response = await (await factory.create_device()).delete(f"/greetings/{greeting['id']}")

    assert response.json()["code"] == "greeting_not_found"


async def test_greeting_url_serves_active_greeting_without_credentials(
    client, device, create_active_greeting, find_greeting_url
):
    await create_active_greeting(device)

    response = await client.get(await find_greeting_url())

    assert has_tone(read_samples(io.BytesIO(response.content)), 1000)


async def test_deleting_active_greeting_selects_the_default(
    device, create_active_greeting, find_greeting_url
):
    default_url = await find_greeting_url()
    greeting = await create_active_greeting(device)

    await device.delete(f"/greetings/{greeting['id']}")

    assert await find_greeting_url() == default_url


async def test_greeting_url_stops_working_when_inactive(
    client, device, create_active_greeting, find_greeting_url
):
    await create_active_greeting(device)
    url = await find_greeting_url()

    await device.put("/greetings/active", json={"greetingId": None})

    assert (await client.get(url)).status_code == 404


async def test_greeting_url_needs_a_signature(client):
    assert (await client.get("/greeting-audio/default/greeting.wav16")).status_code == 404
