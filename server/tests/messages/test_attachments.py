import pytest

from tests.files.uploads import create_upload, list_stored_keys


@pytest.fixture
async def file_key(ada):
    return await create_upload(ada.device, content=b"report", name="q1.pdf", mime="application/pdf")


async def test_message_may_be_only_a_file(ada, ben, chat_id, file_key):
    await ada.send_message(chat_id, "", fileKey=file_key)

    [message] = await ben.list_messages(chat_id)

    assert message["attachment"] == {
        "fileKey": file_key,
        "name": "q1.pdf",
        "sizeBytes": 6,
        "mime": "application/pdf",
    }


async def test_only_members_can_download(ada, ben, cy, chat_id, file_key):
    await ada.send_message(chat_id, fileKey=file_key)

    responses = [await reader.device.get(f"/files/{file_key}") for reader in (ada, ben, cy)]

    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_sender_who_left_the_group_cannot_download(ada, ben, file_key):
    group_id = await ada.create_group(ben)
    await ada.send_message(group_id, fileKey=file_key)

    await ada.post_json(f"/{group_id}/leave")

    assert (await ada.device.get(f"/files/{file_key}")).status_code == 404


async def test_another_users_upload_cannot_be_attached(ben, chat_id, file_key):
    assert await ben.request_send(chat_id, fileKey=file_key) == "file_not_found"


async def test_repeated_send_with_a_file_returns_the_same_message(ada, chat_id, file_key):
    first_reply = await ada.send_message(chat_id, clientMessageId="same", fileKey=file_key)

    assert await ada.send_message(chat_id, clientMessageId="same", fileKey=file_key) == first_reply


async def test_attached_file_never_expires(ada, chat_id, file_key, settings, advance_time):
    await ada.send_message(chat_id, fileKey=file_key)

    await advance_time(days=4)

    assert list_stored_keys(settings) == [file_key]


async def test_files_are_deleted_when_the_last_member_leaves(context, settings, ada, ben, file_key):
    group_id = await ada.create_group(ben)
    await ada.send_message(group_id, fileKey=file_key)

    await ada.post_json(f"/{group_id}/leave")
    await ben.post_json(f"/{group_id}/leave")

    await context.background_tasks.wait_until_idle()
    assert list_stored_keys(settings) == []
