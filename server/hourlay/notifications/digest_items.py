"""The expenses and timesheets that were submitted or decided in a digest's window."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from hourlay.access.caller import Caller
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_decidable_expense_condition
from hourlay.lookups.models import Lookup
from hourlay.mail.formatting import format_day, format_duration, format_money
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.scope import build_decidable_timesheet_condition
from hourlay.users.models import User
from hourlay.workflow.models import ApprovalState


@dataclass(frozen=True)
class Window:
    start: dt.datetime
    end: dt.datetime

    def build_condition(
        self, column: InstrumentedAttribute[dt.datetime | None]
    ) -> ColumnElement[bool]:
        return and_(column >= self.start, column < self.end)


@dataclass(frozen=True)
class DigestItem:
    title: str
    value: str
    owner_name: str
    state: ApprovalState
    reason: str | None


def list_submitted_items(
    session: Session, caller: Caller, window: Window, currency: str
) -> list[DigestItem]:
    """Return the items submitted in `window` that still wait for the caller's decision."""
    timesheet_condition = and_(
        build_decidable_timesheet_condition(caller), window.build_condition(Timesheet.submitted_at)
    )
    expense_condition = and_(
        build_decidable_expense_condition(caller), window.build_condition(Expense.submitted_at)
    )
    timesheets = list_timesheets(session, timesheet_condition)
    return timesheets + list_expenses(session, expense_condition, currency)


def list_decided_items(
    session: Session, caller: Caller, window: Window, currency: str
) -> list[DigestItem]:
    """Return the caller's own items that were approved or denied in `window`."""
    timesheet_condition = and_(
        Timesheet.user_id == caller.user_id, window.build_condition(Timesheet.decided_at)
    )
    expense_condition = and_(
        Expense.user_id == caller.user_id, window.build_condition(Expense.decided_at)
    )
    timesheets = list_timesheets(session, timesheet_condition)
    return timesheets + list_expenses(session, expense_condition, currency)


def list_timesheets(session: Session, condition: ColumnElement[bool]) -> list[DigestItem]:
    minutes = select(func.sum(TimeEntry.minutes)).where(TimeEntry.timesheet_id == Timesheet.id)
    rows = session.execute(
        select(Timesheet, User.display_name, minutes.scalar_subquery())
        .join(User, User.id == Timesheet.user_id)
        .where(condition)
        .order_by(Timesheet.week_start, Timesheet.id)
    )
    return [
        DigestItem(
            title=f"Timesheet · week of {format_day(timesheet.week_start)}",
            value=format_duration(int(total_minutes or 0)),
            owner_name=owner_name,
            state=timesheet.state,
            reason=timesheet.reason,
        )
        for timesheet, owner_name, total_minutes in rows
    ]


def list_expenses(
    session: Session, condition: ColumnElement[bool], currency: str
) -> list[DigestItem]:
    rows = session.execute(
        select(Expense, User.display_name, Lookup.name)
        .join(User, User.id == Expense.user_id)
        .join(Lookup, Lookup.id == func.coalesce(Expense.merchant_id, Expense.type_id))
        .where(condition, ~Expense.imported)
        .order_by(Expense.date, Expense.id)
    )
    return [
        DigestItem(
            title=f"{merchant_or_type} · {format_day(expense.date)}",
            value=format_money(expense.base_amount, currency) if expense.base_amount else "",
            owner_name=owner_name,
            state=expense.state,
            reason=expense.reason,
        )
        for expense, owner_name, merchant_or_type in rows
    ]
