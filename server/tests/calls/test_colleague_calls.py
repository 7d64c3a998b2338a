from uuid import uuid4

import pytest

from tests.support.call_clients import ApiCallError, CallClient, create_sdp_offer


async def test_start_call_rings_the_callee_and_plays_ringback(alice, bob):
    call = await alice.start_call("102")

    incoming_call = await bob.find_ringing_call()
    assert await incoming_call.get_fields("remoteNumber", "remoteName", "remoteUserId") == (
        "101",
        "Alice",
        str(alice.user.id),
    )
    assert await call.get_fields("state", "remoteName") == ("ringing", "Bob")
    assert call.leg.sound == "ringback"


async def test_answer_bridges_both_legs(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    assert harness.are_bridged(alice_call, bob_call)
    assert await alice_call.get_fields("state") == await bob_call.get_fields("state") == "connected"


async def test_hang_up_ends_both_sides(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await bob_call.hang_up()

    assert await bob_call.get_fields("state", "endReason") == ("ended", "hung_up")
    assert await alice_call.get_fields("state", "endReason") == ("ended", "remote_hung_up")


async def test_duration_counts_from_the_answer(harness, alice, bob):
    call = await alice.start_call("102")
    await harness.advance_time(5)
    await bob.answer_call()
    await harness.advance_time(12)

    await call.hang_up()

    for phone in (alice, bob):
        [record] = await phone.list_records()
        assert (record["result"], record["durationSec"]) == ("answered", 12)


async def test_cancel_leaves_the_callee_a_missed_call(alice, bob):
    call = await alice.start_call("102")

    await call.hang_up()

    assert await bob.list_calls() == []
    assert await bob.list_results() == [("in", "missed", "101")]
    assert await alice.list_results() == [("out", "missed", "102")]


async def test_decline_is_recorded_as_declined(alice, bob):
    await alice.start_call("102")

    await (await bob.find_ringing_call()).send_command("decline")

    assert await bob.list_results() == [("in", "declined", "101")]


@pytest.mark.parametrize(("elapsed_sec", "expected"), [(29, []), (30, [("in", "missed", "101")])])
async def test_call_is_missed_after_30_seconds(harness, alice, bob, elapsed_sec, expected):
    await alice.start_call("102")

    await harness.advance_time(elapsed_sec)

    assert await bob.list_results() == expected


async def test_answered_call_outlasts_the_ring_timeout(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await harness.advance_time(60)

    assert harness.are_bridged(alice_call, bob_call)


async def test_each_change_sends_one_event_with_a_higher_version(factory, alice, bob):
    socket = await factory.open_socket(bob.device)

    call, _ = await alice.connect_call(bob)
    await call.hang_up()

    calls = [event["call"] for event in await socket.drain_events("call.updated")]
    assert [(call["version"], call["state"]) for call in calls] == [
        (1, "ringing"),
        (2, "connected"),
        (3, "ended"),
    ]


async def test_repeated_start_request_rings_once_and_uses_the_new_leg(harness, alice, bob):
    first_attempt = await alice.start_call("102")

    second_attempt = await alice.start_call("102", callId=first_attempt.id)

    assert len(await bob.list_calls()) == 1
    assert harness.are_bridged(second_attempt, await bob.answer_call())


async def test_repeated_answer_request_uses_the_new_leg(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await bob_call.answer()

    assert harness.are_bridged(alice_call, bob_call)


async def test_repeated_hang_up_writes_one_record(alice, bob):
    call, _ = await alice.connect_call(bob)

    await call.hang_up()
    await call.hang_up()

    assert len(await alice.list_records()) == 1


async def test_record_keeps_the_chosen_caller_id(alice, bob):
    call = await alice.start_call("102", callerId="+12025550100")

    await call.hang_up()

    assert (await alice.list_records())[0]["callerIdUsed"] == "+12025550100"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"target": "999"}, "unknown_number"),
        ({"target": "101"}, "own_number"),
        ({"target": "102@evil\r\nVia: x"}, "invalid_number"),
        ({"target": "911"}, "emergency_number"),
        ({"target": "+19005550100"}, "premium_number"),
        ({"target": "+442079460018"}, "country_not_allowed"),
        ({"target": "701"}, "park_slot_empty"),
        ({"callerId": "+12025550102"}, "caller_id_not_assigned"),
        ({"sdpOffer": "hello"}, "invalid_sdp_offer"),
        ({"sdpOffer": create_sdp_offer() + "\r\na=x" * 10_000}, "invalid_sdp_offer"),
    ],
    ids=lambda value: str(value)[:40],
)
async def test_bad_start_request_changes_nothing(harness, alice, bob, fields, expected_code):
    with pytest.raises(ApiCallError, match=expected_code):
        await alice.start_call(**{"target": "102"} | fields)

    assert await harness.list_live_parties() == []
    assert await alice.list_records() == await bob.list_records() == []


async def test_disabled_user_cannot_be_called(harness, alice, bob):
    await harness.update_user(bob, is_disabled=True)

    with pytest.raises(ApiCallError, match="unknown_number"):
        await alice.start_call("102")


async def test_start_call_reports_an_unavailable_phone_server(harness, alice, bob, logs):
    harness.phone_server.is_available = False

    with pytest.raises(ApiCallError, match="phone_server_unavailable"):
        await alice.start_call("102")

    assert await bob.list_calls() == []
    logs.clear()


@pytest.mark.parametrize(
    ("command", "body"),
    [
        *((name, {}) for name in ("decline", "hang-up", "hold", "resume", "park")),
        ("consultation/complete", {}),
        ("consultation/cancel", {}),
        ("consultation", {"callId": str(uuid4()), "target": "101", "sdpOffer": create_sdp_offer()}),
        ("answer", {"sdpOffer": create_sdp_offer()}),
        ("media", {"sdpOffer": create_sdp_offer()}),
        ("dtmf", {"digits": "1"}),
        ("transfer", {"target": "103"}),
        ("recording", {"isRecording": True}),
        ("video", {"isCameraOn": True}),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_command_on_another_users_call_is_refused(harness, alice, bob, carol, command, body):
    alice_call, bob_call = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match="call_not_found"):
        await CallClient(carol, alice_call.id).send_command(command, **body)

    assert harness.are_bridged(alice_call, bob_call)


async def test_another_users_call_cannot_be_read(alice, bob):
    call = await alice.start_call("102")

    with pytest.raises(ApiCallError, match="call_not_found"):
        await CallClient(bob, call.id).get_fields("state")


async def test_another_users_call_id_cannot_be_reused(alice, bob, carol):
    call = await alice.start_call("102")

    with pytest.raises(ApiCallError, match="call_not_found"):
        await carol.start_call("102", callId=call.id)
