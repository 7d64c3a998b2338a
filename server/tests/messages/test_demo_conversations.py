import pytest

from dev.seed.conversations import seed_conversations
from dev.seed.directory import seed_directory


@pytest.fixture
async def maya(context, create_messenger):
    async with context.database.open_session() as session:
        demo = await seed_directory(context, session)
        await seed_conversations(context, session, demo)
    return await create_messenger(demo.users["maya"])


async def test_demo_user_has_unread_chats_and_sms(maya):
    assert await maya.get_json("/unread") == {"chat": 3, "sms": 1}


async def test_demo_image_is_a_png_that_members_can_download(maya):
    [group] = [row for row in await maya.list_conversations() if row["title"] == "Sales team"]
    attachments = [message["attachment"] for message in await maya.list_messages(group["id"])]
    [image] = [file for file in attachments if file and file["mime"] == "image/png"]

    response = await maya.device.get(f"/files/{image['fileKey']}")

    assert response.content.startswith(b"\x89PNG")
