from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.budgets.alerts import review_budgets
from hourlay.dependencies import SessionDep
from hourlay.expenses import decisions, drafts, queries, schemas, submissions
from hourlay.workflow.schemas import Approval, Denial, Reopening

router = APIRouter(prefix="/expenses", tags=["expenses"])


@router.get("")
def list_expenses(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.ExpenseQuery, Query()]
) -> schemas.ExpensePage:
    """The expenses that the caller may see, newest first."""
    return queries.list_expenses(session, caller, query)


@router.post("", status_code=201)
def create_expense(
    session: SessionDep, caller: CallerDep, values: schemas.ExpenseCreate
) -> schemas.Expense:
    expense = drafts.create_expense(session, caller, values)
    return queries.describe_expense(session, caller, expense.id)


@router.get("/usage")
def list_expense_usage(session: SessionDep, caller: CallerDep) -> schemas.ExpenseUsageList:
    """The choices in the caller's latest expenses, for prefilling forms and ordering pickers."""
    return queries.list_usage(session, caller)


@router.post("/submit")
def submit_expenses(
    session: SessionDep, caller: CallerDep, batch: schemas.ExpenseBatch
) -> schemas.ExpenseBatchResult:
    """Submit several expenses. One that is refused does not hold back the others."""
    expenses, refusals = submissions.submit_expenses(session, caller, batch.ids)
    project_ids = {expense.project_id for expense in expenses}
    return schemas.ExpenseBatchResult(
        submitted_ids=[expense.id for expense in expenses],
        refusals=refusals,
        budget_warnings=review_budgets(session, caller, project_ids),
    )


@router.get("/{expense_id}")
def get_expense(session: SessionDep, caller: CallerDep, expense_id: UUID) -> schemas.ExpenseDetail:
    return queries.get_expense(session, caller, expense_id)


@router.put("/{expense_id}")
def update_expense(
    session: SessionDep, caller: CallerDep, expense_id: UUID, values: schemas.ExpenseUpdate
) -> schemas.Expense:
    drafts.update_expense(session, caller, expense_id, values)
    return queries.describe_expense(session, caller, expense_id)


@router.delete("/{expense_id}", status_code=204)
def delete_expense(session: SessionDep, caller: CallerDep, expense_id: UUID) -> None:
    drafts.delete_expense(session, caller, expense_id)


@router.post("/{expense_id}/submit")
def submit_expense(
    session: SessionDep, caller: CallerDep, expense_id: UUID
) -> schemas.SubmittedExpense:
    expense = submissions.submit_expense(session, caller, expense_id)
    return schemas.SubmittedExpense(
        **dict(queries.describe_expense_detail(session, caller, expense_id)),
        budget_warnings=review_budgets(session, caller, {expense.project_id}),
    )


@router.post("/{expense_id}/withdraw")
def withdraw_expense(session: SessionDep, caller: CallerDep, expense_id: UUID) -> schemas.Expense:
    submissions.withdraw_expense(session, caller, expense_id)
    return queries.describe_expense(session, caller, expense_id)


@router.post("/{expense_id}/approve")
def approve_expense(
    session: SessionDep, caller: CallerDep, expense_id: UUID, approval: Approval
) -> schemas.Expense:
    decisions.approve_expense(session, caller, expense_id, approval)
    return queries.describe_expense(session, caller, expense_id)


@router.post("/{expense_id}/deny")
def deny_expense(
    session: SessionDep, caller: CallerDep, expense_id: UUID, denial: Denial
) -> schemas.Expense:
    decisions.deny_expense(session, caller, expense_id, denial)
    return queries.describe_expense(session, caller, expense_id)


@router.post("/{expense_id}/reopen")
def reopen_expense(
    session: SessionDep, caller: CallerDep, expense_id: UUID, reopening: Reopening
) -> schemas.Expense:
    decisions.reopen_expense(session, caller, expense_id, reopening)
    return queries.describe_expense(session, caller, expense_id)
