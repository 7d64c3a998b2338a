import pytest

from deskline.administration.user_csv import MAX_FILE_BYTES
from deskline.directory.models import User

HEADER = "name,username,email,extension\n"


def create_file_text(row_count, first_extension=1000):
    rows = (f"User {n},u{n},u{n}@example.com,{first_extension + n}\n" for n in range(row_count))
    return HEADER + "".join(rows)


def upload_file(console, path, text):
    return console.submit_form(path, files={"file": ("users.csv", text)})


async def test_preview_adds_no_user(factory, console):
    response = await upload_file(console, "import/preview", create_file_text(2))

    assert "Import 2 users" in response.text
    assert await factory.load_rows(User) == []


async def test_import_accepts_file_above_api_body_limit(factory, console):
    await upload_file(console, "import", create_file_text(4000))

    assert len(await factory.load_rows(User)) == 4000


@pytest.mark.parametrize("path", ["import", "import/preview"])
async def test_park_slot_in_one_row_rejects_file(factory, console, path):
    response = await upload_file(console, path, create_file_text(2, first_extension=700))

    assert "Row 3, extension: 701 is a park slot" in response.text
    assert await factory.load_rows(User) == []


async def test_oversized_upload_is_refused(console):
    response = await upload_file(console, "import", " " * (MAX_FILE_BYTES + 100_000))

    assert response.status_code == 413
