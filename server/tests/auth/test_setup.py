import asyncio

import pytest

from deskline.auth.models import SetupToken
from tests.support.factory import PASSWORD
from tests.support.responses import create_bearer_headers, get_error


@pytest.fixture
def redeem_code(client):
    return lambda code: client.post("/auth/setup", json={"token": code.token})


@pytest.fixture
async def new_user(factory):
    return await factory.create_user(username="new")


@pytest.fixture
async def choose_password(client, new_user, issue_code, redeem_code):
    grant = (await redeem_code(await issue_code(new_user))).json()["passwordGrant"]
    return lambda password: client.post(
        "/auth/choose-password", json={"passwordGrant": grant, "password": password}
    )


async def test_valid_token_returns_username_and_company(factory, user, issue_code, redeem_code):
    await factory.update_company(name="Acme")

    response = await redeem_code(await issue_code(user))

    assert response.json() == {
        "username": "ana",
        "companyName": "Acme",
        "needsPassword": False,
        "passwordGrant": None,
    }


async def test_token_is_stored_only_as_hash(factory, user, issue_code):
    code = await issue_code(user)

    [row] = await factory.load_rows(SetupToken)

    assert code.token not in repr(vars(row))


async def test_used_token_is_rejected(user, issue_code, redeem_code):
    code = await issue_code(user)
    await redeem_code(code)

    assert get_error(await redeem_code(code)) == (410, "setup_token_used")


async def test_concurrent_redemptions_have_one_winner(user, issue_code, redeem_code):
    code = await issue_code(user)

    responses = await asyncio.gather(*(redeem_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_token_is_valid_just_before_24_hours(user, issue_code, redeem_code, clock):
    code = await issue_code(user)
    clock.advance(hours=23, minutes=59)

    assert (await redeem_code(code)).status_code == 200


async def test_token_expires_after_24_hours(user, issue_code, redeem_code, clock):
    code = await issue_code(user)
    clock.advance(hours=24)

    assert get_error(await redeem_code(code)) == (410, "setup_token_expired")


async def test_new_token_invalidates_previous_one(user, issue_code, redeem_code):
    old_code = await issue_code(user)
    await issue_code(user)

    assert get_error(await redeem_code(old_code)) == (400, "setup_token_invalid")


async def test_token_of_disabled_user_is_rejected(factory, issue_code, redeem_code):
    code = await issue_code(await factory.create_user(is_disabled=True))

    assert get_error(await redeem_code(code)) == (403, "account_disabled")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_fetching_link_does_not_consume_token(client, user, issue_code, redeem_code, method):
    code = await issue_code(user)

    assert (await client.request(method, code.link)).status_code == 200
    assert (await redeem_code(code)).status_code == 200


async def test_choosing_password_signs_device_in(client, choose_password):
    tokens = (await choose_password(PASSWORD)).json()

    response = await client.get("/me", headers=create_bearer_headers(tokens))

    assert response.json()["account"]["username"] == "new"


async def test_short_password_keeps_grant_usable(choose_password):
    assert get_error(await choose_password("short")) == (422, "password_too_short")
    assert (await choose_password(PASSWORD)).status_code == 200


async def test_choosing_same_password_again_succeeds(choose_password):
    await choose_password(PASSWORD)

    assert (await choose_password(PASSWORD)).status_code == 200


async def test_used_grant_cannot_set_another_password(choose_password):
    await choose_password(PASSWORD)

    assert get_error(await choose_password("another password")) == (400, "password_grant_invalid")


async def test_grant_expires_after_one_hour(choose_password, clock):
    clock.advance(hours=1)

    assert get_error(await choose_password(PASSWORD)) == (400, "password_grant_invalid")


async def test_new_token_invalidates_grant(choose_password, new_user, issue_code):
    await issue_code(new_user)

    assert get_error(await choose_password(PASSWORD)) == (400, "password_grant_invalid")
