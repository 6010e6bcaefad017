"""Subtotals and totals, summed by the database so that they are complete at any size."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Label, and_, case, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from hourlay.expenses.models import Expense
from hourlay.lookups.models import Lookup
from hourlay.money import ZERO_AMOUNT
from hourlay.names import normalize_name
from hourlay.projects.models import Project
from hourlay.reports.schemas import ReportGroup, ReportGrouping, ReportTotals
from hourlay.reports.selection import EntryModel, EntrySelection
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.models import User
from hourlay.workflow.models import ApprovalState


def resolve_grouping(model: EntryModel, grouping: ReportGrouping) -> ReportGrouping:
    return ReportGrouping.TYPE if model is Expense and grouping == ReportGrouping.TASK else grouping


def get_group_column(model: EntryModel, grouping: ReportGrouping) -> InstrumentedAttribute[Any]:
    match resolve_grouping(model, grouping):
        case ReportGrouping.DATE:
            return model.date
        case ReportGrouping.PERSON:
            return model.user_id
        case ReportGrouping.PROJECT:
            return model.project_id
        case ReportGrouping.TASK:
            return TimeEntry.task_id
        case ReportGrouping.TYPE:
            return Expense.type_id if model is Expense else TimeEntry.billable


def list_groups(
    session: Session, selection: EntrySelection, grouping: ReportGrouping
) -> list[ReportGroup]:
    """Return the groups in the order of their labels, with "No task" last."""
    group_column = get_group_column(selection.model, grouping)
    rows = session.execute(
        select(group_column.label("value"), *build_total_columns(selection))
        .where(selection.condition)
        .group_by(group_column)
    ).all()
    labels = load_labels(session, selection.model, grouping, [row.value for row in rows])
    ordered_rows = sorted(
        rows, key=lambda row: (row.value is None, normalize_name(labels[row.value]))
    )
    return [
        ReportGroup(
            key=str(row.value), label=labels[row.value], totals=ReportTotals.model_validate(row)
        )
        for row in ordered_rows
    ]


def build_total_columns(selection: EntrySelection) -> list[Label[Any]]:
    model, minutes = selection.model, selection.minutes
    amount = func.coalesce(selection.amount, ZERO_AMOUNT)
    is_unrated = and_(model.billable, selection.amount.is_(None))
    return [
        func.count().label("entry_count"),
        func.count(case((model.state == ApprovalState.SUBMITTED, 1))).label("submitted_count"),
        func.sum(minutes).label("minutes"),
        func.sum(case((model.billable, minutes), else_=0)).label("billable_minutes"),
        func.sum(case((is_unrated, minutes), else_=0)).label("unrated_minutes"),
        func.sum(amount).label("amount"),
        func.sum(case((model.billable, amount), else_=ZERO_AMOUNT)).label("billable_amount"),
    ]


def load_labels(
    session: Session, model: EntryModel, grouping: ReportGrouping, values: Sequence[Any]
) -> dict[Any, str]:
    """Map each value of the group column to the text that heads its group."""

    def load_names(
        id_column: InstrumentedAttribute[Any], name_column: InstrumentedAttribute[str]
    ) -> dict[Any, str]:
        return dict(
            session.execute(select(id_column, name_column).where(id_column.in_(values))).all()
        )

    match resolve_grouping(model, grouping):
        case ReportGrouping.DATE:
            return {date: date.isoformat() for date in values}
        case ReportGrouping.PERSON:
            return load_names(User.id, User.display_name)
        case ReportGrouping.PROJECT:
            return load_names(Project.id, Project.name)
        case ReportGrouping.TASK:
            return {None: "No task", **load_names(Task.id, Task.title)}
        case ReportGrouping.TYPE if model is Expense:
            return load_names(Lookup.id, Lookup.name)
        case ReportGrouping.TYPE:
            return {True: "Billable", False: "Non-billable"}


def sum_totals(all_totals: Sequence[ReportTotals]) -> ReportTotals:
    return ReportTotals(
        entry_count=sum(totals.entry_count for totals in all_totals),
        submitted_count=sum(totals.submitted_count for totals in all_totals),
        minutes=sum(totals.minutes for totals in all_totals),
        billable_minutes=sum(totals.billable_minutes for totals in all_totals),
        unrated_minutes=sum(totals.unrated_minutes for totals in all_totals),
        amount=sum((totals.amount for totals in all_totals), ZERO_AMOUNT),
        billable_amount=sum((totals.billable_amount for totals in all_totals), ZERO_AMOUNT),
    )
