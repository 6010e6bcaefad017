"""Submitted expenses and timesheets in one list, the latest submission first."""

import datetime as dt
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.approvals.permissions import require_approver
from hourlay.approvals.schemas import ApprovalItem, ApprovalKind, ApprovalPage, ApprovalQuery
from hourlay.expenses.models import Expense
from hourlay.expenses.queries import describe_expenses
from hourlay.expenses.scope import build_decidable_expense_condition
from hourlay.pagination import encode_cursor, fetch_page
from hourlay.time_tracking.models import Timesheet
from hourlay.time_tracking.scope import build_decidable_timesheet_condition
from hourlay.time_tracking.timesheet_queries import summarize_timesheets
from hourlay.workflow.models import Approvable, ApprovalState


class QueueKey(NamedTuple):
    submitted_at: dt.datetime
    id: UUID
    kind: ApprovalKind


def list_approvals(session: Session, caller: Caller, query: ApprovalQuery) -> ApprovalPage:
    require_approver(caller)
    # Each table yields one page from the same cursor, and the merged page is the top of both.
    keys: list[QueueKey] = []
    has_more = False
    for kind in [query.kind] if query.kind else ApprovalKind:
        kind_keys, kind_has_more = fetch_queue_keys(session, caller, query, kind)
        keys += kind_keys
        has_more |= kind_has_more
    page_keys = sorted(keys, reverse=True)[: query.limit]

    next_cursor = None
    if has_more or len(keys) > query.limit:
        next_cursor = encode_cursor([page_keys[-1].submitted_at, page_keys[-1].id])
    return ApprovalPage(items=describe_items(session, caller, page_keys), next_cursor=next_cursor)


def fetch_queue_keys(
    session: Session, caller: Caller, query: ApprovalQuery, kind: ApprovalKind
) -> tuple[list[QueueKey], bool]:
    model: type[Approvable]
    if kind == ApprovalKind.EXPENSE:
        model, is_decidable = Expense, build_decidable_expense_condition(caller)
    else:
        model, is_decidable = Timesheet, build_decidable_timesheet_condition(caller)
    statement = select(model.submitted_at, model.id).where(is_decidable)
    rows, next_cursor = fetch_page(
        session, statement, query, [model.submitted_at, model.id], descending=True
    )
    return [QueueKey(row.submitted_at, row.id, kind) for row in rows], next_cursor is not None


def describe_items(
    session: Session, caller: Caller, keys: Sequence[QueueKey]
) -> list[ApprovalItem]:
    expense_ids = [key.id for key in keys if key.kind == ApprovalKind.EXPENSE]
    timesheet_ids = [key.id for key in keys if key.kind == ApprovalKind.TIMESHEET]
    timesheets = session.scalars(select(Timesheet).where(Timesheet.id.in_(timesheet_ids))).all()
    # The state is checked again because an owner may have withdrawn an item since it was paged.
    items = [
        ApprovalItem(
            kind=ApprovalKind.EXPENSE, id=expense.id, version=expense.version, expense=expense
        )
        for expense in describe_expenses(session, caller, expense_ids)
        if expense.state == ApprovalState.SUBMITTED
    ] + [
        ApprovalItem(
            kind=ApprovalKind.TIMESHEET, id=summary.id, version=summary.version, timesheet=summary
        )
        for summary in summarize_timesheets(session, timesheets)
        if summary.state == ApprovalState.SUBMITTED
    ]
    items_by_id = {item.id: item for item in items}
    return [items_by_id[key.id] for key in keys if key.id in items_by_id]
