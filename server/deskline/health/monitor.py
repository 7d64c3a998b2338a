import asyncio
from datetime import datetime, timedelta

from deskline.context import AppContext
from deskline.health.checks import create_health_report
from deskline.health.schemas import HealthReport

REPORT_TTL = timedelta(seconds=5)


class HealthMonitor:
    """Caches the report, so that anonymous requests cannot flood the mail and SMS servers."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._lock = asyncio.Lock()
        self._cached: tuple[HealthReport, datetime] | None = None

    async def get_report(self) -> HealthReport:
        clock = self._context.clock
        async with self._lock:
            if self._cached is None or self._cached[1] <= clock.get_time():
                report = await create_health_report(self._context)
                self._cached = report, clock.get_time() + REPORT_TTL
            return self._cached[0]
