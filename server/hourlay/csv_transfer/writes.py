"""Applies an import's plan with a few multi-row statements."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hourlay.columns import Base, generate_id
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord, split_batches
from hourlay.customers.models import Customer
from hourlay.lookups.models import Lookup, TaskStatus
from hourlay.projects.models import Project
from hourlay.tasks.models import Task

# Each model comes after those that it refers to.
PENDING_MODELS = (Customer, Project, TaskStatus, Task, Lookup)


def write_records(plan: ImportPlan, model: type[Base], records: list[PlannedRecord]) -> None:
    organization_column = {"organization_id": plan.organization.id}
    pending_records = {}
    for record in records:
        pending_records.update(plan.find_pending_records(record.columns))
    for pending_model in PENDING_MODELS:
        rows = [
            record.columns | organization_column
            for record in pending_records.values()
            if record.model is pending_model
        ]
        insert_rows(plan.session, pending_model, rows)

    updated_rows = [
        {**record.row.stored, **record.columns} for record in records if record.row.stored
    ]
    update_rows(plan.session, model, updated_rows)
    new_rows = [
        {
            "id": record.row.values.get("id") or generate_id(),
            **organization_column,
            **record.columns,
        }
        for record in records
        if not record.row.stored
    ]
    insert_rows(plan.session, model, new_rows)


def insert_rows(session: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    for batch in split_batches(rows):
        session.execute(insert(Base.metadata.tables[model.__tablename__]), batch)


def update_rows(session: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Replace locked rows. PyMySQL sends an UPDATE for each row, and one upsert for many."""
    statement = insert(Base.metadata.tables[model.__tablename__])
    for batch in split_batches(rows):
        assignments = {name: statement.inserted[name] for name in batch[0]}
        session.execute(statement.on_duplicate_key_update(assignments), batch)
