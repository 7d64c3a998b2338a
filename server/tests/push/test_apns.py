import asyncio
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.responses import Response

from deskline.push.schemas import PushTarget
from deskline.push.sender import DeadTokenError, PushError, TransientPushError
from tests.push.factories import create_alert, create_call_push

VOIP_TARGET = PushTarget(kind="apns_voip", token="a1")
ALERT_TARGET = PushTarget(kind="apns_alert", token="b2")


@pytest.fixture(autouse=True)
def device_tokens(apns_server):
    apns_server.device_tokens.update(
        a1=("production", "voip"), b2=("production", "alert"), c3=("sandbox", "voip")
    )


async def test_call_push_has_its_fields_at_the_top_level(apns_sender, apns_server):
    push = create_call_push()

    await apns_sender.send_push(VOIP_TARGET, push)

    [(_, payload)] = apns_server.accepted_requests
    assert payload == {
        "aps": {},
        "type": "incoming_call",
        "userId": str(push.user_id),
        "callId": str(push.call_id),
        "from": "+12025550143",
        "callerName": "Ada Lovelace",
        "sentAt": "2027-01-04T09:30:00Z",
        "isVideo": False,
    }


async def test_call_push_is_immediate_and_never_stored(apns_sender, apns_server):
    await apns_sender.send_push(VOIP_TARGET, create_call_push())

    [(headers, _)] = apns_server.accepted_requests
    assert (headers["apns-priority"], headers["apns-expiration"]) == ("10", "0")


async def test_alert_has_its_text_in_aps_and_its_data_in_body(apns_sender, apns_server):
    conversation_id = uuid4()
    alert = create_alert("Ada", "Lunch?", screen="conversation", target_id=conversation_id)

    await apns_sender.send_push(ALERT_TARGET, alert)

    [(_, payload)] = apns_server.accepted_requests
    assert payload["aps"]["alert"] == {"title": "Ada", "body": "Lunch?"}
    assert payload["body"]["targetId"] == str(conversation_id)


@pytest.mark.parametrize("character", ["😀", "\x01", '"'])
async def test_overlong_alert_is_truncated_to_fit(apns_sender, apns_server, character):
    alert = create_alert(character * 5000, character * 5000, target_id=uuid4())

    await apns_sender.send_push(ALERT_TARGET, alert)

    [(_, payload)] = apns_server.accepted_requests
    assert payload["aps"]["alert"]["body"].endswith("…")


async def test_sandbox_token_goes_to_the_sandbox(apns_sender, apns_server):
    target = PushTarget(kind="apns_voip", token="c3", environment="sandbox")

    await apns_sender.send_push(target, create_call_push())

    assert len(apns_server.accepted_requests) == 1


async def test_provider_token_stays_valid_for_hours(apns_sender, apns_server, clock):
    for _ in range(20):
        await apns_sender.send_push(VOIP_TARGET, create_call_push())
        clock.advance(minutes=9)

    assert len(apns_server.accepted_requests) == 20


async def test_unregistered_token_is_dead(apns_sender, apns_server):
    apns_server.unregistered_tokens.add("a1")

    with pytest.raises(DeadTokenError, match="410"):
        await apns_sender.send_push(VOIP_TARGET, create_call_push())


async def test_token_of_the_other_environment_is_dead(apns_sender):
    with pytest.raises(DeadTokenError, match="BadDeviceToken, environment production"):
        await apns_sender.send_push(PushTarget(kind="apns_voip", token="c3"), create_call_push())


async def test_wrong_key_is_a_permanent_error_that_keeps_the_token(apns_sender, apns_server):
    apns_server.private_key = ec.generate_private_key(ec.SECP256R1())

    with pytest.raises(PushError, match="InvalidProviderToken") as raised:
        await apns_sender.send_push(VOIP_TARGET, create_call_push())

    assert raised.type is PushError


@pytest.mark.parametrize("status_code", [429, 500, 503])
async def test_overload_is_transient(apns_sender, apns_server, status_code):
    apns_server.forced_responses.append(Response(status_code=status_code))

    with pytest.raises(TransientPushError):
        await apns_sender.send_push(VOIP_TARGET, create_call_push())


async def test_stalled_request_does_not_block_the_shared_connection(apns_sender, apns_server):
    await apns_sender.send_push(VOIP_TARGET, create_call_push())
    release_event = apns_server.blocked_tokens["b2"] = asyncio.Event()
    stalled_send = asyncio.create_task(apns_sender.send_push(ALERT_TARGET, create_alert()))

    await asyncio.gather(
        *(apns_sender.send_push(VOIP_TARGET, create_call_push()) for _ in range(5))
    )

    assert not stalled_send.done()
    release_event.set()
    await stalled_send
