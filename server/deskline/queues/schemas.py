from datetime import datetime
from uuid import UUID

from pydantic import Field

from deskline.directory.schemas import Presence
from deskline.queues.models import QueueKind
from deskline.schemas import ApiModel


class QueueStat(ApiModel):
    queue_id: UUID
    name: str
    number: str
    kind: QueueKind
    waiting: int
    longest_wait_sec: int = Field(description="As of `updatedAt`; it grows while `waiting` > 0.")
    agents_available: int
    agents_on_call: int
    updated_at: datetime


class QueueAgent(ApiModel):
    id: UUID
    name: str
    extension: str
    presence: Presence
