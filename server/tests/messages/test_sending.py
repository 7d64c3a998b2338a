import asyncio

import pytest
from sqlalchemy import delete

from deskline.directory.models import User
from tests.messages.actions import create_send_event
from tests.push.factories import register_token


async def test_message_reaches_the_other_member_live(ada, ben, chat_id):
    message = await ada.send_message(chat_id, "Lunch?")

    event = await ben.socket.receive_event("message.new")

    assert (event["message"], event["unread"]) == (message, 1)
    assert (message["body"], message["senderName"], message["state"]) == ("Lunch?", "Ada", "sent")


async def test_message_reaches_the_senders_other_device_as_read(create_messenger, ada, chat_id):
    tablet = await create_messenger(ada.user)

    await ada.send_message(chat_id)

    assert (await tablet.socket.receive_event("message.new"))["unread"] == 0


async def test_non_member_receives_no_event(ada, cy, chat_id):
    await ada.send_message(chat_id)

    assert await cy.socket.drain_events("message.new") == []


async def test_repeated_send_returns_the_same_message(ada, chat_id):
    first_reply = await ada.send_message(chat_id, clientMessageId="same")

    second_reply = await ada.send_message(chat_id, clientMessageId="same")

    assert second_reply == first_reply


async def test_repeated_send_notifies_the_recipient_once(ada, ben, chat_id):
    await ada.send_message(chat_id, clientMessageId="same")

    await ada.send_message(chat_id, clientMessageId="same")

    assert len(await ben.socket.drain_events("message.new")) == 1


async def test_same_send_on_two_sockets_stores_one_message(create_messenger, ada, chat_id):
    reconnected = await create_messenger(ada.user)

    await asyncio.gather(
        ada.send_message(chat_id, clientMessageId="same"),
        reconnected.send_message(chat_id, clientMessageId="same"),
    )

    assert len(await ada.list_messages(chat_id)) == 1


async def test_two_senders_may_use_the_same_client_message_id(ada, ben, chat_id):
    await ada.send_message(chat_id, "From Ada", clientMessageId="same")
    await ben.send_message(chat_id, "From Ben", clientMessageId="same")

    assert await ada.list_bodies(chat_id) == ["From Ada", "From Ben"]


async def test_concurrent_bursts_get_gapless_sequences_in_send_order(ada, ben, chat_id):
    for index in range(10):
        ada.socket.send_event(create_send_event(chat_id, f"a{index}"))
        ben.socket.send_event(create_send_event(chat_id, f"b{index}"))
    await asyncio.gather(ada.socket.drain_events(), ben.socket.drain_events())

    messages = await ada.list_messages(chat_id)

    assert [message["sequence"] for message in messages] == list(range(1, 21))
    ada_bodies = [message["body"] for message in messages if message["senderName"] == "Ada"]
    assert ada_bodies == [f"a{index}" for index in range(10)]


@pytest.mark.parametrize(
    "body", ["👩🏽‍💻 🇯🇵", "\u200fאהבה, مرحبا 123", "'); DROP TABLE messages; <b>\n  x", "😀" * 4000]
)
async def test_text_round_trips(ada, ben, chat_id, body):
    await ada.send_message(chat_id, body)

    assert await ben.list_bodies(chat_id) == [body]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"body": ""}, "message_empty"),
        ({"body": " \n\u00a0"}, "message_empty"),
        ({"body": "a" * 4001}, "message_too_long"),
        ({"body": "a\x00b"}, "invalid_request"),
        ({"body": 7}, "invalid_request"),
        ({"clientMessageId": ""}, "invalid_request"),
        ({"fileKey": "../secret"}, "invalid_request"),
    ],
)
async def test_bad_send_is_refused_and_the_socket_survives(ada, chat_id, fields, expected_code):
    assert await ada.request_send(chat_id, **fields) == expected_code

    assert (await ada.send_message(chat_id))["sequence"] == 1


async def test_non_member_cannot_send(cy, chat_id):
    assert await cy.request_send(chat_id) == "conversation_not_found"


async def test_send_to_a_removed_colleague_is_refused(context, ada, ben, chat_id):
    async with context.database.open_session() as session:
        await session.execute(delete(User).where(User.id == ben.user.id))

    assert await ada.request_send(chat_id) == "recipient_unavailable"


async def test_alert_goes_to_the_recipient_and_opens_the_chat(
    context, push_sender, ada, ben, chat_id
):
    await register_token(ada.device, "ada-phone")
    await register_token(ben.device, "ben-phone")

    await ada.send_message(chat_id, "Lunch?")

    await context.background_tasks.wait_until_idle()
    [push] = push_sender.sent_pushes
    assert (push.token, push.title, push.body) == ("ben-phone", "Ada", "Lunch?")
    assert (push.payload.screen, str(push.payload.target_id)) == ("conversation", chat_id)


async def test_group_alert_names_the_group_and_the_sender(context, push_sender, ada, ben):
    await register_token(ben.device, "ben-phone")

    await ada.send_message(await ada.create_group(ben, name="Sales"), "Lunch?")

    await context.background_tasks.wait_until_idle()
    [push] = push_sender.sent_pushes
    assert (push.title, push.body) == ("Sales", "Ada: Lunch?")
