import pytest

from deskline.company.models import CompanyNumber
from tests.support.responses import get_error

CALLER_IDS = ["+12025550101", "+12025550100"]


@pytest.fixture
async def device(factory):
    return await factory.create_device(name="Ana", extension="101", caller_ids=CALLER_IDS)


@pytest.fixture(autouse=True)
async def colleague(factory):
    return await factory.create_user(extension="102")


def put_forwarding(device, **fields):
    rule = {"mode": "always", "target": "102", "ringSec": 20} | fields
    return device.put("/me/forwarding", json=rule)


async def test_me_describes_extension(device):
    assert (await device.get("/me")).json()["extension"] == {
        "id": str(device.user.id),
        "number": "101",
        "displayName": "Ana",
        "callerIds": CALLER_IDS,
        "defaultCallerId": CALLER_IDS[0],
    }


async def test_default_caller_id_is_saved(device):
    await device.patch("/me", json={"defaultCallerId": CALLER_IDS[1]})

    assert (await device.get("/me")).json()["extension"]["defaultCallerId"] == CALLER_IDS[1]


async def test_unassigned_caller_id_is_rejected(device):
    response = await device.patch("/me", json={"defaultCallerId": "+12025550199"})

    assert get_error(response) == (422, "caller_id_not_assigned")


async def test_forwarding_target_is_stored_in_e164(device):
    await put_forwarding(device, mode="no_answer", target="(202) 555-0143", ringSec=5)

    forwarding = (await device.get("/me")).json()["forwarding"]

    assert forwarding == {"mode": "no_answer", "target": "+12025550143", "ringSec": 5}


async def test_turning_forwarding_off_keeps_target(device):
    await put_forwarding(device)

    response = await put_forwarding(device, mode="off", target=None)

    assert response.json()["forwarding"] == {"mode": "off", "target": "102", "ringSec": 20}


async def test_forwarding_change_reaches_other_devices(factory, device):
    socket = await factory.open_socket(await factory.create_device(device.user))

    await put_forwarding(device)

    assert await socket.drain_events() == [{"type": "me.changed"}]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("ringSec", 4, "invalid_request"),
        ("ringSec", 61, "invalid_request"),
        ("target", None, "forwarding_target_missing"),
        ("target", " ", "forwarding_target_missing"),
        ("target", "101", "forwarding_to_self"),
        ("target", "202 555 0101", "forwarding_to_self"),
        ("target", "701", "forwarding_to_park_slot"),
        ("target", "999", "unknown_number"),
        ("target", "911", "emergency_number"),
        ("target", "+44 20 7946 0018", "country_not_allowed"),
        ("target", "1 900 555 0143", "premium_number"),
        ("target", "102@trunk", "invalid_number"),
    ],
)
async def test_invalid_forwarding_names_field(factory, device, field, value, expected_code):
    await factory.save_row(CompanyNumber(number=CALLER_IDS[0], route_extension="101"))

    response = await put_forwarding(device, **{field: value})

    assert get_error(response) == (422, expected_code)
    assert response.json()["field"] == field
    assert (await device.get("/me")).json()["forwarding"]["mode"] == "off"
