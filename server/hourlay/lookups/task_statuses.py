from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.errors import InvalidFieldError
from hourlay.lookups import schemas
from hourlay.lookups.models import TaskStatus
from hourlay.names import normalize_name
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import (
    delete_if_unreferenced,
    find_record,
    flush_unique_name,
    get_record,
    require_references,
)
from hourlay.users.permissions import Action, Entity


def list_task_statuses(
    session: Session, caller: Caller, query: PageQuery
) -> schemas.TaskStatusPage:
    statement = select(TaskStatus.__table__).where(
        TaskStatus.organization_id == caller.organization_id
    )
    rows, next_cursor = fetch_page(session, statement, query, [TaskStatus.order, TaskStatus.id])
    return schemas.TaskStatusPage(items=rows, next_cursor=next_cursor)


def create_task_status(
    session: Session, caller: Caller, values: schemas.TaskStatusCreate
) -> TaskStatus:
    require_permission(caller, Entity.LOOKUP, Action.ADD)
    if status := find_repeated_create(session, caller, TaskStatus, values.id):
        return status
    last_order = session.execute(
        select(func.max(TaskStatus.order)).where(
            TaskStatus.organization_id == caller.organization_id
        )
    ).scalar_one()
    status = TaskStatus(
        organization_id=caller.organization_id,
        name_key=normalize_name(values.name),
        order=last_order + 1,
        **values.model_dump(),
    )
    session.add(status)
    flush_unique_name(session, values.name)
    mark_changed(session, caller.organization_id, Resource.LOOKUPS)
    return status


def update_task_status(
    session: Session, caller: Caller, status_id: UUID, values: schemas.TaskStatusUpdate
) -> TaskStatus:
    require_permission(caller, Entity.LOOKUP, Action.UPDATE)
    status = get_record(session, TaskStatus, caller.organization_id, status_id)
    status.name = values.name
    status.name_key = normalize_name(values.name)
    status.closed = values.closed
    status.active = values.active
    flush_unique_name(session, values.name)
    require_open_and_closed_status(session, caller)
    mark_changed(session, caller.organization_id, Resource.LOOKUPS, Resource.TASKS)
    return status


def reorder_task_statuses(session: Session, caller: Caller, status_ids: list[UUID]) -> None:
    require_permission(caller, Entity.LOOKUP, Action.UPDATE)
    require_references(session, TaskStatus, caller.organization_id, status_ids, "statusIds")
    for order, status_id in enumerate(status_ids):
        session.get_one(TaskStatus, status_id).order = order
    mark_changed(session, caller.organization_id, Resource.LOOKUPS)


def remove_task_status(session: Session, caller: Caller, status_id: UUID) -> schemas.Removal:
    """Delete the status, or deactivate it when a task has it."""
    require_permission(caller, Entity.LOOKUP, Action.DELETE)
    status = find_record(session, TaskStatus, caller.organization_id, status_id)
    if status is None:
        return schemas.Removal(deleted=True)
    deleted = delete_if_unreferenced(session, status)
    if not deleted:
        status.active = False
    require_open_and_closed_status(session, caller)
    mark_changed(session, caller.organization_id, Resource.LOOKUPS)
    return schemas.Removal(deleted=deleted)


def require_open_and_closed_status(session: Session, caller: Caller) -> None:
    """A new task needs an open status, and completing one needs a closed status."""
    closed_values = session.scalars(
        select(TaskStatus.closed).where(
            TaskStatus.organization_id == caller.organization_id, TaskStatus.active
        )
    )
    if set(closed_values) != {True, False}:
        raise InvalidFieldError(
            "closed", "last_status", "One open and one closed status must stay active."
        )
