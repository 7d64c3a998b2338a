import pytest

from deskline.administration.user_csv import MAX_FILE_BYTES, MAX_ROW_COUNT, UserFileError
from deskline.administration.user_file import parse_user_file

HEADER = "name,username,email,extension,role,caller IDs\n"
ROW = "Zoë Müller,zoe,zoe@example.com,0101,supervisor,+12025550143\n"
CLEAN_TEXT = HEADER + ROW
EXPECTED_VALUES = {
    "name": "Zoë Müller",
    "username": "zoe",
    "email": "zoe@example.com",
    "extension": "0101",
    "role": "supervisor",
    "caller_ids": ["+12025550143"],
    "desk_phone": None,
}

EQUIVALENT_TEXTS = {
    "clean": CLEAN_TEXT,
    "byte order mark": "\ufeff" + CLEAN_TEXT,
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "separator line": "sep=;\n" + CLEAN_TEXT.replace(",", ";"),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "spaces": CLEAN_TEXT.replace(",", " , "),
    "no-break space": CLEAN_TEXT.replace(" ", "\u00a0"),
    "blank rows": f"\n{HEADER},,,,,\n\n{ROW} \n",
    "title rows": f"Staff, March\nName\n\n{CLEAN_TEXT}",
    "trailing delimiters": CLEAN_TEXT.replace("\n", ",,\n"),
    "repeated header": CLEAN_TEXT + HEADER,
    "heading spelling": "Full Name,USER_NAME,E-mail,Ext.,Role,Caller ID\n" + ROW,
    "heading remarks": "Name,Login,Email,Extension number,Role (optional),Caller ID(s)\n" + ROW,
    "multiline note": f'{HEADER[:-1]},notes\n{ROW[:-1]},"New, part time\nAsk hr@example.com"',
    "column order": "role,caller_ids,extension,email,username,name\n"
    + ",".join(["supervisor", "+12025550143", "0101", "zoe@example.com", "zoe", "Zoë Müller"]),
    "decomposed accents": CLEAN_TEXT.replace("ë", "e\u0308"),
    "value case": HEADER + "Zoë Müller,ZOE,zoe@Example.COM,0101,Supervisor,+12025550143",
    "full-width role": CLEAN_TEXT.replace("supervisor", "\uff53upervisor"),
    "email with name": CLEAN_TEXT.replace("zoe@example.com", "Zoë Müller <zoe@example.com>"),
    "email link": CLEAN_TEXT.replace("zoe@", "mailto:zoe@"),
    "national number": CLEAN_TEXT.replace("+12025550143", "(202) 555-0143"),
    "number without plus": CLEAN_TEXT.replace("+12025550143", "12025550143.0"),
    "text formula": CLEAN_TEXT.replace("0101", '="0101"'),
    "text apostrophe": CLEAN_TEXT.replace("0101", "'0101").replace("+1", "'+1"),
}


def parse_text(text):
    return list(parse_user_file(text.encode(), "US").forms_by_row.values())


@pytest.mark.parametrize("variant", EQUIVALENT_TEXTS)
def test_saved_variant_gives_same_user(variant):
    [form] = parse_text(EQUIVALENT_TEXTS[variant])

    assert form.model_dump() == EXPECTED_VALUES


def test_role_and_caller_ids_are_optional():
    [form] = parse_text("name,username,email,extension\nAna,ana,ana@example.com,101")

    assert (form.role, form.caller_ids) == ("employee", [])


@pytest.mark.parametrize("separator", [", ", ";", " ", "\n", "|"])
def test_cell_can_hold_several_caller_ids(separator):
    cell = f'"+1 202 555 0143{separator}+1 202 555 0144"'

    [form] = parse_text(CLEAN_TEXT.replace("+12025550143", cell))

    assert form.caller_ids == ["+12025550143", "+12025550144"]


def test_typographic_apostrophe_in_username_and_email_is_restored():
    [form] = parse_text(CLEAN_TEXT.replace("zoe", "o\u2019neil"))

    assert (form.username, form.email) == ("o'neil", "o'neil@example.com")


def test_unknown_column_is_reported():
    content = CLEAN_TEXT.replace("role", "Department").encode()

    assert parse_user_file(content, "US").ignored_headings == ["Department"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header row"),
        (ROW, "no header row"),
        (HEADER, "no users below the header in row 1"),
        (CLEAN_TEXT.replace("email", "phone"), "row 1 has no column for email"),
        (CLEAN_TEXT.replace("role", "Ext"), "row 1 has two columns for extension"),
        (CLEAN_TEXT.replace("Zoë Müller", "Müller, Zoë"), "Row 2 has more values"),
        (CLEAN_TEXT.replace("Zoë", '"Zoë'), "Row 2 has a double quote that is not closed"),
        (f'{HEADER[:-1]},notes\n{ROW[:-1]},"new\n{ROW}', "Row 2 has a double quote"),
        (CLEAN_TEXT.replace("0101", "911"), "Row 2, extension: 911 is an emergency number"),
        (CLEAN_TEXT.replace("0101", "1.001"), "Row 2, extension: “1.001” is not an extension"),
        (CLEAN_TEXT.replace("+12025550143", "1.2026E+10"), "Format the column as Text"),
        (CLEAN_TEXT.replace("+12025550143", "555"), "Row 2, caller IDs: “555” is not a valid"),
        (CLEAN_TEXT.replace("supervisor", "boss"), "Row 2, role: “boss” is not a role"),
        (CLEAN_TEXT.replace("@example.com", ""), "Row 2, email: “zoe” is not an email address"),
        (CLEAN_TEXT.replace("zoe@example.com", "a@example.com; B <b@example.com>"), "not an email"),
        (f"Staff\n{CLEAN_TEXT}\n{ROW}", "Row 5, username: zoe is also in row 3"),
    ],
)
def test_invalid_file_names_row_and_cause(text, expected_message):
    with pytest.raises(UserFileError) as error:
        parse_text(text)

    assert expected_message in str(error.value)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16", "utf-16-le"])
def test_other_encoding_says_how_to_save(encoding):
    with pytest.raises(UserFileError, match="CSV UTF-8"):
        parse_user_file(CLEAN_TEXT.encode(encoding), "US")


def test_too_many_rows_are_refused():
    with pytest.raises(UserFileError, match="more than 20,000 users"):
        parse_text(HEADER + ROW * (MAX_ROW_COUNT + 1))


def test_oversized_file_is_refused():
    with pytest.raises(UserFileError, match="larger than 8 MB"):
        parse_user_file(b" " * (MAX_FILE_BYTES + 1), "US")
