import pytest

from deskline.company.models import CompanyNumber
from deskline.directory.models import Role
from deskline.queues.models import Queue, QueueMember
from tests.support.console_client import get_field_errors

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


async def test_deleting_queue_makes_supervisors_fetch_again(factory, console):
    queue = await factory.save_row(Queue(name="Sales", number="600"))
    socket = await factory.open_socket(await factory.create_device(role=Role.SUPERVISOR))

    await console.run_row_action("queues", "delete", queue)

    assert await socket.drain_events("directory.changed") == [{"type": "directory.changed"}]
