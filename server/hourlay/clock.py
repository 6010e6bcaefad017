import datetime as dt
from zoneinfo import ZoneInfo


def get_current_instant() -> dt.datetime:
    return dt.datetime.now(dt.UTC)


def get_current_date(time_zone: str) -> dt.date:
    return dt.datetime.now(ZoneInfo(time_zone)).date()


def get_week_start(date: dt.date, week_start_day: int) -> dt.date:
    """Return the first day of the week of `date`. `week_start_day` is 0 for Sunday."""
    return date - dt.timedelta(days=(date.isoweekday() - week_start_day) % 7)
