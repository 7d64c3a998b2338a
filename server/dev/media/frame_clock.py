import asyncio
import time
from collections.abc import AsyncIterator

MAX_CATCH_UP_SEC = 0.2


async def iterate_ticks(interval_sec: float) -> AsyncIterator[None]:
    """Yields every `interval_sec` without drift. After a stall it skips ahead."""
    deadline = time.monotonic()
    while True:
        yield
        deadline = max(deadline + interval_sec, time.monotonic() - MAX_CATCH_UP_SEC)
        await asyncio.sleep(deadline - time.monotonic())
