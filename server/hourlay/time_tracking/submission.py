"""Turns a week's drafts into a submitted timesheet."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission, require_submit_permission
from hourlay.changes import Resource, mark_changed
from hourlay.errors import InvalidFieldError
from hourlay.projects.scope import select_project_ids
from hourlay.records import get_record
from hourlay.time_tracking import schemas
from hourlay.time_tracking.hourly_rates import load_hourly_rates
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.rules import compute_billable_amount, get_week_end
from hourlay.time_tracking.weeks import require_week_start
from hourlay.users.locks import lock_users
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import COUNTED_STATES, EDITABLE_STATES, ApprovalState, Transition
from hourlay.workflow.service import require_owner_or_delegate, submit_item


@dataclass(frozen=True)
class Submission:
    timesheet: Timesheet
    # The projects whose totals this submission changed.
    project_ids: set[UUID]
    skipped_locked_count: int


def submit_week(session: Session, caller: Caller, selection: schemas.WeekSelection) -> Submission:
    require_submit_permission(caller, Entity.TIME)
    owner_id = lock_week_owner(session, caller, selection)
    week_timesheets = lock_week_timesheets(session, owner_id, selection.week_start)
    drafts = list_week_drafts(session, caller, owner_id, selection.week_start)
    entries = [draft for draft in drafts if not caller.is_date_locked(draft.date)]
    skipped_locked_count = len(drafts) - len(entries)
    if not entries:
        timesheet = get_previous_submission(week_timesheets, skipped_locked_count)
        return Submission(timesheet, set(), skipped_locked_count)

    timesheet = find_editable_timesheet(week_timesheets) or Timesheet(
        organization_id=caller.organization_id, user_id=owner_id, week_start=selection.week_start
    )
    timesheet.is_follow_up = any(sheet.state in COUNTED_STATES for sheet in week_timesheets)
    session.add(timesheet)
    session.flush()
    submit_item(session, caller, timesheet)
    former_timesheet_ids = {entry.timesheet_id for entry in entries if entry.timesheet_id}
    attach_entries(session, timesheet, entries)
    detach_skipped_entries(session, timesheet)
    merge_emptied_timesheets(session, timesheet, former_timesheet_ids - {timesheet.id})
    mark_changed(session, caller.organization_id, Resource.TIME)
    return Submission(timesheet, {entry.project_id for entry in entries}, skipped_locked_count)


def discard_week_drafts(session: Session, caller: Caller, selection: schemas.WeekSelection) -> None:
    require_permission(caller, Entity.TIME, Action.DELETE)
    owner_id = lock_week_owner(session, caller, selection)
    for draft in list_week_drafts(session, caller, owner_id, selection.week_start):
        session.delete(draft)
    mark_changed(session, caller.organization_id, Resource.TIME)


def lock_week_owner(session: Session, caller: Caller, selection: schemas.WeekSelection) -> UUID:
    owner = get_record(session, User, caller.organization_id, selection.user_id or caller.user_id)
    require_owner_or_delegate(session, caller, owner.id)
    require_week_start(session, caller, selection.week_start)
    lock_users(session, [owner.id])
    return owner.id


def lock_week_timesheets(
    session: Session, owner_id: UUID, week_start: dt.date
) -> Sequence[Timesheet]:
    """Wait for decisions in progress, so that none changes the entries being submitted."""
    return session.scalars(
        select(Timesheet)
        .where(Timesheet.user_id == owner_id, Timesheet.week_start == week_start)
        .order_by(Timesheet.id)
        .with_for_update()
    ).all()


def list_week_drafts(
    session: Session, caller: Caller, owner_id: UUID, week_start: dt.date
) -> Sequence[TimeEntry]:
    return session.scalars(
        select(TimeEntry).where(
            TimeEntry.user_id == owner_id,
            TimeEntry.date.between(week_start, get_week_end(week_start)),
            TimeEntry.state.in_(EDITABLE_STATES),
            TimeEntry.project_id.in_(select_project_ids(caller)),
        )
    ).all()


def find_editable_timesheet(timesheets: Sequence[Timesheet]) -> Timesheet | None:
    return next((sheet for sheet in timesheets if sheet.state in EDITABLE_STATES), None)


def get_previous_submission(
    timesheets: Sequence[Timesheet], skipped_locked_count: int
) -> Timesheet:
    """Return the answer to a repeated submit, or raise if the week was never submitted."""
    for timesheet in reversed(timesheets):
        if timesheet.state in COUNTED_STATES:
            return timesheet
    if skipped_locked_count:
        raise InvalidFieldError(
            "weekStart", "period_locked", "Every draft of the week is on or before the lock date."
        )
    raise InvalidFieldError("weekStart", "nothing_to_submit", "The week has no drafts.")


def attach_entries(session: Session, timesheet: Timesheet, entries: Sequence[TimeEntry]) -> None:
    project_ids = {entry.project_id for entry in entries}
    hourly_rates = load_hourly_rates(session, timesheet.user_id, project_ids)
    for entry in entries:
        entry.timesheet_id = timesheet.id
        entry.state = ApprovalState.SUBMITTED
        entry.hourly_rate = hourly_rates[entry.project_id]
        entry.billable_amount = compute_billable_amount(
            entry.minutes, entry.billable, entry.hourly_rate
        )


def detach_skipped_entries(session: Session, timesheet: Timesheet) -> None:
    """A reused timesheet drops the entries not submitted again, or its decision would cover them.

    These are on or before the lock date, or in a branch that the owner has left.
    """
    skipped_entries = session.scalars(
        select(TimeEntry).where(
            TimeEntry.timesheet_id == timesheet.id, TimeEntry.state != ApprovalState.SUBMITTED
        )
    )
    for entry in skipped_entries:
        entry.timesheet_id = None
        entry.state = ApprovalState.DRAFT


def merge_emptied_timesheets(
    session: Session, timesheet: Timesheet, former_timesheet_ids: set[UUID]
) -> None:
    """Delete the timesheets whose entries all moved to `timesheet`, which takes their history."""
    if not former_timesheet_ids:
        return
    emptied_ids = session.scalars(
        select(Timesheet.id).where(
            Timesheet.id.in_(former_timesheet_ids),
            ~exists().where(TimeEntry.timesheet_id == Timesheet.id),
        )
    ).all()
    session.execute(
        update(Transition).where(Transition.item_id.in_(emptied_ids)).values(item_id=timesheet.id)
    )
    session.execute(delete(Timesheet).where(Timesheet.id.in_(emptied_ids)))
