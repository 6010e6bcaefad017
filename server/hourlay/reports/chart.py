"""Hours and expenses over time, in intervals that give a readable number of bars."""

import datetime as dt
from bisect import bisect_left

from hourlay.insights.periods import split_into_periods
from hourlay.insights.schemas import TrendInterval
from hourlay.money import ZERO_AMOUNT
from hourlay.reports.schemas import ChartBar, ChartInterval, ReportChart, ReportTotals

MAX_DAYS_BY_INTERVAL = {
    ChartInterval.DAY: 35,
    ChartInterval.WEEK: 26 * 7,
    ChartInterval.MONTH: 3 * 366,
}

DailyTotals = dict[dt.date, ReportTotals]


def build_chart(
    start_date: dt.date,
    end_date: dt.date,
    week_start_day: int,
    daily_time: DailyTotals,
    daily_expenses: DailyTotals,
) -> ReportChart:
    interval = choose_interval((end_date - start_date).days + 1)
    periods = split_into_periods(start_date, end_date, TrendInterval(interval), week_start_day)
    bars = [
        ChartBar(start_date=period.start_date, minutes=0, expense_amount=ZERO_AMOUNT)
        for period in periods
    ]
    end_dates = [period.end_date for period in periods]
    for date, totals in daily_time.items():
        bars[bisect_left(end_dates, date)].minutes += totals.minutes
    for date, totals in daily_expenses.items():
        bars[bisect_left(end_dates, date)].expense_amount += totals.amount
    return ReportChart(interval=interval, bars=bars)


def choose_interval(day_count: int) -> ChartInterval:
    for interval, max_day_count in MAX_DAYS_BY_INTERVAL.items():
        if day_count <= max_day_count:
            return interval
    return ChartInterval.YEAR
