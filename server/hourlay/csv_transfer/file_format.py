"""Decides, once for a file, how its dates, numbers and durations are written."""

import re
from collections.abc import Callable, Iterable
from contextlib import suppress
from dataclasses import dataclass
from typing import TypeVar

from hourlay.csv_transfer.cells.dates import DateOrder, parse_date
from hourlay.csv_transfer.cells.durations import DURATION_UNITS, DurationUnit
from hourlay.csv_transfer.cells.errors import CellError
from hourlay.csv_transfer.cells.numbers import DecimalSeparator, parse_number, parse_quantity
from hourlay.csv_transfer.cells.text import clean_text
from hourlay.csv_transfer.fields import CellType
from hourlay.csv_transfer.schemas import ImportOptions
from hourlay.csv_transfer.table import Column, Table
from hourlay.errors import InvalidFieldError

FormatT = TypeVar("FormatT")

NUMERIC_TYPES = (CellType.NUMBER, CellType.QUANTITY, CellType.DURATION, CellType.MINUTES)
HOURS_PER_DAY = 24


@dataclass(frozen=True, slots=True)
class FileFormat:
    date_order: DateOrder
    decimal_separator: DecimalSeparator
    # Applies to a plain number in a duration column whose header names no unit.
    duration_unit: DurationUnit


def decide_file_format(table: Table, options: ImportOptions) -> FileFormat:
    """Raise `ambiguous_format`, with the option to set as its field, rather than guess."""
    date_order = options.date_order or select_format(
        collect_texts(select_columns(table, CellType.DATE)),
        list(DateOrder),
        parse_date,
        "dateOrder",
    )
    separator = options.decimal_separator or select_format(
        collect_texts(select_columns(table, *NUMERIC_TYPES)),
        list(DecimalSeparator),
        parse_quantity,
        "decimalSeparator",
    )
    duration_unit = options.duration_unit or select_duration_unit(table, separator)
    return FileFormat(date_order, separator, duration_unit)


def find_header_duration_unit(column: Column) -> DurationUnit | None:
    if column.field and column.field.type == CellType.MINUTES:
        return DurationUnit.MINUTES
    words = re.findall(r"[a-z]+", column.header.casefold())
    return next((DURATION_UNITS[word] for word in words if word in DURATION_UNITS), None)


def select_columns(table: Table, *cell_types: CellType) -> list[Column]:
    return [column for column in table.columns if column.field and column.field.type in cell_types]


def collect_texts(columns: Iterable[Column]) -> set[str]:
    return {clean_text(cell) for column in columns for cell in set(column.cells)}


def select_format(
    texts: set[str], formats: list[FormatT], parse: Callable[[str, FormatT], object], option: str
) -> FormatT:
    """Return the format that some cell requires. When no cell depends on it, any format will do."""
    examples_by_format: dict[FormatT, str] = {}
    ambiguous_text = None
    for text in sorted(texts):
        readings = {}
        for candidate in formats:
            with suppress(CellError):
                readings[candidate] = parse(text, candidate)
        if len(readings) == 1:
            examples_by_format[next(iter(readings))] = text
        elif len(set(readings.values())) > 1:
            ambiguous_text = text

    if len(examples_by_format) > 1:
        raise build_ambiguity_error(option, f"{list(examples_by_format.values())} disagree")
    if not examples_by_format and ambiguous_text is not None:
        raise build_ambiguity_error(option, f"{ambiguous_text!r} has two readings")
    return next(iter(examples_by_format), formats[0])


def select_duration_unit(table: Table, separator: DecimalSeparator) -> DurationUnit:
    """A fraction means hours, and a number above 24 means minutes."""
    columns = select_columns(table, CellType.DURATION)
    numbers = []
    for text in collect_texts(
        column for column in columns if not find_header_duration_unit(column)
    ):
        with suppress(CellError):
            numbers.append(parse_number(text, separator))
    has_fraction = any(number != number.to_integral_value() for number in numbers)
    has_large_number = any(number > HOURS_PER_DAY for number in numbers)
    if any(numbers) and has_fraction == has_large_number:
        raise build_ambiguity_error("durationUnit", f"{min(numbers)} can be hours or minutes")
    return DurationUnit.MINUTES if has_large_number else DurationUnit.HOURS


def build_ambiguity_error(option: str, cause: str) -> InvalidFieldError:
    return InvalidFieldError(
        f"options.{option}", "ambiguous_format", f"options.{option} is required: {cause}."
    )
