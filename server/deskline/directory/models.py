from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base

DEFAULT_FORWARDING_RING_SEC = 20


class Role(StrEnum):
    EMPLOYEE = "employee"
    SUPERVISOR = "supervisor"


class ManualStatus(StrEnum):
    AVAILABLE = "available"
    BUSY = "busy"
    DND = "dnd"


class ForwardingMode(StrEnum):
    OFF = "off"
    ALWAYS = "always"
    BUSY = "busy"
    NO_ANSWER = "no_answer"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    # Lowercase.
    username: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    extension: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.EMPLOYEE)
    # E.164. default_caller_id is one of caller_ids, or None if there are none.
    caller_ids: Mapped[list[str]] = mapped_column(default=list)
    default_caller_id: Mapped[str | None]
    # The name of the PJSIP endpoint that rings together with the user's app.
    desk_phone: Mapped[str | None] = mapped_column(unique=True)
    is_disabled: Mapped[bool] = mapped_column(default=False)
    # None until the user chooses a password, and again after a reset.
    password_hash: Mapped[str | None]
    # The time of the first sign-in.
    set_up_at: Mapped[datetime | None]

    manual_status: Mapped[ManualStatus] = mapped_column(default=ManualStatus.AVAILABLE)
    status_note: Mapped[str | None]
    forwarding_mode: Mapped[ForwardingMode] = mapped_column(default=ForwardingMode.OFF)
    # An extension, a queue number or an E.164 number.
    forwarding_target: Mapped[str | None]
    forwarding_ring_sec: Mapped[int] = mapped_column(default=DEFAULT_FORWARDING_RING_SEC)


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    colleague_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
