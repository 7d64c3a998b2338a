import pytest

from deskline.auth.passwords import hash_password, verify_password
from deskline.auth.rate_limit import AttemptLimiter
from deskline.errors import RateLimitedError
from tests.support.factory import PASSWORD
from tests.support.responses import create_bearer_headers, get_error


@pytest.mark.parametrize("username", ["ana", " Ana ", "ANA"])
async def test_login_ignores_case_and_spaces_of_username(client, user, log_in, username):
    tokens = (await log_in(username)).json()

    response = await client.get("/me", headers=create_bearer_headers(tokens))

    assert response.json()["account"]["id"] == str(user.id)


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


def fail_attempt(limiter, account, address):
    with pytest.raises(KeyError), limiter.limit_attempt(account, address):
        raise KeyError


def is_attempt_allowed(limiter, account, address):
    try:
        with limiter.limit_attempt(account, address):
            return True
    except RateLimitedError:
        return False


def test_failures_at_one_address_do_not_block_another():
    limiter = AttemptLimiter()
    for _ in range(10):
        fail_attempt(limiter, "ana", "192.0.2.1")

    assert is_attempt_allowed(limiter, "ana", "192.0.2.2")


def test_failures_from_many_addresses_block_account():
    limiter = AttemptLimiter()
    for index in range(100):
        fail_attempt(limiter, "ana", f"192.0.2.{index}")

    assert not is_attempt_allowed(limiter, "ana", "192.0.2.200")


def test_failures_on_many_accounts_block_address():
    limiter = AttemptLimiter()
    for index in range(100):
        fail_attempt(limiter, f"user{index}", "192.0.2.1")

    assert not is_attempt_allowed(limiter, "ana", "192.0.2.1")


def test_successful_attempts_are_not_limited():
    limiter = AttemptLimiter()

    assert all(is_attempt_allowed(limiter, "ana", "192.0.2.1") for _ in range(200))
