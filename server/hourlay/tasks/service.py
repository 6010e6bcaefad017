from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import validate_attributes
from hourlay.errors import ConflictError, InvalidFieldError
from hourlay.lookups.models import TaskStatus
from hourlay.names import normalize_name
from hourlay.projects.models import Project
from hourlay.projects.scope import get_open_project, get_writable_project
from hourlay.records import delete_if_unreferenced, find_record, get_record
from hourlay.tasks import schemas
from hourlay.tasks.assignment import notify_assignee, require_assignable
from hourlay.tasks.models import Task
from hourlay.users.permissions import Action, Entity


def create_task(session: Session, caller: Caller, values: schemas.TaskCreate) -> Task:
    require_permission(caller, Entity.TASK, Action.ADD)
    if task := find_repeated_create(session, caller, Task, values.id):
        return task
    project = get_open_project(session, caller, values.project_id)
    task = Task(id=values.id, organization_id=caller.organization_id)
    status_id = values.status_id or get_first_status_id(session, caller, closed=False)
    apply_status(session, task, status_id)
    apply_values(session, task, project, values)
    session.add(task)
    session.flush()
    notify_assignee(session, caller, task, project)
    mark_changed(session, caller.organization_id, Resource.TASKS)
    return task


def update_task(
    session: Session, caller: Caller, task_id: UUID, values: schemas.TaskUpdate
) -> Task:
    require_permission(caller, Entity.TASK, Action.UPDATE)
    task = get_record(session, Task, caller.organization_id, task_id)
    project = get_writable_project(session, caller, task.project_id)
    if values.project_id != task.project_id:
        project = get_open_project(session, caller, values.project_id)
    is_reassigned = values.assignee_id != task.assignee_id
    apply_status(session, task, values.status_id or task.status_id)
    apply_values(session, task, project, values)
    if is_reassigned:
        notify_assignee(session, caller, task, project)
    mark_changed(session, caller.organization_id, Resource.TASKS)
    return task


def change_task_status(
    session: Session, caller: Caller, task_id: UUID, change: schemas.TaskStatusChange
) -> None:
    """The assignee may change the status without the update permission."""
    task = get_record(session, Task, caller.organization_id, task_id)
    is_assignee = task.assignee_id == caller.user_id
    require_permission(caller, Entity.TASK, Action.VIEW if is_assignee else Action.UPDATE)
    get_writable_project(session, caller, task.project_id)
    status_id = change.status_id or get_first_status_id(session, caller, closed=change.closed)
    apply_status(session, task, status_id)
    mark_changed(session, caller.organization_id, Resource.TASKS)


def delete_task(session: Session, caller: Caller, task_id: UUID) -> None:
    require_permission(caller, Entity.TASK, Action.DELETE)
    task = find_record(session, Task, caller.organization_id, task_id)
    if task is None:
        return
    get_writable_project(session, caller, task.project_id)
    if not delete_if_unreferenced(session, task):
        raise ConflictError("task_has_entries", f"Task {task_id} has time entries.")
    mark_changed(session, caller.organization_id, Resource.TASKS)


def apply_values(
    session: Session, task: Task, project: Project, values: schemas.TaskUpdate
) -> None:
    is_assignment_unchanged = (task.assignee_id, task.project_id) == (
        values.assignee_id,
        project.id,
    )
    if values.assignee_id is not None and not is_assignment_unchanged:
        require_assignable(session, project, values.assignee_id)
    task.attributes = validate_attributes(
        session, task.organization_id, AttributeEntity.TASK, values.attributes, task.attributes
    )
    task.project_id = project.id
    task.title = values.title
    task.title_key = normalize_name(values.title)
    task.assignee_id = values.assignee_id
    task.billable = values.billable
    task.due_date = values.due_date


def apply_status(session: Session, task: Task, status_id: UUID) -> None:
    if status_id == task.status_id:
        return
    status = session.get(TaskStatus, status_id)
    if status is None or status.organization_id != task.organization_id:
        raise InvalidFieldError("statusId", "not_found", f"statusId {status_id} is unknown.")
    if not status.active:
        raise InvalidFieldError("statusId", "lookup_inactive", f"statusId {status_id} is inactive.")
    task.status_id = status_id
    task.status_changed_at = get_current_instant()


def get_first_status_id(session: Session, caller: Caller, *, closed: bool) -> UUID:
    return session.scalars(
        select(TaskStatus.id)
        .where(
            TaskStatus.organization_id == caller.organization_id,
            TaskStatus.active,
            TaskStatus.closed == closed,
        )
        .order_by(TaskStatus.order)
        .limit(1)
    ).one()
