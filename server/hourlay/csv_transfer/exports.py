"""Builds the cells of an export. The app writes them as a file."""

from collections.abc import Callable, Iterable, Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.csv_transfer.cells.durations import format_hours
from hourlay.csv_transfer.cells.numbers import format_number
from hourlay.csv_transfer.export_queries import select_export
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
from hourlay.expenses.scope import require_expense_reader
from hourlay.time_tracking.entry_queries import require_time_access
from hourlay.users.permissions import Action, Entity

# `str` writes every other type: text, ids, minutes and ISO dates.
FORMATTERS: dict[CellType, Callable[[Any], str]] = {
    CellType.BOOLEAN: lambda value: "Yes" if value else "No",
    CellType.NUMBER: lambda value: format_number(Decimal(value)),
    CellType.QUANTITY: format_number,
    CellType.DURATION: format_hours,
}


def export_records(session: Session, caller: Caller, query: ExportQuery) -> CsvTable:
    require_export_permission(caller, query.entity)
    result = session.execute(select_export(caller, query).limit(MAX_ROW_COUNT + 1))
    records = result.all()
    if len(records) > MAX_ROW_COUNT:
        raise TooLargeError(
            "export_too_large", f"The filters match more than {MAX_ROW_COUNT} records."
        )

    values_by_key: dict[str, Sequence[Any]] = {
        key: [record[index] for record in records] for index, key in enumerate(result.keys())
    }
    attributes = load_attributes(session, caller.organization_id, query.entity)
    for attribute_id in attributes:
        values_by_key[ATTRIBUTE_PREFIX + attribute_id] = [
            values.get(attribute_id) for values in values_by_key["attributes"]
        ]
    fields = [
        field for field in list_fields(query.entity, attributes) if field.key in values_by_key
    ]
    columns = [format_column(field, values_by_key[field.key]) for field in fields]

    detail = f"{ENTITY_LABELS[query.entity]} as CSV, rows: {len(records)}"
    record_event(session, caller, AccessAction.DATA_EXPORTED, detail)
    return CsvTable(
        header=[field.label for field in fields],
        rows=[list(cells) for cells in zip(*columns, strict=True)],
    )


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
    if entity == CsvEntity.EXPENSE:
        require_expense_reader(caller)
    elif entity == CsvEntity.TIME:
        require_time_access(caller)
    else:
        require_permission(caller, Entity(entity), Action.VIEW)


def format_column(field: Field, values: Iterable[Any]) -> list[str]:
    format_value = FORMATTERS.get(field.type, str)
    return ["" if value is None else format_value(value) for value in values]
