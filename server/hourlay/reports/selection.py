"""Which time entries and expenses a report covers."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, literal

from hourlay.access.caller import Caller
from hourlay.expenses.models import Expense
from hourlay.projects.models import Project, ProjectType
from hourlay.projects.scope import select_project_ids
from hourlay.reports.schemas import ReportFilter, ReportType
from hourlay.time_tracking.models import TimeEntry, TimeKind
from hourlay.workflow.models import COUNTED_STATES, ApprovalState

EntryModel = type[TimeEntry] | type[Expense]


@dataclass(frozen=True)
class EntrySelection:
    """The rows of one table that a report covers, and the columns that it sums."""

    model: EntryModel
    condition: ColumnElement[bool]
    minutes: SQLColumnExpression[int]
    amount: SQLColumnExpression[Decimal | None]


def select_entries(caller: Caller, report_filter: ReportFilter) -> list[EntrySelection]:
    """Return a selection for each table that the report's type includes, time first."""
    selections = []
    if report_filter.type != ReportType.EXPENSE:
        condition = and_(
            build_entry_condition(TimeEntry, caller, report_filter),
            TimeEntry.kind == TimeKind.BUSINESS,
        )
        selections.append(
            EntrySelection(TimeEntry, condition, TimeEntry.minutes, TimeEntry.billable_amount)
        )
    if report_filter.type != ReportType.TIME:
        condition = build_entry_condition(Expense, caller, report_filter)
        selections.append(EntrySelection(Expense, condition, literal(0), Expense.base_amount))
    return selections


def build_entry_condition(
    model: EntryModel, caller: Caller, report_filter: ReportFilter
) -> ColumnElement[bool]:
    states = COUNTED_STATES if report_filter.include_submitted else (ApprovalState.APPROVED,)
    conditions: list[ColumnElement[bool]] = [
        model.project_id.in_(select_reported_project_ids(caller, report_filter)),
        model.state.in_(states),
    ]
    if report_filter.start_date:
        conditions.append(model.date >= report_filter.start_date)
    if report_filter.end_date:
        conditions.append(model.date <= report_filter.end_date)
    if report_filter.user_id:
        conditions.append(model.user_id == report_filter.user_id)
    if report_filter.uninvoiced_only:
        conditions += [build_invoiceable_condition(model), model.invoiced_at.is_(None)]
    return and_(*conditions)


def build_invoiceable_condition(model: EntryModel) -> ColumnElement[bool]:
    return and_(model.billable, ~model.imported)


def select_reported_project_ids(caller: Caller, report_filter: ReportFilter) -> Select[UUID]:
    project_ids = select_project_ids(caller)
    if report_filter.project_id:
        project_ids = project_ids.where(Project.id == report_filter.project_id)
    if report_filter.branch_id:
        project_ids = project_ids.where(Project.branch_id == report_filter.branch_id)
    if report_filter.uninvoiced_only:
        project_ids = project_ids.where(Project.type == ProjectType.CUSTOMER)
    return project_ids
