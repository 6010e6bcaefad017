import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    Base,
    EmailColumn,
    IdColumn,
    NameColumn,
    OrganizationIdColumn,
    SecretHashColumn,
)


class Invite(Base):
    """Deleted when it is accepted or cancelled."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("organization_id", "email"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    email: Mapped[EmailColumn]
    display_name: Mapped[NameColumn]
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"))
    branch_ids: Mapped[list[UUID]]
    code_hash: Mapped[SecretHashColumn] = mapped_column(unique=True)
    expires_at: Mapped[dt.datetime]


class PasswordReset(Base):
    """A user's latest reset code. Deleted when the password changes."""

    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[SecretHashColumn] = mapped_column(unique=True)
    expires_at: Mapped[dt.datetime]
