"""The transitions of a submitted timesheet. Its entries always share its state."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from hourlay.access.caller import (
    Caller,
    require_permission,
    require_submit_permission,
    require_unlocked_date,
)
from hourlay.changes import Resource, mark_changed
from hourlay.errors import ForbiddenError, NotFoundError
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.scope import build_branch_coverage_condition
from hourlay.users.locks import lock_users
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import EDITABLE_STATES
from hourlay.workflow.schemas import Approval, Denial, Reopening
from hourlay.workflow.service import approve_item, deny_item, reopen_item, withdraw_item


def approve_timesheet(
    session: Session, caller: Caller, timesheet_id: UUID, approval: Approval
) -> Timesheet:
    timesheet = get_timesheet_for_decision(session, caller, timesheet_id)
    if approve_item(session, caller, timesheet, approval):
        copy_state_to_entries(session, timesheet)
    return timesheet


def deny_timesheet(
    session: Session, caller: Caller, timesheet_id: UUID, denial: Denial
) -> Timesheet:
    timesheet = get_timesheet_for_decision(session, caller, timesheet_id)
    if deny_item(session, caller, timesheet, denial):
        copy_state_to_entries(session, timesheet)
    return timesheet


def withdraw_timesheet(session: Session, caller: Caller, timesheet_id: UUID) -> Timesheet:
    require_submit_permission(caller, Entity.TIME)
    # Submission locks the owner before the timesheet. The same order here prevents a deadlock.
    lock_users(session, [caller.user_id])
    timesheet = get_timesheet_for_update(session, caller, timesheet_id)
    if withdraw_item(session, caller, timesheet):
        require_changeable_entries(session, caller, timesheet)
        copy_state_to_entries(session, timesheet)
    return timesheet


def reopen_timesheet(
    session: Session, caller: Caller, timesheet_id: UUID, reopening: Reopening
) -> Timesheet:
    lock_users(session, [caller.user_id])
    timesheet = get_timesheet_for_update(session, caller, timesheet_id)
    if reopen_item(session, caller, timesheet, reopening):
        require_changeable_entries(session, caller, timesheet)
        copy_state_to_entries(session, timesheet)
    return timesheet


def get_timesheet_for_update(session: Session, caller: Caller, timesheet_id: UUID) -> Timesheet:
    timesheet = session.get(Timesheet, timesheet_id, with_for_update=True, populate_existing=True)
    if timesheet is None or timesheet.organization_id != caller.organization_id:
        raise NotFoundError("Timesheet", timesheet_id)
    return timesheet


def get_timesheet_for_decision(session: Session, caller: Caller, timesheet_id: UUID) -> Timesheet:
    require_permission(caller, Entity.TIME, Action.APPROVE)
    timesheet = get_timesheet_for_update(session, caller, timesheet_id)
    covered_id = session.scalar(
        select(Timesheet.id).where(
            Timesheet.id == timesheet_id, build_branch_coverage_condition(caller)
        )
    )
    if covered_id is None:
        raise ForbiddenError(
            "branch_denied", f"Timesheet {timesheet_id} has entries outside the caller's branches."
        )
    return timesheet


def require_changeable_entries(session: Session, caller: Caller, timesheet: Timesheet) -> None:
    """Entries in a locked period, or already on an invoice, do not become drafts again."""
    # The lock waits for an invoicing in progress, which locks the entries and not the timesheet.
    first_date, invoiced_count = session.execute(
        select(func.min(TimeEntry.date), func.count(TimeEntry.invoiced_at))
        .where(TimeEntry.timesheet_id == timesheet.id)
        .with_for_update()
    ).one()
    require_unlocked_date(caller, first_date)
    if invoiced_count:
        raise ForbiddenError(
            "already_invoiced", f"Timesheet {timesheet.id} has {invoiced_count} invoiced entries."
        )


def copy_state_to_entries(session: Session, timesheet: Timesheet) -> None:
    statement = (
        update(TimeEntry)
        .where(TimeEntry.timesheet_id == timesheet.id)
        .values(state=timesheet.state)
    )
    if timesheet.state in EDITABLE_STATES:
        statement = statement.values(hourly_rate=None, billable_amount=None)
    session.execute(statement)
    mark_changed(session, timesheet.organization_id, Resource.TIME)
