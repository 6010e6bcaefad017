"""The steps that every importer shares."""

from decimal import Decimal

from hourlay.access.caller import require_permission
from hourlay.csv_transfer.cells.currencies import list_currencies
from hourlay.csv_transfer.fields import ATTRIBUTE_PREFIX
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.custom_attributes.values import merge_values
from hourlay.schemas import format_decimal
from hourlay.users.permissions import Action, Entity


def build_attributes(plan: ImportPlan, row: Row) -> dict[str, str]:
    if not plan.attributes:
        return {}
    texts = {}
    for attribute_id in plan.attributes:
        value = row.values.get(ATTRIBUTE_PREFIX + attribute_id)
        if value is not None:
            texts[attribute_id] = (
                format_decimal(value) if isinstance(value, Decimal) else str(value)
            )
    return merge_values(plan.attributes, texts, row.stored["attributes"] if row.stored else {})


def require_matching_symbol(row: Row, field_key: str, currency: str) -> None:
    """Refuse "€50" where the amount is in another currency, and "50k" anywhere."""
    unit = row.units.get(field_key)
    if unit and currency not in (currencies := list_currencies(unit)):
        raise RowError(field_key, "currency_mismatch" if currencies else "invalid_number")


def filter_permitted_records(plan: ImportPlan, records: list[PlannedRecord]) -> list[PlannedRecord]:
    """Return the records that the caller may write and whose references exist or get created."""

    def check_record(record: PlannedRecord) -> None:
        action = Action.UPDATE if record.row.stored else Action.ADD
        require_permission(plan.caller, Entity(plan.entity), action)
        pending_records = plan.find_pending_records(record.columns)
        missing_records = {key: item for key, item in pending_records.items() if item.kind}
        plan.missing_records |= missing_records
        if missing_records and not plan.options.create_missing:
            field_keys = [item.field_key for item in missing_records.values()]
            raise RowError("project" if "project" in field_keys else field_keys[0], "unknown_name")

    return plan.filter_records(records, check_record)
