from uuid import uuid4

import pytest
from sqlalchemy import update

from deskline.company.models import CompanyNumber
from deskline.directory.models import Role, User
from deskline.messages.errors import SmsDisabledError, SmsNotRoutedError
from deskline.messages.sms.inbound import receive_sms
from deskline.queues.models import Queue, QueueMember
from deskline.sms.gateway import InboundSms
from tests.messages.actions import COMPANY_NUMBER, CUSTOMER_NUMBER

pytestmark = pytest.mark.usefixtures("company_number")


async def deliver_sms(context, text="Hello", from_number=CUSTOMER_NUMBER, gateway_message_id=None):
    sms = InboundSms(gateway_message_id or uuid4().hex, from_number, COMPANY_NUMBER, text)
    async with context.database.open_session() as session:
        await receive_sms(context, session, sms)


async def route_company_number(context, extension):
    async with context.database.open_session() as session:
        await session.execute(update(CompanyNumber).values(route_extension=extension))


async def count_unread_sms(*messengers):
    return [(await messenger.get_json("/unread"))["sms"] for messenger in messengers]


async def test_sms_goes_to_the_routed_extension_only(context, create_messenger, ada):
    caller_id_holder = await create_messenger(caller_ids=[COMPANY_NUMBER])

    await deliver_sms(context)

    assert await count_unread_sms(ada, caller_id_holder) == [1, 0]


@pytest.mark.parametrize("from_number", ["+12025550143", "12025550143", "2025550143"])
async def test_every_number_format_joins_one_thread(context, ada, thread_id, from_number):
    await deliver_sms(context, from_number=from_number)

    assert await ada.list_bodies(thread_id) == ["Hello"]


@pytest.mark.parametrize(
    ("from_number", "expected_number"),
    [("442079460018", "+442079460018"), ("22395", "22395"), ("My Bank", "My Bank"), ("+1", "1")],
)
async def test_unusual_sender_gets_its_own_thread(context, ada, from_number, expected_number):
    await deliver_sms(context, from_number=from_number)

    [thread] = await ada.list_conversations("sms")
    assert thread["externalNumber"] == expected_number


async def test_repeated_callback_stores_one_message(context, ada):
    await deliver_sms(context, gateway_message_id="same")
    await deliver_sms(context, gateway_message_id="same")

    assert await count_unread_sms(ada) == [1]


async def test_nul_character_is_dropped(context, ada, thread_id):
    await deliver_sms(context, "Hel\x00lo")

    assert await ada.list_bodies(thread_id) == ["Hello"]


async def test_sms_to_a_queue_goes_to_its_supervisors(context, factory, create_messenger, ben):
    queue_supervisor = await create_messenger(role=Role.SUPERVISOR)
    other_supervisor = await create_messenger(role=Role.SUPERVISOR)
    queue = await factory.save_row(Queue(name="Support", number="600"))
    for member in queue_supervisor, ben:
        await factory.save_row(QueueMember(queue_id=queue.id, user_id=member.user.id))
    await route_company_number(context, "600")

    await deliver_sms(context)

    assert await count_unread_sms(queue_supervisor, other_supervisor, ben) == [1, 0, 0]


async def test_sms_to_a_queue_without_supervisors_goes_to_all_supervisors(
    context, factory, create_messenger
):
    supervisor = await create_messenger(role=Role.SUPERVISOR)
    await factory.save_row(Queue(name="Support", number="600"))
    await route_company_number(context, "600")

    await deliver_sms(context)

    assert await count_unread_sms(supervisor) == [1]


async def test_reply_also_reaches_whoever_wrote_from_a_shared_number(
    context, create_messenger, ada
):
    writer = await create_messenger(caller_ids=[COMPANY_NUMBER])
    await writer.send_message(await writer.open_sms_thread())

    await deliver_sms(context)

    assert await count_unread_sms(writer, ada) == [1, 1]


async def test_routed_user_can_reply_without_holding_the_caller_id(context, ben):
    await route_company_number(context, ben.user.extension)
    await deliver_sms(context)
    [thread] = await ben.list_conversations("sms")

    assert await ben.request_send(thread["id"]) is None


async def test_new_holder_of_a_number_cannot_read_its_earlier_sms(context, ben, thread_id):
    await deliver_sms(context, "For Ada")
    await route_company_number(context, ben.user.extension)

    await deliver_sms(context, "For Ben")

    assert await ben.list_bodies(thread_id) == ["For Ben"]


async def test_former_holder_of_a_number_receives_no_more_sms(context, ada, ben, thread_id):
    await route_company_number(context, ben.user.extension)
    async with context.database.open_session() as session:
        await session.execute(update(User).values(caller_ids=[], default_caller_id=None))

    await deliver_sms(context)

    assert await ada.socket.drain_events("message.new") == []


async def test_sms_without_a_recipient_is_refused(context):
    await route_company_number(context, None)

    with pytest.raises(SmsNotRoutedError):
        await deliver_sms(context)


async def test_sms_is_refused_while_sms_is_disabled(context, factory):
    await factory.update_company(sms_enabled=False)

    with pytest.raises(SmsDisabledError):
        await deliver_sms(context)
