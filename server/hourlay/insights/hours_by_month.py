import datetime as dt
from collections import defaultdict
from uuid import UUID

from sqlalchemy import extract, func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.budgets.totals import IS_COUNTED_TIME
from hourlay.errors import ForbiddenError
from hourlay.insights.schemas import HoursByMonth, InsightsQuery, ProjectMonthlyMinutes
from hourlay.insights.scope import build_entry_conditions, find_entry_scope
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.permissions import Entity


def get_hours_by_month(session: Session, caller: Caller, query: InsightsQuery) -> HoursByMonth:
    """Sum submitted and approved business time by project and month. Projects are by name."""
    scope = find_entry_scope(caller, Entity.TIME)
    if scope is None:
        raise ForbiddenError("permission_denied", "The caller lacks view on time.")
    projects = session.execute(
        select(Project.id, Project.name)
        .where(build_project_scope(caller))
        .order_by(Project.name_key, Project.id)
    )
    project_names = dict(projects.all())

    # An integer such as 202601.
    year_month = extract("year_month", TimeEntry.date)
    rows = session.execute(
        select(TimeEntry.project_id, year_month, func.sum(TimeEntry.minutes))
        .where(
            IS_COUNTED_TIME, *build_entry_conditions(TimeEntry, caller, scope, project_names, query)
        )
        .group_by(TimeEntry.project_id, year_month)
    )
    monthly_minutes: defaultdict[UUID, dict[dt.date, int]] = defaultdict(dict)
    for project_id, month_number, minutes in rows:
        year, month = divmod(month_number, 100)
        monthly_minutes[project_id][dt.date(year, month, 1)] = int(minutes)

    months = sorted({month for minutes in monthly_minutes.values() for month in minutes})
    return HoursByMonth(
        months=months,
        projects=[
            ProjectMonthlyMinutes(
                project_id=project_id,
                project_name=name,
                minutes=[monthly_minutes[project_id].get(month, 0) for month in months],
            )
            for project_id, name in project_names.items()
            if project_id in monthly_minutes
        ],
    )
