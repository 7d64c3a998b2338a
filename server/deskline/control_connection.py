"""The server's own PostgreSQL connection, outside the pool.

It holds the advisory lock that keeps a second server off the database, and receives the
notifications that the `deskline` command sends from its process.
"""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress

import structlog
from psycopg import AsyncConnection, OperationalError
from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from deskline.database import CONNECTION_PARAMETERS

logger = structlog.get_logger()

SERVER_LOCK_KEY = int.from_bytes(b"deskline")
# Long enough for PostgreSQL to release the lock of a process that has just exited.
LOCK_TIMEOUT_MS = 2000
DIRECTORY_CHANNEL = "directory_changed"
RECONNECT_DELAY_SEC = 1


class ServerAlreadyRunningError(RuntimeError):
    pass


async def notify_directory_changed(session: AsyncSession) -> None:
    """Tells the running server, if there is one, when `session` commits."""
    await session.execute(select(func.pg_notify(DIRECTORY_CHANNEL, "")))


@asynccontextmanager
async def hold_control_connection(
    database_url: str, handle_directory_changed: Callable[[], None]
) -> AsyncIterator[None]:
    connection = await _open_connection(database_url)

    async def receive_notifications() -> None:
        nonlocal connection
        while True:
            with suppress(OperationalError):
                async for _ in connection.notifies():
                    handle_directory_changed()
            await connection.close()
            connection = await _reopen_connection(database_url)
            handle_directory_changed()

    task = asyncio.create_task(receive_notifications())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
        await connection.close()


async def _open_connection(database_url: str) -> AsyncConnection:
    connection = await AsyncConnection.connect(
        database_url, autocommit=True, **CONNECTION_PARAMETERS
    )
    await connection.execute(f"SET lock_timeout = {LOCK_TIMEOUT_MS}")
    try:
        await connection.execute("SELECT pg_advisory_lock(%s)", [SERVER_LOCK_KEY])
    except LockNotAvailable:
        message = f"another Deskline server is using database {connection.info.dbname!r}"
        await connection.close()
        raise ServerAlreadyRunningError(message) from None
    await connection.execute(f"LISTEN {DIRECTORY_CHANNEL}")
    return connection


async def _reopen_connection(database_url: str) -> AsyncConnection:
    while True:
        try:
            return await _open_connection(database_url)
        except (OperationalError, ServerAlreadyRunningError) as error:
            logger.error("control_connection_failed", error=str(error))
            await asyncio.sleep(RECONNECT_DELAY_SEC)
