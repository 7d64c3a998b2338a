from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base


class PendingVoicemail(Base):
    """A message that the phone server is recording or still holds."""

    __tablename__ = "pending_voicemails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    from_number: Mapped[str | None]
    from_name: Mapped[str | None]
    received_at: Mapped[datetime]


class VoicemailRow(Base):
    __tablename__ = "voicemails"
    __table_args__ = (Index(None, "user_id", "received_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    from_number: Mapped[str | None]
    from_name: Mapped[str | None]
    received_at: Mapped[datetime]
    duration_sec: Mapped[int]
    audio_key: Mapped[str] = mapped_column(ForeignKey("files.key", ondelete="CASCADE"), index=True)
    is_read: Mapped[bool] = mapped_column(default=False)
    transcript: Mapped[str | None]
    # None unless a transcription attempt is still to come.
    transcription_due_at: Mapped[datetime | None] = mapped_column(index=True)
    transcription_attempt_count: Mapped[int] = mapped_column(default=0)
    # A deleted voicemail is kept for a few minutes, so that the user can undo.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class GreetingRow(Base):
    __tablename__ = "greetings"
    __table_args__ = (
        Index("ix_greetings_active", "user_id", unique=True, postgresql_where=text("is_active")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    audio_key: Mapped[str] = mapped_column(ForeignKey("files.key", ondelete="CASCADE"), index=True)
    duration_sec: Mapped[int]
    is_active: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
