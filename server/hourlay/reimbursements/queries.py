"""Reads what is owed and what was paid, within the expenses that the caller may see."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_entry_reader
from hourlay.errors import NotFoundError
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_expense_scope, build_owed_condition
from hourlay.money import ZERO_AMOUNT
from hourlay.pagination import PageQuery, fetch_page
from hourlay.reimbursements import schemas
from hourlay.reimbursements.models import Reimbursement
from hourlay.users.models import User
from hourlay.users.permissions import Entity


def summarize_owed(session: Session, caller: Caller) -> schemas.OwedSummary:
    require_entry_reader(caller, Entity.EXPENSE)
    rows = session.execute(select_person_amounts(caller, build_owed_condition()))
    people = [schemas.PersonAmount.model_validate(row) for row in rows]
    return schemas.OwedSummary(amount=sum_amounts(people), people=people)


def list_reimbursements(
    session: Session, caller: Caller, query: PageQuery
) -> schemas.ReimbursementPage:
    require_entry_reader(caller, Entity.EXPENSE)
    sort_columns = [Reimbursement.paid_on, Reimbursement.id]
    rows, next_cursor = fetch_page(
        session, select_reimbursements(caller), query, sort_columns, descending=True
    )
    items = describe_reimbursements(session, caller, rows)
    return schemas.ReimbursementPage(items=items, next_cursor=next_cursor)


def get_reimbursement(
    session: Session, caller: Caller, reimbursement_id: UUID
) -> schemas.Reimbursement:
    require_entry_reader(caller, Entity.EXPENSE)
    statement = select_reimbursements(caller).where(Reimbursement.id == reimbursement_id)
    rows = session.execute(statement).all()
    if not rows:
        raise NotFoundError("Reimbursement", reimbursement_id)
    return describe_reimbursements(session, caller, rows)[0]


def select_reimbursements(caller: Caller) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Reimbursement.id,
            Reimbursement.paid_on,
            Reimbursement.reference,
            User.display_name.label("recorded_by_name"),
        )
        .join(User, User.id == Reimbursement.recorded_by_id)
        .where(
            Reimbursement.organization_id == caller.organization_id,
            exists().where(
                Expense.reimbursement_id == Reimbursement.id, build_expense_scope(caller)
            ),
        )
    )


def select_person_amounts(
    caller: Caller, condition: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Expense.reimbursement_id,
            User.id.label("user_id"),
            User.display_name.label("user_name"),
            User.photo_key.label("user_photo_key"),
            func.sum(Expense.base_amount).label("amount"),
            func.count().label("expense_count"),
            func.min(Expense.date).label("oldest_date"),
        )
        .join(User, User.id == Expense.user_id)
        .where(build_expense_scope(caller), condition)
        .group_by(Expense.reimbursement_id, User.id, User.display_name, User.photo_key)
        .order_by(User.display_name, User.id)
    )


def describe_reimbursements(
    session: Session, caller: Caller, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[schemas.Reimbursement]:
    people_by_id: dict[UUID, list[schemas.PersonAmount]] = defaultdict(list)
    is_listed = Expense.reimbursement_id.in_([row.id for row in rows])
    for person in session.execute(select_person_amounts(caller, is_listed)):
        people_by_id[person.reimbursement_id].append(schemas.PersonAmount.model_validate(person))
    return [
        schemas.Reimbursement(
            **row._asdict(), amount=sum_amounts(people_by_id[row.id]), people=people_by_id[row.id]
        )
        for row in rows
    ]


def sum_amounts(people: Iterable[schemas.PersonAmount]) -> Decimal:
    return sum((person.amount for person in people), ZERO_AMOUNT)
