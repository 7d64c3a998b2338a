from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from deskline.auth.models import DeviceSession
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.push.models import PushToken
from deskline.push.schemas import PushTarget


async def save_push_token(
    context: AppContext, session: DatabaseSession, device_session: DeviceSession, target: PushTarget
) -> None:
    """Stores `target` as the device session's token of its kind.

    A token identifies a phone. If another device session holds it, that session signed out on
    this phone without reaching the server, so all of its tokens are deleted.
    """
    # Serializes concurrent registrations of one token, which may have no row to lock yet.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(target.token))))
    previous_holders = select(PushToken.device_session_id).where(
        PushToken.token == target.token, PushToken.device_session_id != device_session.id
    )
    await context.push.delete_tokens(session, PushToken.device_session_id.in_(previous_holders))
    columns = {
        "token": target.token,
        "environment": target.environment,
        "registered_at": context.clock.get_time(),
    }
    await session.execute(
        insert(PushToken)
        .values(
            device_session_id=device_session.id,
            kind=target.kind,
            user_id=device_session.user_id,
            **columns,
        )
        .on_conflict_do_update(constraint="pk_push_tokens", set_=columns)
    )
    session.run_after_commit(context.presence.publish_presence, device_session.user_id)
