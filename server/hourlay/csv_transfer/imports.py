"""Runs an import: reads the table, plans the records, and writes them unless it is a dry run."""

from collections.abc import Callable
from typing import NamedTuple

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_administrator, require_permission
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.changes import Resource, mark_changed
from hourlay.columns import Base
from hourlay.csv_transfer.fields import ENTITY_LABELS, Use, list_fields, load_attributes
from hourlay.csv_transfer.file_format import decide_file_format
from hourlay.csv_transfer.importers.customers import plan_customers
from hourlay.csv_transfer.importers.expenses import plan_expenses
from hourlay.csv_transfer.importers.fx_rates import plan_fx_rates
from hourlay.csv_transfer.importers.projects import plan_projects
from hourlay.csv_transfer.importers.tasks import plan_tasks
from hourlay.csv_transfer.importers.time_entries import plan_time_entries
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.results import build_result
from hourlay.csv_transfer.rows import Row, parse_rows
from hourlay.csv_transfer.schemas import CsvEntity, ImportOptions, ImportRequest, ImportResult
from hourlay.csv_transfer.table import read_table
from hourlay.csv_transfer.writes import write_records
from hourlay.customers.models import Customer
from hourlay.errors import InvalidFieldError
from hourlay.expenses.conversions import refresh_draft_conversions
from hourlay.expenses.models import Expense
from hourlay.fx_rates.models import FxRate
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.locks import lock_users
from hourlay.users.permissions import Action, Entity


class Importer(NamedTuple):
    model: type[Base]
    resource: Resource
    plan_records: Callable[[ImportPlan, list[Row]], list[PlannedRecord]]


IMPORTERS = {
    CsvEntity.EXPENSE: Importer(Expense, Resource.EXPENSES, plan_expenses),
    CsvEntity.TIME: Importer(TimeEntry, Resource.TIME, plan_time_entries),
    CsvEntity.PROJECT: Importer(Project, Resource.PROJECTS, plan_projects),
    CsvEntity.TASK: Importer(Task, Resource.TASKS, plan_tasks),
    CsvEntity.CUSTOMER: Importer(Customer, Resource.CUSTOMERS, plan_customers),
    CsvEntity.FX_RATE: Importer(FxRate, Resource.FX_RATES, plan_fx_rates),
}
PENDING_RESOURCES = (Resource.PROJECTS, Resource.TASKS, Resource.CUSTOMERS, Resource.LOOKUPS)


def import_rows(session: Session, caller: Caller, request: ImportRequest) -> ImportResult:
    entity, options = request.entity, request.options or ImportOptions()
    require_import_permission(caller, entity, options)
    attributes = load_attributes(session, caller.organization_id, entity)
    fields = [field for field in list_fields(entity, attributes) if field.use != Use.EXPORT]
    table = read_table(request.rows, fields, options.columns)
    rows = parse_rows(table, decide_file_format(table, options))

    if not request.dry_run:
        # A repeated request waits for the first one, and then finds its records.
        lock_users(session, [caller.user_id])
    organization = session.get_one(Organization, caller.organization_id)
    plan = ImportPlan(session, caller, organization, entity, options, request.dry_run, attributes)
    plan.errors = [(row, error) for row in rows for error in row.errors]
    records = IMPORTERS[entity].plan_records(plan, [row for row in rows if not row.errors])
    result = build_result(plan, table, fields, records)

    if records and not request.dry_run:
        apply_plan(plan, records)
        action = AccessAction.HISTORY_IMPORTED if options.as_history else AccessAction.DATA_IMPORTED
        detail = (
            f"{ENTITY_LABELS[entity]}: {result.created_count} added, {result.updated_count} updated"
        )
        record_event(session, caller, action, detail)
    return result


def require_import_permission(caller: Caller, entity: CsvEntity, options: ImportOptions) -> None:
    """Each row is checked again, for `add` or `update`."""
    if not caller.has_permission(Entity(entity), Action.UPDATE):
        require_permission(caller, Entity(entity), Action.ADD)
    if options.as_history:
        require_administrator(caller)
        if entity not in (CsvEntity.EXPENSE, CsvEntity.TIME):
            raise InvalidFieldError(
                "options.asHistory", "invalid_choice", f"entity {entity} has no history."
            )


def apply_plan(plan: ImportPlan, records: list[PlannedRecord]) -> None:
    session, organization_id = plan.session, plan.organization.id
    importer = IMPORTERS[plan.entity]
    write_records(plan, importer.model, records)
    mark_changed(session, organization_id, importer.resource)
    if plan.pending_records:
        mark_changed(session, organization_id, *PENDING_RESOURCES)
    if plan.entity == CsvEntity.FX_RATE:
        start_date = min(record.columns["date"] for record in records)
        refresh_draft_conversions(session, organization_id, start_date)
