"""Gives one user a resource of every kind that the API can name."""

from uuid import uuid4

from dev.media.samples import create_tone, write_wav
from tests.files.uploads import create_upload
from tests.messages.actions import Messenger
from tests.support.call_clients import create_sdp_offer
from tests.support.factory import PASSWORD


async def create_private_ids(harness, factory, owner, colleague, directory):
    """Returns the owner's IDs by the name of the path parameter or property that takes each."""
    await harness.update_user(owner, manual_status="dnd")
    caller_channel = await harness.receive_external_call(owner.extension)
    await harness.finish_greetings()
    await harness.end_channel(caller_channel)
    await harness.update_user(owner, manual_status="available")
    [record] = await owner.list_records()
    [voicemail] = (await owner.send_request("GET", "/voicemails"))["items"]

    write_wav(directory / "greeting.wav", create_tone(1000, 3))
    audio_key = await create_upload(owner.device, content=(directory / "greeting.wav").read_bytes())
    greeting = await owner.send_request("POST", "/greetings", {"fileKey": audio_key})

    body = {"name": "Sales", "memberIds": [str(colleague.user.id)]}
    group = await owner.send_request("POST", "/conversations/groups", body)
    messenger = Messenger(owner.device, await factory.open_socket(owner.device))
    attachment_key = await create_upload(owner.device)
    message = await messenger.send_message(group["id"], fileKey=attachment_key)

    call, _ = await owner.connect_call(colleague)
    return {
        "call_id": call.id,
        "record_id": record["id"],
        "voicemail_id": voicemail["id"],
        "greeting_id": greeting["id"],
        "greetingId": greeting["id"],
        "conversation_id": group["id"],
        "conversationId": group["id"],
        "message_id": message["id"],
        "key": attachment_key,
        "fileKey": await create_upload(owner.device),
        "callId": call.id,
    }


def create_public_values(colleague, queue):
    """Returns a valid value for each other path parameter and required property."""
    colleague_id = str(colleague.user.id)
    return {
        "accessToken": "invalid",
        "body": "Hello",
        "clientMessageId": uuid4().hex,
        "colleague_id": colleague_id,
        "currentPassword": PASSWORD,
        "defaultCallerId": "+12025550100",
        "digits": "1",
        "isCameraOn": True,
        "isRecording": True,
        "kind": "fcm",
        "legId": str(uuid4()),
        "memberIds": [colleague_id],
        "mode": "off",
        "name": "Sales",
        "newPassword": PASSWORD,
        "number": "+12025550143",
        "password": PASSWORD,
        "passwordGrant": "invalid",
        "queue_id": str(queue.id),
        "read": True,
        "refreshToken": "invalid",
        "ringSec": 20,
        "sdpOffer": create_sdp_offer(),
        "sequence": 1,
        "status": "busy",
        "target": colleague.extension,
        "token": "invalid",
        "userId": colleague_id,
        "username": "unknown",
    }
