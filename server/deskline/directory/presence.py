import asyncio
from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from deskline.database import Database, DatabaseSession
from deskline.directory.events import PresenceChange, PresenceChangedEvent
from deskline.directory.models import ManualStatus, User
from deskline.directory.schemas import Presence
from deskline.push.models import PushToken
from deskline.realtime.hub import RealtimeHub

HAS_PUSH_REGISTRATION = exists().where(PushToken.user_id == User.id)
# Calling the enum is several times slower, and `GET /colleagues` converts thousands of statuses.
PRESENCE_BY_STATUS = {status: Presence(status) for status in ManualStatus}
# A broadcast takes time in proportion to its recipients, so the wait before it does too: 0.5 s for
# 2,000. A mass reconnection then sends a few events to each socket, instead of one for every user.
CONNECTION_DELAY_PER_USER_SEC = 0.00025


class PresenceService:
    """Derives each user's presence and broadcasts its changes.

    Who is on a call is held in memory only, so a crash cannot leave anyone marked. Call
    reconciliation marks the users whose calls survived a restart.
    """

    def __init__(self, database: Database, hub: RealtimeHub) -> None:
        self._database = database
        self._hub = hub
        self._on_call_user_ids: set[UUID] = set()
        self._last_changes: dict[UUID, PresenceChange] = {}
        self._unpublished_user_ids: set[UUID] = set()
        self._reconnected_user_ids: set[UUID] = set()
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
            return PRESENCE_BY_STATUS[manual_status]
        return Presence.OFFLINE

    def set_on_call(self, session: DatabaseSession, user_id: UUID, is_on_call: bool) -> None:
        """Takes effect when `session` commits."""
        user_ids = self._on_call_user_ids
        session.run_after_commit(user_ids.add if is_on_call else user_ids.discard, user_id)
        session.run_after_commit(self.publish_presence, user_id)

    async def publish_connection_change(self, user_id: UUID) -> None:
        """Call it when one of the user's sockets opens or closes."""
        is_batch_waiting = bool(self._reconnected_user_ids)
        self._reconnected_user_ids.add(user_id)
        if is_batch_waiting:
            return
        await asyncio.sleep(CONNECTION_DELAY_PER_USER_SEC * self._hub.count_connected_users())
        user_ids, self._reconnected_user_ids = self._reconnected_user_ids, set()
        # Sockets do not affect a user with a push registration. Without this check, a restart
        # would broadcast every reconnecting user to every socket.
        async with self._database.open_session() as session:
            registered_user_ids = await session.scalars(
                select(PushToken.user_id).where(PushToken.user_id.in_(user_ids))
            )
        await self.publish_presence(*user_ids.difference(registered_user_ids))

    async def publish_presence(self, *user_ids: UUID) -> None:
        """Broadcasts each user's presence if it differs from the last broadcast."""
        self._unpublished_user_ids.update(user_ids)
        # Lets the other users of the same commit, such as both sides of a call, join the batch.
        await asyncio.sleep(0)
        # The lock keeps an older reading from being sent after a newer one.
        async with self._publish_lock:
            batch, self._unpublished_user_ids = self._unpublished_user_ids, set()
            if batch:
                self._broadcast_changes(await self._load_changes(batch))

    async def _load_changes(self, user_ids: set[UUID]) -> list[PresenceChange]:
        """A disabled or removed user is offline."""
        async with self._database.open_session() as session:
            rows = await session.execute(
                select(User.id, User.manual_status, HAS_PUSH_REGISTRATION, User.status_note).where(
                    User.id.in_(user_ids), ~User.is_disabled
                )
            )
        changes = [
            PresenceChange(
                user_id=user_id,
                presence=self.get_presence(user_id, manual_status, has_push_registration),
                status_note=status_note,
            )
            for user_id, manual_status, has_push_registration, status_note in rows
        ]
        return changes + [
            PresenceChange(user_id=user_id, presence=Presence.OFFLINE, status_note=None)
            for user_id in user_ids.difference(change.user_id for change in changes)
        ]

    def _broadcast_changes(self, changes: list[PresenceChange]) -> None:
        new_changes = [item for item in changes if item != self._last_changes.get(item.user_id)]
        if not new_changes:
            return
        self._last_changes.update({change.user_id: change for change in new_changes})
        event = PresenceChangedEvent(changes=new_changes)
        self._hub.send_to_all(event)
        for listener in self._listeners:
            listener(event)
