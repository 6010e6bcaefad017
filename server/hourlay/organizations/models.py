import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    Base,
    ColorColumn,
    CreatedAtColumn,
    CurrencyColumn,
    IdColumn,
    MileageRateColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
)


class DistanceUnit(StrEnum):
    KM = "km"
    MI = "mi"


class SignInImage(StrEnum):
    LOGO = "logo"
    PHOTO = "photo"


class BranchKind(StrEnum):
    STORE = "store"
    LOCATION = "location"
    DEPARTMENT = "department"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[IdColumn]
    name: Mapped[NameColumn]
    base_currency: Mapped[CurrencyColumn]
    theme_color: Mapped[ColorColumn] = mapped_column(default="#2F4FD8")
    logo_key: Mapped[UUID | None]
    sign_in_image: Mapped[SignInImage] = mapped_column(default=SignInImage.LOGO)
    mileage_rate: Mapped[MileageRateColumn]
    distance_unit: Mapped[DistanceUnit]
    time_zone: Mapped[str] = mapped_column(String(64))
    # 0 is Sunday.
    week_start_day: Mapped[int] = mapped_column(SmallInteger)
    # An expense above this base amount is flagged when it has no receipt.
    receipt_threshold: Mapped[AmountColumn | None]
    # Entries dated on or before this day cannot be created, edited, submitted or reopened.
    lock_date: Mapped[dt.date | None]
    created_at: Mapped[CreatedAtColumn]


class Branch(Base):
    __tablename__ = "branches"
    __table_args__ = (UniqueConstraint("organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    kind: Mapped[BranchKind]
