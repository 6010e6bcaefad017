"""Builds the cells of an export. The app writes them as a file."""

from collections.abc import Callable, Sequence
from decimal import Decimal
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import CHAR, cast, func
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_entry_reader, require_permission
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.csv_transfer.cells.durations import format_hours
from hourlay.csv_transfer.cells.numbers import format_number
from hourlay.csv_transfer.export_queries import ExportSelect, select_export
from hourlay.csv_transfer.fields import (
    ATTRIBUTE_PREFIX,
    ENTITY_LABELS,
    CellType,
    Field,
    Use,
    list_fields,
    load_attributes,
)
from hourlay.csv_transfer.schemas import MAX_ROW_COUNT, CsvEntity, CsvTable, ExportQuery
from hourlay.errors import TooLargeError
from hourlay.users.permissions import Action, Entity

# Each takes a value as MySQL writes it. Text, minutes and ISO dates need no formatter.
FORMATTERS: dict[CellType, Callable[[str], str]] = {
    CellType.ID: lambda hex_digits: str(UUID(hex_digits)),
    CellType.BOOLEAN: lambda flag: "Yes" if flag == "1" else "No",
    CellType.NUMBER: lambda number: format_number(Decimal(number)),
    CellType.QUANTITY: lambda number: format_number(Decimal(number)),
    CellType.DURATION: lambda minutes: format_hours(int(minutes)),
}


def export_records(session: Session, caller: Caller, query: ExportQuery) -> CsvTable:
    require_export_permission(caller, query.entity)
    texts_by_key = fetch_texts(session, select_export(caller, query).limit(MAX_ROW_COUNT + 1))
    record_count = len(texts_by_key["id"])
    if record_count > MAX_ROW_COUNT:
        raise TooLargeError(
            "export_too_large", f"The filters match more than {MAX_ROW_COUNT} records."
        )

    attributes = load_attributes(session, caller.organization_id, query.entity)
    if attributes:
        attribute_values = [from_json(text or "{}") for text in texts_by_key["attributes"]]
        for key in attributes:
            texts_by_key[ATTRIBUTE_PREFIX + key] = [values.get(key) for values in attribute_values]
    fields = [field for field in list_fields(query.entity, attributes) if field.key in texts_by_key]
    columns = [format_column(field, texts_by_key[field.key]) for field in fields]

    detail = f"{ENTITY_LABELS[query.entity]} as CSV, rows: {record_count}"
    record_event(session, caller, AccessAction.DATA_EXPORTED, detail)
    return CsvTable(header=[field.label for field in fields], rows=zip(*columns, strict=True))


def fetch_texts(session: Session, statement: ExportSelect) -> dict[str, Sequence[str | None]]:
    """Return the values of each selected column as text, by label.

    PyMySQL decodes every value in Python, which would be most of an export's time. MySQL therefore
    sends each record as one JSON array.
    """
    texts = [
        func.hex(column) if key == "id" else cast(column, CHAR)
        for key, column in statement.selected_columns.items()
    ]
    arrays = session.scalars(statement.with_only_columns(func.json_array(*texts)))
    records = from_json(f"[{','.join(arrays)}]")
    columns = zip(*records, strict=True) if records else [()] * len(texts)
    return dict(zip(statement.selected_columns.keys(), columns, strict=True))


def build_template(session: Session, caller: Caller, entity: CsvEntity) -> CsvTable:
    attributes = load_attributes(session, caller.organization_id, entity)
    active_attributes = {
        key: attribute for key, attribute in attributes.items() if attribute.active
    }
    fields = list_fields(entity, active_attributes)
    return CsvTable(
        header=[field.label for field in fields if field.use == Use.BOTH and field.key != "id"],
        rows=[],
    )


def require_export_permission(caller: Caller, entity: CsvEntity) -> None:
    if entity in (CsvEntity.EXPENSE, CsvEntity.TIME):
        require_entry_reader(caller, Entity(entity))
    else:
        require_permission(caller, Entity(entity), Action.VIEW)


def format_column(field: Field, texts: Sequence[str | None]) -> list[str]:
    format_text = FORMATTERS.get(field.type, str)
    cells = {text: "" if text is None else format_text(text) for text in set(texts)}
    return [cells[text] for text in texts]
