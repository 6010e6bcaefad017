from uuid import UUID

from sqlalchemy import JSON, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    Base,
    EmailColumn,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
    SecretHashColumn,
)
from hourlay.users.permissions import Grants, PredefinedRole


class Role(Base):
    __tablename__ = "roles"
    __table_args__ = (UniqueConstraint("organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    predefined_role: Mapped[PredefinedRole | None]
    grants: Mapped[Grants] = mapped_column(JSON)


class User(Base):
    __tablename__ = "users"

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    # Stored in lower case.
    email: Mapped[EmailColumn] = mapped_column(unique=True)
    display_name: Mapped[NameColumn]
    photo_key: Mapped[UUID | None]
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"))
    branch_ids: Mapped[list[UUID]]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    recovery_code_hash: Mapped[SecretHashColumn | None]
    hourly_rate: Mapped[AmountColumn | None]
    daily_digest_enabled: Mapped[bool] = mapped_column(default=True)
    weekly_reminder_enabled: Mapped[bool] = mapped_column(default=True)
