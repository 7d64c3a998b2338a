"""Classifies dialed text, and decides which numbers the company may reach."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType

from deskline.company.models import Company
from deskline.errors import ApiError

# Mobile networks route these to emergency services in every country.
UNIVERSAL_EMERGENCY_NUMBERS = frozenset({"112", "911"})
EXTENSION_PATTERN = re.compile(r"[0-9]{2,6}")
# Too short to hold a phone number, which a prefix such as *67 would take past the country rules.
FEATURE_CODE_PATTERN = re.compile(r"[*#][0-9*#]{1,7}")
EXTERNAL_NUMBER_PATTERN = re.compile(r"\+?[0-9]{4,20}")
SEPARATOR_PATTERN = re.compile(r"[\s()./\u2212]")
# "+44 (0)20": the national prefix, which international callers leave out.
OPTIONAL_PREFIX_PATTERN = re.compile(r"^(\+[0-9\s]+)\(0\)")


class InvalidNumberError(ApiError):
    code = "invalid_number"
    status_code = 422


class EmergencyNumberError(ApiError):
    code = "emergency_number"
    status_code = 422


class CountryNotAllowedError(ApiError):
    code = "country_not_allowed"
    status_code = 422


class PremiumNumberError(ApiError):
    code = "premium_number"
    status_code = 422


class TargetKind(StrEnum):
    # An extension, a queue number, a park slot or a feature code of the company's dialplan.
    INTERNAL = "internal"
    EXTERNAL = "external"


@dataclass(frozen=True)
class DialTarget:
    kind: TargetKind
    # E.164 if external; otherwise only digits, "*" and "#".
    number: str


def normalize_dial_text(text: str) -> str:
    """Removes a tel: scheme, separators, dashes and invisible characters."""
    text = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) not in ("Cf", "Pd")
    )
    text = text.strip().lower().removeprefix("tel:")
    return SEPARATOR_PATTERN.sub("", OPTIONAL_PREFIX_PATTERN.sub(r"\1", text))


def is_emergency_number(digits: str, region_code: str) -> bool:
    return digits in UNIVERSAL_EMERGENCY_NUMBERS or phonenumbers.is_emergency_number(
        digits, region_code
    )


def parse_external_number(text: str, region_code: str, *, field: str | None = None) -> str:
    """Returns `text` in E.164, reading a national number in the region `region_code`."""
    dial_text = normalize_dial_text(text)
    error = InvalidNumberError(
        f"{text!r} is not a valid phone number in region {region_code}", field=field
    )
    if not EXTERNAL_NUMBER_PATTERN.fullmatch(dial_text):
        raise error
    try:
        number = phonenumbers.parse(dial_text, region_code)
    except NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def find_carrier_number(text: str, region_code: str) -> str | None:
    """Returns `text` in E.164, or None. Carriers may omit an international number's plus sign."""
    for candidate in (text, f"+{text}"):
        with suppress(InvalidNumberError):
            return parse_external_number(candidate, region_code)
    return None


def check_number_allowed(e164_number: str, company: Company, *, field: str | None = None) -> None:
    """Raises unless calls and SMS may reach `e164_number`."""
    number = phonenumbers.parse(e164_number)
    if phonenumbers.number_type(number) == PhoneNumberType.PREMIUM_RATE:
        raise PremiumNumberError(f"{e164_number} is a premium-rate number", field=field)
    regions = [company.region_code, *company.allowed_countries]
    if not any(phonenumbers.is_valid_number_for_region(number, region) for region in regions):
        raise CountryNotAllowedError(
            f"{e164_number} is outside the allowed countries {', '.join(regions)}", field=field
        )


def check_short_number_allowed(digits: str, company: Company, *, field: str | None = None) -> None:
    """Raises if `digits` is a known premium-rate short number, such as 118218 in France.

    For internal numbers that go to the company's dialplan because Deskline does not own them.
    """
    number = phonenumbers.PhoneNumber(
        phonenumbers.country_code_for_region(company.region_code),
        int(digits) if digits.isdigit() else 0,
    )
    cost = phonenumbers.expected_cost_for_region(number, company.region_code)
    if cost == phonenumbers.ShortNumberCost.PREMIUM_RATE:
        raise PremiumNumberError(f"{digits} is a premium-rate short number", field=field)


def parse_dial_target(text: str, company: Company, *, field: str | None = None) -> DialTarget:
    """Classifies `text`. Raises for an invalid, emergency, premium-rate or blocked number."""
    dial_text = normalize_dial_text(text)
    if is_emergency_number(dial_text, company.region_code):
        raise EmergencyNumberError(f"{dial_text} is an emergency number", field=field)
    if EXTENSION_PATTERN.fullmatch(dial_text) or FEATURE_CODE_PATTERN.fullmatch(dial_text):
        return DialTarget(TargetKind.INTERNAL, dial_text)
    number = parse_external_number(text, company.region_code, field=field)
    check_number_allowed(number, company, field=field)
    return DialTarget(TargetKind.EXTERNAL, number)


def format_number(e164_number: str) -> str:
    """Formats `e164_number` for display, such as +1 202-555-0143."""
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
