"""Sums of the entries that count toward a project: submitted or approved, and never personal."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from hourlay.expenses.models import Expense
from hourlay.money import ZERO_AMOUNT
from hourlay.projects.models import Project
from hourlay.projects.schemas import Spending
from hourlay.time_tracking.models import TimeEntry, TimeKind
from hourlay.workflow.models import COUNTED_STATES, ApprovalState

IS_COUNTED_EXPENSE = Expense.state.in_(COUNTED_STATES)
IS_COUNTED_TIME = and_(TimeEntry.state.in_(COUNTED_STATES), TimeEntry.kind == TimeKind.BUSINESS)


@dataclass
class StateTotals:
    expense_amount: Decimal = ZERO_AMOUNT
    time_amount: Decimal = ZERO_AMOUNT
    minutes: int = 0
    billable_minutes: int = 0


@dataclass
class ProjectTotals:
    approved: StateTotals = field(default_factory=StateTotals)
    submitted: StateTotals = field(default_factory=StateTotals)

    def get_state_totals(self, state: ApprovalState) -> StateTotals:
        return self.approved if state == ApprovalState.APPROVED else self.submitted


def load_totals(
    session: Session, expense_project_ids: Collection[UUID], time_project_ids: Collection[UUID]
) -> defaultdict[UUID, ProjectTotals]:
    """Sum the expenses of the first set of projects and the time of the second."""
    totals: defaultdict[UUID, ProjectTotals] = defaultdict(ProjectTotals)
    if expense_project_ids:
        for project_id, state, amount in session.execute(
            select(Expense.project_id, Expense.state, func.sum(Expense.base_amount))
            .where(Expense.project_id.in_(expense_project_ids), IS_COUNTED_EXPENSE)
            .group_by(Expense.project_id, Expense.state)
        ):
            totals[project_id].get_state_totals(state).expense_amount = amount or ZERO_AMOUNT
    if time_project_ids:
        for project_id, state, is_billable, minutes, amount in session.execute(
            select(
                TimeEntry.project_id,
                TimeEntry.state,
                TimeEntry.billable,
                func.sum(TimeEntry.minutes),
                func.sum(TimeEntry.billable_amount),
            )
            .where(TimeEntry.project_id.in_(time_project_ids), IS_COUNTED_TIME)
            .group_by(TimeEntry.project_id, TimeEntry.state, TimeEntry.billable)
        ):
            state_totals = totals[project_id].get_state_totals(state)
            state_totals.minutes += int(minutes)
            if is_billable:
                state_totals.billable_minutes = int(minutes)
                state_totals.time_amount = amount or ZERO_AMOUNT
    return totals


def compute_spending(project: Project, totals: ProjectTotals) -> Spending:
    approved_amount = totals.approved.expense_amount
    submitted_amount = totals.submitted.expense_amount
    if project.budget_includes_time:
        approved_amount += totals.approved.time_amount
        submitted_amount += totals.submitted.time_amount
    return Spending(
        spent_amount=approved_amount + submitted_amount,
        approved_amount=approved_amount,
        submitted_amount=submitted_amount,
    )
