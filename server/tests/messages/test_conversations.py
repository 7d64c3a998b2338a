import asyncio

import pytest
from sqlalchemy import delete

from deskline.directory.models import User
from tests.support.responses import get_error


async def test_two_colleagues_opening_a_chat_at_once_get_the_same_one(ada, ben):
    ada_chat_id, ben_chat_id = await asyncio.gather(ada.open_chat(ben), ben.open_chat(ada))

    assert ada_chat_id == ben_chat_id


async def test_chat_is_titled_with_the_other_members_name(ada, ben, chat_id):
    assert (await ada.get_json(f"/{chat_id}"))["title"] == "Ben"
    assert (await ben.get_json(f"/{chat_id}"))["title"] == "Ada"


async def test_chat_without_messages_is_not_listed(ben, chat_id):
    assert await ben.list_conversations() == []


async def test_chat_with_oneself_is_refused(ada):
    response = await ada.device.post("/conversations/chats", json={"userId": ada.user_id})

    assert response.json()["code"] == "recipient_unavailable"


async def test_list_is_ordered_by_the_last_message(ada, cy, chat_id, clock):
    await ada.send_message(await ada.open_chat(cy), "Earlier")
    clock.advance(minutes=1)
    await ada.send_message(chat_id, "Later")

    conversations = await ada.list_conversations()

    assert [row["lastMessage"]["body"] for row in conversations] == ["Later", "Earlier"]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("POST", "/read", {"sequence": 1}),
        ("PATCH", "", {"name": "Mine"}),
        ("POST", "/leave", None),
    ],
)
async def test_non_member_gets_not_found(ada, ben, cy, method, path, body):
    group_id = await ada.create_group(ben)

    response = await cy.device.request(method, f"/conversations/{group_id}{path}", json=body)

    assert get_error(response) == (404, "conversation_not_found")


async def test_removed_colleagues_messages_keep_their_name(context, ada, ben, chat_id):
    await ben.send_message(chat_id)
    async with context.database.open_session() as session:
        await session.execute(delete(User).where(User.id == ben.user.id))

    [conversation] = await ada.list_conversations()

    assert conversation["title"] == "Former colleague"
    assert conversation["lastMessage"]["senderName"] == "Ben"


async def test_pages_cover_every_message_once_while_new_ones_arrive(ada, chat_id):
    for _ in range(53):
        await ada.send_message(chat_id)
    first_page = await ada.get_json(f"/{chat_id}/messages")
    await ada.send_message(chat_id)

    last_page = await ada.get_json(f"/{chat_id}/messages", cursor=first_page["nextCursor"])

    sequences = [message["sequence"] for message in first_page["items"] + last_page["items"]]
    assert (sequences, last_page["nextCursor"]) == (list(range(53, 0, -1)), None)
