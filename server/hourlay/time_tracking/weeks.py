"""The caller's own week and recent work."""

import datetime as dt
from collections import Counter

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.clock import get_week_start
from hourlay.errors import InvalidFieldError
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project, ProjectStatus
from hourlay.projects.scope import build_project_scope
from hourlay.tasks.models import Task
from hourlay.time_tracking import schemas
from hourlay.time_tracking.approvers import lacks_approver
from hourlay.time_tracking.entry_queries import find_entries
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.rules import get_week_end
from hourlay.users.permissions import Action, Entity

RECENT_ENTRY_COUNT = 100


def require_week_start(session: Session, caller: Caller, week_start: dt.date) -> None:
    week_start_day = session.get_one(Organization, caller.organization_id).week_start_day
    expected_week_start = get_week_start(week_start, week_start_day)
    if week_start != expected_week_start:
        raise InvalidFieldError(
            "weekStart",
            "invalid_week_start",
            f"weekStart is {week_start}, but that week starts on {expected_week_start}.",
        )


def list_week_entries(
    session: Session, caller: Caller, week_start: dt.date
) -> list[schemas.TimeEntry]:
    return find_entries(
        session,
        caller,
        TimeEntry.user_id == caller.user_id,
        TimeEntry.date.between(week_start, get_week_end(week_start)),
    )


def get_week(session: Session, caller: Caller, week_start: dt.date) -> schemas.Week:
    """Return the caller's entries of the seven days from `week_start`, and their timesheets."""
    require_permission(caller, Entity.TIME, Action.VIEW)
    entries = list_week_entries(session, caller, week_start)
    # A timesheet from before a change of the week start day is found through its entries.
    timesheets = session.scalars(
        select(Timesheet)
        .where(
            or_(
                and_(Timesheet.user_id == caller.user_id, Timesheet.week_start == week_start),
                Timesheet.id.in_({entry.timesheet_id for entry in entries if entry.timesheet_id}),
            )
        )
        .order_by(Timesheet.id)
    ).all()
    return schemas.Week(
        week_start=week_start,
        entries=entries,
        timesheets=timesheets,
        lacks_approver=any(lacks_approver(session, timesheet) for timesheet in timesheets),
    )


def list_recent_work(session: Session, caller: Caller) -> list[schemas.RecentWork]:
    """Return what the caller's latest entries were for, the most recently used first."""
    rows = session.execute(
        select(
            TimeEntry.project_id,
            Project.name.label("project_name"),
            TimeEntry.task_id,
            Task.title.label("task_title"),
            TimeEntry.kind,
            TimeEntry.billable,
        )
        .prefix_with("STRAIGHT_JOIN")
        .select_from(TimeEntry)
        .join(Project, Project.id == TimeEntry.project_id)
        .outerjoin(Task, Task.id == TimeEntry.task_id)
        .where(
            TimeEntry.user_id == caller.user_id,
            build_project_scope(caller),
            Project.status == ProjectStatus.ACTIVE,
        )
        .order_by(TimeEntry.date.desc(), TimeEntry.id.desc())
        .limit(RECENT_ENTRY_COUNT)
    )
    return [
        schemas.RecentWork(**row._asdict(), use_count=use_count)
        for row, use_count in Counter(rows.all()).items()
    ]
