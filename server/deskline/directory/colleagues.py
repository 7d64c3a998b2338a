from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.events import DirectoryChangedEvent
from deskline.directory.models import Favorite, User
from deskline.directory.presence import HAS_PUSH_REGISTRATION
from deskline.directory.schemas import Colleague
from deskline.errors import NotFoundError


async def load_colleagues(
    context: AppContext, session: DatabaseSession, user: User
) -> list[Colleague]:
    is_favorite = exists().where(Favorite.user_id == user.id, Favorite.colleague_id == User.id)
    # The session would copy each of thousands of rows once more.
    connection = await session.connection()
    rows = await connection.execute(
        select(
            User.id,
            User.name,
            User.extension,
            User.manual_status,
            User.status_note,
            HAS_PUSH_REGISTRATION,
            is_favorite,
        )
        .where(User.id != user.id, ~User.is_disabled)
        .order_by(User.name, User.extension)
    )
    return [
        Colleague(
            id=user_id,
            name=name,
            extension=extension,
            presence=context.presence.get_presence(user_id, status, has_push_registration),
            status_note=note,
            is_favorite=is_favorite,
        )
        for user_id, name, extension, status, note, has_push_registration, is_favorite in rows.all()
    ]


async def set_favorite(
    context: AppContext, session: DatabaseSession, user: User, colleague_id: UUID, is_favorite: bool
) -> None:
    key = {"user_id": user.id, "colleague_id": colleague_id}
    if is_favorite:
        colleague = await session.get(User, colleague_id)
        if colleague is None or colleague.is_disabled or colleague.id == user.id:
            raise NotFoundError(f"colleague {colleague_id} does not exist")
        await session.execute(insert(Favorite).values(key).on_conflict_do_nothing())
    else:
        await session.execute(delete(Favorite).filter_by(**key))
    session.run_after_commit(context.hub.send_to_user, user.id, DirectoryChangedEvent())
