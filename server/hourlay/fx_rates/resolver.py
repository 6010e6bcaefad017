"""Finds the exchange rate between two currencies on a date."""

import datetime as dt
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from hourlay.fx_rates.models import FxRate, FxRateSource

MIN_RATE = Decimal("0.0000000001")
MAX_RATE = Decimal("9999999999.9999999999")


class RateMethod(StrEnum):
    DIRECT = "direct"
    INVERSE = "inverse"
    CROSSED = "crossed"


class StoredRate(NamedTuple):
    base: str
    quote: str
    rate: Decimal
    date: dt.date
    source: FxRateSource


@dataclass(frozen=True, slots=True)
class ResolvedRate:
    base: str
    quote: str
    rate: Decimal
    # A crossed rate is as old as the older of its two rates.
    date: dt.date
    source: FxRateSource
    method: RateMethod


class RateTable:
    """Stored rates in memory, so that resolving any number of rates takes no further query."""

    def __init__(self, stored_rates: Iterable[StoredRate]) -> None:
        self.rates_by_pair: dict[tuple[str, str], list[StoredRate]] = defaultdict(list)
        self.paired_currencies: dict[str, set[str]] = defaultdict(set)
        for stored_rate in sorted(stored_rates, key=lambda rate: rate.date):
            self.rates_by_pair[stored_rate.base, stored_rate.quote].append(stored_rate)
            self.paired_currencies[stored_rate.base].add(stored_rate.quote)
            self.paired_currencies[stored_rate.quote].add(stored_rate.base)

    def resolve_rate(self, base: str, quote: str, date: dt.date) -> ResolvedRate | None:
        """Return the latest rate on or before `date`: direct, inverse or crossed, in that order."""
        candidates = [
            *self.find_pair_rates(base, quote, date),
            *self.find_crossed_rates(base, quote, date),
        ]
        latest = select_latest(rate for rate in candidates if MIN_RATE <= rate.rate <= MAX_RATE)
        if latest is None:
            return None
        rounded_rate = latest.rate.quantize(MIN_RATE, rounding=ROUND_HALF_UP)
        return ResolvedRate(base, quote, rounded_rate, latest.date, latest.source, latest.method)

    def find_pair_rates(self, base: str, quote: str, date: dt.date) -> Iterator[ResolvedRate]:
        if direct := self.find_stored_rate(base, quote, date):
            yield ResolvedRate(*direct, RateMethod.DIRECT)
        if inverse := self.find_stored_rate(quote, base, date):
            yield ResolvedRate(
                base, quote, 1 / inverse.rate, inverse.date, inverse.source, RateMethod.INVERSE
            )

    def find_crossed_rates(self, base: str, quote: str, date: dt.date) -> Iterator[ResolvedRate]:
        for shared in sorted(self.paired_currencies[base] & self.paired_currencies[quote]):
            first = select_latest(self.find_pair_rates(base, shared, date))
            second = select_latest(self.find_pair_rates(shared, quote, date))
            if first and second:
                older = min(first, second, key=lambda rate: rate.date)
                yield ResolvedRate(
                    base,
                    quote,
                    first.rate * second.rate,
                    older.date,
                    older.source,
                    RateMethod.CROSSED,
                )

    def find_stored_rate(self, base: str, quote: str, date: dt.date) -> StoredRate | None:
        rates = self.rates_by_pair.get((base, quote), [])
        index = bisect_right(rates, date, key=lambda rate: rate.date)
        return rates[index - 1] if index else None


def select_latest(rates: Iterable[ResolvedRate]) -> ResolvedRate | None:
    """Return the rate with the latest date, and the first one of several with that date."""
    return max(rates, key=lambda rate: rate.date, default=None)


def load_rate_table(
    session: Session,
    organization_id: UUID,
    start_date: dt.date,
    end_date: dt.date,
    currencies: Collection[str] | None = None,
) -> RateTable:
    """Load what resolves any date in the range, between any two of `currencies` (default: all)."""
    conditions = [FxRate.organization_id == organization_id]
    if currencies is not None:
        conditions.append(or_(FxRate.base.in_(currencies), FxRate.quote.in_(currencies)))
    opening_dates = (
        select(
            FxRate.organization_id, FxRate.base, FxRate.quote, func.max(FxRate.date).label("date")
        )
        .where(FxRate.organization_id == organization_id, FxRate.date <= start_date)
        .group_by(FxRate.organization_id, FxRate.base, FxRate.quote)
        .subquery()
    )
    rates = select(FxRate.base, FxRate.quote, FxRate.rate, FxRate.date, FxRate.source).where(
        *conditions
    )
    opening_rates = rates.join(
        opening_dates,
        and_(
            FxRate.base == opening_dates.c.base,
            FxRate.quote == opening_dates.c.quote,
            FxRate.date == opening_dates.c.date,
        ),
    )
    later_rates = rates.where(FxRate.date > start_date, FxRate.date <= end_date)
    rows = session.execute(opening_rates.union_all(later_rates))
    return RateTable(StoredRate(*row) for row in rows)
