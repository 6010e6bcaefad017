from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.errors import ConflictError, IdConflictError
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_expense_scope, build_owed_condition
from hourlay.records import require_references
from hourlay.reimbursements.models import Reimbursement
from hourlay.reimbursements.schemas import ReimbursementCreate
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity


def record_reimbursement(session: Session, caller: Caller, values: ReimbursementCreate) -> UUID:
    """Mark everything owed to `values.user_ids` as paid, and return the reimbursement's id."""
    require_permission(caller, Entity.EXPENSE, Action.APPROVE)
    require_references(session, User, caller.organization_id, values.user_ids, "userIds")
    if repeated := find_repeated_create(session, caller, Reimbursement, values.id):
        if repeated.recorded_by_id != caller.user_id:
            raise IdConflictError(repeated.id)
        return repeated.id

    # A concurrent payment waits for these locks, and then finds the expenses no longer owed.
    expenses = session.execute(
        select(Expense.id, Expense.base_amount)
        .where(
            build_expense_scope(caller),
            build_owed_condition(),
            Expense.user_id.in_(values.user_ids),
        )
        .with_for_update()
    ).all()
    owed_amount = sum(expense.base_amount for expense in expenses)
    if not expenses or owed_amount != values.expected_amount:
        raise ConflictError(
            "owed_amount_changed",
            f"expectedAmount is {values.expected_amount}, and {owed_amount} is owed.",
        )

    reimbursement = Reimbursement(
        id=values.id,
        organization_id=caller.organization_id,
        paid_on=values.paid_on,
        reference=values.reference,
        recorded_by_id=caller.user_id,
    )
    session.add(reimbursement)
    session.flush()
    session.execute(
        update(Expense)
        .where(Expense.id.in_([expense.id for expense in expenses]))
        .values(reimbursement_id=reimbursement.id)
    )
    mark_changed(session, caller.organization_id, Resource.REIMBURSEMENTS, Resource.EXPENSES)
    return reimbursement.id
