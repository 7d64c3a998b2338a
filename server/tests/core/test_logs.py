from httpx import ASGITransport, AsyncClient
from structlog.testing import capture_logs

from deskline.logs import RequestLogMiddleware


async def test_request_log_has_route_name_and_no_request_data(app, settings):
    async with AsyncClient(transport=ASGITransport(RequestLogMiddleware(app))) as client:
        with capture_logs() as entries:
            await client.post(
                f"{settings.public_url}/auth/login?token=secret",
                json={"username": "secret", "password": "secret"},
                headers={"Authorization": "Bearer secret"},
            )

    [entry] = [entry for entry in entries if entry["event"] == "request"]
    assert (entry["route"], entry["status"]) == ("log_in", 401)
    assert "secret" not in repr(entries)
