import gc
from contextlib import suppress

import uvicorn
from starlette.types import ASGIApp

from deskline.settings import Settings

# A larger frame closes the socket. Below it, an oversized event gets an error reply.
MAX_SOCKET_FRAME_BYTES = 1024 * 1024
SHUTDOWN_TIMEOUT_SEC = 10
# More objects than the largest response allocates, so that few outlive a collection.
GARBAGE_COLLECTION_THRESHOLD = 50_000


def run_http_server(app: ASGIApp, settings: Settings) -> None:
    # A full collection stops every request. Scanning the imported modules alone takes 100 ms.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    # Uvicorn raises SIGINT again after its graceful shutdown.
    with suppress(KeyboardInterrupt):
        create_http_server(app, settings).run()


def create_http_server(app: ASGIApp, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        lifespan="on",
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # Compression would run once per socket for every broadcast.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        log_config=None,
        access_log=False,
        server_header=False,
    )
    return uvicorn.Server(config)
