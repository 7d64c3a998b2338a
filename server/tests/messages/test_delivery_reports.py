"""Kannel's callbacks, and gateway failures that real Kannel cannot be made to produce."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from deskline.messages.models import DeliveryStatus, StoredMessage
from deskline.messages.sms.reports import mark_interrupted_sms_unconfirmed
from deskline.sms.kannel import KannelGateway
from tests.messages.actions import COMPANY_NUMBER, CUSTOMER_NUMBER
from tests.messages.kannel_process import CALLBACK_SECRET, create_kannel_settings

KANNEL_AUTH = ("kannel", CALLBACK_SECRET)
INVALID_CREDENTIALS = [None, ("kannel", "wrong"), ("kannel", "é")]


@pytest.fixture
def submissions():
    return []


@pytest.fixture
async def sms_gateway(submissions):
    """A gateway whose Kannel reads each request and closes the connection without answering."""

    async def drop_request(reader, writer):
        submissions.append(await reader.readuntil(b"\r\n\r\n"))
        writer.close()

    async with await asyncio.start_server(drop_request, "127.0.0.1", 0) as server:
        settings = create_kannel_settings(server.sockets[0].getsockname()[1])
        yield KannelGateway(settings, "https://phone.example.com")


@pytest.fixture
async def message(context, ada, thread_id):
    message = await ada.send_message(thread_id)
    await context.background_tasks.wait_until_idle()
    return message


async def post_report(client, message, status, attempt=1, auth=KANNEL_AUTH):
    query = {"messageId": message["id"], "attempt": attempt, "status": status}
    return await client.get("/sms/kannel/delivery-report", params=query, auth=auth)


async def post_inbound_sms(client, coding=0, auth=KANNEL_AUTH):
    query = {"id": uuid4(), "from": CUSTOMER_NUMBER, "to": COMPANY_NUMBER, "coding": coding}
    return await client.post("/sms/kannel/inbound", params=query, content=b"Hello", auth=auth)


async def get_state(messenger, message):
    [stored_message] = await messenger.list_messages(message["conversationId"])
    return stored_message["state"], stored_message["failureReason"]


async def retry_message(context, messenger, message):
    await messenger.post_json(f"/{message['conversationId']}/messages/{message['id']}/retry")
    await context.background_tasks.wait_until_idle()


async def delete_message(messenger, message):
    path = f"/conversations/{message['conversationId']}/messages/{message['id']}"
    return await messenger.device.delete(path)


async def test_unanswered_submission_fails_and_is_not_repeated(
    ada, message, submissions, advance_time
):
    await advance_time(hours=1)

    assert await get_state(ada, message) == ("failed", "unconfirmed")
    assert len(submissions) == 1


@pytest.mark.parametrize(
    ("statuses", "expected_state"),
    [
        ([8], ("sent", None)),
        ([1, 8], ("sent", None)),
        ([8, 2], ("failed", "undelivered")),
        ([2, 8], ("failed", "undelivered")),
        ([16, 16], ("failed", "rejected")),
        ([1, 2], ("sent", None)),
        ([8, 4], ("sent", None)),
    ],
)
async def test_report_order_does_not_matter(client, ada, message, statuses, expected_state):
    for status in statuses:
        await post_report(client, message, status)

    assert await get_state(ada, message) == expected_state


async def test_retry_submits_a_failed_sms_again(context, ada, message, submissions):
    await retry_message(context, ada, message)

    assert len(submissions) == 2


async def test_retry_of_a_sent_sms_submits_nothing(context, client, ada, message, submissions):
    await post_report(client, message, 8)

    await retry_message(context, ada, message)

    assert len(submissions) == 1


async def test_deleting_a_failed_sms_erases_its_text(ada, message, thread_id):
    await delete_message(ada, message)

    [stored_message] = await ada.list_messages(thread_id)
    assert (stored_message["state"], stored_message["body"]) == ("deleted", "")


async def test_deleting_a_sent_sms_changes_nothing(client, ada, message):
    await post_report(client, message, 8)

    await delete_message(ada, message)

    assert await get_state(ada, message) == ("sent", None)


async def test_only_the_sender_can_delete_an_sms(create_messenger, message):
    colleague = await create_messenger(caller_ids=[COMPANY_NUMBER])
    await colleague.open_sms_thread()

    response = await delete_message(colleague, message)

    assert response.json()["code"] == "message_not_found"


async def test_late_report_leaves_a_deleted_sms_deleted(client, ada, message):
    await delete_message(ada, message)

    await post_report(client, message, 1)

    assert await get_state(ada, message) == ("deleted", None)


async def test_report_about_an_earlier_attempt_is_ignored(context, client, ada, message):
    await retry_message(context, ada, message)
    await post_report(client, message, 8, attempt=2)

    await post_report(client, message, 2, attempt=1)

    assert await get_state(ada, message) == ("sent", None)


async def test_sms_pending_at_a_restart_becomes_unconfirmed(context, ada, message):
    async with context.database.open_session() as session:
        await session.execute(update(StoredMessage).values(delivery_status=DeliveryStatus.PENDING))

    await mark_interrupted_sms_unconfirmed(context.database)

    assert await get_state(ada, message) == ("failed", "unconfirmed")


@pytest.mark.parametrize("auth", INVALID_CREDENTIALS)
async def test_report_callback_needs_the_secret(client, message, auth):
    assert (await post_report(client, message, 1, auth=auth)).status_code == 401


@pytest.mark.parametrize("auth", INVALID_CREDENTIALS)
async def test_inbound_callback_needs_the_secret(client, auth):
    assert (await post_inbound_sms(client, auth=auth)).status_code == 401


async def test_binary_sms_is_ignored(client, ada, thread_id):
    response = await post_inbound_sms(client, coding=1)

    assert (response.status_code, await ada.list_messages(thread_id)) == (200, [])
