from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.approvals.schemas import ApprovalSummary
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_decidable_expense_condition
from hourlay.time_tracking.models import Timesheet
from hourlay.time_tracking.scope import build_decidable_timesheet_condition


def get_approval_summary(session: Session, caller: Caller) -> ApprovalSummary:
    """Count what waits for the caller's decision. All zeros for a caller who cannot approve."""
    timesheet_count = (
        select(func.count(Timesheet.id))
        .where(build_decidable_timesheet_condition(caller))
        .scalar_subquery()
    )
    row = session.execute(
        select(
            func.count(Expense.id).label("expense_count"),
            func.coalesce(func.sum(Expense.base_amount), 0).label("expense_amount"),
            timesheet_count.label("timesheet_count"),
        ).where(build_decidable_expense_condition(caller))
    ).one()
    return ApprovalSummary.model_validate(row)
