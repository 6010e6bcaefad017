"""What an approver should know beside the queue. Kept apart because it sums whole projects."""

from sqlalchemy import false, func, not_, or_, select, union
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.resolver import list_approvers
from hourlay.approvals.permissions import require_approver
from hourlay.approvals.schemas import ApprovalWarnings
from hourlay.budgets.usage import list_budget_usages
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_decidable_expense_condition
from hourlay.projects.models import Project
from hourlay.projects.schemas import BudgetStatus, BudgetUsage
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.scope import build_decidable_timesheet_condition
from hourlay.workflow.models import ApprovalState


def get_approval_warnings(session: Session, caller: Caller) -> ApprovalWarnings:
    require_approver(caller)
    return ApprovalWarnings(
        budgets=list_queue_budget_warnings(session, caller),
        undecidable_count=count_undecidable_items(session, caller),
    )


def list_queue_budget_warnings(session: Session, caller: Caller) -> list[BudgetUsage]:
    # Fetched first: as a subquery of the union, MySQL tests it against every time entry.
    timesheet_ids = session.scalars(
        select(Timesheet.id).where(build_decidable_timesheet_condition(caller))
    ).all()
    project_ids = session.scalars(
        union(
            select(Expense.project_id).where(build_decidable_expense_condition(caller)),
            select(TimeEntry.project_id).where(TimeEntry.timesheet_id.in_(timesheet_ids)),
        )
    ).all()
    usages = list_budget_usages(session, caller, Project.id.in_(project_ids))
    return [usage for usage in usages if usage.status != BudgetStatus.OK]


def count_undecidable_items(session: Session, caller: Caller) -> int:
    users = list_approvers(session, caller.organization_id)
    expense_count = select(func.count(Expense.id)).where(
        Expense.user_id == caller.user_id,
        Expense.state == ApprovalState.SUBMITTED,
        not_(or_(false(), *map(build_decidable_expense_condition, users))),
    )
    timesheet_count = select(func.count(Timesheet.id)).where(
        Timesheet.user_id == caller.user_id,
        Timesheet.state == ApprovalState.SUBMITTED,
        not_(or_(false(), *map(build_decidable_timesheet_condition, users))),
    )
    return session.scalars(expense_count).one() + session.scalars(timesheet_count).one()
