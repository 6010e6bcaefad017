"""What a progress update says. It holds no amounts, rates or notes."""

import datetime as dt
from collections.abc import Sequence
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.lookups.models import TaskStatus
from hourlay.mail.content import EmailContent, Figure, ListItem, ListSection, ProgressBar
from hourlay.mail.formatting import format_count, format_day, format_duration, format_period
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project
from hourlay.reports.delivery_schemas import ProgressUpdateCreate
from hourlay.reports.groups import list_groups, sum_totals
from hourlay.reports.schemas import ReportFilter, ReportGrouping, ReportTotals, ReportType
from hourlay.reports.selection import select_entries
from hourlay.tasks.models import Task

TaskRow = Row[*tuple[Any, ...]]


def build_progress_content(
    session: Session, sender: Caller, project: Project, values: ProgressUpdateCreate
) -> EmailContent:
    time_zone = ZoneInfo(session.get_one(Organization, project.organization_id).time_zone)
    tasks = list_tasks(session, project)
    open_items = [describe_open_task(task) for task in tasks if not task.closed]
    finish_dates = [
        (task.status_changed_at.astimezone(time_zone).date(), task.title)
        for task in tasks
        if task.closed
    ]
    finished_items = [
        ListItem(title, f"Finished {format_day(date)}")
        for date, title in sorted(finish_dates)
        if values.start_date <= date <= values.end_date
    ]
    time_totals = sum_time(session, sender, project, values.start_date, values.end_date)

    period = format_period(values.start_date, values.end_date)
    footnote = f"Questions? Reply to this email to reach {sender.display_name}."
    if time_totals.submitted_count:
        footnote = f"Hours include time that is still awaiting approval. {footnote}"
    sections = [ListSection("Finished", finished_items), ListSection("Still open", open_items)]
    return EmailContent(
        subject=f"{project.name}: progress update for {period}",
        heading=project.name,
        subheading=f"Progress update\n{period}",
        paragraphs=[values.message] if values.message else [],
        figures=[
            Figure("Hours", format_duration(time_totals.minutes)),
            Figure("Finished", f"{len(finished_items):,}"),
            Figure("Still open", f"{len(open_items):,}"),
        ],
        progress_bar=build_progress_bar(len(finish_dates), len(tasks)),
        sections=[section for section in sections if section.items],
        footnote=footnote,
    )


def list_tasks(session: Session, project: Project) -> Sequence[TaskRow]:
    """Return the project's tasks by due date, with undated ones last."""
    return session.execute(
        select(
            Task.title,
            Task.due_date,
            Task.status_changed_at,
            TaskStatus.name.label("status_name"),
            TaskStatus.closed,
        )
        .join(TaskStatus, TaskStatus.id == Task.status_id)
        .where(Task.project_id == project.id)
        .order_by(Task.due_date.is_(None), Task.due_date, Task.title_key)
    ).all()


def sum_time(
    session: Session, sender: Caller, project: Project, start_date: dt.date, end_date: dt.date
) -> ReportTotals:
    # Last week's time is usually not approved yet when its update goes out.
    report_filter = ReportFilter(
        type=ReportType.TIME,
        project_id=project.id,
        start_date=start_date,
        end_date=end_date,
        include_submitted=True,
    )
    [selection] = select_entries(sender, report_filter)
    groups = list_groups(session, selection, ReportGrouping.TYPE)
    return sum_totals([group.totals for group in groups])


def describe_open_task(task: TaskRow) -> ListItem:
    due_text = f" · Due {format_day(task.due_date)}" if task.due_date else ""
    return ListItem(task.title, f"{task.status_name}{due_text}")


def build_progress_bar(closed_count: int, task_count: int) -> ProgressBar | None:
    if task_count == 0:
        return None
    label = f"{closed_count:,} of {format_count(task_count, 'task')} done overall"
    return ProgressBar(label, 100 * closed_count // task_count)
