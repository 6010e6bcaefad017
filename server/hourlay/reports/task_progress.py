from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.lookups.models import TaskStatus
from hourlay.reports.schemas import ReportFilter, TaskStatusCount
from hourlay.reports.selection import select_reported_project_ids
from hourlay.tasks.models import Task


def count_tasks_by_status(
    session: Session, caller: Caller, report_filter: ReportFilter
) -> list[TaskStatusCount]:
    """Count the tasks of the reported projects by their current status, most advanced first."""
    statement = (
        select(TaskStatus.name, TaskStatus.closed, func.count().label("task_count"))
        .join(Task, Task.status_id == TaskStatus.id)
        .where(Task.project_id.in_(select_reported_project_ids(caller, report_filter)))
        .group_by(TaskStatus.id, TaskStatus.name, TaskStatus.closed, TaskStatus.order)
        .order_by(TaskStatus.closed.desc(), TaskStatus.order.desc())
    )
    if report_filter.user_id:
        statement = statement.where(Task.assignee_id == report_filter.user_id)
    return [TaskStatusCount.model_validate(row) for row in session.execute(statement)]
