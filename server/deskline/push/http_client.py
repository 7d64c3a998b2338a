from typing import Any

import httpx

from deskline.push.sender import TransientPushError

REQUEST_TIMEOUT_SEC = 5
# Reusing a connection saves a call the TLS handshake. Many NAT devices silently drop a
# connection that is idle for 5 minutes.
IDLE_CONNECTION_TIMEOUT_SEC = 240


def create_http2_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(
        http1=False,
        http2=True,
        timeout=REQUEST_TIMEOUT_SEC,
        limits=httpx.Limits(keepalive_expiry=IDLE_CONNECTION_TIMEOUT_SEC),
    )


async def post_push(
    client: httpx.AsyncClient, url: str, headers: dict[str, str], payload: dict[str, Any]
) -> httpx.Response:
    """Posts `payload`, raising `TransientPushError` for a network failure, a 429 or a 5xx."""
    try:
        response = await client.post(url, headers=headers, json=payload)
    except httpx.TransportError as error:
        raise TransientPushError(f"request failed with {type(error).__name__}") from error
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("retry-after", "")
        raise TransientPushError(
            f"status {response.status_code}", int(retry_after) if retry_after.isdecimal() else 0
        )
    return response
