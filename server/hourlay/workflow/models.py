import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import Base, CreatedAtColumn, IdColumn, OrganizationIdColumn

MAX_REASON_LENGTH = 500


class ApprovalState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    DENIED = "denied"


EDITABLE_STATES = (ApprovalState.DRAFT, ApprovalState.DENIED)
# The states that count toward a project's budget and totals.
COUNTED_STATES = (ApprovalState.SUBMITTED, ApprovalState.APPROVED)


class TransitionAction(StrEnum):
    SUBMITTED = "submitted"
    WITHDRAWN = "withdrawn"
    APPROVED = "approved"
    DENIED = "denied"
    REOPENED = "reopened"


class Approvable:
    """The columns that expenses and timesheets share: `class Expense(Approvable, Base)`."""

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    # The owner.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[ApprovalState] = mapped_column(default=ApprovalState.DRAFT)
    # Increases with every transition and edit.
    version: Mapped[int] = mapped_column(default=1)
    # Why the item was denied or reopened. Cleared on submission.
    reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    submitted_at: Mapped[dt.datetime | None]
    decided_at: Mapped[dt.datetime | None]


class Transition(Base):
    """One step in the history of an expense or a timesheet."""

    __tablename__ = "transitions"

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    item_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[TransitionAction]
    reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    at: Mapped[CreatedAtColumn]
