"""Writes of draft time entries."""

import datetime as dt
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission, require_unlocked_date
from hourlay.changes import Resource, mark_changed
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import validate_attributes
from hourlay.errors import ConflictError, InvalidFieldError
from hourlay.projects.models import Project
from hourlay.projects.scope import get_open_project, get_writable_project
from hourlay.records import find_record, find_repeated_create, get_record
from hourlay.tasks.models import Task
from hourlay.time_tracking import schemas
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.owner_lock import lock_owners
from hourlay.time_tracking.rules import get_week_end, require_within_daily_limit, resolve_billable
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.service import require_editable, require_owner, require_owner_or_custodian

DAY_TOTAL = select(func.coalesce(func.sum(TimeEntry.minutes), 0)).where(
    TimeEntry.user_id == bindparam("user_id"), TimeEntry.date == bindparam("date")
)


def create_entry(
    session: Session, caller: Caller, values: schemas.TimeEntryCreate
) -> schemas.TimeEntry:
    require_permission(caller, Entity.TIME, Action.ADD)
    lock_owners(session, [caller.user_id])
    if entry := find_repeated_create(session, TimeEntry, caller.organization_id, values.id):
        if entry.user_id != caller.user_id:
            raise ConflictError("id_conflict", f"id {values.id} belongs to another record.")
        task = session.get(Task, entry.task_id) if entry.task_id else None
        return describe_own_entry(caller, entry, session.get_one(Project, entry.project_id), task)
    project = get_open_project(session, caller, values.project_id)
    task = get_project_task(session, project, values.task_id)
    entry = TimeEntry(id=values.id, organization_id=caller.organization_id, user_id=caller.user_id)
    apply_values(session, caller, entry, values, task)
    session.add(entry)
    session.flush()
    mark_changed(session, caller.organization_id, Resource.TIME)
    return describe_own_entry(caller, entry, project, task)


def update_entry(
    session: Session, caller: Caller, entry_id: UUID, values: schemas.TimeEntryUpdate
) -> schemas.TimeEntry:
    require_permission(caller, Entity.TIME, Action.UPDATE)
    lock_owners(session, [caller.user_id])
    entry = get_record(session, TimeEntry, caller.organization_id, entry_id)
    require_owner(caller, entry.user_id)
    project = get_writable_project(session, caller, entry.project_id)
    require_editable(entry.state)
    require_unlocked_date(caller, entry.date)
    if values.project_id != entry.project_id:
        project = get_open_project(session, caller, values.project_id)
    task = get_project_task(session, project, values.task_id)
    apply_values(session, caller, entry, values, task)
    detach_if_outside_week(session, entry)
    mark_changed(session, caller.organization_id, Resource.TIME)
    return describe_own_entry(caller, entry, project, task)


def delete_entry(session: Session, caller: Caller, entry_id: UUID) -> None:
    require_permission(caller, Entity.TIME, Action.DELETE)
    entry = find_record(session, TimeEntry, caller.organization_id, entry_id)
    if entry is None:
        return
    require_owner_or_custodian(session, caller, entry.user_id)
    lock_owners(session, [entry.user_id])
    # Read again, because the entry may have been submitted or deleted before the lock was granted.
    entry = session.get(TimeEntry, entry_id, populate_existing=True)
    if entry is None:
        return
    get_writable_project(session, caller, entry.project_id)
    require_editable(entry.state)
    session.delete(entry)
    mark_changed(session, caller.organization_id, Resource.TIME)


def get_project_task(session: Session, project: Project, task_id: UUID | None) -> Task | None:
    if task_id is None:
        return None
    task = session.get(Task, task_id)
    if task is None or task.project_id != project.id:
        raise InvalidFieldError(
            "taskId", "task_not_in_project", f"taskId {task_id} is not in project {project.id}."
        )
    return task


def apply_values(
    session: Session,
    caller: Caller,
    entry: TimeEntry,
    values: schemas.TimeEntryUpdate,
    task: Task | None,
) -> None:
    require_unlocked_date(caller, values.date)
    replaced_minutes = entry.minutes if entry.date == values.date else 0
    logged_minutes = sum_day_minutes(session, entry.user_id, values.date) - replaced_minutes
    require_within_daily_limit(values.date, logged_minutes, values.minutes)
    entry.attributes = validate_attributes(
        session, caller.organization_id, AttributeEntity.TIME, values.attributes, entry.attributes
    )
    entry.project_id = values.project_id
    entry.task_id = values.task_id
    entry.date = values.date
    entry.minutes = values.minutes
    entry.kind = values.kind
    entry.billable = resolve_billable(values.kind, values.billable, task.billable if task else None)
    entry.note = values.note


def sum_day_minutes(session: Session, user_id: UUID, date: dt.date) -> int:
    return int(session.execute(DAY_TOTAL, {"user_id": user_id, "date": date}).scalar_one())


def detach_if_outside_week(session: Session, entry: TimeEntry) -> None:
    """An entry moved out of its denied or withdrawn timesheet's week becomes a plain draft."""
    if entry.timesheet_id is None:
        return
    week_start = session.get_one(Timesheet, entry.timesheet_id).week_start
    if not week_start <= entry.date <= get_week_end(week_start):
        entry.timesheet_id = None
        entry.state = ApprovalState.DRAFT


def describe_own_entry(
    caller: Caller, entry: TimeEntry, project: Project, task: Task | None
) -> schemas.TimeEntry:
    """Build the response from records already loaded, which saves every write a query."""
    includes_rates = caller.has_permission(Entity.REPORT, Action.VIEW)
    return schemas.TimeEntry(
        id=entry.id,
        user_id=entry.user_id,
        user_name=caller.display_name,
        project_id=project.id,
        project_name=project.name,
        task_id=entry.task_id,
        task_title=task.title if task else None,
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
