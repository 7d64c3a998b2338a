from datetime import timedelta

import pytest

from deskline.auth.models import QueuedSetupMail, SetupToken
from deskline.company.models import CompanyNumber


@pytest.mark.parametrize(("query", "is_listed"), [("ruiz an", True), ("101", True), ("%", False)])
async def test_search_matches_words_literally(factory, console, query, is_listed):
    await factory.create_user(name="Ana Ruiz", extension="101")

    response = await console.get("users/list", params={"q": query})

    assert ("Ana Ruiz" in response.text) is is_listed


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("José Núñez", "jose nunez"),
        ("Jose Nunez", "NÚÑEZ"),
        ("Óscar Delgado", "oscar"),
        ("Søren Weiß", "soren weiss"),
        ("Łukasz Nowak", "lukasz"),
        ("Liam O\u2019Connor", "o'connor"),
    ],
)
async def test_search_ignores_case_accents_and_apostrophes(factory, console, name, query):
    user = await factory.create_user(name=name)

    response = await console.get("users/list", params={"q": query})

    assert user.email in response.text


@pytest.mark.parametrize("query", ["+1 202-555-0100", "(202) 555-0100"])
async def test_search_finds_formatted_phone_number(factory, console, query):
    await factory.save_row(CompanyNumber(number="+12025550100", label="Main line"))

    response = await console.get("numbers/list", params={"q": query})

    assert "Main line" in response.text


async def test_names_are_sorted_without_case_and_accents(factory, console):
    sorted_names = ["Ana Ruiz", "de Vries", "Óscar Delgado", "Zoë Laurent"]
    for name in reversed(sorted_names):
        await factory.create_user(name=name)

    page = (await console.get("users/list")).text

    assert sorted(sorted_names, key=page.index) == sorted_names


async def test_list_shows_queued_mail(factory, console):
    await factory.save_row(QueuedSetupMail(user_id=(await factory.create_user()).id))

    assert "Mail queued" in (await console.get("users/list")).text


@pytest.mark.parametrize(("hours", "expected_label"), [(1, "Invited"), (-1, "Needs a new code")])
async def test_list_shows_state_of_code(factory, console, clock, hours, expected_label):
    user = await factory.create_user()
    expires_at = clock.get_time() + timedelta(hours=hours)
    await factory.save_row(SetupToken(user_id=user.id, token_hash="hash", expires_at=expires_at))

    assert expected_label in (await console.get("users/list")).text


async def test_search_for_state_label_lists_only_users_in_that_state(factory, console):
    await factory.create_user(name="Ana Ruiz")
    await factory.create_device(await factory.create_user(name="Ben Okafor"))

    page = (await console.get("users/list?q=not+invited")).text

    assert ("Ana Ruiz" in page, "Ben Okafor" in page) == (True, False)


async def test_list_accepts_page_number_beyond_any_offset(console):
    assert (await console.get(f"users/list?page={10**20}")).status_code == 200
