"""Reads and writes numbers, with the unit or currency that people type beside them."""

import re
import unicodedata
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from hourlay.csv_transfer.cells.errors import CellError


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class Quantity(NamedTuple):
    value: Decimal
    # The text before or after the digits, such as "€" or "km". Empty when there is none.
    unit: str


QUANTITY_PATTERN = re.compile(
    r"(?P<sign>[-+−(]?) ?(?P<prefix>[^\d\s.,+−(-]{0,4}) ?(?P<inner_sign>[-−]?)"
    r"(?P<digits>[.,]?\d[\d.,'’ ]{0,40}?)(?P<exponent>(?:[eE][-+]?\d{1,2})?)"
    r" ?(?P<suffix>(?:[^\d\s.,)'’-]{1,10}\.?)?)\)?"
)


def build_digits_pattern(decimal_mark: str, group_marks: str) -> re.Pattern[str]:
    # Groups of two digits are the Indian form, as in 12,34,567.
    grouped_digits = rf"[1-9]\d{{0,2}}(?:[{group_marks}]\d{{2,3}})*[{group_marks}]\d{{3}}"
    return re.compile(rf"(?P<whole>{grouped_digits}|\d*)(?:[{decimal_mark}](?P<fraction>\d*))?")


DIGITS_PATTERNS = {
    DecimalSeparator.POINT: build_digits_pattern(".", ",'’ "),
    DecimalSeparator.COMMA: build_digits_pattern(",", ".'’ "),
}


def parse_quantity(text: str, separator: DecimalSeparator) -> Quantity:
    parts = QUANTITY_PATTERN.fullmatch(unicodedata.normalize("NFKC", text))
    digits = parts and DIGITS_PATTERNS[separator].fullmatch(parts["digits"].strip())
    if not parts or not digits:
        raise CellError("invalid_number")
    whole = re.sub(r"\D", "", digits["whole"])
    value = Decimal(f"{whole or 0}.{digits['fraction'] or ''}{parts['exponent']}")
    is_negative = parts["sign"] not in ("", "+") or bool(parts["inner_sign"])
    # In "$50 CAD" the suffix is the more exact unit.
    unit = parts["suffix"].removesuffix(".") or parts["prefix"]
    return Quantity(-value if is_negative else value, unit)


def parse_number(text: str, separator: DecimalSeparator) -> Decimal:
    quantity = parse_quantity(text, separator)
    if quantity.unit:
        raise CellError("invalid_number")
    return quantity.value


def format_number(value: Decimal) -> str:
    """Write at least two decimals, and never three: "1.105" would also read as 1105."""
    whole, _, fraction = f"{value:f}".partition(".")
    fraction = fraction.rstrip("0").ljust(2, "0")
    return f"{whole}.{fraction}0" if len(fraction) == 3 else f"{whole}.{fraction}"
