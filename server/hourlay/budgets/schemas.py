import datetime as dt

from hourlay.projects.models import ProjectStatus
from hourlay.projects.schemas import BudgetStatus, BudgetUsage
from hourlay.schemas import ApiModel, DecimalString


class BudgetQuery(ApiModel):
    status: ProjectStatus = ProjectStatus.ACTIVE


class BudgetUsageList(ApiModel):
    items: list[BudgetUsage]


class SpendPoint(ApiModel):
    date: dt.date
    # Everything spent up to and including `date`.
    cumulative_amount: DecimalString


class ProjectSummary(ApiModel):
    """Totals of a project's submitted and approved entries, without personal time."""

    budget_status: BudgetStatus
    budget_usage: BudgetUsage
    # Expenses, and billable time if the budget includes it. These three are null, and
    # `spend_history` is empty, where they would reveal hourly rates to the caller.
    spent_amount: DecimalString | None
    approved_amount: DecimalString | None
    submitted_amount: DecimalString | None
    spend_history: list[SpendPoint]
    # When the budget runs out at the recent pace. Null without enough data.
    run_out_date: dt.date | None
    expense_amount: DecimalString
    total_minutes: int
    billable_minutes: int
    # Null without view on report.
    billable_amount: DecimalString | None
    task_count: int
    closed_task_count: int
    # Whether any entry, a draft included, prevents deleting the project.
    has_entries: bool
