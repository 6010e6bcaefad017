"""Reads calendar dates. A time of day is dropped, so a date never shifts with a time zone."""

import datetime as dt
import re
import unicodedata
from enum import StrEnum
from functools import cache

from babel.dates import get_month_names

from hourlay.csv_transfer.cells.errors import CellError


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


MONTH_NAME_LOCALES = ("en", "en_GB", "de", "fr", "es", "it", "nl", "pt")
SERIAL_EPOCH = dt.date(1899, 12, 30)

TIME_OF_DAY = re.compile(r"(?:,? |t)\d{1,2}:\d{2}.*")
YEAR_FIRST = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})|(\d{4})(\d{2})(\d{2})")
YEAR_LAST = re.compile(r"(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})")
SERIAL = re.compile(r"(\d{5})(?:[.,]\d+)?")


def parse_date(text: str, order: DateOrder) -> dt.date:
    date_text = TIME_OF_DAY.sub("", unicodedata.normalize("NFKC", text).casefold())
    if match := YEAR_FIRST.fullmatch(date_text):
        year, month, day = filter(None, match.groups())
        return build_date(year, month, day)
    if match := YEAR_LAST.fullmatch(date_text):
        first, second, year = match.groups()
        day, month = (first, second) if order == DateOrder.DAY_FIRST else (second, first)
        return build_date(year, month, day)
    if match := SERIAL.fullmatch(date_text):
        return SERIAL_EPOCH + dt.timedelta(days=int(match[1]))
    return parse_month_name_date(date_text)


def parse_month_name_date(text: str) -> dt.date:
    """Read forms such as "4-mar-24", "march 4th, 2024" and "mon, 4. märz 2024"."""
    month_numbers = load_month_numbers()
    months = [
        month_numbers[word] for word in re.findall(r"[^\W\d]+", text) if word in month_numbers
    ]
    numbers = re.findall(r"\d+", text)
    if not months or len(numbers) != 2:
        raise CellError("invalid_date")
    year, day = numbers if len(numbers[0]) == 4 else reversed(numbers)
    # A weekday comes before the month, and "mar" is also Tuesday in three languages.
    return build_date(year, str(months[-1]), day)


def build_date(year: str, month: str, day: str) -> dt.date:
    if len(year) == 2:
        year = f"19{year}" if int(year) >= 70 else f"20{year}"
    try:
        return dt.date(int(year), int(month), int(day))
    except (ValueError, OverflowError) as error:
        raise CellError("invalid_date") from error


@cache
def load_month_numbers() -> dict[str, int]:
    return {
        name.casefold().removesuffix("."): number
        for locale in MONTH_NAME_LOCALES
        for names in (
            get_month_names("wide", locale=locale),
            get_month_names("abbreviated", locale=locale),
            get_month_names("abbreviated", "stand-alone", locale=locale),
        )
        for number, name in names.items()
    }
