import pytest

from deskline.voicemail.transcription.transcriber import TranscriptionError
from tests.support.waiting import wait_until


@pytest.fixture(autouse=True)
async def enable_transcription(factory):
    await factory.update_company(transcription_enabled=True)


async def get_voicemail(device):
    return (await device.get("/voicemails")).json()["items"][0]


async def test_new_voicemail_gets_transcript(device, leave_voicemail):
    voicemail = await leave_voicemail(device)

    assert (voicemail["transcript"], voicemail["isTranscribing"]) == ("Call me back", False)


async def test_nothing_is_transcribed_while_disabled(factory, device, leave_voicemail, transcriber):
    await factory.update_company(transcription_enabled=False)

    await leave_voicemail(device)

    assert transcriber.call_count == 0


async def test_stored_transcript_is_withheld_while_disabled(factory, device, leave_voicemail):
    await leave_voicemail(device)

    await factory.update_company(transcription_enabled=False)

    assert (await get_voicemail(device))["transcript"] is None


async def test_slow_transcriber_delays_no_voicemail(
    device, begin_recording, phone_server, transcriber
):
    async def has_two_voicemails():
        return (await device.get("/voicemails/unread")).json()["count"] == 2

    transcriber.may_finish.clear()
    phone_server.finish_recording(await begin_recording(device.user))
    await wait_until(lambda: transcriber.call_count == 1)

    phone_server.finish_recording(await begin_recording(device.user))

    await wait_until(has_two_voicemails)
    assert (await get_voicemail(device))["isTranscribing"] is True
    transcriber.may_finish.set()


async def test_failed_transcription_is_retried(device, leave_voicemail, transcriber, advance_time):
    transcriber.result = TranscriptionError("unreachable")
    await leave_voicemail(device)

    transcriber.result = "Second attempt"
    await advance_time(minutes=1)

    assert (await get_voicemail(device))["transcript"] == "Second attempt"


async def test_transcription_stops_after_three_failures(
    device, leave_voicemail, transcriber, advance_time
):
    transcriber.result = TranscriptionError("unreachable")
    await leave_voicemail(device)

    for _ in range(3):
        await advance_time(minutes=10)

    assert transcriber.call_count == 3
    assert (await get_voicemail(device))["isTranscribing"] is False
