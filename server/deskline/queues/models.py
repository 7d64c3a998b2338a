from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base

DEFAULT_MAX_WAIT_SEC = 120


class QueueKind(StrEnum):
    QUEUE = "queue"
    RING_GROUP = "ring_group"


class Queue(Base):
    __tablename__ = "queues"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    number: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[QueueKind] = mapped_column(default=QueueKind.QUEUE)
    max_wait_sec: Mapped[int] = mapped_column(default=DEFAULT_MAX_WAIT_SEC)
    # An extension, a queue number or an E.164 number. Without one, the call ends unanswered.
    overflow_target: Mapped[str | None]


class QueueMember(Base):
    __tablename__ = "queue_members"

    queue_id: Mapped[UUID] = mapped_column(
        ForeignKey("queues.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
