import asyncio
import json
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.responses import Response

from deskline.push.schemas import PushTarget
from deskline.push.sender import DeadTokenError, PushError, TransientPushError
from tests.push.factories import create_alert, create_call_push
from tests.push.push_servers import create_fcm_error

TARGET = PushTarget(kind="fcm", token="device:token-1")


@pytest.fixture(autouse=True)
def device_tokens(fcm_server):
    fcm_server.device_tokens.add(TARGET.token)


async def test_call_push_has_nothing_that_android_displays(fcm_sender, fcm_server):
    await fcm_sender.send_push(TARGET, create_call_push())

    [message] = fcm_server.accepted_messages
    assert "notification" not in message
    assert list(message["data"]) == ["body"]


async def test_call_push_nests_the_reserved_key_from(fcm_sender, fcm_server):
    await fcm_sender.send_push(TARGET, create_call_push())

    [message] = fcm_server.accepted_messages
    assert json.loads(message["data"]["body"])["from"] == "+12025550143"


async def test_call_push_has_high_priority_and_expires_with_the_ring(fcm_sender, fcm_server):
    await fcm_sender.send_push(TARGET, create_call_push())

    [message] = fcm_server.accepted_messages
    assert message["android"] == {"priority": "high", "ttl": "30s"}


async def test_alert_has_the_keys_that_expo_notifications_displays(fcm_sender, fcm_server):
    alert = create_alert("Ada", "Lunch?", screen="conversation", target_id=uuid4())

    await fcm_sender.send_push(TARGET, alert)

    [message] = fcm_server.accepted_messages
    assert message["data"] == {
        "title": "Ada",
        "message": "Lunch?",
        "body": alert.payload.model_dump_json(),
        "channelId": "conversation",
        "tag": str(alert.payload.target_id),
    }


async def test_overlong_alert_is_truncated_to_fit(fcm_sender, fcm_server):
    await fcm_sender.send_push(TARGET, create_alert("😀" * 5000, "😀" * 5000))

    [message] = fcm_server.accepted_messages
    assert message["data"]["message"].endswith("…")


async def test_concurrent_pushes_share_one_access_token(fcm_sender, fcm_server):
    await asyncio.gather(*(fcm_sender.send_push(TARGET, create_call_push()) for _ in range(5)))

    assert len(fcm_server.access_tokens) == 1


async def test_revoked_access_token_is_replaced_for_the_retry(fcm_sender, fcm_server):
    await fcm_sender.send_push(TARGET, create_call_push())
    fcm_server.access_tokens[0] = "revoked"
    with pytest.raises(TransientPushError):
        await fcm_sender.send_push(TARGET, create_call_push())

    await fcm_sender.send_push(TARGET, create_call_push())

    assert len(fcm_server.accepted_messages) == 2


async def test_unregistered_token_is_dead(fcm_sender):
    with pytest.raises(DeadTokenError):
        await fcm_sender.send_push(PushTarget(kind="fcm", token="old"), create_call_push())


@pytest.mark.parametrize(
    "response",
    [
        create_fcm_error(404, "NOT_FOUND"),
        create_fcm_error(403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"),
        Response("<html>Not Found</html>", 404),
    ],
)
async def test_wrong_project_is_a_permanent_error_that_keeps_the_token(
    fcm_sender, fcm_server, response
):
    fcm_server.forced_responses.append(response)

    with pytest.raises(PushError) as raised:
        await fcm_sender.send_push(TARGET, create_call_push())

    assert raised.type is PushError


async def test_wrong_key_is_a_permanent_error(fcm_sender, fcm_server):
    fcm_server.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    with pytest.raises(PushError, match="invalid_grant") as raised:
        await fcm_sender.send_push(TARGET, create_call_push())

    assert raised.type is PushError


async def test_quota_error_carries_retry_after(fcm_sender, fcm_server):
    fcm_server.forced_responses.append(Response(status_code=429, headers={"Retry-After": "90"}))

    with pytest.raises(TransientPushError) as raised:
        await fcm_sender.send_push(TARGET, create_call_push())

    assert raised.value.retry_after_sec == 90
