from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import Base, IdColumn, NameColumn, NameKeyColumn, OrganizationIdColumn


class AttributeEntity(StrEnum):
    TASK = "task"
    PROJECT = "project"
    EXPENSE = "expense"
    TIME = "time"


class AttributeType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"


class CustomAttribute(Base):
    """A field definition. Records store values under its id, so renaming it loses none."""

    __tablename__ = "custom_attributes"
    __table_args__ = (UniqueConstraint("organization_id", "entity", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    entity: Mapped[AttributeEntity]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    type: Mapped[AttributeType]
    choices: Mapped[list[str]] = mapped_column(default=list)
    # Forms offer only active attributes. Stored values of an inactive one stay visible.
    active: Mapped[bool] = mapped_column(default=True)
