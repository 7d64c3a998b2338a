from dataclasses import dataclass

from deskline.administration.forms import FieldError
from deskline.administration.user_csv import UserFileError, read_user_table
from deskline.administration.user_form import UserForm
from deskline.administration.users import find_user_conflicts, insert_users
from deskline.company.service import lock_company
from deskline.database import DatabaseSession

UNIQUE_FIELDS = ("username", "extension")


@dataclass(frozen=True)
class UserFile:
    forms_by_row: dict[int, UserForm]
    ignored_headings: list[str]


def parse_user_file(content: bytes, region_code: str) -> UserFile:
    """Raises UserFileError with every problem that shows without a database."""
    table = read_user_table(content)
    forms_by_row: dict[int, UserForm] = {}
    first_rows: dict[tuple[str, str], int] = {}
    errors: list[str] = []
    for row_number, values in table.values_by_row.items():
        try:
            form = forms_by_row[row_number] = UserForm.parse_values(values, region_code)
        except FieldError as error:
            errors += _describe_errors(row_number, error.messages)
            continue
        for field in UNIQUE_FIELDS:
            value = getattr(form, field)
            first_row = first_rows.setdefault((field, value), row_number)
            if first_row != row_number:
                errors += _describe_errors(
                    row_number, {field: f"{value} is also in row {first_row}."}
                )
    if errors:
        raise UserFileError(*errors)
    return UserFile(forms_by_row, table.ignored_headings)


async def check_user_file(session: DatabaseSession, user_file: UserFile) -> None:
    """Raises UserFileError for values that users, queues or park slots already have."""
    company = await lock_company(session)
    conflicts = await find_user_conflicts(session, company, list(user_file.forms_by_row.values()))
    errors = [
        error
        for row_number, messages in zip(user_file.forms_by_row, conflicts, strict=True)
        for error in _describe_errors(row_number, messages)
    ]
    if errors:
        raise UserFileError(*errors)


async def import_user_file(session: DatabaseSession, user_file: UserFile) -> None:
    """Adds every user of the file, or raises UserFileError and adds none."""
    await check_user_file(session, user_file)
    await insert_users(session, list(user_file.forms_by_row.values()))


def _describe_errors(row_number: int, messages: dict[str, str]) -> list[str]:
    return [
        f"Row {row_number}, {field.replace('_ids', ' IDs')}: {message}"
        for field, message in messages.items()
    ]
