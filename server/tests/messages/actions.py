"""What a user does in the Messages tab, through the API and the socket."""

from uuid import uuid4

COMPANY_NUMBER = "+12025550100"
CUSTOMER_NUMBER = "+12025550143"


class Messenger:
    """One signed-in device with an open socket."""

    def __init__(self, device, socket):
        self.device = device
        self.socket = socket
        self.user = device.user
        self.user_id = str(device.user.id)

    async def post_json(self, path, body=None):
        response = await self.device.post(f"/conversations{path}", json=body)
        return response.raise_for_status().json() if response.content else None

    async def get_json(self, path, **query):
        response = await self.device.get(f"/conversations{path}", params=query)
        return response.raise_for_status().json()

    async def open_chat(self, colleague):
        return (await self.post_json("/chats", {"userId": colleague.user_id}))["id"]

    async def open_sms_thread(self, number=CUSTOMER_NUMBER):
        return (await self.post_json("/sms", {"number": number}))["id"]

    async def create_group(self, *colleagues, name="Sales"):
        body = {"name": name, "memberIds": [colleague.user_id for colleague in colleagues]}
        return (await self.post_json("/groups", body))["id"]

    async def list_conversations(self, kind_filter="chat"):
        return (await self.get_json("", filter=kind_filter))["items"]

    async def list_messages(self, conversation_id):
        """Returns the newest page, oldest first."""
        return (await self.get_json(f"/{conversation_id}/messages"))["items"][::-1]

    async def list_bodies(self, conversation_id):
        return [message["body"] for message in await self.list_messages(conversation_id)]

    async def request_send(self, conversation_id, body="Hello", **fields):
        """Returns the code of the error, or None if the server stored the message."""
        reply = await self.socket.send_request(create_send_event(conversation_id, body, **fields))
        return reply["error"]["code"] if reply["type"] == "error" else None

    async def send_message(self, conversation_id, body="Hello", **fields):
        """Returns the stored message."""
        event = create_send_event(conversation_id, body, **fields)
        self.socket.send_event(event)
        while True:
            reply = await self.socket.receive_event("message.state", "error")
            assert reply["type"] == "message.state", reply
            if reply["message"]["clientMessageId"] == event["clientMessageId"]:
                return reply["message"]


def create_send_event(conversation_id, body, **fields):
    return {
        "type": "message.send",
        "conversationId": conversation_id,
        "clientMessageId": uuid4().hex,
        "body": body,
        **fields,
    }
