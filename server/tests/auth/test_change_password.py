import pytest

from tests.support.factory import PASSWORD
from tests.support.responses import get_error

NEW_PASSWORD = "a completely new password"


@pytest.fixture
async def device(factory, user):
    return await factory.create_device(user)


def change_password(device, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return device.post("/auth/change-password", json=body)


async def test_new_password_replaces_old_one(device, log_in):
    await change_password(device)

    assert (await log_in(password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(password=PASSWORD)).status_code == 401


async def test_change_signs_out_only_other_devices(factory, user, device):
    other_device = await factory.create_device(user)

    await change_password(device)

    assert (await device.get("/me")).status_code == 200
    assert (await other_device.get("/me")).status_code == 401


async def test_wrong_current_password_is_rejected(device):
    response = await change_password(device, current_password="wrong")

    assert get_error(response) == (422, "wrong_password")
    assert response.json()["field"] == "currentPassword"


async def test_short_new_password_is_rejected(device):
    response = await change_password(device, new_password="short")

    assert get_error(response) == (422, "password_too_short")
    assert response.json()["field"] == "newPassword"
