"""The entries that a report lists, oldest first."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Session, aliased

from hourlay.expenses.models import Expense, ExpenseReceipt
from hourlay.lookups.models import Lookup
from hourlay.media.models import StoredFile
from hourlay.projects.models import Project
from hourlay.reports.groups import get_group_column
from hourlay.reports.schemas import ReportExpenseRow, ReportReceipt, ReportSection, ReportTimeRow
from hourlay.reports.selection import EntrySelection
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.models import User
from hourlay.workflow.models import ApprovalState


def list_rows(
    session: Session, selection: EntrySelection, section: ReportSection
) -> list[ReportTimeRow] | list[ReportExpenseRow]:
    if selection.model is TimeEntry:
        return list_time_rows(session, selection, section)
    return list_expense_rows(session, selection, section)


def list_time_rows(
    session: Session, selection: EntrySelection, section: ReportSection
) -> list[ReportTimeRow]:
    rows = session.execute(
        select_shared_columns(selection, section)
        .add_columns(
            Task.title.label("task_title"),
            Task.attributes.label("task_attributes"),
            TimeEntry.minutes,
            TimeEntry.hourly_rate,
            TimeEntry.billable_amount,
        )
        .outerjoin(Task, Task.id == TimeEntry.task_id)
    )
    return [ReportTimeRow(**convert_row(row, section)) for row in rows]


def list_expense_rows(
    session: Session, selection: EntrySelection, section: ReportSection
) -> list[ReportExpenseRow]:
    expense_type, merchant = aliased(Lookup), aliased(Lookup)
    receipts = load_receipts(session, selection)
    rows = session.execute(
        select_shared_columns(selection, section)
        .add_columns(
            expense_type.name.label("type_name"),
            merchant.name.label("merchant_name"),
            Expense.amount,
            Expense.currency,
            Expense.fx_rate,
            Expense.base_amount,
            Expense.distance,
            Expense.distance_unit,
            Expense.rate.label("mileage_rate"),
        )
        .join(expense_type, expense_type.id == Expense.type_id)
        .outerjoin(merchant, merchant.id == Expense.merchant_id)
    )
    return [
        ReportExpenseRow(**convert_row(row, section), receipts=receipts[row.id]) for row in rows
    ]


def select_shared_columns(
    selection: EntrySelection, section: ReportSection
) -> Select[*tuple[Any, ...]]:
    model = selection.model
    return (
        select(
            model.id,
            get_group_column(model, section.group_by).label("group_value"),
            model.date,
            User.display_name.label("user_name"),
            Project.name.label("project_name"),
            Project.attributes.label("project_attributes"),
            model.note,
            model.billable,
            (model.state == ApprovalState.SUBMITTED).label("is_submitted"),
            model.attributes,
        )
        .select_from(model)
        .join(User, User.id == model.user_id)
        .join(Project, Project.id == model.project_id)
        .where(selection.condition)
        .order_by(model.date, model.id)
    )


def convert_row(row: Row[*tuple[Any, ...]], section: ReportSection) -> dict[str, Any]:
    """Return the row's fields, with only the attribute values that the section shows."""
    fields = row._asdict()
    values = row.project_attributes | (fields.get("task_attributes") or {}) | row.attributes
    attribute_ids = [str(attribute.id) for attribute in section.attributes]
    return fields | {
        "group_key": str(row.group_value),
        "attributes": {key: values[key] for key in attribute_ids if key in values},
    }


def load_receipts(session: Session, selection: EntrySelection) -> dict[UUID, list[ReportReceipt]]:
    """Map expense ids to their uploaded receipts."""
    rows = session.execute(
        select(ExpenseReceipt.expense_id, StoredFile.key, StoredFile.content_type)
        .join(Expense, Expense.id == ExpenseReceipt.expense_id)
        .join(StoredFile, StoredFile.key == ExpenseReceipt.receipt_key)
        .where(selection.condition)
        .order_by(ExpenseReceipt.position)
    )
    receipts: dict[UUID, list[ReportReceipt]] = defaultdict(list)
    for expense_id, key, content_type in rows:
        is_image = content_type.startswith("image/")
        receipts[expense_id].append(ReportReceipt(key=key, is_image=is_image))
    return receipts
