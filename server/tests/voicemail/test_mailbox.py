import pytest


@pytest.fixture
async def voicemail(device, leave_voicemail):
    return await leave_voicemail(device)


@pytest.fixture
def path(voicemail):
    return f"/voicemails/{voicemail['id']}"


async def test_list_is_newest_first(device, leave_voicemail, advance_time):
    await leave_voicemail(device, from_name="Earlier")
    await advance_time(seconds=5)
    await leave_voicemail(device, from_name="Later")

    items = (await device.get("/voicemails")).json()["items"]

    assert [item["fromName"] for item in items] == ["Later", "Earlier"]


async def test_marking_read_lowers_the_unread_count(device, path):
    await device.patch(path, json={"read": True})

    assert (await device.get(path)).json()["read"] is True
    assert (await device.get("/voicemails/unread")).json() == {"count": 0}


async def test_deleted_voicemail_is_not_listed_or_counted(device, path):
    await device.delete(path)

    assert (await device.get("/voicemails")).json()["items"] == []
    assert (await device.get("/voicemails/unread")).json() == {"count": 0}


async def test_restore_undoes_delete(device, voicemail, path, advance_time):
    await device.delete(path)

    await device.post(f"{path}/restore")
    await advance_time(minutes=11)

    assert (await device.get(path)).json() == voicemail


async def test_deleted_audio_is_erased_after_undo_period(
    context, device, voicemail, path, advance_time
):
    await device.delete(path)

    await advance_time(minutes=11)

    assert not context.files.get_path(voicemail["audioKey"]).exists()
    assert (await device.post(f"{path}/restore")).json()["code"] == "voicemail_not_found"


@pytest.mark.parametrize(
    ("method", "subpath"), [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("POST", "/restore")]
)
async def test_other_user_cannot_reach_voicemail(factory, path, method, subpath):
    other_device = await factory.create_device(role="supervisor")

    response = await other_device.request(method, path + subpath, json={"read": True})

    assert response.json()["code"] == "voicemail_not_found"


@pytest.mark.parametrize("subpath", ["", "/signed-url"])
async def test_other_user_cannot_reach_audio(factory, voicemail, subpath):
    other_device = await factory.create_device()

    response = await other_device.get(f"/files/{voicemail['audioKey']}{subpath}")

    assert response.json()["code"] == "file_not_found"
