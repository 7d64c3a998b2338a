"""Input rules that the console, the CSV import and the command share.

Administrators read these messages beside a field, so they are in an administrator's words.
"""

import re
import unicodedata
from collections.abc import Mapping
from typing import Annotated, Any, Self

import phonenumbers
from pydantic import AfterValidator, BaseModel, ConfigDict, ValidationError, ValidationInfo

from deskline.phone_numbers import (
    EXTENSION_PATTERN,
    InvalidNumberError,
    is_emergency_number,
    parse_external_number,
)
from deskline.typed_text import normalize_text, normalize_username

MAX_NAME_LENGTH = 100
USERNAME_PATTERN = re.compile(r"[\w.@+'-]{1,64}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\dE\+\d")


class FieldError(Exception):
    """One message for each invalid field."""

    def __init__(self, messages: dict[str, str]) -> None:
        super().__init__("; ".join(f"{field}: {message}" for field, message in messages.items()))
        self.messages = messages


class Form(BaseModel):
    model_config = ConfigDict(frozen=True)

    @classmethod
    def parse_values(cls, values: Mapping[str, Any], region_code: str) -> Self:
        """Raises FieldError. National phone numbers are read in the region `region_code`."""
        try:
            return cls.model_validate(values, context={"region_code": region_code})
        except ValidationError as error:
            messages = {
                str(item["loc"][0]): item["msg"].removeprefix("Value error, ")
                for item in error.errors()
            }
            raise FieldError(messages) from None


def get_region_code(info: ValidationInfo) -> str:
    assert info.context is not None
    return str(info.context["region_code"])


def parse_label(text: str) -> str:
    label = normalize_text(text)
    if len(label) > MAX_NAME_LENGTH:
        raise ValueError(f"Use at most {MAX_NAME_LENGTH} characters.")
    return label


def parse_name(text: str) -> str:
    name = parse_label(text)
    if not name:
        raise ValueError("Enter a name.")
    return name


def parse_username(text: str) -> str:
    username = normalize_username(parse_label(text))
    if not username:
        raise ValueError("Enter a username.")
    if not USERNAME_PATTERN.fullmatch(username):
        raise ValueError(
            f"“{username}” is not a username. Use up to 64 letters, digits and . _ - @, "
            "without spaces."
        )
    return username


def parse_extension(text: str, info: ValidationInfo) -> str:
    extension = unicodedata.normalize("NFKC", parse_label(text))
    if not extension:
        raise ValueError("Enter 2 to 6 digits.")
    if not EXTENSION_PATTERN.fullmatch(extension):
        raise ValueError(f"“{extension}” is not an extension. Enter 2 to 6 digits.")
    if is_emergency_number(extension, get_region_code(info)):
        raise ValueError(f"{extension} is an emergency number. Choose another.")
    return extension


def check_region_code(region_code: str) -> str:
    if region_code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("Choose a country from the list.")
    return region_code


def parse_phone_number(text: str, info: ValidationInfo) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.search(text):
        raise ValueError(
            f"“{parse_label(text)}” is a number that a spreadsheet has shortened. "
            "Format the column as Text, and enter the number again."
        )
    region_code = get_region_code(info)
    try:
        return parse_external_number(text, region_code)
    except InvalidNumberError:
        raise ValueError(
            f"“{parse_label(text)}” is not a valid phone number. "
            f"Start numbers outside {region_code} with + and the country code."
        ) from None


Label = Annotated[str, AfterValidator(parse_label)]
Name = Annotated[str, AfterValidator(parse_name)]
Username = Annotated[str, AfterValidator(parse_username)]
Extension = Annotated[str, AfterValidator(parse_extension)]
PhoneNumber = Annotated[str, AfterValidator(parse_phone_number)]
