import pytest
from sqlalchemy import update

from deskline.directory.models import User
from dev.fake_sms_gateway import REJECTED_NUMBER
from tests.files.uploads import create_upload
from tests.messages.actions import COMPANY_NUMBER, CUSTOMER_NUMBER

pytestmark = pytest.mark.usefixtures("company_number")


async def test_sms_becomes_sent_when_the_gateway_accepts_it(ada, thread_id):
    message = await ada.send_message(thread_id, "Your order shipped")

    event = await ada.socket.receive_event("message.state")

    assert (message["state"], event["message"]["state"]) == ("sending", "sent")


async def test_sms_is_sent_from_the_users_number(ada, thread_id, sms_gateway):
    await ada.send_message(thread_id, "Your order shipped")

    await ada.socket.receive_event("message.state")

    [sms] = sms_gateway.sent_messages
    assert (sms.from_number, sms.to_number) == (COMPANY_NUMBER, CUSTOMER_NUMBER)


async def test_repeated_send_submits_one_sms(context, ada, thread_id, sms_gateway):
    await ada.send_message(thread_id, clientMessageId="same")
    await ada.send_message(thread_id, clientMessageId="same")

    await context.background_tasks.wait_until_idle()
    assert len(sms_gateway.sent_messages) == 1


async def test_rejected_sms_becomes_failed(ada):
    await ada.send_message(await ada.open_sms_thread(REJECTED_NUMBER))

    message = (await ada.socket.receive_event("message.state"))["message"]

    assert (message["state"], message["failureReason"]) == ("failed", "rejected")


@pytest.mark.parametrize("number", ["(202) 555-0143", "1 202 555 0143", "\u202a+1 202-555-0143"])
async def test_number_as_typed_opens_the_same_thread(ada, thread_id, number):
    assert await ada.open_sms_thread(number) == thread_id


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"number": "+442079460018"}, "country_not_allowed"),
        ({"number": "+19005550143"}, "premium_number"),
        ({"number": "911"}, "invalid_number"),
        ({"number": "+12025550143 +12025550144"}, "invalid_number"),
        ({"number": CUSTOMER_NUMBER, "callerId": "+12025550111"}, "caller_id_not_assigned"),
    ],
)
async def test_forbidden_thread_is_refused(ada, body, expected_code):
    response = await ada.device.post("/conversations/sms", json=body)

    assert response.json()["code"] == expected_code


async def test_user_without_a_company_number_is_refused(ben):
    response = await ben.device.post("/conversations/sms", json={"number": CUSTOMER_NUMBER})

    assert response.json()["code"] == "sms_sender_missing"


async def test_country_blocked_after_the_thread_opened_is_refused(factory, ada):
    await factory.update_company(allowed_countries=["GB"])
    thread_id = await ada.open_sms_thread("+442079460018")

    await factory.update_company(allowed_countries=[])

    assert await ada.request_send(thread_id) == "country_not_allowed"


async def test_number_taken_from_the_user_can_no_longer_send(context, create_messenger):
    colleague = await create_messenger(caller_ids=[COMPANY_NUMBER])
    thread_id = await colleague.open_sms_thread()

    async with context.database.open_session() as session:
        await session.execute(update(User).values(caller_ids=[], default_caller_id=None))

    assert await colleague.request_send(thread_id) == "caller_id_not_assigned"


async def test_send_is_refused_while_sms_is_disabled(factory, ada, thread_id):
    await factory.update_company(sms_enabled=False)

    assert await ada.request_send(thread_id) == "sms_disabled"


async def test_threads_are_unlisted_while_sms_is_disabled(factory, ada, thread_id):
    await ada.send_message(thread_id)

    await factory.update_company(sms_enabled=False)

    assert await ada.list_conversations("sms") == []


@pytest.mark.parametrize("sms_gateway", [None])
async def test_send_is_refused_without_a_gateway(ada, thread_id, sms_gateway):
    assert await ada.request_send(thread_id) == "sms_gateway_missing"


@pytest.mark.parametrize("body", ["a" * 1531, "ש" * 671], ids=["gsm", "ucs2"])
async def test_text_over_10_segments_is_refused(ada, thread_id, body):
    assert await ada.request_send(thread_id, body) == "message_too_long"


async def test_file_is_refused(ada, thread_id):
    file_key = await create_upload(ada.device)

    assert await ada.request_send(thread_id, fileKey=file_key) == "sms_attachment_unsupported"
