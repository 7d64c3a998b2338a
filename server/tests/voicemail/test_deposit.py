import io

import av
import numpy as np
import pytest

from deskline.files.errors import StorageFullError
from deskline.files.storage import FileStorage
from deskline.phone_server.errors import PhoneServerUnavailableError
from deskline.phone_server.events import ConnectionEstablished
from dev.media.samples import create_silence, create_tone, read_samples, write_wav
from tests.support.tones import has_tone


async def test_finished_recording_becomes_unread_voicemail(device, leave_voicemail):
    voicemail = await leave_voicemail(device)

    assert (voicemail["fromNumber"], voicemail["fromName"]) == ("+12025550143", "Harbor Dental")
    assert (voicemail["durationSec"], voicemail["read"]) == (2, False)


async def test_stored_audio_is_aac_with_the_callers_sound(device, leave_voicemail):
    voicemail = await leave_voicemail(device)

    content = (await device.get(f"/files/{voicemail['audioKey']}")).content

    with av.open(io.BytesIO(content)) as container:
        assert container.streams.audio[0].codec_context.name == "aac"
    assert has_tone(read_samples(io.BytesIO(content)), 440)


async def test_stored_recording_is_deleted_from_phone_server(device, leave_voicemail, phone_server):
    await leave_voicemail(device)

    assert await phone_server.list_recordings() == []


async def test_new_voicemail_is_announced_on_the_socket(factory, device, leave_voicemail):
    socket = await factory.open_socket(device)

    await leave_voicemail(device)

    assert await socket.drain_events("voicemail.changed")


async def test_new_voicemail_sends_alert_that_opens_it(device, leave_voicemail, push_sender):
    await device.put("/push-tokens", json={"kind": "fcm", "token": "token"})

    voicemail = await leave_voicemail(device, from_number=None, from_name=None)

    [push] = push_sender.sent_pushes
    assert (push.payload.screen, str(push.payload.target_id)) == ("voicemail", voicemail["id"])
    assert push.title == "Unknown caller"


@pytest.mark.parametrize(
    "samples",
    [
        create_silence(0),
        create_tone(50, 5, amplitude=0.005),
        np.concatenate([create_silence(2), create_tone(900, 0.1)]),
    ],
    ids=["no audio", "line noise", "click"],
)
async def test_caller_who_does_not_speak_leaves_nothing(
    device, leave_voicemail, phone_server, samples
):
    async def download_recording(_name, output_path):
        write_wav(output_path, samples)

    phone_server.download_recording = download_recording

    assert await leave_voicemail(device) is None
    assert await phone_server.list_recordings() == []


async def test_recording_that_finished_while_disconnected_is_collected(
    device, begin_recording, phone_server, wait_until_idle
):
    name = await begin_recording(device.user)
    del phone_server.state.live_recordings[name]
    phone_server.finished_recording_names.add(name)

    phone_server.publish(ConnectionEstablished())
    await wait_until_idle()

    assert (await device.get("/voicemails/unread")).json() == {"count": 1}


async def test_recording_stays_on_phone_server_until_it_is_stored(
    device, leave_voicemail, phone_server, advance_time, monkeypatch
):
    async def fail_to_write(*_arguments):
        raise StorageFullError("no space")

    with monkeypatch.context() as patch:
        patch.setattr(FileStorage, "write_content", fail_to_write)
        assert await leave_voicemail(device) is None

    await advance_time(minutes=1)

    assert (await device.get("/voicemails/unread")).json() == {"count": 1}


async def test_recording_that_could_not_be_deleted_is_stored_once(
    device, leave_voicemail, phone_server, advance_time, monkeypatch
):
    async def fail_to_delete(_name):
        raise PhoneServerUnavailableError("connection lost")

    with monkeypatch.context() as patch:
        patch.setattr(phone_server, "delete_recording", fail_to_delete)
        await leave_voicemail(device)

    await advance_time(minutes=1)

    assert (await device.get("/voicemails/unread")).json() == {"count": 1}
    assert await phone_server.list_recordings() == []
