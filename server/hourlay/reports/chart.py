"""Hours and expenses over time, in intervals that give a readable number of bars."""

import datetime as dt

from hourlay.clock import get_week_start
from hourlay.reports.groups import ZERO_AMOUNT
from hourlay.reports.schemas import ChartBar, ChartInterval, ReportChart, ReportTotals

MAX_DAYS_BY_INTERVAL = {
    ChartInterval.DAY: 35,
    ChartInterval.WEEK: 26 * 7,
    ChartInterval.MONTH: 3 * 366,
}
# From the first day of an interval, this many days reach into the next interval.
STEP_DAYS_BY_INTERVAL = {
    ChartInterval.DAY: 1,
    ChartInterval.WEEK: 7,
    ChartInterval.MONTH: 31,
    ChartInterval.YEAR: 366,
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
    bars: dict[dt.date, ChartBar] = {}
    bar_start = get_interval_start(start_date, interval, week_start_day)
    while bar_start <= end_date:
        bars[bar_start] = ChartBar(
            start_date=max(bar_start, start_date), minutes=0, expense_amount=ZERO_AMOUNT
        )
        next_date = bar_start + dt.timedelta(days=STEP_DAYS_BY_INTERVAL[interval])
        bar_start = get_interval_start(next_date, interval, week_start_day)

    for date, totals in daily_time.items():
        bars[get_interval_start(date, interval, week_start_day)].minutes += totals.minutes
    for date, totals in daily_expenses.items():
        bars[get_interval_start(date, interval, week_start_day)].expense_amount += totals.amount
    return ReportChart(interval=interval, bars=list(bars.values()))


def choose_interval(day_count: int) -> ChartInterval:
    for interval, max_day_count in MAX_DAYS_BY_INTERVAL.items():
        if day_count <= max_day_count:
            return interval
    return ChartInterval.YEAR


def get_interval_start(date: dt.date, interval: ChartInterval, week_start_day: int) -> dt.date:
    match interval:
        case ChartInterval.DAY:
            return date
        case ChartInterval.WEEK:
            return get_week_start(date, week_start_day)
        case ChartInterval.MONTH:
            return date.replace(day=1)
        case ChartInterval.YEAR:
            return date.replace(month=1, day=1)
