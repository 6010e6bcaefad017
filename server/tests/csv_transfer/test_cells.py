import datetime as dt
from decimal import Decimal

import pytest

from hourlay.csv_transfer.cells.currencies import list_currencies
from hourlay.csv_transfer.cells.dates import DateOrder, parse_date
from hourlay.csv_transfer.cells.durations import DurationUnit, format_hours, parse_duration
from hourlay.csv_transfer.cells.errors import CellError
from hourlay.csv_transfer.cells.numbers import DecimalSeparator, format_number, parse_quantity
from hourlay.csv_transfer.cells.text import clean_text, parse_boolean

POINT, COMMA = DecimalSeparator.POINT, DecimalSeparator.COMMA


@pytest.mark.parametrize(
    ("text", "separator", "expected_value", "expected_unit"),
    [
        ("1,234.50", POINT, "1234.50", ""),
        ("1.234,50", COMMA, "1234.50", ""),
        ("1 234,50", COMMA, "1234.50", ""),
        ("1\u202f234,50", COMMA, "1234.50", ""),
        ("1'234.50", POINT, "1234.50", ""),
        ("12,34,567.00", POINT, "1234567", ""),
        (".5", POINT, "0.5", ""),
        ("1.868E+01", POINT, "18.68", ""),
        ("１８.６８", POINT, "18.68", ""),
        ("€50", POINT, "50", "€"),
        ("50,00 €", COMMA, "50", "€"),
        ("EUR 50", POINT, "50", "EUR"),
        ("$50 CAD", POINT, "50", "CAD"),
        ("120 km", POINT, "120", "km"),
        ("-5", POINT, "-5", ""),
        ("$-5", POINT, "-5", "$"),
        ("($5.00)", POINT, "-5", "$"),
    ],
)
def test_number_is_read_with_its_unit(text, separator, expected_value, expected_unit):
    assert parse_quantity(text, separator) == (Decimal(expected_value), expected_unit)


@pytest.mark.parametrize(
    "text", ["NaN", "Infinity", "#DIV/0!", "about 12", "1,2,3", "12,50", "1e999"]
)
def test_malformed_number_is_rejected(text):
    with pytest.raises(CellError, match="invalid_number"):
        parse_quantity(text, POINT)


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [("50", "50.00"), ("1.1000000000", "1.10"), ("1.105", "1.1050"), ("1E-10", "0.0000000001")],
)
def test_written_number_has_one_reading(value, expected_text):
    assert format_number(Decimal(value)) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-04",
        "2026/03/04",
        "20260304",
        "2026-03-04 00:00:00",
        "2026-03-04T23:30:00-08:00",
        "04/03/2026",
        "4.3.26",
        "4/3/2026 10:23 AM",
        "4 Mar 2026",
        "4-Mar-26",
        "March 4th, 2026",
        "Wed, 4 March 2026",
        "4. März 2026",
        "4 mars 2026",
        "46085",
        "46085.75",
    ],
)
def test_date_is_read(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == dt.date(2026, 3, 4)


def test_month_first_date_is_read():
    assert parse_date("3/4/2026", DateOrder.MONTH_FIRST) == dt.date(2026, 3, 4)


@pytest.mark.parametrize("text", ["2026-02-30", "31/13/2026", "March 2026", "yesterday", "12"])
def test_malformed_date_is_rejected(text):
    with pytest.raises(CellError, match="invalid_date"):
        parse_date(text, DateOrder.DAY_FIRST)


@pytest.mark.parametrize("text", ["1:30", "01:30:00", "01:29:30", "1.5", "1.5h", "1h30", "90 min"])
def test_duration_is_read_as_minutes(text):
    assert parse_duration(text, POINT, DurationUnit.HOURS) == 90


@pytest.mark.parametrize("text", ["1:75", "all day", "3 days"])
def test_malformed_duration_is_rejected(text):
    with pytest.raises(CellError, match="invalid_duration"):
        parse_duration(text, POINT, DurationUnit.HOURS)


def test_exported_hours_read_back_as_the_same_minutes():
    day_minutes = list(range(1, 1441))

    read_minutes = [parse_duration(format_hours(m), POINT, DurationUnit.HOURS) for m in day_minutes]

    assert read_minutes == day_minutes


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Yes", True), ("TRUE", True), ("1", True), ("No", False), ("false", False), ("0", False)],
)
def test_boolean_is_read(text, expected):
    assert parse_boolean(text) is expected


@pytest.mark.parametrize("text", ["EUR", "eur", "€", "Euro - EUR", "Euro (EUR)", "ＥＵＲ"])
def test_currency_is_read(text):
    assert list_currencies(text) == ("EUR",)


def test_text_loses_invisible_characters_and_is_composed():
    assert clean_text("\ufeff Cafe\u0301\xa0Nord\x00 ") == "Café Nord"
