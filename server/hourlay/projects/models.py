from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    AttributesColumn,
    Base,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
)


class ProjectType(StrEnum):
    CUSTOMER = "customer"
    INTERNAL = "internal"


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = (Index(None, "organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    type: Mapped[ProjectType]
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    # In the base currency.
    budget: Mapped[AmountColumn | None]
    # Whether billable time counts toward `budget`, in addition to expenses.
    budget_includes_time: Mapped[bool] = mapped_column(default=False)
    budget_minutes: Mapped[int | None]
    attributes: Mapped[AttributesColumn]


class ProjectRate(Base):
    """Overrides a user's hourly rate on one project."""

    __tablename__ = "project_rates"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    hourly_rate: Mapped[AmountColumn]
