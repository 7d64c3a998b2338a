from enum import StrEnum

from deskline.schemas import ApiModel


class CheckStatus(StrEnum):
    OK = "ok"
    FAILING = "failing"
    # Not configured, and not needed with the company's settings.
    OFF = "off"


class ServerStatus(StrEnum):
    OK = "ok"
    # Calls work, but another check is failing.
    DEGRADED = "degraded"
    # The database or the phone server is failing.
    DOWN = "down"


class HealthCheck(ApiModel):
    name: str
    status: CheckStatus
    detail: str | None
    """What to fix. Null unless the request comes from the server's own machine."""


class HealthReport(ApiModel):
    status: ServerStatus
    checks: list[HealthCheck]
