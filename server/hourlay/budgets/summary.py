import datetime as dt
from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.budgets.forecast import build_spend_history, forecast_run_out_date
from hourlay.budgets.rules import can_view_spending
from hourlay.budgets.schemas import ProjectSummary
from hourlay.budgets.totals import (
    IS_COUNTED_EXPENSE,
    IS_COUNTED_TIME,
    compute_spending,
    load_totals,
)
from hourlay.budgets.usage import describe_budget_usage
from hourlay.clock import get_current_date
from hourlay.expenses.models import Expense
from hourlay.lookups.models import TaskStatus
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project, ProjectStatus
from hourlay.projects.scope import get_visible_project
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.permissions import Action, Entity


def get_project_summary(session: Session, caller: Caller, project_id: UUID) -> ProjectSummary:
    require_permission(caller, Entity.PROJECT, Action.VIEW)
    project = get_visible_project(session, caller, project_id)
    today = get_current_date(session.get_one(Organization, caller.organization_id).time_zone)

    totals = load_totals(session, [project_id], [project_id])[project_id]
    approved, submitted = totals.approved, totals.submitted
    usage = describe_budget_usage(caller, project, totals)
    spending = compute_spending(project, totals) if can_view_spending(caller, project) else None
    daily_amounts = load_daily_amounts(session, project) if spending else {}
    can_view_rates = caller.can_view_rates()
    task_counts = count_tasks_by_closed(session, project_id)

    return ProjectSummary(
        budget_status=usage.status,
        budget_usage=usage,
        spent_amount=spending.spent_amount if spending else None,
        approved_amount=spending.approved_amount if spending else None,
        submitted_amount=spending.submitted_amount if spending else None,
        spend_history=build_spend_history(daily_amounts, today),
        run_out_date=(
            forecast_run_out_date(daily_amounts, project.budget, today)
            if project.budget and project.status == ProjectStatus.ACTIVE
            else None
        ),
        expense_amount=approved.expense_amount + submitted.expense_amount,
        total_minutes=approved.minutes + submitted.minutes,
        billable_minutes=approved.billable_minutes + submitted.billable_minutes,
        billable_amount=approved.time_amount + submitted.time_amount if can_view_rates else None,
        task_count=sum(task_counts.values()),
        closed_task_count=task_counts.get(True, 0),
        has_entries=has_entries(session, project_id),
    )


def load_daily_amounts(session: Session, project: Project) -> dict[dt.date, Decimal]:
    """Return what counts toward the budget on each date that has any such spend."""
    statements = [
        select(Expense.date, func.sum(Expense.base_amount))
        .where(Expense.project_id == project.id, IS_COUNTED_EXPENSE)
        .group_by(Expense.date)
    ]
    if project.budget_includes_time:
        statements.append(
            select(TimeEntry.date, func.sum(TimeEntry.billable_amount))
            .where(TimeEntry.project_id == project.id, IS_COUNTED_TIME)
            .group_by(TimeEntry.date)
        )
    daily_amounts: defaultdict[dt.date, Decimal] = defaultdict(Decimal)
    for statement in statements:
        for date, amount in session.execute(statement):
            if amount:
                daily_amounts[date] += amount
    return daily_amounts


def count_tasks_by_closed(session: Session, project_id: UUID) -> dict[bool, int]:
    rows = session.execute(
        select(TaskStatus.closed, func.count())
        .join(Task, Task.status_id == TaskStatus.id)
        .where(Task.project_id == project_id)
        .group_by(TaskStatus.closed)
    )
    return dict(rows.all())


def has_entries(session: Session, project_id: UUID) -> bool:
    has_expense = exists().where(Expense.project_id == project_id)
    has_time = exists().where(TimeEntry.project_id == project_id)
    return bool(session.scalar(select(or_(has_expense, has_time))))
