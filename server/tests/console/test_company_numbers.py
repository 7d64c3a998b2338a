import pytest

from deskline.company.models import CompanyNumber
from tests.support.console_client import get_field_errors

NUMBER = {"number": "(202) 555-0100", "label": "Main line", "route_extension": "110"}


@pytest.fixture(autouse=True)
async def user(factory):
    return await factory.create_user(name="Ana", extension="110")


async def test_company_number_is_stored_in_e164(factory, console):
    await console.submit_form("numbers/create", NUMBER)

    [row] = await factory.load_rows(CompanyNumber)
    assert (row.number, row.route_extension) == ("+12025550100", "110")


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("number", "555-0100", "not a valid phone number"),
        ("number", "202 555 0199", "already a company number"),
        ("route_extension", "199", "No user or queue has the number 199"),
    ],
)
async def test_invalid_number_gets_field_error(factory, console, field, value, expected_message):
    await factory.save_row(CompanyNumber(number="+12025550199"))

    response = await console.submit_form("numbers/create", NUMBER | {field: value})

    assert expected_message in get_field_errors(response)[field]
