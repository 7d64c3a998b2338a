import pytest

from deskline.company.models import CompanyNumber
from deskline.directory.models import User
from deskline.queues.models import Queue
from tests.support.console_client import get_field_errors

VALUES = {
    "name": "Ana Ruiz",
    "username": "ana",
    "email": "ana@example.com",
    "extension": "101",
    "role": "employee",
    "caller_ids": "",
    "desk_phone": "",
}


def create_user(console, **values):
    return console.submit_form("users/create", VALUES | values)


def edit_user(console, user, **values):
    return console.submit_form("users/edit", VALUES | values, params={"pk": user.id})


async def test_created_user_has_normalized_values(factory, console):
    await create_user(console, username=" Ana ", caller_ids="(202) 555-0143, 202.555.0100")

    [user] = await factory.load_rows(User, username="ana")
    assert user.caller_ids == ["+12025550143", "+12025550100"]
    assert user.default_caller_id == "+12025550143"


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("username", "BEN", "ben already belongs to Ben"),
        ("username", "ana ruiz", "is not a username"),
        ("extension", "102", "102 already belongs to Ben"),
        ("extension", "600", "600 already belongs to Sales"),
        ("extension", "911", "911 is an emergency number"),
        ("extension", "705", "705 is a park slot"),
        ("caller_ids", "555", "is not a valid phone number"),
        ("email", "ana@example.com\r\nBcc: eve@example.com", "is not an email address"),
        ("desk_phone", "desk-102", "desk-102 already belongs to Ben"),
        ("desk_phone", "trunk/sip:1900@host", "name from pjsip.conf"),
        ("desk_phone", "_desk", "name from pjsip.conf"),
    ],
)
async def test_invalid_value_gets_field_error(factory, console, field, value, expected_message):
    await factory.create_user(name="Ben", username="ben", extension="102", desk_phone="desk-102")
    await factory.save_row(Queue(name="Sales", number="600"))

    response = await create_user(console, **{field: value})

    assert expected_message in get_field_errors(response)[field]
    assert len(await factory.load_rows(User)) == 1


async def test_role_change_reaches_running_app(factory, console):
    device = await factory.create_device()
    socket = await factory.open_socket(device)

    await edit_user(console, device.user, role="supervisor")

    await socket.receive_event("me.changed")
    assert (await device.get("/me")).json()["account"]["role"] == "supervisor"


async def test_new_user_reaches_running_apps(factory, console):
    device = await factory.create_device()
    socket = await factory.open_socket(device)

    await create_user(console)

    await socket.receive_event("directory.changed")
    assert (await device.get("/colleagues")).json()[0]["name"] == "Ana Ruiz"


async def test_removed_caller_id_stops_being_default(factory, console):
    user = await factory.create_user(caller_ids=["+12025550143", "+12025550100"])

    await edit_user(console, user, caller_ids="+12025550100")

    assert (await factory.load_rows(User))[0].default_caller_id == "+12025550100"


async def test_routes_follow_changed_extension(factory, console):
    user = await factory.create_user(extension="101")
    await factory.save_row(CompanyNumber(number="+12025550100", route_extension="101"))

    await edit_user(console, user, extension="150")

    assert (await factory.load_rows(CompanyNumber))[0].route_extension == "150"


@pytest.mark.parametrize("path", ["users/list", "users/detail?pk={id}", "users/edit?pk={id}"])
async def test_name_is_escaped(factory, console, path):
    user = await factory.create_user(name='"><script>alert(1)</script>')

    response = await console.get(path.format(id=user.id))

    assert "&lt;script&gt;alert(1)" in response.text
    assert "<script>alert(1)" not in response.text


async def test_malformed_id_is_not_found(console):
    assert (await console.get("users/detail", params={"pk": "1"})).status_code == 404
