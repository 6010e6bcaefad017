"""Counts what is unfinished in a period, before an Administrator locks it."""

import datetime as dt
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_owed_condition
from hourlay.month_close.schemas import OpenItems, PersonOpenItems
from hourlay.reports.schemas import ReportFilter, ReportType
from hourlay.reports.selection import select_entries
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.models import User
from hourlay.workflow.models import EDITABLE_STATES, ApprovalState


def summarize_open_items(session: Session, caller: Caller, end_date: dt.date) -> OpenItems:
    expense_in_period = and_(
        Expense.organization_id == caller.organization_id, Expense.date <= end_date
    )
    time_in_period = and_(
        TimeEntry.user_id.in_(
            select(User.id).where(User.organization_id == caller.organization_id)
        ),
        TimeEntry.date <= end_date,
    )
    uninvoiced_time, uninvoiced_expenses = select_entries(
        caller, ReportFilter(type=ReportType.COMBINED, end_date=end_date, uninvoiced_only=True)
    )

    select_owed_amount = (
        select(func.coalesce(func.sum(Expense.base_amount), 0))
        .where(expense_in_period, build_owed_condition())
        # MySQL would choose the date index, and read every expense of the period from the table.
        .with_hint(Expense, "USE INDEX (ix_expenses_reimbursement)")
    )

    def fetch_total(function: ColumnElement[Any], *conditions: ColumnElement[bool]) -> Any:  # noqa: ANN401
        return session.scalar(select(function).where(*conditions)) or 0

    return OpenItems(
        people=list_unsubmitted(session, expense_in_period, time_in_period),
        submitted_expense_count=fetch_total(
            func.count(), expense_in_period, Expense.state == ApprovalState.SUBMITTED
        ),
        submitted_timesheet_count=fetch_total(
            func.count(TimeEntry.timesheet_id.distinct()),
            time_in_period,
            TimeEntry.state == ApprovalState.SUBMITTED,
        ),
        owed_amount=session.scalar(select_owed_amount),
        uninvoiced_expense_count=fetch_total(func.count(), uninvoiced_expenses.condition),
        uninvoiced_minutes=fetch_total(func.sum(TimeEntry.minutes), uninvoiced_time.condition),
    )


def list_unsubmitted(
    session: Session, expense_in_period: ColumnElement[bool], time_in_period: ColumnElement[bool]
) -> list[PersonOpenItems]:
    expense_counts = dict(
        session.execute(
            select(Expense.user_id, func.count())
            .where(expense_in_period, Expense.state.in_(EDITABLE_STATES))
            .group_by(Expense.user_id)
        ).all()
    )
    time_totals = {
        user_id: (minutes, latest_date)
        for user_id, minutes, latest_date in session.execute(
            select(TimeEntry.user_id, func.sum(TimeEntry.minutes), func.max(TimeEntry.date))
            .where(time_in_period, TimeEntry.state.in_(EDITABLE_STATES))
            .group_by(TimeEntry.user_id)
        )
    }
    users = session.scalars(
        select(User)
        .where(User.id.in_(expense_counts.keys() | time_totals.keys()))
        .order_by(User.display_name)
    )
    people = []
    for user in users:
        minutes, latest_date = time_totals.get(user.id, (0, None))
        people.append(
            PersonOpenItems(
                user_id=user.id,
                user_name=user.display_name,
                user_photo_key=user.photo_key,
                unsubmitted_expense_count=expense_counts.get(user.id, 0),
                unsubmitted_minutes=minutes,
                latest_unsubmitted_time_date=latest_date,
            )
        )
    return people
