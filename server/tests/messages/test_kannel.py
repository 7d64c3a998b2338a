"""SMS through real Kannel, with the server listening on loopback for its callbacks."""

import asyncio
import socket

import pytest
import uvicorn
from sqlalchemy import select

from deskline.messages.models import DeliveryStatus, StoredMessage
from deskline.sms.encoding import GSM_CHARACTERS
from deskline.sms.kannel import KannelGateway
from tests.messages.actions import COMPANY_NUMBER, CUSTOMER_NUMBER
from tests.messages.kannel_process import CustomerPhone, create_kannel_settings, run_kannel


@pytest.fixture
def server_socket():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def kannel_ports(server_socket, tmp_path):
    with run_kannel(tmp_path, server_socket.getsockname()[1]) as ports:
        yield ports


@pytest.fixture
def sms_gateway(server_socket, kannel_ports):
    server_url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
    return KannelGateway(create_kannel_settings(kannel_ports[0]), server_url)


@pytest.fixture
async def customer(app, server_socket, kannel_ports):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serve_task = asyncio.create_task(server.serve([server_socket]))
    reader, writer = await asyncio.open_connection("127.0.0.1", kannel_ports[1])
    yield CustomerPhone(reader, writer)
    writer.close()
    server.should_exit = True
    await serve_task


async def receive_inbound_body(messenger):
    while True:
        message = (await messenger.socket.receive_event("message.new"))["message"]
        if message["senderName"] is None:
            return message["body"]


async def test_sms_goes_out_and_its_reply_comes_back(ada, thread_id, customer):
    await ada.send_message(thread_id, "Is 2+2 & 100% ok?")
    line = await customer.receive_line()
    customer.send_line("text Yes,  it is")
    await receive_inbound_body(ada)

    assert line == f"{COMPANY_NUMBER} {CUSTOMER_NUMBER} text Is 2+2 & 100% ok?"
    assert await ada.list_bodies(thread_id) == ["Is 2+2 & 100% ok?", "Yes,  it is"]


async def test_inbound_sms_gets_no_automatic_reply(ada, thread_id, customer):
    customer.send_line("text Hello")
    await receive_inbound_body(ada)

    await ada.send_message(thread_id, "First reply")

    assert (await customer.receive_line()).endswith("text First reply")


async def test_delivery_report_marks_the_sms_delivered(context, ada, thread_id, customer):
    await ada.send_message(thread_id)

    status = None
    while status is not DeliveryStatus.DELIVERED:
        await ada.socket.receive_event("message.state")
        async with context.database.open_session() as session:
            status = await session.scalar(select(StoredMessage.delivery_status))

    assert (await ada.list_messages(thread_id))[0]["state"] == "sent"


@pytest.mark.parametrize(
    ("text", "encoding", "segment_count"),
    [
        ("שלום 😀 naïve", "utf-16-be", 1),
        ("word " * 305 + "final", "utf-8", 10),
        ("€a" * 510, "utf-8", 10),
        ("a" + "€" * 764, "utf-8", 11),
        ("ש" * 666 + "😀😀", "utf-16-be", 10),
        ("x" + "".join(sorted(GSM_CHARACTERS)) * 2, "utf-8", 2),
    ],
    ids=["ucs2", "long gsm", "long escaped", "escapes on boundaries", "long ucs2", "gsm alphabet"],
)
async def test_text_arrives_unchanged(ada, thread_id, customer, text, encoding, segment_count):
    await ada.send_message(thread_id, text)

    assert await customer.receive_text(encoding, segment_count) == text


async def test_inbound_non_gsm_text_arrives_unchanged(ada, thread_id, customer):
    customer.send_ucs2_text("مرحبا 😀")

    assert await receive_inbound_body(ada) == "مرحبا 😀"


async def test_inbound_long_text_arrives_as_one_message(ada, thread_id, customer):
    customer.send_line("udh-text %05%00%03%01%02%02 second part")
    customer.send_line("udh-text %05%00%03%01%02%01 First part, ")

    assert await receive_inbound_body(ada) == "First part, second part"


@pytest.mark.parametrize(("password", "is_healthy"), [("sendsms-password", True), ("wrong", False)])
async def test_health_checks_the_password(kannel_ports, password, is_healthy):
    gateway = KannelGateway(create_kannel_settings(kannel_ports[0], password), "http://127.0.0.1")

    health = await gateway.check_health()

    assert health.is_healthy is is_healthy
