from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hourlay.expenses.schemas import Expense
from hourlay.pagination import Page, PageQuery
from hourlay.projects.schemas import BudgetUsage
from hourlay.schemas import ApiModel, DecimalString
from hourlay.time_tracking.schemas import TimesheetSummary
from hourlay.workflow.schemas import MAX_BATCH_SIZE, Approval


class ApprovalKind(StrEnum):
    EXPENSE = "expense"
    TIMESHEET = "timesheet"


class ApprovalQuery(PageQuery):
    kind: ApprovalKind | None = None


class ApprovalItem(ApiModel):
    """An item that waits for the caller's decision. The field named by `kind` is set."""

    kind: ApprovalKind
    id: UUID
    version: int
    expense: Expense | None = None
    timesheet: TimesheetSummary | None = None


class ApprovalPage(Page[ApprovalItem]):
    pass


class ApprovalSummary(ApiModel):
    expense_count: int
    timesheet_count: int
    expense_amount: DecimalString


class ApprovalWarnings(ApiModel):
    # Budgets at 90% or more, of projects that have an item in the caller's queue.
    budgets: list[BudgetUsage]
    # The caller's own submitted items that nobody else can decide.
    undecidable_count: int


class BatchApprovalItem(Approval):
    kind: ApprovalKind
    id: UUID


class BatchApproval(ApiModel):
    items: list[BatchApprovalItem] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ApprovalRefusal(ApiModel):
    id: UUID
    code: str


class BatchApprovalResult(ApiModel):
    approved_ids: list[UUID]
    refusals: list[ApprovalRefusal]
