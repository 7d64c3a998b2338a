from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from deskline.calls.deadlines import delete_ended_parties
from deskline.calls.history.models import CallRecordRow
from tests.support.call_clients import ApiCallError


async def insert_records(context, user, start_times):
    rows = [
        {
            "id": uuid4(),
            "user_id": user.id,
            "direction": "in",
            "started_at": started_at,
            "duration_sec": 1,
            "result": "answered",
            "end_reason": "hung_up",
        }
        for started_at in start_times
    ]
    async with context.database.open_session() as session:
        await session.execute(insert(CallRecordRow), rows)


async def miss_call(caller, callee):
    await (await caller.start_call(callee.extension)).hang_up()


async def count_unseen(phone):
    return (await phone.send_request("GET", "/call-records/unseen-missed"))["count"]


async def test_pages_hold_every_record_once_newest_first(context, clock, alice):
    # Pairs of equal times straddle the page boundaries.
    await insert_records(
        context, alice.user, [clock.time - timedelta(minutes=n // 2) for n in range(7)]
    )

    page = await alice.send_request("GET", "/call-records", limit=3)
    records = page["items"]
    while cursor := page["nextCursor"]:
        page = await alice.send_request("GET", "/call-records", limit=3, cursor=cursor)
        records += page["items"]

    start_times = [record["startedAt"] for record in records]
    assert len({record["id"] for record in records}) == len(records) == 7
    assert start_times == sorted(start_times, reverse=True)


async def test_missed_filter_leaves_out_unanswered_outgoing_calls(alice, bob):
    await miss_call(alice, bob)
    await miss_call(bob, alice)

    records = await alice.list_records(filter="missed")

    assert [record["direction"] for record in records] == ["in"]


async def test_missed_calls_count_until_they_are_seen(alice, bob):
    await miss_call(alice, bob)
    await miss_call(alice, bob)
    count_before = await count_unseen(bob)

    await bob.send_request("POST", "/call-records/seen")

    assert (count_before, await count_unseen(bob), await count_unseen(alice)) == (2, 0, 0)


async def test_other_devices_learn_that_missed_calls_were_seen(factory, alice, bob):
    await miss_call(alice, bob)
    socket = await factory.open_socket(bob.device)

    await bob.send_request("POST", "/call-records/seen")

    assert len(await socket.drain_events("call_record.seen")) == 1


async def test_new_record_is_sent_as_an_event(factory, alice, bob):
    socket = await factory.open_socket(bob.device)

    await miss_call(alice, bob)

    [event] = await socket.drain_events("call_record.new")
    path = f"/call-records/{event['record']['id']}"
    assert event["record"] == await bob.send_request("GET", path)


async def test_another_users_record_cannot_be_read(alice, bob):
    await miss_call(alice, bob)
    [record] = await bob.list_records()

    with pytest.raises(ApiCallError, match="call_record_not_found"):
        await alice.send_request("GET", f"/call-records/{record['id']}")


async def test_record_outlives_the_ended_call(context, clock, alice, bob):
    call = await alice.start_call("102")
    await call.hang_up()

    clock.advance(hours=25)
    await delete_ended_parties(context)

    assert len(await alice.list_records()) == 1
    with pytest.raises(ApiCallError, match="call_not_found"):
        await call.get_fields("state")
