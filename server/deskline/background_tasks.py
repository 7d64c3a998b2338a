import asyncio
from collections.abc import Coroutine
from typing import Any

import structlog

logger = structlog.get_logger()

SHUTDOWN_TIMEOUT_SEC = 5


class BackgroundTasks:
    """Runs finite coroutines that no request waits for, and logs their exceptions."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[object]] = set()

    def start_task(self, coroutine: Coroutine[Any, Any, object]) -> asyncio.Task[object]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._handle_task_done)
        return task

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    async def close(self) -> None:
        try:
            await asyncio.wait_for(self.wait_until_idle(), SHUTDOWN_TIMEOUT_SEC)
        except TimeoutError:
            for task in self._tasks:
                task.cancel()
            await self.wait_until_idle()

    def _handle_task_done(self, task: asyncio.Task[object]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("background_task_failed", exc_info=error)
