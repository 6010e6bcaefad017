from hourlay.csv_transfer.importers.checks import filter_permitted_records
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.references import References
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.csv_transfer.stored_records import assign_ids_by_key, select_changed_rows
from hourlay.customers.models import Customer
from hourlay.names import normalize_name


def plan_customers(plan: ImportPlan, rows: list[Row]) -> list[PlannedRecord]:
    ids_by_name_key = References(plan).customer_ids
    assign_ids_by_key(
        rows,
        ids_by_name_key.items(),
        lambda row: normalize_name(row.values.get("name") or ""),
        ["name"],
    )
    rows = select_changed_rows(plan, Customer, rows)
    records = filter_permitted_records(plan, plan.build_records(rows, build_customer))
    used_name_keys = set(ids_by_name_key)

    def claim_name(record: PlannedRecord) -> None:
        name_key, stored = record.columns["name_key"], record.row.stored
        if name_key in used_name_keys and not (stored and stored["name_key"] == name_key):
            raise RowError("name", "name_taken")
        used_name_keys.add(name_key)

    return plan.filter_records(records, claim_name)


def build_customer(row: Row) -> PlannedRecord:
    name, email = row.get_required("name"), row.values.get("email")
    columns = {"name": name, "name_key": normalize_name(name), "email": email}
    return PlannedRecord(row, columns, name, email or "")
