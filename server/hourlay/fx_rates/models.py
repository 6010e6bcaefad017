import datetime as dt
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from hourlay.columns import Base, CurrencyColumn, FxRateColumn, IdColumn, OrganizationIdColumn


class FxRateSource(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class FxRate(Base):
    """From `date` on, one unit of `base` is worth `rate` units of `quote`."""

    __tablename__ = "fx_rates"
    __table_args__ = (
        UniqueConstraint("organization_id", "base", "quote", "date"),
        Index(None, "organization_id", "date"),
    )

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    base: Mapped[CurrencyColumn]
    quote: Mapped[CurrencyColumn]
    rate: Mapped[FxRateColumn]
    date: Mapped[dt.date]
    source: Mapped[FxRateSource]
