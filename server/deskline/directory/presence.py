import asyncio
from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from deskline.database import Database, DatabaseSession
from deskline.directory.events import PresenceChangedEvent
from deskline.directory.models import ManualStatus, User
from deskline.directory.schemas import Presence
from deskline.push.models import PushToken
from deskline.realtime.hub import RealtimeHub

HAS_PUSH_REGISTRATION = exists().where(PushToken.user_id == User.id)


class PresenceService:
    """Derives each user's presence and broadcasts its changes.

    Who is on a call is held in memory only, so a crash cannot leave anyone marked. Call
    reconciliation marks the users whose calls survived a restart.
    """

    def __init__(self, database: Database, hub: RealtimeHub) -> None:
        self._database = database
        self._hub = hub
        self._on_call_user_ids: set[UUID] = set()
        self._last_events: dict[UUID, PresenceChangedEvent] = {}
        self._publish_lock = asyncio.Lock()
        self._listeners: list[Callable[[PresenceChangedEvent], object]] = []

    def add_listener(self, listener: Callable[[PresenceChangedEvent], object]) -> None:
        """Calls the synchronous `listener` after each broadcast."""
        self._listeners.append(listener)

    async def load_presences(
        self, session: AsyncSession, user_ids: Iterable[UUID]
    ) -> dict[UUID, Presence]:
        """Leaves out disabled and removed users."""
        rows = await session.execute(
            select(User.id, User.manual_status, HAS_PUSH_REGISTRATION).where(
                User.id.in_(user_ids), ~User.is_disabled
            )
        )
        return {row.id: self.get_presence(*row) for row in rows}

    def get_presence(
        self, user_id: UUID, manual_status: ManualStatus, has_push_registration: bool
    ) -> Presence:
        if user_id in self._on_call_user_ids:
            return Presence.ON_CALL
        if has_push_registration or self._hub.is_user_connected(user_id):
            return Presence(manual_status)
        return Presence.OFFLINE

    def set_on_call(self, session: DatabaseSession, user_id: UUID, is_on_call: bool) -> None:
        """Takes effect when `session` commits."""
        user_ids = self._on_call_user_ids
        session.run_after_commit(user_ids.add if is_on_call else user_ids.discard, user_id)
        session.run_after_commit(self.publish_presence, user_id)

    async def publish_connection_change(self, user_id: UUID) -> None:
        """Call it when one of the user's sockets opens or closes."""
        # Sockets do not affect a user with a push registration. Without this check, a restart
        # would broadcast every reconnecting user to every socket.
        async with self._database.open_session() as session:
            is_registered = await session.scalar(
                select(HAS_PUSH_REGISTRATION).select_from(User).where(User.id == user_id)
            )
        if not is_registered:
            await self.publish_presence(user_id)

    async def publish_presence(self, user_id: UUID) -> None:
        """Broadcasts the user's presence if it differs from the last broadcast."""
        # The lock keeps an older reading from being sent after a newer one.
        async with self._publish_lock, self._database.open_session() as session:
            rows = await session.execute(
                select(
                    User.manual_status, User.status_note, User.is_disabled, HAS_PUSH_REGISTRATION
                ).where(User.id == user_id)
            )
            row = rows.one_or_none()
            if row is None or row.is_disabled:
                event = PresenceChangedEvent(
                    user_id=user_id, presence=Presence.OFFLINE, status_note=None
                )
            else:
                manual_status, status_note, _, has_push_registration = row
                presence = self.get_presence(user_id, manual_status, has_push_registration)
                event = PresenceChangedEvent(
                    user_id=user_id, presence=presence, status_note=status_note
                )
            if event != self._last_events.get(user_id):
                self._last_events[user_id] = event
                self._hub.send_to_all(event)
                for listener in self._listeners:
                    listener(event)
