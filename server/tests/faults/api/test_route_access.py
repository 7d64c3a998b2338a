"""Sends every operation of openapi.json with the IDs of one user's resources."""

import pytest

from deskline.directory.models import Role
from tests.faults.api.openapi import OPERATIONS, create_request

# Apart from the health check, each of these takes its own credential in the path or the body.
ANONYMOUS_STATUS_CODES = {
    "get_health": 200,
    "redeem_setup_code": 400,
    "choose_password": 400,
    "log_out": 204,
    "download_signed_file": 404,
}
SUPERVISOR_OPERATION_IDS = {"list_queue_stats", "list_queue_agents"}


async def send_requests(client, operations, values):
    return {item.id: await client.request(**create_request(item, values)) for item in operations}


def mentions_any(content, private_ids):
    return any(private_id in str(content) for private_id in private_ids.values())


def split_operations(values, private_ids):
    """Returns the operations whose request names a private resource, and the others."""
    naming = [
        item for item in OPERATIONS if mentions_any(create_request(item, values), private_ids)
    ]
    return naming, [item for item in OPERATIONS if item not in naming]


async def test_anonymous_request_is_unauthorized(client, values):
    responses = await send_requests(client, OPERATIONS, values)

    status_codes = {key: response.status_code for key, response in responses.items()}
    assert status_codes == dict.fromkeys(responses, 401) | ANONYMOUS_STATUS_CODES


async def test_owner_can_read_each_resource(owner, values, private_ids):
    """Shows that another user's 404 is due to the access rule, and not to a wrong ID."""
    operations, _ = split_operations(values, private_ids)
    read_operations = [operation for operation in operations if operation.method == "get"]

    responses = await send_requests(owner.device, read_operations, values)

    assert {response.status_code for response in responses.values()} == {200}


@pytest.mark.parametrize("role", Role)
async def test_resource_of_another_user_is_not_found(factory, values, private_ids, role):
    operations, _ = split_operations(values, private_ids)

    responses = await send_requests(await factory.create_device(role=role), operations, values)

    status_codes = {key: response.status_code for key, response in responses.items()}
    assert status_codes == dict.fromkeys(responses, 404)


@pytest.mark.parametrize("role", Role)
async def test_no_response_holds_an_id_of_another_user(factory, values, private_ids, role):
    _, operations = split_operations(values, private_ids)

    responses = await send_requests(await factory.create_device(role=role), operations, values)

    assert [key for key, item in responses.items() if mentions_any(item.text, private_ids)] == []


@pytest.mark.parametrize(
    ("role", "expected_ids"), [(Role.EMPLOYEE, SUPERVISOR_OPERATION_IDS), (Role.SUPERVISOR, set())]
)
async def test_only_supervisor_operations_are_forbidden(factory, values, role, expected_ids):
    responses = await send_requests(await factory.create_device(role=role), OPERATIONS, values)

    assert {key for key, item in responses.items() if '"forbidden"' in item.text} == expected_ids
