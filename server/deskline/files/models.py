from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base


class FilePurpose(StrEnum):
    # Uploaded by the app and not yet referenced. Such a file expires.
    UPLOAD = "upload"
    ATTACHMENT = "attachment"
    RECORDING = "recording"
    VOICEMAIL = "voicemail"
    GREETING = "greeting"


class StoredFile(Base):
    """The metadata of a file in the data directory.

    Its owner can read it. An attachment has no owner: its conversation's members can read it.
    """

    __tablename__ = "files"

    key: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[FilePurpose]
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
