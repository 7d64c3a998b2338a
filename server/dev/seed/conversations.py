from datetime import timedelta

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.files.metadata import parse_mime
from deskline.files.models import FilePurpose
from deskline.messages.conversations import find_or_create_chat
from deskline.messages.delivery import append_message
from deskline.messages.groups import insert_group
from deskline.messages.history import advance_read_sequence
from deskline.messages.members import list_members
from deskline.messages.models import StoredConversation, StoredMessage
from deskline.messages.schemas import OpenSmsThreadRequest
from deskline.messages.sms.outbound import find_or_create_sms_thread
from dev.seed import conversation_scripts as scripts
from dev.seed.attachments import create_attachment_content
from dev.seed.demo_company import DemoCompany


async def seed_conversations(
    context: AppContext, session: DatabaseSession, demo: DemoCompany
) -> None:
    for script in scripts.GROUP_SCRIPTS:
        members = [*demo.test_users, *(demo.users[line.sender] for line in script.lines)]
        group = await insert_group(context, session, script.subject, [user.id for user in members])
        await _write_script(context, session, group, script, demo.users)
    for user in demo.test_users:
        senders = demo.users | {scripts.ME: user}
        for script in scripts.CHAT_SCRIPTS:
            colleague = demo.users[script.subject]
            chat = await find_or_create_chat(context, session, user.id, colleague.id)
            await _write_script(context, session, chat, script, senders)
        for script in scripts.SMS_SCRIPTS:
            request = OpenSmsThreadRequest(number=script.subject)
            thread = await find_or_create_sms_thread(context, session, user, request)
            await _write_script(context, session, thread, script, senders)


async def _write_script(
    context: AppContext,
    session: DatabaseSession,
    conversation: StoredConversation,
    script: scripts.Script,
    senders: dict[str, User],
) -> None:
    for line in script.lines:
        sent_at = context.clock.get_time() - timedelta(minutes=line.minutes_ago)
        message = StoredMessage(body=line.body, sent_at=sent_at)
        if sender := senders.get(line.sender):
            message.sender_id, message.sender_name = sender.id, sender.name
        if line.file_name:
            message.attachment = await context.files.store_file(
                session,
                create_attachment_content(line.file_name),
                purpose=FilePurpose.ATTACHMENT,
                owner_id=None,
                name=line.file_name,
                mime=parse_mime(None, line.file_name),
            )
        await append_message(context, session, conversation, message)
    last_read_sequence = conversation.last_sequence - script.unread_count
    for member in await list_members(session, conversation.id):
        await advance_read_sequence(context, session, (conversation, member), last_read_sequence)
