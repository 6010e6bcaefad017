"""Marks a customer project's approved billable entries as invoiced."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.colleagues import require_colleagues
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.errors import ConflictError
from hourlay.money import ZERO_AMOUNT
from hourlay.projects.scope import get_writable_project
from hourlay.records import require_references
from hourlay.reports.customer_projects import require_customer_project
from hourlay.reports.schemas import InvoiceMarking, InvoiceStatus, InvoiceTotal, ReportFilter
from hourlay.reports.selection import EntrySelection, build_invoiceable_condition, select_entries
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity


def get_invoice_status(
    session: Session, caller: Caller, report_filter: ReportFilter
) -> InvoiceStatus:
    approved_filter = report_filter.model_copy(
        update={"include_submitted": False, "uninvoiced_only": False}
    )
    selections = select_entries(caller, approved_filter)
    return InvoiceStatus(
        waiting=sum_entries(session, selections, invoiced=False),
        invoiced=sum_entries(session, selections, invoiced=True),
    )


def set_invoiced(
    session: Session, caller: Caller, project_id: UUID, marking: InvoiceMarking, *, invoiced: bool
) -> InvoiceStatus:
    """Change exactly the entries that the caller saw. A repeated request changes nothing."""
    require_permission(caller, Entity.REPORT, Action.UPDATE)
    require_customer_project(get_writable_project(session, caller, project_id))
    if marking.user_id:
        require_references(session, User, caller.organization_id, [marking.user_id], "userId")
        require_colleagues(session, caller, [marking.user_id])
    report_filter = ReportFilter(
        project_id=project_id,
        start_date=marking.start_date,
        end_date=marking.end_date,
        type=marking.type,
        user_id=marking.user_id,
    )

    invoiced_at = get_current_instant() if invoiced else None
    entry_count, amount = 0, ZERO_AMOUNT
    for selection in select_entries(caller, report_filter):
        model = selection.model
        rows = session.execute(
            select(model.id, selection.amount)
            .where(build_condition(selection, invoiced=not invoiced))
            .with_for_update()
        ).all()
        entry_ids = [entry_id for entry_id, _ in rows]
        session.execute(
            update(model).where(model.id.in_(entry_ids)).values(invoiced_at=invoiced_at)
        )
        entry_count += len(rows)
        amount += sum(entry_amount or 0 for _, entry_amount in rows)

    expected = (marking.expected_entry_count, marking.expected_amount)
    if entry_count > 0 and (entry_count, amount) != expected:
        # The error rolls back the updates above.
        raise ConflictError(
            "report_changed",
            f"The filter matches {entry_count} entries of {amount}, expected "
            f"{marking.expected_entry_count} entries of {marking.expected_amount}.",
        )
    mark_changed(session, caller.organization_id, Resource.TIME, Resource.EXPENSES)
    return get_invoice_status(session, caller, report_filter)


def sum_entries(
    session: Session, selections: list[EntrySelection], *, invoiced: bool
) -> InvoiceTotal:
    total = InvoiceTotal(entry_count=0, amount=ZERO_AMOUNT)
    for selection in selections:
        entry_count, amount = session.execute(
            select(func.count(), func.sum(selection.amount)).where(
                build_condition(selection, invoiced=invoiced)
            )
        ).one()
        total.entry_count += entry_count
        total.amount += amount or 0
    return total


def build_condition(selection: EntrySelection, *, invoiced: bool) -> ColumnElement[bool]:
    invoiced_at = selection.model.invoiced_at
    return and_(
        selection.condition,
        build_invoiceable_condition(selection.model),
        invoiced_at.is_not(None) if invoiced else invoiced_at.is_(None),
    )
