"""What tasks need to know about their time entries."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.errors import InvalidFieldError
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry, TimeKind
from hourlay.time_tracking.scope import build_owner_scope


def sum_task_minutes(session: Session, caller: Caller, task_ids: list[UUID]) -> dict[UUID, int]:
    """Return the business minutes that the caller may see, for tasks in the caller's branches."""
    rows = session.execute(
        select(TimeEntry.task_id, func.sum(TimeEntry.minutes))
        .where(
            TimeEntry.task_id.in_(task_ids),
            TimeEntry.kind == TimeKind.BUSINESS,
            build_owner_scope(caller),
        )
        .group_by(TimeEntry.task_id)
    )
    return {task_id: int(minutes) for task_id, minutes in rows if task_id is not None}


def require_entries_in_task_project(session: Session, task: Task) -> None:
    """Refuse a task's move to another project, which would separate it from its entries."""
    is_separated = exists().where(
        TimeEntry.task_id == task.id, TimeEntry.project_id != task.project_id
    )
    if session.scalar(select(is_separated)):
        raise InvalidFieldError(
            "projectId", "task_not_movable", f"Task {task.id} has time entries in its project."
        )
