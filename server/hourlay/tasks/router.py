from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.tasks import queries, schemas, service
from hourlay.time_tracking.task_time import require_entries_in_task_project, sum_task_minutes
from hourlay.users.permissions import Action, Entity

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.TaskQuery, Query()]
) -> schemas.TaskPage:
    rows, next_cursor = queries.list_task_rows(session, caller, query)
    return schemas.TaskPage(items=describe_tasks(session, caller, rows), next_cursor=next_cursor)


@router.get("/options")
def list_task_options(session: SessionDep, caller: CallerDep) -> schemas.TaskOptionList:
    """The open tasks that the time form offers, in one response for offline use."""
    return queries.list_task_options(session, caller)


@router.post("", status_code=201)
def create_task(session: SessionDep, caller: CallerDep, values: schemas.TaskCreate) -> schemas.Task:
    return describe_task(session, caller, service.create_task(session, caller, values).id)


@router.get("/{task_id}")
def get_task(session: SessionDep, caller: CallerDep, task_id: UUID) -> schemas.Task:
    require_permission(caller, Entity.TASK, Action.VIEW)
    return describe_task(session, caller, task_id)


@router.put("/{task_id}")
def update_task(
    session: SessionDep, caller: CallerDep, task_id: UUID, values: schemas.TaskUpdate
) -> schemas.Task:
    require_entries_in_task_project(session, service.update_task(session, caller, task_id, values))
    return describe_task(session, caller, task_id)


@router.put("/{task_id}/status")
def change_task_status(
    session: SessionDep, caller: CallerDep, task_id: UUID, change: schemas.TaskStatusChange
) -> schemas.Task:
    service.change_task_status(session, caller, task_id, change)
    return describe_task(session, caller, task_id)


@router.delete("/{task_id}", status_code=204)
def delete_task(session: SessionDep, caller: CallerDep, task_id: UUID) -> None:
    service.delete_task(session, caller, task_id)


def describe_task(session: Session, caller: Caller, task_id: UUID) -> schemas.Task:
    return describe_tasks(session, caller, [queries.get_task_row(session, caller, task_id)])[0]


def describe_tasks(
    session: Session, caller: Caller, rows: Sequence[queries.TaskRow]
) -> list[schemas.Task]:
    minutes_by_task_id = sum_task_minutes(session, caller, [row.id for row in rows])
    return [
        schemas.Task(**row._asdict(), logged_minutes=minutes_by_task_id.get(row.id, 0))
        for row in rows
    ]
