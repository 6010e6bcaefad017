import datetime as dt

import pytest

from hourlay.clock import get_current_instant
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.workflow.models import ApprovalState

MONDAY = "2026-03-02"


@pytest.fixture
def create_time_entry(save, project):
    """Stores 60 business minutes on Monday 2026-03-02. A `timesheet` lends the entry its state."""

    def _create_time_entry(
        user, *, project=project, date=MONDAY, task=None, timesheet=None, **overrides
    ):
        defaults = {
            "organization_id": user.organization_id,
            "user_id": user.id,
            "project_id": project.id,
            "task_id": task.id if task else None,
            "date": dt.date.fromisoformat(str(date)),
            "minutes": 60,
            "timesheet_id": timesheet.id if timesheet else None,
            "state": timesheet.state if timesheet else ApprovalState.DRAFT,
        }
        return save(TimeEntry(**defaults | overrides))

    return _create_time_entry


@pytest.fixture
def create_timesheet(save, project, create_time_entry):
    """Stores a submitted timesheet with one entry, which takes `entry_overrides`."""

    def _create_timesheet(
        user, *, state="submitted", week_start=MONDAY, project=project, **entry_overrides
    ):
        timesheet = save(
            Timesheet(
                organization_id=user.organization_id,
                user_id=user.id,
                week_start=dt.date.fromisoformat(str(week_start)),
                state=ApprovalState(state),
                submitted_at=get_current_instant(),
            )
        )
        entry_values = {"date": week_start} | entry_overrides
        create_time_entry(user, project=project, timesheet=timesheet, **entry_values)
        return timesheet

    return _create_timesheet
