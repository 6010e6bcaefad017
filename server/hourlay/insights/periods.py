"""Splits a date range into the periods of a trend chart."""

import datetime as dt
from calendar import monthrange
from typing import NamedTuple

from hourlay.clock import get_week_start
from hourlay.insights.schemas import TrendInterval

MAX_DAY_COUNTS = {TrendInterval.DAY: 14, TrendInterval.WEEK: 100, TrendInterval.MONTH: 740}


class Period(NamedTuple):
    start_date: dt.date
    end_date: dt.date


def choose_trend_interval(start_date: dt.date, end_date: dt.date) -> TrendInterval:
    day_count = (end_date - start_date).days + 1
    for interval, max_day_count in MAX_DAY_COUNTS.items():
        if day_count <= max_day_count:
            return interval
    return TrendInterval.YEAR


def split_into_periods(
    start_date: dt.date, end_date: dt.date, interval: TrendInterval, week_start_day: int
) -> list[Period]:
    """Return calendar periods, of which the first and the last are cut to the range."""
    periods = []
    while start_date <= end_date:
        period_end = min(get_period_end(start_date, interval, week_start_day), end_date)
        periods.append(Period(start_date, period_end))
        start_date = period_end + dt.timedelta(days=1)
    return periods


def get_period_end(date: dt.date, interval: TrendInterval, week_start_day: int) -> dt.date:
    match interval:
        case TrendInterval.DAY:
            return date
        case TrendInterval.WEEK:
            return get_week_start(date, week_start_day) + dt.timedelta(days=6)
        case TrendInterval.MONTH:
            return date.replace(day=monthrange(date.year, date.month)[1])
        case TrendInterval.YEAR:
            return date.replace(month=12, day=31)
