import datetime as dt

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.approvals.summary import get_approval_summary
from hourlay.clock import get_current_date, get_week_start
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_expense_scope
from hourlay.home import schemas
from hourlay.money import ZERO_AMOUNT
from hourlay.organizations.models import Organization
from hourlay.projects.scope import build_project_scope
from hourlay.tasks.queries import list_task_rows
from hourlay.tasks.schemas import TaskQuery, TaskSummary
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.time_tracking.scope import build_time_entry_scope
from hourlay.time_tracking.weeks import list_recent_work, list_week_entries
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import EDITABLE_STATES, ApprovalState

TASK_COUNT = 5
UNSUBMITTED_WEEK_COUNT = 2


def get_home(session: Session, caller: Caller, today: dt.date | None) -> schemas.Home:
    organization = session.get_one(Organization, caller.organization_id)
    week_start = get_week_start(
        today or get_current_date(organization.time_zone), organization.week_start_day
    )
    can_view_time = caller.has_permission(Entity.TIME, Action.VIEW)
    return schemas.Home(
        has_projects=session.execute(
            select(exists().where(build_project_scope(caller)))
        ).scalar_one(),
        week_entries=list_week_entries(session, caller, week_start) if can_view_time else [],
        recent_work=list_recent_work(session, caller) if can_view_time else [],
        unsubmitted_weeks=list_unsubmitted_weeks(session, caller, week_start),
        tasks=list_next_tasks(session, caller),
        expenses=count_unsubmitted_expenses(session, caller),
        approvals=get_approval_summary(session, caller),
    )


def list_next_tasks(session: Session, caller: Caller) -> list[TaskSummary]:
    if not caller.has_permission(Entity.TASK, Action.VIEW):
        return []
    query = TaskQuery(assignee_id=caller.user_id, closed=False, limit=TASK_COUNT)
    rows, _ = list_task_rows(session, caller, query)
    return [TaskSummary.model_validate(row) for row in rows]


def list_unsubmitted_weeks(
    session: Session, caller: Caller, current_week_start: dt.date
) -> list[schemas.UnsubmittedWeek]:
    statement = (
        select(TimeEntry.date, TimeEntry.state, Timesheet.reason, func.sum(TimeEntry.minutes))
        .outerjoin(Timesheet, Timesheet.id == TimeEntry.timesheet_id)
        .where(
            TimeEntry.user_id == caller.user_id,
            TimeEntry.state.in_(EDITABLE_STATES),
            or_(TimeEntry.date < current_week_start, Timesheet.reason.is_not(None)),
            build_time_entry_scope(caller),
        )
        .group_by(TimeEntry.date, TimeEntry.state, Timesheet.reason)
        .order_by(TimeEntry.date.desc())
    )
    if caller.lock_date is not None:
        statement = statement.where(TimeEntry.date > caller.lock_date)
    weeks: dict[dt.date, schemas.UnsubmittedWeek] = {}
    for date, state, reason, minutes in session.execute(statement):
        week_start = get_week_start(date, current_week_start.isoweekday())
        week = weeks.setdefault(
            week_start,
            schemas.UnsubmittedWeek(week_start=week_start, minutes=0, is_denied=False, reason=None),
        )
        week.minutes += int(minutes)
        week.is_denied |= state == ApprovalState.DENIED
        week.reason = week.reason or reason
    denied_weeks = [week for week in weeks.values() if week.is_denied]
    draft_weeks = [week for week in weeks.values() if not week.is_denied]
    return [*denied_weeks, *draft_weeks][:UNSUBMITTED_WEEK_COUNT]


def count_unsubmitted_expenses(session: Session, caller: Caller) -> schemas.UnsubmittedExpenses:
    rows = session.execute(
        select(Expense.state, func.count(), func.sum(Expense.base_amount))
        .where(
            Expense.user_id == caller.user_id,
            Expense.state.in_(EDITABLE_STATES),
            build_expense_scope(caller),
        )
        .group_by(Expense.state)
    )
    totals = schemas.UnsubmittedExpenses(draft_amount=ZERO_AMOUNT)
    for state, expense_count, base_amount in rows:
        if state == ApprovalState.DENIED:
            totals.denied_count = expense_count
        else:
            totals.draft_count = expense_count
            totals.draft_amount += base_amount or 0
    return totals
