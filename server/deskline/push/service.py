import asyncio
from dataclasses import dataclass
from datetime import timedelta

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
        is_recipient = PushToken.user_id == push.user_id
        session.run_after_commit(self._send_to_tokens, is_recipient, push, CALL_POLICY, 0)

    def send_alert(self, session: DatabaseSession, alert: Alert) -> None:
        is_recipient = PushToken.user_id == alert.payload.user_id
        session.run_after_commit(self._send_to_tokens, is_recipient, alert, ALERT_POLICY, 0)

    async def delete_tokens(self, session: DatabaseSession, condition: ColumnElement[bool]) -> None:
        statement = delete(PushToken).where(condition).returning(PushToken.user_id)
        for user_id in set(await session.scalars(statement)):
            session.run_after_commit(self.presence.publish_presence, user_id)

    async def _send_to_tokens(
        self,
        condition: ColumnElement[bool],
        message: PushMessage,
        policy: DeliveryPolicy,
        retry_count: int,
    ) -> None:
        statement = select(PushToken).where(condition, PushToken.kind.in_(policy.token_kinds))
        async with self.database.open_session() as session:
            tokens = list(await session.scalars(statement))
        await asyncio.gather(
            *(self._send_to_token(token, message, policy, retry_count) for token in tokens)
        )

    async def _send_to_token(
        self, token: PushToken, message: PushMessage, policy: DeliveryPolicy, retry_count: int
    ) -> None:
        # A retry reads the row again, so it never reaches a phone that has signed out since.
        is_same_device = and_(
            PushToken.device_session_id == token.device_session_id, PushToken.kind == token.kind
        )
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
                    await self.delete_tokens(session, is_same_device & is_unchanged)
            elif (delay := get_retry_delay(error, policy, retry_count)) is not None:
                self.scheduler.add_job(
                    self._send_to_tokens,
                    "date",
                    run_date=self.clock.get_time() + delay,
                    args=(is_same_device, message, policy, retry_count + 1),
                )


def get_retry_delay(error: PushError, policy: DeliveryPolicy, retry_count: int) -> timedelta | None:
    """Returns None if the push must not be retried."""
    if not isinstance(error, TransientPushError) or retry_count == len(policy.retry_delays_sec):
        return None
    delay_sec = max(policy.retry_delays_sec[retry_count], error.retry_after_sec)
    return timedelta(seconds=delay_sec) if delay_sec <= policy.max_retry_delay_sec else None
