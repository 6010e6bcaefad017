"""Reads of time entries."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, null, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_entry_reader
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import build_attribute_conditions
from hourlay.errors import NotFoundError
from hourlay.pagination import PageQuery, fetch_page
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope
from hourlay.tasks.models import Task
from hourlay.time_tracking import schemas
from hourlay.time_tracking.models import TimeEntry, TimeKind
from hourlay.time_tracking.scope import build_owner_scope
from hourlay.users.models import User
from hourlay.users.permissions import Entity

EntrySelect = Select[*tuple[Any, ...]]
SORT_COLUMNS = (TimeEntry.date, TimeEntry.id)


@cache
def build_entry_select(includes_rates: bool) -> EntrySelect:
    return (
        select(
            TimeEntry.id,
            TimeEntry.user_id,
            User.display_name.label("user_name"),
            TimeEntry.project_id,
            Project.name.label("project_name"),
            TimeEntry.task_id,
            Task.title.label("task_title"),
            TimeEntry.date,
            TimeEntry.minutes,
            TimeEntry.kind,
            TimeEntry.billable,
            TimeEntry.note,
            TimeEntry.attributes,
            TimeEntry.state,
            TimeEntry.timesheet_id,
            TimeEntry.imported,
            (TimeEntry.hourly_rate if includes_rates else null()).label("hourly_rate"),
            (TimeEntry.billable_amount if includes_rates else null()).label("billable_amount"),
        )
        # Reading the entries first lets an index supply the order, so a page stops at its limit.
        .prefix_with("STRAIGHT_JOIN")
        .select_from(TimeEntry)
        .join(Project, Project.id == TimeEntry.project_id)
        .join(User, User.id == TimeEntry.user_id)
        .outerjoin(Task, Task.id == TimeEntry.task_id)
    )


def select_visible_entries(caller: Caller) -> EntrySelect:
    includes_rates = caller.can_view_rates()
    return build_entry_select(includes_rates).where(
        build_project_scope(caller), build_owner_scope(caller)
    )


def hide_personal_note(caller: Caller, entry: schemas.TimeEntry) -> None:
    if entry.kind == TimeKind.PERSONAL and entry.user_id != caller.user_id:
        entry.note = ""


def describe_entries(
    caller: Caller, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[schemas.TimeEntry]:
    entries = [schemas.TimeEntry.model_validate(row._asdict()) for row in rows]
    for entry in entries:
        hide_personal_note(caller, entry)
    return entries


def get_entry_detail(session: Session, caller: Caller, entry_id: UUID) -> schemas.TimeEntryDetail:
    require_entry_reader(caller, Entity.TIME)
    row = session.execute(
        select_visible_entries(caller)
        .add_columns(User.active.label("user_active"), TimeEntry.invoiced_at)
        .where(TimeEntry.id == entry_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError("TimeEntry", entry_id)
    entry = schemas.TimeEntryDetail.model_validate(row)
    hide_personal_note(caller, entry)
    return entry


def find_entries(
    session: Session, caller: Caller, *conditions: ColumnElement[bool]
) -> list[schemas.TimeEntry]:
    """Return the visible entries, newest first and unpaged: `conditions` must bound them."""
    rows = session.execute(
        select_visible_entries(caller)
        .where(*conditions)
        .order_by(TimeEntry.date.desc(), TimeEntry.id.desc())
    )
    return describe_entries(caller, rows.all())


def list_entries(
    session: Session, caller: Caller, query: schemas.TimeEntryQuery
) -> schemas.TimeEntryPage:
    require_entry_reader(caller, Entity.TIME)
    conditions = build_filter_conditions(query) + build_attribute_conditions(
        session, caller.organization_id, AttributeEntity.TIME, TimeEntry.attributes, query.attribute
    )
    is_narrowed = query.user_id or query.project_id or query.task_id
    if not is_narrowed and caller.can_view_team_entries(Entity.TIME):
        return list_team_entries(session, caller, query, conditions)
    statement = select_visible_entries(caller).where(*conditions)
    rows, next_cursor = fetch_page(session, statement, query, SORT_COLUMNS, descending=True)
    return schemas.TimeEntryPage(items=describe_entries(caller, rows), next_cursor=next_cursor)


def list_team_entries(
    session: Session, caller: Caller, query: PageQuery, conditions: list[ColumnElement[bool]]
) -> schemas.TimeEntryPage:
    """Find the page's keys in an index first: the scan passes over everyone's recent drafts."""
    statement = (
        select(*SORT_COLUMNS)
        .prefix_with("STRAIGHT_JOIN")
        .join(Project, Project.id == TimeEntry.project_id)
        .where(
            TimeEntry.organization_id == caller.organization_id,
            build_project_scope(caller),
            build_owner_scope(caller),
            *conditions,
        )
    )
    keys, next_cursor = fetch_page(session, statement, query, SORT_COLUMNS, descending=True)
    entries = find_entries(session, caller, TimeEntry.id.in_([key.id for key in keys]))
    return schemas.TimeEntryPage(items=entries, next_cursor=next_cursor)


def build_filter_conditions(query: schemas.TimeEntryQuery) -> list[ColumnElement[bool]]:
    equality_filters = (
        (TimeEntry.user_id, query.user_id),
        (TimeEntry.project_id, query.project_id),
        (TimeEntry.task_id, query.task_id),
        (TimeEntry.billable, query.billable),
        (TimeEntry.kind, query.kind),
        (Project.branch_id, query.branch_id),
    )
    conditions = [column == value for column, value in equality_filters if value is not None]
    if query.start_date is not None:
        conditions.append(TimeEntry.date >= query.start_date)
    if query.end_date is not None:
        conditions.append(TimeEntry.date <= query.end_date)
    if query.state:
        conditions.append(TimeEntry.state.in_(query.state))
    return conditions
