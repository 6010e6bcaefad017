"""Reads of timesheets, with their breakdown by project and day."""

import datetime as dt
from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_entry_reader
from hourlay.errors import NotFoundError
from hourlay.pagination import fetch_page
from hourlay.projects.models import Project
from hourlay.time_tracking import schemas
from hourlay.time_tracking.approvers import lacks_approver
from hourlay.time_tracking.entry_queries import find_entries
from hourlay.time_tracking.models import TimeEntry, TimeKind, Timesheet
from hourlay.time_tracking.scope import build_decidable_timesheet_condition, build_timesheet_scope
from hourlay.users.models import User
from hourlay.users.permissions import Entity
from hourlay.workflow.service import list_history

AnyRow = Row[*tuple[Any, ...]]


def list_timesheets(
    session: Session, caller: Caller, query: schemas.TimesheetQuery
) -> schemas.TimesheetPage:
    require_entry_reader(caller, Entity.TIME)
    statement = select(Timesheet, Timesheet.week_start, Timesheet.id).where(
        build_timesheet_scope(caller)
    )
    if query.user_id is not None:
        statement = statement.where(Timesheet.user_id == query.user_id)
    if query.state is not None:
        statement = statement.where(Timesheet.state == query.state)
    rows, next_cursor = fetch_page(
        session, statement, query, [Timesheet.week_start, Timesheet.id], descending=True
    )
    summaries = summarize_timesheets(session, [row.Timesheet for row in rows])
    return schemas.TimesheetPage(items=summaries, next_cursor=next_cursor)


def get_timesheet_detail(
    session: Session, caller: Caller, timesheet_id: UUID
) -> schemas.TimesheetDetail:
    require_entry_reader(caller, Entity.TIME)
    row = session.execute(
        select(Timesheet, build_decidable_timesheet_condition(caller).label("can_decide")).where(
            Timesheet.id == timesheet_id, build_timesheet_scope(caller)
        )
    ).one_or_none()
    if row is None:
        raise NotFoundError("Timesheet", timesheet_id)
    [summary] = summarize_timesheets(session, [row.Timesheet])
    return schemas.TimesheetDetail(
        **dict(summary),
        entries=find_entries(session, caller, TimeEntry.timesheet_id == timesheet_id),
        history=list_history(session, timesheet_id),
        can_decide=row.can_decide,
        lacks_approver=lacks_approver(session, row.Timesheet),
    )


def summarize_timesheets(
    session: Session, timesheets: Sequence[Timesheet]
) -> list[schemas.TimesheetSummary]:
    """Return the summaries in the order of `timesheets`, with two queries for any number."""
    owner_rows = session.execute(
        select(User.id, User.display_name, User.photo_key).where(
            User.id.in_({timesheet.user_id for timesheet in timesheets})
        )
    )
    owners_by_id = {owner.id: owner for owner in owner_rows}
    entry_rows = session.execute(
        select(
            TimeEntry.timesheet_id,
            TimeEntry.project_id,
            Project.name.label("project_name"),
            TimeEntry.date,
            TimeEntry.kind,
            TimeEntry.billable,
            TimeEntry.minutes,
        )
        .join(Project, Project.id == TimeEntry.project_id)
        .where(TimeEntry.timesheet_id.in_([timesheet.id for timesheet in timesheets]))
    )
    entries_by_timesheet_id: defaultdict[UUID, list[AnyRow]] = defaultdict(list)
    for entry in entry_rows:
        entries_by_timesheet_id[entry.timesheet_id].append(entry)
    return [
        build_summary(
            timesheet, owners_by_id[timesheet.user_id], entries_by_timesheet_id[timesheet.id]
        )
        for timesheet in timesheets
    ]


def build_summary(
    timesheet: Timesheet, owner: AnyRow, entries: list[AnyRow]
) -> schemas.TimesheetSummary:
    project_minutes: Counter[tuple[UUID, str]] = Counter()
    day_minutes = {timesheet.week_start + dt.timedelta(days=offset): 0 for offset in range(7)}
    for entry in entries:
        day_minutes[entry.date] = day_minutes.get(entry.date, 0) + entry.minutes
        if entry.kind == TimeKind.BUSINESS:
            project_minutes[entry.project_id, entry.project_name] += entry.minutes
    total_minutes = sum(day_minutes.values())
    return schemas.TimesheetSummary(
        **dict(schemas.Timesheet.model_validate(timesheet)),
        user_name=owner.display_name,
        user_photo_key=owner.photo_key,
        total_minutes=total_minutes,
        billable_minutes=sum(entry.minutes for entry in entries if entry.billable),
        personal_minutes=total_minutes - project_minutes.total(),
        projects=[
            schemas.ProjectMinutes(project_id=project_id, project_name=name, minutes=minutes)
            for (project_id, name), minutes in project_minutes.most_common()
        ],
        days=[
            schemas.DayMinutes(date=date, minutes=minutes) for date, minutes in day_minutes.items()
        ],
    )
