"""Mails setup codes in the background. The queue is a table, so a restart loses no mail."""

from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from deskline.administration.invitations import mail_setup_code
from deskline.auth.models import QueuedSetupMail
from deskline.context import AppContext
from deskline.directory.models import User
from deskline.mail.mailer import MailError

logger = structlog.get_logger()


async def queue_setup_mails(context: AppContext, user_ids: Sequence[UUID]) -> None:
    async with context.database.open_session() as session:
        await session.execute(
            insert(QueuedSetupMail)
            .from_select([QueuedSetupMail.user_id], select(User.id).where(User.id.in_(user_ids)))
            .on_conflict_do_nothing()
        )
        session.run_after_commit(send_queued_setup_mails, context)


async def send_queued_setup_mails(context: AppContext) -> None:
    """Empties the queue, unless another task is doing so. The scheduler calls it every minute.

    A row is deleted after its mail, so a crash between the two repeats that mail with a new code.
    """
    mailer = context.gateways.mailer
    if mailer is None or context.setup_mail_lock.locked():
        return
    async with context.setup_mail_lock:
        while user_id := await _find_queued_user_id(context):
            try:
                await mail_setup_code(context, mailer, user_id)
            except MailError:
                logger.warning("setup_mail_failed", user_id=str(user_id))
            async with context.database.open_session() as session:
                await session.execute(delete(QueuedSetupMail).filter_by(user_id=user_id))


async def _find_queued_user_id(context: AppContext) -> UUID | None:
    async with context.database.open_session() as session:
        return await session.scalar(select(QueuedSetupMail.user_id).limit(1))
