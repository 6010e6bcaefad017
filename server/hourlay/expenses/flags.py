"""Points that deserve a second look before an expense is submitted or approved."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import Session, aliased

from hourlay.expenses.models import Expense, ExpenseReceipt
from hourlay.expenses.schemas import ExpenseFlag
from hourlay.lookups.models import Lookup
from hourlay.organizations.models import Organization
from hourlay.workflow.models import COUNTED_STATES, EDITABLE_STATES, ApprovalState

MAX_RATE_AGE_DAYS = 30


def build_duplicate_condition() -> ColumnElement[bool]:
    """Match when the same amount was claimed on the same date, by the owner or for one bill."""
    other = aliased(Expense)
    has_same_owner = other.user_id == Expense.user_id
    is_same_bill = and_(
        other.project_id == Expense.project_id, other.merchant_id == Expense.merchant_id
    )
    return exists().where(
        other.organization_id == Expense.organization_id,
        other.amount == Expense.amount,
        other.date == Expense.date,
        other.currency == Expense.currency,
        other.is_mileage == Expense.is_mileage,
        other.id != Expense.id,
        or_(
            and_(other.state.in_(COUNTED_STATES), or_(has_same_owner, is_same_bill)),
            # Drafts are private, so one is compared only with its owner's other drafts.
            and_(
                has_same_owner,
                other.state.in_(EDITABLE_STATES),
                Expense.state == ApprovalState.DRAFT,
            ),
        ),
    )


FLAG_CONDITIONS: dict[ExpenseFlag, ColumnElement[bool]] = {
    ExpenseFlag.POSSIBLE_DUPLICATE: build_duplicate_condition(),
    ExpenseFlag.RECEIPT_MISSING: and_(
        ~Expense.is_mileage,
        Expense.base_amount > Organization.receipt_threshold,
        ~exists().where(ExpenseReceipt.expense_id == Expense.id),
    ),
    ExpenseFlag.OVER_LIMIT: Expense.base_amount > Lookup.limit_amount,
    ExpenseFlag.TYPED_RATE: Expense.fx_rate_typed.is_(True),
    ExpenseFlag.STALE_RATE: func.datediff(Expense.date, Expense.fx_rate_date) > MAX_RATE_AGE_DAYS,
    ExpenseFlag.CHANGED_MILEAGE_RATE: Expense.rate_changed.is_(True),
}

FLAGS_OF_UNAPPROVED_EXPENSES = (
    select(Expense.id, *(condition.label(flag) for flag, condition in FLAG_CONDITIONS.items()))
    .join(Organization, Organization.id == Expense.organization_id)
    .join(Lookup, Lookup.id == Expense.type_id)
    .where(Expense.state != ApprovalState.APPROVED)
)


def find_expense_flags(
    session: Session, organization_id: UUID, expense_ids: Collection[UUID]
) -> dict[UUID, list[ExpenseFlag]]:
    """Return the flags of each id, in one query. An approved expense has none."""
    rows = session.execute(
        FLAGS_OF_UNAPPROVED_EXPENSES.where(
            Expense.organization_id == organization_id, Expense.id.in_(expense_ids)
        )
    )
    flags_by_id = {row.id: [flag for flag in ExpenseFlag if getattr(row, flag)] for row in rows}
    return {expense_id: flags_by_id.get(expense_id, []) for expense_id in expense_ids}
