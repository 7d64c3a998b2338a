from datetime import UTC, datetime
from uuid import uuid4

from deskline.push.schemas import Alert, AlertPush, IncomingCallPush


def create_call_push(**fields):
    defaults = {
        "user_id": uuid4(),
        "call_id": uuid4(),
        "from_": "+12025550143",
        "caller_name": "Ada Lovelace",
        "sent_at": datetime(2027, 1, 4, 9, 30, tzinfo=UTC),
        "is_video": False,
    }
    return IncomingCallPush(**defaults | fields)


def create_alert(title="Missed call", body="Ada Lovelace", **payload_fields):
    defaults = {"user_id": uuid4(), "screen": "calls", "target_id": None}
    return Alert(title=title, body=body, payload=AlertPush(**defaults | payload_fields))


async def register_token(device, token, kind="fcm", **fields):
    response = await device.put("/push-tokens", json={"kind": kind, "token": token, **fields})
    response.raise_for_status()


async def deliver_call_push(context, user):
    async with context.database.open_session() as session:
        context.push.send_incoming_call(session, create_call_push(user_id=user.id))
    await context.background_tasks.wait_until_idle()


async def deliver_alert(context, user):
    async with context.database.open_session() as session:
        context.push.send_alert(session, create_alert(user_id=user.id))
    await context.background_tasks.wait_until_idle()


def get_pushed_tokens(push_sender):
    return sorted(push.token for push in push_sender.sent_pushes)
