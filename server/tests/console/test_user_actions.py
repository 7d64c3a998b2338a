import pytest

from deskline.company.models import CompanyNumber
from deskline.directory.models import ForwardingMode, User
from deskline.realtime.connection import CloseCode
from tests.support.call_harness import StubCallHarness


@pytest.fixture
async def device(factory):
    return await factory.create_device(extension="101", password_hash="hash")


@pytest.mark.parametrize("action_name", ["disable", "reset_password", "delete"])
async def test_action_signs_user_out_at_once(factory, console, device, action_name):
    socket = await factory.open_socket(device)

    await console.run_row_action("users", action_name, device.user)

    assert await socket.wait_until_closed() == CloseCode.UNAUTHORIZED
    assert (await device.get("/me")).status_code == 401


@pytest.mark.parametrize("action_name", ["disable", "delete"])
async def test_action_ends_call_in_progress(app, factory, console, action_name):
    harness = StubCallHarness(app, factory)
    caller, callee = await harness.create_phone(), await harness.create_phone()
    await caller.connect_call(callee)

    await console.run_row_action("users", action_name, callee.user)

    await harness.wait_until_idle()
    assert await caller.list_calls() == []


async def test_password_reset_shows_code_and_clears_password(factory, console, device):
    response = await console.run_row_action("users", "reset_password", device.user)

    assert "https://phone.example.com/setup#code=" in response.text
    assert (await factory.load_rows(User))[0].password_hash is None


async def test_disabled_user_can_be_enabled(factory, console):
    user = await factory.create_user(is_disabled=True)

    await console.run_row_action("users", "enable", user)

    assert not (await factory.load_rows(User))[0].is_disabled


async def test_removal_clears_routes_to_extension(factory, console, device):
    await factory.save_row(CompanyNumber(number="+12025550100", route_extension="101"))
    await factory.create_user(forwarding_mode=ForwardingMode.ALWAYS, forwarding_target="101")

    await console.run_row_action("users", "delete", device.user)

    [remaining_user] = await factory.load_rows(User)
    assert remaining_user.forwarding_mode is ForwardingMode.OFF
    assert (await factory.load_rows(CompanyNumber))[0].route_extension is None


async def test_remote_sign_out_affects_one_device(factory, console, device):
    other_device = await factory.create_device(device.user)

    await console.submit_form(f"users/{device.user.id}/devices/{device.device_session_id}/sign-out")

    assert (await device.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200


async def test_bulk_mail_skips_disabled_users(context, factory, console, mailer):
    users = [await factory.create_user(is_disabled=index == 0) for index in range(3)]
    parameters = {"name": "mail_codes", "pks": [str(user.id) for user in users]}

    await console.submit_form("_api/users/action", params=parameters)

    await context.background_tasks.wait_until_idle()
    recipients = {mail.recipient_address for mail in mailer.sent_mails}
    assert recipients == {users[1].email, users[2].email}


async def test_bulk_mail_to_all_matches_skips_users_in_other_states(
    context, factory, console, device, mailer
):
    user = await factory.create_user()
    parameters = {"name": "mail_codes", "all": "1", "_list_query": "q=Not+invited"}

    await console.submit_form("_api/users/action", params=parameters)

    await context.background_tasks.wait_until_idle()
    assert [mail.recipient_address for mail in mailer.sent_mails] == [user.email]


@pytest.mark.parametrize("mailer", [None])
async def test_mail_without_mail_server_says_what_to_set(console, device, mailer):
    response = await console.run_row_action("users", "mail_code", device.user)

    assert "SMTP_HOST" in response.json()["msg"]
