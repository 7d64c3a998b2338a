import asyncio
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import ColumnElement, and_, delete, select

from deskline.clock import Clock
from deskline.database import Database, DatabaseSession
from deskline.directory.presence import PresenceService
from deskline.push.models import PushToken
from deskline.push.schemas import Alert, IncomingCallPush, PushMessage, PushTarget, PushTokenKind
from deskline.push.sender import DeadTokenError, PushError, PushSender, TransientPushError

logger = structlog.get_logger()


@dataclass(frozen=True)
class DeliveryPolicy:
    token_kinds: tuple[PushTokenKind, ...]
    retry_delays_sec: tuple[float, ...]
    # A push is dropped if its service asks for a longer wait than this.
    max_retry_delay_sec: float


# The first retry is immediate, because the usual cause is a connection that closed while idle.
CALL_POLICY = DeliveryPolicy((PushTokenKind.APNS_VOIP, PushTokenKind.FCM), (0, 2, 5), 10)
ALERT_POLICY = DeliveryPolicy((PushTokenKind.APNS_ALERT, PushTokenKind.FCM), (1, 60, 300), 3600)


@dataclass(frozen=True)
class PushService:
    """Delivers pushes after the caller's commit, to all of a user's devices concurrently."""

    database: Database
    sender: PushSender
    presence: PresenceService
    scheduler: AsyncIOScheduler
    clock: Clock

    def send_incoming_call(self, session: DatabaseSession, push: IncomingCallPush) -> None:
        session.run_after_commit(self._send_to_users, {push.user_id: push}, CALL_POLICY)

    def send_alert(self, session: DatabaseSession, alert: Alert) -> None:
        self.send_alerts(session, [alert])

    def send_alerts(self, session: DatabaseSession, alerts: Iterable[Alert]) -> None:
        """Takes at most one alert for each user, and reads all their tokens in one query."""
        alerts_by_user_id = {alert.payload.user_id: alert for alert in alerts}
        session.run_after_commit(self._send_to_users, alerts_by_user_id, ALERT_POLICY)

    async def delete_tokens(self, session: DatabaseSession, condition: ColumnElement[bool]) -> None:
        statement = delete(PushToken).where(condition).returning(PushToken.user_id)
        for user_id in set(await session.scalars(statement)):
            session.run_after_commit(self.presence.publish_presence, user_id)

    async def _load_tokens(self, condition: ColumnElement[bool]) -> list[PushToken]:
        async with self.database.open_session() as session:
            return list(await session.scalars(select(PushToken).where(condition)))

    async def _send_to_users(
        self, messages: Mapping[UUID, PushMessage], policy: DeliveryPolicy
    ) -> None:
        tokens = await self._load_tokens(
            PushToken.user_id.in_(messages) & PushToken.kind.in_(policy.token_kinds)
        )
        await asyncio.gather(
            *(self._send_to_token(token, messages[token.user_id], policy, 0) for token in tokens)
        )

    async def _retry_push(
        self, token: PushToken, message: PushMessage, policy: DeliveryPolicy, retry_count: int
    ) -> None:
        # Reading the row again keeps the push from a phone that has signed out since.
        for current_token in await self._load_tokens(match_token_row(token)):
            await self._send_to_token(current_token, message, policy, retry_count)

    async def _send_to_token(
        self, token: PushToken, message: PushMessage, policy: DeliveryPolicy, retry_count: int
    ) -> None:
        try:
            await self.sender.send_push(PushTarget.model_validate(token), message)
        except PushError as error:
            logger.warning(
                "push_failed",
                kind=token.kind.value,
                user_id=str(token.user_id),
                retry_count=retry_count,
                error=str(error),
            )
            if isinstance(error, DeadTokenError):
                is_unchanged = PushToken.registered_at == token.registered_at
                async with self.database.open_session() as session:
                    await self.delete_tokens(session, match_token_row(token) & is_unchanged)
            elif (delay := get_retry_delay(error, policy, retry_count)) is not None:
                self.scheduler.add_job(
                    self._retry_push,
                    "date",
                    run_date=self.clock.get_time() + delay,
                    args=(token, message, policy, retry_count + 1),
                )


def match_token_row(token: PushToken) -> ColumnElement[bool]:
    return and_(
        PushToken.device_session_id == token.device_session_id, PushToken.kind == token.kind
    )


def get_retry_delay(error: PushError, policy: DeliveryPolicy, retry_count: int) -> timedelta | None:
    """Returns None if the push must not be retried."""
    if not isinstance(error, TransientPushError) or retry_count == len(policy.retry_delays_sec):
        return None
    delay_sec = max(policy.retry_delays_sec[retry_count], error.retry_after_sec)
    return timedelta(seconds=delay_sec) if delay_sec <= policy.max_retry_delay_sec else None
