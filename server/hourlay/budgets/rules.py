from decimal import Decimal

from hourlay.access.caller import Caller
from hourlay.projects.models import Project
from hourlay.projects.schemas import BudgetStatus

WARNING_PERCENT = 90


def compute_used_percent(used: Decimal | int, budget: Decimal | int) -> int:
    """Round down, so that 90 appears only together with the warning."""
    return int(used * 100 // budget)


def compute_budget_status(used: Decimal | int, budget: Decimal | int) -> BudgetStatus:
    if used > budget:
        return BudgetStatus.EXCEEDED
    if compute_used_percent(used, budget) >= WARNING_PERCENT:
        return BudgetStatus.WARNING
    return BudgetStatus.OK


def can_view_spending(caller: Caller, project: Project) -> bool:
    """A total that includes billable time, divided by the hours, is an hourly rate."""
    return not project.budget_includes_time or caller.can_view_rates()
