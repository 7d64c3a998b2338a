import pytest

from tests.support.console_client import get_field_errors

COMPANY = {"name": "Acme", "region_code": "US", "first_park_slot": 701, "last_park_slot": 720}


@pytest.fixture(autouse=True)
async def user(factory):
    return await factory.create_user(name="Ana", extension="110")


async def test_toggle_reaches_running_apps(factory, console):
    device = await factory.create_device()
    socket = await factory.open_socket(device)

    await console.submit_form("company/edit?pk=1", COMPANY | {"sms_enabled": "on"})

    await socket.receive_event("me.changed")
    assert (await device.get("/me")).json()["companySettings"] == {
        "name": "Acme",
        "regionCode": "US",
        "smsEnabled": True,
        "recordingAllowed": False,
        "transcriptionEnabled": False,
        "videoEnabled": False,
    }


@pytest.mark.parametrize(
    ("values", "field", "expected_message"),
    [
        ({"region_code": "DE"}, "region_code", "110 is an emergency number there"),
        ({"allowed_countries": ["XX"]}, "allowed_countries", "Choose a country"),
        ({"last_park_slot": 700}, "last_park_slot", "from 701 to 800"),
        ({"first_park_slot": 105, "last_park_slot": 111}, "first_park_slot", "belongs to Ana"),
        ({"first_park_slot": 901, "last_park_slot": 920}, "first_park_slot", "emergency number"),
    ],
)
async def test_invalid_company_setting_gets_field_error(console, values, field, expected_message):
    response = await console.submit_form("company/edit?pk=1", COMPANY | values)

    assert expected_message in get_field_errors(response)[field]
