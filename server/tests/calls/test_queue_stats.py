from uuid import uuid4

import pytest

from tests.support.call_clients import ApiCallError


@pytest.fixture
async def supervisor(harness):
    return await harness.create_phone(role="supervisor")


@pytest.fixture
async def queue(harness, alice, bob):
    return await harness.create_queue([alice, bob])


async def test_stats_count_callers_and_agents(harness, queue, supervisor, alice):
    await harness.receive_external_call("600")
    await alice.answer_call()
    for _ in range(2):
        await harness.receive_external_call("600")
        await harness.advance_time(4)

    [stat] = await supervisor.send_request("GET", "/queues")

    figures = [
        stat[name] for name in ("waiting", "longestWaitSec", "agentsAvailable", "agentsOnCall")
    ]
    assert figures == [2, 8, 1, 1]


async def test_supervisor_is_told_when_a_caller_joins_and_leaves(
    harness, factory, queue, supervisor
):
    socket = await factory.open_socket(supervisor.device)

    caller = await harness.receive_external_call("600")
    await harness.advance_time(8)
    await harness.end_channel(caller)

    assert [event["stat"]["waiting"] for event in await socket.drain_events("queue.stat")] == [1, 0]


async def test_employee_gets_no_stat_events(harness, factory, queue, carol):
    socket = await factory.open_socket(carol.device)

    await harness.receive_external_call("600")

    assert await socket.drain_events("queue.stat") == []


async def test_agents_are_listed_with_their_presence(queue, supervisor, alice, carol):
    await carol.connect_call(alice)

    agents = await supervisor.send_request("GET", f"/queues/{queue.id}/agents")

    assert [(agent["name"], agent["presence"]) for agent in agents] == [
        ("Alice", "on_call"),
        ("Bob", "available"),
    ]


@pytest.mark.parametrize("path", ["/queues", "/queues/{id}/agents"])
async def test_employee_is_refused_with_403(queue, alice, path):
    response = await alice.device.get(path.format(id=queue.id))

    assert response.status_code == 403


async def test_unknown_queue_is_not_found(supervisor):
    with pytest.raises(ApiCallError, match="queue_not_found"):
        await supervisor.send_request("GET", f"/queues/{uuid4()}/agents")
