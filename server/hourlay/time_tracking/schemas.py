import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hourlay.custom_attributes.schemas import AttributeFilters, AttributeValues
from hourlay.pagination import Page, PageQuery
from hourlay.projects.schemas import BudgetUsage
from hourlay.schemas import ApiModel, CalendarDate, DecimalString, Note
from hourlay.time_tracking.models import TimeKind
from hourlay.time_tracking.rules import MAX_MINUTES_PER_DAY
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.schemas import HistoryEntry

Minutes = Annotated[int, Field(ge=1, le=MAX_MINUTES_PER_DAY)]


class TimeEntryUpdate(ApiModel):
    project_id: UUID
    task_id: UUID | None = None
    date: CalendarDate
    minutes: Minutes
    kind: TimeKind = TimeKind.BUSINESS
    billable: bool | None = Field(
        default=None, description="Defaults to the task's flag. Always false for personal time."
    )
    note: Note = ""
    attributes: AttributeValues = Field(default_factory=dict)


class TimeEntryCreate(TimeEntryUpdate):
    id: UUID | None = None


class TimeEntry(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    project_id: UUID
    project_name: str
    task_id: UUID | None
    task_title: str | None
    date: dt.date
    minutes: int
    kind: TimeKind
    billable: bool
    note: str = Field(description="Empty for another person's personal time.")
    attributes: dict[str, str]
    state: ApprovalState
    timesheet_id: UUID | None
    imported: bool
    hourly_rate: DecimalString | None = Field(description="Null without view on report.")
    billable_amount: DecimalString | None = Field(description="Null without view on report.")


class TimeEntryDetail(TimeEntry):
    user_active: bool
    invoiced_at: dt.datetime | None


class TimeEntryPage(Page[TimeEntry]):
    pass


class TimeEntryQuery(PageQuery):
    user_id: UUID | None = None
    project_id: UUID | None = None
    branch_id: UUID | None = None
    task_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    billable: bool | None = None
    kind: TimeKind | None = None
    state: list[ApprovalState] = Field(default_factory=list, max_length=len(ApprovalState))
    attribute: AttributeFilters = Field(default_factory=list)


class RecentWork(ApiModel):
    """A combination of choices in the caller's latest entries."""

    project_id: UUID
    project_name: str
    task_id: UUID | None
    task_title: str | None
    kind: TimeKind
    billable: bool
    use_count: int


class WeekSelection(ApiModel):
    week_start: CalendarDate
    user_id: UUID | None = Field(
        default=None, description="A deactivated person, for an Administrator. Defaults to self."
    )


class Timesheet(ApiModel):
    id: UUID
    user_id: UUID
    week_start: dt.date
    state: ApprovalState
    version: int
    reason: str | None
    approver_id: UUID | None
    is_follow_up: bool
    submitted_at: dt.datetime | None


class ProjectMinutes(ApiModel):
    project_id: UUID
    project_name: str
    minutes: int


class DayMinutes(ApiModel):
    date: dt.date
    minutes: int


class TimesheetSummary(Timesheet):
    user_name: str
    user_photo_key: UUID | None
    total_minutes: int
    billable_minutes: int
    personal_minutes: int
    projects: list[ProjectMinutes] = Field(description="Business time, the largest share first.")
    days: list[DayMinutes] = Field(description="All seven days of the week.")


class TimesheetDetail(TimesheetSummary):
    entries: list[TimeEntry]
    history: list[HistoryEntry]
    can_decide: bool
    lacks_approver: bool = Field(description="Submitted, and nobody else may decide it.")


class TimesheetSubmission(Timesheet):
    skipped_locked_count: int = Field(description="Drafts left out because of the lock date.")
    budget_warnings: list[BudgetUsage]


class TimesheetPage(Page[TimesheetSummary]):
    pass


class TimesheetQuery(PageQuery):
    user_id: UUID | None = None
    state: ApprovalState | None = None


class Week(ApiModel):
    week_start: dt.date
    entries: list[TimeEntry]
    timesheets: list[Timesheet]
    lacks_approver: bool = Field(description="Nobody else may decide a submitted timesheet.")


class WeekStatus(StrEnum):
    EMPTY = "empty"
    UNSUBMITTED = "unsubmitted"
    DENIED = "denied"
    SUBMITTED = "submitted"
    APPROVED = "approved"


class MemberWeek(ApiModel):
    user_id: UUID
    user_name: str
    user_photo_key: UUID | None
    user_active: bool
    status: WeekStatus = Field(description="The least advanced state among the week's entries.")
    total_minutes: int
    unsubmitted_minutes: int
    timesheet_ids: list[UUID]
    reminded_at: dt.datetime | None
    can_remind: bool


class TeamWeek(ApiModel):
    week_start: dt.date
    members: list[MemberWeek]


class ReminderRequest(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=1000)


class ReminderResult(ApiModel):
    sent_count: int
