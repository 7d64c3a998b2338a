from uuid import uuid4

import pytest

from deskline.directory.models import User
from deskline.messages.schemas import MAX_GROUP_MEMBER_COUNT


@pytest.fixture
async def group_id(ada, ben):
    return await ada.create_group(ben, name="Sales")


async def get_last_change(messenger):
    return (await messenger.socket.drain_events("conversation.changed"))[-1]["conversation"]


async def test_new_group_appears_live_for_its_members(ada, ben, group_id):
    group = await get_last_change(ben)

    assert (group["title"], group["memberIds"]) == ("Sales", [ada.user_id, ben.user_id])


async def test_rename_reaches_the_other_members(ada, ben, group_id):
    await ben.device.patch(f"/conversations/{group_id}", json={"name": " Key accounts "})

    assert (await get_last_change(ada))["title"] == "Key accounts"


@pytest.mark.parametrize("name", ["", "  ", "a" * 61, "a\x00"])
async def test_invalid_name_is_refused(ada, group_id, name):
    response = await ada.device.patch(f"/conversations/{group_id}", json={"name": name})

    assert (response.status_code, response.json()["field"]) == (422, "name")


async def test_chat_takes_no_third_member(ada, cy, chat_id):
    body = {"memberIds": [cy.user_id]}

    response = await ada.device.post(f"/conversations/{chat_id}/members", json=body)

    assert response.json()["code"] == "not_a_group"


async def test_added_member_sees_the_history_as_read(ada, cy, group_id):
    await ada.send_message(group_id, "Earlier")

    await ada.post_json(f"/{group_id}/members", {"memberIds": [cy.user_id]})

    assert await cy.list_bodies(group_id) == ["Earlier"]
    assert (await get_last_change(cy))["unread"] == 0


async def test_adding_a_member_again_changes_nothing(ada, ben, group_id):
    group = await ada.post_json(f"/{group_id}/members", {"memberIds": [ben.user_id, ben.user_id]})

    assert group["memberIds"] == [ada.user_id, ben.user_id]


async def test_non_member_cannot_add_themselves(cy, group_id):
    body = {"memberIds": [cy.user_id]}

    response = await cy.device.post(f"/conversations/{group_id}/members", json=body)

    assert response.status_code == 404


async def test_unknown_member_creates_no_group(ada):
    body = {"name": "Sales", "memberIds": [str(uuid4())]}

    response = await ada.device.post("/conversations/groups", json=body)

    assert response.json()["code"] == "recipient_unavailable"
    assert await ada.list_conversations() == []


async def test_group_over_the_member_limit_is_refused(context, ada):
    users = [
        User(name="User", username=f"u{index}", email="u@example.com", extension=f"9{index}")
        for index in range(MAX_GROUP_MEMBER_COUNT)
    ]
    async with context.database.open_session() as session:
        session.add_all(users)
    body = {"name": "Everyone", "memberIds": [str(user.id) for user in users]}

    response = await ada.device.post("/conversations/groups", json=body)

    assert response.json()["code"] == "group_full"


async def test_member_who_left_gets_a_removal_event(ben, group_id):
    await ben.post_json(f"/{group_id}/leave")

    assert (await ben.socket.receive_event("conversation.removed"))["conversationId"] == group_id


async def test_remaining_members_get_the_new_member_list(ada, ben, group_id):
    await ben.post_json(f"/{group_id}/leave")

    assert (await get_last_change(ada))["memberIds"] == [ada.user_id]


async def test_member_who_left_receives_no_more_messages(ada, ben, group_id):
    await ben.post_json(f"/{group_id}/leave")

    await ada.send_message(group_id)

    assert await ben.socket.drain_events("message.new") == []
