import pytest

from deskline.auth.models import Administrator
from deskline.auth.passwords import hash_password
from deskline.console.auth_provider import SESSION_COOKIE_NAME
from deskline.directory.models import User
from tests.support.factory import PASSWORD


@pytest.mark.parametrize("path", ["", "users/list", "import", "_api/users/relation-lookup"])
async def test_page_requires_sign_in(browser, path):
    assert (await browser.get(path)).url.path == "/admin/login"


async def test_session_cookie_is_secure_and_hidden_from_scripts(browser, administrator):
    response = await browser.sign_in("root", PASSWORD)

    cookie = response.history[0].headers["Set-Cookie"]
    assert {"HttpOnly", "Secure", "Path=/admin", "SameSite=lax"} <= set(cookie.split("; "))


async def test_employee_cannot_sign_in(factory, browser):
    await factory.create_user(username="ana", password_hash=await hash_password(PASSWORD))

    await browser.sign_in("ana", PASSWORD)

    assert not await browser.is_signed_in()


async def test_access_token_is_not_a_console_session(factory, browser):
    browser.cookies[SESSION_COOKIE_NAME] = (await factory.create_device()).tokens.access_token

    assert not await browser.is_signed_in()


async def test_sign_in_is_rate_limited(browser, administrator):
    for _ in range(10):
        await browser.sign_in("root", "wrong")

    assert "Too many attempts" in (await browser.sign_in("root", PASSWORD)).text


async def test_form_without_csrf_token_changes_nothing(factory, console):
    values = {"name": "Ana", "username": "ana", "email": "ana@example.com", "extension": "101"}

    response = await console.post("users/create", data=values)

    assert response.status_code == 403
    assert await factory.load_rows(User) == []


async def test_session_expires_after_12_hours(console, clock):
    clock.advance(hours=12)

    assert not await console.is_signed_in()


async def test_sign_out_invalidates_copied_cookie(console):
    cookie = console.cookies[SESSION_COOKIE_NAME]

    await console.submit_form("logout")
    console.cookies[SESSION_COOKIE_NAME] = cookie

    assert not await console.is_signed_in()


async def test_password_change_ends_session(console, administrator):
    await console.submit_form(
        "administrators/edit", {"password": "another password"}, params={"pk": administrator.id}
    )

    assert not await console.is_signed_in()


async def test_administrator_cannot_delete_own_account(factory, console, administrator):
    response = await console.run_row_action("administrators", "delete", administrator)

    assert response.json() == {"msg": "You cannot delete your own account."}
    assert len(await factory.load_rows(Administrator)) == 1
