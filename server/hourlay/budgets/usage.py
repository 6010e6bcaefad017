"""How much of its budgets a project has used, as one caller may see it."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.budgets.rules import can_view_spending, compute_budget_status, compute_used_percent
from hourlay.budgets.schemas import BudgetQuery, BudgetUsageList
from hourlay.budgets.totals import ProjectTotals, compute_spending, load_totals
from hourlay.projects.models import Project
from hourlay.projects.schemas import BudgetStatus, BudgetUsage, HoursBudgetUsage, MoneyBudgetUsage
from hourlay.projects.scope import build_project_scope
from hourlay.users.permissions import Action, Entity

STATUSES_BY_SEVERITY = [BudgetStatus.OK, BudgetStatus.WARNING, BudgetStatus.EXCEEDED]


def list_budgets(session: Session, caller: Caller, query: BudgetQuery) -> BudgetUsageList:
    require_permission(caller, Entity.PROJECT, Action.VIEW)
    return BudgetUsageList(
        items=list_budget_usages(session, caller, Project.status == query.status)
    )


def list_budget_usages(
    session: Session, caller: Caller, condition: ColumnElement[bool]
) -> list[BudgetUsage]:
    """Describe the caller's projects that match `condition` and have a budget, in 3 queries."""
    projects = list_budgeted_projects(session, build_project_scope(caller), condition)
    totals = load_budget_totals(session, projects)
    return [describe_budget_usage(caller, project, totals[project.id]) for project in projects]


def list_budgeted_projects(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Project]:
    has_budget = or_(Project.budget.is_not(None), Project.budget_minutes.is_not(None))
    return session.scalars(
        select(Project).where(has_budget, *conditions).order_by(Project.name_key, Project.id)
    ).all()


def load_budget_totals(
    session: Session, projects: Sequence[Project]
) -> defaultdict[UUID, ProjectTotals]:
    """Sum only the entries that the projects' budgets count."""
    return load_totals(
        session,
        [project.id for project in projects if project.budget],
        [
            project.id
            for project in projects
            if project.budget_includes_time or project.budget_minutes
        ],
    )


def describe_budget_usage(caller: Caller, project: Project, totals: ProjectTotals) -> BudgetUsage:
    money = describe_money_usage(caller, project, totals)
    hours = describe_hours_usage(project, totals)
    statuses = [usage.status for usage in (money, hours) if usage is not None]
    return BudgetUsage(
        project_id=project.id,
        project_name=project.name,
        status=max(statuses, key=STATUSES_BY_SEVERITY.index, default=BudgetStatus.OK),
        money=money,
        hours=hours,
    )


def describe_money_usage(
    caller: Caller, project: Project, totals: ProjectTotals
) -> MoneyBudgetUsage | None:
    if project.budget is None:
        return None
    spending = compute_spending(project, totals)
    used_percent = compute_used_percent(spending.spent_amount, project.budget)
    is_visible = can_view_spending(caller, project)
    return MoneyBudgetUsage(
        status=compute_budget_status(spending.spent_amount, project.budget),
        budget=project.budget,
        includes_time=project.budget_includes_time,
        used_percent=used_percent if is_visible else None,
        spending=spending if is_visible else None,
    )


def describe_hours_usage(project: Project, totals: ProjectTotals) -> HoursBudgetUsage | None:
    if project.budget_minutes is None:
        return None
    used_minutes = totals.approved.minutes + totals.submitted.minutes
    return HoursBudgetUsage(
        status=compute_budget_status(used_minutes, project.budget_minutes),
        budget_minutes=project.budget_minutes,
        used_percent=compute_used_percent(used_minutes, project.budget_minutes),
        approved_minutes=totals.approved.minutes,
        submitted_minutes=totals.submitted.minutes,
    )
