import pytest

from tests.files.uploads import create_upload
from tests.support.responses import get_error


async def create_signed_path(device, key):
    return (await device.get(f"/files/{key}/signed-url")).json()["path"]


async def test_range_request_returns_that_range(device):
    key = await create_upload(device, content=b"0123456789")

    response = await device.get(f"/files/{key}", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["Content-Range"] == "bytes 2-4/10"


@pytest.mark.parametrize("suffix", ["", "/signed-url"])
async def test_another_users_file_is_not_found(factory, device, suffix):
    key = await create_upload(await factory.create_device())

    response = await device.get(f"/files/{key}{suffix}")

    assert get_error(response) == (404, "file_not_found")


@pytest.mark.parametrize(
    ("name", "mime"),
    [("page.html", "text/html"), ("logo.svg", "image/svg+xml"), ("a.xml", "audio/x-a+xml")],
)
async def test_active_content_is_never_rendered(device, name, mime):
    key = await create_upload(device, content=b"<script></script>", name=name, mime=mime)

    headers = (await device.get(f"/files/{key}")).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("mime", ["image/jpeg", "video/mp4", "audio/mp4"])
async def test_media_keeps_its_type(device, mime):
    key = await create_upload(device, mime=mime)

    assert (await device.get(f"/files/{key}")).headers["Content-Type"] == mime


async def test_name_stays_text_in_content_disposition(device):
    key = await create_upload(device, name='a"; b=é.txt')

    disposition = (await device.get(f"/files/{key}")).headers["Content-Disposition"]

    assert disposition == "attachment; filename*=utf-8''a%22%3B%20b%3D%C3%A9.txt"


async def test_signed_url_needs_no_credentials(device, client):
    key = await create_upload(device, content=b"audio", name="Q1 #2?.m4a")

    response = await client.get(await create_signed_path(device, key))

    assert response.content == b"audio"


async def test_signed_url_expires_after_30_minutes(device, client, clock):
    path = await create_signed_path(device, await create_upload(device))

    clock.advance(minutes=30)

    assert (await client.get(path)).json()["code"] == "invalid_signed_url"


async def test_access_token_is_not_a_signed_url(device, client):
    response = await client.get(f"/signed-files/{device.tokens.access_token}/notes.txt")

    assert response.json()["code"] == "invalid_signed_url"
