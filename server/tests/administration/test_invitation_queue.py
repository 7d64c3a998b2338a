import asyncio

import pytest

from deskline.administration.invitation_queue import queue_setup_mails, send_queued_setup_mails
from deskline.auth.models import QueuedSetupMail


@pytest.fixture
def create_queued_user(factory):
    """Leaves the row that a server leaves when it stops during a mailing."""

    async def create(**user_columns):
        user = await factory.create_user(**user_columns)
        await factory.save_row(QueuedSetupMail(user_id=user.id))
        return user

    return create


def list_recipients(mailer):
    return [mail.recipient_address for mail in mailer.sent_mails]


async def test_mail_of_an_earlier_process_is_sent_once(create_queued_user, mailer, advance_time):
    user = await create_queued_user()

    await advance_time(minutes=3)

    assert list_recipients(mailer) == [user.email]


async def test_interrupted_mail_stays_queued(context, factory, create_queued_user, mailer):
    async def cancel_send(mail):
        raise asyncio.CancelledError

    await create_queued_user()
    mailer.send_mail = cancel_send

    with pytest.raises(asyncio.CancelledError):
        await send_queued_setup_mails(context)

    assert len(await factory.load_rows(QueuedSetupMail)) == 1


async def test_user_who_is_queued_twice_gets_one_mail(context, create_queued_user, mailer):
    user = await create_queued_user()

    await queue_setup_mails(context, [user.id])
    await context.background_tasks.wait_until_idle()

    assert list_recipients(mailer) == [user.email]


async def test_concurrent_senders_send_one_mail(context, create_queued_user, mailer):
    user = await create_queued_user()

    await asyncio.gather(send_queued_setup_mails(context), send_queued_setup_mails(context))

    assert list_recipients(mailer) == [user.email]


async def test_user_who_was_disabled_meanwhile_gets_no_mail(context, create_queued_user, mailer):
    await create_queued_user(is_disabled=True)

    await send_queued_setup_mails(context)

    assert list_recipients(mailer) == []
