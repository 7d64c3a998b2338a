import pytest

from deskline.company.models import CompanyNumber
from deskline.queues.models import Queue, QueueMember
from tests.support.console_client import get_field_errors

COMPANY = {"name": "Acme", "region_code": "US", "first_park_slot": 701, "last_park_slot": 720}
NUMBER = {"number": "(202) 555-0100", "label": "Main line", "route_extension": "110"}
QUEUE = {
    "name": "Sales",
    "number": "600",
    "kind": "queue",
    "max_wait_sec": 60,
    "overflow_target": "",
}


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


async def test_company_number_is_stored_in_e164(factory, console):
    await console.submit_form("numbers/create", NUMBER)

    [row] = await factory.load_rows(CompanyNumber)
    assert (row.number, row.route_extension) == ("+12025550100", "110")


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("number", "555-0100", "not a valid phone number"),
        ("number", "202 555 0199", "already a company number"),
        ("route_extension", "199", "No user or queue has the number 199"),
    ],
)
async def test_invalid_number_gets_field_error(factory, console, field, value, expected_message):
    await factory.save_row(CompanyNumber(number="+12025550199"))

    response = await console.submit_form("numbers/create", NUMBER | {field: value})

    assert expected_message in get_field_errors(response)[field]


async def test_editing_queue_replaces_members(factory, console, user):
    await console.submit_form("queues/create", QUEUE | {"member_ids": [str(user.id)]})
    [queue] = await factory.load_rows(Queue)
    new_member = await factory.create_user()

    await console.submit_form(
        "queues/edit", QUEUE | {"member_ids": [str(new_member.id)]}, params={"pk": queue.id}
    )

    assert [row.user_id for row in await factory.load_rows(QueueMember)] == [new_member.id]


async def test_deleting_queue_clears_routes_to_it(factory, console):
    queue = await factory.save_row(Queue(name="Sales", number="600"))
    await factory.save_row(CompanyNumber(number="+12025550100", route_extension="600"))

    await console.run_row_action("queues", "delete", queue)

    assert (await factory.load_rows(CompanyNumber))[0].route_extension is None


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("number", "110", "110 already belongs to Ana"),
        ("max_wait_sec", 0, "5 to 3600 seconds"),
        ("overflow_target", "600", "same queue"),
        ("overflow_target", "555", "No extension, queue or dialplan entry"),
        ("overflow_target", "911", "emergency number"),
        ("overflow_target", "+44 20 7946 0018", "outside the countries"),
    ],
)
async def test_invalid_queue_gets_field_error(console, field, value, expected_message):
    response = await console.submit_form("queues/create", QUEUE | {field: value})

    assert expected_message in get_field_errors(response)[field]


async def test_queue_can_overflow_to_an_extension(factory, console):
    await console.submit_form("queues/create", QUEUE | {"overflow_target": "110"})

    assert [queue.overflow_target for queue in await factory.load_rows(Queue)] == ["110"]


async def test_queue_cannot_overflow_to_a_premium_rate_short_number(factory, console):
    await factory.update_company(region_code="FR")

    response = await console.submit_form("queues/create", QUEUE | {"overflow_target": "118218"})

    assert "premium-rate" in get_field_errors(response)["overflow_target"]
