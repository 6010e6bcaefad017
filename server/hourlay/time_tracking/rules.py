"""The rules of time entries that need no query."""

import datetime as dt
from decimal import Decimal

from hourlay.errors import InvalidFieldError
from hourlay.money import round_amount
from hourlay.time_tracking.models import TimeKind

MINUTES_PER_HOUR = 60
MAX_MINUTES_PER_DAY = 1440


def get_week_end(week_start: dt.date) -> dt.date:
    return week_start + dt.timedelta(days=6)


def require_within_daily_limit(date: dt.date, logged_minutes: int, added_minutes: int) -> None:
    """`logged_minutes` is the owner's total on `date` without the entry being written."""
    if logged_minutes + added_minutes > MAX_MINUTES_PER_DAY:
        raise InvalidFieldError(
            "minutes",
            "daily_limit_exceeded",
            f"minutes is {added_minutes} and {date} already has {logged_minutes}; "
            f"a day holds at most {MAX_MINUTES_PER_DAY}.",
        )


def resolve_billable(kind: TimeKind, requested: bool | None, task_billable: bool | None) -> bool:
    """Personal time is never billable. Other time defaults to its task's flag, if it has one."""
    if kind == TimeKind.PERSONAL:
        return False
    return bool(task_billable) if requested is None else requested


def compute_billable_amount(
    minutes: int, billable: bool, hourly_rate: Decimal | None
) -> Decimal | None:
    if not billable or hourly_rate is None:
        return None
    return round_amount(hourly_rate * minutes / MINUTES_PER_HOUR)
