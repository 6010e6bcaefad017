import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    Base,
    ColorColumn,
    CreatedAtColumn,
    EmailColumn,
    IdColumn,
    NoteColumn,
    OrganizationIdColumn,
)

MAX_BRANDING_TEXT_LENGTH = 200


class ReportFont(StrEnum):
    INTER = "inter"
    SOURCE_SERIF = "sourceSerif"
    DM_SANS = "dmSans"


class DeliveryKind(StrEnum):
    REPORT = "report"
    PROGRESS_UPDATE = "progressUpdate"
    WEEKLY_UPDATE = "weeklyUpdate"


class Branding(Base):
    """The look of an organization's reports and of its emails to customers."""

    __tablename__ = "brandings"

    organization_id: Mapped[OrganizationIdColumn] = mapped_column(primary_key=True)
    font: Mapped[ReportFont]
    header_text: Mapped[str] = mapped_column(String(MAX_BRANDING_TEXT_LENGTH))
    footer_text: Mapped[str] = mapped_column(String(MAX_BRANDING_TEXT_LENGTH))
    primary_color: Mapped[ColorColumn]
    # When null, documents show the organization's logo.
    logo_key: Mapped[UUID | None]


class Delivery(Base):
    """A report or a progress update that was emailed to a project's customer."""

    __tablename__ = "deliveries"

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[DeliveryKind]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    # Both are null when the sender used the phone's mail app.
    email_id: Mapped[UUID | None] = mapped_column(ForeignKey("outbox_emails.id"))
    recipient: Mapped[EmailColumn | None]
    created_at: Mapped[CreatedAtColumn]


class ProgressSchedule(Base):
    """Sends a project's progress update every week, with the permissions of `sender_id`."""

    __tablename__ = "progress_schedules"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    enabled: Mapped[bool]
    # 0 is Sunday.
    weekday: Mapped[int] = mapped_column(SmallInteger)
    message: Mapped[NoteColumn]
    # Saving never sends an update that was due before this instant.
    saved_at: Mapped[dt.datetime]
