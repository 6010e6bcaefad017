from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.budgets.alerts import review_budgets
from hourlay.dependencies import SessionDep
from hourlay.schemas import CalendarDate
from hourlay.time_tracking import (
    entries,
    entry_queries,
    reminders,
    schemas,
    submission,
    team_week,
    timesheet_queries,
    timesheets,
    weeks,
)
from hourlay.workflow.schemas import Approval, Denial, Reopening

router = APIRouter(tags=["time"])


@router.get("/time-entries")
def list_time_entries(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.TimeEntryQuery, Query()]
) -> schemas.TimeEntryPage:
    return entry_queries.list_entries(session, caller, query)


@router.post("/time-entries", status_code=201)
def create_time_entry(
    session: SessionDep, caller: CallerDep, values: schemas.TimeEntryCreate
) -> schemas.TimeEntry:
    return entries.create_entry(session, caller, values)


@router.get("/time-entries/{entry_id}")
def get_time_entry(
    session: SessionDep, caller: CallerDep, entry_id: UUID
) -> schemas.TimeEntryDetail:
    return entry_queries.get_entry_detail(session, caller, entry_id)


@router.put("/time-entries/{entry_id}")
def update_time_entry(
    session: SessionDep, caller: CallerDep, entry_id: UUID, values: schemas.TimeEntryUpdate
) -> schemas.TimeEntry:
    return entries.update_entry(session, caller, entry_id, values)


@router.delete("/time-entries/{entry_id}", status_code=204)
def delete_time_entry(session: SessionDep, caller: CallerDep, entry_id: UUID) -> None:
    entries.delete_entry(session, caller, entry_id)


@router.get("/weeks/{week_start}")
def get_week(session: SessionDep, caller: CallerDep, week_start: CalendarDate) -> schemas.Week:
    return weeks.get_week(session, caller, week_start)


@router.get("/timesheets")
def list_timesheets(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.TimesheetQuery, Query()]
) -> schemas.TimesheetPage:
    return timesheet_queries.list_timesheets(session, caller, query)


@router.post("/timesheets/submit")
def submit_timesheet(
    session: SessionDep, caller: CallerDep, selection: schemas.WeekSelection
) -> schemas.TimesheetSubmission:
    """Submits the week's drafts, as a follow-up timesheet if the week already has one."""
    result = submission.submit_week(session, caller, selection)
    return schemas.TimesheetSubmission(
        **dict(schemas.Timesheet.model_validate(result.timesheet)),
        skipped_locked_count=result.skipped_locked_count,
        budget_warnings=review_budgets(session, caller, result.project_ids),
    )


@router.post("/timesheets/discard-drafts", status_code=204)
def discard_week_drafts(
    session: SessionDep, caller: CallerDep, selection: schemas.WeekSelection
) -> None:
    submission.discard_week_drafts(session, caller, selection)


@router.get("/timesheets/{timesheet_id}")
def get_timesheet(
    session: SessionDep, caller: CallerDep, timesheet_id: UUID
) -> schemas.TimesheetDetail:
    return timesheet_queries.get_timesheet_detail(session, caller, timesheet_id)


@router.post("/timesheets/{timesheet_id}/withdraw")
def withdraw_timesheet(
    session: SessionDep, caller: CallerDep, timesheet_id: UUID
) -> schemas.Timesheet:
    timesheet = timesheets.withdraw_timesheet(session, caller, timesheet_id)
    return schemas.Timesheet.model_validate(timesheet)


@router.post("/timesheets/{timesheet_id}/approve")
def approve_timesheet(
    session: SessionDep, caller: CallerDep, timesheet_id: UUID, approval: Approval
) -> schemas.Timesheet:
    timesheet = timesheets.approve_timesheet(session, caller, timesheet_id, approval)
    return schemas.Timesheet.model_validate(timesheet)


@router.post("/timesheets/{timesheet_id}/deny")
def deny_timesheet(
    session: SessionDep, caller: CallerDep, timesheet_id: UUID, denial: Denial
) -> schemas.Timesheet:
    timesheet = timesheets.deny_timesheet(session, caller, timesheet_id, denial)
    return schemas.Timesheet.model_validate(timesheet)


@router.post("/timesheets/{timesheet_id}/reopen")
def reopen_timesheet(
    session: SessionDep, caller: CallerDep, timesheet_id: UUID, reopening: Reopening
) -> schemas.Timesheet:
    timesheet = timesheets.reopen_timesheet(session, caller, timesheet_id, reopening)
    return schemas.Timesheet.model_validate(timesheet)


@router.get("/team-weeks/{week_start}")
def get_team_week(
    session: SessionDep, caller: CallerDep, week_start: CalendarDate
) -> schemas.TeamWeek:
    return team_week.get_team_week(session, caller, week_start)


@router.post("/team-weeks/{week_start}/remind")
def send_week_reminders(
    session: SessionDep,
    caller: CallerDep,
    week_start: CalendarDate,
    request: schemas.ReminderRequest,
) -> schemas.ReminderResult:
    return reminders.send_reminders(session, caller, week_start, request.user_ids)
