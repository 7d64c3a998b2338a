import pytest

from tests.faults.process.harness import wait_for_call_end
from tests.support.call_clients import ApiCallError


async def list_presences(phone):
    return {item["presence"] for item in await phone.send_request("GET", "/colleagues")}


async def test_calls_fail_and_their_users_are_free_for_a_new_call(
    harness, asterisk, alice, bob, carol
):
    calls = await harness.connect_call(alice, bob)

    asterisk.kill()
    await asterisk.start()

    assert [await wait_for_call_end(call) for call in calls] == ["failed", "failed"]
    assert "on_call" not in await list_presences(carol)
    await harness.connect_call(alice, bob)


async def test_phone_that_lost_its_media_ends_the_call_while_asterisk_is_down(
    harness, asterisk, alice, bob
):
    alice_call, bob_call = await harness.connect_call(alice, bob)
    asterisk.kill()

    await alice_call.send_command("hang-up", isMediaTimeout=True)

    assert await bob_call.get_fields("endReason") == "media_timeout"


@pytest.mark.usefixtures("bob")
async def test_new_call_is_refused_while_asterisk_is_down(asterisk, alice):
    asterisk.kill()

    with pytest.raises(ApiCallError, match="phone_server_unavailable"):
        await alice.start_call("102")
