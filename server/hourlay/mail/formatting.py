"""Figures and dates as emails show them. Emails are written in US English."""

import datetime as dt
from decimal import Decimal

from babel.dates import format_date, format_interval
from babel.numbers import format_currency

LOCALE = "en_US"


def format_money(amount: Decimal, currency: str) -> str:
    # Amounts have 2 decimals in every currency, and no stored digit is hidden.
    return format_currency(amount, currency, locale=LOCALE, currency_digits=False)


def format_duration(minutes: int) -> str:
    hours, remaining_minutes = divmod(minutes, 60)
    if remaining_minutes == 0:
        return f"{hours:,}h"
    return f"{hours:,}h {remaining_minutes}m" if hours else f"{remaining_minutes}m"


def format_day(date: dt.date) -> str:
    return format_date(date, "MMM d", locale=LOCALE)


def format_period(start_date: dt.date, end_date: dt.date) -> str:
    return format_interval(start_date, end_date, "yMMMd", locale=LOCALE)


def format_count(count: int, noun: str) -> str:
    """Return "1 expense" or "3 expenses". `noun` must have a regular plural."""
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
