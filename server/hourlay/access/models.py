import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hourlay.columns import (
    Base,
    CreatedAtColumn,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
    SecretHashColumn,
)
from hourlay.users.models import User
from hourlay.users.permissions import Grants

MAX_EVENT_DETAIL_LENGTH = 500


class AccessAction(StrEnum):
    SIGNED_IN = "signed_in"
    SIGN_IN_FAILED = "sign_in_failed"
    SIGNED_OUT = "signed_out"
    PASSWORD_CHANGED = "password_changed"
    DEVICE_REQUESTED = "device_requested"
    DEVICE_AUTHORIZED = "device_authorized"
    DEVICE_REVOKED = "device_revoked"
    DEVICE_RECOVERED = "device_recovered"
    USER_INVITED = "user_invited"
    USER_DEACTIVATED = "user_deactivated"
    USER_REACTIVATED = "user_reactivated"
    PERMISSIONS_CHANGED = "permissions_changed"
    DATA_EXPORTED = "data_exported"
    DATA_IMPORTED = "data_imported"
    HISTORY_IMPORTED = "history_imported"
    HISTORY_DELETED = "history_deleted"
    REPORT_SENT = "report_sent"
    LOCK_DATE_CHANGED = "lock_date_changed"


class AccessList(Base):
    __tablename__ = "access_lists"
    __table_args__ = (UniqueConstraint("organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    user_ids: Mapped[list[UUID]]
    role_ids: Mapped[list[UUID]]
    branch_ids: Mapped[list[UUID]]
    grants: Mapped[Grants] = mapped_column(JSON)


class AccessEvent(Base):
    __tablename__ = "access_events"
    __table_args__ = (
        Index(None, "organization_id", "at"),
        Index(None, "organization_id", "action", "at"),
        Index(None, "user_id", "at"),
    )

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    action: Mapped[AccessAction]
    # Names the subject of the action, in words that an Administrator reads.
    detail: Mapped[str] = mapped_column(String(MAX_EVENT_DETAIL_LENGTH))
    at: Mapped[CreatedAtColumn]


class AuthSession(Base):
    """One sign-in. Its tokens are valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[IdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_key_hash: Mapped[SecretHashColumn]
    expires_at: Mapped[dt.datetime]

    user: Mapped[User] = relationship()


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[SecretHashColumn] = mapped_column(primary_key=True)
    expires_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
