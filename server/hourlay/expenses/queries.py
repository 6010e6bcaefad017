"""Reads expenses for responses."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session, aliased

from hourlay.access.caller import Caller, require_entry_reader
from hourlay.access.resolver import list_approvers
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import build_attribute_conditions
from hourlay.errors import NotFoundError
from hourlay.expenses import schemas
from hourlay.expenses.flags import find_expense_flags
from hourlay.expenses.models import Expense, ExpenseReceipt
from hourlay.expenses.scope import (
    build_expense_scope,
    build_owed_condition,
    select_branch_id,
)
from hourlay.lookups.models import Lookup, LookupKind
from hourlay.pagination import fetch_page
from hourlay.projects.models import Project
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.service import list_history

USAGE_SAMPLE_SIZE = 200
# Left to choose, MySQL and MariaDB ignore an upper bound on the date, such as a cursor's, and read
# from the newest row down to it.
DATE_INDEX_HINT = (
    "FORCE INDEX (ix_expenses_organization_id_date, ix_expenses_user_id_date,"
    " ix_expenses_project_id_date)"
)

ExpenseType, Merchant, PaymentType, Location = (aliased(Lookup) for _ in range(4))

EXPENSES_WITH_NAMES = (
    select(
        Expense.__table__,
        User.display_name.label("user_name"),
        User.active.label("user_active"),
        Project.name.label("project_name"),
        Project.branch_id,
        ExpenseType.name.label("type_name"),
        ExpenseType.icon.label("type_icon"),
        Merchant.name.label("merchant_name"),
        PaymentType.name.label("payment_type_name"),
        Location.name.label("location_name"),
    )
    .join(User, User.id == Expense.user_id)
    .join(Project, Project.id == Expense.project_id)
    .join(ExpenseType, ExpenseType.id == Expense.type_id)
    .outerjoin(Merchant, Merchant.id == Expense.merchant_id)
    .outerjoin(PaymentType, PaymentType.id == Expense.payment_type_id)
    .outerjoin(Location, Location.id == Expense.location_id)
)


def list_expenses(
    session: Session, caller: Caller, query: schemas.ExpenseQuery
) -> schemas.ExpensePage:
    require_entry_reader(caller, Entity.EXPENSE)
    # Paging without joins lets MySQL read an index in order and stop at the limit.
    statement = select(Expense.date, Expense.id).where(
        build_expense_scope(caller), *build_filter_conditions(session, caller, query)
    )
    # These filters have narrower indexes of their own.
    if not (query.state or query.owed or query.reimbursement_id):
        statement = statement.with_hint(Expense, DATE_INDEX_HINT)
    rows, next_cursor = fetch_page(
        session, statement, query, [Expense.date, Expense.id], descending=True
    )
    items = describe_expenses(session, caller, [row.id for row in rows])
    return schemas.ExpensePage(items=items, next_cursor=next_cursor)


def build_filter_conditions(
    session: Session, caller: Caller, query: schemas.ExpenseQuery
) -> list[ColumnElement[bool]]:
    equalities = [
        (Expense.user_id, query.user_id),
        (Expense.project_id, query.project_id),
        (select_branch_id(), query.branch_id),
        (Expense.type_id, query.type_id),
        (Expense.billable, query.billable),
        (Expense.reimbursement_id, query.reimbursement_id),
    ]
    conditions = [column == value for column, value in equalities if value is not None]
    if query.state:
        conditions.append(Expense.state.in_(query.state))
    if query.start_date:
        conditions.append(Expense.date >= query.start_date)
    if query.end_date:
        conditions.append(Expense.date <= query.end_date)
    if query.owed:
        conditions.append(build_owed_condition())
    if query.search:
        conditions.append(build_search_condition(caller, query.search))
    return conditions + build_attribute_conditions(
        session,
        caller.organization_id,
        AttributeEntity.EXPENSE,
        Expense.attributes,
        query.attribute,
    )


def build_search_condition(caller: Caller, search: str) -> ColumnElement[bool]:
    merchant_ids = select(Lookup.id).where(
        Lookup.organization_id == caller.organization_id,
        Lookup.kind == LookupKind.MERCHANT,
        Lookup.name.icontains(search, autoescape=True),
    )
    return or_(
        Expense.merchant_id.in_(merchant_ids), Expense.note.icontains(search, autoescape=True)
    )


def describe_expenses(
    session: Session, caller: Caller, expense_ids: Sequence[UUID]
) -> list[schemas.Expense]:
    """Return the expenses in the order of `expense_ids`, whose scope the caller has checked."""
    rows = session.execute(EXPENSES_WITH_NAMES.where(Expense.id.in_(expense_ids))).mappings()
    rows_by_id = {row["id"]: row for row in rows}
    receipt_keys = list_receipt_keys(session, expense_ids)
    flags = find_expense_flags(session, caller.organization_id, expense_ids)
    return [
        schemas.Expense.model_validate(
            {
                **rows_by_id[expense_id],
                "receipt_keys": receipt_keys[expense_id],
                "flags": flags[expense_id],
            }
        )
        for expense_id in expense_ids
        # A concurrent request may have deleted it.
        if expense_id in rows_by_id
    ]


def list_receipt_keys(session: Session, expense_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    rows = session.execute(
        select(ExpenseReceipt.expense_id, ExpenseReceipt.receipt_key)
        .where(ExpenseReceipt.expense_id.in_(expense_ids))
        .order_by(ExpenseReceipt.position)
    )
    keys_by_expense_id: dict[UUID, list[UUID]] = defaultdict(list)
    for expense_id, receipt_key in rows:
        keys_by_expense_id[expense_id].append(receipt_key)
    return keys_by_expense_id


def get_expense(session: Session, caller: Caller, expense_id: UUID) -> schemas.ExpenseDetail:
    require_entry_reader(caller, Entity.EXPENSE)
    visible_id = session.scalar(
        select(Expense.id).where(Expense.id == expense_id, build_expense_scope(caller))
    )
    if visible_id is None:
        raise NotFoundError("Expense", expense_id)
    return describe_expense_detail(session, caller, expense_id)


def describe_expense(session: Session, caller: Caller, expense_id: UUID) -> schemas.Expense:
    # The query below selects table columns, which does not flush pending changes.
    session.flush()
    expenses = describe_expenses(session, caller, [expense_id])
    if not expenses:
        raise NotFoundError("Expense", expense_id)
    return expenses[0]


def describe_expense_detail(
    session: Session, caller: Caller, expense_id: UUID
) -> schemas.ExpenseDetail:
    expense = describe_expense(session, caller, expense_id)
    return schemas.ExpenseDetail(
        **dict(expense),
        history=list_history(session, expense_id),
        lacks_approver=expense.state == ApprovalState.SUBMITTED
        and not has_approver(session, caller.organization_id, expense),
    )


def has_approver(session: Session, organization_id: UUID, expense: schemas.Expense) -> bool:
    return any(
        user.user_id != expense.user_id
        and user.has_permission(Entity.EXPENSE, Action.APPROVE)
        and user.can_access_branch(expense.branch_id)
        for user in list_approvers(session, organization_id)
    )


def list_usage(session: Session, caller: Caller) -> schemas.ExpenseUsageList:
    """Group the caller's latest expenses by their choices, for prefilling and ordering pickers."""
    latest_expenses = (
        select(Expense.__table__)
        .where(Expense.user_id == caller.user_id, build_expense_scope(caller))
        .order_by(Expense.date.desc(), Expense.id.desc())
        .limit(USAGE_SAMPLE_SIZE)
        .subquery()
    )
    choices = [
        latest_expenses.c[name] for name in schemas.ExpenseUsage.model_fields if name != "use_count"
    ]
    rows = session.execute(
        select(*choices, func.count().label("use_count"))
        .group_by(*choices)
        .order_by(func.max(latest_expenses.c.id).desc())
    )
    return schemas.ExpenseUsageList(items=rows.all())
