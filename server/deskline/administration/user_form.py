import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, ValidationInfo

from deskline.administration.forms import (
    Extension,
    Form,
    Name,
    Username,
    parse_label,
    parse_phone_number,
)
from deskline.directory.models import Role
from deskline.phone_server.arguments import ENDPOINT_NAME_PATTERN
from deskline.typed_text import normalize_identifier, normalize_text

MAX_CALLER_ID_COUNT = 20
# A list separator, or the space before a number that starts with "+".
CALLER_ID_SEPARATOR_PATTERN = re.compile(r"[,;|\r\n]|\s(?=\+)")
# email-validator would refuse such a name if it has an accent and no quotes.
NAMED_ADDRESS_PATTERN = re.compile(r"[^<>@]*<([^<>]+)>")


def parse_email(text: str) -> str:
    """Also accepts the forms that mail programs copy: `Ana <ana@example.com>` and `mailto:`."""
    address = normalize_identifier(text).removeprefix("mailto:")
    if not address:
        raise ValueError("Enter an email address.")
    if match := NAMED_ADDRESS_PATTERN.fullmatch(address):
        address = match[1]
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ValueError(f"“{address[:100]}” is not an email address. {error}") from None


def parse_role(text: str) -> Role:
    name = unicodedata.normalize("NFKC", parse_label(text))
    try:
        return Role(name.lower() or Role.EMPLOYEE)
    except ValueError:
        raise ValueError(f"“{name}” is not a role. Use employee or supervisor.") from None


def parse_caller_ids(text: str, info: ValidationInfo) -> list[str]:
    parts = [part for part in CALLER_ID_SEPARATOR_PATTERN.split(text) if normalize_text(part)]
    if len(parts) > MAX_CALLER_ID_COUNT:
        raise ValueError(f"Enter at most {MAX_CALLER_ID_COUNT} numbers.")
    return list(dict.fromkeys(parse_phone_number(part, info) for part in parts))


def parse_desk_phone(text: str) -> str | None:
    endpoint_name = normalize_text(text).removeprefix("PJSIP/")
    if endpoint_name and not re.fullmatch(ENDPOINT_NAME_PATTERN, endpoint_name):
        raise ValueError("Enter the endpoint's name from pjsip.conf, such as desk-101.")
    return endpoint_name or None


class UserForm(Form):
    name: Name
    username: Username
    email: Annotated[str, AfterValidator(parse_email)]
    extension: Extension
    role: Annotated[Role, BeforeValidator(parse_role)] = Role.EMPLOYEE
    caller_ids: Annotated[list[str], BeforeValidator(parse_caller_ids)] = Field(default=[])
    desk_phone: Annotated[str | None, BeforeValidator(parse_desk_phone)] = None
