"""Three months of time: old weeks approved, last week in every state, this week in draft."""

import datetime as dt

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.clock import get_week_start
from hourlay.projects.models import Project
from hourlay.tasks.models import Task
from hourlay.time_tracking.models import TimeEntry, TimeKind, Timesheet
from hourlay.time_tracking.schemas import WeekSelection
from hourlay.time_tracking.submission import submit_week
from hourlay.time_tracking.timesheets import approve_timesheet, deny_timesheet
from hourlay.workflow.models import Transition, TransitionAction
from hourlay.workflow.schemas import Approval, Denial

WEEK = dt.timedelta(days=7)
WORKDAY_COUNT = 5
# The archived project has time only in the first weeks.
ARCHIVED_PROJECT_PERIOD = 3 * WEEK
PROJECTS_BY_PERSON = {
    "maya": ["harbor", "alder", "studio"],
    "elena": ["lakeside", "studio", "showroom"],
    "jonas": ["alder", "harbor", "studio"],
    "priya": ["harbor", "alder", "studio"],
    "leo": ["lakeside", "showroom", "bakery"],
}
AWAITING_APPROVAL = {"jonas", "priya"}
DENIED_PERSON = "leo"
DENIAL_REASON = "Thursday's hours belong to the showroom. Please move them."
NOTES = ["", "", "", "Call with the client", "On site", "Revisions after feedback"]


def seed_time_tracking(session: Session, firm: DemoFirm) -> None:
    projects = load_demo_projects(session, firm)
    tasks = list(session.scalars(select(Task).filter_by(organization_id=firm.organization.id)))
    week_start_day = firm.organization.week_start_day
    current_week_start = get_week_start(firm.today, week_start_day)
    week_start = get_week_start(firm.first_day, week_start_day) + WEEK
    while week_start <= current_week_start:
        for person in PROJECTS_BY_PERSON:
            for offset in range(WORKDAY_COUNT):
                date = week_start + dt.timedelta(days=offset)
                if date < firm.today:
                    add_workday(session, firm, person, date, projects, tasks)
            if week_start < current_week_start:
                close_week(session, firm, person, week_start, current_week_start - WEEK)
        week_start += WEEK
    add_today(session, firm, projects["studio"], tasks)


def add_workday(
    session: Session,
    firm: DemoFirm,
    person: str,
    date: dt.date,
    projects: dict[str, Project],
    tasks: list[Task],
) -> None:
    main_project, *other_projects = PROJECTS_BY_PERSON[person]
    if date > firm.first_day + ARCHIVED_PROJECT_PERIOD:
        other_projects = [key for key in other_projects if key != "bakery"]
    day_minutes = firm.random.choice([420, 450, 480, 480, 510])
    main_minutes = firm.random.randrange(180, 391, 15)
    for project_key, minutes in (
        (firm.random.choice(other_projects), day_minutes - main_minutes),
        (main_project, main_minutes),
    ):
        project_tasks = [task for task in tasks if task.project_id == projects[project_key].id]
        entry = build_task_entry(
            firm, person, date, choose_task(firm, project_tasks, date), minutes
        )
        entry.note = firm.random.choice(NOTES)
        session.add(entry)


def choose_task(firm: DemoFirm, tasks: list[Task], date: dt.date) -> Task:
    """Return one of the next three tasks that were unfinished on `date`."""
    unfinished_tasks = [task for task in tasks if task.status_changed_at.date() >= date]
    return firm.random.choice(unfinished_tasks[:3] or tasks)


def build_task_entry(
    firm: DemoFirm, person: str, date: dt.date, task: Task, minutes: int
) -> TimeEntry:
    return TimeEntry(
        organization_id=firm.organization.id,
        user_id=firm.users[person].id,
        project_id=task.project_id,
        task_id=task.id,
        date=date,
        minutes=minutes,
        billable=task.billable,
    )


def add_today(session: Session, firm: DemoFirm, studio: Project, tasks: list[Task]) -> None:
    tasks_by_title = {task.title: task for task in tasks}
    dentist_visit = TimeEntry(
        organization_id=firm.organization.id,
        user_id=firm.users["maya"].id,
        project_id=studio.id,
        date=firm.today,
        minutes=45,
        kind=TimeKind.PERSONAL,
        note="Dentist",
    )
    session.add_all(
        [
            dentist_visit,
            build_task_entry(firm, "maya", firm.today, tasks_by_title["Site survey write-up"], 225),
            build_task_entry(firm, "jonas", firm.today, tasks_by_title["Cable routing"], 150),
        ]
    )
    session.flush()


def close_week(
    session: Session, firm: DemoFirm, person: str, week_start: dt.date, last_week_start: dt.date
) -> None:
    selection = WeekSelection(week_start=week_start)
    timesheet = submit_week(session, firm.callers[person], selection).timesheet
    approver = firm.callers["elena" if person == "maya" else "maya"]
    if week_start == last_week_start and person == DENIED_PERSON:
        denial = Denial(version=timesheet.version, reason=DENIAL_REASON)
        deny_timesheet(session, approver, timesheet.id, denial)
    elif week_start != last_week_start or person not in AWAITING_APPROVAL:
        approve_timesheet(session, approver, timesheet.id, Approval(version=timesheet.version))
    backdate_history(session, timesheet)


def backdate_history(session: Session, timesheet: Timesheet) -> None:
    """Move the submission to Friday evening of its week, and the decision an hour later."""
    friday = timesheet.week_start + dt.timedelta(days=WORKDAY_COUNT - 1)
    timesheet.submitted_at = dt.datetime.combine(friday, dt.time(16, 40), dt.UTC)
    decided_at = timesheet.submitted_at + dt.timedelta(hours=1)
    if timesheet.decided_at is not None:
        timesheet.decided_at = decided_at
    history = update(Transition).where(Transition.item_id == timesheet.id)
    session.execute(history.values(at=decided_at))
    session.execute(
        history.where(Transition.action == TransitionAction.SUBMITTED).values(
            at=timesheet.submitted_at
        )
    )
