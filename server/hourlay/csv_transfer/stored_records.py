"""Pairs rows with the records that they update, and sets aside the rows that change nothing."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable, Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, select

from hourlay.columns import Base
from hourlay.csv_transfer.cells.text import clean_text
from hourlay.csv_transfer.export_queries import select_export
from hourlay.csv_transfer.fields import ATTRIBUTE_PREFIX
from hourlay.csv_transfer.plan import ImportPlan, split_batches
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.csv_transfer.schemas import ExportQuery


def assign_ids_by_key(
    rows: Sequence[Row],
    keyed_ids: Iterable[tuple[Hashable, UUID]],
    build_key: Callable[[Row], Hashable],
    key_fields: Sequence[str],
) -> None:
    """Give a row without an id the id of the stored record with its key, such as its name.

    The second row with a key gets the second record with it, so repeating a file adds nothing.
    """
    claimed_ids = {row.values.get("id") for row in rows}
    ids_by_key: dict[Hashable, deque[UUID]] = defaultdict(deque)
    for key, record_id in keyed_ids:
        if record_id not in claimed_ids:
            ids_by_key[key].append(record_id)
    for row in rows:
        if row.values.get("id") is None and (record_ids := ids_by_key.get(build_key(row))):
            # The row did not come from an export, so an empty cell does not mean "clear this".
            row.values = {
                key: value
                for key, value in row.values.items()
                if value is not None and key not in key_fields
            }
            row.values["id"] = record_ids.popleft()


def select_changed_rows(plan: ImportPlan, model: type[Base], rows: Sequence[Row]) -> list[Row]:
    """Return the rows that create a record or change one. An update gets its stored values."""
    record_ids = list({row.values["id"] for row in rows if row.values.get("id")})
    visible_values = load_visible_values(plan, record_ids)
    changed_rows = []
    seen_ids: set[UUID] = set()
    for row in rows:
        record_id = row.values.get("id")
        if record_id is None:
            changed_rows.append(row)
        elif record_id in seen_ids:
            plan.reject_row(row, RowError("id", "duplicate_id"))
        else:
            seen_ids.add(record_id)
            if record_id in visible_values:
                merge_stored_values(row, visible_values[record_id])
            if record_id in visible_values and not row.changed_keys:
                plan.unchanged_count += 1
            else:
                changed_rows.append(row)

    stored_by_id = load_stored_columns(
        plan, model, [row.values["id"] for row in changed_rows if row.values.get("id")]
    )
    writable_rows = []
    for row in changed_rows:
        row.stored = stored_by_id.get(row.values.get("id"))
        if row.stored and row.values["id"] not in visible_values:
            plan.reject_row(row, RowError("id", "id_conflict"))
        else:
            writable_rows.append(row)
    return writable_rows


def load_visible_values(plan: ImportPlan, record_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
    """Return the values that an export would hold, by id and field key."""
    statement = select_export(plan.caller, ExportQuery(entity=plan.entity)).order_by(None)
    values_by_id = {}
    for batch in split_batches(record_ids):
        records = plan.session.execute(statement.where(statement.selected_columns.id.in_(batch)))
        for record in records:
            values = record._asdict()
            for attribute_id, value in values.pop("attributes", {}).items():
                values[ATTRIBUTE_PREFIX + attribute_id] = value
            values_by_id[record.id] = values
    return values_by_id


def load_stored_columns(
    plan: ImportPlan, model: type[Base], record_ids: list[UUID]
) -> dict[UUID | None, RowMapping]:
    table = Base.metadata.tables[model.__tablename__]
    # An update writes these columns back, and a generated column takes no value.
    statement = select(*(column for column in table.c if column.computed is None))
    if not plan.is_dry_run:
        statement = statement.with_for_update()
    return {
        record["id"]: record
        for batch in split_batches(sorted(record_ids))
        for record in plan.session.execute(statement.where(table.c.id.in_(batch))).mappings()
    }


def merge_stored_values(row: Row, stored_values: dict[str, Any]) -> None:
    changes = {
        key: value
        for key, value in row.values.items()
        if not is_same(value, stored_values.get(key))
    }
    row.changed_keys = frozenset(changes)
    row.values = stored_values | changes


def is_same(value: object, stored_value: object) -> bool:
    if not isinstance(stored_value, str):
        return value == stored_value
    # A custom attribute stores its number or date as text.
    if isinstance(value, Decimal):
        return value == Decimal(stored_value)
    return ("" if value is None else str(value)) == clean_text(stored_value)
