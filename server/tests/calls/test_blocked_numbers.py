"""Every path that dials applies the rules for emergency, premium-rate and foreign numbers."""

import pytest

from tests.support.call_clients import ApiCallError

ERROR_CODE_BY_NUMBER = {
    "112": "emergency_number",
    "0899 12 34 56": "premium_number",
    "118218": "premium_number",
    "+442079460018": "country_not_allowed",
}

pytestmark = pytest.mark.parametrize("number", ERROR_CODE_BY_NUMBER)


@pytest.fixture(autouse=True)
async def french_company(harness, factory, number):
    """France has premium-rate short numbers. The dialplan would accept each blocked number."""
    await factory.update_company(region_code="FR")
    harness.phone_server.dialplan_numbers.add(number)


async def test_call_is_refused(alice, number):
    with pytest.raises(ApiCallError, match=ERROR_CODE_BY_NUMBER[number]):
        await alice.start_call(number)


async def test_transfer_is_refused(alice, bob, number):
    call, _ = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match=ERROR_CODE_BY_NUMBER[number]):
        await call.send_command("transfer", target=number)


async def test_consultation_is_refused(alice, bob, number):
    call, _ = await alice.connect_call(bob)

    with pytest.raises(ApiCallError, match=ERROR_CODE_BY_NUMBER[number]):
        await call.start_consultation(number)


async def test_forwarding_rule_is_refused(alice, number):
    rule = {"mode": "always", "target": number, "ringSec": 20}

    with pytest.raises(ApiCallError, match=ERROR_CODE_BY_NUMBER[number]):
        await alice.send_request("PUT", "/me/forwarding", rule)


async def test_stored_forwarding_target_is_not_dialed(harness, alice, bob, number):
    await harness.update_user(bob, forwarding_mode="always", forwarding_target=number)

    call = await alice.start_call(bob.extension)

    assert await call.get_fields("hasReachedVoicemail")


async def test_stored_overflow_target_is_not_dialed(harness, alice, number):
    queue = await harness.create_queue([], kind="queue", max_wait_sec=10, overflow_target=number)
    call = await alice.start_call(queue.number)

    await harness.advance_time(10)

    assert await call.get_fields("endReason") == "no_answer"
