import pytest

from deskline.company.models import Company
from deskline.errors import ApiError
from deskline.phone_numbers import (
    DialTarget,
    PremiumNumberError,
    TargetKind,
    check_short_number_allowed,
    parse_dial_target,
)

US_COMPANY = Company(region_code="US", allowed_countries=["GB"])
GB_COMPANY = Company(region_code="GB", allowed_countries=[])


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("(202) 555-0143", "+12025550143"),
        ("202.555.0143", "+12025550143"),
        ("1 202 555 0143", "+12025550143"),
        ("tel:+1-202-555-0143", "+12025550143"),
        ("\u202a+1\u00a0202\u2011555\u20110143\u202c", "+12025550143"),
        ("\uff12\uff10\uff12 555 0143", "+12025550143"),
        ("011 44 20 7946 0018", "+442079460018"),
        ("+44 (0)20 7946 0018", "+442079460018"),
    ],
)
def test_external_number_is_converted_to_e164(text, expected_number):
    assert parse_dial_target(text, US_COMPANY) == DialTarget(TargetKind.EXTERNAL, expected_number)


@pytest.mark.parametrize("text", ["101", "0042", "9110", "*97", "**101"])
def test_internal_number_is_unchanged(text):
    assert parse_dial_target(text, US_COMPANY) == DialTarget(TargetKind.INTERNAL, text)


def test_number_that_begins_like_emergency_number_is_external():
    company = Company(region_code="ES", allowed_countries=[])

    assert parse_dial_target("911 234 567", company).number == "+34911234567"


def test_toll_free_number_of_shared_calling_code_is_allowed():
    company = Company(region_code="CA", allowed_countries=[])

    assert parse_dial_target("800 555 0143", company).number == "+18005550143"


@pytest.mark.parametrize(
    ("text", "company", "expected_code"),
    [
        ("911", US_COMPANY, "emergency_number"),
        ("1-1-2", US_COMPANY, "emergency_number"),
        ("999", GB_COMPANY, "emergency_number"),
        ("911", GB_COMPANY, "emergency_number"),
        ("1 900 555 0143", US_COMPANY, "premium_number"),
        ("+44 909 879 0000", US_COMPANY, "premium_number"),
        ("+33 1 99 00 12 34", US_COMPANY, "country_not_allowed"),
        ("1 876 927 0143", US_COMPANY, "country_not_allowed"),
        ("+881 6 123 45678", US_COMPANY, "country_not_allowed"),
        ("*6719005550143", US_COMPANY, "invalid_number"),
        ("101&PJSIP/trunk", US_COMPANY, "invalid_number"),
        ("555 0143", US_COMPANY, "invalid_number"),
        ("1", US_COMPANY, "invalid_number"),
        ("", US_COMPANY, "invalid_number"),
    ],
)
def test_unreachable_target_is_rejected(text, company, expected_code):
    with pytest.raises(ApiError) as error:
        parse_dial_target(text, company)

    assert error.value.code == expected_code


def test_premium_short_number_is_rejected():
    with pytest.raises(PremiumNumberError):
        check_short_number_allowed("118218", Company(region_code="FR"))
