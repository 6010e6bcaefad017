import datetime as dt
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.clock import get_current_instant
from hourlay.columns import (
    AttributesColumn,
    Base,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
)


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "assignee_id", "status_id"),
        Index(None, "project_id", "status_id", "sort_date"),
    )

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    title: Mapped[NameColumn]
    title_key: Mapped[NameKeyColumn]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status_id: Mapped[UUID] = mapped_column(ForeignKey("task_statuses.id"))
    # When the task entered its status. For a closed status, this is when it was finished.
    status_changed_at: Mapped[dt.datetime] = mapped_column(default=get_current_instant)
    billable: Mapped[bool] = mapped_column(default=False)
    due_date: Mapped[dt.date | None]
    # Orders lists, with undated tasks last. A keyset needs a column that is never null.
    sort_date: Mapped[dt.date | None] = mapped_column(
        Computed("coalesce(due_date, DATE '9999-12-31')", persisted=True)
    )
    attributes: Mapped[AttributesColumn]
