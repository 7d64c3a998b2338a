import pytest


@pytest.fixture(autouse=True)
async def three_messages_for_ben(ada, chat_id):
    for body in "one", "two", "three":
        await ada.send_message(chat_id, body)


async def mark_read(messenger, conversation_id, sequence):
    return await messenger.post_json(f"/{conversation_id}/read", {"sequence": sequence})


async def test_device_that_was_offline_gets_the_messages(create_messenger, ben, chat_id):
    reconnected = await create_messenger(ben.user)

    assert await reconnected.list_bodies(chat_id) == ["one", "two", "three"]


async def test_device_that_was_offline_gets_the_unread_count(create_messenger, ben, chat_id):
    reconnected = await create_messenger(ben.user)

    assert await reconnected.get_json("/unread") == {"chat": 3, "sms": 0}


async def test_reading_part_leaves_the_rest_unread(ben, chat_id):
    assert (await mark_read(ben, chat_id, 2))["unread"] == 1


async def test_reading_updates_the_users_other_device(create_messenger, ben, chat_id):
    tablet = await create_messenger(ben.user)

    await mark_read(ben, chat_id, 3)

    event = await tablet.socket.receive_event("conversation.changed")
    assert event["conversation"]["unread"] == 0


async def test_late_read_of_an_older_message_changes_nothing(ben, chat_id):
    await mark_read(ben, chat_id, 3)

    assert (await mark_read(ben, chat_id, 1))["unread"] == 0


async def test_reading_past_the_end_does_not_cover_future_messages(ben, chat_id):
    assert (await mark_read(ben, chat_id, 99))["lastReadSequence"] == 3


async def test_sending_from_the_outbox_leaves_unseen_messages_unread(ben, chat_id):
    await ben.send_message(chat_id)

    assert (await ben.get_json(f"/{chat_id}"))["unread"] == 3


async def test_own_messages_never_count_as_unread(ben, chat_id):
    await ben.send_message(chat_id)

    assert (await mark_read(ben, chat_id, 2))["unread"] == 1
