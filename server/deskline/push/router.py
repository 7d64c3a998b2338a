from fastapi import APIRouter, status

from deskline.auth.dependencies import CurrentDeviceSession
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.push.models import PushToken
from deskline.push.registration import save_push_token
from deskline.push.schemas import AlertPush, IncomingCallPush, PushTarget

router = APIRouter(prefix="/push-tokens", tags=["push"])
# Only describes, in the OpenAPI document, what the server sends through APNs and FCM.
webhook_router = APIRouter(tags=["push"])


@webhook_router.post("push")
def receive_push(payload: IncomingCallPush | AlertPush) -> None: ...


@router.put("", status_code=status.HTTP_204_NO_CONTENT)
async def register_push_token(
    target: PushTarget,
    context: ContextDependency,
    session: SessionDependency,
    device_session: CurrentDeviceSession,
) -> None:
    """Replaces this device's token of the given kind. An iPhone has two kinds, Android one."""
    await save_push_token(context, session, device_session, target)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def unregister_push_tokens(
    context: ContextDependency, session: SessionDependency, device_session: CurrentDeviceSession
) -> None:
    await context.push.delete_tokens(session, PushToken.device_session_id == device_session.id)
