from fastapi import APIRouter, Request, Response

from deskline.dependencies import ClientAddress
from deskline.health.monitor import HealthMonitor
from deskline.health.schemas import HealthReport, ServerStatus

LOOPBACK_ADDRESSES = ("127.0.0.1", "::1")

router = APIRouter(tags=["health"])


@router.get("/health", responses={503: {"model": HealthReport}})
async def get_health(
    request: Request, response: Response, client_address: ClientAddress
) -> HealthReport:
    """Responds with 503 while the database or the phone server is failing."""
    monitor: HealthMonitor = request.app.state.health_monitor
    report = (await monitor.get_report()).model_copy(deep=True)
    if report.status is ServerStatus.DOWN:
        response.status_code = 503
    if client_address not in LOOPBACK_ADDRESSES:
        for check in report.checks:
            check.detail = None
    return report
