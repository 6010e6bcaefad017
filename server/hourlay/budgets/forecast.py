"""The cumulative spend of a project, and the date on which its budget runs out."""

import datetime as dt
import math
from collections.abc import Mapping
from decimal import Decimal

from hourlay.budgets.schemas import SpendPoint
from hourlay.money import ZERO_AMOUNT

PACE_DAY_COUNT = 28
MIN_SPEND_DAY_COUNT = 3
MIN_HISTORY_DAY_COUNT = 14
MAX_FORECAST_DAY_COUNT = 365
MAX_INTERVAL_COUNT = 60


def build_spend_history(
    daily_amounts: Mapping[dt.date, Decimal], today: dt.date
) -> list[SpendPoint]:
    """Return evenly spaced points from before the first spend to today, or to a later spend."""
    if not daily_amounts:
        return []
    end_date = max(today, *daily_amounts)
    day_count = (end_date - min(daily_amounts)).days + 1
    interval_days = math.ceil(day_count / MAX_INTERVAL_COUNT)
    interval_count = math.ceil(day_count / interval_days)

    # Index 0 is the interval that ends on `end_date`.
    interval_amounts = [ZERO_AMOUNT] * (interval_count + 1)
    for date, amount in daily_amounts.items():
        interval_amounts[(end_date - date).days // interval_days] += amount

    points = []
    cumulative_amount = ZERO_AMOUNT
    for index in range(interval_count, -1, -1):
        cumulative_amount += interval_amounts[index]
        date = end_date - dt.timedelta(days=index * interval_days)
        points.append(SpendPoint(date=date, cumulative_amount=cumulative_amount))
    return points


def forecast_run_out_date(
    daily_amounts: Mapping[dt.date, Decimal], budget: Decimal, today: dt.date
) -> dt.date | None:
    """Extend the pace of the last four weeks, or of the whole history if it is shorter."""
    remaining_amount = budget - sum(daily_amounts.values())
    recent_amounts = [
        amount
        for date, amount in daily_amounts.items()
        if 0 <= (today - date).days < PACE_DAY_COUNT
    ]
    if remaining_amount <= 0 or len(recent_amounts) < MIN_SPEND_DAY_COUNT:
        return None
    history_day_count = (today - min(daily_amounts)).days + 1
    if history_day_count < MIN_HISTORY_DAY_COUNT:
        return None
    pace_day_count = min(history_day_count, PACE_DAY_COUNT)
    remaining_day_count = math.ceil(remaining_amount * pace_day_count / sum(recent_amounts))
    if remaining_day_count > MAX_FORECAST_DAY_COUNT:
        return None
    return today + dt.timedelta(days=remaining_day_count)
