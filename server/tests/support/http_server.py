import asyncio
from contextlib import asynccontextmanager

import uvicorn

from tests.support.waiting import wait_until


@asynccontextmanager
async def serve_app(app, port):
    """Serves an ASGI app on loopback, without running its lifespan. Yields its URL."""
    server = uvicorn.Server(uvicorn.Config(app, port=port, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started, "the HTTP server to start")
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await task
