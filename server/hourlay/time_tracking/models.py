import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, Index, Numeric, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    AttributesColumn,
    Base,
    IdColumn,
    NoteColumn,
    OrganizationIdColumn,
)
from hourlay.workflow.models import Approvable, ApprovalState


class TimeKind(StrEnum):
    BUSINESS = "business"
    PERSONAL = "personal"


class Timesheet(Approvable, Base):
    """The entries that one person submitted together. A week can have follow-up timesheets."""

    __tablename__ = "timesheets"
    __table_args__ = (
        Index(None, "user_id", "week_start"),
        Index(None, "organization_id", "week_start"),
        Index(None, "organization_id", "state", "submitted_at"),
    )

    week_start: Mapped[dt.date]
    # Another timesheet of the week was already submitted or approved at submission.
    is_follow_up: Mapped[bool] = mapped_column(default=False)


class TimeEntry(Base):
    __tablename__ = "time_entries"
    __table_args__ = (
        Index(None, "user_id", "date"),
        # The first three columns order a team's pages. The rest let filters skip the table.
        Index(
            "ix_time_entries_team_pages",
            "organization_id",
            "date",
            "id",
            "state",
            "kind",
            "billable",
            "user_id",
            "project_id",
        ),
        # Finds the few unsubmitted or undecided entries among years of approved ones.
        Index(None, "state", "user_id", "date"),
        # The first three columns order a project's pages. The rest let totals skip the table.
        Index(
            "ix_time_entries_project_totals",
            "project_id",
            "date",
            "id",
            "state",
            "kind",
            "billable",
            "minutes",
            "billable_amount",
            "user_id",
        ),
        Index("ix_time_entries_task_totals", "task_id", "kind", "state", "user_id", "minutes"),
    )

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"))
    date: Mapped[dt.date]
    minutes: Mapped[int] = mapped_column(SmallInteger)
    kind: Mapped[TimeKind] = mapped_column(default=TimeKind.BUSINESS)
    # Always false for personal time.
    billable: Mapped[bool] = mapped_column(default=False)
    note: Mapped[NoteColumn]
    attributes: Mapped[AttributesColumn]
    # Follows the state of the timesheet. Imported history is approved without one.
    state: Mapped[ApprovalState] = mapped_column(default=ApprovalState.DRAFT)
    timesheet_id: Mapped[UUID | None] = mapped_column(ForeignKey("timesheets.id"), index=True)
    # Both are fixed at submission, and null while the entry is editable or has no rate.
    hourly_rate: Mapped[AmountColumn | None]
    # Null for non-billable time. Wide enough for 24 hours at the largest hourly rate.
    billable_amount: Mapped[Decimal | None] = mapped_column(Numeric(16, 2))
    imported: Mapped[bool] = mapped_column(default=False)
    import_fingerprint: Mapped[bytes | None] = mapped_column(BINARY(16), index=True)
    invoiced_at: Mapped[dt.datetime | None]


class WeekReminder(Base):
    """The last time that an approver reminded a person to submit a week."""

    __tablename__ = "week_reminders"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    week_start: Mapped[dt.date] = mapped_column(primary_key=True)
    sent_at: Mapped[dt.datetime]
