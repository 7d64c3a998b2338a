from typing import Literal

from deskline.queues.schemas import QueueStat
from deskline.realtime.events import ServerEvent


class QueueStatEvent(ServerEvent):
    """Sent to supervisors only."""

    type: Literal["queue.stat"] = "queue.stat"
    stat: QueueStat
