import json
import re
import ssl
from urllib.parse import unquote

import pytest
from aiosmtpd.smtp import AuthResult

from deskline.administration.invitation_queue import queue_setup_mails
from deskline.administration.invitations import mail_setup_code
from deskline.auth.models import SetupToken
from deskline.mail.settings import SmtpSettings
from deskline.mail.smtp_mailer import create_mailer
from tests.support.programs import write_loopback_certificate
from tests.support.smtp_server import REJECTED_ADDRESS, run_smtp_server

SMTP_PASSWORD = "smtp-password"


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    write_loopback_certificate(path, path.with_suffix(".key"))
    return path


@pytest.fixture
async def smtp_server(certificate_path):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))

    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials.password == SMTP_PASSWORD.encode(), handled=False)

    async with run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate
    ) as server:
        yield server


@pytest.fixture
def create_smtp_mailer(smtp_server, certificate_path):
    values = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_username": "deskline",
        "smtp_password": SMTP_PASSWORD,
        "smtp_from": "deskline@example.com",
        "smtp_ca_file": certificate_path,
    }
    return lambda **overrides: create_mailer(SmtpSettings(**values | overrides))


@pytest.fixture
def mailer(create_smtp_mailer):
    return create_smtp_mailer()


@pytest.fixture
def receive_invitation(context, factory, smtp_server, mailer):
    async def receive(**user_columns):
        user = await factory.create_user(**user_columns)
        await mail_setup_code(context, mailer, user.id)
        return smtp_server.messages.get_nowait()

    return receive


async def test_mailed_link_holds_valid_setup_code(client, receive_invitation):
    text = (await receive_invitation(username="ana")).get_body(["plain"]).get_content()

    code = json.loads(unquote(re.search(r"https://phone.example.com/setup#code=(\S+)", text)[1]))
    response = await client.post("/auth/setup", json={"token": code["token"]})

    assert response.json()["username"] == "ana"


async def test_html_part_shows_attached_qr_code(receive_invitation):
    message = await receive_invitation()

    [image] = [part for part in message.walk() if part.get_content_type() == "image/png"]

    assert f'src="cid:{image["Content-ID"][1:-1]}"' in message.get_body(["html"]).get_content()


@pytest.mark.parametrize("name", ['Eve "x" <eve@example.org>, Bob', "Zoë <b>Müller</b>"])
async def test_name_stays_text_in_header_and_html(receive_invitation, name):
    message = await receive_invitation(name=name, email="ana@example.com")

    [recipient] = message["To"].addresses
    assert (recipient.display_name, recipient.addr_spec) == (name, "ana@example.com")
    assert name not in message.get_body(["html"]).get_content()


async def test_refusal_is_recorded(context, factory):
    user = await factory.create_user(email=REJECTED_ADDRESS)

    await queue_setup_mails(context, [user.id])
    await context.background_tasks.wait_until_idle()

    [token] = await factory.load_rows(SetupToken, user_id=user.id)
    assert "No such mailbox" in token.mail_error


async def test_refusal_does_not_stop_other_mails(context, factory, smtp_server):
    users = [await factory.create_user(email=REJECTED_ADDRESS), await factory.create_user()]

    await queue_setup_mails(context, [user.id for user in users])
    await context.background_tasks.wait_until_idle()

    assert users[1].email in smtp_server.messages.get_nowait()["To"]


async def test_health_passes_with_correct_settings(create_smtp_mailer):
    assert (await create_smtp_mailer().check_health()).is_healthy


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [({"smtp_password": "wrong"}, "credentials invalid"), ({"smtp_ca_file": None}, "certificate")],
)
async def test_health_names_cause_of_failure(create_smtp_mailer, overrides, expected_cause):
    health = await create_smtp_mailer(**overrides).check_health()

    assert not health.is_healthy
    assert expected_cause in health.detail
