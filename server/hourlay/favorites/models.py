from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import Base, IdColumn, NameColumn, OrganizationIdColumn


class FavoriteKind(StrEnum):
    EXPENSE = "expense"
    MILEAGE = "mileage"
    TIME = "time"


class Favorite(Base):
    """One user's saved starting values for an expense, mileage or time form."""

    __tablename__ = "favorites"

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    kind: Mapped[FavoriteKind]
    name: Mapped[NameColumn]
    # An `ExpensePreset` or a `TimePreset`, by `kind`.
    preset: Mapped[dict[str, Any]] = mapped_column(JSON)
