import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "content", "expected_error"),
    [
        ("GET", "/unknown", None, (404, "not_found")),
        ("GET", "/auth/login", None, (405, "method_not_allowed")),
        ("POST", "/auth/setup", b"{", (422, "invalid_request")),
        ("POST", "/auth/setup", b"\xff", (422, "invalid_request")),
        ("POST", "/auth/setup", rb'{"token": "\u0000"}', (422, "invalid_request")),
        ("POST", "/auth/setup", rb'{"token": "\ud800"}', (422, "invalid_request")),
        pytest.param("POST", "/auth/setup", b" " * 200_000, (413, "request_too_large"), id="large"),
    ],
)
async def test_framework_error_has_api_shape(client, method, path, content, expected_error):
    response = await client.request(method, path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


async def test_body_without_content_length_is_limited(client):
    async def generate_chunks():
        for _ in range(200):
            yield b" " * 1000

    response = await client.post("/auth/setup", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


async def test_validation_error_names_field_without_its_value(client):
    response = await client.post("/auth/login", json={"username": "a", "password": "secret" * 99})

    assert response.json()["field"] == "password"
    assert "secret" not in response.text


async def test_unexpected_error_hides_its_message(app, settings):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get(f"{settings.public_url}/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
