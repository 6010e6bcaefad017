import datetime as dt

from pydantic import Field

from hourlay.approvals.schemas import ApprovalSummary
from hourlay.schemas import ApiModel, DecimalString
from hourlay.tasks.schemas import TaskSummary
from hourlay.time_tracking.schemas import RecentWork, TimeEntry


class UnsubmittedExpenses(ApiModel):
    draft_count: int = 0
    draft_amount: DecimalString = Field(description="In the base currency.")
    denied_count: int = 0


class UnsubmittedWeek(ApiModel):
    week_start: dt.date
    minutes: int
    is_denied: bool
    reason: str | None = Field(description="Why the week was denied or reopened.")


class Home(ApiModel):
    """Each part is empty when the caller lacks the permission to view it."""

    has_projects: bool
    week_entries: list[TimeEntry] = Field(description="The caller's entries of the current week.")
    recent_work: list[RecentWork]
    unsubmitted_weeks: list[UnsubmittedWeek] = Field(
        description="Denied weeks, then earlier weeks with drafts; the latest first."
    )
    tasks: list[TaskSummary] = Field(description="The caller's next open tasks by due date.")
    expenses: UnsubmittedExpenses
    approvals: ApprovalSummary
