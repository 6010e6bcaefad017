"""Finds the header, the field of each column and the data rows in a file's lines."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from babel.numbers import is_currency

from hourlay.csv_transfer.aliases import COLUMN_ALIASES
from hourlay.csv_transfer.cells.currencies import list_currencies
from hourlay.csv_transfer.cells.distances import DISTANCE_UNITS
from hourlay.csv_transfer.cells.text import clean_text
from hourlay.csv_transfer.fields import Field
from hourlay.csv_transfer.schemas import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from hourlay.errors import InvalidFieldError, TooLargeError
from hourlay.names import normalize_name

HEADER_SEARCH_LINE_COUNT = 30
# A line that names this many fields is a header even if a cell looks like data, as "2026" does.
CERTAIN_MATCH_COUNT = 3

BRACKETED_TEXT = re.compile(r"[(\[]([^(\[\])]*)[)\]]")
# A number, a date, a time or an email address.
DATA_CELL = re.compile(r"[^\w]*\d[\d\W]*|[^\s@]+@[^\s@]+")
TOTALS_LABEL = re.compile(
    r"(grand |sub-? ?)?(totals?|sum|summe|gesamt)( (hours|time|amount|expenses))? ?:?",
    re.IGNORECASE,
)
# A sum with an optional unit, a currency code alone, or nothing. An ISO date does not match.
TOTALS_VALUE = re.compile(r"\D{0,4}\d[\d\s.,:'’]{0,30}\D{0,7}|[A-Z]{3}|")


class Line(NamedTuple):
    # The spreadsheet line, counted from 1.
    number: int
    cells: list[str]


@dataclass(frozen=True, slots=True)
class Column:
    header: str
    field: Field | None
    # One cell for each of the table's lines.
    cells: list[str]

    @property
    def header_unit(self) -> str:
        """The "EUR" of "Amount (EUR)" or the "Miles" of "Miles". Empty without a known unit."""
        match = BRACKETED_TEXT.search(self.header)
        if normalize_name(match[1] if match else self.header) in DISTANCE_UNITS:
            return match[1] if match else self.header
        return match[1] if match and any(map(is_currency, list_currencies(match[1]))) else ""


@dataclass(frozen=True, slots=True)
class Table:
    header_line_number: int
    columns: list[Column]
    lines: list[Line]
    totals_line_numbers: list[int]


def read_table(
    rows: list[list[str]], fields: Sequence[Field], chosen_keys: list[str | None] | None
) -> Table:
    """`chosen_keys` holds the user's field key for each column, and replaces the matching."""
    lines = [Line(number, cells) for number, cells in enumerate(rows, 1) if "".join(cells).strip()]
    header_line = find_header(lines, fields)
    data_lines, totals_line_numbers = [], []
    for line in lines[lines.index(header_line) + 1 :]:
        if is_totals_line(line):
            totals_line_numbers.append(line.number)
        else:
            data_lines.append(line)
    if len(data_lines) > MAX_ROW_COUNT:
        raise TooLargeError(
            "too_many_rows", f"rows has {len(data_lines)} data rows; the limit is {MAX_ROW_COUNT}."
        )

    headers = [clean_text(cell) for cell in header_line.cells[:MAX_COLUMN_COUNT]]
    column_fields = (
        match_fields(headers, fields)
        if chosen_keys is None
        else resolve_chosen_fields(chosen_keys, fields, len(headers))
    )
    columns = [
        Column(
            header, field, [cells[index] if index < len(cells) else "" for _, cells in data_lines]
        )
        for index, (header, field) in enumerate(zip(headers, column_fields, strict=True))
    ]
    return Table(header_line.number, columns, data_lines, totals_line_numbers)


def find_header(lines: list[Line], fields: Sequence[Field]) -> Line:
    """Return the line that names the most fields, or else the first widest line without data."""
    if not lines:
        raise InvalidFieldError("rows", "file_empty", "rows has no cell with text.")
    first_lines = lines[:HEADER_SEARCH_LINE_COUNT]
    scores = [score_header(line, fields) for line in first_lines]
    if any(scores):
        return first_lines[scores.index(max(scores))]
    widest_line = max(first_lines, key=lambda line: sum(map(bool, line.cells)))
    if has_data_cell(widest_line):
        raise InvalidFieldError("rows", "header_missing", "rows has no header row.")
    return widest_line


def score_header(line: Line, fields: Sequence[Field]) -> int:
    match_count = sum(map(bool, match_fields(line.cells[:MAX_COLUMN_COUNT], fields)))
    return 0 if match_count < CERTAIN_MATCH_COUNT and has_data_cell(line) else match_count


def has_data_cell(line: Line) -> bool:
    return any(DATA_CELL.fullmatch(cell[:100].strip()) for cell in line.cells)


def match_fields(headers: Sequence[str], fields: Sequence[Field]) -> list[Field | None]:
    """Match labels first, then aliases, then both with a bracketed unit left out."""
    labels = [(field, field.label) for field in fields]
    aliases = [
        (field, alias)
        for field in fields
        for alias in (field.key, *COLUMN_ALIASES.get(field.key, ()))
    ]
    names = [(field, build_header_key(name)) for field, name in labels + aliases]
    full_keys = [build_header_key(header) for header in headers]
    short_keys = [build_header_key(BRACKETED_TEXT.sub("", header)) for header in headers]

    matches: list[Field | None] = [None] * len(headers)
    matched_field_keys: set[str] = set()
    for header_keys in (full_keys, short_keys):
        for field, name_key in names:
            if field.key in matched_field_keys or name_key not in header_keys:
                continue
            for index, header_key in enumerate(header_keys):
                if header_key == name_key and matches[index] is None:
                    matches[index] = field
                    matched_field_keys.add(field.key)
                    break
    return matches


def build_header_key(header: str) -> str:
    name_key = normalize_name(header)
    return re.sub(r"[\W_]", "", name_key) or name_key


def resolve_chosen_fields(
    chosen_keys: list[str | None], fields: Sequence[Field], column_count: int
) -> list[Field | None]:
    unused_fields = {field.key: field for field in fields}
    if len(chosen_keys) != column_count:
        raise InvalidFieldError(
            "options.columns",
            "invalid_columns",
            f"columns has {len(chosen_keys)} items, expected {column_count}.",
        )
    try:
        return [None if key is None else unused_fields.pop(key) for key in chosen_keys]
    except KeyError as error:
        raise InvalidFieldError(
            "options.columns", "invalid_columns", f"Field key {error} is unknown or repeated."
        ) from error


def is_totals_line(line: Line) -> bool:
    """Whether a line has a label such as "Total" and otherwise only sums."""
    other_cells = [cell for cell in map(str.strip, line.cells) if not TOTALS_LABEL.fullmatch(cell)]
    return (
        len(other_cells) < len(line.cells)
        and all(TOTALS_VALUE.fullmatch(cell) for cell in other_cells)
        and any(character.isdigit() for character in "".join(other_cells))
    )
