import errno

import pytest

from deskline.files.errors import StorageFullError
from deskline.files.storage import FileStorage
from deskline.files.upload import MAX_FILE_BYTES
from tests.files.uploads import list_stored_keys, upload_file
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class StreamedUpload:
    """A 100 MiB multipart body with no Content-Length, which counts what the server reads."""

    def __init__(self):
        self.read_mebibytes = 0

    async def __aiter__(self):
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(100):
            self.read_mebibytes += 1
            yield bytes(MEBIBYTE)


async def test_upload_describes_the_file(device):
    response = await upload_file(device, b"12345", "Résumé 📎 100%.pdf", "application/pdf")

    assert response.status_code == 201
    assert response.json() == {
        "fileKey": response.json()["fileKey"],
        "name": "Résumé 📎 100%.pdf",
        "sizeBytes": 5,
        "mime": "application/pdf",
    }


async def test_percent_encoded_part_name_is_decoded(device):
    response = await device.post("/files", files={"file": ("Q1%20r%C3%A9sum%C3%A9.pdf", b"1")})

    assert response.json()["name"] == "Q1 résumé.pdf"


@pytest.mark.parametrize("mime", ["application/octet-stream", "nonsense"])
async def test_uninformative_type_is_taken_from_the_name(device, mime):
    response = await upload_file(device, name="Photo.JPG", mime=mime)

    assert response.json()["mime"] == "image/jpeg"


async def test_file_of_exactly_25_mebibytes_is_accepted(device):
    response = await upload_file(device, bytes(MAX_FILE_BYTES))

    assert response.json()["sizeBytes"] == 25 * MEBIBYTE


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 30 * MEBIBYTE])
async def test_larger_file_is_refused(device, settings, size_bytes):
    response = await upload_file(device, bytes(size_bytes))

    assert get_error(response) == (413, "request_too_large")
    assert list_stored_keys(settings) == []


async def test_upload_without_content_length_is_read_only_up_to_the_limit(device):
    body = StreamedUpload()

    response = await device.post("/files", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_mebibytes) == (413, 26)


async def test_anonymous_upload_is_refused_unread(client):
    body = StreamedUpload()

    response = await client.post("/files", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_mebibytes) == (401, 0)


@pytest.mark.parametrize(
    "name",
    [
        "../secret",
        "a\\b.txt",
        "..",
        " ",
        "a\r\nSet-Cookie: b",
        "a\x00.txt",
        "\u202efdp.exe",
        "é" * 200,
    ],
)
async def test_hostile_name_is_refused(device, name):
    response = await upload_file(device, name=name)

    assert get_error(response) == (422, "invalid_file_name")


@pytest.mark.parametrize(
    "arguments",
    [
        {"json": {"file": "text"}},
        {"files": {"other": ("a.txt", b"1")}},
        {"files": [("file", ("a.txt", b"1")), ("file", ("b.txt", b"2"))]},
        {"content": b"not multipart", "headers": MULTIPART_HEADERS},
        {
            "content": b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"'
            b"\r\n\r\ntruncated",
            "headers": MULTIPART_HEADERS,
        },
    ],
)
async def test_malformed_body_is_refused(device, arguments):
    response = await device.post("/files", **arguments)

    assert get_error(response) == (422, "invalid_request")


async def test_full_disk_raises_storage_full_and_leaves_no_partial_file(tmp_path):
    async def generate_chunks():
        yield b"first chunk"
        raise OSError(errno.ENOSPC, "No space left on device")

    with pytest.raises(StorageFullError):
        await FileStorage(tmp_path).write_content("key", generate_chunks())

    assert list(tmp_path.iterdir()) == []
