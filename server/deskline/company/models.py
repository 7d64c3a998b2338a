from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from deskline.database import Base

COMPANY_ID = 1


class Company(Base):
    """The company's settings. The first migration inserts the only row."""

    __tablename__ = "company"
    __table_args__ = (CheckConstraint(f"id = {COMPANY_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    sms_enabled: Mapped[bool]
    recording_allowed: Mapped[bool]
    transcription_enabled: Mapped[bool]
    video_enabled: Mapped[bool]
    region_code: Mapped[str]
    # Region codes that calls and SMS may reach besides region_code.
    allowed_countries: Mapped[list[str]]
    first_park_slot: Mapped[int]
    last_park_slot: Mapped[int]

    @property
    def park_slots(self) -> range:
        return range(self.first_park_slot, self.last_park_slot + 1)

    def is_park_slot(self, digits: str) -> bool:
        return digits in map(str, self.park_slots)


class CompanyNumber(Base):
    """A public number of the company, in E.164."""

    __tablename__ = "company_numbers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    number: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str] = mapped_column(default="")
    # The user's extension or the queue number that receives this number's calls and SMS.
    route_extension: Mapped[str | None]
