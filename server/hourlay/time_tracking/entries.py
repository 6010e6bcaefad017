"""Writes of time entries."""

from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import (
    Caller,
    require_administrator,
    require_permission,
    require_unlocked_date,
)
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.access.repeated_creates import find_own_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import validate_attributes
from hourlay.errors import InvalidFieldError
from hourlay.projects.scope import get_writable_project, require_open_project
from hourlay.records import find_record, get_record
from hourlay.time_tracking import schemas
from hourlay.time_tracking.entry_target import EntryTarget, load_entry_target
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.rules import get_week_end, require_within_daily_limit, resolve_billable
from hourlay.users.locks import lock_users
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.service import require_editable, require_owner, require_owner_or_delegate


def create_entry(
    session: Session, caller: Caller, values: schemas.TimeEntryCreate
) -> schemas.TimeEntry:
    require_permission(caller, Entity.TIME, Action.ADD)
    lock_users(session, [caller.user_id])
    target = load_entry_target(
        session, caller, values.project_id, values.task_id, values.date, values.id
    )
    # Only a repeat needs the lookup, which would add a tenth to the cost of every new entry.
    if target.is_id_used and (
        entry := find_own_repeated_create(session, caller, TimeEntry, values.id)
    ):
        target = load_entry_target(session, caller, entry.project_id, entry.task_id, entry.date)
        return describe_own_entry(caller, entry, target)
    require_open_project(caller, target.project)
    entry = TimeEntry(id=values.id, organization_id=caller.organization_id, user_id=caller.user_id)
    apply_values(session, caller, entry, values, target)
    session.add(entry)
    session.flush()
    mark_changed(session, caller.organization_id, Resource.TIME)
    return describe_own_entry(caller, entry, target)


def update_entry(
    session: Session, caller: Caller, entry_id: UUID, values: schemas.TimeEntryUpdate
) -> schemas.TimeEntry:
    require_permission(caller, Entity.TIME, Action.UPDATE)
    lock_users(session, [caller.user_id])
    entry = get_record(session, TimeEntry, caller.organization_id, entry_id)
    require_owner(caller, entry.user_id)
    get_writable_project(session, caller, entry.project_id)
    require_editable(entry.state)
    require_unlocked_date(caller, entry.date)
    target = load_entry_target(session, caller, values.project_id, values.task_id, values.date)
    if values.project_id != entry.project_id:
        require_open_project(caller, target.project)
    apply_values(session, caller, entry, values, target)
    detach_if_outside_week(session, entry)
    mark_changed(session, caller.organization_id, Resource.TIME)
    return describe_own_entry(caller, entry, target)


def delete_entry(session: Session, caller: Caller, entry_id: UUID) -> None:
    require_permission(caller, Entity.TIME, Action.DELETE)
    entry = find_record(session, TimeEntry, caller.organization_id, entry_id)
    if entry is None:
        return
    if entry.imported:
        delete_history_entry(session, caller, entry)
        return
    require_owner_or_delegate(session, caller, entry.user_id)
    lock_users(session, [entry.user_id])
    # Read again, because the entry may have been submitted or deleted before the lock was granted.
    entry = session.get(TimeEntry, entry_id, populate_existing=True)
    if entry is None:
        return
    get_writable_project(session, caller, entry.project_id)
    require_editable(entry.state)
    session.delete(entry)
    mark_changed(session, caller.organization_id, Resource.TIME)


def delete_history_entry(session: Session, caller: Caller, entry: TimeEntry) -> None:
    """Imported history has no timesheet to reopen, so an Administrator deletes it instead."""
    require_administrator(caller)
    require_unlocked_date(caller, entry.date)
    owner = session.get_one(User, entry.user_id)
    detail = f"{owner.display_name}, {entry.minutes} minutes on {entry.date}"
    record_event(session, caller, AccessAction.HISTORY_DELETED, detail)
    session.delete(entry)
    mark_changed(session, caller.organization_id, Resource.TIME)


def apply_values(
    session: Session,
    caller: Caller,
    entry: TimeEntry,
    values: schemas.TimeEntryUpdate,
    target: EntryTarget,
) -> None:
    if values.task_id is not None and target.task_title is None:
        raise InvalidFieldError(
            "taskId",
            "task_not_in_project",
            f"taskId {values.task_id} is not in project {values.project_id}.",
        )
    require_unlocked_date(caller, values.date)
    replaced_minutes = entry.minutes if entry.date == values.date else 0
    require_within_daily_limit(values.date, target.day_minutes - replaced_minutes, values.minutes)
    entry.attributes = validate_attributes(
        session, caller.organization_id, AttributeEntity.TIME, values.attributes, entry.attributes
    )
    entry.project_id = values.project_id
    entry.task_id = values.task_id
    entry.date = values.date
    entry.minutes = values.minutes
    entry.kind = values.kind
    entry.billable = resolve_billable(values.kind, values.billable, target.task_billable)
    entry.note = values.note


def detach_if_outside_week(session: Session, entry: TimeEntry) -> None:
    """An entry moved out of its denied or withdrawn timesheet's week becomes a plain draft."""
    if entry.timesheet_id is None:
        return
    week_start = session.get_one(Timesheet, entry.timesheet_id).week_start
    if not week_start <= entry.date <= get_week_end(week_start):
        entry.timesheet_id = None
        entry.state = ApprovalState.DRAFT


def describe_own_entry(caller: Caller, entry: TimeEntry, target: EntryTarget) -> schemas.TimeEntry:
    """Build the response from records already loaded, which saves every write a query."""
    includes_rates = caller.can_view_rates()
    return schemas.TimeEntry(
        id=entry.id,
        user_id=entry.user_id,
        user_name=caller.display_name,
        project_id=entry.project_id,
        project_name=target.project.name,
        task_id=entry.task_id,
        task_title=target.task_title,
        date=entry.date,
        minutes=entry.minutes,
        kind=entry.kind,
        billable=entry.billable,
        note=entry.note,
        attributes=entry.attributes,
        state=entry.state,
        timesheet_id=entry.timesheet_id,
        imported=entry.imported,
        hourly_rate=entry.hourly_rate if includes_rates else None,
        billable_amount=entry.billable_amount if includes_rates else None,
    )
