"""Reads the table in a CSV file of users, as spreadsheets and people save it."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from deskline.typed_text import normalize_text

MAX_FILE_BYTES = 8 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_ROWS_ABOVE_HEADER = 50
DELIMITERS = ",;\t|"

REQUIRED_FIELDS = ("name", "username", "email", "extension")
# Spaces, punctuation, and a remark such as "(optional)".
HEADING_NOISE_PATTERN = re.compile(r"\([^()]*\)|[\W_]")
# The keys are headings in lowercase, without that noise.
FIELD_BY_HEADING = {
    "name": "name",
    "fullname": "name",
    "displayname": "name",
    "username": "username",
    "login": "username",
    "email": "email",
    "emailaddress": "email",
    "extension": "extension",
    "ext": "extension",
    "extensionnumber": "extension",
    "role": "role",
    "callerid": "caller_ids",
    "callerids": "caller_ids",
}
NUMERIC_FIELDS = ("extension", "caller_ids")
# ="0101" and '0101 keep a leading zero or plus sign; 101.0 is a number saved as a decimal.
SPREADSHEET_NUMBER_PATTERN = re.compile(r"""="(.*)"|'(.*)|(\d+)[.,]00?""", re.DOTALL)

FILE_SIZE_MESSAGE = f"The file is larger than {MAX_FILE_BYTES // 2**20} MB. Split it."
ENCODING_MESSAGE = (
    "The file is not UTF-8 text. In Excel, choose File > Save As > “CSV UTF-8 (Comma delimited)”."
)


class UserFileError(Exception):
    """Each message names a cause, and its row where there is one."""

    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


@dataclass(frozen=True)
class UserTable:
    # The keys are row numbers as a spreadsheet shows them.
    values_by_row: dict[int, dict[str, str]]
    ignored_headings: list[str]


def read_user_table(content: bytes) -> UserTable:
    text = _decode_text(content)
    delimiter, header_row_number, headings = _find_header(text)
    fields = _get_fields(headings)
    _check_header(header_row_number, fields)

    values_by_row: dict[int, dict[str, str]] = {}
    for row_number, cells in islice(_read_rows(text, delimiter), header_row_number, None):
        if not normalize_text("".join(cells)) or _get_fields(cells) == fields:
            continue
        _check_row(row_number, cells, len(fields), delimiter)
        if len(values_by_row) == MAX_ROW_COUNT:
            raise UserFileError(f"The file has more than {MAX_ROW_COUNT:,} users. Split it.")
        values_by_row[row_number] = _get_values(fields, cells)
    if not values_by_row:
        raise UserFileError(f"The file has no users below the header in row {header_row_number}.")
    ignored_headings = [
        normalize_text(heading)
        for heading, field in zip(headings, fields, strict=False)
        if field is None and heading.strip()
    ]
    return UserTable(values_by_row, ignored_headings)


def _decode_text(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise UserFileError(FILE_SIZE_MESSAGE)
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise UserFileError(ENCODING_MESSAGE) from None
    if "\x00" in text:
        raise UserFileError(ENCODING_MESSAGE)
    return text


def _read_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error:
        raise UserFileError(
            f"Row {row_number + 1} has a value that is too long. Look for an unclosed double quote."
        ) from None


def _get_fields(headings: list[str]) -> list[str | None]:
    """Returns each column's field. Empty columns at the end are left out."""
    keys = [HEADING_NOISE_PATTERN.sub("", heading.lower()) for heading in headings]
    while keys and not keys[-1]:
        keys.pop()
    return [FIELD_BY_HEADING.get(key) for key in keys]


def _find_header(text: str) -> tuple[str, int, list[str]]:
    """Returns the delimiter, the row number and the cells of the row with most known headings."""
    candidates = [
        (delimiter, row_number, cells)
        for delimiter in DELIMITERS
        for row_number, cells in islice(_read_rows(text, delimiter), MAX_ROWS_ABOVE_HEADER + 1)
        if any(_get_fields(cells))
    ]
    if not candidates:
        raise UserFileError(
            f"The file has no header row. Add one with the columns {', '.join(REQUIRED_FIELDS)}."
        )
    return max(candidates, key=lambda candidate: len(set(_get_fields(candidate[2])) - {None}))


def _check_header(row_number: int, fields: list[str | None]) -> None:
    if missing_fields := [field for field in REQUIRED_FIELDS if field not in fields]:
        raise UserFileError(
            f"The header in row {row_number} has no column for {', '.join(missing_fields)}."
        )
    for field in filter(None, dict.fromkeys(fields)):
        if fields.count(field) > 1:
            raise UserFileError(f"The header in row {row_number} has two columns for {field}.")


def _check_row(row_number: int, cells: list[str], column_count: int, delimiter: str) -> None:
    # The csv module reads the rows after an unclosed quote as lines of that one cell.
    multiline_text = "\n".join(cell for cell in cells if "\n" in cell or "\r" in cell)
    for line in multiline_text.splitlines():
        if "@" in line and len(line.split(delimiter)) >= len(REQUIRED_FIELDS):
            raise UserFileError(f"Row {row_number} has a double quote that is not closed.")
    if any(cell.strip() for cell in cells[column_count:]):
        raise UserFileError(
            f"Row {row_number} has more values than the header has columns. "
            f"Put double quotes around a value that contains “{delimiter}”."
        )


def _get_values(fields: list[str | None], cells: list[str]) -> dict[str, str]:
    values = dict.fromkeys(REQUIRED_FIELDS, "")
    values.update((field, cell) for field, cell in zip(fields, cells, strict=False) if field)
    for field in NUMERIC_FIELDS:
        if match := SPREADSHEET_NUMBER_PATTERN.fullmatch(values.get(field, "").strip()):
            values[field] = "".join(match.groups(default=""))
    return values
