import pytest

from deskline.queues.models import QueueKind

FIRST_CALLER = "+12025550141"
SECOND_CALLER = "+12025550142"


async def get_ringing_number(phone):
    call = await phone.find_ringing_call()
    return call and await call.get_fields("remoteNumber")


async def set_status(factory, phone, status):
    socket = await factory.open_socket(phone.device)
    await socket.send_request({"type": "presence.set", "status": status})


@pytest.fixture
async def ring_group(harness, alice, bob):
    await harness.create_queue(
        [alice, bob], kind=QueueKind.RING_GROUP, max_wait_sec=20, overflow_target="103"
    )


async def test_ring_group_rings_every_member_with_its_name(harness, ring_group, alice, bob):
    await harness.receive_external_call("600")

    for member in (alice, bob):
        assert await (await member.find_ringing_call()).get_fields("queueName") == "Sales"


async def test_answered_group_call_is_not_missed_by_the_others(harness, ring_group, alice, bob):
    caller = await harness.receive_external_call("600")
    bob_call = await bob.find_ringing_call()

    assert harness.are_bridged(caller, await alice.answer_call())
    assert await bob_call.get_fields("endReason") == "answered_elsewhere"
    assert await bob.list_records() == []


async def test_one_decline_leaves_the_group_ringing(harness, ring_group, alice, bob):
    await harness.receive_external_call("600")

    await (await alice.find_ringing_call()).send_command("decline")

    assert await bob.find_ringing_call()


async def test_ring_group_skips_do_not_disturb(harness, ring_group, bob):
    await harness.update_user(bob, manual_status="dnd")

    await harness.receive_external_call("600")

    assert await bob.list_calls() == []


async def test_ring_group_does_not_ring_the_caller(ring_group, alice):
    await alice.start_call("600")

    assert await alice.find_ringing_call() is None


async def test_unanswered_ring_group_overflows(harness, ring_group, alice, carol):
    await harness.receive_external_call("600", FIRST_CALLER)

    await harness.advance_time(20)

    assert await get_ringing_number(carol) == FIRST_CALLER
    assert await alice.list_results() == [("in", "missed", FIRST_CALLER)]


async def test_queue_answers_with_music_and_rings_one_agent(harness, alice, bob):
    await harness.create_queue([alice, bob])

    caller = await harness.receive_external_call("600", FIRST_CALLER)

    assert (caller.is_answered, caller.sound) == (True, "music")
    assert [await get_ringing_number(agent) for agent in (alice, bob)] == [FIRST_CALLER, None]


async def test_queue_offers_to_the_longest_idle_agent(harness, alice, bob, carol):
    await harness.create_queue([alice, bob])
    for agent in (bob, alice):
        await (await carol.connect_call(agent))[0].hang_up()
        await harness.advance_time(1)

    await harness.receive_external_call("600", FIRST_CALLER)

    assert await get_ringing_number(bob) == FIRST_CALLER


async def test_queue_serves_callers_in_order(harness, alice, carol):
    await harness.create_queue([alice])
    call, _ = await carol.connect_call(alice)
    for number in (FIRST_CALLER, SECOND_CALLER):
        await harness.receive_external_call("600", number)
        await harness.advance_time(1)

    await call.hang_up()
    assert await get_ringing_number(alice) == FIRST_CALLER
    await (await alice.answer_call()).hang_up()
    assert await get_ringing_number(alice) == SECOND_CALLER


async def test_unanswered_offer_moves_to_the_next_agent_without_a_record(harness, alice, bob):
    await harness.create_queue([alice, bob])
    await harness.receive_external_call("600", FIRST_CALLER)

    await harness.advance_time(15)

    assert await get_ringing_number(bob) == FIRST_CALLER
    assert await alice.list_records() == []


async def test_only_agent_rings_again_10_seconds_after_declining(harness, alice):
    await harness.create_queue([alice])
    await harness.receive_external_call("600", FIRST_CALLER)
    await (await alice.find_ringing_call()).send_command("decline")

    await harness.advance_time(9)
    assert await get_ringing_number(alice) is None
    await harness.advance_time(3)
    assert await get_ringing_number(alice) == FIRST_CALLER


async def test_busy_agent_rings_on_becoming_available(harness, factory, alice):
    await harness.create_queue([alice])
    await set_status(factory, alice, "busy")
    await harness.receive_external_call("600", FIRST_CALLER)
    assert await get_ringing_number(alice) is None

    await set_status(factory, alice, "available")

    assert await get_ringing_number(alice) == FIRST_CALLER


async def test_agents_forwarding_does_not_apply_to_queue_calls(harness, alice, carol):
    await harness.update_user(alice, forwarding_mode="always", forwarding_target="103")
    await harness.create_queue([alice])

    await harness.receive_external_call("600", FIRST_CALLER)

    assert await get_ringing_number(alice) == FIRST_CALLER


async def test_queue_overflows_after_its_maximum_wait(harness, alice, carol):
    await harness.create_queue([alice], max_wait_sec=10, overflow_target="103")
    await harness.receive_external_call("600", FIRST_CALLER)

    await harness.advance_time(10)

    assert [await get_ringing_number(phone) for phone in (alice, carol)] == [None, FIRST_CALLER]


async def test_ring_group_without_members_or_overflow_ends_the_call_at_once(harness, alice):
    await harness.create_queue([], kind=QueueKind.RING_GROUP)

    call = await alice.start_call("600")

    assert await call.get_fields("endReason") == "no_answer"


async def test_queues_that_overflow_into_each_other_end_the_call(harness, alice):
    await harness.create_queue([], max_wait_sec=10, overflow_target="601")
    await harness.create_queue([], number="601", max_wait_sec=10, overflow_target="600")
    call = await alice.start_call("600")

    await harness.advance_time(20)

    assert await call.get_fields("endReason") == "no_answer"
