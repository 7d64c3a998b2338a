from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base
from deskline.push.schemas import ApnsEnvironment, PushTokenKind


class PushToken(Base):
    """A token belongs to one device session at a time, and is deleted with it."""

    __tablename__ = "push_tokens"
    __table_args__ = (UniqueConstraint("token", "kind"),)

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[PushTokenKind] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token: Mapped[str]
    environment: Mapped[ApnsEnvironment]
    registered_at: Mapped[datetime]
