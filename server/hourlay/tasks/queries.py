from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import build_attribute_conditions
from hourlay.errors import NotFoundError
from hourlay.lookups.models import TaskStatus
from hourlay.names import normalize_name
from hourlay.pagination import fetch_page
from hourlay.projects.models import Project, ProjectStatus
from hourlay.projects.scope import build_project_scope
from hourlay.tasks import schemas
from hourlay.tasks.models import Task
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity

# Keeps the list that phones store for offline use within their cache.
MAX_TASK_OPTIONS = 2000

TaskRow = Row[*tuple[Any, ...]]

SORT_COLUMNS = (Task.sort_date, Task.id)
TASK_KEYS = (
    select(*SORT_COLUMNS)
    .join(Project, Project.id == Task.project_id)
    .join(TaskStatus, TaskStatus.id == Task.status_id)
)
TASK_SUMMARIES = (
    select(
        Task.id,
        Task.project_id,
        Project.name.label("project_name"),
        (Project.status == ProjectStatus.ARCHIVED).label("project_archived"),
        Task.title,
        Task.assignee_id,
        User.display_name.label("assignee_name"),
        Task.status_id,
        TaskStatus.name.label("status_name"),
        TaskStatus.closed,
        Task.billable,
        Task.due_date,
        Task.attributes,
    )
    .select_from(Task)
    .join(Project, Project.id == Task.project_id)
    .join(TaskStatus, TaskStatus.id == Task.status_id)
    .outerjoin(User, User.id == Task.assignee_id)
)


def get_task_row(session: Session, caller: Caller, task_id: UUID) -> TaskRow:
    row = session.execute(
        TASK_SUMMARIES.where(Task.id == task_id, build_project_scope(caller))
    ).one_or_none()
    if row is None:
        raise NotFoundError("Task", task_id)
    return row


def list_task_rows(
    session: Session, caller: Caller, query: schemas.TaskQuery
) -> tuple[Sequence[TaskRow], str | None]:
    """Return a page in order of due date. Archived projects are listed only by `project_id`."""
    require_permission(caller, Entity.TASK, Action.VIEW)
    conditions = build_attribute_conditions(
        session, caller.organization_id, AttributeEntity.TASK, Task.attributes, query.attribute
    )
    if query.project_id is None:
        conditions.append(Project.status == ProjectStatus.ACTIVE)
    else:
        conditions.append(Task.project_id == query.project_id)
    if query.assignee_id is not None:
        conditions.append(Task.assignee_id == query.assignee_id)
    if query.status_id is not None:
        conditions.append(Task.status_id == query.status_id)
    if query.closed is not None:
        conditions.append(TaskStatus.closed == query.closed)
    if query.search:
        conditions.append(Task.title_key.contains(normalize_name(query.search), autoescape=True))
    # Sorting keys from an index, and reading rows only for the page, keeps a long list fast.
    keys, next_cursor = fetch_page(
        session,
        TASK_KEYS.where(build_project_scope(caller), *conditions),
        query,
        SORT_COLUMNS,
    )
    rows = session.execute(
        TASK_SUMMARIES.where(Task.id.in_([key.id for key in keys])).order_by(*SORT_COLUMNS)
    )
    return rows.all(), next_cursor


def list_task_options(session: Session, caller: Caller) -> schemas.TaskOptionList:
    """Return the open tasks of active projects: the caller's own first, then the newest."""
    require_permission(caller, Entity.TASK, Action.VIEW)
    rows = session.execute(
        select(Task.id, Task.project_id, Task.title, Task.billable)
        .join(Project, Project.id == Task.project_id)
        .join(TaskStatus, TaskStatus.id == Task.status_id)
        .where(
            build_project_scope(caller), Project.status == ProjectStatus.ACTIVE, ~TaskStatus.closed
        )
        .order_by(Task.assignee_id.is_distinct_from(caller.user_id), Task.id.desc())
        .limit(MAX_TASK_OPTIONS)
    )
    return schemas.TaskOptionList(items=rows.all())
