from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any

import aiofiles
import httpx
from websockets.asyncio.client import connect
from websockets.headers import build_authorization_basic

from deskline.asterisk.settings import AsteriskSettings
from deskline.phone_server.errors import (
    PhoneResourceNotFoundError,
    PhoneServerError,
    PhoneServerUnavailableError,
)

APPLICATION_NAME = "deskline"
ARI_USERNAME = "deskline"
REQUEST_TIMEOUT_SEC = 5

# ARI answers 409, 412 or 422, not 404, for a channel that is hanging up or has left its bridge.
NOT_FOUND_STATUS_CODES = {404, 409, 412, 422}


class AriClient:
    """The Asterisk REST Interface, with its failures mapped to `PhoneServerError`."""

    def __init__(self, settings: AsteriskSettings) -> None:
        self._settings = settings
        self._ssl_context = settings.create_ssl_context()
        self._http_client = httpx.AsyncClient(
            base_url=settings.get_http_url("ari/"),
            auth=(ARI_USERNAME, settings.ari_password.get_secret_value()),
            verify=self._ssl_context or True,
            timeout=REQUEST_TIMEOUT_SEC,
            trust_env=False,
        )

    def open_event_socket(self) -> connect:
        password = self._settings.ari_password.get_secret_value()
        return connect(
            self._settings.get_websocket_url(f"ari/events?app={APPLICATION_NAME}"),
            additional_headers={"Authorization": build_authorization_basic(ARI_USERNAME, password)},
            ssl=self._ssl_context,
            proxy=None,
        )

    async def close(self) -> None:
        await self._http_client.aclose()

    async def get(self, path: str, **parameters: str) -> Any:  # noqa: ANN401
        return (await self._request("GET", path, parameters)).json()

    async def post(
        self, path: str, *, variables: dict[str, str] | None = None, **parameters: str
    ) -> None:
        await self._request("POST", path, parameters, variables and {"variables": variables})

    async def post_if_present(self, path: str, **parameters: str) -> None:
        with suppress(PhoneResourceNotFoundError):
            await self._request("POST", path, parameters)

    async def delete_if_present(self, path: str, **parameters: str) -> None:
        with suppress(PhoneResourceNotFoundError):
            await self._request("DELETE", path, parameters)

    async def download(self, path: str, output_path: Path) -> None:
        with _map_transport_errors(path):
            async with self._http_client.stream("GET", path) as response:
                await _raise_for_status(response)
                async with aiofiles.open(output_path, "wb") as output_file:
                    async for chunk in response.aiter_bytes():
                        await output_file.write(chunk)

    async def _request(
        self, method: str, path: str, parameters: dict[str, str], body: object = None
    ) -> httpx.Response:
        with _map_transport_errors(path):
            response = await self._http_client.request(method, path, params=parameters, json=body)
        await _raise_for_status(response)
        return response


@contextmanager
def _map_transport_errors(path: str) -> Iterator[None]:
    try:
        yield
    except httpx.TransportError as error:
        raise PhoneServerUnavailableError(f"ARI request for {path} failed: {error!r}") from error


async def _raise_for_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    await response.aread()
    request = response.request
    message = f"{request.method} {request.url.path}: {response.status_code} {response.text}"
    # 400 "Channel not found" is how addChannel and removeChannel report a missing channel.
    if response.status_code in NOT_FOUND_STATUS_CODES or "not found" in response.text:
        raise PhoneResourceNotFoundError(message)
    if response.status_code in (401, 503):
        raise PhoneServerUnavailableError(message)
    raise PhoneServerError(message)
