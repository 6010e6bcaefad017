"""Selects each entity's visible records, with one column for each field, labelled by its key.

An import compares its rows with these same columns, so an unedited export changes nothing.
"""

from collections.abc import Callable
from typing import Any

from sqlalchemy import ColumnElement, Select, case, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from hourlay.access.caller import Caller
from hourlay.csv_transfer.schemas import CsvEntity, ExportQuery
from hourlay.customers.models import Customer
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_expense_scope
from hourlay.fx_rates.models import FxRate
from hourlay.lookups.models import Lookup, TaskStatus
from hourlay.organizations.models import Branch
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope
from hourlay.reimbursements.models import Reimbursement
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry, TimeKind
from hourlay.time_tracking.scope import build_time_entry_scope
from hourlay.users.models import User

ExportSelect = Select[*tuple[Any, ...]]


def select_expenses(caller: Caller, query: ExportQuery) -> ExportSelect:
    expense_type, merchant, payment_type, location = (aliased(Lookup) for _ in range(4))
    return (
        select_entries(Expense, query)
        .add_columns(
            expense_type.name.label("type"),
            expense_type.account_code.label("accountCode"),
            merchant.name.label("merchant"),
            payment_type.name.label("paymentType"),
            location.name.label("location"),
            Expense.amount,
            Expense.currency,
            Expense.tax_amount.label("taxAmount"),
            Expense.fx_rate.label("fxRate"),
            Expense.base_amount.label("baseAmount"),
            Expense.distance,
            Expense.distance_unit.label("distanceUnit"),
            Expense.rate,
            Expense.note,
            Reimbursement.paid_on.label("paidOn"),
            Reimbursement.reference.label("paymentReference"),
        )
        .join(expense_type, expense_type.id == Expense.type_id)
        .outerjoin(merchant, merchant.id == Expense.merchant_id)
        .outerjoin(payment_type, payment_type.id == Expense.payment_type_id)
        .outerjoin(location, location.id == Expense.location_id)
        .outerjoin(Reimbursement, Reimbursement.id == Expense.reimbursement_id)
        .where(
            build_expense_scope(caller),
            *build_equality_filter(Expense.reimbursement_id, query.reimbursement_id),
        )
    )


def select_time_entries(caller: Caller, query: ExportQuery) -> ExportSelect:
    is_note_private = (TimeEntry.kind == TimeKind.PERSONAL) & (TimeEntry.user_id != caller.user_id)
    statement = (
        select_entries(TimeEntry, query)
        .add_columns(
            Task.title.label("task"),
            TimeEntry.minutes.label("duration"),
            TimeEntry.minutes,
            TimeEntry.kind,
            case((is_note_private, ""), else_=TimeEntry.note).label("note"),
        )
        .outerjoin(Task, Task.id == TimeEntry.task_id)
        # The scope implies the organization. Naming it lets MySQL read a period from its index.
        .where(TimeEntry.organization_id == caller.organization_id, build_time_entry_scope(caller))
    )
    if not caller.can_view_rates():
        return statement
    return statement.add_columns(
        TimeEntry.hourly_rate.label("hourlyRate"), TimeEntry.billable_amount.label("billableAmount")
    )


def select_entries(model: type[Expense] | type[TimeEntry], query: ExportQuery) -> ExportSelect:
    return (
        select(
            model.id,
            model.date,
            User.display_name.label("person"),
            User.email,
            Project.name.label("project"),
            Customer.name.label("customer"),
            model.billable,
            model.state,
            model.invoiced_at.is_not(None).label("invoiced"),
            model.attributes,
        )
        .select_from(model)
        .join(User, User.id == model.user_id)
        .join(Project, Project.id == model.project_id)
        .outerjoin(Customer, Customer.id == Project.customer_id)
        .where(
            *build_equality_filter(model.project_id, query.project_id),
            *build_equality_filter(model.user_id, query.user_id),
            *build_date_filter(model.date, query),
            *([model.state.in_(query.state)] if query.state else []),
        )
        .order_by(model.date, model.id)
    )


def select_projects(caller: Caller, query: ExportQuery) -> ExportSelect:
    return (
        select(
            Project.id,
            Project.name.label("projectName"),
            Branch.name.label("branch"),
            Project.type.label("projectType"),
            Customer.name.label("customer"),
            Project.status,
            Project.budget,
            Project.budget_includes_time.label("budgetIncludesTime"),
            Project.budget_minutes.label("budgetMinutes"),
            Project.attributes,
        )
        .select_from(Project)
        .join(Branch, Branch.id == Project.branch_id)
        .outerjoin(Customer, Customer.id == Project.customer_id)
        .where(build_project_scope(caller), *build_equality_filter(Project.id, query.project_id))
        .order_by(Project.name, Project.id)
    )


def select_tasks(caller: Caller, query: ExportQuery) -> ExportSelect:
    return (
        select(
            Task.id,
            Task.title,
            Project.name.label("project"),
            User.display_name.label("assignee"),
            TaskStatus.name.label("status"),
            Task.billable,
            Task.due_date.label("dueDate"),
            Task.attributes,
        )
        .select_from(Task)
        .join(Project, Project.id == Task.project_id)
        .join(TaskStatus, TaskStatus.id == Task.status_id)
        .outerjoin(User, User.id == Task.assignee_id)
        .where(
            build_project_scope(caller),
            *build_equality_filter(Task.project_id, query.project_id),
            *build_equality_filter(Task.assignee_id, query.user_id),
        )
        .order_by(Project.name, Task.id)
    )


def select_customers(caller: Caller, query: ExportQuery) -> ExportSelect:
    return (
        select(Customer.id, Customer.name, Customer.email)
        .where(Customer.organization_id == caller.organization_id)
        .order_by(Customer.name, Customer.id)
    )


def select_fx_rates(caller: Caller, query: ExportQuery) -> ExportSelect:
    return (
        select(
            FxRate.id,
            FxRate.date,
            FxRate.base,
            FxRate.quote,
            FxRate.rate.label("fxRate"),
            FxRate.source,
        )
        .where(
            FxRate.organization_id == caller.organization_id, *build_date_filter(FxRate.date, query)
        )
        .order_by(FxRate.date, FxRate.base, FxRate.quote)
    )


def build_equality_filter(
    column: InstrumentedAttribute[Any], value: object
) -> list[ColumnElement[bool]]:
    return [] if value is None else [column == value]


def build_date_filter(
    column: InstrumentedAttribute[Any], query: ExportQuery
) -> list[ColumnElement[bool]]:
    return [
        *([column >= query.start_date] if query.start_date else []),
        *([column <= query.end_date] if query.end_date else []),
    ]


SELECT_BUILDERS: dict[CsvEntity, Callable[[Caller, ExportQuery], ExportSelect]] = {
    CsvEntity.EXPENSE: select_expenses,
    CsvEntity.TIME: select_time_entries,
    CsvEntity.PROJECT: select_projects,
    CsvEntity.TASK: select_tasks,
    CsvEntity.CUSTOMER: select_customers,
    CsvEntity.FX_RATE: select_fx_rates,
}


def select_export(caller: Caller, query: ExportQuery) -> ExportSelect:
    return SELECT_BUILDERS[query.entity](caller, query)
