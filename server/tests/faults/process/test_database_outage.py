import json
from datetime import timedelta

import pytest
from sqlalchemy import make_url
from websockets import CloseCode, ConnectionClosed

from dev.phone_server.simulated_numbers import SIMULATED_TONE_HZ, TONE_NUMBER
from tests.faults.process.harness import receive_event, wait_for_call_end
from tests.support.ports import find_free_port
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until


@pytest.fixture
async def proxy(database_url, proxy_port):
    url = make_url(database_url)
    async with TcpProxy(url.host, url.port or 5432, port=proxy_port) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def proxy_port():
    return find_free_port()


@pytest.fixture
def server_overrides(database_url, proxy):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port)
    return {"DATABASE_URL": url.render_as_string(hide_password=False)}


async def test_request_is_refused_and_succeeds_after_the_outage(proxy, alice):
    proxy.stop()
    assert get_error(await alice.device.get("/me")) == (503, "database_unavailable")

    await proxy.start()

    assert (await alice.device.get("/me")).status_code == 200


async def test_open_socket_outlasts_the_outage(harness, proxy, alice):
    socket = await harness.open_socket(alice.device.tokens.access_token)
    event = json.dumps({"type": "presence.set", "status": "busy", "requestId": "1"})
    proxy.stop()
    await socket.send(event)
    assert (await receive_event(socket, "error"))["error"]["code"] == "database_unavailable"

    await proxy.start()
    await socket.send(event)

    assert (await receive_event(socket, "ack", "error"))["type"] == "ack"


async def test_new_socket_is_told_to_try_again_later(harness, proxy, alice):
    proxy.stop()

    with pytest.raises(ConnectionClosed, match=f"received {CloseCode.TRY_AGAIN_LATER}"):
        await harness.open_socket(alice.device.tokens.access_token)


async def test_call_keeps_its_audio_and_is_recorded_once(harness, proxy, alice, bob):
    alice_call, bob_call = await harness.connect_call(alice, bob)

    proxy.stop()
    await harness.wait_for_continued_audio(alice_call, bob_call)
    await proxy.start()
    await alice_call.hang_up()

    assert await bob.list_results() == [("in", "answered", "101")]


async def test_hang_up_during_the_outage_ends_the_call_afterwards(proxy, server, ari_client, alice):
    call = await alice.start_call(TONE_NUMBER)
    await wait_for_tone(call.leg, SIMULATED_TONE_HZ)
    await wait_until(lambda: call.get_fields("connectedAt"))
    channels = await ari_client.get("channels")
    [remote_channel] = [item for item in channels if item["name"].endswith(";2")]
    postponement_count = server.count_log_events("call_job_postponed")

    proxy.stop()
    await ari_client.delete_if_present(f"channels/{remote_channel['id']}")
    await wait_until(lambda: server.count_log_events("call_job_postponed") > postponement_count)
    await proxy.start()

    assert await wait_for_call_end(call) == "remote_hung_up"


async def test_deadline_that_passed_during_the_outage_fires(harness, proxy, alice, bob, carol):
    await harness.update_user(
        bob, forwarding_mode="no_answer", forwarding_target="103", forwarding_ring_sec=3
    )
    await alice.start_call("102")
    proxy.stop()
    [deadline_at] = [
        party.deadline_at for party in await harness.list_live_parties() if party.deadline_at
    ]
    await wait_until(lambda: harness.context.clock.get_time() > deadline_at + timedelta(seconds=1))

    await proxy.start()

    assert await wait_until(carol.find_ringing_call, "the forwarded call to ring")
