import json
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import func, select

from deskline.directory.models import User
from dev.main import create_dev_app
from dev.seed.people import PEOPLE
from dev.seed.steps import seed_demo_company
from dev.settings import DevSettings
from tests.support.media_call_harness import MediaCallHarness
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until

SIMULATED_TONE_HZ = 2200


@pytest.fixture
def is_seeded():
    return False


@pytest.fixture
async def app(database_url, tmp_path, is_seeded):
    settings = DevSettings(
        database_url=database_url,
        data_directory=tmp_path,
        asterisk_url=None,
        seed_demo_company=is_seeded,
        simulated_answer_delay_sec=0,
    )
    app = create_dev_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def harness(app, factory):
    harness = MediaCallHarness(app, factory)
    yield harness
    await harness.close()


@pytest.fixture
async def colleague(client):
    return (await client.post("/dev/api/users", json={"simulatedToneHz": SIMULATED_TONE_HZ})).json()


@pytest.mark.parametrize("is_seeded", [True])
async def test_demo_company_is_seeded_once(context):
    await seed_demo_company(context)

    async with context.database.open_session() as session:
        assert await session.scalar(select(func.count(User.id))) == len(PEOPLE)


@pytest.mark.parametrize("is_seeded", [True])
async def test_dev_page_lists_the_test_logins(client):
    assert "Open the preview as Maya Okafor" in (await client.get("/dev")).text


async def test_preview_link_holds_a_valid_setup_code(client, factory):
    user = await factory.create_user()

    preview_url = (await client.post(f"/dev/users/{user.id}/preview")).headers["Location"]

    [app_link] = parse_qs(urlsplit(preview_url).query)["link"]
    [code] = parse_qs(urlsplit(app_link).query)["code"]
    response = await client.post("/auth/setup", json={"token": json.loads(code)["token"]})
    assert response.json()["username"] == user.username


async def test_simulated_colleague_answers_and_is_heard(harness, colleague):
    phone = await harness.create_phone()

    call = await phone.start_call(colleague["extension"])

    await wait_for_tone(call.leg, SIMULATED_TONE_HZ)


async def test_simulated_colleague_calls_on_request(client, harness, colleague):
    phone = await harness.create_phone()
    body = {"callerUserId": colleague["id"], "target": phone.extension}

    await client.post("/dev/api/colleague-calls", json=body)

    await wait_for_tone((await phone.answer_call()).leg, SIMULATED_TONE_HZ)


async def test_simulated_colleague_joins_added_video(factory, harness, colleague):
    await factory.update_company(video_enabled=True)
    call = await (await harness.create_phone()).start_call(colleague["extension"])
    await wait_for_tone(call.leg, SIMULATED_TONE_HZ)

    await call.send_command("video", isCameraOn=True)
    await call.replace_leg(is_video=True)

    await wait_until(lambda: call.leg.received_video_frame_count, "a video frame")


async def test_simulated_external_caller_rings_the_extension(client, harness):
    phone = await harness.create_phone()
    body = {"callerNumber": "+12025550143", "dialedNumber": phone.extension}

    await client.post("/dev/api/external-calls", json=body)

    call = await wait_until(phone.find_ringing_call)
    assert await call.get_fields("remoteNumber") == "+12025550143"
