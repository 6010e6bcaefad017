"""Reads durations as whole minutes."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from hourlay.csv_transfer.cells.errors import CellError
from hourlay.csv_transfer.cells.numbers import DecimalSeparator, parse_quantity
from hourlay.csv_transfer.cells.text import parse_choice


class DurationUnit(StrEnum):
    HOURS = "hours"
    MINUTES = "minutes"


DURATION_UNITS = {
    **dict.fromkeys(
        ("h", "hr", "hrs", "hour", "hours", "decimal", "std", "stunden", "heures", "horas"),
        DurationUnit.HOURS,
    ),
    **dict.fromkeys(("m", "min", "mins", "minute", "minutes", "minuten"), DurationUnit.MINUTES),
}

CLOCK_FORM = re.compile(
    r"(?P<hours>\d{1,4}):(?P<minutes>[0-5]\d)(?::(?P<seconds>[0-5]\d))?(?: ?h)?"
)
WORDED_FORM = re.compile(r"(?P<hours>\d{1,4}) ?h[a-z]* ?(?P<minutes>[0-5]?\d) ?(?:m[a-z]*)?")


def parse_duration(text: str, separator: DecimalSeparator, default_unit: DurationUnit) -> int:
    """`default_unit` applies to a number without a unit of its own, such as "90" or "1.5"."""
    duration_text = unicodedata.normalize("NFKC", text).casefold()
    if match := CLOCK_FORM.fullmatch(duration_text) or WORDED_FORM.fullmatch(duration_text):
        seconds = Decimal(match.groupdict().get("seconds") or 0)
        return round_minutes(int(match["hours"]) * 60 + int(match["minutes"]) + seconds / 60)
    try:
        value, unit_text = parse_quantity(duration_text, separator)
    except CellError as error:
        raise CellError("invalid_duration") from error
    unit = (
        parse_choice(unit_text, DURATION_UNITS, "invalid_duration") if unit_text else default_unit
    )
    return round_minutes(value * 60 if unit == DurationUnit.HOURS else value)


def round_minutes(minutes: Decimal) -> int:
    return int(minutes.to_integral_value(ROUND_HALF_UP))


def format_hours(minutes: int) -> str:
    """Two decimals are within 0.3 minutes, so the text reads back as the same minutes."""
    return f"{minutes / 60:.2f}"
