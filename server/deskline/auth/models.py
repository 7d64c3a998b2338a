from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.database import Base
from deskline.directory.models import User


class DeviceSession(Base):
    """One signed-in phone. Revoking the session deletes the row."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    # Incremented by each refresh. A refresh token is current if it carries this number.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class SetupToken(Base):
    """A user's latest setup token. Issuing another one replaces it."""

    __tablename__ = "setup_tokens"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    # Why the mail with this token could not be sent.
    mail_error: Mapped[str | None]


class QueuedSetupMail(Base):
    """A user who is yet to be mailed a setup code. The code is issued when the mail is sent."""

    __tablename__ = "queued_setup_mails"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


class Administrator(Base):
    """An account for the console. It is separate from users and cannot sign in to the app."""

    __tablename__ = "administrators"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # A session cookie is valid while it carries this number.
    session_generation: Mapped[int] = mapped_column(default=0)
