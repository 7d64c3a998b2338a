import pytest

from deskline.auth.passwords import hash_password, verify_password
from tests.support.factory import PASSWORD
from tests.support.responses import create_bearer_headers, get_error


@pytest.mark.parametrize("username", ["ana", " Ana ", "ANA"])
async def test_login_ignores_case_and_spaces_of_username(client, user, log_in, username):
    tokens = (await log_in(username)).json()

    response = await client.get("/me", headers=create_bearer_headers(tokens))

    assert response.json()["account"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("username", "typed_username"),
    [("josé", "jose\u0301"), ("o'neil", "O\u2019Neil"), ("ana", "ana\u200b")],
)
async def test_login_accepts_username_as_keyboards_and_pastes_change_it(
    factory, log_in, username, typed_username
):
    await factory.create_user(username=username, password_hash=await hash_password(PASSWORD))

    assert (await log_in(typed_username)).status_code == 200


@pytest.mark.parametrize(("username", "password"), [("ana", "wrong"), ("unknown", PASSWORD)])
async def test_wrong_credentials_get_one_error(user, log_in, username, password):
    assert get_error(await log_in(username, password)) == (401, "invalid_credentials")


async def test_user_without_password_cannot_log_in(factory, log_in):
    await factory.create_user(username="new")

    assert get_error(await log_in("new", "")) == (401, "invalid_credentials")


async def test_disabled_user_cannot_log_in(factory, log_in):
    password_hash = await hash_password(PASSWORD)
    await factory.create_user(username="ana", password_hash=password_hash, is_disabled=True)

    assert get_error(await log_in()) == (403, "account_disabled")


async def test_password_matches_in_either_unicode_form():
    password_hash = await hash_password("caf\u00e9 au lait")

    assert await verify_password("cafe\u0301 au lait", password_hash)


async def test_login_is_rate_limited_after_ten_failures(user, log_in):
    for _ in range(10):
        await log_in(password="wrong")

    response = await log_in()

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 300
