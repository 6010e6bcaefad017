import datetime as dt
from uuid import UUID

from hourlay.fx_rates.models import FxRateSource
from hourlay.fx_rates.resolver import RateMethod
from hourlay.pagination import Page, PageQuery
from hourlay.schemas import ApiModel, CalendarDate, CurrencyCode, DecimalString, ExchangeRate


class FxRateCreate(ApiModel):
    id: UUID | None = None
    base: CurrencyCode
    quote: CurrencyCode
    rate: ExchangeRate
    date: CalendarDate


class FxRate(ApiModel):
    id: UUID
    base: str
    quote: str
    rate: DecimalString
    date: dt.date
    source: FxRateSource


class FxRatePage(Page[FxRate]):
    pass


class FxRateQuery(PageQuery):
    currency: CurrencyCode | None = None


class ResolvedFxRateQuery(ApiModel):
    base: CurrencyCode
    quote: CurrencyCode
    # Defaults to today in the organization's time zone.
    date: CalendarDate | None = None


class ResolvedFxRate(ApiModel):
    base: str
    quote: str
    rate: DecimalString
    date: dt.date
    source: FxRateSource
    method: RateMethod


class LatestFxRates(ApiModel):
    items: list[ResolvedFxRate]
