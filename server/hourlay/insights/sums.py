"""Adds up amounts or minutes that the database has already grouped more finely."""

import datetime as dt
from bisect import bisect_left
from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from hourlay.insights.periods import Period

ZERO = Decimal(0)


def sum_shares(
    values: Iterable[tuple[UUID, Decimal]], names: Mapping[UUID, str]
) -> list[tuple[UUID, str, Decimal]]:
    """Return the id, name and total of each id, the largest total first."""
    totals: dict[UUID, Decimal] = {}
    for record_id, value in values:
        totals[record_id] = totals.get(record_id, ZERO) + value
    shares = [(record_id, names[record_id], total) for record_id, total in totals.items()]
    return sorted(shares, key=lambda share: (-share[2], share[1]))


def sum_periods(
    daily_values: Iterable[tuple[dt.date, Decimal | int]], periods: Sequence[Period]
) -> dict[Period, Decimal]:
    totals = dict.fromkeys(periods, ZERO)
    end_dates = [period.end_date for period in periods]
    for date, value in daily_values:
        totals[periods[bisect_left(end_dates, date)]] += value
    return totals
