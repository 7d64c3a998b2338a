from uuid import UUID

from deskline.auth.device_sessions import start_device_session
from deskline.directory.models import User
from deskline.push.models import PushToken
from deskline.push.schemas import ApnsEnvironment, PushTokenKind
from deskline.schemas import ApiModel


class Device(ApiModel):
    user_id: UUID
    extension: str
    access_token: str


async def insert_devices(context, extensions, *, has_push_token):
    """Creates a user with one signed-in phone for each of `extensions`, in one transaction."""
    users = [
        User(
            name=f"User {number}", username=number, email=f"{number}@example.com", extension=number
        )
        for number in map(str, extensions)
    ]
    devices = []
    async with context.database.open_session() as session:
        session.add_all(users)
        await session.flush()
        for user in users:
            tokens = await start_device_session(context, session, user)
            devices.append(
                Device(user_id=user.id, extension=user.extension, access_token=tokens.access_token)
            )
            if has_push_token:
                session.add(
                    PushToken(
                        device_session_id=tokens.device_session_id,
                        user_id=user.id,
                        kind=PushTokenKind.FCM,
                        token=user.username,
                        environment=ApnsEnvironment.PRODUCTION,
                        registered_at=context.clock.get_time(),
                    )
                )
    return devices
