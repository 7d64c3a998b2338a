from uuid import uuid4

from tests.support.responses import get_error


async def list_favorite_names(device):
    colleagues = (await device.get("/colleagues")).json()
    return [colleague["name"] for colleague in colleagues if colleague["isFavorite"]]


async def test_directory_lists_other_enabled_users(factory, device):
    colleague = await factory.create_user(name="Ben", extension="102", status_note="At lunch")
    await factory.create_user(is_disabled=True)

    assert (await device.get("/colleagues")).json() == [
        {
            "id": str(colleague.id),
            "name": "Ben",
            "extension": "102",
            "presence": "offline",
            "statusNote": "At lunch",
            "isFavorite": False,
        }
    ]


async def test_adding_favorite_is_idempotent(factory, device):
    colleague = await factory.create_user(name="Ben")

    for _ in range(2):
        assert (await device.put(f"/colleagues/{colleague.id}/favorite")).status_code == 204

    assert await list_favorite_names(device) == ["Ben"]


async def test_removed_favorite_is_not_listed(factory, device):
    colleague = await factory.create_user()
    await device.put(f"/colleagues/{colleague.id}/favorite")

    await device.delete(f"/colleagues/{colleague.id}/favorite")

    assert await list_favorite_names(device) == []


async def test_favorites_belong_to_one_user(factory, device):
    colleague = await factory.create_user()

    await device.put(f"/colleagues/{colleague.id}/favorite")

    assert await list_favorite_names(await factory.create_device()) == []


async def test_unknown_colleague_cannot_be_favorite(device):
    assert get_error(await device.put(f"/colleagues/{uuid4()}/favorite")) == (404, "not_found")
