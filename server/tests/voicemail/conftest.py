import pytest

from deskline.voicemail.deposit import begin_voicemail
from dev.media.samples import create_tone, write_wav
from tests.support.call_harness import StubCallHarness


@pytest.fixture
async def wait_until_idle(app, factory):
    harness = StubCallHarness(app, factory)
    await harness.wait_until_idle()
    return harness.wait_until_idle


@pytest.fixture
def begin_recording(context, phone_server):
    async def begin(user, from_number="+12025550143", from_name="Harbor Dental"):
        async with context.database.open_session() as session:
            name = await begin_voicemail(context, session, user.id, from_number, from_name)
        phone_server.state.live_recordings[name] = "caller-channel"
        return name

    return begin


@pytest.fixture
def leave_voicemail(phone_server, begin_recording, wait_until_idle):
    """Leaves 2 seconds of a 440 Hz tone, and returns the newest voicemail of `device`."""

    async def leave(device, **caller):
        phone_server.finish_recording(await begin_recording(device.user, **caller))
        await wait_until_idle()
        return next(iter((await device.get("/voicemails")).json()["items"]), None)

    return leave


@pytest.fixture
def create_wav(tmp_path):
    def create(samples=None):
        write_wav(tmp_path / "audio.wav", create_tone(1000, 3) if samples is None else samples)
        return (tmp_path / "audio.wav").read_bytes()

    return create


@pytest.fixture
def post_greeting(create_wav):
    async def post(device, content=None, **fields):
        files = {"file": ("greeting", create_wav() if content is None else content)}
        file_key = (await device.post("/files", files=files)).json()["fileKey"]
        return await device.post("/greetings", json={"fileKey": file_key, **fields})

    return post


@pytest.fixture
def create_active_greeting(post_greeting):
    async def create(device, content=None):
        greeting = (await post_greeting(device, content)).json()
        await device.put("/greetings/active", json={"greetingId": greeting["id"]})
        return greeting | {"active": True}

    return create
