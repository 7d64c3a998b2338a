from dataclasses import dataclass


@dataclass(frozen=True)
class GatewayHealth:
    """The state of one external service. If it is unhealthy, `detail` says what to fix."""

    name: str
    is_healthy: bool
    detail: str
