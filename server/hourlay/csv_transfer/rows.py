"""Converts a table's cells to the values of their fields."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, TypeVar

from pydantic import ValidationError
from sqlalchemy import RowMapping

from hourlay.csv_transfer.cells.dates import parse_date
from hourlay.csv_transfer.cells.durations import parse_duration
from hourlay.csv_transfer.cells.errors import CellError
from hourlay.csv_transfer.cells.numbers import parse_number, parse_quantity
from hourlay.csv_transfer.cells.text import clean_text, parse_boolean, parse_id
from hourlay.csv_transfer.fields import CellType, Field
from hourlay.csv_transfer.file_format import FileFormat, find_header_duration_unit
from hourlay.csv_transfer.table import Column, Table
from hourlay.names import normalize_name

ChoiceT = TypeVar("ChoiceT", bound=StrEnum)

# What people and the European Central Bank write in place of a number, date or flag.
EMPTY_MARKERS = {"", "n/a", "-", "–", "—"}


class RowError(Exception):
    """Why a row is not imported. `field_key` is None when no single cell is the cause."""

    def __init__(self, field_key: str | None, code: str) -> None:
        super().__init__(f"{field_key}: {code}")
        self.field_key = field_key
        self.code = code


@dataclass(slots=True)
class Row:
    row_number: int
    line_number: int
    # By field key. An empty cell is None, and a field without a column is absent.
    values: dict[str, Any] = field(default_factory=dict)
    # By field key: the currency or distance unit in a QUANTITY cell, or else in its header.
    units: dict[str, str] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)
    # The columns of the record that the row updates, and the fields that differ from it.
    stored: RowMapping | None = None
    changed_keys: frozenset[str] = frozenset()

    def get_required(self, field_key: str) -> Any:  # noqa: ANN401
        value = self.values.get(field_key)
        if value is None:
            raise RowError(field_key, "missing")
        return value

    def get_choice(self, field_key: str, choices: type[ChoiceT]) -> ChoiceT | None:
        text = self.values.get(field_key)
        try:
            return None if text is None else choices(normalize_name(text).removesuffix("."))
        except ValueError as error:
            raise RowError(field_key, "invalid_choice") from error

    def get_stored_if_unchanged(self, *field_keys: str) -> RowMapping | None:
        """Return the stored columns if the row is an update that changes none of `field_keys`."""
        return self.stored if self.changed_keys.isdisjoint(field_keys) else None


def parse_rows(table: Table, file_format: FileFormat) -> list[Row]:
    rows = [Row(row_number, line.number) for row_number, line in enumerate(table.lines, 1)]
    for column in table.columns:
        if column.field:
            parse_column(column, column.field, file_format, rows)
    for row, line in zip(rows, table.lines, strict=True):
        # An unquoted delimiter shifted the later cells, so their values and errors mean nothing.
        if "".join(line.cells[len(table.columns) :]).strip():
            row.errors = [RowError(None, "too_many_cells")]
    return rows


def parse_column(
    column: Column, column_field: Field, file_format: FileFormat, rows: list[Row]
) -> None:
    # Dates, names and amounts repeat, so each distinct text is parsed once.
    readings: dict[str, tuple[Any, str]] = {}
    errors: dict[str, RowError] = {}
    for cell in set(column.cells):
        try:
            readings[cell] = parse_cell(cell, column, column_field, file_format)
        except CellError as error:
            errors[cell] = RowError(column_field.key, error.code)

    for row, cell in zip(rows, column.cells, strict=True):
        if cell in errors:
            row.errors.append(errors[cell])
            continue
        row.values[column_field.key], unit = readings[cell]
        if unit:
            row.units[column_field.key] = unit


def parse_cell(
    cell: str, column: Column, column_field: Field, file_format: FileFormat
) -> tuple[Any, str]:
    """Return the cell's value and its unit."""
    text = clean_text(cell)
    if not text or (column_field.type != CellType.TEXT and text.casefold() in EMPTY_MARKERS):
        return None, ""
    value: object
    unit = ""
    match column_field.type:
        case CellType.TEXT:
            value = text
        case CellType.ID:
            value = parse_id(text)
        case CellType.BOOLEAN:
            value = parse_boolean(text)
        case CellType.DATE:
            value = parse_date(text, file_format.date_order)
        case CellType.NUMBER:
            value = parse_number(text, file_format.decimal_separator)
        case CellType.QUANTITY:
            value, unit = parse_quantity(text, file_format.decimal_separator)
            unit = unit or column.header_unit
        case CellType.DURATION | CellType.MINUTES:
            default_unit = find_header_duration_unit(column) or file_format.duration_unit
            value = parse_duration(text, file_format.decimal_separator, default_unit)
    if column_field.is_zero_empty and value == 0:
        return None, ""
    return apply_rule(column_field, value), unit


def apply_rule(column_field: Field, value: object) -> object:
    if column_field.rule is None:
        return value
    try:
        return column_field.rule.validate_python(value)
    except ValidationError as error:
        raise CellError(error.errors()[0]["type"]) from error
