"""A real SMTP server on loopback. As a program, it prints its port and then each mail as JSON."""

import asyncio
import json
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from typing import NamedTuple

from aiosmtpd.smtp import SMTP

REJECTED_ADDRESS = "rejected@example.com"


class SmtpServer(NamedTuple):
    port: int
    messages: asyncio.Queue


class MailQueueHandler:
    def __init__(self):
        self.messages = asyncio.Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if REJECTED_ADDRESS in envelope.rcpt_tos:
            return "550 No such mailbox"
        self.messages.put_nowait(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(**smtp_options):
    handler = MailQueueHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", **smtp_options), "127.0.0.1", 0
    )
    try:
        yield SmtpServer(server.sockets[0].getsockname()[1], handler.messages)
    finally:
        server.close()


async def print_mails():
    async with run_smtp_server() as (port, messages):
        print(json.dumps({"port": port}))
        while message := await messages.get():
            text = message.get_body(["plain"]).get_content()
            print(json.dumps({"to": message["To"].addresses[0].addr_spec, "text": text}))


if __name__ == "__main__":
    asyncio.run(print_mails())
