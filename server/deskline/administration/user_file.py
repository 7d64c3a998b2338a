from dataclasses import dataclass

from deskline.administration.forms import FieldError
from deskline.administration.user_csv import UserFileError, read_user_table
from deskline.administration.user_form import UserForm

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
            errors += describe_row_errors(row_number, error.messages)
            continue
        for field in UNIQUE_FIELDS:
            value = getattr(form, field)
            first_row = first_rows.setdefault((field, value), row_number)
            if first_row != row_number:
                errors += describe_row_errors(
                    row_number, {field: f"{value} is also in row {first_row}."}
                )
    if errors:
        raise UserFileError(*errors)
    return UserFile(forms_by_row, table.ignored_headings)


def describe_row_errors(row_number: int, messages: dict[str, str]) -> list[str]:
    return [
        f"Row {row_number}, {field.replace('_ids', ' IDs')}: {message}"
        for field, message in messages.items()
    ]
